import { firstOf } from '../lists.js';
import { longestLegM } from '../trip/Car.js';
import { byChoiceRule } from './Candidate.js';
import { leavesAtM, promisingAsLast, searchChain } from './chainSearch.js';
import { finishesTrip, legAfterM } from './firstStop.js';

/** After this many chains fail on the real roads, the search keeps a growing margin on each leg. */
const TRIES_WITHOUT_MARGIN = 4;
const FIRST_MARGIN_M = 250;

const FIRST_BATCH = 256;

/** A stop as the car makes it: `arrival` and `leaving` are Reserves, the rest count from the start. */
function visit({ car }, stop, atM, arriveS, arrival, leaving) {
  const { chargeKw } = stop.offer;
  const chargeS = chargeKw
    ? car.chargeSeconds(chargeKw, arrival.charge, leaving.charge)
    : 0;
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

/** Routes each leg of a chain: `{ visits, legs }`, or the stop that `failed` the rules. */
function drive(trip, course, first, { stops, finishes, score }) {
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
  if (
    finishes &&
    stops.length > 0 &&
    last.stop.onwardM > longestLegM(last.leaving.km)
  )
    return { failed: last.stop };
  return { visits, legs, finishes, score };
}

/** The chain after `stop`, every leg of it routed and within the rules. */
function chainAfter(trip, course, stop, pool) {
  const first = firstVisit(trip, stop);
  if (finishesTrip(trip, stop))
    return { visits: [first], legs: [], finishes: true };
  let stops = pool;
  for (let tries = 0; ; tries++) {
    const marginM =
      tries < TRIES_WITHOUT_MARGIN
        ? 0
        : FIRST_MARGIN_M * 2 ** (tries - TRIES_WITHOUT_MARGIN);
    const chain = drive(
      trip,
      course,
      first,
      searchChain(trip, course, first, stops, { marginM, bridgeGaps: true }),
    );
    if (!chain.failed) return chain;
    stops = stops.filter(each => each !== chain.failed);
  }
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
    const found = searchChain(trip, course, first, pool);
    if (found.stops.length === 1 && found.score < toBeat) {
      const chain = chainAfter(trip, course, stop, pool);
      if (chain.legs.length === 1 && chain.score < toBeat) return chain;
    }
    if (size >= promising.length) return null;
  }
}

const stopCount = chain => (chain.finishes ? chain.visits.length : Infinity);

/** The cheapest eligible stop after which the trip needs the fewest stops, if that is under `limit` in all. */
function firstStopNeedingFewer(trip, course, eligible, pool, limit) {
  const { stores, refillKind } = trip.car;
  const legM = longestLegM(stores[refillKind].targetKm);
  const reachM = stop => leavesAtM(course, stop) + legAfterM(trip, stop);

  // With `count` stops in all, the first must reach this far along the route.
  let mustReachM = course.directM;
  for (let count = 1; count < limit; count++) {
    const able = eligible.filter(stop => reachM(stop) >= mustReachM);
    const farthest = firstOf(able, (a, b) => reachM(b) - reachM(a));
    for (const stop of new Set(
      farthest && [firstOf(able, byChoiceRule), farthest],
    )) {
      const chain = chainAfter(trip, course, stop, pool);
      if (stopCount(chain) < limit)
        return { stop, furtherStopCount: chain.legs.length };
    }

    let earliestM = mustReachM;
    for (const stop of pool) {
      if (leavesAtM(course, stop) + legM >= mustReachM)
        earliestM = Math.min(earliestM, stop.toStopM);
    }
    if (earliestM === mustReachM) break;
    mustReachM = earliestM;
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
