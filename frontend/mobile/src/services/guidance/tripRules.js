import { DAY_MS, HOUR_MS, MINUTE_MS, SITE_KM, straightKm } from '#rules';
import { levelsFor } from '../planning/rules';
import {
  hasPassed,
  moved,
  placedAnew,
  placedAt,
  reached,
} from './drivingRules';
import {
  forecastAtHalt,
  forecastAtRefill,
  isLow,
  isOffRoad,
  isOutOfReach,
  isPlaced,
} from './forecastRules';
import {
  endsOf,
  haltIndexOf,
  haltOf,
  isStation,
  isStay,
  joinLegs,
  legsOf,
  legsToStay,
  roughLeg,
} from './legRules';
import { eachStore, settingOutWith, withReading } from './levelRules';

// The one model of a trip in progress; docs/guidance.md describes it. Each function here gives a new trip.
// Its `phase` has been driving, arrived or unwatched `since` a time. Whatever the driver changes raises
// `revision`, and the plan is out of date until `plannedRevision` has caught up.

export const POLL_MS = MINUTE_MS;
export const WATCH_LIFETIME_MS = 3 * HOUR_MS;

// A trip waits for a night on a slow charger. A stay may well last a day or two longer than planned.
const PATIENCE_MS = { stop: 12 * HOUR_MS, stay: 2 * DAY_MS };

// A busy stop that the driver has kept alerts again this near to it, or halfway if that is nearer.
const REMINDER_KM = 30;

// A car parked this near a place is at it.
const NEARBY_KM = 1;

// The driver may walk this far while the car charges.
const WALKING_KM = 3;

const NO_TROUBLES = { passed: null, outOfReach: null, full: null };

/** 'free', 'full', or 'unknown' when no matching charger has a current status. */
export function availabilityOf(counts) {
  if (!counts || (counts.total > 0 && counts.unknown === counts.total))
    return 'unknown';
  return counts.available > 0 ? 'free' : 'full';
}

export const isSameSite = (a, b) => straightKm(a, b) <= SITE_KM;

/** What is known of the chargers at the next halt, and of other stops than it. */
const UNWATCHED = {
  chargers: null,
  fullSince: null,
  quietBeyondKm: null,
  troubles: NO_TROUBLES,
  offers: null,
};

const revised = trip => ({ ...trip, revision: trip.revision + 1 });

const settingOut = (trip, at) => ({
  ...trip,
  ...UNWATCHED,
  phase: 'driving',
  since: at,
});

/** The part of a plan's request that holds for the whole trip. */
export const termsOf = ({
  vehicle,
  card,
  filters,
  prefer,
  reservePct,
  arrivePct,
  avoidTolls,
  cruiseKmh,
  homeWonPerKWh,
}) => ({
  ...{ vehicle, card, filters, prefer, reservePct, arrivePct },
  ...{ avoidTolls, cruiseKmh, homeWonPerKWh },
});

/** A trip that sets out on `legs` with the levels of `request`. */
export function newTrip({ request, planId, optionKind, rangePct, legs }, at) {
  const asked = name =>
    eachStore(request.vehicle, kind => levelsFor(request, kind)[name]);
  const trip = {
    planId,
    optionKind,
    terms: termsOf(request),
    targets: asked('targetPct'),
    legs,
    stopsMade: 0,
    left: null,
    rangePct,
    revision: 0,
    plannedRevision: 0,
  };
  return placedAt(
    settingOut(settingOutWith(trip, asked('levelPct'), at), at),
    null,
  );
}

export const startedFrom = ({ plan, request, option }, at) =>
  newTrip(
    {
      request,
      planId: plan.id,
      optionKind: option.kind,
      rangePct: plan.rangePct,
      legs: legsOf(termsOf(request), plan, option, endsOf(request)),
    },
    at,
  );

/** Where the car is, as far as the trip knows. At a stop it is the way in, from which the whole site lies ahead. */
export function whereabouts({ position, legs }) {
  const { km, ...start } = legs[0].road[0];
  return position ?? start;
}

/** The trip on the legs of a new plan. */
export function withPlan(trip, plan) {
  const { planId } = plan;
  // A car that stands at its halt has no way left to go there.
  const legs =
    trip.phase === 'arrived'
      ? [
          { ...trip.legs[0], goal: haltOf(plan) },
          ...plan.legs.slice(haltIndexOf(plan) + 1),
        ]
      : plan.legs;
  const planned = { ...trip, planId, legs, plannedRevision: trip.revision };
  const isSameHalt = haltOf(planned).stationId === haltOf(trip).stationId;
  return placedAnew(
    isSameHalt ? planned : { ...planned, ...UNWATCHED },
    trip.position,
  );
}

export const corrected = (trip, levels, at) =>
  revised(withReading(trip, levels, at));

/** The trip after a count of its next charger's plugs. An unknown count leaves it full or free as it was. */
export function withChargers(trip, counts, at) {
  const availability = availabilityOf(counts);
  const read = { ...trip, chargers: { counts, at } };
  if (availability === 'free')
    return { ...read, fullSince: null, quietBeyondKm: null };
  return availability === 'full'
    ? { ...read, fullSince: trip.fullSince ?? at }
    : read;
}

/** The driver knows that the next stop is busy, and goes there all the same. */
export const keepingBusyStop = trip => ({
  ...trip,
  quietBeyondKm: Math.min(REMINDER_KM, forecastAtHalt(trip).km / 2),
});

/** The trip with nobody watching. It keeps how far along the legs its levels held, and no position. */
export const unwatched = (trip, since) => ({
  ...trip,
  ...UNWATCHED,
  phase: 'unwatched',
  since,
  position: null,
  offKm: 0,
});

/** The trip going on from a halt, or after being unwatched, with `levels` at `position` if that is known. */
export function continued(trip, { levels, position }, at) {
  const { goal } = trip.legs[0];
  const isAtHalt = trip.phase === 'arrived';
  const onward = isAtHalt
    ? {
        ...trip,
        legs: trip.legs.slice(1),
        stopsMade: trip.stopsMade + Number(isStation(goal)),
        left: isStation(goal) ? goal : null,
      }
    : trip;
  const placing = { isPlaced: isAtHalt || Boolean(position) };
  return placedAnew(
    revised(settingOut(settingOutWith(onward, levels, at, placing), at)),
    position,
  );
}

/** The trip without its next stop, along the road that was planned through it. It now buys only what it needs. */
export function skipped(trip, at) {
  const index = haltIndexOf(trip);
  const legs = [
    ...trip.legs.slice(0, index),
    joinLegs(trip.legs.slice(index, index + 2)),
    ...trip.legs.slice(index + 2),
  ];
  const onward = { ...trip, legs, left: haltOf(trip), targets: {} };
  return revised(settingOut(onward, at));
}

/** The trip with the station `goal` as its next stop, after the first `section` of the vias that are left. */
export function switched(trip, { goal, section = 0 }, at) {
  const halt = haltOf(trip);
  const others = trip.legs.filter(leg => leg.goal !== halt || !isStation(halt));
  const vias = others.filter(leg => leg.goal.kind === 'via').slice(0, section);
  const later = others
    .slice(others.indexOf(vias.at(-1)) + 1)
    .filter(leg => !goal.stationId || leg.goal.stationId !== goal.stationId);

  let from = { place: whereabouts(trip) };
  const legs = [...vias, { goal }, ...later].map(leg => {
    const isAsPlanned = trip.legs[trip.legs.indexOf(leg) - 1]?.goal === from;
    const linked = isAsPlanned
      ? leg
      : roughLeg(trip.terms, from.place, leg.goal);
    from = leg.goal;
    return linked;
  });
  const left = trip.phase === 'arrived' ? halt : trip.left;
  return placedAnew(
    revised(settingOut({ ...trip, legs, left }, at)),
    trip.position,
  );
}

const isAhead = trip => trip.phase === 'driving';

/** Whether a stop that is not the next one is of use now: that one is in trouble or full, or the car will arrive low. */
export function wantsOffers(trip) {
  if (trip.fullSince || troubleOf(trip)) return true;
  const forecast = isAhead(trip) && isPlaced(trip) && forecastAtRefill(trip);
  return (
    Boolean(forecast) && !isStation(forecast.goal) && isLow(trip, forecast)
  );
}

/** The gravest of the troubles that the driver is alerted to: passed, outOfReach or full. */
export const troubleOf = ({ troubles }) =>
  Object.keys(NO_TROUBLES).find(name => troubles[name]);

/** Works out every trouble afresh, and keeps the time at which each began. It follows every change of a trip. */
export function judged(trip, at) {
  const { troubles, fullSince, quietBeyondKm } = trip;
  const passed = isAhead(trip) && hasPassed(trip, haltIndexOf(trip));
  const isWatched = isAhead(trip) && !passed;
  const isQuiet = quietBeyondKm && forecastAtHalt(trip).km > quietBeyondKm;
  const since = (name, holds) => (holds ? (troubles[name] ?? at) : null);
  const next = {
    ...trip,
    troubles: {
      passed: since('passed', passed),
      outOfReach: since(
        'outOfReach',
        isWatched && isOutOfReach(trip, troubles.outOfReach),
      ),
      full: since('full', isWatched && fullSince && !isQuiet),
    },
  };
  return wantsOffers(next) ? next : { ...next, offers: null };
}

/** Whether the legs are no longer those that the server would plan. With no place to plan from, they stand. */
export const isOutOfDate = trip =>
  isPlaced(trip) &&
  !trip.troubles.passed &&
  (trip.revision !== trip.plannedRevision ||
    isOffRoad(trip) ||
    trip.legs.some(leg => !leg.isPlanned));

/** Changes whenever a reply that was asked for earlier no longer fits the trip. */
export const stageOf = trip =>
  trip && [trip.since, trip.phase, trip.revision, endsLeft(trip).length].join();

/** The vias that are left, then the destination. */
export const endsLeft = ({ legs }) =>
  legs.map(({ goal }) => goal).filter(goal => !isStation(goal));

/** Whether following the car could tell the driver anything. On a tank's last leg, with enough in it, it could not. */
export const needsTracking = trip =>
  isAhead(trip) &&
  (trip.legs.length > 1 || !('fuel' in trip.levels) || wantsOffers(trip));

/** The time after which a trip that has not been continued is forgotten. */
export function forgottenAt(trip) {
  const stays = endsLeft(trip).filter(isStay);
  const stayMin = stays.reduce((sum, goal) => sum + (goal.stayMin ?? 0), 0);
  const waitsFrom = trip.since + (isAhead(trip) ? WATCH_LIFETIME_MS : 0);
  return (
    waitsFrom +
    stayMin * MINUTE_MS +
    PATIENCE_MS[stays.length > 0 ? 'stay' : 'stop']
  );
}

/** Whether `position` is somewhere else than the halt at which the trip stands. */
export const hasLeftHalt = (trip, position) =>
  straightKm(position, haltOf(trip).place) > NEARBY_KM;

/** A trip that is not following the car gets one fix when the app opens. The car may have driven on by then, even to the next stay or the destination. */
export function sighted(trip, position, at) {
  if (needsTracking(trip)) return trip;
  const { length } = legsToStay(trip);
  const { goal } = trip.legs[length - 1];
  // A round trip's destination is also its start.
  const isDue = isStay(goal) || endsLeft(trip).length === 1;
  const isThere =
    isDue &&
    straightKm(position, goal.place) <= NEARBY_KM &&
    (trip.phase !== 'arrived' || hasLeftHalt(trip, position));
  if (isThere) return reached(trip, length - 1, at);
  if (isAhead(trip)) return moved(trip, position, 'approximate', at);
  const halt = haltOf(trip);
  const hasDrivenOn =
    trip.phase === 'arrived' &&
    isStation(halt) &&
    straightKm(position, halt.place) > WALKING_KM;
  if (!hasDrivenOn) return trip;
  // What was bought there, and what is left of it, only the driver knows.
  const levels = forecastAtHalt(trip).leaving;
  return unwatched(continued(trip, { levels }, at), trip.since);
}
