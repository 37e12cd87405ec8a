import { compareIds } from '../stops/Candidate.js';
import { longestLegM } from '../trip/Car.js';

// Among chains of equally few stops: the fewest slow fallbacks, the fewest unknown prices, the cheapest.
const UNKNOWN_PRICE_PENALTY = 1e8;
const FALLBACK_PENALTY = 1e11;

/**
 * A stop's position along the route is measured by road: the car arrives at `toStopM`, and leaves
 * from here. The leg between two stops is the difference, which is exact wherever it runs along
 * the direct route.
 */
export const leavesAtM = (course, stop) => course.directM - stop.onwardM;

export const scoreOf = ({ unitPriceWon }, amount) =>
  unitPriceWon === null ? UNKNOWN_PRICE_PENALTY : amount * unitPriceWon;

export const byStopsThenScore = (a, b) =>
  a.stopCount - b.stopCount ||
  a.score - b.score ||
  a.stop.addedTenths - b.stop.addedTenths ||
  compareIds(a.stop, b.stop);

/** One way to leave a stop: the chain up to it, and the car's state on leaving. */
export class Link {
  #trip;
  #course;

  /** The link of a first stop is made from its visit alone. */
  constructor(
    trip,
    course,
    { stop, leaving, leaveS },
    previous = null,
    score = 0,
  ) {
    this.#trip = trip;
    this.#course = course;
    this.previous = previous;
    this.stop = stop;
    this.leaving = leaving;
    this.leaveS = leaveS;
    this.score = score;
    this.stopCount = (previous?.stopCount ?? 0) + 1;
    this.longestLegM = longestLegM(leaving.km);
    this.atM = leavesAtM(course, stop);
    this.reachM = this.atM + this.longestLegM;
    this.finishes = stop.onwardM <= this.longestLegM;
  }

  /** The next stop buys what the car burns past this position. */
  get fullAtM() {
    const { stores, refillKind, isHybrid } = this.#trip.car;
    const shortKm = stores[refillKind].targetKm - this.leaving[refillKind];
    return this.atM + 1000 * ((isHybrid ? this.leaving.charge : 0) - shortKm);
  }

  /** The stops after the first, up to this one. */
  get furtherStops() {
    return this.previous ? [...this.previous.furtherStops, this.stop] : [];
  }

  /** The link to `stop` over a leg of this length and time, or null if it would be closed or of no use. */
  to(stop, legM, legS) {
    const trip = this.#trip;
    const { car } = trip;
    const { market, offer } = stop;
    const arriveS = this.leaveS + legS;
    const arrival = this.leaving.afterDriving(legM / 1000);
    const leaving = car.filledToTarget(market.kind, arrival);
    const amount = car.amountBetween(market.kind, arrival, leaving);
    if (amount <= 0 || !market.isOpen(stop.index, trip.timeAfter(arriveS)))
      return null;

    const leaveS =
      arriveS + car.chargeSeconds(offer, arrival.charge, leaving.charge);
    const burned = stop.detourM / 1000 / car.stores[market.kind].economy;
    const isFallback = market !== trip.markets[market.kind][0];
    const score =
      this.score +
      scoreOf(offer, amount + burned) +
      (isFallback ? FALLBACK_PENALTY : 0);
    return new Link(trip, this.#course, { stop, leaving, leaveS }, this, score);
  }
}
