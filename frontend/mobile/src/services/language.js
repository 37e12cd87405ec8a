import { i18n, phoneLanguage } from '@/i18n';
import { settingsChanged } from '@/store/slices/settingsSlice';

export const language = {
  start({ getState, listen }) {
    function apply() {
      const chosen = getState().settings.language;
      const wanted = chosen === 'system' ? phoneLanguage() : chosen;
      if (wanted !== i18n.language) i18n.changeLanguage(wanted);
    }
    apply();
    listen({ actionCreator: settingsChanged, effect: apply });
  },
};
