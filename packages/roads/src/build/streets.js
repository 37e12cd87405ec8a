import { groupByKey } from '../groups.js';
import { LINK } from '../layout.js';
import { roadKey } from '../streets.js';
import { joinEdges } from './strokes.js';

/** A street may go round a corner, but its line does not turn back along the other carriageway. */
const CORNER_DEGREES = 110;

/** The distinct texts in order, the empty one first. */
function textTable(allTexts) {
  const sorted = [...new Set(allTexts).add('')].sort();
  const textStart = new Int32Array(sorted.length + 1);
  sorted.forEach((text, id) => {
    textStart[id + 1] = textStart[id] + Buffer.byteLength(text);
  });
  return {
    ids: new Map(sorted.map((text, id) => [text, id])),
    texts: new TextEncoder().encode(sorted.join('')),
    textStart,
  };
}

/** The distinct pairs of name and ref, the empty one first, and each edge's. */
function listTitles(roads) {
  const titles = new Map([['\n', { id: 0, name: '', ref: '', key: '' }]]);
  const edgeTitle = Int32Array.from(roads, ({ name = '', ref = '' }) => {
    const both = `${name}\n${ref}`;
    if (!titles.has(both))
      titles.set(both, { id: titles.size, name, ref, key: roadKey(name) });
    return titles.get(both).id;
  });
  return { titles: [...titles.values()], edgeTitle };
}

function indexLines(network, keyOf, textCount) {
  const kindOf = edge =>
    keyOf(edge) > 0 && !(network.flags[edge] & LINK) ? keyOf(edge) : -1;
  const found = [...joinEdges(network, kindOf, CORNER_DEGREES)];
  const { start, items } = groupByKey(
    found.map(([arc]) => keyOf(arc >> 1)),
    textCount,
  );
  const lines = Array.from(items, line => found[line]);
  const lineStart = new Int32Array(lines.length + 1);
  lines.forEach((arcs, line) => {
    lineStart[line + 1] = lineStart[line] + arcs.length;
  });
  return {
    firstLine: start,
    lineStart,
    lineArcs: new Int32Array(lines.flat()),
  };
}

const pointRecords = (points, textIdOf) =>
  new Int32Array(
    points.flatMap(point => [textIdOf(point), point.lat, point.lng]),
  );

/** The sections that ../streets.js describes. */
export function buildStreets(network, addresses, booths) {
  const { titles, edgeTitle } = listTitles(network.roads);
  const streetKeys = addresses.map(({ street }) => roadKey(street));
  const { ids, texts, textStart } = textTable([
    ...titles.flatMap(({ name, ref, key }) => [name, ref, key]),
    ...streetKeys,
    ...addresses.map(({ number }) => number),
    ...booths.map(({ name }) => name),
  ]);
  const titleKeys = titles.map(({ key }) => ids.get(key));
  const byStreet = groupByKey(
    streetKeys.map(key => ids.get(key)),
    ids.size,
  );
  return {
    texts,
    textStart,
    titles: new Int32Array(
      titles.flatMap(({ name, ref }) => [ids.get(name), ids.get(ref)]),
    ),
    edgeTitle,
    ...indexLines(network, edge => titleKeys[edgeTitle[edge]], ids.size),
    firstAddress: byStreet.start,
    addresses: pointRecords(
      Array.from(byStreet.items, index => addresses[index]),
      ({ number }) => ids.get(number),
    ),
    booths: pointRecords(booths, ({ name }) => ids.get(name)),
  };
}
