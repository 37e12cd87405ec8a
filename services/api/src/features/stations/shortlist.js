import FlatQueue from 'flatqueue';

/** A nearby reply holds at most this many stations. */
export const MAX_NEARBY = 500;

const GRID_SIDE = 14;
const RANKED_PLACES = MAX_NEARBY - GRID_SIDE ** 2;

/** Where the `count` lowest finite ranks are. One pass, with the worst of the best so far on top of a heap. */
function lowest(ranks, count) {
  const best = new FlatQueue();
  let limit = Infinity;
  for (let at = 0; at < ranks.length; at++) {
    if (ranks[at] >= limit) continue;
    best.push(at, -ranks[at]);
    if (best.length > count) best.pop();
    if (best.length === count) limit = -best.peekValue();
  }
  return Array.from({ length: best.length }, () => best.pop());
}

/** A function from a station's number to its row or column, in a grid that just holds `numbers`. */
function gridAxis(degrees, numbers) {
  let [min, max] = [Infinity, -Infinity];
  for (const number of numbers) {
    min = Math.min(min, degrees[number]);
    max = Math.max(max, degrees[number]);
  }
  const cellSize = (max - min) / GRID_SIDE + 1e-9;
  return number => Math.floor((degrees[number] - min) / cellSize);
}

/** Where the lowest rank of each cell is. */
function bestOfEachCell({ lats, lngs }, numbers, ranks) {
  const [rowOf, columnOf] = [gridAxis(lats, numbers), gridAxis(lngs, numbers)];
  const best = new Int32Array(GRID_SIDE ** 2).fill(-1);
  numbers.forEach((number, at) => {
    const cell = rowOf(number) * GRID_SIDE + columnOf(number);
    if (best[cell] < 0 || ranks[at] < ranks[best[cell]]) best[cell] = at;
  });
  return best.filter(at => at >= 0);
}

/**
 * At most MAX_NEARBY of what `index.within` found, as `{ number, distanceKm }`, nearest first. Each
 * ranking (`(number, distanceKm) => rank`, lowest first, Infinity for none) keeps its top, and the
 * first also picks a station for each part of the map, so that a crowded centre leaves no edge blank.
 */
export function shortlist(index, { numbers, distancesKm }, rankings) {
  let kept = numbers.keys();
  if (numbers.length > MAX_NEARBY) {
    const share = Math.floor(RANKED_PLACES / rankings.length);
    const ranks = rankings.map(rank =>
      numbers.map((number, at) => rank(number, distancesKm[at])),
    );
    kept = new Set([
      ...ranks.flatMap(ranking => lowest(ranking, share)),
      ...bestOfEachCell(index, numbers, ranks[0]),
    ]);
  }
  return Array.from(kept, at => ({
    number: numbers[at],
    distanceKm: distancesKm[at],
  })).sort((a, b) => a.distanceKm - b.distanceKm);
}
