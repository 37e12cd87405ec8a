import { attachEnd, NO_SPOT, roadHeightAt } from '#roads';
import { leastBy } from '../lists.js';
import { IN_REST_AREA_M, REST_AREA_LENGTH_M } from '../tuning.js';

/** The spots of the rest areas' stations near a place, with their distances. */
const restAreaSpots = ({ fuel, charge }, place, withinM) =>
  [fuel, charge].flatMap(table => {
    const { isHighway, spot } = table.columns;
    const isRestArea = index =>
      isHighway[index] === 1 && spot[index] !== NO_SPOT;
    return table.nearest(place, Infinity, withinM, isRestArea).map(index => ({
      spot: spot[index],
      metres: table.metresTo(index, place),
    }));
  });

/**
 * Many rest areas have no mapped roads, and the nearest road is a lane behind them, so a car that stands in one takes
 * a station's spot. It starts at the first, since it can get to all of them though the road is one-way.
 */
function spotOf(world, place, isOrigin) {
  const isStanding = place.heading === undefined;
  const near = isStanding ? restAreaSpots(world, place, IN_REST_AREA_M) : [];
  if (near.length === 0) return attachEnd(world.graph, place);
  const { spot } = leastBy(near, ({ metres }) => metres);
  if (!isOrigin) return spot;

  const spots = restAreaSpots(world, place, REST_AREA_LENGTH_M).map(
    each => each.spot,
  );
  const { metres } = world.query.to('fastest', spot, spots);
  const farthestM = Math.max(...metres.filter(m => m <= REST_AREA_LENGTH_M));
  return spots[metres.indexOf(farthestM)];
}

/** The origin, each via point and the destination, with their spots on the roads. */
export const endsOf = (world, { origin, via = [], destination }) =>
  [origin, ...via, destination].map((place, at) => {
    const spot = spotOf(world, place, at === 0);
    return {
      name: place.name,
      lat: place.lat,
      lng: place.lng,
      stayMin: place.stayMin ?? 0,
      leavePct: place.leavePct,
      spot,
      // The place itself may be a peak above its road, or a car may start in a tunnel.
      heightM: roadHeightAt(world.graph, world.heights, spot),
    };
  });
