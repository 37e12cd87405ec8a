import { attachEnd, describeSpot, NO_SPOT } from '#roads';
import { globePoint } from '../geometry/globe.js';
import { ChargeMarket } from '../stops/ChargeMarket.js';
import { FuelMarket } from '../stops/FuelMarket.js';
import { Survey } from '../stops/Survey.js';
import { Car } from './Car.js';
import { Course } from './Course.js';

/** Highway-first gives way to the recommended roads past this many times their driving time. */
const LONGEST_HIGHWAY_RATIO = 1.3;

/** One request on the roads: its ends, its car, and what both options share. */
export class Trip {
  #surveys = new Map();

  constructor({ graph, query, fuel, charge, ratesByOperator }, request, now) {
    this.graph = graph;
    this.query = query;
    this.request = request;
    this.car = new Car(request);
    this.departAt = request.departAt ? Date.parse(request.departAt) : now;
    this.maxAddedMin = request.maxAddedMin ?? Infinity;
    this.originSpot = attachEnd(graph, request.origin);
    this.destinationSpot = attachEnd(graph, request.destination);

    /** For each kind of stop, the market that was asked for, then the one to fall back to. */
    this.markets = {};
    if (this.car.stores.fuel)
      this.markets.fuel = [new FuelMarket(fuel, request, now)];
    if (this.car.stores.charge) {
      const asked = request.filters?.speed;
      this.markets.charge = (asked === 'fast' ? ['fast', null] : [asked]).map(
        speed =>
          new ChargeMarket(charge, request, {
            ratesByOperator,
            speed,
            now,
            departAt: this.departAt,
          }),
      );
    }
  }

  /** Where a spot is on the globe. */
  pointAt(spot) {
    return globePoint(describeSpot(this.graph, spot));
  }

  timeAfter(seconds) {
    return this.departAt + 1000 * seconds;
  }

  /** `{ recommended, highway, highwayTooSlow }`, or `{ reason }` when no road joins the ends. */
  findCourses() {
    if (this.originSpot === NO_SPOT) return { reason: 'originOffRoad' };
    if (this.destinationSpot === NO_SPOT)
      return { reason: 'destinationOffRoad' };
    const [fastest, expressway] = ['fastest', 'expressway'].map(weighting =>
      this.query.route(weighting, this.originSpot, this.destinationSpot),
    );
    if (!fastest) return { reason: 'noRoad' };

    this.originPoint = this.pointAt(this.originSpot);
    const recommended = new Course(this, 'fastest', fastest);
    const highwayTooSlow =
      expressway.seconds > LONGEST_HIGHWAY_RATIO * fastest.seconds;
    const highway = highwayTooSlow
      ? recommended
      : new Course(this, 'expressway', expressway);
    return { recommended, highway, highwayTooSlow };
  }

  survey(course, market) {
    const key = `${course.weighting} ${market.kind} ${market.need?.speed}`;
    if (!this.#surveys.has(key))
      this.#surveys.set(key, new Survey(this, course, market));
    return this.#surveys.get(key);
  }
}
