import { straightKm } from '#rules';
import { chordKm, globePoint } from '../geometry/globe.js';
import { toHundredth } from '../rounding.js';

const LISTED = 5;

/** The `LISTED` nearest stations for which `offerAt(index)` gives something, as `{ index, offer }`. */
function nearestOf(table, point, offerAt) {
  const found = [];
  for (let index = 0; index < table.count; index++) {
    const km = chordKm(table.columns.points, index, point);
    if (found.length === LISTED && km >= found.at(-1).km) continue;
    const stop = offerAt(index);
    if (!stop) continue;
    found.push({ index, km, stop });
    found.sort((a, b) => a.km - b.km).splice(LISTED);
  }
  return found;
}

function nearestOfKind(trip, kind) {
  const { origin } = trip.request;
  const markets = trip.markets[kind];
  const [market] = markets;
  const { table } = market;
  const firstVerdict = wanted => index =>
    markets
      .map(each => each.consider(index))
      .find(verdict => wanted(verdict, index));

  const point = globePoint(origin);
  const usable = nearestOf(
    table,
    point,
    firstVerdict(
      (verdict, index) =>
        typeof verdict !== 'string' && market.isOpen(index, trip.departAt),
    ),
  );
  // With no usable station anywhere, a driver still needs to know where the others are.
  const found =
    usable.length > 0
      ? usable
      : nearestOf(
          table,
          point,
          firstVerdict(verdict => verdict === 'stale' || verdict === 'allBusy'),
        );
  return found.map(({ index, stop }) => {
    const place = table.placeOf(index);
    return {
      id: table.idOf(index),
      kind,
      ...place,
      straightKm: toHundredth(straightKm(origin, place)),
      unitPriceWon: stop.offer?.unitPriceWon ?? null,
      ...(kind === 'charge' && { available: stop.freeChargers ?? 0 }),
    };
  });
}

/** The stations nearest to the start, whatever the route: five of each kind that the car takes. */
export const nearestStations = trip =>
  trip.car.kinds
    .flatMap(kind => nearestOfKind(trip, kind))
    .sort((a, b) => a.straightKm - b.straightKm);
