import { describeSpot, NO_SPOT } from '#roads';
import { DEFAULT_PREFERENCE, DEFAULT_RESERVE_PCT } from '#rules';
import { globePoint } from '../geometry/globe.js';
import { ChargeMarket } from '../stops/ChargeMarket.js';
import { FuelMarket } from '../stops/FuelMarket.js';
import { Survey } from '../stops/Survey.js';
import { TripTolls } from '../tolls/TripTolls.js';
import { Car } from './Car.js';
import { Course } from './Course.js';
import { spotOfDestination, spotOfOrigin } from './ends.js';

/** Highway-first gives way to the recommended roads past this many times their driving time. */
const LONGEST_HIGHWAY_RATIO = 1.3;

/** One request on the roads: its ends, its car, and what both options share. */
export class Trip {
  #surveys = new Map();
  drawings = new Map();

  constructor(world, request, now) {
    const { graph, query, fuel, charge, ratesByOperator } = world;
    this.graph = graph;
    this.query = query;
    this.request = request;
    const departAt = request.departAt ? Date.parse(request.departAt) : now;
    this.departAt = departAt;
    this.car = new Car(request, departAt);
    this.prefer = request.prefer ?? DEFAULT_PREFERENCE;
    this.reservePct = request.reservePct ?? DEFAULT_RESERVE_PCT;
    this.maxAddedMin = request.maxAddedMin ?? Infinity;
    this.originSpot = spotOfOrigin(world, request.origin);
    this.destinationSpot = spotOfDestination(world, request.destination);
    this.tolls = new TripTolls(world, {
      vehicle: request.vehicle,
      departAt,
      originSpot: this.originSpot,
      destinationSpot: this.destinationSpot,
    });

    /** For each kind of stop, the market that was asked for, then the one to fall back to. */
    this.markets = {};
    if (this.car.stores.fuel)
      this.markets.fuel = [new FuelMarket(fuel, request, now)];
    if (this.car.stores.charge) {
      const tries = request.filters?.speed === 'fast' ? [false, true] : [false];
      this.markets.charge = tries.map(
        withFallback =>
          new ChargeMarket(charge, request, {
            ratesByOperator,
            withFallback,
            now,
            departAt,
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
    const { query, originSpot, destinationSpot } = this;
    const fastest = query.route('fastest', originSpot, destinationSpot);
    if (!fastest) return { reason: 'noRoad' };

    this.originPoint = this.pointAt(originSpot);
    const recommended = new Course(this, 'fastest', fastest);
    const { seconds, metres } = query.from('expressway', originSpot, [
      destinationSpot,
    ]);
    const highwayTooSlow = seconds[0] > LONGEST_HIGHWAY_RATIO * fastest.seconds;
    // On the same roads, a stop has one detour whichever option it is in.
    const isSame =
      seconds[0] === fastest.seconds && metres[0] === fastest.metres;
    const highway =
      highwayTooSlow || isSame
        ? recommended
        : new Course(
            this,
            'expressway',
            query.route('expressway', originSpot, destinationSpot),
          );
    return { recommended, highway, highwayTooSlow };
  }

  survey(course, market) {
    const key = `${course.weighting} ${market.kind} ${this.markets[market.kind].indexOf(market)}`;
    if (!this.#surveys.has(key))
      this.#surveys.set(key, new Survey(this, course, market));
    return this.#surveys.get(key);
  }
}
