import {
  FUEL_TYPES,
  isPriceFresh,
  koreanHour,
  passesFuelFilters,
} from '#rules';
import { Offer } from './Offer.js';

const NIGHT = { fromHour: 22, toHour: 6 };

/** The fuel stations as one request sees them. */
export class FuelOffers {
  kind = 'fuel';
  #fuel;
  #now;
  #avoided;
  #passes;

  constructor(table, { vehicle, filters, avoidStationIds = [] }, now) {
    this.table = table;
    this.#fuel = FUEL_TYPES.indexOf(vehicle.fuelType);
    this.#now = now;
    this.#avoided = avoidStationIds.map(id => table.indexOf(id));
    this.#passes = table.filter(traits => passesFuelFilters(traits, filters));
  }

  /** False where `at` is sure to give no offer. It is much the quicker. */
  mayServe(index) {
    return (
      this.table.columns.priceWon[index * FUEL_TYPES.length + this.#fuel] > 0
    );
  }

  /** A station's one Offer in a list, or the reason why it is of no use; 'noStations' is never shown. */
  at(index) {
    const { priceWon, confirmedAt } = this.table.columns;
    const at = index * FUEL_TYPES.length + this.#fuel;
    if (
      !priceWon[at] ||
      this.table.traitsOf(index).sanctionListed ||
      this.#avoided.includes(index)
    )
      return 'noStations';
    if (!this.#passes(index)) return 'filters';
    if (!isPriceFresh(confirmedAt[at], this.#now)) return 'stale';
    return [new Offer(priceWon[at], null)];
  }

  /** Fuel files carry no hours, so no station is known to be closed. */
  isOpen() {
    return true;
  }

  isAlwaysOpen() {
    return true;
  }

  /** A rest area's station is open all night. */
  hoursUnknown(index, time) {
    if (this.table.columns.isHighway[index] === 1) return false;
    const hour = koreanHour(time);
    return hour >= NIGHT.fromHour || hour < NIGHT.toHour;
  }

  waitS() {
    return 0;
  }

  stopOf(index) {
    const { table } = this;
    const { brand, approximate } = table.traitsOf(index);
    return {
      ...table.placeOf(index),
      brand,
      isHighway: table.columns.isHighway[index] === 1,
      ...(approximate && { approximate, address: table.addressOf(index) }),
    };
  }
}
