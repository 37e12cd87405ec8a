import { SITE_KM } from '#rules';
import { nearestIndices } from '../geometry/nearby.js';
import { chordKm } from '../geometry/globe.js';

/** The nearest few in a straight line nearly always hold the nearest by road. More are tried if none is close, up to a distance at which none is a backup. */
const TRIES = [
  { count: 12, km: 12 },
  { count: 80, km: 50 },
];

/**
 * The nearest other site by road that could stand in for a charging stop at `time`:
 * `{ index, metres, workingChargers }`, or null. A fast stop's backup is fast.
 */
export function findBackup(course, { stop, offer }, time) {
  const { market, point } = stop;
  const { points, spot } = market.table.columns;
  const standIn = index => {
    const offers = market.offersAt(index);
    return (
      typeof offers !== 'string' &&
      offers.find(
        ({ charger }) =>
          charger.speed === 'fast' || offer.charger.speed === 'slow',
      )
    );
  };
  const canStandIn = index =>
    chordKm(points, index, point) > SITE_KM &&
    standIn(index) &&
    market.isOpen(index, time);

  let backup = null;
  for (const { count, km } of TRIES) {
    const mostKm = Math.min(km, (backup?.metres ?? Infinity) / 1000);
    const indices = nearestIndices(
      market.table,
      point,
      count,
      mostKm,
      canStandIn,
    );
    const { metres } = course.between(
      stop.spot,
      indices.map(index => spot[index]),
    );
    indices.forEach((index, at) => {
      if (metres[at] < (backup?.metres ?? Infinity))
        backup = {
          index,
          metres: Math.round(metres[at]),
          workingChargers: standIn(index).workingChargers,
        };
    });
    if (backup?.metres <= 1000 * km) break;
  }
  return backup;
}
