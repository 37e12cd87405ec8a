import { STATUS_LIFETIME_MS } from '#rules';

/**
 * An offer is one charger model at one station. They lie in flat arrays, because a query in Seoul
 * prices 20,000 stations, and following pointers to their 100,000 chargers takes several times as long.
 */
export class OfferTable {
  #models = [];
  #modelNumbers = new Map();
  #stationNumbers = new Map();
  /** By station number; one more entry ends the last station's offers. */
  #firstOffer = [0];
  #modelOfOffer = [];
  /** By offer: the latest own status time of its available chargers, or -Infinity with none. */
  #availableAt = [];

  /** Stations are numbered in the order in which they are added. */
  add(station) {
    for (const model of new Set(
      station.chargers.map(charger => charger.model),
    )) {
      if (!this.#modelNumbers.has(model))
        this.#modelNumbers.set(model, this.#models.push(model) - 1);
      this.#modelOfOffer.push(this.#modelNumbers.get(model));
    }
    this.#stationNumbers.set(station, this.#stationNumbers.size);
    this.#firstOffer.push(this.#modelOfOffer.length);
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
      const offered = this.#models[this.#modelOfOffer[offer]];
      let latest = -Infinity;
      for (const { model, status, ownStatusAt } of station.chargers)
        if (model === offered && status === 'available')
          latest = Math.max(latest, ownStatusAt);
      this.#availableAt[offer] = latest;
    }
  }

  /**
   * A function from a station's number to its lowest `priceOf(model)`, or null when every model's is
   * null. With `availableAt` (epoch ms), only models with a charger available at that time count.
   */
  lowestPrices(priceOf, { availableAt, confirmedAt }) {
    const freshSince = availableAt - STATUS_LIFETIME_MS;
    const neededAt = this.#models.map(({ synced }) => {
      if (!availableAt) return -Infinity;
      return synced && confirmedAt >= freshSince ? 0 : freshSince;
    });
    const prices = new Array(this.#models.length);
    return number => {
      let lowest = null;
      for (
        let offer = this.#firstOffer[number];
        offer < this.#firstOffer[number + 1];
        offer++
      ) {
        const model = this.#modelOfOffer[offer];
        if (this.#availableAt[offer] < neededAt[model]) continue;
        if (prices[model] === undefined)
          prices[model] = priceOf(this.#models[model]);
        if (
          prices[model] !== null &&
          (lowest === null || prices[model] < lowest)
        )
          lowest = prices[model];
      }
      return lowest;
    };
  }
}
