import {
  formatKm,
  formatMinutes,
  formatNumber,
  formatWon,
} from '@/utils/format';
import { describeUnitPrice } from './wording';

const nameAndPrice = (kind, { name, unitPriceWon }) => ({
  name,
  price: describeUnitPrice(kind, unitPriceWon),
});

function standingText(t, { eligibleCount, chart, costWon }) {
  if (chart.some(stop => stop.costWon < costWon)) return null;
  return eligibleCount === 1
    ? t('whyStop.onlyStop')
    : t('whyStop.cheapest', { total: formatNumber(eligibleCount) });
}

/** Against the cheapest stop that is on the way, which is what the driver would otherwise use. */
function savingText(t, option) {
  const { saving, stopKind, lowerPriceLost, extraTollWon } = option;
  if (!saving?.won) return null;
  const isUsual = stop => stop?.stopStationId === saving.stopStationId;
  const values = {
    ...nameAndPrice(stopKind, saving),
    won: formatWon(Math.abs(saving.won)),
  };
  const afterToll = extraTollWon > 0 ? 'AfterToll' : '';
  if (saving.won > 0) return t(`whyStop.saves${afterToll}`, values);

  const usual = option.alternatives.find(isUsual);
  const savedMin =
    usual && Math.round(usual.tripMin) - Math.round(option.tripMin);
  if (savedMin > 0)
    return t('whyStop.buysTime', { ...values, time: formatMinutes(savedMin) });
  return isUsual(lowerPriceLost)
    ? null
    : t(`whyStop.loses${afterToll}`, values);
}

function lostText(t, { lowerPriceLost: lost, stopKind, costWon }) {
  if (!lost) return null;
  const isDetour = lost.reason === 'detour';
  const reason =
    isDetour && lost.costWon === costWon ? 'detourEven' : lost.reason;
  return t(`whyStop.lost.${reason}`, {
    ...nameAndPrice(stopKind, lost),
    ...(isDetour && {
      km: formatKm(lost.detourKm),
      won: formatWon(lost.costWon - costWon),
    }),
  });
}

/** How an option's first stop stands among the others, as `{ icon, text }`. */
export const reasonsFor = (t, option) =>
  [
    { icon: 'podium-gold', text: standingText(t, option) },
    { icon: 'cash-multiple', text: savingText(t, option) },
    { icon: 'scale-balance', text: lostText(t, option) },
  ].filter(({ text }) => text);
