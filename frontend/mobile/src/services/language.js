import { phoneLocale } from '@/device/appInfo';
import { i18n } from '@/i18n';
import { settingsChanged } from '@/store/slices/settingsSlice';

const phoneLanguage = () => (phoneLocale().startsWith('ko') ? 'ko' : 'en');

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
