// The planning rules once more, written for plainness: ordinary station objects, every station
// of the country looked at and every one in the corridor routed, whole sorts, no shared code.
import { attachEnd, attachStop, describeSpot, NO_SPOT } from '#roads';
import {
  cardTypeAt,
  chargerMatches,
  currentStatus,
  feeRateFor,
  isPriceFresh,
  KM_PER_DEGREE,
  koreanDate,
  passesChargeFilters,
  passesFuelFilters,
  stopCostWon,
  straightKm,
} from '#rules';
import { isOpenAt, readOpeningHours } from '../../src/stations/openingHours.js';

const RADIANS = Math.PI / 180;
const EARTH_KM = KM_PER_DEGREE / RADIANS;

function bearing(from, to) {
  const [a, b, east] = [
    from.lat * RADIANS,
    to.lat * RADIANS,
    (to.lng - from.lng) * RADIANS,
  ];
  return Math.atan2(
    Math.sin(east) * Math.cos(b),
    Math.cos(a) * Math.sin(b) - Math.sin(a) * Math.cos(b) * Math.cos(east),
  );
}

function kmToSegment(point, start, end) {
  const km = straightKm(start, point);
  const angle = bearing(start, point) - bearing(start, end);
  const alongKm = km * Math.cos(angle);
  if (alongKm <= 0) return km;
  if (alongKm >= straightKm(start, end)) return straightKm(end, point);
  return Math.abs(
    EARTH_KM * Math.asin(Math.sin(km / EARTH_KM) * Math.sin(angle)),
  );
}

/** Whether a station is within 5 km of a path, to the metre. Segments are filed by tenths of a degree. */
function corridorOf({ lat, lng }) {
  const tenth = degrees => Math.floor(degrees * 10);
  const filed = new Map();
  for (let at = 1; at < lat.length; at++) {
    const ends = [at - 1, at].map(index => ({
      lat: lat[index],
      lng: lng[index],
    }));
    const [south, north] = [
      Math.min(lat[at - 1], lat[at]) - 0.046,
      Math.max(lat[at - 1], lat[at]) + 0.046,
    ];
    const [west, east] = [
      Math.min(lng[at - 1], lng[at]) - 0.06,
      Math.max(lng[at - 1], lng[at]) + 0.06,
    ];
    for (let row = tenth(south); row <= tenth(north); row++)
      for (let column = tenth(west); column <= tenth(east); column++) {
        const key = row * 10_000 + column;
        if (!filed.has(key)) filed.set(key, []);
        filed.get(key).push({ ends, south, north, west, east });
      }
  }
  return station =>
    (filed.get(tenth(station.lat) * 10_000 + tenth(station.lng)) ?? []).some(
      ({ ends, south, north, west, east }) =>
        station.lat >= south &&
        station.lat <= north &&
        station.lng >= west &&
        station.lng <= east &&
        Math.round(1000 * kmToSegment(station, ...ends)) <= 5000,
    );
}

const last = value => value ?? Infinity;
const order = (a, b) => (a === b ? 0 : a < b ? -1 : 1);
const byRule = (a, b) =>
  order(last(a.costWon), last(b.costWon)) ||
  a.addedMin - b.addedMin ||
  b.free - a.free ||
  order(a.id, b.id);

function fuelOffer(station, { vehicle, filters }, { now }) {
  const won = station.prices[vehicle.fuelType];
  const usable =
    won > 0 &&
    !station.sanctionListed &&
    isPriceFresh(station.confirmedAtMs[vehicle.fuelType], now) &&
    passesFuelFilters(station, filters);
  return usable && { unitPriceWon: won, free: 0 };
}

function chargeOffer(
  station,
  { vehicle, filters, card },
  { now, departAt, rates, speed },
) {
  const { operator } = station;
  const offers = station.chargers
    .filter(
      charger =>
        chargerMatches(charger, { connectors: vehicle.connectors, speed }) &&
        currentStatus(charger, now) === 'available',
    )
    .map(charger => {
      const terms = {
        operator,
        speed: charger.speed,
        kw: charger.kw,
        cardType: cardTypeAt(operator, card),
        date: koreanDate(departAt),
      };
      const isDc = charger.connectors.some(
        plug => plug !== 'acSlow' && vehicle.connectors.includes(plug),
      );
      const kw = isDc
        ? Math.min(charger.kw || 50, vehicle.maxDcKw ?? 100)
        : Math.min(charger.kw || 7, vehicle.maxAcKw ?? 7);
      return { unitPriceWon: feeRateFor(rates, terms)?.wonPerKWh ?? null, kw };
    })
    .sort(
      (a, b) =>
        order(last(a.unitPriceWon), last(b.unitPriceWon)) || b.kw - a.kw,
    );
  return (
    passesChargeFilters(station, filters) &&
    offers.length > 0 && { ...offers[0], free: offers.length }
  );
}

function storesOf({ vehicle, levelPct, targetPct, battery }) {
  const store = (capacity, economy, levels) =>
    capacity && {
      capacity,
      economy,
      amount: ((levels.targetPct - levels.levelPct) * capacity) / 100,
      rangeKm: (levels.levelPct * capacity * economy) / 100,
    };
  const levels = { levelPct, targetPct };
  return {
    fuel: store(vehicle.tankL, vehicle.kmPerL, levels),
    charge: store(
      vehicle.batteryKWh,
      vehicle.kmPerKWh,
      (vehicle.tankL && battery) || levels,
    ),
  };
}

function chargeMinutes({ capacity, economy, amount, rangeKm }, toStopKm, kw) {
  const from = Math.max(0, rangeKm - toStopKm) / economy;
  const above80 = Math.max(0, from + amount - Math.max(from, 0.8 * capacity));
  return (60 * (amount + above80)) / kw;
}

/**
 * For each option that has a stop: its direct km, the chosen stop, and every eligible stop of
 * that kind in the order of the choice rule. `stations` are what `buildWorld` takes.
 */
export function bruteForce(graph, query, stations, request, now) {
  const [origin, destination] = [request.origin, request.destination].map(end =>
    attachEnd(graph, end),
  );
  const fastest =
    origin !== NO_SPOT &&
    destination !== NO_SPOT &&
    query.route('fastest', origin, destination);
  if (!fastest) return [];
  const departAt = request.departAt ? Date.parse(request.departAt) : now;
  const stores = storesOf(request);
  const rangeKm = (stores.fuel?.rangeKm ?? 0) + (stores.charge?.rangeKm ?? 0);
  const within90 = (km, ofKm) => km <= 0.9 * ofKm + 1e-9;

  function eligibleStops(weighting, direct, kind, speed) {
    const store = stores[kind];
    const offerAt = kind === 'fuel' ? fuelOffer : chargeOffer;
    return stations[kind].filter(corridorOf(direct.path)).flatMap(station => {
      const offer = offerAt(station, request, {
        now,
        departAt,
        rates: stations.rates,
        speed,
      });
      if (!offer || request.avoidStationIds?.includes(station.id)) return [];
      const spot = attachStop(graph, station);
      const [there, onward] = [
        query.from(weighting, origin, [spot]),
        query.to(weighting, destination, [spot]),
      ];
      const through = figure =>
        there[figure][0] + onward[figure][0] - direct[figure];
      const toStopKm = Math.round(there.metres[0]) / 1000;
      const detourKm = Math.max(0, Math.round(through('metres'))) / 1000;
      const addedMin = Math.max(0, Math.round(through('seconds') / 6)) / 10;
      const isOpen = () =>
        isOpenAt(
          readOpeningHours(station.hoursText),
          departAt + 1000 * Math.round(there.seconds[0]),
        );
      if (
        !Number.isFinite(detourKm) ||
        !within90(toStopKm, rangeKm) ||
        !isOpen() ||
        addedMin > request.maxAddedMin
      )
        return [];

      const costWon =
        offer.unitPriceWon === null
          ? null
          : stopCostWon(
              store.amount,
              offer.unitPriceWon,
              detourKm,
              store.economy,
            );
      const chargeMin =
        kind === 'charge' ? chargeMinutes(store, toStopKm, offer.kw) : 0;
      return {
        id: station.id,
        kind,
        ...offer,
        costWon,
        toStopKm,
        detourKm,
        addedMin,
        delayTenths: Math.round(10 * addedMin) + Math.round(10 * chargeMin),
        wonPerKm:
          costWon === null ? null : costWon / (store.amount * store.economy),
        finishes: within90(
          Math.round(onward.metres[0]) / 1000,
          rangeKm - toStopKm + store.amount * store.economy,
        ),
        staysOnHighway:
          direct.expresswayMetres > 0 &&
          describeSpot(graph, spot).onExpressway &&
          detourKm < 1.5 &&
          through('offExpresswayMetres') <= 50,
      };
    });
  }

  function bestOfKind(optionKind, weighting, direct, kind) {
    if (!stores[kind]) return undefined;
    const speed = request.filters?.speed;
    let eligible = eligibleStops(weighting, direct, kind, speed);
    if (eligible.length === 0 && kind === 'charge' && speed === 'fast')
      eligible = eligibleStops(weighting, direct, kind, 'slow');
    eligible.sort(byRule);
    const priced = eligible.filter(stop => stop.costWon !== null);
    const field = priced.length > 0 ? priced : eligible;
    const stop =
      (optionKind === 'highway' && field.find(each => each.staysOnHighway)) ||
      field[0];
    return stop && { stop, eligible };
  }

  const expressway = query.route('expressway', origin, destination);
  const highway =
    expressway.seconds > 1.3 * fastest.seconds
      ? ['fastest', fastest]
      : ['expressway', expressway];
  return [
    ['recommended', 'fastest', fastest],
    ['highway', ...highway],
  ].flatMap(([kind, weighting, direct]) => {
    const [fuel, charge] = ['fuel', 'charge'].map(stopKind =>
      bestOfKind(kind, weighting, direct, stopKind),
    );
    const directKm = Math.round(direct.metres) / 1000;
    const needsFuel =
      !within90(directKm, rangeKm) &&
      !charge?.eligible.some(stop => stop.finishes);
    const chargeWins =
      charge &&
      (!fuel ||
        (!needsFuel && last(charge.stop.wonPerKm) < fuel.stop.wonPerKm));
    const best = chargeWins ? charge : fuel;
    return best ? { kind, weighting, directKm, ...best } : [];
  });
}
