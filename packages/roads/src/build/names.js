import { UNITS_PER_DEGREE } from '../geometry.js';
import { addToList, DisjointSets } from '../groups.js';

/** Stretches with one name are one road when they lie in touching cells of this size (about 3 km). */
const CELL_UNITS = 0.03 * UNITS_PER_DEGREE;
const ROW = 2 ** 16;
const TOUCHING_CELLS = [1, ROW - 1, ROW, ROW + 1];

const mean = (points, axis) =>
  points.reduce((sum, point) => sum + point[axis], 0) / points.length;

function splitNamesakes(points) {
  const cells = new Map();
  for (const point of points) {
    addToList(
      cells,
      Math.floor(point.lat / CELL_UNITS) * ROW +
        Math.floor(point.lng / CELL_UNITS),
      point,
    );
  }
  const numbers = new Map(
    [...cells.keys()].map((cell, number) => [cell, number]),
  );
  const roads = new DisjointSets(cells.size);
  for (const [cell, number] of numbers) {
    for (const step of TOUCHING_CELLS) {
      if (numbers.has(cell + step))
        roads.join(number, numbers.get(cell + step));
    }
  }
  const groups = new Map();
  for (const [cell, number] of numbers)
    addToList(groups, roads.find(number), cells.get(cell));
  return [...groups.values()].map(group => group.flat());
}

function mostCentral(points) {
  const [lat, lng] = [mean(points, 'lat'), mean(points, 'lng')];
  const offset = point => (point.lat - lat) ** 2 + (point.lng - lng) ** 2;
  return points.reduce((best, point) =>
    offset(point) < offset(best) ? point : best,
  );
}

function roadPlaces({ roads, points, pointStart }) {
  const byName = new Map();
  roads.forEach(({ name }, edge) => {
    const middle = (pointStart[edge] + pointStart[edge + 1]) >> 1;
    if (name)
      addToList(byName, name, {
        lat: points[2 * middle],
        lng: points[2 * middle + 1],
      });
  });
  return [...byName].flatMap(([name, stretches]) =>
    splitNamesakes(stretches).map(road => ({
      name,
      kind: 'road',
      ...mostCentral(road),
    })),
  );
}

function outlinePlaces(extract) {
  return extract.outlines.flatMap(({ name, kind, first, end }) => {
    const points = [...extract.wayNodes.subarray(first, end)]
      .filter(node => extract.isPlaced(node))
      .map(node => ({
        lat: extract.nodePoints[2 * node],
        lng: extract.nodePoints[2 * node + 1],
      }));
    return points.length > 0
      ? [{ name, kind, lat: mean(points, 'lat'), lng: mean(points, 'lng') }]
      : [];
  });
}

/** Named places, and one point on each named road, as `[name, kind, lat, lng]` in degrees. */
export function listNames(network, extract) {
  const degrees = units => Math.round(units / 10) / (UNITS_PER_DEGREE / 10);
  return [
    ...extract.places,
    ...outlinePlaces(extract),
    ...roadPlaces(network),
  ].map(({ name, kind, lat, lng }) => [name, kind, degrees(lat), degrees(lng)]);
}
