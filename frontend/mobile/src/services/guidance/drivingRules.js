import { MINUTE_MS, straightKm } from '#rules';
import { forecastOf, isOffRoad } from './forecastRules';
import {
  haltIndexOf,
  isHalt,
  isStation,
  joinLegs,
  legsToStay,
  wayAlong,
} from './legRules';
import { levelsAfter, roughNeedKm, settingOutWith } from './levelRules';
import { approachOf, placeOn, ROAD_WINDING } from './roadRules';

// How a trip follows the car. `atKm` is how far along the legs it is, and `offKm` how far from their road.

export const ARRIVAL_KM = 0.2;

// With more of the planned road left than this, a car near its goal is only driving by.
const LAST_STRETCH_KM = 3;

// Fixes closer together than this are the wander of a parked car's receiver.
const LEAST_MOVE_KM = { precise: 0.05, approximate: 5 };

// Across a longer gap between fixes (a tunnel, a restart) the road is longer than the straight line.
const LONG_GAP_KM = 2;

// The planned road counts as the one driven unless it is this many times shorter than the move, or longer than a short one.
const MOST_WINDING = 2;

// Driving past a stop's exit jumps over its whole detour.
const LONGEST_DETOUR_KM = 15;

// A goal is behind the car once the car is this far beyond it. Off the planned road that is harder to tell.
const PASSED_KM = { onRoad: 3, offRoad: 10 };

// No car uses its range faster than this.
const MOST_KM_PER_MINUTE = 3;

const roughlyBetween = (terms, from, to) => {
  const km = straightKm(from, to);
  return roughNeedKm(terms, km > LONG_GAP_KM ? km * ROAD_WINDING : km);
};

/** The trip with the car at `position`, which is `movedKm` in a straight line from where it last was. */
export function placedAt(trip, position, movedKm) {
  if (!position) return { ...trip, position: null, atKm: 0, offKm: 0 };
  const place = placeOn(joinLegs(legsToStay(trip)).road, position, {
    expectedKm: trip.atKm + movedKm,
    mostKm: trip.atKm + MOST_WINDING * movedKm + LONGEST_DETOUR_KM,
  });
  return { ...trip, position, ...place };
}

/** The trip with the car at `position`, on legs that it has not been placed on before. */
export const placedAnew = (trip, position) =>
  placedAt(
    { ...trip, atKm: 0 },
    position,
    position && straightKm(trip.legs[0].road[0], position),
  );

/** The range that the move from `before` to `after` needed: the plan's if the car kept to the planned road. */
function needOfMove(before, from, after) {
  const { terms, position } = after;
  const alongKm = after.atKm - before.atKm;
  const straight = straightKm(from, position);
  const isAlongPlan =
    !isOffRoad(before) &&
    !isOffRoad(after) &&
    alongKm * MOST_WINDING >= straight &&
    (straight > LONG_GAP_KM || alongKm <= straight * MOST_WINDING + ARRIVAL_KM);
  let startKm = 0;
  const driven = joinLegs(
    legsToStay(before).filter(leg => {
      startKm += leg.km;
      return startKm - leg.km <= after.atKm;
    }),
  );
  return isAlongPlan && driven.isPlanned
    ? wayAlong(terms, driven, before.atKm, after.atKm).needKm
    : roughlyBetween(terms, from, position);
}

/** Whether the car has driven on beyond the goal of leg `index`. */
export function hasPassed(trip, index) {
  const legs = trip.legs.slice(0, index + 1);
  const beyondKm = legs.reduce((km, leg) => km - leg.km, trip.atKm);
  const isSure = legs.at(-1).isPlanned && !isOffRoad(trip);
  return beyondKm > PASSED_KM[isSure ? 'onRoad' : 'offRoad'];
}

const withoutFirstLeg = trip => ({
  ...trip,
  legs: trip.legs.slice(1),
  atKm: Math.max(0, trip.atKm - trip.legs[0].km),
  left: null,
});

/** The trip standing at its first goal. Of the road behind, it keeps only the way into the site. */
function standing(trip, at) {
  const [{ goal, road, isPlanned }, ...later] = trip.legs;
  const { lat, lng } = goal.place;
  const entry = (isPlanned && approachOf(road)) || { lat, lng };
  const leg = {
    goal,
    isPlanned: true,
    km: 0,
    road: [{ ...entry, km: 0 }],
    used: [{ km: 0, pct: 0 }],
    shapePoints: [],
  };
  return placedAt(
    { ...trip, legs: [leg, ...later], phase: 'arrived', since: at },
    null,
  );
}

const isNearEnd = ({ goal, road }, position) =>
  straightKm(position, goal.place) <= ARRIVAL_KM ||
  // A town or a beach may lie some way from the road that leads to it.
  (!isStation(goal) && straightKm(position, road.at(-1)) <= ARRIVAL_KM);

/** Whether the car is at its first goal. The rest area across the expressway is near, yet 20 km away by road. */
function isAtGoal(trip) {
  const [leg] = trip.legs;
  const hasDriven = leg.isPlanned
    ? isOffRoad(trip) || leg.km - trip.atKm <= LAST_STRETCH_KM
    : leg.km > 2 * ARRIVAL_KM;
  return hasDriven && isNearEnd(leg, trip.position);
}

/** The trip after a fix, whose `quality` is precise or approximate. */
export function moved(trip, position, quality, at) {
  const isThere = placed => quality === 'precise' && isAtGoal(placed);
  const from = trip.position ?? trip.legs[0].road[0];
  const movedKm = straightKm(from, position);
  let next = placedAt(trip, position, movedKm);
  if (trip.position && movedKm < LEAST_MOVE_KM[quality] && !isThere(next))
    return trip;

  // A first fix may show that the level was entered some way from where the leg starts.
  const mostKm = trip.position
    ? Infinity
    : ((at - trip.levelsAt) / MINUTE_MS) * MOST_KM_PER_MINUTE;
  const needKm = Math.min(needOfMove(trip, from, next), mostKm);
  next = {
    ...next,
    levels: levelsAfter(trip, trip.levels, needKm),
    levelsAt: at,
    usedKm: trip.usedKm + needKm,
  };
  while (!isHalt(next.legs[0].goal)) {
    if (!isThere(next) && !hasPassed(next, 0)) return next;
    next = withoutFirstLeg(next);
  }
  return isThere(next) ? standing(next, at) : next;
}

/** The trip once the driver says that the car is at the goal of leg `index`, with the level that it should have there. */
export function reached(trip, index, at) {
  const { arrival, needKm } = forecastOf(trip)[index];
  const behind = trip.legs.slice(0, index);
  const there = {
    ...trip,
    legs: trip.legs.slice(index),
    stopsMade:
      trip.stopsMade + behind.filter(({ goal }) => isStation(goal)).length,
    levels: arrival,
    levelsAt: at,
    usedKm: trip.usedKm + needKm,
  };
  if (index < haltIndexOf(trip))
    return placedAnew(
      withoutFirstLeg(trip.position ? trip : there),
      trip.position,
    );
  // What happened on the legs in between is not known, so no consumption can be measured across them.
  return standing(index ? settingOutWith(there, arrival, at) : there, at);
}
