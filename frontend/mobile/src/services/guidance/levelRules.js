import {
  afterDriving,
  DEFAULT_RESERVE_PCT,
  energyStore,
  levelUsedPct,
  rangeKm,
  TRIP_RANGES,
  USABLE_RANGE_SHARE,
} from '#rules';
import { levelsFor } from '../planning/rules';
import { kmToStop } from './legRules';

// A dashboard shows whole points, so a shorter drive says too little about consumption.
const LEAST_MEASURED_PCT = 5;

// A plan may use 90% of the range. The gap to this keeps a borderline stop from alerting by turns.
const OUT_OF_REACH_SHARE = 0.95;

export const startingLevels = request => ({
  chargePct: levelsFor(request, 'charge').levelPct,
  ...(request.vehicle.powertrain === 'PHEV' && { fuelPct: request.levelPct }),
});

/** The battery at the share of its entered economy that this trip gets. */
function batteryOf({ request, rangePct }) {
  const { capacity, economy } = energyStore(request.vehicle, 'charge');
  return { capacity, economy: (economy * rangePct) / 100 };
}

const tankOf = ({ request }) => energyStore(request.vehicle, 'fuel');

/** The km left in a watched car's battery and tank. */
export function rangesOf(watch) {
  const { chargePct, fuelPct } = watch.levels;
  return {
    charge: rangeKm(batteryOf(watch), chargePct),
    fuel: fuelPct ? rangeKm(tankOf(watch), fuelPct) : 0,
  };
}

export function totalRangeKm(watch) {
  const { charge, fuel } = rangesOf(watch);
  return charge + fuel;
}

export function levelsAfter(watch, km) {
  const { charge, fuel } = afterDriving(rangesOf(watch), km);
  return {
    chargePct: levelUsedPct(batteryOf(watch), charge),
    ...('fuelPct' in watch.levels && {
      fuelPct: levelUsedPct(tankOf(watch), fuel),
    }),
  };
}

/**
 * What the driver's own reading changes. Consumption is measured from `baseline`, a known level and
 * the km since, so a mistyped reading is undone by the next.
 */
export function corrected({ request, levels, baseline, rangePct }, chargePct) {
  const battery = energyStore(request.vehicle, 'charge');
  const expectedPct = levelUsedPct(battery, baseline.km);
  const measuredPct = (100 * expectedPct) / (baseline.chargePct - chargePct);
  const { min, max } = TRIP_RANGES.rangePct;
  // An empty battery does not say when it emptied, and one that did far better was charged on the way.
  const isMeasure =
    expectedPct >= LEAST_MEASURED_PCT &&
    chargePct > 0 &&
    measuredPct > 0 &&
    measuredPct <= max;
  return {
    levels: { ...levels, chargePct },
    rangePct: isMeasure ? Math.max(min, Math.round(measuredPct)) : rangePct,
    baseline: isMeasure ? baseline : { chargePct, km: 0 },
  };
}

/** Whether the stop is out of reach. Without a position nothing is known of the way left. */
export function isOutOfReach(watch) {
  if (!watch.position) return false;
  const share = watch.outOfReachAt ? USABLE_RANGE_SHARE : OUT_OF_REACH_SHARE;
  return kmToStop(watch) > share * totalRangeKm(watch);
}

/** The level to charge to at the stop: the plan's, or more if the car has used more than planned. */
export function levelToLeaveWith(watch) {
  const { request, leaveLevelPct, furtherStops, levels } = watch;
  const [next] = furtherStops;
  const nextPct = next ? next.arriveLevelPct : watch.destinationLevelPct;
  let neededPct = 0;
  if (request.vehicle.powertrain === 'EV' && nextPct != null) {
    const keptPct = Math.max(
      request.reservePct ?? DEFAULT_RESERVE_PCT,
      next ? 0 : (request.arrivePct ?? 0),
    );
    const usedPct =
      ((leaveLevelPct - nextPct) * watch.plannedRangePct) / watch.rangePct;
    neededPct = usedPct + Math.min(nextPct, keptPct);
  }
  const levelPct = Math.max(leaveLevelPct, neededPct, levels.chargePct);
  // Up to the next whole point, but not for the last bits of a sum.
  return Math.min(100, Math.ceil(levelPct - 1e-6));
}
