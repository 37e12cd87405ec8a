import { isInland } from '#api/importing/land.js';
import { moved, partWay, RIGHT } from './geometry.js';

/** Blocks from the centre to the edge, and the length of a block. */
const GRIDS = {
  capital: { reach: 7, blockKm: 1.4 },
  metropolis: { reach: 4, blockKm: 1.3 },
  city: { reach: 2, blockKm: 0.9 },
  county: { reach: 1, blockKm: 0.7 },
};

const STEPS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

export const gridRadiusKm = ({ size }) =>
  GRIDS[size].reach * GRIDS[size].blockKm;

function streetTags(offset, direction) {
  const name = `샘플${direction}${offset + 10}길`;
  if (offset === 0) return { highway: 'primary', name };
  return { highway: offset % 2 === 0 ? 'secondary' : 'tertiary', name };
}

/** Grows a town's streets outwards from its centre, stopping at the coast. */
export function drawTownGrid(sketch, town) {
  const { reach, blockKm } = GRIDS[town.size];
  const corners = new Map([['0,0', sketch.node(town)]]);
  const finished = new Set();
  const streets = [];
  for (const [key, corner] of corners) {
    const [east, north] = key.split(',').map(Number);
    for (const [eastward, northward] of STEPS) {
      const [x, y] = [east + eastward, north + northward];
      const nextKey = `${x},${y}`;
      if (finished.has(nextKey) || Math.hypot(x, y) > reach + 0.5) continue;
      const point = moved(moved(town, 0, y * blockKm), RIGHT, x * blockKm);
      if (!isInland(point) || !isInland(partWay(corner, point, 0.5))) continue;
      if (!corners.has(nextKey)) corners.set(nextKey, sketch.node(point));
      const street = [corner, corners.get(nextKey)];
      sketch.way(
        street,
        eastward ? streetTags(y, '동서') : streetTags(x, '남북'),
      );
      streets.push(street);
    }
    finished.add(key);
  }
  return { ...town, corners: [...corners.values()], streets };
}
