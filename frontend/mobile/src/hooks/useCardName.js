import { useTranslation } from 'react-i18next';
import { cardsIn, isIssuedBy } from '@/services/fees/rules';
import { useFees } from './useCatalog';
import { useSettings } from './useSettings';

/** The driver's charging card, in words. */
export function useCardName() {
  const { t } = useTranslation();
  const { card } = useSettings();
  const { data } = useFees({ skip: !card?.operator });
  const operator =
    (data && cardsIn(data).find(issuer => isIssuedBy(card, issuer))?.name) ??
    card?.operator;
  return t(`settings.cards.${card?.type ?? 'none'}`, { operator });
}
