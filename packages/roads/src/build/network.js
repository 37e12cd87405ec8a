import FlatQueue from 'flatqueue';
import { RoadFileError } from '../errors.js';
import { lineMetres } from '../geometry.js';
import { groupByKey } from '../groups.js';
import { ENDS_ONLY, GATEWAY, isDrivable } from '../layout.js';
import { CLOSED, OPEN, PRIVATE } from '../osm/carRules.js';

const GRID_BITS = 14;
const INDEX_RANGE = 2 ** (53 - 2 * GRID_BITS);

/** Cuts roads at junctions, barriers and missing nodes, into `{ road, first, last }` over `wayNodes`. */
function cutRoads(extract) {
  const { roads, wayNodes, passages } = extract;
  const uses = new Uint8ClampedArray(passages.length);
  for (const { first, end } of roads) {
    for (let at = first; at < end; at++) uses[wayNodes[at]]++;
  }
  const pieces = [];
  for (const road of roads) {
    let first = road.first;
    for (let at = first; at < road.end; at++) {
      const node = wayNodes[at];
      if (!extract.isPlaced(node)) {
        first = at + 1;
      } else if (
        uses[node] > 1 ||
        passages[node] !== OPEN ||
        at + 1 === road.end ||
        !extract.isPlaced(wayNodes[at + 1])
      ) {
        const repeatsNode = at === first + 1 && node === wayNodes[first];
        if (at > first && !repeatsNode) pieces.push({ road, first, last: at });
        first = at;
      }
    }
  }
  return pieces;
}

/** Sorts along a Z-order curve, so that roads close on the ground are close in memory. */
function sortByPosition(pieces, { wayNodes, nodePoints }) {
  const [rows, columns] = [0, 1].map(axis => {
    const values = Int32Array.from(
      pieces,
      ({ first }) => nodePoints[2 * wayNodes[first] + axis],
    );
    const least = values.reduce((one, other) => Math.min(one, other));
    const span =
      values.reduce((one, other) => Math.max(one, other)) - least + 1;
    return values.map(value => ((value - least) / span) * 2 ** GRID_BITS);
  });
  const keys = new Float64Array(pieces.length).map((_, index) => {
    let cell = 0;
    for (let bit = GRID_BITS - 1; bit >= 0; bit--) {
      cell =
        (cell << 2) |
        (((rows[index] >> bit) & 1) << 1) |
        ((columns[index] >> bit) & 1);
    }
    return cell * INDEX_RANGE + index;
  });
  return Array.from(keys.sort(), key => pieces[key % INDEX_RANGE]);
}

/** Edges and junctions while the graph is being built. Arcs are numbered as in layout.js. */
export class Network {
  junctionCount = 0;

  constructor(extract) {
    const unsorted = cutRoads(extract);
    if (unsorted.length === 0)
      throw new RoadFileError(
        'noRoads',
        'The map data holds no road that a car can drive.',
      );
    const pieces = sortByPosition(unsorted, extract);
    this.edgeCount = pieces.length;
    this.roads = pieces.map(({ road }) => road);
    this.flags = Int32Array.from(this.roads, road => road.flags);
    this.#copyShapes(pieces, extract);
    this.#numberJunctions(pieces, extract);
    this.indexJunctions();
    this.#markGateways(extract.passages);
  }

  #copyShapes(pieces, { wayNodes, nodePoints }) {
    const pointCount = pieces.reduce(
      (sum, { first, last }) => sum + last - first + 1,
      0,
    );
    this.points = new Int32Array(2 * pointCount);
    this.pointStart = new Int32Array(pieces.length + 1);
    this.metres = new Float64Array(pieces.length);
    let count = 0;
    pieces.forEach(({ first, last }, edge) => {
      for (let at = first; at <= last; at++, count++) {
        this.points[2 * count] = nodePoints[2 * wayNodes[at]];
        this.points[2 * count + 1] = nodePoints[2 * wayNodes[at] + 1];
      }
      this.pointStart[edge + 1] = count;
      this.metres[edge] = lineMetres(
        this.points,
        this.pointStart[edge],
        count - 1,
      );
    });
  }

  #numberJunctions(pieces, { wayNodes, passages }) {
    /** The OSM node and the junction at which each arc starts. It ends where `arc ^ 1` starts. */
    this.startNode = new Int32Array(2 * pieces.length);
    this.startJunction = new Int32Array(2 * pieces.length);
    const junctionOfNode = new Int32Array(passages.length).fill(-1);
    for (let arc = 0; arc < this.startNode.length; arc++) {
      const node =
        wayNodes[arc & 1 ? pieces[arc >> 1].last : pieces[arc >> 1].first];
      // Each road into a closed barrier ends at a junction of its own.
      if (junctionOfNode[node] < 0 || passages[node] === CLOSED)
        junctionOfNode[node] = this.junctionCount++;
      this.startNode[arc] = node;
      this.startJunction[arc] = junctionOfNode[node];
    }
  }

  #markGateways(passages) {
    const isPublic = arc => !(this.flagsOf(arc) & ENDS_ONLY);
    this.startJunction.forEach((junction, arc) => {
      const gated = passages[this.startNode[arc]] === PRIVATE;
      if (gated || (!isPublic(arc) && this.arcsAt(junction).some(isPublic)))
        this.flags[arc >> 1] |= GATEWAY;
    });
  }

  /** Brings `arcsAt` up to date after `detach`. */
  indexJunctions() {
    this.byJunction = groupByKey(this.startJunction, this.junctionCount);
  }

  /** Moves the starts of some arcs to a new junction, which parts them from the other roads there. */
  detach(arcs) {
    for (const arc of arcs) this.startJunction[arc] = this.junctionCount;
    this.junctionCount++;
  }

  /** Turns a one-way edge round. */
  reverse(edge) {
    const shape = this.points
      .subarray(2 * this.pointStart[edge], 2 * this.pointStart[edge + 1])
      .reverse();
    for (let at = 0; at < shape.length; at += 2)
      shape.subarray(at, at + 2).reverse();
    const { start, items } = this.byJunction;
    for (const junction of new Set(
      this.startJunction.subarray(2 * edge, 2 * edge + 2),
    )) {
      for (let at = start[junction]; at < start[junction + 1]; at++) {
        if (items[at] >> 1 === edge) items[at] ^= 1;
      }
    }
    this.startNode.subarray(2 * edge, 2 * edge + 2).reverse();
    this.startJunction.subarray(2 * edge, 2 * edge + 2).reverse();
  }

  /** The arcs that start at a junction, those against a one-way included. */
  arcsAt(junction) {
    const { start, items } = this.byJunction;
    const arcs = [];
    for (let at = start[junction]; at < start[junction + 1]; at++)
      arcs.push(items[at]);
    return arcs;
  }

  arcsOut(junction) {
    return this.arcsAt(junction).filter(arc => this.isDrivable(arc));
  }

  arcsIn(junction) {
    return this.arcsAt(junction)
      .map(arc => arc ^ 1)
      .filter(arc => this.isDrivable(arc));
  }

  endJunction(arc) {
    return this.startJunction[arc ^ 1];
  }

  flagsOf(arc) {
    return this.flags[arc >> 1];
  }

  isDrivable(arc) {
    return isDrivable(this.flagsOf(arc), arc);
  }

  /** Metres to each junction within `limit` of the `sources`, over the arcs that `canUse` accepts. */
  metresFrom(sources, limit, canUse) {
    const reached = new Map(sources.map(junction => [junction, 0]));
    const queue = new FlatQueue();
    for (const junction of sources) queue.push(junction, 0);
    while (queue.length > 0) {
      const junction = queue.pop();
      for (const arc of this.arcsAt(junction)) {
        const metres = reached.get(junction) + this.metres[arc >> 1];
        const end = this.endJunction(arc);
        if (
          metres <= limit &&
          metres < (reached.get(end) ?? Infinity) &&
          canUse(arc)
        ) {
          reached.set(end, metres);
          queue.push(end, metres);
        }
      }
    }
    return reached;
  }

  /** The junctions at either end of the edges whose flags pass a test. */
  junctionsOn(hasFlags) {
    const junctions = new Set();
    this.startJunction.forEach(
      (junction, arc) => hasFlags(this.flagsOf(arc)) && junctions.add(junction),
    );
    return [...junctions];
  }
}
