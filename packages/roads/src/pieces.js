// A piece is an edge as a plain object, for code that works on a few thousand chosen roads.
import { project } from './attach.js';
import {
  lineMetres,
  METRES_PER_UNIT,
  narrowingAt,
  segmentMetres,
  toUnits,
  turnAngle,
  UNITS_PER_DEGREE,
} from './geometry.js';
import { addToList } from './groups.js';
import { junctionAt } from './junctions.js';
import {
  CLASS_MASK,
  DECIMETRES,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  EXPRESSWAY,
  FLAGS,
  FREE_AGAINST,
  FREE_ALONG,
  isDrivable,
  lanesOf,
  LINK,
  SERVICE,
  TOLL_FREE,
  TOLLED,
  TWO_WAY,
} from './layout.js';
import { arcsOfRoad, readTitle, titleOf } from './streets.js';

const STRAIGHT_DEGREES = 60;

function describeEdge(graph, edge, titles) {
  const { edges, points, pointStart } = graph;
  const flags = edges[edge * EDGE_SIZE + FLAGS];
  const title = titleOf(graph, edge);
  if (!titles.has(title)) titles.set(title, readTitle(graph, title));
  const last = pointStart[edge + 1] - 1;
  const before = (pointStart[edge] + last - 1) >> 1;
  const middle = axis =>
    (points[2 * before + axis] + points[2 * before + 2 + axis]) /
    (2 * UNITS_PER_DEGREE);
  const isOneWay = !(flags & TWO_WAY);
  return {
    edge,
    /** `{ name, ref }`, one object for all the pieces that share them. */
    title: titles.get(title),
    lat: middle(0),
    lng: middle(1),
    metres: edges[edge * EDGE_SIZE + DECIMETRES] / 10,
    isOneWay,
    isExpressway: (flags & EXPRESSWAY) !== 0,
    /** Not a ramp, a rest area's road or another service road. */
    isMainLine: !(flags & LINK) && (flags & CLASS_MASK) !== SERVICE,
    /** The `toll` tag, or null. */
    toll: flags & (TOLLED | TOLL_FREE) ? (flags & TOLLED) !== 0 : null,
    /** The one direction (0 along its points, 1 against them) that `toll:forward` or `toll:backward` spares, or null. */
    freeDirection:
      flags & (FREE_ALONG | FREE_AGAINST)
        ? Number(!(flags & FREE_ALONG))
        : null,
    /** Of both directions together; 0 if untagged. */
    lanes: lanesOf(flags) * (isOneWay ? 2 : 1),
    /** These are known only from `expresswayPieces`. */
    from: -1,
    to: -1,
    endsAtStreet: false,
  };
}

export const pieceOf = (graph, edge) => describeEdge(graph, edge, new Map());

/** The main line of every road of a name. */
export function piecesOfRoad(graph, name) {
  const titles = new Map();
  return arcsOfRoad(graph, name).flatMap(arcs =>
    Array.from(arcs, arc => describeEdge(graph, arc >> 1, titles)),
  );
}

/** Whether a car can drive straight on from one of the arcs that start at a junction to another. */
function runsThrough(graph, arcs) {
  const canDrive = arc =>
    isDrivable(graph.edges[(arc >> 1) * EDGE_SIZE + FLAGS], arc);
  return arcs.some(
    behind =>
      canDrive(behind ^ 1) &&
      arcs.some(
        ahead =>
          canDrive(ahead) &&
          turnAngle(graph, behind ^ 1, ahead) < STRAIGHT_DEGREES,
      ),
  );
}

/**
 * The expressways, and every other road that is tagged as tolled. `from` and `to` number each piece's junctions.
 * `endsAtStreet` tells whether one of them is on another road; a lane that only touches a ramp on its way does not count.
 */
export function expresswayPieces(graph) {
  const { edges } = graph;
  const junctionOf = end => junctionAt(graph, end);
  const hasStreet = new Uint8Array(graph.vertexCount);
  const listed = [];
  for (let record = 0; record < edges.length; record += EDGE_SIZE) {
    if (edges[record + FLAGS] & (EXPRESSWAY | TOLLED)) {
      listed.push(record / EDGE_SIZE);
    } else {
      hasStreet[junctionOf(edges[record + ENTRY])] = 1;
      hasStreet[junctionOf(edges[record + EXIT])] = 1;
    }
  }

  const titles = new Map();
  const arcsAtStreets = new Map();
  const pieces = listed.map(edge => {
    const piece = describeEdge(graph, edge, titles);
    piece.from = junctionOf(edges[edge * EDGE_SIZE + ENTRY]);
    piece.to = junctionOf(edges[edge * EDGE_SIZE + EXIT]);
    if (hasStreet[piece.from]) addToList(arcsAtStreets, piece.from, 2 * edge);
    if (hasStreet[piece.to]) addToList(arcsAtStreets, piece.to, 2 * edge + 1);
    return piece;
  });
  for (const [junction, arcs] of arcsAtStreets) {
    if (runsThrough(graph, arcs)) hasStreet[junction] = 0;
  }
  for (const piece of pieces)
    piece.endsAtStreet = hasStreet[piece.from] + hasStreet[piece.to] > 0;
  return pieces;
}

function edgesAround(graph, lat, lng, metres) {
  const height = metres / METRES_PER_UNIT;
  const width = height / narrowingAt(lat);
  return graph.edgeIndex.search(
    lng - width,
    lat - height,
    lng + width,
    lat + height,
  );
}

/** `{ edge, metres }` of the nearest edge within reach of a point that `accepts(edge)`; else undefined. */
export function nearestPiece(graph, point, reachMetres, accepts) {
  const [lat, lng] = [toUnits(point.lat), toUnits(point.lng)];
  return edgesAround(graph, lat, lng, reachMetres)
    .filter(accepts)
    .map(edge => project(graph, edge, lat, lng, narrowingAt(lat)))
    .filter(({ metres }) => metres <= reachMetres)
    .sort((one, other) => one.metres - other.metres)[0];
}

/**
 * Draws a line across the road at a result of `nearestPiece`, reaching `sideMetres` to each side, and gives
 * `{ edge, share }` wherever it cuts an edge that `accepts(edge)`. A drive across the line meets exactly one of them.
 */
export function crossingsAt(graph, { segment, share }, sideMetres, accepts) {
  const { points, pointStart } = graph;
  const run = [0, 1].map(
    axis => points[2 * segment + 2 + axis] - points[2 * segment + axis],
  );
  // Off the very end, where the road itself would only touch the line.
  const inside = Math.min(0.99, Math.max(0.01, share));
  const [lat, lng] = run.map(
    (units, axis) => points[2 * segment + axis] + inside * units,
  );
  const narrowing = narrowingAt(lat);
  const length = Math.hypot(run[0], run[1] * narrowing);
  const [aheadNorth, aheadEast] = [
    run[0] / length,
    (run[1] * narrowing) / length,
  ];
  const offsets = index => {
    const north = points[2 * index] - lat;
    const east = (points[2 * index + 1] - lng) * narrowing;
    return {
      ahead: north * aheadNorth + east * aheadEast,
      aside: east * aheadNorth - north * aheadEast,
    };
  };

  const crossings = [];
  for (const edge of edgesAround(graph, lat, lng, sideMetres).filter(accepts)) {
    const [first, last] = [pointStart[edge], pointStart[edge + 1] - 1];
    for (let index = first; index < last; index++) {
      const [start, end] = [offsets(index), offsets(index + 1)];
      if (start.ahead > 0 === end.ahead > 0) continue;
      const part = start.ahead / (start.ahead - end.ahead);
      const aside = start.aside + part * (end.aside - start.aside);
      if (Math.abs(aside) * METRES_PER_UNIT > sideMetres) continue;
      const before =
        lineMetres(points, first, index) + part * segmentMetres(points, index);
      crossings.push({ edge, share: before / lineMetres(points, first, last) });
    }
  }
  return crossings;
}
