import {
  hasFastConnector,
  isoTime,
  LEVEL_RANGE,
  plugsIn,
  stopKindsOf,
  vehicleFiguresSchema,
  vehicleRangePct,
} from '#rules';
import { isSet } from '@/utils/isSet';
import { placesToPlan } from './routeRules';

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

/**
 * The levels that the form's fields ask for. A target that was only remembered lapses once the level
 * has reached it. Beside a store with room, a full one has nothing to aim at but 100.
 */
export function askedLevels({ battery, ownBattery, ...main }, onlyNeeded) {
  const pairOf = ({ levelPct, targetPct, isTargetTyped }) => {
    if (onlyNeeded || (!isTargetTyped && levelPct >= targetPct))
      return { levelPct };
    const isFull = ownBattery && levelPct === LEVEL_RANGE.max;
    return { levelPct, targetPct: isFull ? levelPct : targetPct };
  };
  return { ...pairOf(main), ...(ownBattery && { battery: pairOf(battery) }) };
}

export const hasTarget = ({ targetPct, battery }) =>
  targetPct !== undefined || battery?.targetPct !== undefined;

/** `draft.origin` is a place here. `returnName` names it as the end of a return trip. */
export function planRequest(
  { vehicle, levels, card, draft, preferences, returnName },
  now,
) {
  const departAt = departureOf(draft, now);
  const { prefer, reservePct, homeWonPerKWh, avoidTolls, cruiseKmh } =
    preferences;
  return {
    ...placesToPlan(draft, returnName),
    ...levels,
    vehicle: vehicleFiguresSchema.cast(vehicle, { stripUnknown: true }),
    prefer,
    reservePct,
    rangePct: tripRangePct(vehicle, draft, now),
    ...(avoidTolls && { avoidTolls }),
    ...(cruiseKmh && { cruiseKmh }),
    ...(departAt && { departAt: isoTime(departAt) }),
    ...(draft.arrivePct && { arrivePct: draft.arrivePct }),
    ...(homeWonPerKWh && vehicle.powertrain === 'PHEV' && { homeWonPerKWh }),
    card: (plugsIn(vehicle) && card) || undefined,
    ...requestLimits(vehicle, draft),
  };
}
