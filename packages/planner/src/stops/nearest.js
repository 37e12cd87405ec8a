import { NO_SPOT } from '#roads';
import { straightKm } from '#rules';
import { globePoint } from '../geometry/globe.js';
import { nearestIndices } from '../geometry/nearby.js';
import { asKm, toHundredth } from '../rounding.js';

const LISTED = 5;

/** So many of the nearest in a straight line are routed: that many of the usable, and that many of any. */
const ROUTED = 15;

/** 'usable', or what keeps a driver from using a station now; undefined if it is of no use to this car. */
function stateOf(market, index, time) {
  const offers = market.offersAt(index);
  if (typeof offers === 'string')
    return ['stale', 'allBusy'].find(state => state === offers);
  if (!market.isOpen(index, time)) return 'closed';
  return offers.some(offer => offer.isFree) ? 'usable' : 'allBusy';
}

/** Those in reach come first, and the usable before the others; then the nearer. */
const byUse = (a, b) =>
  Boolean(b.inReach) - Boolean(a.inReach) ||
  (b.state === 'usable') - (a.state === 'usable') ||
  a.roadKm - b.roadKm ||
  a.straightKm - b.straightKm;

function nearestOfKind(trip, kind) {
  const { request, originSpot, departAt } = trip;
  const market = trip.markets[kind].at(-1);
  const { table } = market;
  const point = globePoint(request.origin);
  const stateAt = index => stateOf(market, index, departAt);
  const indices = [
    ...new Set(
      [stateAt, index => stateAt(index) === 'usable'].flatMap(wanted =>
        nearestIndices(table, point, ROUTED, Infinity, wanted),
      ),
    ),
  ];
  const { metres } = trip.query.from(
    'fastest',
    originSpot,
    indices.map(index => table.columns.spot[index]),
  );
  const isOnRoad = originSpot !== NO_SPOT;
  const reachM = trip.car.firstLegM;

  return indices
    .map((index, at) => {
      const offers = market.offersAt(index);
      const offer =
        typeof offers === 'string'
          ? null
          : (offers.find(each => each.isFree) ?? offers[0]);
      const place = market.stopOf(index);
      return {
        id: table.idOf(index),
        kind,
        ...place,
        straightKm: toHundredth(straightKm(request.origin, place)),
        roadKm: isOnRoad ? asKm(metres[at]) : null,
        inReach: isOnRoad ? Math.round(metres[at]) <= reachM : null,
        state: stateAt(index),
        unitPriceWon: offer?.unitPriceWon ?? null,
        ...(kind === 'charge' && { available: offer?.freeChargers ?? 0 }),
      };
    })
    .filter(station => station.roadKm !== Infinity)
    .sort(byUse)
    .slice(0, LISTED);
}

/** The stations nearest to the start that a road leads to, whatever the route: five of each kind that the car takes. */
export const nearestStations = trip =>
  trip.car.kinds.flatMap(kind => nearestOfKind(trip, kind)).sort(byUse);
