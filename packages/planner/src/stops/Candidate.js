import { chordKm } from '../geometry/globe.js';

/** A station may stand 1 km from its road, and the roads' own lengths are rounded. */
const ATTACHMENT_SLACK_KM = 1.5;

/**
 * A station that the driver could use, with its figures on one option's roads. A plan makes tens
 * of thousands of these, so each figure is a small integer, which V8 stores in place.
 */
export class Candidate {
  constructor(market, index, offer, freeChargers) {
    this.market = market;
    this.index = index;
    /** `{ unitPriceWon }`, which is null when unknown; for a charger also `kw`, `chargeKw`, `speed`. */
    this.offer = offer;
    this.freeChargers = freeChargers;

    /** null until it is routed; then whether a road leads to it and on, so that the figures below are set. */
    this.reachable = null;
    this.toStopM = 0;
    this.toStopS = 0;
    this.onwardM = 0;
    this.onwardS = 0;
    this.detourM = 0;
    /** Tenths of a minute: driving alone, and with the time spent charging. */
    this.addedTenths = 0;
    this.delayTenths = 0;
    this.staysOnHighway = false;
    this.costWon = null;
    /** Why it cannot be the first stop: 'range', 'closed' or 'maxAddedMin'; null if it can. */
    this.barredBy = 'range';
  }

  get id() {
    return this.market.table.idOf(this.index);
  }

  get spot() {
    return this.market.table.columns.spot[this.index];
  }

  /** No drive between the stop and a globe point on a road is shorter than this. */
  leastKmTo(point) {
    return (
      chordKm(this.market.table.columns.points, this.index, point) -
      ATTACHMENT_SLACK_KM
    );
  }

  isAt(other) {
    return (
      this.index === other.index && this.market.table === other.market.table
    );
  }

  get isRestArea() {
    return this.market.table.columns.isHighway[this.index] === 1;
  }
}

const UNKNOWN_COST = 2 ** 30 - 1;

export const compareCosts = (a, b) =>
  (a.costWon ?? UNKNOWN_COST) - (b.costWon ?? UNKNOWN_COST);

export function compareIds(a, b) {
  const [first, second] = [a.id, b.id];
  return first < second ? -1 : Number(first > second);
}

/** The choice rule. A stop with an unknown price comes after every priced one. */
export const byChoiceRule = (a, b) =>
  compareCosts(a, b) ||
  a.addedTenths - b.addedTenths ||
  b.freeChargers - a.freeChargers ||
  compareIds(a, b);

export const byDelay = (a, b) =>
  a.delayTenths - b.delayTenths || byChoiceRule(a, b);
