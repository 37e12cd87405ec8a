import FlatQueue from 'flatqueue';
import { CORRIDOR_M } from '../candidates/corridor.js';
import { stopsAt } from '../graph/Stop.js';
import { lowest } from '../lists.js';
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
  compareIds(a.stop.candidate.id, b.stop.candidate.id) ||
  a.delayS - b.delayS;

const compareIds = (a, b) => (a < b ? -1 : Number(a > b));

/** What buying the amount at a first stop costs, and the time that it adds. */
function quoteOf(stop) {
  const { store, offer, detour, asFirst } = stop;
  const toPct = Math.min(
    100,
    asFirst.ownPct + store.amount / store.unitsPerPct,
  );
  return {
    stop,
    costWon: stop.costWon(store.amount) ?? UNKNOWN_COST_WON,
    delayS:
      Math.max(0, detour.addedS) +
      stop.waitS(detour.firstAt, true) +
      offer.chargeSeconds(asFirst.ownPct, toPct),
    isSafe: asFirst.shortPct <= SLACK_PCT,
    /** The condition that it fails: 'reserve', 'slower' or 'wholeTrip'; null if it is admitted. */
    lostBy: null,
  };
}

/** The candidates that could be the quickest, the best value or the cheapest on the way, by their positions. */
function claimants({ possibleFirsts, route, trip, store, picked }) {
  const { car } = trip;
  const amountPct = store.amount / store.unitsPerPct;
  const reachM = route.likelyReachM(
    car.isElectric ? Math.min(trip.reservePct, car.startPct / 2) : 0,
  );
  const inReach = possibleFirsts.filter(
    ({ likelyM, offsetM }) => likelyM <= reachM && offsetM <= CORRIDOR_M,
  );
  const best = (candidates, wonShare, wonPerSecond) =>
    lowest(candidates, ROUTED_FOR_CLAIM, candidate => {
      const usedPct =
        (candidate.likelyM * route.pctPerM) / car.shareOf(store.kind);
      const fromPct = Math.max(0, store.levelPct - usedPct);
      let least = Infinity;
      for (const offer of candidate.offers) {
        const seconds =
          candidate.likelyAddedS +
          offer.chargeSeconds(fromPct, fromPct + amountPct);
        // A lone charger may mean a wait, so more of them settle a tie.
        const waitS = offer.charger
          ? PATIENCE_S / (2 * offer.workingChargers ** 2)
          : 0;
        least = Math.min(
          least,
          wonShare * offer.assumedWon * store.amount +
            wonPerSecond * (seconds + waitS),
        );
      }
      return least;
    });
  return [
    ...picked,
    ...possibleFirsts.filter(candidate => candidate.isRestArea),
    ...best(inReach, 0, 1),
    ...best(inReach, 1, trip.wonPerSecond),
    ...best(
      inReach.filter(({ likelyDetourM }) => likelyDetourM < ON_THE_WAY_M / 2),
      1,
      0,
    ),
  ];
}

/**
 * The first stops at which one purchase of the amount makes the trip, the cheapest first: `{ admitted, quotes, isLikely }`,
 * or null if there is none. A stop costs at least the amount at its price, so stations are routed in that order until
 * they lose. `quotes` also has those that were routed and lost, and `isLikely(offer)` judges one that never was.
 */
export function quotesByCost(candidates) {
  const { store, trip, route } = candidates;
  const { car } = trip;
  const amountPct = store.amount / store.unitsPerPct;
  // A plug-in hybrid's charge is compared with its fuel even where the trip needs both.
  const mustFinish = store === car.mainStore;
  if (
    mustFinish &&
    route.direct.arrivalPct(car.startPct + amountPct) <
      trip.arrivePct - SLACK_PCT
  )
    return null;

  const quotes = [];
  let limitS = Infinity;
  const admittedWith = detours => {
    for (const stop of stopsAt(detours))
      if (stop.asFirst) quotes.push(quoteOf(stop));
    const mustBeSafe = quotes.some(({ isSafe }) => isSafe);
    const safe = quotes.filter(({ isSafe }) => isSafe || !mustBeSafe);
    if (store.kind === 'charge')
      limitS =
        PATIENCE_S +
        safe.reduce((least, { delayS }) => Math.min(least, delayS), Infinity);
    for (const quote of quotes) quote.lostBy = 'reserve';
    for (const quote of safe) {
      const finishes = !mustFinish || quote.stop.asFirst.endsOnAmount;
      quote.lostBy =
        quote.delayS > limitS ? 'slower' : finishes ? null : 'wholeTrip';
    }
    return {
      admitted: quotes.filter(({ lostBy }) => !lostBy).sort(byChoiceRule),
      isSettled: mustBeSafe,
    };
  };
  candidates.measure(claimants(candidates));
  let { admitted, isSettled } = admittedWith(candidates.detours);

  const isLikely = offer => offer.chargeSeconds(0, amountPct) <= limitS;
  const queue = new FlatQueue();
  for (const candidate of candidates.possibleFirsts) {
    // Offers are in order of price.
    const offer = candidate.offers.find(isLikely);
    if (offer)
      queue.push(
        candidate,
        offer.unitPriceWon
          ? Math.round(store.amount * offer.unitPriceWon)
          : UNKNOWN_COST_WON,
      );
  }
  for (let count = 2 * ROUTED_FOR_CLAIM; ; count *= 2) {
    const stations = [
      ...new Map(
        admitted
          .toReversed()
          .map(quote => [quote.stop.candidate.index, quote.costWon]),
      ).values(),
    ];
    const toBeatWon =
      (isSettled && stations.sort((a, b) => a - b)[REPLACEMENTS - 1]) ||
      Infinity;
    const batch = [];
    while (batch.length < count && queue.peekValue() <= toBeatWon)
      batch.push(queue.pop());
    if (batch.length === 0)
      return admitted.length > 0 ? { admitted, quotes, isLikely } : null;
    ({ admitted, isSettled } = admittedWith(candidates.measure(batch)));
  }
}
