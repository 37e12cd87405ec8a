import {
  cardTypeAt,
  chargerMatches,
  countChargers,
  currentStatus,
  feeRateFor,
  FUEL_TYPES,
  koreanDate,
  passesChargeFilters,
  passesFuelFilters,
} from '#rules';
import { shortlist } from './shortlist.js';
import { fuelStationView, isoTime } from './stationViews.js';

const nearest = item => item.distanceKm;

/** A tenth of a won outweighs the largest radius, so distance only breaks ties. */
const cheapest = priceOf => item =>
  (priceOf(item) ?? Infinity) * 1000 + item.distanceKm;

const toTheMetre = km => Math.round(km * 1000) / 1000;

/** Stations that do not sell `fuelType` are listed too; it only says whose cheapest must be kept. */
export function nearbyFuel(mirror, query, now) {
  const found = mirror.fuel
    .within(query, query.radius)
    .filter(({ station }) => passesFuelFilters(station, query));
  const rankings = (query.fuelType ? [query.fuelType] : FUEL_TYPES).flatMap(
    fuelType => [
      cheapest(({ station }) => station.prices[fuelType]),
      item => (item.station.prices[fuelType] ? nearest(item) : Infinity),
    ],
  );
  return {
    asOf: isoTime(now),
    total: found.length,
    stations: shortlist(found, [...rankings, nearest]).map(
      ({ station, distanceKm }) => ({
        ...fuelStationView(station),
        distanceKm: toTheMetre(distanceKm),
      }),
    ),
  };
}

/** Won per kWh of a charger model: Infinity when unknown, and null when the driver cannot use it. */
function modelPricer(fees, need, card, now) {
  const date = koreanDate(now);
  const prices = new Map();
  function price(model) {
    if (!chargerMatches(model, need)) return null;
    const { operator, speed, kw } = model;
    const cardType = cardTypeAt(operator, card);
    return (
      feeRateFor(fees, { operator, speed, kw, cardType, date })?.wonPerKWh ??
      Infinity
    );
  }
  return model => {
    let won = prices.get(model);
    if (won === undefined) prices.set(model, (won = price(model)));
    return won;
  };
}

function chargeSummary({ station, distanceKm, won }, need, now) {
  const { chargers, ...summary } = station;
  const matching = chargers.filter(charger => chargerMatches(charger, need));
  return {
    ...summary,
    distanceKm: toTheMetre(distanceKm),
    counts: countChargers(matching, need, now),
    statusAt: isoTime(Math.max(...matching.map(charger => charger.statusAt))),
    speeds: [...new Set(matching.map(charger => charger.speed))].sort(),
    wonPerKWh: won < Infinity ? won : null,
  };
}

/** Stations with a charger that the driver may use, each priced by the cheapest such charger. */
export function nearbyCharge(mirror, query, now) {
  const need = { connectors: query.connectors, speed: query.speed };
  const card = query.cardType && {
    type: query.cardType,
    operator: query.cardOperator,
  };
  const priceOf = modelPricer(mirror.fees, need, card, now);

  function lowestPrice({ chargers }) {
    let lowest = null;
    let counted;
    for (const charger of chargers) {
      if (charger.model === counted) continue;
      if (query.availableOnly && currentStatus(charger, now) !== 'available')
        continue;
      counted = charger.model;
      const won = priceOf(counted);
      if (won !== null && (lowest === null || won < lowest)) lowest = won;
    }
    return lowest;
  }

  const found = [];
  for (const { station, distanceKm } of mirror.charge.within(
    query,
    query.radius,
  )) {
    const won = passesChargeFilters(station, query)
      ? lowestPrice(station)
      : null;
    if (won !== null) found.push({ station, distanceKm, won });
  }
  return {
    asOf: isoTime(now),
    total: found.length,
    stations: shortlist(found, [cheapest(item => item.won), nearest]).map(
      item => chargeSummary(item, need, now),
    ),
  };
}
