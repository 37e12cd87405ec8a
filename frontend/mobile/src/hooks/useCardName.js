import { useTranslation } from 'react-i18next';
import { useFees } from './useCatalog';
import { useSettings } from './useSettings';

/** The driver's charging card, in words. */
export function useCardName() {
  const { t } = useTranslation();
  const { card } = useSettings();
  const { data } = useFees({ skip: !card?.operator });
  const operator =
    data?.operators.find(({ id }) => id === card?.operator)?.name ??
    card?.operator;
  return t(`settings.cards.${card?.type ?? 'none'}`, { operator });
}
