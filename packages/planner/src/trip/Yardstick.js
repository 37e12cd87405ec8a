import { median, sumOf } from '../lists.js';

/** The mean unit price of one kind in these itineraries, or else the median along the route. */
function unitPriceWon(trip, course, itineraries, kind) {
  const purchases = itineraries
    .flatMap(({ visits }) => visits)
    .filter(visit => visit.waypoint.store.kind === kind && visit.buyWon > 0);
  if (purchases.length > 0)
    return sumOf(purchases, 'buyWon') / sumOf(purchases, 'buyAmount');
  const [market] = trip.markets[kind];
  const prices = course
    .stationsAlong(market.table)
    .map(index => market.offersAt(index)[0].unitPriceWon)
    .filter(Boolean);
  return median(prices) ?? 0;
}

/** Compares the trips of one plan as if each ended on the levels of its first option. */
export class Yardstick {
  #perSecond;
  #range;
  /** What a km left in each store is worth. */
  wonPerKm = {};

  constructor(options) {
    const [{ context, itinerary }] = options;
    const { trip, course, weights } = context;
    const itineraries = options.map(option => option.itinerary);
    this.#perSecond = weights.perSecond;
    this.#range = itinerary.range;
    for (const kind of trip.car.kinds) {
      const { unitsPerPct, kmPerPct } = trip.car.stores[kind];
      this.wonPerKm[kind] =
        (unitPriceWon(trip, course, itineraries, kind) * unitsPerPct) /
        kmPerPct;
    }
  }

  /** A trip's purchases and tolls, with the difference in what it ends on; null if they are not known. */
  comparedWon({ tripWon, range }) {
    if (tripWon === null) return null;
    let won = tripWon;
    for (const kind in this.wonPerKm)
      won += (this.#range[kind] - range[kind]) * this.wonPerKm[kind];
    return Math.round(won);
  }

  /** The same with the value of its time; Infinity if it is not known. */
  totalWon(itinerary) {
    return (
      (this.comparedWon(itinerary) ?? Infinity) +
      this.#perSecond * itinerary.seconds
    );
  }

  /** The option with the lower total. Where neither is known: the one that finishes, then the quicker. */
  better(options) {
    return options.toSorted(
      ({ itinerary: a }, { itinerary: b }) =>
        this.totalWon(a) - this.totalWon(b) ||
        b.finishes - a.finishes ||
        a.seconds - b.seconds,
    )[0];
  }
}
