import { koreanDate } from '#rules';
import { remembered } from '../lists.js';
import { ChargeOffers } from './ChargeOffers.js';
import { FuelOffers } from './FuelOffers.js';

/** What the stations offer one trip. All its routes share these, so that a station is read once. */
export class Sources {
  #trip;
  #sources = new Map();

  constructor(trip) {
    this.#trip = trip;
  }

  /** The values of `withFallback` to try in turn: slow chargers come in only where fast ones were asked for and fail. */
  triesOf(kind) {
    return kind === 'charge' && this.#trip.request.filters?.speed === 'fast'
      ? [false, true]
      : [false];
  }

  /** The FuelOffers, or the ChargeOffers at the tariffs of a time. */
  at(time, kind, withFallback) {
    const trip = this.#trip;
    if (kind === 'fuel')
      return remembered(
        this.#sources,
        kind,
        () => new FuelOffers(trip.world.fuel, trip.request, trip.now),
      );
    const date = koreanDate(time);
    return remembered(
      this.#sources,
      `${date} ${withFallback}`,
      () => new ChargeOffers(trip, date, withFallback),
    );
  }
}
