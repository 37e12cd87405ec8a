import {
  afterDriving,
  energyStore,
  legKWh,
  LEVEL_RANGE,
  levelUsedPct,
  plugsIn,
  rangeKm,
  stopKindsOf,
  TRIP_RANGES,
} from '#rules';

// Levels are `{ fuel, charge }` in percent, with a key for each store that the car has. What a drive
// takes is counted in km of range, so that a tank and a battery add up: 10 km uphill may need 25.

// A dashboard shows whole points, so a shorter drive says too little about consumption.
const LEAST_MEASURED_PCT = 5;

// A level entered this soon after another puts a slip right.
const SAME_PLACE_KM = 3;

/** The store that `rangePct` applies to: the battery, in a car that has one. */
export const mainKindOf = vehicle => stopKindsOf(vehicle).at(-1);

export const mainStoreOf = vehicle => energyStore(vehicle, mainKindOf(vehicle));

export const eachStore = (vehicle, valueOf) =>
  Object.fromEntries(stopKindsOf(vehicle).map(kind => [kind, valueOf(kind)]));

/** A store at the share of its entered economy that this trip gets. */
export function storeOf({ terms: { vehicle }, rangePct }, kind) {
  const { capacity, economy } = energyStore(vehicle, kind);
  const share = kind === mainKindOf(vehicle) ? rangePct / 100 : 1;
  return { capacity, economy: economy * share };
}

const rangesOf = (trip, levels) => ({
  fuel: 0,
  charge: 0,
  ...eachStore(trip.terms.vehicle, kind =>
    rangeKm(storeOf(trip, kind), levels[kind]),
  ),
});

export function totalRangeKm(trip, levels = trip.levels) {
  const { fuel, charge } = rangesOf(trip, levels);
  return fuel + charge;
}

/** The levels after a drive that needs `needKm` of range. A descent may need less than none. */
export function levelsAfter(trip, levels, needKm) {
  const ranges = afterDriving(rangesOf(trip, levels), needKm);
  return eachStore(trip.terms.vehicle, kind =>
    Math.min(LEVEL_RANGE.max, levelUsedPct(storeOf(trip, kind), ranges[kind])),
  );
}

/** The range that `km` of a road with no plan needs. A battery is taken to be on a flat expressway. */
export function roughNeedKm({ vehicle, cruiseKmh }, km) {
  if (!plugsIn(vehicle)) return km;
  const kWh = legKWh(vehicle, { km, expresswayKm: km }, { cruiseKmh });
  return kWh * vehicle.kmPerKWh;
}

/** The share of its entered economy that the battery gave between two readings, if they show it. */
function measuredRangePct(vehicle, from, to) {
  if (!plugsIn(vehicle) || from.usedKm === null || to.usedKm === null)
    return null;
  const expectedPct = levelUsedPct(
    mainStoreOf(vehicle),
    to.usedKm - from.usedKm,
  );
  const pct = (100 * expectedPct) / (from.charge - to.charge);
  const { min, max } = TRIP_RANGES.rangePct;
  // An empty battery does not say when it emptied, and one that did far better was charged on the way.
  const isMeasure =
    expectedPct >= LEAST_MEASURED_PCT && to.charge > 0 && pct > 0 && pct <= max;
  return isMeasure ? Math.max(min, Math.round(pct)) : null;
}

/** Starts the leg's log of readings. `usedKm` is null for one taken at an unknown place. */
export const settingOutWith = (trip, levels, at, { isPlaced = true } = {}) => ({
  ...trip,
  levels,
  levelsAt: at,
  usedKm: 0,
  readings: [{ ...levels, usedKm: isPlaced ? 0 : null }],
  startRangePct: trip.rangePct,
});

/** Takes the driver's own reading. Consumption is worked out afresh from the log, so a slip leaves no trace. */
export function withReading(trip, entered, at) {
  const levels = { ...trip.levels, ...entered };
  if (!('charge' in entered)) return { ...trip, levels, levelsAt: at };
  const isPlaced = trip.position || trip.phase === 'arrived';
  const usedKm = isPlaced ? trip.usedKm : null;
  const stands = (earlier, index) =>
    index === 0 || Math.abs(usedKm - earlier.usedKm) >= SAME_PLACE_KM;
  const readings = [...trip.readings.filter(stands), { ...levels, usedKm }];

  let [from] = readings;
  let rangePct = trip.startRangePct;
  for (const reading of readings.slice(1)) {
    const measured = measuredRangePct(trip.terms.vehicle, from, reading);
    if (measured) rangePct = measured;
    else from = reading;
  }
  return { ...trip, levels, levelsAt: at, readings, rangePct };
}
