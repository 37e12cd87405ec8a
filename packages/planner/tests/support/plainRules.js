// What a station offers, written again from the docs with none of the planner's or #rules' code.
const MINUTE = 60_000;
const KOREA = 9 * 60 * MINUTE;
const EARTH_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export const koreanClock = time => new Date(time + KOREA);

export function straightKm(a, b) {
  const half = degrees => Math.sin((degrees * RADIANS) / 2) ** 2;
  const cosines = Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS);
  return (
    2 *
    EARTH_KM *
    Math.asin(Math.sqrt(half(b.lat - a.lat) + cosines * half(b.lng - a.lng)))
  );
}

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
export function corridorOf({ lat, lng }) {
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

/** The only spellings of opening hours that stations given to the oracle may have. */
const HOURS = {
  '': () => true,
  '24시간': () => true,
  '09:00~12:20': minute => minute >= 9 * 60 && minute < 12 * 60 + 20,
  '주말 24시간': (_minute, day) => day === 0 || day === 6,
};

export function isOpen({ hoursText = '' }, time) {
  const clock = koreanClock(time);
  return HOURS[hoursText](
    60 * clock.getUTCHours() + clock.getUTCMinutes(),
    clock.getUTCDay(),
  );
}

export function fuelOffers(station, { vehicle, filters }, { now }) {
  const won = station.prices[vehicle.fuelType];
  const isUsable =
    won > 0 &&
    !station.sanctionListed &&
    now - station.confirmedAtMs[vehicle.fuelType] < 7 * 24 * 60 * MINUTE &&
    (filters?.brands ?? [station.brand]).includes(station.brand);
  return isUsable ? [{ unitPriceWon: won, isFree: true, free: 0 }] : [];
}

function rateWon(rates, { operator }, { speed, kw }, card, time) {
  const today = koreanClock(time).toISOString().slice(0, 10);
  const cardType = !card || card.operator === operator ? 'member' : 'roaming';
  const [latest] = rates
    .filter(
      rate =>
        rate.operator === operator &&
        rate.cardType === cardType &&
        rate.validFrom <= today &&
        (rate.speed ?? speed) === speed &&
        (rate.minKw === null || (kw !== null && kw >= rate.minKw)) &&
        (rate.maxKw === null || (kw !== null && kw < rate.maxKw)),
    )
    .sort((a, b) => b.validFrom.localeCompare(a.validFrom));
  return latest?.wonPerKWh ?? null;
}

/** One for each matching charger that is in order: the cheapest first, then the fastest. */
export function chargeOffers(station, request, { now, departAt, rates }) {
  const { vehicle, filters = {}, card } = request;
  if ((filters.parkingFee ?? station.parkingFee) !== station.parkingFee)
    return [];
  const working = station.chargers.filter(
    charger =>
      !charger.restricted &&
      charger.connectors.some(plug => vehicle.connectors.includes(plug)) &&
      now - charger.statusAt <= 30 * MINUTE &&
      ['available', 'charging'].includes(charger.status),
  );
  const isFallback = ({ speed }) =>
    filters.speed === 'fast' && speed === 'slow';
  const last = won => won ?? 1e9;
  return working
    .map(charger => {
      const isDc = charger.connectors.some(
        plug => plug !== 'acSlow' && vehicle.connectors.includes(plug),
      );
      return {
        unitPriceWon: rateWon(rates, station, charger, card, departAt),
        speed: charger.speed,
        ratedKw: charger.kw,
        isDc,
        kw: isDc
          ? Math.min(charger.kw || 50, vehicle.maxDcKw ?? Infinity)
          : Math.min(charger.kw || 7, vehicle.maxAcKw ?? 7),
        isFallback: isFallback(charger),
        isFree: charger.status === 'available',
        free: working.filter(
          each => each.status === 'available' && each.speed === charger.speed,
        ).length,
        working: working.filter(({ speed }) => speed === charger.speed).length,
      };
    })
    .sort(
      (a, b) =>
        a.isFallback - b.isFallback ||
        last(a.unitPriceWon) - last(b.unitPriceWon) ||
        b.kw - a.kw ||
        b.ratedKw - a.ratedKw ||
        b.isFree - a.isFree,
    );
}

const shapeAt = pct => Math.min(1, 1.8 - 0.016 * (pct + 0.5));

/** The kW at which the usual shape starts. The oracle's cars give their peak or their minutes, but not both. */
function topKwOf({ batteryKWh, maxDcKw, fastChargeMin = 30 }) {
  if (maxDcKw) return maxDcKw / 1.15;
  let hoursAtOneKw = 0;
  for (let pct = 10; pct < 80; pct++)
    hoursAtOneKw += batteryKWh / 100 / shapeAt(pct);
  return (60 * hoursAtOneKw) / fastChargeMin;
}

/** A percent at a time, at the power of its middle. */
export function chargeMinutes(vehicle, { kw, isDc }, fromPct, toPct) {
  const { batteryKWh } = vehicle;
  const topKw = isDc ? topKwOf(vehicle) : Infinity;
  let minutes = 0;
  for (let pct = Math.floor(fromPct); kw && pct < toPct; pct++) {
    const kWh =
      ((Math.min(toPct, pct + 1) - Math.max(fromPct, pct)) * batteryKWh) / 100;
    minutes += (60 * kWh) / Math.min(kw, topKw * shapeAt(pct));
  }
  return minutes;
}

/** Erlang's C formula in its textbook form. The oracle's stations are equally busy at all hours. */
export function waitMinutes({ hourlyBusy }, { working, speed }) {
  if (!working) return 0;
  const busy = (hourlyBusy?.[0] ?? 30) / 100;
  let [term, sum] = [1, 0];
  for (let count = 0; count < working; count++) {
    sum += term;
    term *= (working * busy) / (count + 1);
  }
  const queueChance = term / (1 - busy) / (sum + term / (1 - busy));
  return (
    (queueChance * (speed === 'fast' ? 30 : 240)) / working / (1 - busy) / 2
  );
}
