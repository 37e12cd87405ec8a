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

/** Whether any other stop is on offer or was passed over. */
const hasRival = ({ eligibleCount, alternatives, lowerPriceLost, saving }) =>
  eligibleCount > 1 || alternatives.length > 0 || lowerPriceLost || saving?.won;

/** The rule that chose the first stop. */
export function standingText(t, option, prefer) {
  const { picked, chosenBy, eligibleCount, chart, costWon } = option;
  if (picked) return t('whyStop.picked');
  if (!hasRival(option)) return t('whyStop.onlyStop');
  if (!option.canFinish) return t('whyStop.unfinished');
  if (chosenBy === 'total' || costWon === null)
    return t(`whyStop.byTotal.${prefer}`);
  const isUndercut = [...chart, ...option.alternatives].some(
    stop => stop.costWon !== null && stop.costWon < costWon,
  );
  return isUndercut || eligibleCount < 2
    ? t('whyStop.cheapestSuitable')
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

/** How an option's first stop compares with its nearest rivals, as `{ icon, text }`. */
export const reasonsFor = (t, option) =>
  [
    { icon: 'cash-multiple', text: savingText(t, option) },
    { icon: 'scale-balance', text: lostText(t, option) },
  ].filter(({ text }) => text);
