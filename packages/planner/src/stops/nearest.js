import { straightKm } from '#rules';
import { chordKm, globePoint } from '../geometry/globe.js';
import { toHundredth } from '../rounding.js';

const LISTED = 5;

/** The nearest stations whose verdict from `market.consider` is `wanted`, as `{ index, verdict }`. */
function nearestOf(market, point, wanted) {
  const found = [];
  for (let index = 0; index < market.table.count; index++) {
    const km = chordKm(market.table.columns.points, index, point);
    if (found.length === LISTED && km >= found.at(-1).km) continue;
    const verdict = market.consider(index);
    if (!wanted(verdict)) continue;
    found.push({ index, km, verdict });
    found.sort((a, b) => a.km - b.km).splice(LISTED);
  }
  return found;
}

function nearestOfKind(trip, kind) {
  const { origin } = trip.request;
  const market = trip.markets[kind].at(-1);
  const { table } = market;
  const point = globePoint(origin);
  const usable = nearestOf(
    market,
    point,
    verdict =>
      typeof verdict !== 'string' &&
      market.isOpen(verdict.index, trip.departAt),
  );
  // With no usable station anywhere, a driver still needs to know where the others are.
  const found =
    usable.length > 0
      ? usable
      : nearestOf(
          market,
          point,
          verdict => verdict === 'stale' || verdict === 'allBusy',
        );
  return found.map(({ index, verdict }) => {
    const place = table.placeOf(index);
    return {
      id: table.idOf(index),
      kind,
      ...place,
      straightKm: toHundredth(straightKm(origin, place)),
      unitPriceWon: verdict.offer?.unitPriceWon ?? null,
      ...(kind === 'charge' && { available: verdict.freeChargers ?? 0 }),
    };
  });
}

/** The stations nearest to the start, whatever the route: five of each kind that the car takes. */
export const nearestStations = trip =>
  trip.car.kinds
    .flatMap(kind => nearestOfKind(trip, kind))
    .sort((a, b) => a.straightKm - b.straightKm);
