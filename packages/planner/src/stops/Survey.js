import { stopCostWon } from '#rules';
import { chordKm } from '../geometry/globe.js';
import { longestLegM } from '../trip/Car.js';
import { Candidate } from './Candidate.js';

// No road is shorter than the straight line, but a station may stand this far from its road.
const ATTACHMENT_SLACK_KM = 3;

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

export const mostTelling = reasons =>
  REASONS.findLast(reason => reasons.includes(reason)) ?? 'noStations';

/** One market's stations along one course: which can be the first stop, and at what cost. */
export class Survey {
  #trip;
  #course;
  /** Usable stations that even a straight line puts out of range. They are routed only on demand. */
  #unrouted = [];

  constructor(trip, course, market) {
    this.#trip = trip;
    this.#course = course;
    this.market = market;
    this.usable = [];

    const nearby = [];
    for (const index of course.stationsAlong(market.table)) {
      const stop = market.consider(index);
      if (typeof stop === 'string') continue;
      this.usable.push(stop);
      (this.#mayBeInRange(index) ? nearby : this.#unrouted).push(stop);
    }
    course.measure(nearby);
    this.eligible = nearby.filter(stop => this.#admit(stop));
  }

  #mayBeInRange(index) {
    const { originPoint, car } = this.#trip;
    const km = chordKm(this.market.table.columns.points, index, originPoint);
    return km <= longestLegM(car.start.km) / 1000 + ATTACHMENT_SLACK_KM;
  }

  #isInRange(stop) {
    return stop.routed && stop.toStopM <= longestLegM(this.#trip.car.start.km);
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
    const { unitPriceWon, chargeKw } = stop.offer;
    if (unitPriceWon !== null)
      stop.costWon =
        stopCostWon(amount, unitPriceWon, stop.detourM / 1000, economy) | 0;
    stop.delayTenths = stop.addedTenths;
    if (chargeKw) {
      const arrivalKm = Math.max(0, car.start.charge - stop.toStopM / 1000);
      const seconds = car.chargeSeconds(
        chargeKw,
        arrivalKm,
        arrivalKm + amount * economy,
      );
      stop.delayTenths += Math.round(seconds / 6) | 0;
    }
    return true;
  }

  /** Every station of the corridor that could be a later stop, routed. */
  laterStops() {
    if (this.#unrouted.length > 0)
      this.#course.measure(this.#unrouted.splice(0));
    return this.usable.filter(stop => stop.routed && !this.#addsTooMuch(stop));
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
      if (this.#mayBeInRange(index))
        nearby.push({
          shortfall,
          stop: new Candidate(this.market, index, null, 0),
        });
    }
    this.#course.measure(nearby.map(({ stop }) => stop));
    const inRange = nearby.filter(({ stop }) => this.#isInRange(stop));
    if (inRange.length > 0)
      return mostTelling(inRange.map(({ shortfall }) => shortfall));
    return this.usable.length > 0 ? 'range' : mostTelling(shortfalls);
  }
}
