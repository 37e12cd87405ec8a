import { Candidate } from './Candidate.js';
import { CROWD, withoutOutclassed } from './outclassed.js';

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

/** One market's stations along one course, and which of them are eligible as the first stop. */
export class Survey {
  #trip;
  #course;
  #rangeM;
  #best;
  #later;

  constructor(trip, course, market) {
    this.#trip = trip;
    this.#course = course;
    this.#rangeM = trip.car.firstLegM;
    this.market = market;
    this.usable = [];

    // Those that even a straight line puts out of range are routed only if a further stop needs them.
    const nearby = [];
    for (const index of course.stationsAlong(market.table)) {
      const offers = market.offersAt(index);
      if (typeof offers === 'string') continue;
      const stop = new Candidate(market, index, offers);
      this.usable.push(stop);
      if (this.#mayBeInRange(stop)) nearby.push(stop);
    }
    /** With a target, a crowd is ranked by cost alone, and only its best are weighed with time and tolls. */
    this.weighsAll = this.usable.length < CROWD || !trip.car.hasTarget;
    course.measure(nearby, {
      withinM: this.#rangeM,
      withTolls: this.weighsAll,
    });
    for (const stop of nearby) stop.barredBy = this.#barrierTo(stop);
    this.eligible = nearby.filter(stop => stop.barredBy === null);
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
    if (stop.offer === null) return 'allBusy';
    if (!this.market.isOpen(stop.index, this.#trip.timeAfter(stop.toStopS)))
      return 'closed';
    return this.#addsTooMuch(stop) ? 'maxAddedMin' : null;
  }

  /** The usable stations that no neighbour outclasses. */
  get best() {
    return (this.#best ??= withoutOutclassed(this.#trip, this.usable));
  }

  /** The stops that are worth weighing after the first, routed. */
  get later() {
    if (!this.#later) {
      const stops = this.best;
      this.#course.measure(stops.filter(stop => stop.reachable === null));
      this.#later = stops.filter(
        stop => stop.reachable && !this.#addsTooMuch(stop),
      );
      this.#course.priceTolls(this.#later);
    }
    return this.#later;
  }

  /** With no first stop: what stopped the stations in range, or else that none is in range. */
  reasonForNone() {
    const inRange = this.usable
      .map(stop => stop.barredBy ?? 'range')
      .filter(barrier => barrier !== 'range');
    const anywhere = [];
    const nearby = new Map();
    for (const index of this.#course.stationsAlong(this.market.table)) {
      const shortfall = this.market.offersAt(index);
      if (typeof shortfall !== 'string' || shortfall === 'noStations') continue;
      anywhere.push(shortfall);
      const stop = new Candidate(this.market, index, []);
      if (this.#mayBeInRange(stop)) nearby.set(stop, shortfall);
    }
    this.#course.measure([...nearby.keys()], {
      withinM: this.#rangeM,
      withTolls: false,
    });
    for (const [stop, shortfall] of nearby)
      if (this.#isInRange(stop)) inRange.push(shortfall);
    if (inRange.length > 0) return mostTelling(inRange);
    return this.usable.length > 0 ? 'range' : mostTelling(anywhere);
  }
}
