import { heightAt, NO_SPOT } from '#roads';
import { USABLE_RANGE_SHARE } from '#rules';

const LISTED = 5;

/** So many of the nearest in a straight line are routed: that many of the usable, and that many of any. */
const ROUTED = 15;
/** From any point of Korea this covers all of it. */
const ANYWHERE_M = 800_000;

/** 'usable', or what keeps a driver from using a station now; undefined if it is of no use to this car. */
function stateOf(source, index, time) {
  const offers = source.at(index);
  if (typeof offers === 'string')
    return ['stale', 'allBusy'].find(state => state === offers);
  if (!source.isOpen(index, time)) return 'closed';
  return offers.some(offer => offer.isFree) ? 'usable' : 'allBusy';
}

/** Those in reach come first, and the usable before the others; then the nearer. */
const byUse = (a, b) =>
  Boolean(b.inReach) - Boolean(a.inReach) ||
  (b.state === 'usable') - (a.state === 'usable') ||
  a.roadM - b.roadM ||
  a.straightM - b.straightM;

function nearestOfKind({ world, car, ends: [origin], departAt }, source) {
  const { table } = source;
  const { lat, lng, spot } = table.columns;
  const stateAt = index => stateOf(source, index, departAt);
  const indices = [
    ...new Set(
      [stateAt, index => stateAt(index) === 'usable'].flatMap(wanted =>
        table.nearest(origin, ROUTED, ANYWHERE_M, wanted),
      ),
    ),
  ];
  const spots = indices.map(index => spot[index]);
  const { metres, offExpresswayMetres } = world.query.from(
    'fastest',
    origin.spot,
    spots,
  );
  const isOnRoad = origin.spot !== NO_SPOT;
  const isInReach = (index, at) =>
    Math.round(metres[at]) <= car.firstLegM &&
    car.usedPct(
      metres[at],
      metres[at] - offExpresswayMetres[at],
      heightAt(world.heights, lat[index], lng[index]) - origin.heightM,
    ) <=
      USABLE_RANGE_SHARE * car.startPct;

  return indices
    .map((index, at) => {
      const offers = source.at(index);
      return {
        source,
        index,
        offer:
          typeof offers === 'string'
            ? null
            : (offers.find(each => each.isFree) ?? offers[0]),
        straightM: table.metresTo(index, origin),
        roadM: isOnRoad ? metres[at] : null,
        inReach: isOnRoad ? isInReach(index, at) : null,
        state: stateAt(index),
      };
    })
    .filter(({ roadM }) => roadM !== Infinity)
    .sort(byUse)
    .slice(0, LISTED);
}

/** The stations nearest to the start that a road leads to, whatever the route: five of each kind that the car takes. */
export const nearestStations = (trip, sources) =>
  trip.car.kinds
    .flatMap(kind =>
      nearestOfKind(
        trip,
        sources.at(trip.departAt, kind, sources.triesOf(kind).at(-1)),
      ),
    )
    .sort(byUse);
