import {
  formatKm,
  formatMinutes,
  formatNumber,
  formatWon,
  joinFacts,
} from '@/utils/format';

export const UNITS = { fuel: 'L', charge: 'kWh' };

export const formatAmount = (kind, amount, digits = 1) =>
  `${formatNumber(amount, digits)}\u00a0${UNITS[kind]}`;

export const formatPct = pct => `${formatNumber(pct)}%`;

export const describeCost = (t, won) =>
  won === null ? t('result.priceUnknown') : formatWon(won);

export const describeUnitPrice = (kind, won) =>
  won === null ? null : `${formatWon(won, 1)}/${UNITS[kind]}`;

export const describeDetour = (t, { detourKm, addedMin }) =>
  t('result.detour', { km: formatKm(detourKm), time: formatMinutes(addedMin) });

export const describeChargeTime = (t, { stopKind, chargeMin }) =>
  stopKind === 'charge' &&
  t('result.chargeTime', { time: formatMinutes(chargeMin) });

export const describeChargers = (t, { stopKind, freeChargers, chargerKw }) =>
  stopKind === 'charge' &&
  joinFacts(
    t('result.freeChargers', { count: freeChargers }),
    chargerKw && `${formatNumber(chargerKw)} kW`,
  );

export function describeLimits(t, filters, maxAddedMin) {
  const count = Object.keys(filters).length;
  return joinFacts(
    count > 0 && t('plan.limits.filters', { count }),
    maxAddedMin &&
      t('plan.limits.within', { time: formatMinutes(maxAddedMin) }),
  );
}

/** Driving and charging together. Each part is rounded as it is shown, so that the cards add up. */
export const tripMinutes = ({ directMin, totalMin, totalChargeMin }) =>
  Math.round(directMin) +
  Math.round(totalMin - directMin) +
  Math.round(totalChargeMin);

/** One sentence on how two options differ, led by the cheaper or else the quicker one. */
export function compareOptions(t, { options, sameOptions }) {
  if (options.length < 2) return null;
  if (sameOptions) return t('result.compare.same');
  // The time of a trip that cannot be finished means nothing.
  if (options.some(({ canFinish }) => !canFinish)) return null;
  const [first, second] = options;
  // A tank of fuel and a charge do not buy the same distance, so their costs are not set side by side.
  const comparable =
    first.stopKind === second.stopKind &&
    first.costWon !== null &&
    second.costWon !== null;
  const wonSaved = comparable ? second.costWon - first.costWon : 0;
  const minutesSaved = tripMinutes(second) - tripMinutes(first);
  const firstLeads = (wonSaved || minutesSaved) >= 0;
  const leadMinutes = firstLeads ? minutesSaved : -minutesSaved;

  let verdict = 'cheaper';
  if (!wonSaved && !leadMinutes) verdict = comparable ? 'even' : 'sameTime';
  else if (!wonSaved) verdict = comparable ? 'sameCostQuicker' : 'quicker';
  else if (leadMinutes)
    verdict = leadMinutes > 0 ? 'cheaperQuicker' : 'cheaperLonger';
  return t(`result.compare.${verdict}`, {
    subject: t(`result.compare.subjects.${(firstLeads ? first : second).kind}`),
    won: formatWon(Math.abs(wonSaved)),
    time: formatMinutes(Math.abs(leadMinutes)),
  });
}
