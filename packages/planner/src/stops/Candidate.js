import { SITE_KM } from '#rules';
import { chordKm } from '../geometry/globe.js';

/** A station may stand 1 km from its road, and the roads' own lengths are rounded. */
const ATTACHMENT_SLACK_KM = 1.5;

const isFree = offer => offer.isFree;

/**
 * A station that the driver could use, with its figures on one option's roads. A plan makes tens
 * of thousands of these, so each figure is a small integer, which V8 stores in place.
 */
export class Candidate {
  constructor(market, index, offers) {
    this.market = market;
    this.index = index;
    this.offers = offers;
    /** What a first stop is priced by: the cheapest Offer that is free now, if any is. */
    this.offer = offers.find(isFree) ?? null;

    /** null until it is routed; then whether a road leads to it and on, so that the figures below are set. */
    this.reachable = null;
    this.toStopM = 0;
    this.toStopS = 0;
    this.onwardM = 0;
    this.onwardS = 0;
    this.detourM = 0;
    /** Tenths of a minute of driving. */
    this.addedTenths = 0;
    this.staysOnHighway = false;
    /** A rest area that the map reaches by a street, which must not be charged as a new entry. */
    this.seemsToExit = false;
    /** The trip's toll with this as its only stop (null until it is priced), and what leaving a tolled road for it adds. */
    this.tollWon = null;
    this.extraTollWon = 0;
    /** Why it cannot be the first stop: 'range', 'allBusy', 'closed' or 'maxAddedMin'; null if it can. */
    this.barredBy = 'range';
  }

  get id() {
    return this.market.table.idOf(this.index);
  }

  get spot() {
    return this.market.table.columns.spot[this.index];
  }

  get point() {
    return this.market.table.pointOf(this.index);
  }

  /** To a point on the globe, in a straight line. */
  kmTo(point) {
    return chordKm(this.market.table.columns.points, this.index, point);
  }

  isAtSiteOf(other) {
    return this.kmTo(other.point) <= SITE_KM;
  }

  /** No drive between the stop and a globe point on a road is shorter than this. */
  leastKmTo(point) {
    return this.kmTo(point) - ATTACHMENT_SLACK_KM;
  }

  get isRestArea() {
    return this.market.table.columns.isHighway[this.index] === 1;
  }
}
