import { joinFacts } from '@/utils/format';
import { formatPct, formatStay } from '../planning/wording';
import { forecastAtHalt, isShort } from './forecastRules';
import { haltOf, isStation } from './legRules';
import { statusOf } from './statusRules';

/** "34%", or with each store named where the car has two. */
export function describeLevels(t, levels) {
  const kinds = Object.keys(levels);
  return kinds.length === 1
    ? formatPct(levels[kinds[0]])
    : t('watch.bothLevels', {
        charge: formatPct(levels.charge),
        fuel: formatPct(levels.fuel),
      });
}

/** How the car gets to the goal of a forecast. A way that nobody has routed promises nothing. */
export function describeArrival(t, forecast) {
  if (isShort(forecast)) return t('watch.arrival.short');
  return t(`watch.arrival.${forecast.isRough ? 'rough' : 'planned'}`, {
    level: describeLevels(t, forecast.arrival),
  });
}

/** How long the car stays at a via, and the level that it leaves with. */
export const describeStay = (t, { stayMin, leavePct }) =>
  joinFacts(
    stayMin && formatStay(t, stayMin),
    leavePct && t('watch.leaveWith', { level: formatPct(leavePct) }),
  );

/** "Charge to 68%" or "Fill to 80%", for the next halt. */
export function describeFill(t, trip) {
  const { goal, leaving } = forecastAtHalt(trip);
  return t(`watch.fillTo.${goal.kind}`, {
    level: formatPct(leaving[goal.kind]),
  });
}

/** A trip's status in a few words. */
export function describeStatus(t, watch, now) {
  const { trip } = watch;
  const status = statusOf(watch, now);
  if (status === 'filling') return describeFill(t, trip);
  if (status === 'onTheWay') return t(`watch.heading.${haltOf(trip).kind}`);
  return t(`watch.status.${status}`, { ...trip.chargers?.counts });
}

/** "Stop 2 of 3", or nothing where the next halt is the only stop or is no stop. */
export function describeStopNumber(t, trip) {
  const { stopsMade, legs } = trip;
  const total = stopsMade + legs.filter(({ goal }) => isStation(goal)).length;
  return isStation(haltOf(trip)) && total > 1
    ? t('watch.stopNumber', { number: stopsMade + 1, total })
    : '';
}
