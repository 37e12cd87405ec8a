import {
  DEFAULT_RESERVE_PCT,
  LEVEL_RANGE,
  levelUsedPct,
  straightKm,
  USABLE_RANGE_SHARE,
} from '#rules';
import { haltIndexOf, isStation, joinLegs, wayAlong } from './legRules';
import {
  levelsAfter,
  mainKindOf,
  roughNeedKm,
  storeOf,
  totalRangeKm,
} from './levelRules';
import { ROAD_WINDING } from './roadRules';

/** Farther than this from the planned road, the car is on roads that the navigation app chose. */
export const ON_ROAD_KM = 1.5;

// A plan may use 90% of the range. The gap to this keeps a borderline stop from alerting by turns.
const OUT_OF_REACH_SHARE = 0.95;

// A plan's levels have one decimal, and its reader's are good to about a point.
const ROUNDING_PCT = 0.15;
const AS_PLANNED_PCT = 1;

export const isOffRoad = ({ offKm }) => offKm > ON_ROAD_KM;

/** Whether the levels belong to a known place on the road. One entered with no position does not. */
export const isPlaced = ({ position, phase, readings }) =>
  phase !== 'unwatched' && Boolean(position || readings.at(-1).usedKm !== null);

/** What is left of the first leg. */
function wayLeft(trip) {
  const { terms, position, legs, atKm, offKm } = trip;
  const [leg] = legs;
  const planned = wayAlong(terms, leg, Math.min(atKm, leg.km));
  const isOnLeg = leg.isPlanned && !isOffRoad(trip) && atKm <= leg.km;
  if (!position || isOnLeg) return planned;

  // Back to the planned road, or by other roads that wind no more than it does.
  const straight = straightKm(position, leg.goal.place);
  const winding = leg.km / straightKm(leg.road[0], leg.goal.place) || 1;
  const km = Math.max(
    straight,
    Math.min(
      leg.isPlanned && atKm < leg.km
        ? planned.km + offKm * ROAD_WINDING
        : Infinity,
      straight * Math.min(winding, ROAD_WINDING),
    ),
  );
  const extraKm = roughNeedKm(terms, km) - roughNeedKm(terms, planned.km);
  return {
    km,
    needKm: planned.needKm + extraKm,
    peakKm: planned.peakKm + extraKm,
    isPlanned: false,
  };
}

/** Whether the car can take on fuel or charge at a goal, or needs no more. */
const refills = goal => goal.kind !== 'via' || Boolean(goal.leavePct);

const reserveOf = ({ reservePct = DEFAULT_RESERVE_PCT, arrivePct }, goal) =>
  Math.max(reservePct, (goal.kind === 'destination' && arrivePct) || 0);

/** The level to keep for a goal: the reserve, unless the plan itself arrives with less. */
const keptPct = (terms, goal) =>
  Math.min(reserveOf(terms, goal), goal.arrivePct ?? Infinity);

/** The level to leave the station of leg `index` with: the plan's, or more if the way on now needs it. */
function levelToLeaveWith(trip, index, arrival) {
  const { kind, leavePct } = trip.legs[index].goal;
  const later = trip.legs.slice(index + 1);
  const onward = joinLegs(
    later.slice(0, later.findIndex(({ goal }) => refills(goal)) + 1),
  );
  const { needKm, peakKm } = wayAlong(trip.terms, onward);
  const otherKm = totalRangeKm(trip, { ...arrival, [kind]: 0 });
  const pctFor = km => levelUsedPct(storeOf(trip, kind), km - otherKm);
  const kept = keptPct(trip.terms, onward.goal);
  // A plug-in hybrid goes on from a charger on its tank.
  const neededPct =
    kind === 'charge' && 'fuel' in arrival
      ? 0
      : Math.max(pctFor(needKm) + kept, pctFor(peakKm) + kept / 2);
  const pct = Math.max(leavePct, neededPct - ROUNDING_PCT, arrival[kind]);
  return Math.min(LEVEL_RANGE.max, Math.ceil(pct));
}

function leavingLevels(trip, index, arrival) {
  const { goal } = trip.legs[index];
  if (isStation(goal))
    return { ...arrival, [goal.kind]: levelToLeaveWith(trip, index, arrival) };
  const kind = mainKindOf(trip.terms.vehicle);
  return { ...arrival, [kind]: Math.max(arrival[kind], goal.leavePct ?? 0) };
}

/**
 * The rest of the trip from the car's place and levels. For each leg it gives the `goal`, the `km` to it,
 * the leg's `needKm`, the levels on `arrival` and on `leaving`, and `share`: how much of the range at the last
 * refill it takes to get there. `isRough` says that some of the way from that refill has no planned road.
 */
export function forecastOf(trip) {
  let { levels } = trip;
  let km = 0;
  let stretch = null;
  return trip.legs.map((leg, index) => {
    const way = index === 0 ? wayLeft(trip) : wayAlong(trip.terms, leg);
    stretch ??= { rangeKm: totalRangeKm(trip, levels), needKm: 0, peakKm: 0 };
    stretch.peakKm = Math.max(stretch.peakKm, stretch.needKm + way.peakKm);
    stretch.needKm += way.needKm;
    stretch.isRough ||= !way.isPlanned;
    const { rangeKm, peakKm, isRough } = stretch;
    const arrival = levelsAfter(trip, levels, way.needKm);
    km += way.km;
    levels = leavingLevels(trip, index, arrival);
    if (refills(leg.goal)) stretch = null;
    return {
      goal: leg.goal,
      km,
      needKm: way.needKm,
      arrival,
      leaving: levels,
      share: peakKm && peakKm / rangeKm,
      isRough,
    };
  });
}

export const isShort = ({ share }) => share > 1;

export const forecastAtHalt = trip => forecastOf(trip)[haltIndexOf(trip)];

/** The forecast for the place that the car must reach on what it has now. It may lie beyond a stay. */
export const forecastAtRefill = trip =>
  forecastOf(trip).find(({ goal }) => refills(goal));

/** The level that a car lives on: a plug-in hybrid's tank. */
const lastResort = ({ fuel, charge }) => fuel ?? charge;

/** Whether the car would arrive with less than the plan meant to keep. */
export const isLow = ({ terms }, { goal, arrival }) =>
  lastResort(arrival) < keptPct(terms, goal) - AS_PLANNED_PCT;

/** `wasOut` says whether it was so at the last look. A plan that cuts it fine is held only to its own figure. */
export function isOutOfReach(trip, wasOut) {
  if (!isPlaced(trip)) return false;
  const forecast = forecastAtRefill(trip);
  const mostShare = wasOut ? USABLE_RANGE_SHARE : OUT_OF_REACH_SHARE;
  return (
    isShort(forecast) || (forecast.share > mostShare && isLow(trip, forecast))
  );
}
