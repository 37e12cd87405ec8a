import { firstOf } from '../lists.js';
import { longestLegM } from '../trip/Car.js';
import { byChoiceRule } from '../stops/Candidate.js';
import { finishesTrip, legAfterM } from '../stops/firstStop.js';
import { promisingAsLast, searchByPosition } from './byPosition.js';
import { searchByRoad } from './byRoad.js';
import { leavesAtM } from './Link.js';

/** A chain found by position may fail once routed. Each new try keeps this share of a full leg in hand. */
const MARGIN_BY_TRY = [0, 0, 0, 0, 0.02, 0.05];

const FIRST_BATCH = 256;

/** A stop as the car makes it: `arrival` and `leaving` are Reserves, the rest count from the start. */
function visit({ car }, stop, atM, arriveS, arrival, leaving) {
  const chargeS = car.chargeSeconds(stop.offer, arrival.charge, leaving.charge);
  return {
    stop,
    atM,
    arriveS,
    chargeS,
    leaveS: arriveS + chargeS,
    arrival,
    leaving,
  };
}

export function firstVisit(trip, stop) {
  const arrival = trip.car.start.afterDriving(stop.toStopM / 1000);
  const leaving = trip.car.leavingFirstStop(stop.market.kind, arrival);
  return visit(trip, stop, stop.toStopM, stop.toStopS, arrival, leaving);
}

/** Routes each leg up to a Link: `{ visits, legs }`, or the stop that `failed` the rules. */
function drive(trip, course, first, { furtherStops: stops, finishes, score }) {
  const visits = [first];
  const legs = [];
  for (const stop of stops) {
    const from = visits.at(-1);
    const leg = course.leg(from.stop.spot, stop.spot);
    const legM = Math.round(leg?.metres ?? Infinity);
    if (legM > longestLegM(from.leaving.km)) return { failed: stop };
    const arriveS = from.leaveS + leg.seconds;
    if (!stop.market.isOpen(stop.index, trip.timeAfter(arriveS)))
      return { failed: stop };

    const arrival = from.leaving.afterDriving(legM / 1000);
    const leaving = trip.car.filledToTarget(stop.market.kind, arrival);
    visits.push(visit(trip, stop, from.atM + legM, arriveS, arrival, leaving));
    legs.push(leg);
  }
  const last = visits.at(-1);
  if (finishes && last.stop.onwardM > longestLegM(last.leaving.km))
    return { failed: last.stop };
  return { visits, legs, finishes, score };
}

const stopCount = chain => (chain.finishes ? chain.visits.length : Infinity);

/** The chain after `stop`, every leg of it routed and within the rules. */
function chainAfter(trip, course, stop, pool) {
  const first = firstVisit(trip, stop);
  if (finishesTrip(trip, stop))
    return { visits: [first], legs: [], finishes: true };
  const { stores, refillKind } = trip.car;
  let stops = pool;
  for (const share of MARGIN_BY_TRY) {
    const marginM = share * longestLegM(stores[refillKind].targetKm);
    const last = searchByPosition(trip, course, first, stops, marginM);
    if (!last) break;
    const chain = drive(trip, course, first, last);
    if (!chain.failed) return chain;
    stops = stops.filter(each => each !== chain.failed);
  }
  return drive(trip, course, first, searchByRoad(trip, course, first, pool));
}

/**
 * The best chain of exactly one further stop, if there is one. That is the usual case, and it is
 * settled without routing the whole corridor: stations are taken in growing batches until no other could cost less.
 */
function chainOfOneAfter(trip, course, stop, survey) {
  const first = firstVisit(trip, stop);
  const promising = promisingAsLast(trip, first, survey.usable);
  for (let size = FIRST_BATCH; ; size *= 2) {
    const pool = survey.laterStops(
      promising.slice(0, size).map(each => each.stop),
    );
    const toBeat = promising[size]?.leastScore ?? Infinity;
    const found = searchByPosition(trip, course, first, pool);
    if (found?.stopCount === 2 && found.score < toBeat) {
      const chain = chainAfter(trip, course, stop, pool);
      if (stopCount(chain) === 2 && chain.score < toBeat) return chain;
    }
    if (size >= promising.length) return null;
  }
}

/** The eligible stops after which, by position, the trip needs the fewest stops, if that is under `limit` in all. */
function stopsNeedingFewest(trip, course, eligible, pool, limit) {
  const { stores, refillKind } = trip.car;
  const legM = longestLegM(stores[refillKind].targetKm);
  const reachM = stop => leavesAtM(course, stop) + legAfterM(trip, stop);

  // With `count` stops in all, the first must reach this far along the route.
  let mustReachM = course.directM;
  for (let count = 1; count < limit; count++) {
    const able = eligible.filter(stop => reachM(stop) >= mustReachM);
    if (able.length > 0) return able;

    let earliestM = mustReachM;
    for (const stop of pool) {
      if (leavesAtM(course, stop) + legM >= mustReachM)
        earliestM = Math.min(earliestM, stop.toStopM);
    }
    if (earliestM === mustReachM) break;
    mustReachM = earliestM;
  }
  return [];
}

/** A first stop after which the trip takes under `limit` stops in all: the cheapest, or else the safest. */
function firstStopNeedingFewer(trip, course, eligible, pool, limit) {
  const able = stopsNeedingFewest(trip, course, eligible, pool, limit);
  const slackM = stop => legAfterM(trip, stop) - stop.onwardM;
  // Positions can miss a way through, so before a gap is named the safest stop of all is routed.
  const safest = firstOf(
    limit === Infinity ? eligible : able,
    (a, b) => slackM(b) - slackM(a),
  );
  for (const stop of new Set(
    [firstOf(able, byChoiceRule), safest].filter(Boolean),
  )) {
    const chain = chainAfter(trip, course, stop, pool);
    if (stopCount(chain) < limit)
      return { stop, furtherStopCount: chain.legs.length };
  }
  return null;
}

/** From the last stop that the car can reach to the next one that it could use, along the route. */
function gapAfter(course, { stop, leaving }, pool) {
  const reachM = leavesAtM(course, stop) + longestLegM(leaving.km);
  const toM = pool.reduce(
    (nearest, { toStopM }) =>
      toStopM > reachM ? Math.min(nearest, toStopM) : nearest,
    course.directM,
  );
  return { fromM: Math.min(stop.toStopM, toM), toM };
}

/**
 * The rest of the trip after the selected stop: `{ visits, legs, finishes }`, with the first stop
 * that needs `fewer` stops if there is one, and a `gap` when no first stop can finish the trip.
 */
export function planOnward(trip, course, { stop, survey }) {
  if (finishesTrip(trip, stop)) return chainAfter(trip, course, stop, []);

  const markets = trip.markets[trip.car.refillKind];
  let pool = [];
  let chain = chainOfOneAfter(
    trip,
    course,
    stop,
    trip.survey(course, markets[0]),
  );
  for (const market of markets) {
    if (chain?.finishes) break;
    pool = pool.concat(trip.survey(course, market).laterStops());
    chain = chainAfter(trip, course, stop, pool);
  }
  const fewer = firstStopNeedingFewer(
    trip,
    course,
    survey.eligible,
    pool,
    stopCount(chain),
  );
  const gap =
    chain.finishes || fewer
      ? null
      : gapAfter(course, chain.visits.at(-1), pool);
  return { ...chain, fewer, gap };
}
