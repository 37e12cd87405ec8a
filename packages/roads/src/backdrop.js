import {
  METRES_PER_UNIT,
  narrowingAt,
  toUnits,
  UNITS_PER_DEGREE,
} from './geometry.js';
import {
  CLASS_MASK,
  EDGE_SIZE,
  FLAGS,
  LINK,
  MINOR,
  ROAD_CLASSES,
} from './layout.js';

/** Detail finer than this share of the box is left out. */
const RESOLUTION = 1 / 500;
const MOST_POINTS = 20_000;
/** The widest box, in km, in which each class is drawn, from motorway to minor. */
const WIDEST_KM = [Infinity, 400, 120, 50, 20, 5];

const flagsOf = (graph, arc) => graph.edges[(arc >> 1) * EDGE_SIZE + FLAGS];

/** Lists of arcs to draw, by class: the strokes of the main roads and, close up, ramps and minor roads edge by edge. */
function strokesByClass(graph, [west, south, east, north], km) {
  const { strokeArcs, strokeStart, strokeBoxes } = graph;
  const classes = WIDEST_KM.filter(widest => km <= widest).map(() => []);
  for (let stroke = 0; stroke < strokeStart.length - 1; stroke++) {
    const at = 4 * stroke;
    if (
      strokeBoxes[at] > east ||
      strokeBoxes[at + 1] > north ||
      strokeBoxes[at + 2] < west ||
      strokeBoxes[at + 3] < south
    )
      continue;
    classes[flagsOf(graph, strokeArcs[strokeStart[stroke]]) & CLASS_MASK]?.push(
      strokeArcs.subarray(strokeStart[stroke], strokeStart[stroke + 1]),
    );
  }
  if (classes.length > MINOR) {
    for (const edge of graph.edgeIndex.search(west, south, east, north)) {
      const flags = flagsOf(graph, 2 * edge);
      if (flags & LINK || (flags & CLASS_MASK) >= MINOR)
        classes[Math.min(MINOR, flags & CLASS_MASK)].push([2 * edge]);
    }
  }
  return classes;
}

/** The indices of a stroke's points, at least `tolerance` apart but for the last. */
function thinnedPoints({ points, pointStart }, arcs, tolerance) {
  const kept = [];
  let index = 0;
  for (const arc of arcs) {
    const [low, high] = [pointStart[arc >> 1], pointStart[(arc >> 1) + 1] - 1];
    for (let step = 0; step <= high - low; step++) {
      index = arc & 1 ? high - step : low + step;
      const last = kept[kept.length - 1];
      const apart =
        Math.abs(points[2 * index] - points[2 * last]) +
        Math.abs(points[2 * index + 1] - points[2 * last + 1]);
      if (kept.length === 0 || apart >= tolerance) kept.push(index);
    }
  }
  if (kept.length > 1 && kept.at(-1) !== index) kept.push(index);
  return kept;
}

/** The parts of a line that touch the box, as GeoJSON positions, without the points on straight stretches. */
function visibleLines({ points }, line, [west, south, east, north], tolerance) {
  const lat = at => points[2 * line[at]];
  const lng = at => points[2 * line[at] + 1];
  const position = at =>
    [lng(at), lat(at)].map(
      units => Math.round(units / 100) / (UNITS_PER_DEGREE / 100),
    );
  const isShown = at =>
    at + 1 < line.length &&
    Math.max(lng(at), lng(at + 1)) >= west &&
    Math.min(lng(at), lng(at + 1)) <= east &&
    Math.max(lat(at), lat(at + 1)) >= south &&
    Math.min(lat(at), lat(at + 1)) <= north;

  // Douglas and Peucker: keep the point furthest from the chord, and look again on either side of it.
  const simplify = (first, last, positions) => {
    const [runNorth, runEast] = [
      lat(last) - lat(first),
      lng(last) - lng(first),
    ];
    const chord = Math.hypot(runNorth, runEast);
    let furthest = -1;
    let most = tolerance / 2;
    for (let at = first + 1; at < last; at++) {
      const [up, across] = [lat(at) - lat(first), lng(at) - lng(first)];
      const offset =
        chord > tolerance
          ? Math.abs(up * runEast - across * runNorth) / chord
          : Math.hypot(up, across);
      if (offset > most) [furthest, most] = [at, offset];
    }
    if (furthest < 0) positions.push(position(last));
    else simplify(furthest, last, simplify(first, furthest, positions));
    return positions;
  };

  const lines = [];
  for (let at = 0; at < line.length; at++) {
    const first = at;
    while (isShown(at)) at++;
    if (at > first) lines.push(simplify(first, at, [position(first)]));
  }
  return lines;
}

/** The roads in a box as GeoJSON, one MultiLineString for each class. Lesser classes are left out to keep it small. */
export function roadsInBox(graph, { west, south, east, north }) {
  const box = [west, south, east, north].map(toUnits);
  const span = Math.max(
    (box[2] - box[0]) * narrowingAt((box[1] + box[3]) / 2),
    box[3] - box[1],
  );
  const tolerance = span * RESOLUTION;
  const features = [];
  let room = MOST_POINTS;
  for (const [roadClass, strokes] of strokesByClass(
    graph,
    box,
    (span * METRES_PER_UNIT) / 1000,
  ).entries()) {
    const coordinates = strokes.flatMap(arcs =>
      visibleLines(
        graph,
        thinnedPoints(graph, arcs, tolerance),
        box,
        tolerance,
      ),
    );
    room -= coordinates.reduce((sum, line) => sum + line.length, 0);
    if (room < 0) break;
    if (coordinates.length === 0) continue;
    features.push({
      type: 'Feature',
      properties: { class: ROAD_CLASSES[roadClass] },
      geometry: { type: 'MultiLineString', coordinates },
    });
  }
  return { type: 'FeatureCollection', features };
}
