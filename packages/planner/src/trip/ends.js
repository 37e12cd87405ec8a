import { attachEnd, NO_SPOT } from '#roads';
import { chordKm, globePoint } from '../geometry/globe.js';
import { nearestIndices } from '../geometry/nearby.js';
import { leastBy } from '../lists.js';

/** A car that stands this near a rest area's pumps or chargers is in that rest area. */
const IN_REST_AREA_KM = 0.15;
/** A rest area's stations are within this of each other, in a straight line and by road. */
const REST_AREA_LENGTH_KM = 0.45;

/** The spots of the rest areas' stations within `km` of a point, with their distances. */
const restAreaSpots = ({ fuel, charge }, point, km) =>
  [fuel, charge].flatMap(table => {
    const { isHighway, spot, points } = table.columns;
    const isRestArea = index =>
      isHighway[index] === 1 && spot[index] !== NO_SPOT;
    return nearestIndices(table, point, Infinity, km, isRestArea).map(
      index => ({
        spot: spot[index],
        km: chordKm(points, index, point),
      }),
    );
  });

/** Many rest areas have no mapped roads, and the nearest road is a lane behind them, so a car in one takes its station's spot. */
const spotInRestArea = (world, end) =>
  leastBy(
    restAreaSpots(world, globePoint(end), IN_REST_AREA_KM),
    ({ km }) => km,
  )?.spot;

export const spotOfDestination = (world, destination) =>
  spotInRestArea(world, destination) ?? attachEnd(world.graph, destination);

/** A car standing in a rest area starts at its first station, since it can get to all of them though the road is one-way. */
export function spotOfOrigin(world, origin) {
  const nearest =
    origin.heading === undefined ? spotInRestArea(world, origin) : undefined;
  if (nearest === undefined) return attachEnd(world.graph, origin);
  const spots = restAreaSpots(
    world,
    globePoint(origin),
    REST_AREA_LENGTH_KM,
  ).map(({ spot }) => spot);
  const { metres } = world.query.to('fastest', nearest, spots);
  const farthestM = Math.max(
    ...metres.filter(m => m <= 1000 * REST_AREA_LENGTH_KM),
  );
  return spots[metres.indexOf(farthestM)];
}
