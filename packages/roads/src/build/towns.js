import { UNITS_PER_DEGREE } from '../geometry.js';
import { CLASS_MASK, PRIMARY, SERVICE } from '../layout.js';

/** About a square kilometre. */
const CELL_UNITS = 0.01 * UNITS_PER_DEGREE;
const CELLS_PER_ROW = 2 ** 16;
/** Street junctions in a cell: open country has fewer than the first, a city centre more than the second. */
const RURAL_JUNCTIONS = 30;
const CITY_JUNCTIONS = 150;
const CITY_SLOWDOWN = 1.6;
/** Motorways and trunk roads pass through towns with no lights to wait at. */
const FIRST_SLOWED_CLASS = PRIMARY;

/** For each edge, how many times longer it takes than in open country, judged by the junctions around it. */
export function townSlowdowns(network) {
  const { points, pointStart } = network;
  const cellOf = edge => {
    const middle = (pointStart[edge] + pointStart[edge + 1]) >> 1;
    return (
      Math.floor(points[2 * middle] / CELL_UNITS) * CELLS_PER_ROW +
      Math.floor(points[2 * middle + 1] / CELL_UNITS)
    );
  };
  const junctions = new Map();
  for (let junction = 0; junction < network.junctionCount; junction++) {
    const streets = network
      .arcsAt(junction)
      .filter(arc => (network.flagsOf(arc) & CLASS_MASK) !== SERVICE);
    if (streets.length < 3) continue;
    const cell = cellOf(streets[0] >> 1);
    junctions.set(cell, (junctions.get(cell) ?? 0) + 1);
  }
  return new Float64Array(network.edgeCount).map((_, edge) => {
    if ((network.flags[edge] & CLASS_MASK) < FIRST_SLOWED_CLASS) return 1;
    const density =
      ((junctions.get(cellOf(edge)) ?? 0) - RURAL_JUNCTIONS) /
      (CITY_JUNCTIONS - RURAL_JUNCTIONS);
    return 1 + (CITY_SLOWDOWN - 1) * Math.max(0, Math.min(1, density));
  });
}
