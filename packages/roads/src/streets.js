import { segmentMetres, UNITS_PER_DEGREE } from './geometry.js';
import { EDGE_SIZE, FLAGS, TWO_WAY } from './layout.js';
import { edgeOf } from './spots.js';

/** The sections that name things, as a graph without them has them. Text t, line l and title n are indices. */
export const NO_STREETS = {
  /** Every text as UTF-8, in sorted order. Text t starts at `textStart[t]`; text 0 is empty. */
  texts: new Uint8Array(0),
  textStart: new Int32Array(2),
  /** Title n is the texts of a name and a ref, at `titles[2 * n]`. */
  titles: new Int32Array(2),
  edgeTitle: new Int32Array(0),
  /** The lines of the roads whose key is text t start at `firstLine[t]`, and line l's arcs at `lineStart[l]`. */
  firstLine: new Int32Array(2),
  lineStart: new Int32Array(1),
  lineArcs: new Int32Array(0),
  /** Points are three numbers each: a text, lat and lng. The addresses on the street with key t start at `firstAddress[t]`. */
  firstAddress: new Int32Array(2),
  addresses: new Int32Array(0),
  booths: new Int32Array(0),
};

/** What spellings of a road's name have in common: `테헤란로 7길 (Teheran-ro 7-gil)` is `테헤란로7길`. */
export const roadKey = name =>
  name.normalize('NFC').replace(/\([^)]*\)|\s/g, '');

/** A bridge, a tunnel or a test track often has a name of its own, and belongs to the road that leads to it. */
export const isRoadName = key => /(?<!체험도|하부도)[로선길]$/.test(key);

const textOf = ({ texts, textStart }, id) =>
  Buffer.from(
    texts.buffer,
    texts.byteOffset + textStart[id],
    textStart[id + 1] - textStart[id],
  ).toString();

/** The first text that does not sort before `text`; one past the last if there is none. */
function firstTextFrom(graph, text) {
  let [low, high] = [0, graph.textStart.length - 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (textOf(graph, middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

const range = (first, end) =>
  Array.from({ length: end - first }, (_, index) => first + index);

/** The numbers from `starts[t]` up to the next text's, where t is the key of a name; none for an unknown name. */
function listedUnder(graph, starts, name) {
  const key = roadKey(name);
  const id = firstTextFrom(graph, key);
  const isKnown = id + 1 < starts.length && textOf(graph, id) === key;
  return isKnown ? range(starts[id], starts[id + 1]) : [];
}

/** The keys of the roads whose names start so, in order. */
export function roadNamesStartingWith(graph, prefix) {
  const key = roadKey(prefix);
  return range(firstTextFrom(graph, key), firstTextFrom(graph, `${key}\uffff`))
    .filter(id => graph.firstLine[id] < graph.firstLine[id + 1])
    .map(id => textOf(graph, id));
}

export const titleOf = (graph, edge) => graph.edgeTitle[edge] ?? 0;

export const readTitle = (graph, title) => ({
  name: textOf(graph, graph.titles[2 * title]),
  ref: textOf(graph, graph.titles[2 * title + 1]),
});

/** The `name` and `ref` of the road that a spot is on; each is empty where the map has none. */
export const roadAt = (graph, spot) =>
  readTitle(graph, titleOf(graph, edgeOf(spot)));

/** The arcs of each line of the roads of a name. */
export function arcsOfRoad(graph, name) {
  const { firstLine, lineStart, lineArcs } = graph;
  return listedUnder(graph, firstLine, name).map(line =>
    lineArcs.subarray(lineStart[line], lineStart[line + 1]),
  );
}

function drawLine({ edges, points, pointStart }, arcs) {
  const shape = [];
  for (const arc of arcs) {
    const [low, high] = [pointStart[arc >> 1], pointStart[(arc >> 1) + 1] - 1];
    for (let step = shape.length > 0 ? 1 : 0; step <= high - low; step++) {
      const index = arc & 1 ? high - step : low + step;
      shape.push(points[2 * index], points[2 * index + 1]);
    }
  }
  const [lat, lng, metres] = [0, 1, 2].map(
    () => new Float64Array(shape.length / 2),
  );
  for (let index = 0; index < lat.length; index++) {
    lat[index] = shape[2 * index] / UNITS_PER_DEGREE;
    lng[index] = shape[2 * index + 1] / UNITS_PER_DEGREE;
    if (index > 0)
      metres[index] = metres[index - 1] + segmentMetres(shape, index - 1);
  }
  const isOneWay = arcs.every(
    arc => !(edges[(arc >> 1) * EDGE_SIZE + FLAGS] & TWO_WAY),
  );
  return { lat, lng, metres, isOneWay };
}

/**
 * Every road of a name, without its ramps, as unbroken lines `{ lat, lng, metres, isOneWay }` whose points are in order.
 * A divided road has a line for each carriageway, and a branch or a gap starts another.
 */
export const linesOfRoad = (graph, name) =>
  arcsOfRoad(graph, name).map(arcs => drawLine(graph, arcs));

const readPoint = (graph, records, index, textField) => ({
  [textField]: textOf(graph, records[3 * index]),
  lat: records[3 * index + 1] / UNITS_PER_DEGREE,
  lng: records[3 * index + 2] / UNITS_PER_DEGREE,
});

/** The extract's addresses on every street of a name, as `{ number, lat, lng }`. The number is text, such as `152-3`. */
export const addressesOn = (graph, street) =>
  listedUnder(graph, graph.firstAddress, street).map(index =>
    readPoint(graph, graph.addresses, index, 'number'),
  );

/** The toll booths on the roads, as `{ name, lat, lng }`. */
export const tollBooths = graph =>
  Array.from({ length: graph.booths.length / 3 }, (_, index) =>
    readPoint(graph, graph.booths, index, 'name'),
  );
