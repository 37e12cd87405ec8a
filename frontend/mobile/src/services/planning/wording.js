import { DEFAULT_CRUISE_KMH } from '#rules';
import {
  formatKm,
  formatMinutes,
  formatNumber,
  formatTime,
  formatWon,
  joinFacts,
} from '@/utils/format';
import { isReturnTrip, nightsOf } from './routeRules';
import { addedMinOf, stopWonOf } from './rules';

export const UNITS = { fuel: 'L', charge: 'kWh' };

export const formatAmount = (kind, amount, digits = 1) =>
  `${formatNumber(amount, digits)}\u00a0${UNITS[kind]}`;

export const formatPct = pct => `${formatNumber(pct)}%`;

export const formatKw = kw => `${formatNumber(kw)}\u00a0kW`;

export const describeCost = (t, won) =>
  won === null ? t('result.priceUnknown') : formatWon(won);

export const describeUnitPrice = (kind, won) =>
  won === null ? null : `${formatWon(won, 1)}/${UNITS[kind]}`;

export const describeDetour = (t, stop) =>
  t('result.detour', {
    km: formatKm(stop.detourKm),
    time: formatMinutes(addedMinOf(stop)),
  });

export const describeChargeTime = (t, { stopKind, chargeMin }) =>
  stopKind === 'charge' &&
  t('result.chargeTime', { time: formatMinutes(Math.max(1, chargeMin)) });

/** "Free now" says nothing about a stop that is hours away, so a later one gives only what works. */
export function describeChargers(t, stop, { isLater } = {}) {
  const { stopKind, freeChargers, workingChargers, chargerKw } = stop;
  return (
    stopKind === 'charge' &&
    joinFacts(
      chargerKw && formatKw(chargerKw),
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

export const formatKmh = kmh => `${kmh ?? DEFAULT_CRUISE_KMH}\u00a0km/h`;

export function formatStay(t, stayMin) {
  const count = nightsOf(stayMin);
  return count > 0 ? t('plan.stay.nights', { count }) : formatMinutes(stayMin);
}

export const describeDestination = (t, request) =>
  isReturnTrip(request)
    ? t('plan.andBack', { name: request.via.at(-1).name })
    : t('result.title', { name: request.destination.name });

const ROADS_ON_A_CARD = 3;

/** A few of an option's roads, in order, with those first chosen that tell it from the `other`. */
export function describeRoads({ roads }, other) {
  const names = [...new Set(roads)];
  const isShared = name => Number(other?.roads.includes(name) ?? false);
  const telling = [...names]
    .sort((a, b) => isShared(a) - isShared(b))
    .slice(0, ROADS_ON_A_CARD);
  return joinFacts(
    ...names
      .filter(name => telling.includes(name))
      .map(name => name.replace(/고속도로$/, '고속').replaceAll(' ', '\u00a0')),
  );
}

/** How a stop's cost divides into what is paid there and the energy of its detour. */
export function describeCostParts(t, stop) {
  const won = stopWonOf(stop);
  if (won === null) return t('result.costParts.unknown');
  return won > stop.buyWon
    ? t('result.costParts.withDetour', {
        paid: formatWon(stop.buyWon),
        detour: formatWon(won - stop.buyWon),
      })
    : t('result.costParts.paid');
}

export const describeLevels = ({ arriveLevelPct, leaveLevelPct }) =>
  `${formatPct(arriveLevelPct)} → ${formatPct(leaveLevelPct)}`;

export const describePoint = (t, { lat, lng }) =>
  t('plan.picker.point', { position: `${lat.toFixed(3)}, ${lng.toFixed(3)}` });

/** The places of a trip after its start, in a line. */
export function describeRoute(t, { via, destination, returns }) {
  const names = [...via, destination].map(({ name }) => name).join(' → ');
  return returns ? t('plan.andBack', { name: names }) : names;
}

export const describeTripOptions = (
  t,
  { departAt, arrivePct, reservePct, cruiseKmh },
) =>
  joinFacts(
    departAt
      ? t('plan.options.leavingAt', { time: formatTime(departAt) })
      : t('plan.options.leavingNow'),
    formatKmh(cruiseKmh),
    t('plan.options.arrivingWith', {
      level: formatPct(Math.max(arrivePct, reservePct)),
    }),
  );
