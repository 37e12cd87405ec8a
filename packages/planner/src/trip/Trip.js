import {
  DEFAULT_CRUISE_KMH,
  DEFAULT_PREFERENCE,
  DEFAULT_RESERVE_PCT,
  FUEL_TYPES,
  WON_PER_MINUTE,
} from '#rules';
import { TYPICAL_PRICE_WON } from '../tuning.js';
import { Car } from './Car.js';
import { endsOf } from './ends.js';

/** One request, with its defaults filled in and its ends on the roads. */
export class Trip {
  constructor(world, request, now) {
    this.world = world;
    this.request = request;
    this.now = now;
    this.departAt = request.departAt ? Date.parse(request.departAt) : now;
    this.cruiseKmh = request.cruiseKmh ?? DEFAULT_CRUISE_KMH;
    this.prefer = request.prefer ?? DEFAULT_PREFERENCE;
    this.wonPerSecond = WON_PER_MINUTE[this.prefer] / 60;
    /** What a minute's worth of comfort or safety weighs. Even the thriftiest driver minds those. */
    this.comfortWonPerMinute = Math.max(
      WON_PER_MINUTE[this.prefer],
      WON_PER_MINUTE.balanced,
    );
    this.reservePct = request.reservePct ?? DEFAULT_RESERVE_PCT;
    this.arrivePct = Math.max(this.reservePct, request.arrivePct ?? 0);
    this.maxAddedMin = request.maxAddedMin ?? Infinity;

    /** How many of its fuel's stations are `placed` on the map and how many `unplaced`. */
    this.coverage =
      world.fuel.columns.coverage[FUEL_TYPES.indexOf(request.vehicle.fuelType)];
    const meanWon =
      this.coverage && this.coverage.priceSumWon / this.coverage.placed;
    this.car = new Car(request, {
      departAt: this.departAt,
      cruiseKmh: this.cruiseKmh,
      typicalWon: { ...TYPICAL_PRICE_WON, ...(meanWon && { fuel: meanWon }) },
    });
    this.ends = endsOf(world, request);
  }

  timeAfter(seconds) {
    return this.departAt + 1000 * seconds;
  }
}
