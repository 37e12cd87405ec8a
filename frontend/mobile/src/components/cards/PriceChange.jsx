import { useTranslation } from 'react-i18next';
import { Text, useTheme } from 'react-native-paper';
import { formatPriceMove } from '@/services/alerts/wording';

/** The change since the previous day. Draws nothing when that day's price is unknown. */
export function PriceChange({ won }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (won == null) return null;
  const color = {
    1: colors.priceUp,
    0: colors.onSurfaceVariant,
    '-1': colors.priceDown,
  }[Math.sign(won)];
  return (
    <Text variant="labelMedium" style={{ color }}>
      {won === 0 ? t('station.noChange') : formatPriceMove(won)}
    </Text>
  );
}
