import { heightAt } from '#roads';
import { SLACK_PCT } from '../routes/Leg.js';
import { ON_THE_WAY_M, STREET_SLACK_M } from '../tuning.js';

/** A candidate that has been routed. It is a place on its section, with what a visit adds to the direct route. */
export class Detour {
  #lastLeg;
  #tolls;

  constructor(route, candidate, there, onward) {
    const { section, source, index } = candidate;
    const { direct, trip } = section;
    const { lat, lng, spot } = source.table.columns;
    this.route = route;
    this.candidate = candidate;
    this.section = section;
    this.spot = spot[index];
    this.heightM = heightAt(trip.world.heights, lat[index], lng[index]);
    this.there = there;
    this.onward = onward;
    this.alongM = (there.metres + direct.metres - onward.metres) / 2;

    /** Either may be below 0, where the way through the stop is shorter though slower, or the reverse. */
    this.addedM = there.metres + onward.metres - direct.metres;
    this.addedS = there.seconds + onward.seconds - direct.seconds;
    this.addedExpresswayM =
      there.expresswayM + onward.expresswayM - direct.expresswayM;
    this.detourM = Math.max(0, Math.round(this.addedM));
    this.addedMin = Math.max(0, Math.round(this.addedS / 6) / 10);
    this.staysOnHighway =
      this.detourM < ON_THE_WAY_M &&
      direct.expresswayM > 0 &&
      this.#addedStreetM <=
        STREET_SLACK_M[candidate.isRestArea ? 'restArea' : 'other'] &&
      candidate.isOnExpressway;

    this.firstLeg = route.leg(route.origin, this);
    this.firstAt = trip.timeAfter(this.firstLeg.seconds + this.firstLeg.stayS);
    /** Why it cannot be the first stop: 'range', 'allBusy', 'closed' or 'maxAddedMin'; null if it can. */
    this.barredBy = this.#barrier();
  }

  get #addedStreetM() {
    return this.addedM - this.addedExpresswayM;
  }

  get isInRange() {
    const { firstLeg } = this;
    const { car } = this.section.trip;
    const isFilledBefore = firstLeg.floorPct > -Infinity;
    return (
      (isFilledBefore || Math.round(firstLeg.metres) <= car.firstLegM) &&
      // Roads are measured to the decimetre, and the rule to the metre.
      firstLeg.barePct <= car.startPct + car.usedPct(0.55, 0, 0) + SLACK_PCT
    );
  }

  get addsTooMuch() {
    return this.addedMin > this.section.trip.maxAddedMin;
  }

  /** Whether an offer can be the first. What is free now says nothing after a stay. */
  isOnOffer(offer) {
    return offer.isFree || this.firstLeg.stayS > 0;
  }

  #barrier() {
    const { source, index, offers } = this.candidate;
    if (!this.isInRange) return 'range';
    if (!offers.some(offer => this.isOnOffer(offer))) return 'allBusy';
    if (!source.isOpen(index, this.firstAt)) return 'closed';
    return this.addsTooMuch ? 'maxAddedMin' : null;
  }

  get lastLeg() {
    return (this.#lastLeg ??= this.route.leg(this, this.route.destination));
  }

  /** Whether the route leaves an expressway for this stop, to come back or for good. */
  get leavesHighway() {
    if (this.staysOnHighway || this.#addedStreetM <= STREET_SLACK_M.other)
      return false;
    const isBetweenRides =
      this.there.expresswayM > 0 && this.onward.expresswayM > 0;
    return (
      this.addedExpresswayM < -ON_THE_WAY_M ||
      (isBetweenRides && this.section.isExpresswayAt(this.alongM))
    );
  }

  /** Whether it takes a driver who avoids tolls onto a toll road. */
  get isTolledAgainstWish() {
    return this.section.weighting === 'tollFree' && this.tolls.addedWon > 0;
  }

  /** As its section's only stop: `addedWon` to the direct toll, which may be below 0, and the `extraWon` for entering again. */
  get tolls() {
    if (this.#tolls) return this.#tolls;
    const { section, staysOnHighway } = this;
    const { tolls, leaveAt, directRide } = section;
    const stopAt = leaveAt + 1000 * this.there.seconds;
    const there = {
      passage: this.there.passage,
      leaveAt,
      arriveAt: stopAt,
      staysOnHighway,
    };
    const onward = {
      passage: this.onward.passage,
      leaveAt: stopAt,
      arriveAt: stopAt + 1000 * this.onward.seconds,
    };
    const addedWon =
      tolls.price([there, onward], directRide).tollWon - section.tollWon;
    const extraWon =
      addedWon > 0 && !staysOnHighway
        ? tolls.extraWon(there, onward, directRide)
        : 0;
    return (this.#tolls = { addedWon, extraWon });
  }
}
