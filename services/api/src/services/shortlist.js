/** A nearby reply holds at most this many stations. */
export const MAX_NEARBY = 500;

const GRID_SIDE = 14;
const RANKED_PLACES = MAX_NEARBY - GRID_SIDE ** 2;

/** The `count` items with the lowest finite rank, found without sorting the items themselves. */
function lowest(items, ranks, count) {
  const limit = ranks.toSorted()[count - 1];
  const below = items.filter((_, index) => ranks[index] < limit);
  const level = items.filter(
    (_, index) => ranks[index] === limit && limit < Infinity,
  );
  return [...below, ...level].slice(0, count);
}

/** The best item in each cell of a grid over them all. */
function bestOfEachCell(items, ranks) {
  const [rows, columns] = ['lat', 'lng'].map(axis => {
    let [min, max] = [Infinity, -Infinity];
    for (const { station } of items) {
      min = Math.min(min, station[axis]);
      max = Math.max(max, station[axis]);
    }
    const cellSize = (max - min) / GRID_SIDE + 1e-9;
    return value => Math.floor((value - min) / cellSize);
  });
  const best = new Map();
  items.forEach(({ station }, index) => {
    const cell = rows(station.lat) * GRID_SIDE + columns(station.lng);
    if (!best.has(cell) || ranks[index] < ranks[best.get(cell)])
      best.set(cell, index);
  });
  return [...best.values()].map(index => items[index]);
}

/**
 * At most MAX_NEARBY of `{ station, distanceKm }` items, nearest first. Each ranking (item => number,
 * lowest first, Infinity for none) keeps its top, and the first also picks a station for each part
 * of the map, so that a crowded centre does not leave the edges blank.
 */
export function shortlist(items, rankings) {
  let kept = items;
  if (items.length > MAX_NEARBY) {
    const share = Math.floor(RANKED_PLACES / rankings.length);
    const ranks = rankings.map(rank => new Float64Array(items.map(rank)));
    kept = new Set([
      ...ranks.flatMap(ranking => lowest(items, ranking, share)),
      ...bestOfEachCell(items, ranks[0]),
    ]);
  }
  return [...kept].sort((a, b) => a.distanceKm - b.distanceKm);
}
