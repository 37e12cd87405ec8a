import { effectiveStatusAt, STATUS_LIFETIME_MS } from '#rules';

/**
 * An offer is one charger spec at one station. They lie in flat arrays, because a query in Seoul
 * prices 20,000 stations, and following pointers to their 100,000 chargers takes several times as long.
 */
export class OfferTable {
  #specs = [];
  #specNumbers = new Map();
  #stationNumbers = new Map();
  /** By station number; one more entry ends the last station's offers. */
  #firstOffer = [0];
  #specOfOffer = [];
  /** By offer: the latest own status time of its available chargers, or -Infinity with none. */
  #availableAt = [];

  /** Stations are numbered in the order in which they are added. */
  add(station) {
    for (const spec of new Set(station.chargers.map(charger => charger.spec))) {
      if (!this.#specNumbers.has(spec))
        this.#specNumbers.set(spec, this.#specs.push(spec) - 1);
      this.#specOfOffer.push(this.#specNumbers.get(spec));
    }
    this.#stationNumbers.set(station, this.#stationNumbers.size);
    this.#firstOffer.push(this.#specOfOffer.length);
    this.update(station);
  }

  /** Takes in a change to the station's statuses. */
  update(station) {
    const number = this.#stationNumbers.get(station);
    for (
      let offer = this.#firstOffer[number];
      offer < this.#firstOffer[number + 1];
      offer++
    ) {
      const offered = this.#specs[this.#specOfOffer[offer]];
      let latest = -Infinity;
      for (const { spec, status, ownStatusAt } of station.chargers)
        if (spec === offered && status === 'available')
          latest = Math.max(latest, ownStatusAt);
      this.#availableAt[offer] = latest;
    }
  }

  /**
   * A function from a station's number to its lowest `priceOf(spec)`, or null when every spec's is
   * null. With `availableAt` (epoch ms), only specs with a charger available at that time count.
   */
  lowestPrices(priceOf, { availableAt, confirmedAt }) {
    const freshSince = availableAt - STATUS_LIFETIME_MS;
    const isAvailable = (ownStatusAt, { synced }) =>
      ownStatusAt > -Infinity &&
      effectiveStatusAt(ownStatusAt, synced, confirmedAt) >= freshSince;
    const prices = new Array(this.#specs.length);
    return number => {
      let lowest = null;
      for (
        let offer = this.#firstOffer[number];
        offer < this.#firstOffer[number + 1];
        offer++
      ) {
        const spec = this.#specOfOffer[offer];
        if (
          availableAt &&
          !isAvailable(this.#availableAt[offer], this.#specs[spec])
        )
          continue;
        if (prices[spec] === undefined)
          prices[spec] = priceOf(this.#specs[spec]);
        if (prices[spec] !== null && (lowest === null || prices[spec] < lowest))
          lowest = prices[spec];
      }
      return lowest;
    };
  }
}
