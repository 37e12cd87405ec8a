import { firstFew, firstOf, leastBy } from '../lists.js';
import { FirstStop } from '../search/FirstStop.js';
import { byFarthest } from '../search/Waypoint.js';
import { hazardOf, rankOf, withoutFlaws } from '../search/Weights.js';
import { byChoiceRule, byHighwayFirst } from './order.js';

/** Stops that pass by estimate are driven in order of cost, this many at most, until one holds. */
const MOST_TRIES = 12;

/** How many stops that promise a better total are driven to find out. */
const CONTENDERS = 2;

const WITH_BACKUPS = { findsBackups: true };

const firstOfTrip = ({ itinerary }) => itinerary.visits[0].waypoint;

/**
 * One option's first stop among one survey's stations. `best` is the planner's and `chosen` the
 * driver's, if they picked one. `field` holds the stops that it is fair to set beside them.
 */
export class FirstStopChoice {
  #context;
  #trips = new Map();
  #weighed;
  /** Whether the trip can be finished from any first stop. */
  anyFinishes = true;

  constructor(context, survey, search) {
    this.#context = context;
    this.survey = survey;
    this.search = search;
    const { hasTarget } = context.trip.car;
    /** Every eligible first stop. With no target there is one for each free offer. */
    this.firsts = [];
    for (const stop of survey.eligible) {
      for (const offer of stop.offers) {
        if (hasTarget ? offer !== stop.offer : !offer.isFree) continue;
        const first = new FirstStop(context, stop, offer);
        if (hasTarget || first.leastPct <= 100) this.firsts.push(first);
      }
    }
    if (this.firsts.length === 0) return;
    if (hasTarget) this.#chooseByCost();
    else this.best = this.#chooseByTotal(this.firsts);
  }

  /** Settles `chosen` and its `itinerary`, as far as the car gets. */
  settle(pickedId) {
    const { hasTarget } = this.#context.trip.car;
    const index = pickedId ? this.survey.market.table.indexOf(pickedId) : -1;
    const picked = this.firsts.filter(({ stop }) => stop.index === index);
    this.picked = picked.length > 0;
    if (!this.picked) this.chosen = this.best;
    else this.chosen = hasTarget ? picked[0] : this.#chooseByTotal(picked);

    const { itinerary, weight } = this.tripFrom(this.chosen);
    if (hasTarget && weight < Infinity && itinerary.visits.length > 1) {
      const backed = this.search.bestTrip([this.chosen], WITH_BACKUPS);
      if (rankOf(backed.weight) <= rankOf(weight)) this.#keep(backed);
    } else if (weight === Infinity) {
      const isFree = !hasTarget && !this.picked;
      this.chosen = this.#keep(
        this.search.farthestTrip(
          isFree ? this.search.later.pickFirsts(this.firsts) : [this.chosen],
        ),
      );
      if (isFree) this.best = this.chosen;
    }
    Object.assign(this, this.tripFrom(this.chosen));
    this.search.findBackups(this.itinerary);
    if (!hasTarget) this.#quoteLikeChosen();
    return this;
  }

  /** The first stops whose whole trips are worth estimating. */
  get #worthWeighing() {
    const { survey, firsts } = this;
    if (survey.weighsAll) return firsts;
    if (!this.#weighed) {
      const best = new Set([...survey.best, firstOf(firsts, byFarthest).stop]);
      this.#weighed = firsts.filter(({ stop }) => best.has(stop));
      this.#context.course.priceTolls(this.#weighed.map(({ stop }) => stop));
    }
    return this.#weighed;
  }

  #keep(trip) {
    this.#trips.set(firstOfTrip(trip), trip);
    return firstOfTrip(trip);
  }

  /** The best trip from a first stop: `{ itinerary, weight }`, whose weight is Infinity if it cannot be finished. */
  tripFrom(first) {
    if (!this.#trips.has(first)) {
      this.#context.course.priceTolls([first.stop]);
      const isSettled =
        !this.anyFinishes ||
        (this.#context.trip.car.hasTarget && first.endsAlone);
      const trip = !isSettled && this.search.bestTrip([first]);
      this.#keep(trip.itinerary ? trip : this.search.onlyStop(first));
    }
    return this.#trips.get(first);
  }

  /** With no target: the stop that starts the trip with the lowest total. */
  #chooseByTotal(firsts) {
    const alone = leastBy(firsts, first => first.onlyStopWeight);
    const trip = this.search.bestTrip(
      [...new Set([alone, ...this.search.later.pickFirsts(firsts)])],
      WITH_BACKUPS,
    );
    if (trip.itinerary) return this.#keep(trip);
    if (firsts === this.firsts) this.anyFinishes = false;
    return alone;
  }

  /** With a target: the lowest `costWon` among the stops from which the trip takes the fewest. */
  #chooseByCost() {
    const { firsts, search } = this;
    const order =
      this.#context.optionKind === 'highway' ? byHighwayFirst : byChoiceRule;
    for (const first of firsts) first.quote(first.store.amount);

    this.field = firsts.filter(
      first => first.endsAlone && !first.offer.isFallback,
    );
    if (this.field.length === 0) {
      const fewest = search.bestTrip(
        search.later.pickFirsts(this.#worthWeighing),
      );
      if (fewest.itinerary) {
        this.#narrowToRankOf(this.#keep(fewest), order);
      } else {
        this.anyFinishes = false;
        const asked = firsts.filter(({ offer }) => !offer.isFallback);
        this.field = asked.length > 0 ? asked : firsts;
      }
    }
    this.best = firstOf(this.field, order);
  }

  /** Sets `field` to the stops that do as well as `proven`, so that the first of them in `order` is proven too. */
  #narrowToRankOf(proven, order) {
    const rank = rankOf(this.tripFrom(proven).weight);
    this.field = this.firsts.filter(
      first => first === proven || this.search.reaches(first, rank),
    );
    for (const first of firstFew(this.field, MOST_TRIES, order)) {
      const itsRank = rankOf(this.tripFrom(first).weight);
      if (itsRank < rank) return this.#narrowToRankOf(first, order);
      if (itsRank > rank) continue;
      proven = first;
      break;
    }
    this.field = this.field.filter(first => order(first, proven) >= 0);
  }

  /** With no target the field is the stations that could take the chosen stop's place, each quoted for its purchase. */
  #quoteLikeChosen() {
    const { chosen, itinerary, search } = this;
    const { buyAmount } = itinerary.visits[0];
    const buyPct = buyAmount / chosen.store.unitsPerPct;
    const { stages } = search.later;
    const mostAfter = Math.max(
      itinerary.visits.length - 1,
      stages.stopsAfter(chosen.stop),
    );
    const callWeight = first =>
      first.startWeight +
      first.fillWeight(Math.min(100, first.arrivePct + buyPct));

    const byStop = new Map();
    for (const first of this.firsts) {
      first.quote(buyAmount);
      const rival = byStop.get(first.stop);
      if (
        first.arrivePct + buyPct <= 100 &&
        stages.stopsAfter(first.stop) <= mostAfter &&
        hazardOf(callWeight(first)) <= hazardOf(callWeight(chosen)) &&
        (!rival || callWeight(first) < callWeight(rival))
      )
        byStop.set(first.stop, first);
    }
    this.field = [...byStop.set(chosen.stop, chosen).values()];
  }

  /** The few first stops that promise the lowest total, with no worse flaw than the best trip has. */
  contenders(yardstick) {
    if (!this.anyFinishes) return [];
    const { search } = this;
    const mostHazard = hazardOf(this.tripFrom(this.best).weight);
    const wonOf = (first, weight) => {
      if (hazardOf(weight) > mostHazard || first.offer.unitPriceWon === null)
        return Infinity;
      const { stop, store } = first;
      const spareKm =
        Math.max(0, first.leastPct - first.enoughPct) * store.kmPerPct;
      return (
        withoutFlaws(weight) -
        first.avoidedWeight +
        (stop.tollWon - stop.extraTollWon) -
        spareKm * yardstick.wonPerKm[store.kind]
      );
    };
    let rivals = [];
    const enter = (first, weight) => {
      const won = wonOf(first, weight);
      if (won < (rivals[CONTENDERS - 1]?.won ?? Infinity))
        rivals = firstFew(
          [...rivals, { first, won }],
          CONTENDERS,
          (a, b) => a.won - b.won,
        );
    };

    const goingOn = [];
    for (const first of this.#worthWeighing) {
      if (first.endsAlone) enter(first, first.onlyStopWeight);
      else goingOn.push(first);
    }
    if (goingOn.length > 0)
      for (const first of search.later.pickFirsts(goingOn))
        enter(first, first.estimatedWeight ?? search.estimate(first));
    return rivals.map(rival => rival.first);
  }
}
