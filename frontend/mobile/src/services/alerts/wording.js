import { i18n } from '@/i18n';
import { formatNumber, formatWon } from '@/utils/format';

/** ▲ or ▼ with the won moved. */
export const formatPriceMove = won =>
  `${won > 0 ? '▲' : '▼'}${formatWon(Math.abs(won))}`;

export const formatRemaining = units =>
  units == null
    ? i18n.t('subsidy.remainingUnknown')
    : i18n.t('subsidy.remaining', { units: formatNumber(units) });

export function priceFacts({ fuelType, fromWon, toWon, targetWon }) {
  const move =
    fromWon && fromWon !== toWon ? ` ${formatPriceMove(toWon - fromWon)}` : '';
  return {
    price: `${i18n.t(`terms.fuelType.${fuelType}`)} ${formatWon(toWon)}${move}`,
    target: targetWon && formatWon(targetWon),
  };
}
