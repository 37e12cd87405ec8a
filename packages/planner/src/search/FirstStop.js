import { stopCost } from '../trip/Itinerary.js';
import { LEAST_BUY_PCT, Waypoint } from './Waypoint.js';
import { LEVEL_SLACK_PCT } from './Weights.js';

/** A waypoint that the trip starts with, so that the level on arrival is known. */
export class FirstStop extends Waypoint {
  constructor(context, stop, offer) {
    super(context, stop, offer, stop.toStopS, true);
    const { targetPct, levelPct } = this.store;
    /** The least that it leaves with: the target's amount counts from the level at the start. */
    this.leastPct =
      this.arrivePct + (targetPct ? targetPct - levelPct : LEAST_BUY_PCT);

    /** Its `costWon`, and tenths of a minute of added driving, waiting and charging. Set by `quote`. */
    this.costWon = null;
    this.delayTenths = 0;
    /** The search's last estimate for the best trip from here. */
    this.estimatedWeight = null;
  }

  /** Prices `amount`, and times what this stop would have to charge. */
  quote(amount) {
    const { store, arrivePct } = this;
    const leavePct = Math.max(
      arrivePct + amount / store.unitsPerPct,
      Math.min(store.capPct, this.enoughPct),
    );
    const chargeS = this.offer.chargeSeconds(
      arrivePct,
      Math.min(100, leavePct),
    );
    this.costWon = stopCost(this, amount).costWon;
    this.delayTenths =
      this.stop.addedTenths +
      (Math.round((chargeS + this.waitS(this.aboutS)) / 6) | 0);
  }

  /** The part of this stop's weight that is neither money nor time. */
  get avoidedWeight() {
    const { offHighway, noBackup } = this.weights;
    return (
      (this.stop.staysOnHighway ? 0 : offHighway) +
      (this.arrivePct < this.backupPct ? noBackup : 0)
    );
  }

  /** The first leg, which with a target keeps the 90% rule alone. */
  get driveWeight() {
    const { weights, trip, stop } = this;
    return (
      weights.perSecond * stop.toStopS +
      (trip.car.hasTarget
        ? 0
        : weights.ofArrival(this.rangePct(this.arrivePct)))
    );
  }

  /** Whether it can be the last stop with no flaw after it. With a target, no other trip from it is then as good. */
  get endsAlone() {
    return (
      Math.max(this.leastPct, this.enoughPct) <=
      this.store.capPct + LEVEL_SLACK_PCT
    );
  }

  /** From the origin to here, less the filling that the level on arrival spares. */
  get startWeight() {
    return this.driveWeight + this.arriveWeight(this.arrivePct);
  }

  /** The whole trip's weight with no other stop. */
  get onlyStopWeight() {
    return this.startWeight + this.lastStopWeight(this.leastPct);
  }
}
