import { USABLE_RANGE_SHARE, WON_PER_MINUTE } from '#rules';

/** Paying, and getting off and on the road. */
export const STOP_S = 5 * 60;

/** What the search takes an unknown rate to be: about twice the ministry's, so that a priced stop usually wins. */
export const UNKNOWN_PRICE_WON = 700;

// A weight is a trip's total in won, plus its flaws. A flaw outweighs any total and all the lesser flaws of a trip,
// so one search finds the trip with the least serious flaws, and the lowest total among those.
const RANK = 2 ** 27;
export const FLAW = {
  /** With a target, the trip takes the fewest stops. */
  stop: RANK,
  pastCap: 16 * RANK,
  belowArriveLevel: 16 ** 2 * RANK,
  belowReserve: 16 ** 3 * RANK,
  slowCharger: 16 ** 4 * RANK,
};

export const rankOf = weight => Math.floor(weight / RANK);
export const withoutFlaws = weight => weight % RANK;
/** The rank with the number of stops left out. */
export const hazardOf = weight => Math.floor(weight / FLAW.pastCap);

/** What a driver would rather avoid, as the minutes that avoiding it is worth. */
const AVOIDED_MIN = {
  closeStops: 20,
  /** A busy stop that the car could reach from the start, which a token stop before it would make a later one. */
  busyInReach: 20,
  noBackup: 15,
  /** For highway-first. */
  offHighway: 90,
  eachPctPastCap: 3,
  eachPctShort: 10,
  /** A little under the reserve is no reason for another stop. */
  eachPctShortAboveHalfReserve: 1,
};

/** A driver who has just stopped does not want to stop again within this. */
export const CLOSE_STOPS_M = 30_000;

/** Levels are sums of fractions, and must not miss a limit by their rounding. */
export const LEVEL_SLACK_PCT = 1e-9;

/** How one option weighs the parts of a trip, in won. Levels are percents of the car's main store. */
export class Weights {
  constructor({ request, car, prefer, reservePct }, course, optionKind) {
    const wonPerMinute = WON_PER_MINUTE[prefer];
    this.perSecond = wonPerMinute / 60;
    this.reservePct = reservePct;
    this.arrivePct = Math.max(this.reservePct, request.arrivePct ?? 0);
    this.eachStop = this.perSecond * STOP_S + (car.hasTarget ? FLAW.stop : 0);

    // Even the thriftiest driver minds these.
    const avoided = name =>
      AVOIDED_MIN[name] * Math.max(wonPerMinute, WON_PER_MINUTE.balanced);
    this.closeStops = avoided('closeStops');
    this.busyInReach = avoided('busyInReach');
    this.noBackup = car.isHybrid ? 0 : avoided('noBackup');
    this.offHighway =
      optionKind === 'highway' && course.direct.expresswayMetres > 0
        ? avoided('offHighway')
        : 0;
    this.eachPctPastCap = avoided('eachPctPastCap');
    this.eachPctShort = avoided('eachPctShort');
    this.eachPctShortAboveHalfReserve = avoided('eachPctShortAboveHalfReserve');
  }

  /** The lowest level on which a leg that began on `leavePct` may end: the reserve, or failing that the 90% rule. */
  floorPct(leavePct) {
    return (
      Math.min(this.reservePct, (1 - USABLE_RANGE_SHARE) * leavePct) -
      LEVEL_SLACK_PCT
    );
  }

  ofArrival(pct) {
    const shortPct = this.reservePct - pct;
    if (shortPct <= LEVEL_SLACK_PCT) return 0;
    const mildPct = Math.min(shortPct, this.reservePct / 2);
    return (
      FLAW.belowReserve +
      this.eachPctShortAboveHalfReserve * mildPct +
      this.eachPctShort * (shortPct - mildPct)
    );
  }

  /** The last leg, which uses `usedPct` of `leavePct`. */
  ofLastLeg(leavePct, usedPct, seconds) {
    const pct = leavePct - usedPct;
    if (pct < this.floorPct(leavePct)) return Infinity;
    const shortPct = this.arrivePct - Math.max(pct, this.reservePct);
    return (
      this.perSecond * seconds +
      this.ofArrival(pct) +
      (shortPct > LEVEL_SLACK_PCT
        ? FLAW.belowArriveLevel + this.eachPctShort * shortPct
        : 0)
    );
  }

  ofLeavingPast(capPct, pct) {
    return pct > capPct + LEVEL_SLACK_PCT
      ? FLAW.pastCap + this.eachPctPastCap * (pct - capPct)
      : 0;
  }
}
