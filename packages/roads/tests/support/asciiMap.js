import { buildGraph } from '#roads';
import { KM_PER_DEGREE } from '#rules';

const NORTH_WEST = { lat: 36.5, lng: 127.5 };

function readPoints(drawing, cellMetres) {
  const degreesPerRow = cellMetres / 1000 / KM_PER_DEGREE;
  const degreesPerColumn =
    degreesPerRow / Math.cos((NORTH_WEST.lat * Math.PI) / 180);
  const points = new Map();
  drawing.split('\n').forEach((line, row) => {
    for (const { 0: name, index: column } of line.matchAll(/[A-Za-z0-9]/g)) {
      if (points.has(name)) throw new Error(`${name} is on the map twice.`);
      points.set(name, {
        lat: NORTH_WEST.lat - row * degreesPerRow,
        lng: NORTH_WEST.lng + column * degreesPerColumn,
      });
    }
  });
  return points;
}

/**
 * A road graph from a Map of positions by letter or digit. `ways` maps a run of points to its OSM tags, or to its highway
 * tag alone. `nodes` gives points tags. A restriction is `{ from, via, to, ...tags }`, where `via` is a point or a list of ways.
 */
export function mapOfPoints(points, ways, { nodes = {}, restrictions = [] }) {
  const at = name => {
    if (!points.has(name)) throw new Error(`${name} is not on the map.`);
    return points.get(name);
  };
  const nodeId = name => at(name) && name.charCodeAt(0);
  const wayId = name => Object.keys(ways).indexOf(name) + 1;
  const wayMembers = (names, role) =>
    [names].flat().map(name => ({ type: 'way', ref: wayId(name), role }));
  const osm = {
    nodes: [...points].map(([name, { lat, lng }]) => ({
      id: nodeId(name),
      lat,
      lon: lng,
      tags: nodes[name],
    })),
    ways: Object.entries(ways).map(([name, tags]) => ({
      id: wayId(name),
      refs: [...name].map(nodeId),
      tags: typeof tags === 'string' ? { highway: tags } : tags,
    })),
    relations: restrictions.map(({ from, via, to, ...tags }, index) => ({
      id: index + 1,
      tags: { type: 'restriction', ...tags },
      members: [
        ...wayMembers(from, 'from'),
        ...(points.has(via)
          ? [{ type: 'node', ref: nodeId(via), role: 'via' }]
          : wayMembers(via, 'via')),
        ...wayMembers(to, 'to'),
      ],
    })),
  };
  return { graph: buildGraph(osm), osm, at, points };
}

/** The same from a drawing in which north is up, and rows and columns are both `cellMetres` apart. */
export const asciiMap = (
  drawing,
  ways,
  { cellMetres = 100, ...options } = {},
) => mapOfPoints(readPoints(drawing, cellMetres), ways, options);
