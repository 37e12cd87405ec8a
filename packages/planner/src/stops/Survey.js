import { stopCostWon } from '#rules';
import { longestLegM } from '../trip/Car.js';
import { Candidate } from './Candidate.js';

/** Reasons for having no stop, from the least telling to the most. */
const REASONS = [
  'noStations',
  'connector',
  'filters',
  'stale',
  'allBusy',
  'closed',
  'maxAddedMin',
];

const mostTelling = reasons =>
  REASONS.findLast(reason => reasons.includes(reason)) ?? 'noStations';

/** One market's stations along one course: which can be the first stop, and at what cost. */
export class Survey {
  #trip;
  #course;
  #rangeM;

  constructor(trip, course, market) {
    this.#trip = trip;
    this.#course = course;
    this.#rangeM = longestLegM(trip.car.start.km);
    this.market = market;
    this.usable = [];

    // Those that even a straight line puts out of range are routed only if a further stop needs them.
    const nearby = [];
    for (const index of course.stationsAlong(market.table)) {
      const stop = market.consider(index);
      if (typeof stop === 'string') continue;
      this.usable.push(stop);
      if (this.#mayBeInRange(stop)) nearby.push(stop);
    }
    course.measure(nearby, this.#rangeM);
    this.eligible = nearby.filter(stop => this.#admit(stop));
  }

  #mayBeInRange(stop) {
    return 1000 * stop.leastKmTo(this.#trip.originPoint) <= this.#rangeM;
  }

  #isInRange(stop) {
    return stop.reachable && stop.toStopM <= this.#rangeM;
  }

  #addsTooMuch(stop) {
    return stop.addedTenths / 10 > this.#trip.maxAddedMin;
  }

  #barrierTo(stop) {
    if (!this.#isInRange(stop)) return 'range';
    if (!this.market.isOpen(stop.index, this.#trip.timeAfter(stop.toStopS)))
      return 'closed';
    return this.#addsTooMuch(stop) ? 'maxAddedMin' : null;
  }

  #admit(stop) {
    stop.barredBy = this.#barrierTo(stop);
    if (stop.barredBy) return false;

    const { car } = this.#trip;
    const { amount, economy } = car.stores[this.market.kind];
    const { unitPriceWon } = stop.offer;
    if (unitPriceWon !== null)
      stop.costWon =
        stopCostWon(amount, unitPriceWon, stop.detourM / 1000, economy) | 0;
    const batteryKm = Math.max(0, car.start.charge - stop.toStopM / 1000);
    const chargeS = car.chargeSeconds(
      stop.offer,
      batteryKm,
      batteryKm + amount * economy,
    );
    stop.delayTenths = stop.addedTenths + (Math.round(chargeS / 6) | 0);
    return true;
  }

  /** Routes `stops`, and gives those that could come after the first stop. */
  laterStops(stops = this.usable) {
    const unrouted = stops.filter(stop => stop.reachable === null);
    if (unrouted.length > 0) this.#course.measure(unrouted);
    return stops.filter(stop => stop.reachable && !this.#addsTooMuch(stop));
  }

  /** With nothing eligible: what stopped the stations in range, or else that none is in range. */
  reasonForNone() {
    const barriers = this.usable.map(stop => stop.barredBy);
    if (barriers.some(barrier => barrier !== 'range'))
      return mostTelling(barriers);

    const shortfalls = [];
    const nearby = [];
    for (const index of this.#course.stationsAlong(this.market.table)) {
      const shortfall = this.market.consider(index);
      if (typeof shortfall !== 'string' || shortfall === 'noStations') continue;
      shortfalls.push(shortfall);
      const stop = new Candidate(this.market, index, null, 0);
      if (this.#mayBeInRange(stop)) nearby.push({ shortfall, stop });
    }
    this.#course.measure(nearby.map(({ stop }) => stop));
    const inRange = nearby.filter(({ stop }) => this.#isInRange(stop));
    if (inRange.length > 0)
      return mostTelling(inRange.map(({ shortfall }) => shortfall));
    return this.usable.length > 0 ? 'range' : mostTelling(shortfalls);
  }
}
