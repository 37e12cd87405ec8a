import { USABLE_RANGE_SHARE } from '#rules';

/** Levels are sums of fractions, and must not miss a limit by their rounding. */
export const SLACK_PCT = 1e-9;

/**
 * The way from one stop to the next, past any via points. Its percents are of the car's range. Within a section it has
 * that `section`, its places `from` and `to`, and the `drive` between them. Across sections it is made of `parts`.
 */
export class Leg {
  section = null;
  from = null;
  to = null;
  drive = null;
  #parts = null;

  constructor(metres, seconds, usedPct, peakPct) {
    this.metres = metres;
    this.seconds = seconds;
    /** The stays on the way, which move the clock but are no part of `seconds`. */
    this.stayS = 0;
    this.usedPct = usedPct;
    /** The most that has been used at any via point or at the end, and at any summit too. */
    this.deepestPct = usedPct;
    this.peakPct = peakPct;
    /** The car ends on at least this, since it is filled at a via point. */
    this.floorPct = -Infinity;
  }

  get parts() {
    return this.#parts ? this.#parts.flatMap(leg => leg.parts) : [this];
  }

  arrivalPct(leavePct) {
    return Math.min(100, Math.max(leavePct - this.usedPct, this.floorPct));
  }

  /** The level to leave with that keeps `reservePct` at each arrival, and half of it at each summit. */
  safePct(reservePct) {
    return Math.max(
      this.deepestPct + reservePct,
      this.peakPct + reservePct / 2,
    );
  }

  /** The level to leave with under the 90% rule. */
  get barePct() {
    return this.peakPct / USABLE_RANGE_SHARE;
  }

  /** This leg and then `next`, past a via point `{ stayS, floorPct, gainPct }` that raises the range to the one or by the other. */
  then({ stayS, floorPct, gainPct }, next, reservePct) {
    const usedPct = this.usedPct - gainPct;
    const filledPct = Math.max(this.floorPct + gainPct, floorPct);
    const leg = new Leg(
      this.metres + next.metres,
      this.seconds + next.seconds,
      usedPct + next.usedPct,
      this.peakPct,
    );
    leg.#parts = [this, next];
    leg.stayS = this.stayS + stayS;
    leg.floorPct = filledPct - next.usedPct;
    leg.deepestPct = this.deepestPct;
    // What the filling covers asks nothing of the level that the leg began on.
    if (filledPct < next.safePct(reservePct)) {
      leg.deepestPct = Math.max(
        leg.deepestPct,
        usedPct + next.safePct(reservePct) - reservePct,
      );
      if (filledPct < next.barePct)
        leg.peakPct = Math.max(leg.peakPct, usedPct + next.peakPct);
    }
    return leg;
  }
}
