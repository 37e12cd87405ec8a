import {
  arcMajor,
  arcMinor,
  CROSSING_CENTISECONDS,
  isCheaper,
  turnOf,
  turnOnto,
} from '../costs.js';
import { junctionAt } from '../junctions.js';
import {
  ARC_MASK,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  hasArc,
  NO_VERTEX,
} from '../layout.js';
import {
  alongOf,
  directionsOf,
  edgeOf,
  farSideOf,
  NO_SPOT,
  stepsBefore,
  WHOLE_EDGE,
} from '../spots.js';

const crossingAt = (spot, arc) =>
  farSideOf(spot) & (1 << (arc & 1)) ? CROSSING_CENTISECONDS : 0;

/** The time of the turns in driving an arc between two of its steps: one at each junction that is touched. */
function turningOn(edges, arc, first, last) {
  if (first === last) return 0;
  return (
    (first === 0 ? turnOnto(edges, arc) : 0) +
    (last === WHOLE_EDGE ? turnOnto(edges, arc ^ 1) : 0)
  );
}

/** The same for the `steps` of its own arc that are driven to reach a spot, or to leave it. */
const turningAtEnd = (edges, spot, arc, steps, leaving) =>
  crossingAt(spot, arc) +
  (leaving
    ? turningOn(edges, arc, WHOLE_EDGE - steps, WHOLE_EDGE)
    : turningOn(edges, arc, 0, steps));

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
    this.graph = graph;
    this.search = vertexSearch;
    this.weighting = weighting;
    this.backward = backward;
    this.seeds = [];
  }

  /** Calls `visit(spot, arc, steps, vertex, turn)` for each vertex through which a spot is left or arrived at. */
  #forEachEnd(spot, leaving, visit) {
    const { edges, graph } = this;
    const edge = edgeOf(spot);
    const along = alongOf(spot);
    const directions = directionsOf(spot);
    for (let direction = 0; direction < 2; direction++) {
      const arc = 2 * edge + direction;
      const steps = stepsBefore(along, leaving ? 1 - direction : direction);
      // On the junction itself there is nothing to drive, so neither a one-way nor a turn is an obstacle.
      const isOnJunction = steps === 0;
      if (!isOnJunction && !(directions & (1 << direction))) continue;
      const end =
        edges[edge * EDGE_SIZE + (leaving ? EXIT : ENTRY) + direction];
      if (end >= graph.vertexCount) {
        const { approaches } = graph;
        const list = end - graph.vertexCount;
        for (let at = list + 1; at <= list + 2 * approaches[list]; at += 2)
          visit.call(
            this,
            spot,
            arc,
            steps,
            approaches[at],
            turnOf(isOnJunction ? 0 : approaches[at + 1]),
          );
      } else if (end !== NO_VERTEX) {
        const forgetsWayIn =
          isOnJunction && leaving && end >= graph.plainVertexCount;
        visit.call(
          this,
          spot,
          arc,
          steps,
          forgetsWayIn ? junctionAt(graph, end) : end,
          turnOf(0),
        );
      }
    }
  }

  setRoot(root) {
    if (root === this.root) return;
    this.root = root;
    this.seeds = [];
    this.#tally = null;
    if (root !== NO_SPOT) this.#forEachEnd(root, !this.backward, this.#seed);
    this.search.reset(this.seeds);
  }

  #seed(root, arc, steps, vertex, turn) {
    const { edges, weighting } = this;
    const share = steps / WHOLE_EDGE;
    const turning =
      turn.time + turningAtEnd(edges, root, arc, steps, !this.backward);
    this.seeds.push({
      arc,
      vertex,
      major: arcMajor(edges, arc, share, turning + turn.against, weighting),
      minor: arcMinor(edges, arc, share, turning),
    });
  }

  measure(spot) {
    this.major = this.minor = Infinity;
    if (spot === NO_SPOT || this.root === NO_SPOT) return;
    if (edgeOf(spot) === edgeOf(this.root)) this.#measureOnRootEdge(spot);
    this.#forEachEnd(spot, this.backward, this.#measureThrough);
  }

  #measureThrough(spot, arc, steps, vertex, turn) {
    const { edges, search } = this;
    const slot = search.settle(vertex);
    const major = search.major[slot];
    if (major > this.major || major === Infinity) return;
    const turning =
      turn.time + turningAtEnd(edges, spot, arc, steps, this.backward);
    this.#offer(
      arc,
      steps,
      turning,
      turn.against,
      vertex,
      major,
      search.minor[slot],
    );
  }

  #measureOnRootEdge(spot) {
    const [from, to] = this.backward ? [spot, this.root] : [this.root, spot];
    const direction = alongOf(to) < alongOf(from) ? 1 : 0;
    const arc = 2 * edgeOf(spot) + direction;
    const first = stepsBefore(alongOf(from), direction);
    const last = stepsBefore(alongOf(to), direction);
    if (first === last) {
      this.#offer(arc, 0, 0, 0, NO_VERTEX, 0, 0);
    } else if (directionsOf(from) & directionsOf(to) & (1 << direction)) {
      const turning =
        crossingAt(from, arc) +
        turningOn(this.edges, arc, first, last) +
        crossingAt(to, arc);
      this.#offer(arc, last - first, turning, 0, NO_VERTEX, 0, 0);
    }
  }

  #offer(arc, steps, turning, against, vertex, majorSoFar, minorSoFar) {
    const share = steps / WHOLE_EDGE;
    const major =
      majorSoFar +
      arcMajor(this.edges, arc, share, turning + against, this.weighting);
    const minor = minorSoFar + arcMinor(this.edges, arc, share, turning);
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
      if (hasArc(label)) arcs.push(label & ARC_MASK);
    }
    arcs.push(this.seeds[seed].arc);
    return this.backward ? arcs : arcs.reverse();
  }
}
