import { afterDriving } from '#rules';
import { FLAW, LEVEL_SLACK_PCT, UNKNOWN_PRICE_WON } from './Weights.js';

/** No stop is made for less than this share of the store. */
export const LEAST_BUY_PCT = 1;
/** Among several stops, one is worth making for no less than this, which the others then need not buy. */
const LEAST_AMONG_SEVERAL_PCT = 10;

/** "Free now" fades to the usual wait over about one session. */
const FREE_NOW_LASTS_S = 30 * 60;

export const wholePctFrom = pct => Math.ceil(pct - LEVEL_SLACK_PCT);

export const byFarthest = (a, b) =>
  a.stop.onwardM - b.stop.onwardM || a.stopWeight - b.stopWeight;

/** A stop and one of its offers, as the search weighs them. Its own levels are percents of the store that it fills. */
export class Waypoint {
  #stopWeight = null;

  /** `aboutS` is roughly when the car gets there, counted from the departure. */
  constructor({ trip, course, weights }, stop, offer, aboutS, isFirst = false) {
    const { car } = trip;
    this.trip = trip;
    this.course = course;
    this.weights = weights;
    this.stop = stop;
    this.offer = offer;
    this.isFirst = isFirst;
    this.aboutS = aboutS;
    this.store = car.stores[stop.market.kind];
    this.wonPerPct =
      (offer.unitPriceWon ?? UNKNOWN_PRICE_WON) * this.store.unitsPerPct;
    this.onwardPct = car.pctOfMetres(stop.onwardM);

    /** For a first stop, its own level on arrival. */
    this.arrivePct = 0;
    // The car's whole range is `otherPct + mainPerPct * own level`, which differs only at a plug-in hybrid's first stop.
    this.otherPct = 0;
    this.mainPerPct = this.store.kmPerPct / car.mainStore.kmPerPct;
    if (isFirst) {
      const range = afterDriving(car.start, stop.toStopM / 1000);
      const isFuel = this.store.kind === 'fuel';
      this.arrivePct =
        (isFuel ? range.fuel : range.charge) / this.store.kmPerPct;
      this.otherPct = car.pctOfMetres(
        1000 * (isFuel ? range.charge : range.fuel),
      );
    }
    /** The level that just finishes the trip from here. */
    this.enoughPct =
      (this.onwardPct + weights.arrivePct - this.otherPct) / this.mainPerPct;

    // What the search learns.
    /** The legs to later waypoints, and whether they are routed or only estimated. */
    this.legs = null;
    this.isRouted = false;
    /** For each whole percent, the least weight from here on when leaving with that much or more, filling included. */
    this.weightByLeavePct = null;
    /** No way on from here weighs less, this stop included. */
    this.leastWeight = 0;
    /** `lastStopWeight` with just enough. */
    this.finishWeight = Infinity;
    /** undefined until it is looked for; null if there is none. */
    this.backup = undefined;
    /** The range that reaching the backup takes. */
    this.backupPct = 0;
    this.isClosed = false;
    /** Set on the last stop before a gap. */
    this.endsTrip = false;
  }

  /** The weight of stopping here at all. */
  get stopWeight() {
    const { weights, stop, offer } = this;
    return (this.#stopWeight ??=
      weights.eachStop +
      weights.perSecond * this.waitS(this.aboutS) +
      stop.extraTollWon +
      (stop.staysOnHighway ? 0 : weights.offHighway) +
      (offer.isFallback ? FLAW.slowCharger : 0) +
      (this.isFirst ? 0 : this.#tokenStopWeight));
  }

  /** What the detour's energy costs. It is below 0 where the way through the stop is shorter, though slower. */
  get detourWeight() {
    const { toStopM, onwardM } = this.stop;
    const addedM = toStopM + onwardM - this.course.directM;
    return this.wonPerPct * this.trip.car.pctOfMetres(addedM);
  }

  /** Takes away the two reasons for stopping to buy next to nothing: a shorter road, and a charger that is busy now. */
  get #tokenStopWeight() {
    const { stop, offer, trip, weights } = this;
    const isBusyInReach = !offer.isFree && stop.toStopM <= trip.car.firstLegM;
    return (
      Math.max(0, -this.detourWeight) +
      (isBusyInReach ? weights.busyInReach : 0)
    );
  }

  waitS(arriveS) {
    const { market, index } = this.stop;
    const usualS = market.waitS(
      index,
      this.offer,
      this.trip.timeAfter(arriveS),
    );
    return this.isFirst
      ? usualS * Math.min(1, arriveS / FREE_NOW_LASTS_S)
      : usualS;
  }

  /** The least that it leaves with, as one of several stops. */
  leastLeavePct(arrivePct) {
    const leastPct = arrivePct + LEAST_BUY_PCT;
    // A splash of dear fuel, to reach cheaper, is what drivers do.
    if (this.isFirst && this.offer.charger === null) return leastPct;
    return Math.max(
      leastPct,
      Math.min(this.store.capPct, arrivePct + LEAST_AMONG_SEVERAL_PCT),
    );
  }

  rangePct(ownPct) {
    return this.otherPct + this.mainPerPct * ownPct;
  }

  /** Money and time to fill from empty, so that a purchase weighs the difference of two. */
  fillWeight(pct) {
    const { charger } = this.offer;
    return charger === null
      ? this.wonPerPct * pct
      : this.wonPerPct * pct +
          this.weights.perSecond * charger.curve.secondsTo(pct);
  }

  leaveWeight(pct) {
    return (
      this.fillWeight(pct) + this.weights.ofLeavingPast(this.store.capPct, pct)
    );
  }

  /** The level to leave with as the last stop: just enough, and at least `leastPct`. */
  lastLeavePct(leastPct) {
    return Math.min(100, Math.max(leastPct, this.enoughPct));
  }

  /** Filling from empty and driving on to the destination. */
  lastStopWeight(leastPct) {
    const pct = this.lastLeavePct(leastPct);
    if (this.endsTrip) return this.fillWeight(pct);
    return (
      this.leaveWeight(pct) +
      this.weights.ofLastLeg(
        this.rangePct(pct),
        this.onwardPct,
        this.stop.onwardS,
      )
    );
  }

  /** Arriving with `pct`, less the filling that this spares. */
  arriveWeight(pct) {
    return (
      this.stopWeight -
      this.fillWeight(pct) +
      (pct < this.backupPct ? this.weights.noBackup : 0)
    );
  }

  /** The least weight from arriving here with `pct` to the destination, once the search has weighed this waypoint. */
  weightFrom(pct) {
    const leastPct = this.leastLeavePct(pct);
    if (leastPct > 100) return Infinity;
    const goingOn = this.weightByLeavePct[wholePctFrom(leastPct)];
    const finishing =
      leastPct <= this.enoughPct
        ? this.finishWeight
        : this.lastStopWeight(leastPct);
    return this.arriveWeight(pct) + (goingOn < finishing ? goingOn : finishing);
  }
}
