import { stopCostWon } from '#rules';
import { findBackup } from '../candidates/backup.js';
import { SLACK_PCT } from '../routes/Leg.js';
import { SESSION_S, STOP_S } from '../tuning.js';
import {
  discomfortWeight,
  enoughPctFor,
  lastLegWeight,
  pastCapWeight,
  shortfallWeight,
  VIOLATION,
} from './weights.js';

/** A routed station and one of its offers, with what stopping there weighs. Its percents are of the car's range. */
export class Stop {
  #asFirst;
  #backup;
  #curve;
  #wonPerPct;

  constructor(detour, offer) {
    const { trip } = detour.section;
    this.trip = trip;
    this.detour = detour;
    this.candidate = detour.candidate;
    this.offer = offer;
    this.store = trip.car.stores[this.candidate.source.kind];
    /** A plug-in hybrid's charging stop buys its amount and no more, so the search has nothing to weigh there. */
    this.fillsMainStore = this.store === trip.car.mainStore;
    this.#wonPerPct = this.fillsMainStore
      ? offer.assumedWon * this.store.unitsPerPct
      : 0;
    this.#curve = this.fillsMainStore ? (offer.charger?.curve ?? null) : null;
    /** The level that just finishes the trip from here. */
    this.enoughPct = enoughPctFor(trip, detour.lastLeg);
    /** The range that reaching its backup takes. One is assumed until `backup` is asked for. */
    this.backupPct = 0;
    /** What stopping here weighs after an earlier stop. The graph sets it. */
    this.laterWeight = Infinity;
  }

  /** How many stops it takes, by position, to get here and to get on from here, within the cap and the reserve. */
  get stopsAround() {
    const { trip, store, detour } = this;
    const stopsFor = pct =>
      Math.max(0, Math.ceil(pct / (store.capPct - trip.reservePct)));
    return {
      before: stopsFor(
        detour.firstLeg.safePct(trip.reservePct) - trip.car.startPct,
      ),
      after: stopsFor(this.enoughPct - store.capPct),
    };
  }

  /** The spec's cost of buying `amount` here, detour included; null when the price is unknown. */
  costWon(amount, detourM = this.detour.detourM) {
    const { unitPriceWon } = this.offer;
    return (
      unitPriceWon &&
      stopCostWon(amount, unitPriceWon, detourM / 1000, this.store.economy)
    );
  }

  /** Money and time to fill from empty, so that a purchase weighs the difference of two. */
  fillWeight(pct) {
    return this.#curve === null
      ? this.#wonPerPct * pct
      : this.#wonPerPct * pct +
          this.trip.wonPerSecond * this.#curve.secondsTo(pct);
  }

  leaveWeight(pct) {
    const pastPct = this.#curve === null ? 0 : pct - this.store.capPct;
    return this.fillWeight(pct) + pastCapWeight(this.trip, pastPct);
  }

  /** The level to leave with as the last stop: just enough, and at least `leastPct`. */
  lastLeavePct(leastPct) {
    return this.fillsMainStore
      ? Math.max(leastPct, Math.min(100, this.enoughPct))
      : leastPct;
  }

  /** Filling from empty and driving on to the destination. */
  lastStopWeight(leastPct) {
    const pct = this.lastLeavePct(leastPct);
    return (
      this.leaveWeight(pct) + lastLegWeight(this.trip, this.detour.lastLeg, pct)
    );
  }

  /** A first stop is free now, so its wait starts at zero and reaches the usual one after a session. */
  waitS(time, isFirst) {
    const { source, index } = this.candidate;
    const usualS = source.waitS(index, this.offer, time);
    const share = (time - this.trip.departAt) / 1000 / SESSION_S.fast;
    return isFirst && this.offer.isFree && share < 1 ? usualS * share : usualS;
  }

  /** Stopping here at all. */
  callWeight(time, isFirst) {
    return (
      this.trip.wonPerSecond * (STOP_S + this.waitS(time, isFirst)) +
      Math.max(0, this.detour.tolls.addedWon) +
      (this.detour.isTolledAgainstWish ? VIOLATION.unwantedToll : 0) +
      (this.offer.isFallback ? VIOLATION.slowCharger : 0)
    );
  }

  /** The site that can stand in for a charging stop, as `findBackup` gives it. */
  backupAt(time) {
    if (this.#backup === undefined) {
      this.#backup =
        this.offer.charger && findBackup(this.detour, this.offer, time);
      if (this.#curve) this.backupPct = this.#backup?.needPct ?? Infinity;
    }
    return this.#backup;
  }

  /** With a target, the first leg needs a reserve only where the stop may fail the driver, and at most half the level at the start. */
  get #firstReservePct() {
    const { car, reservePct } = this.trip;
    if (!car.hasTarget) return reservePct;
    const { source, index } = this.candidate;
    const mayFail =
      car.isElectric ||
      source.hoursUnknown(index, this.detour.firstAt) ||
      source.table.columns.isApproximate[index] === 1;
    return mayFail ? Math.min(reservePct, car.startPct / 2) : 0;
  }

  /**
   * This stop as the trip's first, or null if it cannot be: its `arrivePct`, the `leastPct` that it leaves with, the
   * `shortPct` by which it misses its reserve, and whether the target's amount alone is enough (`endsOnAmount`).
   */
  get asFirst() {
    if (this.#asFirst !== undefined) return this.#asFirst;
    const { trip, store, detour } = this;
    const { car } = trip;
    if (detour.barredBy || !detour.isOnOffer(this.offer))
      return (this.#asFirst = null);

    const levels = detour.route.levelsAfter(car.start, detour.firstLeg);
    const arrivePct = car.rangePct(levels);
    const ownPct = levels[store.kind];
    const roomPct = 100 - ownPct + SLACK_PCT;
    const { amountPct } = store;
    const share = car.shareOf(store.kind);
    const endsOnAmount =
      amountPct > 0 &&
      amountPct <= roomPct &&
      arrivePct + share * amountPct >= this.enoughPct - SLACK_PCT;
    const buyPct =
      endsOnAmount || !this.fillsMainStore
        ? amountPct
        : Math.max(amountPct, store.leastBuyPct);
    if (roomPct < Math.min(1, buyPct)) return (this.#asFirst = null);
    const reservePct = this.#firstReservePct;
    return (this.#asFirst = {
      arrivePct,
      ownPct,
      leastPct: arrivePct + share * Math.min(buyPct, 100 - ownPct),
      isCramped: buyPct > roomPct,
      reservePct,
      shortPct: detour.firstLeg.safePct(reservePct) - car.startPct,
      endsOnAmount,
    });
  }

  /** What stopping here weighs as the first stop. */
  get firstWeight() {
    const { shortPct, isCramped } = this.asFirst;
    return (
      this.callWeight(this.detour.firstAt, true) +
      shortfallWeight(this.trip, shortPct) +
      (isCramped ? VIOLATION.pastCap : 0)
    );
  }

  /** From the origin until it stands here as the first stop, less the filling that the level on arrival spares. */
  get startWeight() {
    const { arrivePct } = this.asFirst;
    return (
      this.trip.wonPerSecond * this.detour.firstLeg.seconds +
      this.firstWeight +
      (arrivePct < this.backupPct ? discomfortWeight(this.trip) : 0) -
      this.fillWeight(arrivePct)
    );
  }

  /** The rest of the trip as its only stop. Only such a trip is credited with energy left over or a toll spared, or stops would be made for them. */
  get aloneWeight() {
    const { trip, detour, asFirst } = this;
    const sparePct =
      detour.lastLeg.arrivalPct(this.lastLeavePct(asFirst.leastPct)) -
      trip.arrivePct;
    const isBought = asFirst.leastPct > this.enoughPct;
    return (
      this.lastStopWeight(asFirst.leastPct) +
      Math.min(0, detour.tolls.addedWon) -
      (isBought
        ? Math.max(0, sparePct) * trip.car.mainStore.typicalWonPerPct
        : 0)
    );
  }
}

/** A Stop for each offer of these Detours. */
export const stopsAt = detours =>
  detours.flatMap(detour =>
    detour.candidate.offers.map(offer => new Stop(detour, offer)),
  );
