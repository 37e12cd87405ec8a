import { afterDriving } from '#rules';
import { asKm, toTenth } from '../rounding.js';
import { totalKm } from '../trip/Car.js';

/**
 * The level of the `kind` store along the trip, as the corners of a line: each stop has two, on
 * arriving and on leaving. If the car runs dry, the line ends there and the destination has no level.
 */
export function describeLevels({ car }, kind, { visits, metres }) {
  const levels = [];
  const pctOf = (store, range) => toTenth(car.levelPct(store, range));
  const mark = (atM, range) =>
    levels.push({
      km: asKm(atM),
      pct: pctOf(kind, range),
      ...(car.isHybrid && {
        fuelPct: pctOf('fuel', range),
        batteryPct: pctOf('charge', range),
      }),
    });
  const markLeg = ({ atM, leaving }, km) => {
    mark(atM, leaving);
    if (car.isHybrid && leaving.charge > 0 && leaving.charge < km)
      mark(atM + 1000 * leaving.charge, afterDriving(leaving, leaving.charge));
    mark(atM + 1000 * km, afterDriving(leaving, km));
  };

  let from = { atM: 0, leaving: car.start };
  for (const visit of visits) {
    markLeg(from, (visit.atM - from.atM) / 1000);
    from = visit;
  }
  const lastLegKm = (metres - from.atM) / 1000;
  const rangeKm = totalKm(from.leaving) + 1e-6;
  markLeg(from, Math.min(lastLegKm, rangeKm));
  return {
    levels,
    destinationLevelPct: lastLegKm <= rangeKm ? levels.at(-1).pct : null,
  };
}
