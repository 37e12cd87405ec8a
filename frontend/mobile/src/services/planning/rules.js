import {
  energyStore,
  hasFastConnector,
  isoTime,
  LEVEL_RANGE,
  plugsIn,
  rangeKm,
  stopKindsOf,
  vehicleFiguresSchema,
  vehicleRangePct,
  WON_PER_MINUTE,
} from '#rules';
import { isSet } from '@/utils/isSet';

export const chargesFast = vehicle =>
  plugsIn(vehicle) && hasFastConnector(vehicle);

/** 'fast' or 'any'. A car with no fast connector has no choice. */
export const speedFor = (vehicle, chosen) =>
  chargesFast(vehicle) ? (chosen ?? 'fast') : 'any';

/** The station filters that are set and that apply to this vehicle. */
export const filtersFor = (vehicle, limits) =>
  Object.fromEntries(
    stopKindsOf(vehicle)
      .flatMap(kind => Object.entries(limits[kind]))
      .filter(([name]) => name !== 'minKw' || chargesFast(vehicle))
      .filter(([, value]) => isSet(value)),
  );

/** The fields of a plan request that the driver's speed and limits decide. */
export const requestLimits = (vehicle, { speed, limits }) => ({
  filters: {
    ...filtersFor(vehicle, limits),
    ...(speedFor(vehicle, speed) === 'fast' && { speed: 'fast' }),
  },
  maxAddedMin: limits.maxAddedMin ?? undefined,
});

/** The draft's departure in epoch ms, or null for now, which a time that has passed also means. */
export const departureOf = ({ departAt }, now) =>
  departAt > now ? departAt : null;

export const seasonalRangePct = (vehicle, draft, now) =>
  vehicleRangePct(vehicle, departureOf(draft, now) ?? now);

/** The share of its usual range that the trip gets: the driver's own figure for this car, or the season's. */
export const tripRangePct = (vehicle, draft, now) =>
  draft.rangePctByVehicle[vehicle.id] ?? seasonalRangePct(vehicle, draft, now);

/** The km in one store. `rangePct` is the battery's, in a car that has one. */
export const kmLeft = (vehicle, kind, levelPct, rangePct) =>
  (rangeKm(energyStore(vehicle, kind), levelPct) *
    (kind === stopKindsOf(vehicle).at(-1) ? rangePct : 100)) /
  100;

/** The levels that the form's fields ask for. Beside a store with room, a full one has nothing to aim at but 100. */
export function askedLevels({ battery, ...main }, { onlyNeeded, ownBattery }) {
  const pairOf = ({ levelPct, targetPct }) => {
    if (onlyNeeded) return { levelPct };
    const isFull = ownBattery && levelPct === LEVEL_RANGE.max;
    return { levelPct, targetPct: isFull ? levelPct : targetPct };
  };
  return { ...pairOf(main), ...(ownBattery && { battery: pairOf(battery) }) };
}

export function planRequest(
  { vehicle, origin, levels, card, draft, preferences },
  now,
) {
  const departAt = departureOf(draft, now);
  const { prefer, reservePct, homeWonPerKWh } = preferences;
  return {
    origin,
    destination: draft.destination,
    ...levels,
    vehicle: vehicleFiguresSchema.cast(vehicle, { stripUnknown: true }),
    prefer,
    reservePct,
    rangePct: tripRangePct(vehicle, draft, now),
    ...(departAt && { departAt: isoTime(departAt) }),
    ...(draft.arrivePct && { arrivePct: draft.arrivePct }),
    ...(homeWonPerKWh && vehicle.powertrain === 'PHEV' && { homeWonPerKWh }),
    card: (plugsIn(vehicle) && card) || undefined,
    ...requestLimits(vehicle, draft),
  };
}

/** The `{ levelPct, targetPct }` that a stop of this kind counts from. */
export const levelsFor = (request, kind) =>
  (kind === 'charge' && request.battery) || request;

/** An option's stops in order, each with its `atKm`. */
export const stopsOf = option =>
  option.stop
    ? [{ ...option, atKm: option.toStopKm }, ...option.furtherStops]
    : [];

/** Whether the first stop has to buy more than the target alone would. */
export const buysBeyondTarget = ({ buyAmount, amount }) =>
  buyAmount - amount >= 0.1;

/** Trips by what they cost in all, then by time. Those with no total come last, the unfinished after the unpriced. */
export const byWholeTrip = (a, b) =>
  b.canFinish - a.canFinish ||
  (a.comparedWon === null) - (b.comparedWon === null) ||
  a.comparedWon - b.comparedWon ||
  a.tripMin - b.tripMin;

// About two minutes under Balanced. A smaller gain is within the error of the estimates.
const NOTABLE_GAIN_WON = 300;

/** The alternative whose whole trip beats the option's by enough to point it out. */
export function betterStopThan(option, prefer) {
  const best = option.alternatives.find(({ tags }) =>
    tags.includes('bestValue'),
  );
  if (!best || option.comparedWon === null) return best;
  const totalOf = trip =>
    trip.comparedWon + trip.tripMin * WON_PER_MINUTE[prefer];
  return totalOf(option) - totalOf(best) >= NOTABLE_GAIN_WON ? best : undefined;
}

export const placeKey = ({ lat, lng }) => `${lat},${lng}`;
