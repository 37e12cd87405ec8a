import { SITE_KM } from '#rules';
import { CLOSE_STOPS_M } from './Weights.js';

/** A trip never turns back: each stop is farther from the start, and nearer the destination, than the one before. */
export const comesAfter = (from, to) =>
  to.toStopM > from.toStopM && to.onwardM < from.onwardM;

/** A leg's metres if it went by the direct route: from the one stop back to it, along it, and off to the other. */
export const metresByPosition = (course, from, to) =>
  Math.max(
    from.onwardM + to.toStopM - course.directM,
    to.toStopM - from.toStopM,
  );

const secondsByPosition = (course, from, to) =>
  Math.max(
    from.onwardS + to.toStopS - course.directS,
    to.toStopS - from.toStopS,
    0,
  );

const byLength = (a, b) => a.metres - b.metres;

function legTo({ trip, weights }, to, metres, seconds) {
  return {
    to,
    metres,
    seconds,
    usedPct: trip.car.pctOfMetres(metres),
    weight:
      weights.perSecond * seconds +
      (metres < CLOSE_STOPS_M ? weights.closeStops : 0),
  };
}

/** The legs from a waypoint to those of `waypoints` that may follow it on a full store, shortest first, by position. */
export function estimateLegs(context, from, waypoints) {
  const { course, trip } = context;
  const { stop } = from;
  const { point } = stop;
  const reachKm = from.rangePct(100) * trip.car.mainStore.kmPerPct;
  const legs = [];
  for (const to of waypoints) {
    if (!comesAfter(stop, to.stop)) continue;
    const straightKm = to.stop.kmTo(point);
    if (straightKm <= SITE_KM || to.stop.leastKmTo(point) > reachKm) continue;
    legs.push(
      legTo(
        context,
        to,
        metresByPosition(course, stop, to.stop),
        secondsByPosition(course, stop, to.stop),
      ),
    );
  }
  return legs.sort(byLength);
}

/** The same legs as they are driven. */
export function routeLegs(context, from, legs) {
  const { metres, seconds } = context.course.between(
    from.stop.spot,
    legs.map(leg => leg.to.stop.spot),
  );
  return legs
    .map(({ to }, at) =>
      legTo(context, to, Math.round(metres[at]), Math.round(seconds[at])),
    )
    .filter(leg => leg.metres < Infinity)
    .sort(byLength);
}
