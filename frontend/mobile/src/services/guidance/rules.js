import {
  energyStore,
  HOUR_MS,
  levelUsedPct,
  MINUTE_MS,
  rangeKm,
  straightKm,
} from '#rules';
import { levelsFor } from '../planning/rules';

export const POLL_MS = MINUTE_MS;
export const WATCH_LIFETIME_MS = 3 * HOUR_MS;
export const ARRIVAL_KM = 0.2;

// Fixes closer together than this are the wander of a parked car's receiver.
const LEAST_MOVE_KM = 0.05;
// Across a long gap between fixes (a tunnel, a restart) the road is longer than the straight line.
const LONG_GAP_KM = 2;
const ROAD_WINDING = 1.25;

/** 'free', 'full', or 'unknown' when no matching charger has a current status. */
export function availabilityOf(counts) {
  if (!counts || (counts.total > 0 && counts.unknown === counts.total))
    return 'unknown';
  return counts.available > 0 ? 'free' : 'full';
}

/** The estimated road distance between two fixes, or 0 if the car has not really moved. */
export function drivenKm(from, to) {
  const km = straightKm(from, to);
  if (km < LEAST_MOVE_KM) return 0;
  return km > LONG_GAP_KM ? km * ROAD_WINDING : km;
}

/** The levels after driving `km`. A plug-in hybrid uses its battery first. */
export function levelsAfter({ chargePct, fuelPct }, vehicle, km) {
  const battery = energyStore(vehicle, 'charge');
  const left = {
    chargePct: Math.max(0, chargePct - levelUsedPct(battery, km)),
  };
  if (fuelPct === undefined) return left;
  const fuelKm = Math.max(0, km - rangeKm(battery, chargePct));
  const fuelUsedPct = levelUsedPct(energyStore(vehicle, 'fuel'), fuelKm);
  return { ...left, fuelPct: Math.max(0, fuelPct - fuelUsedPct) };
}

export const startingLevels = request => ({
  chargePct: levelsFor(request, 'charge').levelPct,
  ...(request.vehicle.powertrain === 'PHEV' && { fuelPct: request.levelPct }),
});

// A corrected level may have passed the target, and a plan needs something to buy.
function levelPair(estimatePct, targetPct) {
  const levelPct = Math.min(Math.round(estimatePct), 99);
  return { levelPct, targetPct: targetPct > levelPct ? targetPct : 100 };
}

/** The watched trip again, from where the car is and with what it has left. */
export function replacementRequest({ request, position, levels, stationId }) {
  const { origin, destination, vehicle, card, filters } = request;
  const charge = levelPair(
    levels.chargePct,
    levelsFor(request, 'charge').targetPct,
  );
  return {
    origin: position ?? origin,
    destination,
    vehicle,
    card,
    filters,
    ...(levels.fuelPct === undefined
      ? charge
      : { ...levelPair(levels.fuelPct, request.targetPct), battery: charge }),
    avoidStationIds: [stationId],
  };
}
