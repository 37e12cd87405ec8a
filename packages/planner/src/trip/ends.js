import { attachEnd, NO_SPOT } from '#roads';
import { chordKm, globePoint } from '../geometry/globe.js';
import { nearestIndices } from '../geometry/nearby.js';
import { leastBy } from '../lists.js';

/** A car that stands this near a rest area's pumps or chargers is in that rest area. */
const REST_AREA_KM = 0.15;

/**
 * Where a trip starts or ends on the roads. Many rest areas have no mapped roads, and the nearest
 * road is then a lane behind them, so a standing car takes the spot of their station.
 */
export function spotOfEnd({ graph, fuel, charge }, end) {
  if (end.heading !== undefined) return attachEnd(graph, end);
  const point = globePoint(end);
  const stations = [fuel, charge].flatMap(table => {
    const { isHighway, spot, points } = table.columns;
    const isRestArea = index =>
      isHighway[index] === 1 && spot[index] !== NO_SPOT;
    return nearestIndices(table, point, 1, REST_AREA_KM, isRestArea).map(
      index => ({ spot: spot[index], km: chordKm(points, index, point) }),
    );
  });
  return leastBy(stations, ({ km }) => km)?.spot ?? attachEnd(graph, end);
}
