import { asKm, toTenth } from '../rounding.js';

/**
 * The level of the `kind` store along the trip, as the corners of a line: each stop has two, on
 * arriving and on leaving. If the car runs dry, the line ends there and the destination has no level.
 */
export function describeLevels({ car }, kind, visits) {
  const levels = [];
  const pctOf = (store, reserves) => toTenth(car.levelPct(store, reserves));
  const mark = (atM, reserves) =>
    levels.push({
      km: asKm(atM),
      pct: pctOf(kind, reserves),
      ...(car.isHybrid && {
        fuelPct: pctOf('fuel', reserves),
        batteryPct: pctOf('charge', reserves),
      }),
    });
  const markLeg = (fromM, reserves, km) => {
    mark(fromM, reserves);
    if (car.isHybrid && reserves.charge > 0 && reserves.charge < km)
      mark(
        fromM + 1000 * reserves.charge,
        reserves.afterDriving(reserves.charge),
      );
    mark(fromM + 1000 * km, reserves.afterDriving(km));
  };

  let from = { atM: 0, leaving: car.start };
  for (const visit of visits) {
    markLeg(from.atM, from.leaving, (visit.atM - from.atM) / 1000);
    from = visit;
  }
  const lastLegKm = from.stop.onwardM / 1000;
  markLeg(from.atM, from.leaving, Math.min(lastLegKm, from.leaving.km));
  return {
    levels,
    destinationLevelPct:
      lastLegKm <= from.leaving.km ? levels.at(-1).pct : null,
  };
}
