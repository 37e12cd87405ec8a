import {
  formatKm,
  formatMinutes,
  formatNumber,
  formatTime,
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
  t('result.chargeTime', { time: formatMinutes(Math.max(1, chargeMin)) });

/** "Free now" says nothing about a stop that is hours away, so a later one gives only what works. */
export function describeChargers(t, stop, { isLater } = {}) {
  const { stopKind, freeChargers, workingChargers, chargerKw } = stop;
  return (
    stopKind === 'charge' &&
    joinFacts(
      chargerKw && `${formatNumber(chargerKw)}\u00a0kW`,
      isLater
        ? t('result.workingChargers', { count: workingChargers })
        : t('result.freeNow', { free: freeChargers, total: workingChargers }),
    )
  );
}

export const describeStopCount = (t, count) =>
  count === 0 ? t('result.nonstop') : t('result.stops', { count });

/** What a whole trip costs, or why it has no cost. */
export const describeTripCost = (t, { canFinish, tripWon }) =>
  canFinish ? describeCost(t, tripWon) : t('result.cannotFinish');

/** How a stop lies to the expressway, and what leaving it adds in tolls. */
export function describeExit(t, stop) {
  if (stop.extraTollWon > 0)
    return t('result.exitToll', { won: formatWon(stop.extraTollWon) });
  if (stop.leavesHighway) return t('result.leavesHighway');
  return stop.staysOnHighway && t('result.staysOnHighway');
}

export function describeLimits(t, { minKw, ...filters }, maxAddedMin) {
  const count = Object.keys(filters).length;
  return joinFacts(
    minKw && t('plan.limits.kwOrMore', { kw: minKw }),
    count > 0 && t('plan.limits.filters', { count }),
    maxAddedMin &&
      t('plan.limits.within', { time: formatMinutes(maxAddedMin) }),
  );
}

export const describeTripOptions = (t, { departAt, arrivePct, reservePct }) =>
  joinFacts(
    departAt
      ? t('plan.options.leavingAt', { time: formatTime(departAt) })
      : t('plan.options.leavingNow'),
    t('plan.options.arrivingWith', {
      level: formatPct(Math.max(arrivePct, reservePct)),
    }),
  );
