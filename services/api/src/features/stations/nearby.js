import {
  chargeFilterShape,
  chargerMatches,
  chargerRate,
  countChargers,
  FUEL_TYPES,
  highestKw,
  isoTime,
  koreanDate,
  passesChargeFilters,
  passesFuelFilters,
} from '#rules';
import { shortlist } from './shortlist.js';
import { fuelStationView } from './stationViews.js';

const nearest = (_number, distanceKm) => distanceKm;

/** A tenth of a won outweighs the largest radius, so distance only breaks ties. */
const cheapest = priceOf => (number, distanceKm) =>
  (priceOf(number) ?? Infinity) * 1000 + distanceKm;

function listNearby(index, query, now, { accept, rankings, describe }) {
  const found = index.within(query, query.radius, accept);
  const stations = shortlist(index, found, [...rankings, nearest]).map(
    ({ number, distanceKm }) =>
      Object.assign(describe(number), {
        distanceKm: Math.round(distanceKm * 1000) / 1000,
      }),
  );
  return { asOf: isoTime(now), total: found.numbers.length, stations };
}

/** Stations that do not sell `fuelType` are listed too; it only says whose cheapest must be kept. */
export function nearbyFuel({ fuel }, query, now) {
  const { stations } = fuel;
  return listNearby(fuel, query, now, {
    accept: number => passesFuelFilters(stations[number], query),
    rankings: (query.fuelType ? [query.fuelType] : FUEL_TYPES).flatMap(
      fuelType => {
        const priceOf = number => stations[number].prices[fuelType];
        return [
          cheapest(priceOf),
          (number, distanceKm) => (priceOf(number) ? distanceKm : Infinity),
        ];
      },
    ),
    describe: number => fuelStationView(stations[number]),
  });
}

/** Won per kWh of a charger spec: Infinity when unknown, and null when the driver cannot use it. */
function specPricer({ grouped }, need, card, now) {
  const date = koreanDate(now);
  return spec =>
    chargerMatches(spec, need)
      ? (chargerRate(grouped, spec, card, date)?.wonPerKWh ?? Infinity)
      : null;
}

// Spelled out, since copying all but one property of 500 stations takes a third of a query's time.
function chargeSummary(station, won, need, now) {
  const matching = station.chargers.filter(charger =>
    chargerMatches(charger, need),
  );
  return {
    id: station.id,
    kind: station.kind,
    name: station.name,
    address: station.address,
    operator: station.operator,
    operatorName: station.operatorName,
    stationType: station.stationType,
    isHighway: station.isHighway,
    parkingFee: station.parkingFee,
    hoursText: station.hoursText,
    lat: station.lat,
    lng: station.lng,
    counts: countChargers(matching, need, now),
    statusAt: isoTime(Math.max(...matching.map(charger => charger.statusAt))),
    speeds: [...new Set(matching.map(charger => charger.speed))].sort(),
    maxKw: highestKw(matching),
    wonPerKWh: won < Infinity ? won : null,
  };
}

/** Stations with a charger that the driver may use, each priced by the cheapest such charger. */
export function nearbyCharge({ charge, fees }, query, now) {
  const { stations, offers, confirmedAt } = charge;
  const need = { connectors: query.connectors, speed: query.speed };
  const card = query.cardType && {
    type: query.cardType,
    operator: query.cardOperator,
  };
  const priceOf = offers.lowestPrices(specPricer(fees, need, card, now), {
    availableAt: query.availableOnly && now,
    confirmedAt,
  });
  // With no filter but the chargers' own, Seoul's 20,000 stations need not be read.
  const isUnfiltered = Object.keys(chargeFilterShape).every(
    name => name in need || query[name] === undefined,
  );
  return listNearby(charge, query, now, {
    accept: number =>
      priceOf(number) !== null &&
      (isUnfiltered || passesChargeFilters(stations[number], query)),
    rankings: [cheapest(priceOf)],
    describe: number =>
      chargeSummary(stations[number], priceOf(number), need, now),
  });
}
