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

/** One place for each group of near points that share a name. */
function merged(places) {
  const byName = new Map();
  for (const place of places)
    addToList(byName, `${place.kind} ${place.name}`, place);
  return [...byName.values()].flatMap(splitNamesakes).map(mostCentral);
}

function roadStretches({ roads, points, pointStart }) {
  return roads.flatMap(({ name }, edge) => {
    const middle = (pointStart[edge] + pointStart[edge + 1]) >> 1;
    const [lat, lng] = [points[2 * middle], points[2 * middle + 1]];
    return name ? [{ name, kind: 'road', lat, lng }] : [];
  });
}

/** These are mapped once for each carriageway or lane. */
const isRepeated = ({ kind }) =>
  kind === 'interchange' || kind === 'toll_booth';

/** Named places, and one point on each named road, as `[name, kind, lat, lng]` in degrees. */
export function listNames(network, extract) {
  const degrees = units => Math.round(units / 10) / (UNITS_PER_DEGREE / 10);
  const places = extract.places();
  return [
    ...places.filter(place => !isRepeated(place)),
    ...merged(places.filter(isRepeated)),
    ...merged(roadStretches(network)),
  ].map(({ name, kind, lat, lng }) => [name, kind, degrees(lat), degrees(lng)]);
}
