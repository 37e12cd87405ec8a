import { CORRIDOR_KM } from '#rules';
import { eastScaleAt, lengthOf, M_PER_DEGREE } from '../geometry.js';

export const CORRIDOR_M = 1000 * CORRIDOR_KM;

const SAMPLE_M = 2000;
/** A station of the corridor is at most this far from the nearest sample. */
const REACH_M = CORRIDOR_M + SAMPLE_M / 2 + 50;

/** Points at even steps along a path, and its end. */
function samplesOf(path) {
  const [lat, lng] = [[path.lat[0]], [path.lng[0]]];
  let eastScale = eastScaleAt(lat[0]);
  let nextM = SAMPLE_M;
  for (let at = 1; at < path.lat.length; at++) {
    const north = path.lat[at] - path.lat[at - 1];
    const east = path.lng[at] - path.lng[at - 1];
    const metres = lengthOf(north * M_PER_DEGREE, east * eastScale);
    for (; nextM < metres; nextM += SAMPLE_M) {
      lat.push(path.lat[at - 1] + (north * nextM) / metres);
      lng.push(path.lng[at - 1] + (east * nextM) / metres);
      eastScale = eastScaleAt(lat.at(-1));
    }
    nextM -= metres;
  }
  lat.push(path.lat.at(-1));
  lng.push(path.lng.at(-1));
  return { lat, lng };
}

/**
 * Calls `visit(index, alongM, offsetM, isSurelyInside)` for every wanted station of a path's corridor and a few just outside it,
 * with about how far along the path and how far from it the station lies.
 */
export function forStationsAlong(table, path, isWanted, visit) {
  const { lat, lng } = samplesOf(path);
  const { columns } = table;
  // For each cell, the samples from the first that is near it to the last.
  const cells = [];
  const firstNear = new Uint16Array(columns.cellKey.length);
  const endNear = new Uint16Array(columns.cellKey.length);
  for (let at = 0; at < lat.length; at++)
    table.forCellsNear(lat[at], lng[at], REACH_M, cell => {
      if (endNear[cell] === 0) {
        firstNear[cell] = at;
        cells.push(cell);
      }
      endNear[cell] = at + 1;
    });

  for (const cell of cells) {
    const [start, end] = [columns.cellStart[cell], columns.cellStart[cell + 1]];
    const eastScale = eastScaleAt(columns.lat[start]);
    const first = firstNear[cell];
    const beyond = endNear[cell];
    for (let index = start; index < end; index++) {
      if (!isWanted(index)) continue;
      const ownLat = columns.lat[index];
      const ownLng = columns.lng[index];
      let nearest = -1;
      let leastSquare = REACH_M * REACH_M;
      for (let at = first; at < beyond; at++) {
        const north = (ownLat - lat[at]) * M_PER_DEGREE;
        const east = (ownLng - lng[at]) * eastScale;
        if (north * north + east * east > leastSquare) continue;
        leastSquare = north * north + east * east;
        nearest = at;
      }
      if (nearest < 0) continue;

      // The path is taken as straight around its nearest sample.
      const before = Math.max(0, nearest - 1);
      const after = Math.min(lat.length - 1, nearest + 1);
      const up = (lat[after] - lat[before]) * M_PER_DEGREE;
      const across = (lng[after] - lng[before]) * eastScale;
      const aheadM =
        ((ownLat - lat[nearest]) * M_PER_DEGREE * up +
          (ownLng - lng[nearest]) * eastScale * across) /
        (lengthOf(up, across) || 1);
      const onPathM = Math.min(
        (after - nearest) * SAMPLE_M,
        Math.max((before - nearest) * SAMPLE_M, aheadM),
      );
      visit(
        index,
        nearest * SAMPLE_M + onPathM,
        Math.sqrt(Math.max(0, leastSquare + onPathM * (onPathM - 2 * aheadM))),
        leastSquare < (CORRIDOR_M - 50) ** 2,
      );
    }
  }
}
