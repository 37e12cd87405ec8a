import { afterDriving, stopCostWon } from '#rules';
import { STOP_S } from '../search/Weights.js';
import { totalKm } from './Car.js';

/** The cost of buying `amount` at a stop, detour included, with its parts. All are null when the price is unknown. */
export function stopCost({ stop, offer, store }, amount) {
  if (offer.unitPriceWon === null)
    return { costWon: null, purchaseWon: null, detourWon: null };
  const costWon = stopCostWon(
    amount,
    offer.unitPriceWon,
    stop.detourM / 1000,
    store.economy,
  );
  const purchaseWon = stopCostWon(amount, offer.unitPriceWon, 0, store.economy);
  return { costWon, purchaseWon, detourWon: costWon - purchaseWon };
}

/** A trip as the car makes it: its visits in order, and what they add up to. */
export class Itinerary {
  #trip;
  #course;
  #tollWon;
  visits = [];
  /** The km in each store, after the last visit and then at the destination. */
  range;
  metres = 0;
  driveS = 0;
  chargeS = 0;
  /** Driving, charging, waiting and the stops themselves. */
  seconds = 0;
  /** All purchases; null if a price is unknown. */
  purchaseWon = 0;
  /** The least range at any arrival that must keep the reserve, as a share of the main store. */
  lowestPct = Infinity;
  finishes = false;

  constructor(trip, course) {
    this.#trip = trip;
    this.#course = course;
    this.range = trip.car.start;
  }

  get #rangePct() {
    return this.#trip.car.pctOfMetres(1000 * totalKm(this.range));
  }

  #drive({ metres, seconds }) {
    this.range = afterDriving(this.range, metres / 1000);
    this.metres += metres;
    this.driveS += seconds;
    this.seconds += seconds;
  }

  /** Drives a leg to a waypoint, and fills to the level that the search chose. */
  add(waypoint, leg, leavePct) {
    this.#drive(leg);
    const { kind, kmPerPct, unitsPerPct } = waypoint.store;
    const arrival = this.range;
    // After the first stop the search counts a plug-in hybrid's battery in with its tank.
    const boughtPct =
      leavePct -
      (waypoint.isFirst ? arrival[kind] : totalKm(arrival)) / kmPerPct;
    const fromPct = arrival[kind] / kmPerPct;
    const buyAmount = boughtPct * unitsPerPct;
    const amount = (waypoint.isFirst && waypoint.store.amount) || buyAmount;
    const arrivePct = this.#rangePct;
    if (!waypoint.isFirst || !this.#trip.car.hasTarget)
      this.lowestPct = Math.min(this.lowestPct, arrivePct);
    const visit = {
      waypoint,
      atM: this.metres,
      arriveS: this.seconds,
      waitS: waypoint.waitS(this.seconds),
      chargeS: waypoint.offer.chargeSeconds(fromPct, fromPct + boughtPct),
      amount,
      cost: stopCost(waypoint, amount),
      buyAmount,
      buyWon: stopCost(waypoint, buyAmount).purchaseWon,
      arrival,
      arrivePct,
      leaving: { ...arrival, [kind]: arrival[kind] + boughtPct * kmPerPct },
    };
    this.visits.push(visit);
    this.range = visit.leaving;
    this.chargeS += visit.chargeS;
    this.seconds += visit.waitS + visit.chargeS + STOP_S;
    this.purchaseWon =
      visit.buyWon === null || this.purchaseWon === null
        ? null
        : this.purchaseWon + visit.buyWon;
  }

  /** The time at which a leg of `seconds` from the last visit ends. */
  timeAfter(seconds) {
    return this.#trip.timeAfter(this.seconds + seconds);
  }

  /** Drives the last leg, whether or not the car has the range for it. */
  end(finishes) {
    const stop = this.visits.at(-1)?.waypoint.stop;
    this.#drive({
      metres: stop?.onwardM ?? this.#course.directM,
      seconds: stop?.onwardS ?? this.#course.directS,
    });
    this.finishes = finishes;
    if (finishes) this.lowestPct = Math.min(this.lowestPct, this.#rangePct);
    return this;
  }

  get keepsReserve() {
    return this.lowestPct >= this.#trip.reservePct - 1e-6;
  }

  get stops() {
    return this.visits.map(({ waypoint }) => waypoint.stop);
  }

  get tollWon() {
    return (this.#tollWon ??=
      this.visits.length === 1
        ? this.visits[0].waypoint.stop.tollWon
        : this.#course.tollWon(this.stops));
  }

  /** Purchases and tolls; null if a price is unknown or the trip cannot be finished. */
  get tripWon() {
    return this.finishes && this.purchaseWon !== null
      ? this.purchaseWon + this.tollWon
      : null;
  }
}
