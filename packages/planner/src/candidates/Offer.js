import { UNKNOWN_PRICE_WON } from '../tuning.js';

/** One way to buy at a station: its fuel, or one make of its chargers. */
export class Offer {
  /** `unitPriceWon` is null when unknown. `charger` is `{ speed, kw, curve, isFallback }`, or null for fuel. */
  constructor(unitPriceWon, charger) {
    this.unitPriceWon = unitPriceWon;
    /** What every total counts. */
    this.assumedWon = unitPriceWon ?? UNKNOWN_PRICE_WON;
    this.charger = charger;
    this.isFree = charger === null;
    /** The station's matching chargers of this speed that are free now, and that are in order. */
    this.freeChargers = 0;
    this.workingChargers = 0;
  }

  /** A slow charger where a fast one was asked for. */
  get isFallback() {
    return this.charger !== null && this.charger.isFallback;
  }

  /** Fuelling counts as no time. */
  chargeSeconds(fromPct, toPct) {
    if (this.charger === null) return 0;
    const { curve } = this.charger;
    return curve.secondsTo(toPct) - curve.secondsTo(fromPct);
  }
}
