import { arcMajor, arcMinor, isCheaper } from '../costs.js';
import {
  ARC_MASK,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  NO_ARC,
  NO_VERTEX,
} from '../layout.js';
import {
  alongOf,
  directionsOf,
  edgeOf,
  NO_SPOT,
  stepsBefore,
  WHOLE_EDGE,
} from '../spots.js';

/** The sum for the part of its own edge that is driven to reach a spot by an arc, or to leave it. */
const sumOfEnd = (tally, spot, arc, leaving) =>
  Boolean(arc & 1) === leaving
    ? tally.ofPart(arc, 0, alongOf(spot))
    : tally.ofPart(arc, alongOf(spot), WHOLE_EDGE);

/**
 * Costs between one root spot and any others: from the root, or to it when `backward`.
 *
 * It adds the parts of edges to a search between vertices, which offers `reset(seeds)`; `settle(vertex)`, giving
 * an index into its `major` and `minor`; `trace(vertex, labels)`, which lists the links back to a seed and returns its index;
 * and `sumTo(vertex, tally, seedSums)`, which adds them up.
 */
export class SpotSearch {
  root = NO_SPOT;
  /** The cost found by the last `measure`; Infinity if there is no road. */
  major = Infinity;
  minor = Infinity;
  /** The arc and vertex by which that spot was reached. NO_VERTEX if the drive stays on the root's edge. */
  #arc = 0;
  #vertex = NO_VERTEX;
  /** The Tally last used with this root, and its sums from the root to each seed. */
  #tally = null;
  #seedSums;

  constructor(graph, vertexSearch, weighting, backward) {
    this.edges = graph.edges;
    this.search = vertexSearch;
    this.weighting = weighting;
    this.backward = backward;
    this.seeds = [];
  }

  /** The vertex through which a spot is left or arrived at in one direction, or NO_VERTEX. */
  #vertexOf(edge, directions, direction, steps, leaving) {
    // On the junction itself there is nothing to drive, so a one-way is no obstacle.
    if (steps > 0 && !(directions & (1 << direction))) return NO_VERTEX;
    return this.edges[edge * EDGE_SIZE + (leaving ? EXIT : ENTRY) + direction];
  }

  setRoot(root) {
    if (root === this.root) return;
    this.root = root;
    this.seeds = [];
    this.#tally = null;
    const leaving = !this.backward;
    for (let direction = 0; direction < 2 && root !== NO_SPOT; direction++) {
      const steps = stepsBefore(alongOf(root), direction ^ leaving);
      const vertex = this.#vertexOf(
        edgeOf(root),
        directionsOf(root),
        direction,
        steps,
        leaving,
      );
      if (vertex === NO_VERTEX) continue;
      const arc = 2 * edgeOf(root) + direction;
      const share = steps / WHOLE_EDGE;
      this.seeds.push({
        arc,
        vertex,
        major: arcMajor(this.edges, arc, share, this.weighting),
        minor: arcMinor(this.edges, arc, share),
      });
    }
    this.search.reset(this.seeds);
  }

  measure(spot) {
    this.major = this.minor = Infinity;
    if (spot === NO_SPOT || this.root === NO_SPOT) return;
    const { search, backward: leaving } = this;
    const edge = edgeOf(spot);
    const along = alongOf(spot);
    const directions = directionsOf(spot);
    if (edge === edgeOf(this.root)) this.#measureOnRootEdge(spot);
    for (let direction = 0; direction < 2; direction++) {
      const steps = stepsBefore(along, leaving ? 1 - direction : direction);
      const vertex = this.#vertexOf(
        edge,
        directions,
        direction,
        steps,
        leaving,
      );
      if (vertex === NO_VERTEX) continue;
      const slot = search.settle(vertex);
      const major = search.major[slot];
      if (major <= this.major && major < Infinity)
        this.#offer(
          2 * edge + direction,
          steps,
          vertex,
          major,
          search.minor[slot],
        );
    }
  }

  #measureOnRootEdge(spot) {
    const ahead = this.backward
      ? alongOf(this.root) - alongOf(spot)
      : alongOf(spot) - alongOf(this.root);
    const direction = ahead < 0 ? 1 : 0;
    if (
      ahead === 0 ||
      directionsOf(spot) & directionsOf(this.root) & (1 << direction)
    ) {
      this.#offer(
        2 * edgeOf(spot) + direction,
        Math.abs(ahead),
        NO_VERTEX,
        0,
        0,
      );
    }
  }

  #offer(arc, steps, vertex, majorSoFar, minorSoFar) {
    const share = steps / WHOLE_EDGE;
    const major = majorSoFar + arcMajor(this.edges, arc, share, this.weighting);
    const minor = minorSoFar + arcMinor(this.edges, arc, share);
    if (!isCheaper(major, minor, this.major, this.minor)) return;
    this.major = major;
    this.minor = minor;
    this.#arc = arc;
    this.#vertex = vertex;
  }

  /** What a Tally makes of the drive to or from the spot that the last `measure` reached. */
  sum(spot, tally) {
    const { root, backward } = this;
    if (this.#vertex === NO_VERTEX) {
      const [one, other] = [alongOf(root), alongOf(spot)];
      return tally.ofPart(
        this.#arc,
        Math.min(one, other),
        Math.max(one, other),
      );
    }
    if (this.#tally !== tally) {
      this.#tally = tally;
      this.#seedSums = this.seeds.map(({ arc }) =>
        sumOfEnd(tally, root, arc, !backward),
      );
    }
    return tally.extend(
      this.search.sumTo(this.#vertex, tally, this.#seedSums),
      sumOfEnd(tally, spot, this.#arc, backward),
      backward,
    );
  }

  /** The arcs driven for the last `measure`, in order. The first and the last are driven only in part. */
  arcs() {
    if (this.#vertex === NO_VERTEX) return [this.#arc];
    const labels = [];
    const seed = this.search.trace(this.#vertex, labels);
    const arcs = [this.#arc];
    for (const label of labels) {
      if (label !== NO_ARC) arcs.push(label & ARC_MASK);
    }
    arcs.push(this.seeds[seed].arc);
    return this.backward ? arcs : arcs.reverse();
  }
}
