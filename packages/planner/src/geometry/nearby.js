import FlatQueue from 'flatqueue';
import { chordKm } from './globe.js';

/** The indices of a table's `count` stations nearest to a globe point, within `withinKm`, that are `wanted`. */
export function nearestIndices(table, point, count, withinKm, wanted) {
  const { points, cellStart, cellCentres, cellRadiusKm } = table.columns;
  // Holds stations by their index, and cells that are yet to be opened as `~cell`.
  const queue = new FlatQueue();
  const [first, end] = table.cellsBetween(
    point[2] - withinKm,
    point[2] + withinKm,
  );
  for (let cell = first; cell < end; cell++) {
    const km = chordKm(cellCentres, cell, point) - cellRadiusKm[cell];
    if (km <= withinKm) queue.push(~cell, km);
  }
  const found = [];
  while (found.length < count && queue.peekValue() <= withinKm) {
    const next = queue.pop();
    if (next >= 0) {
      if (wanted(next)) found.push(next);
      continue;
    }
    for (let index = cellStart[~next]; index < cellStart[~next + 1]; index++)
      queue.push(index, chordKm(points, index, point));
  }
  return found;
}
