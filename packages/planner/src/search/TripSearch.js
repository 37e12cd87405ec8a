import { USABLE_RANGE_SHARE } from '#rules';
import { firstFew, firstOf } from '../lists.js';
import { findBackup } from '../stops/backup.js';
import { Itinerary } from '../trip/Itinerary.js';
import { LaterStops } from './LaterStops.js';
import {
  comesAfter,
  estimateLegs,
  metresByPosition,
  routeLegs,
} from './legs.js';
import { byFarthest, wholePctFrom } from './Waypoint.js';
import { FLAW, rankOf } from './Weights.js';

/** A trip is taken once it comes this near to its estimate for each stop, or after this many estimates. */
const NEAR_ENOUGH = { won: 25, seconds: 10 };
const MOST_ROUNDS = 4;
const FIRSTS_ROUTED = 8;

const byWeight = (a, b) => (a.weight > b.weight) - (a.weight < b.weight);

/** Before a gap is named, the legs from this many of the farthest stops are routed, since positions miss side roads. */
const STOPS_TRIED_AT_GAP = 6;

/**
 * The search for a trip's stops and amounts: the gas station problem (Khuller, Malekian and Mestre)
 * with a charging curve. Working back from the destination, it weighs each waypoint for every whole
 * percent that the car could leave it with. Legs are first estimated by position, and backups
 * assumed. The best trip is then driven, which routes its legs and finds its backups, and the
 * waypoints are weighed again if that changed the answer.
 */
export class TripSearch {
  #context;
  #laterStops;
  #later;
  /** The waypoints at or before this `toStopM` must be weighed again. */
  #staleUpToM = Infinity;
  /** The leg that the last `#weightOnward` chose. */
  #leg = null;

  /** `context` is `{ trip, course, weights }`, and `laterStops()` gives the Candidates that may follow the first stop. */
  constructor(context, laterStops) {
    this.#context = context;
    this.#laterStops = laterStops;
  }

  /** Made on first need, since most trips end after one stop. */
  get later() {
    if (!this.#later) {
      this.#later = new LaterStops(this.#context, this.#laterStops());
      if (this.#later.isExact)
        for (const waypoint of this.#later.waypoints) this.#learn(waypoint);
    }
    return this.#later;
  }

  #legsFrom(from) {
    return (from.legs ??= estimateLegs(
      this.#context,
      from,
      this.later.waypoints,
    ));
  }

  #markStale({ stop, isFirst }) {
    this.#staleUpToM = Math.max(this.#staleUpToM, isFirst ? 0 : stop.toStopM);
  }

  #route(from) {
    if (from.isRouted) return;
    from.legs = routeLegs(this.#context, from, this.#legsFrom(from));
    from.isRouted = true;
    this.#markStale(from);
  }

  #findBackup(waypoint) {
    if (waypoint.backup !== undefined || !waypoint.offer.charger) return;
    const { trip, course } = this.#context;
    waypoint.backup = findBackup(
      course,
      waypoint,
      trip.timeAfter(waypoint.aboutS),
    );
    waypoint.backupPct =
      trip.car.pctOfMetres(waypoint.backup?.metres ?? Infinity) /
      USABLE_RANGE_SHARE;
    this.#markStale(waypoint);
  }

  #learn(waypoint) {
    this.#route(waypoint);
    this.#findBackup(waypoint);
  }

  /** The legs from a waypoint that could beat `toBeat`. */
  #promisingLegs(from, toBeat) {
    return this.#legsFrom(from).filter(
      ({ to, weight }) => !to.isClosed && weight + to.leastWeight < toBeat,
    );
  }

  /** The least weight by one of `legs` on to the destination, with `rangePct` in the car. */
  #weightOnward(legs, rangePct) {
    const { weights } = this.#context;
    const floorPct = weights.floorPct(rangePct);
    let least = Infinity;
    for (let at = 0; at < legs.length; at++) {
      const leg = legs[at];
      const pct = rangePct - leg.usedPct;
      if (pct < floorPct) break;
      if (leg.weight + leg.to.leastWeight >= least) continue;
      const weight =
        leg.weight + weights.ofArrival(pct) + leg.to.weightFrom(pct);
      if (weight < least) {
        least = weight;
        this.#leg = leg;
      }
    }
    return least;
  }

  #weigh(waypoint) {
    const { capPct } = waypoint.store;
    waypoint.finishWeight = waypoint.lastStopWeight(0);
    const legs = this.#promisingLegs(waypoint, waypoint.finishWeight);
    const byPct = (waypoint.weightByLeavePct ??= new Float64Array(101));
    byPct.fill(Infinity);
    let leastOnward =
      waypoint.finishWeight - waypoint.fillWeight(waypoint.lastLeavePct(0));
    for (let pct = 1; pct <= 100 && legs.length > 0; pct++) {
      if (pct > capPct && leastOnward < FLAW.pastCap) break;
      const onward = this.#weightOnward(legs, pct);
      byPct[pct] = waypoint.leaveWeight(pct) + onward;
      leastOnward = Math.min(
        leastOnward,
        byPct[pct] - waypoint.fillWeight(pct),
      );
    }
    for (let pct = 99; pct >= 0; pct--)
      byPct[pct] = Math.min(byPct[pct], byPct[pct + 1]);
    waypoint.leastWeight = waypoint.stopWeight + leastOnward;
  }

  /** Gives whether anything had changed. */
  #refresh() {
    const { waypoints } = this.later;
    if (this.#staleUpToM < 0) return false;
    for (let at = waypoints.length - 1; at >= 0; at--) {
      if (waypoints[at].stop.toStopM <= this.#staleUpToM)
        this.#weigh(waypoints[at]);
    }
    this.#staleUpToM = -1;
    return true;
  }

  /** The best way on from a waypoint, leaving with `leastPct` or more: `{ leavePct, leg, weight }`. The last stop has no leg. */
  #bestMove(from, leastPct) {
    const move = {
      leavePct: from.lastLeavePct(leastPct),
      leg: null,
      weight: from.lastStopWeight(leastPct),
    };
    const legs = this.#promisingLegs(
      from,
      move.weight - from.fillWeight(leastPct),
    );
    // Further stops are reached on whole percents, or on just the target's amount.
    let firstPct = leastPct;
    if (!from.isFirst) firstPct = wholePctFrom(leastPct);
    else if (!from.store.targetPct)
      firstPct = wholePctFrom(from.leastLeavePct(from.arrivePct));
    for (
      let pct = firstPct;
      pct <= 100 && legs.length > 0;
      pct = Math.floor(pct) + 1
    ) {
      if (from.leaveWeight(pct) >= move.weight) break;
      const weight =
        from.leaveWeight(pct) + this.#weightOnward(legs, from.rangePct(pct));
      if (weight < move.weight)
        Object.assign(move, { leavePct: pct, leg: this.#leg, weight });
    }
    return move;
  }

  /** The estimated weight of the best trip from a first stop. */
  estimate(first) {
    if (this.later.isExact) this.#learn(first);
    this.#refresh();
    first.estimatedWeight =
      first.startWeight + this.#bestMove(first, first.leastPct).weight;
    return first.estimatedWeight;
  }

  /** Whether, by estimate, a trip from a first stop can have `rank` or a better one. */
  reaches(first, rank) {
    if (rankOf(first.onlyStopWeight) <= rank) return true;
    if (this.later.isExact) return rankOf(this.estimate(first)) <= rank;
    this.#refresh();
    const { course, trip, weights } = this.#context;
    const start = first.startWeight + first.fillWeight(first.arrivePct);
    // Thousands are asked, so no legs are made: the nearest few waypoints of that rank settle it.
    return [first.store.capPct, 100].some(leavePct => {
      const rangePct = first.rangePct(leavePct);
      const sofar = start + weights.ofLeavingPast(first.store.capPct, leavePct);
      if (rankOf(sofar) > rank) return false;
      return this.later.waypoints.some(to => {
        if (to.isClosed || rankOf(sofar + to.leastWeight) > rank) return false;
        const pct =
          rangePct -
          trip.car.pctOfMetres(metresByPosition(course, first.stop, to.stop));
        return (
          pct >= weights.floorPct(rangePct) &&
          comesAfter(first.stop, to.stop) &&
          rankOf(sofar + weights.ofArrival(pct) + to.weightFrom(pct)) <= rank
        );
      });
    });
  }

  /** Follows the estimates from a first stop on routed legs: `{ itinerary, weight }`, whose weight is Infinity at a dead end. */
  #drive(first, findsBackups) {
    const { trip, course, weights } = this.#context;
    const itinerary = new Itinerary(trip, course);
    let weight = first.driveWeight;
    let leg = {
      to: first,
      metres: first.stop.toStopM,
      seconds: first.stop.toStopS,
    };
    let [pct, leastPct] = [first.arrivePct, first.leastPct];
    for (;;) {
      const from = leg.to;
      if (findsBackups) this.#findBackup(from);
      let move = this.#bestMove(from, leastPct);
      if (move.leg && !from.isRouted) {
        this.#route(from);
        move = this.#bestMove(from, leastPct);
      }
      if (move.weight === Infinity) return { weight: Infinity };
      itinerary.add(from, leg, move.leavePct);
      weight += from.arriveWeight(pct);
      if (!move.leg) {
        itinerary.end(!from.endsTrip);
        return { itinerary, weight: weight + move.weight };
      }

      ({ leg } = move);
      const { market, index } = leg.to.stop;
      if (!market.isOpen(index, itinerary.timeAfter(leg.seconds))) {
        leg.to.isClosed = true;
        this.#markStale(leg.to);
        return { weight: Infinity };
      }
      pct = from.rangePct(move.leavePct) - leg.usedPct;
      leastPct = leg.to.leastLeavePct(pct);
      weight +=
        from.leaveWeight(move.leavePct) + leg.weight + weights.ofArrival(pct);
    }
  }

  /** Routes the legs from the likeliest first stops. One on a parallel road may be better than its position says. */
  #routeLikeliest(rivals) {
    for (const rival of rivals) rival.weight = this.estimate(rival.first);
    for (const rival of firstFew(rivals, FIRSTS_ROUTED, byWeight)) {
      this.#route(rival.first);
      rival.weight = -Infinity;
    }
  }

  #bestByEstimates(firsts, findsBackups) {
    const { perSecond } = this.#context.weights;
    const nearEnough = this.later.isExact
      ? 1e-3
      : Math.max(NEAR_ENOUGH.won, NEAR_ENOUGH.seconds * perSecond);
    const rivals = firsts.map(first => ({ first, weight: -Infinity }));
    if (!this.#context.trip.car.hasTarget && firsts.length > 1)
      this.#routeLikeliest(rivals);
    let best = { weight: Infinity };
    for (let round = 1; ; round++) {
      // What is learnt seldom lightens a trip, so a rival that was already heavier is not weighed again.
      let lightest = { weight: Infinity };
      for (const rival of rivals.sort(byWeight)) {
        if (rival.weight >= lightest.weight) break;
        rival.weight = this.estimate(rival.first);
        if (rival.weight < lightest.weight) lightest = rival;
      }
      if (lightest.weight >= best.weight) return best;
      const driven = this.#drive(lightest.first, findsBackups);
      if (driven.weight < best.weight) best = driven;
      const isOfEstimatedRank = rankOf(best.weight) <= rankOf(lightest.weight);
      const stopCount = best.itinerary?.visits.length ?? 0;
      if (
        best.weight <= lightest.weight + nearEnough * stopCount ||
        (round >= MOST_ROUNDS && isOfEstimatedRank) ||
        !this.#refresh()
      )
        return best;
    }
  }

  /** The waypoints that a car can get to from `firsts`, these included. */
  #reachableFrom(firsts) {
    const reached = new Set(firsts);
    for (const from of reached) {
      const rangePct = from.rangePct(100);
      const mostPct = rangePct - this.#context.weights.floorPct(rangePct);
      for (const { to, usedPct } of this.#legsFrom(from)) {
        if (usedPct > mostPct) break;
        if (!to.isClosed) reached.add(to);
      }
    }
    return [...reached];
  }

  /** A first stop as the trip's only one: `{ itinerary, weight }`. */
  onlyStop(first) {
    const { trip, course } = this.#context;
    const { toStopM: metres, toStopS: seconds } = first.stop;
    const itinerary = new Itinerary(trip, course);
    itinerary.add(
      first,
      { metres, seconds },
      first.lastLeavePct(first.leastPct),
    );
    const weight = first.onlyStopWeight;
    itinerary.end(weight < Infinity);
    return { itinerary, weight };
  }

  /**
   * The best trip that starts with one of `firsts`: `{ itinerary, weight }`. Its weight is Infinity if none
   * can finish. Backups take a search each, so a trip that is only compared assumes those not yet known.
   */
  bestTrip(firsts, { findsBackups = false } = {}) {
    for (;;) {
      const best = this.#bestByEstimates(firsts, findsBackups);
      if (best.weight < Infinity) return best;
      const unrouted = firstFew(
        this.#reachableFrom(firsts),
        STOPS_TRIED_AT_GAP,
        byFarthest,
      ).filter(waypoint => !waypoint.isRouted);
      if (unrouted.length === 0) return best;
      for (const waypoint of unrouted) this.#route(waypoint);
    }
  }

  /** Where no trip can finish: the best one to the farthest stop that the car can get to. */
  farthestTrip(firsts) {
    const tried = new Set();
    for (;;) {
      const last = firstOf(
        this.#reachableFrom(firsts).filter(waypoint => !tried.has(waypoint)),
        byFarthest,
      );
      tried.add(last);
      last.endsTrip = true;
      this.#markStale(last);
      const { itinerary } = this.#bestByEstimates(
        last.isFirst ? [last] : firsts,
      );
      last.endsTrip = false;
      this.#markStale(last);
      if (itinerary) return { itinerary, weight: Infinity };
    }
  }

  /** Finds the backups of a trip that was not driven by the search. */
  findBackups({ visits }) {
    for (const { waypoint } of visits) this.#findBackup(waypoint);
  }
}
