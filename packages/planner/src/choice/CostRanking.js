import FlatQueue from 'flatqueue';
import { CORRIDOR_M } from '../candidates/corridor.js';
import { stopsAt } from '../graph/Stop.js';
import { Lowest } from '../lists.js';
import { SLACK_PCT } from '../routes/Leg.js';
import { ON_THE_WAY_M, PATIENCE_S, ROUTED_FOR_CLAIM } from '../tuning.js';

/** A watch offers this many in a stop's place, so they are exact too. */
export const REPLACEMENTS = 3;

/** An unknown price comes after every known one. */
const UNKNOWN_COST_WON = 2 ** 30;

/** The spec's choice among quotes, with its ties. */
const byChoiceRule = (a, b) =>
  a.costWon - b.costWon ||
  a.stop.detour.addedMin - b.stop.detour.addedMin ||
  b.stop.offer.freeChargers - a.stop.offer.freeChargers ||
  (a.id > b.id) - (a.id < b.id) ||
  a.delayS - b.delayS;

const isOnCarriageway = ({ stop, costWon }) =>
  stop.detour.staysOnHighway && costWon < UNKNOWN_COST_WON;

/** What buying the amount at a first stop costs, and the time that it adds. */
function quoteOf(stop) {
  const { store, offer, detour, asFirst } = stop;
  const chargeS = offer.chargeSeconds(
    asFirst.ownPct,
    Math.min(100, asFirst.ownPct + store.amountPct),
  );
  return {
    stop,
    id: stop.candidate.id,
    costWon: stop.costWon(store.amount) ?? UNKNOWN_COST_WON,
    delayS: detour.addedS + stop.waitS(detour.firstAt, true) + chargeS,
    isSafe: asFirst.shortPct <= SLACK_PCT,
    /** The condition that it fails: 'reserve', 'slower' or 'wholeTrip'; null if it is admitted. */
    lostBy: null,
  };
}

/** The candidates that could be the quickest, the best value or the cheapest on the way, by their positions. */
function claimants({ possibleFirsts, route, trip, store, picked }) {
  const { car } = trip;
  const reachM = route.likelyReachM(
    car.isElectric ? Math.min(trip.reservePct, car.startPct / 2) : 0,
  );
  const pctPerM = route.pctPerM / car.shareOf(store.kind);
  const [quickest, bestValue, onTheWay] = [3, 1, 1].map(
    times => new Lowest(times * ROUTED_FOR_CLAIM),
  );
  for (const candidate of possibleFirsts) {
    const { likelyM, offsetM, offers, likelyAddedS, isOnExpressway } =
      candidate;
    if (likelyM > reachM || offsetM > CORRIDOR_M) continue;
    const fromPct = Math.max(0, store.levelPct - likelyM * pctPerM);
    for (const offer of offers) {
      const won = offer.assumedWon * store.amount;
      // A lone charger may mean a wait, so more of them settle a tie.
      const waitS = offer.charger
        ? PATIENCE_S / (2 * offer.workingChargers ** 2)
        : 0;
      const seconds =
        likelyAddedS +
        waitS +
        offer.chargeSeconds(fromPct, fromPct + store.amountPct);
      if (offer.charger)
        quickest.offer(
          candidate,
          seconds - (isOnExpressway ? likelyAddedS : 0),
        );
      bestValue.offer(candidate, won + trip.wonPerSecond * seconds);
      if (!offer.charger && 4 * offsetM < ON_THE_WAY_M)
        onTheWay.offer(candidate, won);
    }
  }
  return [...picked, ...quickest.items, ...bestValue.items, ...onTheWay.items];
}

/**
 * The spec's way. A stop costs at least the amount at its price, so stations are routed in that order until they lose.
 * `admitted` has the quotes of the first stops at which one purchase of the amount makes the trip, the cheapest first.
 */
export class CostRanking {
  #candidates;
  #mustFinish;
  #isAnySafe = false;
  /** The most time that a charger may add. */
  #limitS = Infinity;
  /** Every first stop that was routed, with the condition that it lost by. */
  quotes = [];
  admitted = [];
  /** The cheapest of those on the route's own carriageway, if there is one. */
  onCarriageway;

  constructor(candidates) {
    const { store, trip, route } = candidates;
    this.#candidates = candidates;
    // A plug-in hybrid's charge is compared with its fuel even where the trip needs both.
    this.#mustFinish = store === trip.car.mainStore;
    const endPct = route.direct.arrivalPct(trip.car.startPct + store.amountPct);
    if (this.#mustFinish && endPct < trip.arrivePct - SLACK_PCT) return;
    candidates.measure(claimants(candidates));
    this.#admit(candidates.detours);
    const { possibleFirsts } = candidates;
    const onExpressway =
      route.expresswayM > 0
        ? possibleFirsts.filter(each => each.isOnExpressway)
        : [];
    // What is routed can move the limit, which admits or bars others in turn.
    for (let limitS; limitS !== this.#limitS;) {
      limitS = this.#limitS;
      this.#routeBest(onExpressway, 1, isOnCarriageway);
      this.#routeBest(possibleFirsts, REPLACEMENTS, () => true);
    }
    this.onCarriageway = this.admitted.find(isOnCarriageway);
  }

  #admit(detours) {
    const { quotes } = this;
    for (const stop of stopsAt(detours))
      if (stop.asFirst) quotes.push(quoteOf(stop));
    this.#isAnySafe = quotes.some(({ isSafe }) => isSafe);
    const safe = quotes.filter(({ isSafe }) => isSafe || !this.#isAnySafe);
    if (this.#candidates.store.kind === 'charge')
      this.#limitS =
        PATIENCE_S +
        safe.reduce((least, { delayS }) => Math.min(least, delayS), Infinity);
    for (const quote of quotes) quote.lostBy = 'reserve';
    for (const quote of safe) {
      const { asFirst, detour } = quote.stop;
      const finishes =
        (asFirst.endsOnAmount || !this.#mustFinish) &&
        !detour.isTolledAgainstWish;
      quote.lostBy =
        quote.delayS > this.#limitS ? 'slower' : finishes ? null : 'wholeTrip';
    }
    this.admitted = quotes.filter(({ lostBy }) => !lostBy).sort(byChoiceRule);
  }

  /** A station's cheapest offer that may be quick enough. */
  likelyOffer({ offers }) {
    const { amountPct } = this.#candidates.store;
    for (const offer of offers)
      if (offer.chargeSeconds(0, amountPct) <= this.#limitS) return offer;
    return undefined;
  }

  /** Routes `among` until no other could be one of the `count` cheapest admitted stations that `qualify`. */
  #routeBest(among, count, qualifies) {
    const { amount } = this.#candidates.store;
    const limitWon = () => {
      const ids = new Set();
      const last = this.admitted.find(
        quote => qualifies(quote) && ids.add(quote.id).size === count,
      );
      return last && this.#isAnySafe ? last.costWon : Infinity;
    };
    const queue = new FlatQueue();
    for (const candidate of among) {
      const offer =
        candidate.detour === undefined && this.likelyOffer(candidate);
      if (offer)
        queue.push(
          candidate,
          Math.round(amount * offer.unitPriceWon) || UNKNOWN_COST_WON,
        );
    }
    for (let size = count + 1; ; size *= 2) {
      const batch = [];
      for (
        const won = limitWon();
        batch.length < size && queue.peekValue() <= won;
      )
        batch.push(queue.pop());
      if (batch.length === 0) break;
      this.#admit(this.#candidates.measure(batch));
    }
  }
}
