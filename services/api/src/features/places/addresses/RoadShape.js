import Flatbush from 'flatbush';
import FlatQueue from 'flatqueue';
import { metresBetween } from './flatMap.js';

export const STEP_METRES = 50;
/** Lines this close are the two carriageways of one road, or meet. */
const TOUCHING_METRES = 45;
/** A building this close to a line stands on that road. */
const BESIDE_METRES = 140;
/** The map often leaves a stretch of a road unnamed. */
export const LONGEST_GAP_METRES = 3000;
/** A road is this much longer than the straight line across a gap. */
const WINDING = 1.1;

const boxAround = ({ x, y }, reach) => [
  x - reach,
  y - reach,
  x + reach,
  y + reach,
];

/**
 * A road as points a step apart, linked so that distances can be measured along it, whatever its
 * branches, loops and gaps. A point is `{ x, y, east, north, isMapped, links }`, where `east` and `north` are
 * the direction of its line.
 */
export class RoadShape {
  points = [];
  #index;
  #ends;

  /** `lines` are arrays of `{ x, y }`. `sites` are known to be on the road, and extend it where the map stops. */
  constructor(lines, sites) {
    const pieces = lines.map(line => this.#trace(line, true));
    const mapped = this.#indexed();
    for (const site of sites) {
      if (!mapped?.search(...boxAround(site, BESIDE_METRES)).length)
        pieces.push(this.#trace([site], false));
    }
    this.#index = pieces.length > lines.length ? this.#indexed() : mapped;
    if (pieces.length > 1) this.#join(pieces, this.#index);
    if (this.points.length > this.#index.numItems)
      this.#index = this.#indexed();
  }

  #indexed() {
    if (this.points.length === 0) return null;
    const index = new Flatbush(this.points.length);
    for (const { x, y } of this.points) index.add(x, y);
    index.finish();
    return index;
  }

  #link(one, other, metres) {
    this.points[one].links.push(other, metres);
    this.points[other].links.push(one, metres);
  }

  /** Adds points along a line, and returns the numbers of its first and last. */
  #trace(line, isMapped) {
    const lengths = line.slice(1).map((to, at) => metresBetween(line[at], to));
    const total = lengths.reduce((sum, metres) => sum + metres, 0);
    const steps = Math.ceil(total / STEP_METRES);
    const first = this.points.length;
    for (let step = 0, at = 0, passed = 0; step <= steps; step++) {
      const along = steps && (total * step) / steps;
      while (at < lengths.length - 1 && passed + lengths[at] < along)
        passed += lengths[at++];
      const [from, to = from] = [line[at], line[at + 1]];
      const east = (to.x - from.x) / (lengths[at] || 1);
      const north = (to.y - from.y) / (lengths[at] || 1);
      const x = from.x + east * (along - passed);
      const y = from.y + north * (along - passed);
      this.points.push({ x, y, east, north, isMapped, links: [] });
      if (step > 0)
        this.#link(
          first + step - 1,
          first + step,
          (total / steps) * (isMapped ? 1 : WINDING),
        );
    }
    return [first, first + steps];
  }

  /** Links the pieces that touch, then bridges the shortest gaps until they are one road. */
  #join(pieces, index) {
    const { points } = this;
    const pieceOf = new Int32Array(points.length);
    pieces.forEach(([first, last], at) => pieceOf.fill(at, first, last + 1));
    const groups = [...pieces.keys()];
    const groupOf = point => {
      let group = pieceOf[point];
      while (groups[group] !== group)
        group = groups[group] = groups[groups[group]];
      return group;
    };
    const merge = (one, other) => (groups[groupOf(one)] = groupOf(other));

    for (const [first, last] of pieces) {
      // Carriageways need only a rung now and then.
      for (
        let at = first;
        at <= last;
        at = at === last ? at + 1 : Math.min(last, at + 3)
      ) {
        for (const other of index.search(
          ...boxAround(points[at], TOUCHING_METRES),
        )) {
          if (pieceOf[other] === pieceOf[at]) continue;
          this.#link(at, other, metresBetween(points[at], points[other]));
          merge(at, other);
        }
      }
    }

    if (pieces.every(([first]) => groupOf(first) === groupOf(0))) return;
    const gaps = new Map();
    for (const end of pieces.flat()) {
      const group = groupOf(end);
      for (const other of index.search(
        ...boxAround(points[end], LONGEST_GAP_METRES),
      )) {
        const otherGroup = groupOf(other);
        if (otherGroup === group) continue;
        const pair = group * pieces.length + otherGroup;
        const metres = metresBetween(points[end], points[other]);
        if (metres < (gaps.get(pair)?.metres ?? LONGEST_GAP_METRES))
          gaps.set(pair, { end, other, metres });
      }
    }
    const shortestFirst = [...gaps.values()].sort(
      (one, other) => one.metres - other.metres,
    );
    for (const { end, other } of shortestFirst) {
      if (groupOf(end) === groupOf(other)) continue;
      const [first, last] = this.#trace([points[end], points[other]], false);
      this.#link(end, first, 0);
      this.#link(last, other, 0);
      merge(end, other);
    }
  }

  /** The numbers of the points within `reach` metres of `{ x, y }`. */
  around(centre, reach) {
    return this.#index
      .search(...boxAround(centre, reach))
      .filter(at => metresBetween(centre, this.points[at]) <= reach);
  }

  /** The nearest of those, if there is any. */
  nearest(centre, reach) {
    const metresTo = at => metresBetween(centre, this.points[at]);
    return this.around(centre, reach).sort(
      (one, other) => metresTo(one) - metresTo(other),
    )[0];
  }

  /**
   * `metres` along the road from one point to each, and the `way` in which it is left to get there:
   * 1 along its line, -1 against it, and 0 for the points beside it.
   */
  measureFrom(start) {
    const { points } = this;
    const metres = new Float64Array(points.length).fill(Infinity);
    const way = new Int8Array(points.length);
    const { x, y, east, north } = points[start];
    const queue = new FlatQueue();
    queue.push(start, (metres[start] = 0));
    while (queue.length > 0) {
      const reached = queue.peekValue();
      const at = queue.pop();
      if (reached > metres[at]) continue;
      const point = points[at];
      if (way[at] === 0 && reached > 2 * STEP_METRES)
        way[at] = Math.sign((point.x - x) * east + (point.y - y) * north);
      for (let link = 0; link < point.links.length; link += 2) {
        const next = point.links[link];
        const further = reached + point.links[link + 1];
        if (further >= metres[next]) continue;
        way[next] = way[at];
        queue.push(next, (metres[next] = further));
      }
    }
    return { metres, way };
  }

  /** The two points that are farthest apart along the road, each as `{ at, metres }`. */
  get ends() {
    const farthestFrom = ({ metres }) => {
      const at = metres.reduce(
        (far, here, at) => (here < Infinity && here > metres[far] ? at : far),
        metres.indexOf(0),
      );
      return { at, metres: this.measureFrom(at).metres };
    };
    if (!this.#ends) {
      const one = farthestFrom(this.measureFrom(0));
      this.#ends = [one, farthestFrom(one)];
    }
    return this.#ends;
  }
}
