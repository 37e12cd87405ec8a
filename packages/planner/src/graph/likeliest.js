import { Lowest, remembered } from '../lists.js';
import { ROUTED_IN_STRETCH, SHORTEST_STRETCH_M, STRETCHES } from '../tuning.js';
import { VIOLATION } from './weights.js';

/** About the most that one stop of the trip buys, as the levels `[fromPct, toPct]`. */
export function largePurchaseOf({ route, trip, store }) {
  const lackingPct = route.direct.usedPct + trip.arrivePct - trip.car.startPct;
  const pct = Math.max(
    store.leastBuyPct,
    store.amountPct,
    Math.min(lackingPct, store.capPct - trip.reservePct),
  );
  const fromPct = Math.min(trip.reservePct, 100 - pct);
  return [fromPct, fromPct + pct];
}

export const fullLegOf = ({ route, trip, store }) =>
  (store.capPct - trip.reservePct) / route.pctPerM;

/** Stops within this of each other can stand in for one another. */
export const stretchOf = candidates =>
  Math.max(
    SHORTEST_STRETCH_M,
    Math.min(
      candidates.route.direct.metres / STRETCHES.inRoute,
      fullLegOf(candidates) / STRETCHES.inLeg,
    ),
  );

/** Gives `weigh(candidate, metres, seconds, limit)`: a large purchase there after that detour, or anything not under `limit`. */
function scaleOf(candidates) {
  const { route, trip, store } = candidates;
  const [lowestPct, toPct] = largePurchaseOf(candidates);
  const buyPct = toPct - lowestPct;
  const amount = buyPct * store.unitsPerPct;
  const wonPerM = route.pctPerM * store.typicalWonPerPct;
  const secondsPerM = route.direct.seconds / route.direct.metres || 0;
  return (
    { source, index, section, likelyM, offers },
    metres,
    seconds,
    limit,
  ) => {
    // Near the start a battery is still high on its curve, where it charges slowly.
    const fromPct = Math.min(
      100 - buyPct,
      Math.max(lowestPct, trip.car.startPct - likelyM * route.pctPerM),
    );
    let least = limit;
    for (const offer of offers) {
      let weight =
        wonPerM * metres +
        offer.assumedWon * amount +
        trip.wonPerSecond *
          (seconds + offer.chargeSeconds(fromPct, fromPct + buyPct)) +
        (offer.isFallback ? VIOLATION.slowCharger : 0);
      if (weight >= least) continue;
      const time = trip.timeAfter(
        route.approaches[section.index].stayS + secondsPerM * likelyM,
      );
      // One that is likely to be shut comes last.
      weight += source.isOpen(index, time)
        ? trip.wonPerSecond * source.waitS(index, offer, time)
        : VIOLATION.gap;
      least = Math.min(least, weight);
    }
    return least;
  };
}

/**
 * Routes the candidates that can matter: the rest areas, and the best few of each stretch by position, as later stops and as
 * the first. A stretch's next few follow unless, even with no detour, they lose to routed stops on both sides.
 */
export function routeLikeliest(candidates) {
  const weigh = scaleOf(candidates);
  const stretchM = stretchOf(candidates);
  const reachM = candidates.route.likelyReachM(0);
  const firstStretchM = Math.max(1, reachM / STRETCHES.inFirstLeg);
  const stretchAt = ({ likelyM, offsetM }) =>
    Math.floor((likelyM - offsetM) / stretchM);

  const certain = candidates.picked;
  const groups = new Map();
  const newGroup = () => new Lowest(ROUTED_IN_STRETCH.most);
  for (const candidate of candidates.all) {
    if (candidate.isOnExpressway) {
      certain.push(candidate);
      continue;
    }
    const { likelyM, mayBeFirst, likelyDetourM, likelyAddedS } = candidate;
    const later = remembered(groups, stretchAt(candidate), newGroup);
    const first =
      firstStretchM < stretchM && mayBeFirst && likelyM <= reachM
        ? remembered(groups, -1 - Math.floor(likelyM / firstStretchM), newGroup)
        : later;
    const weight = weigh(
      candidate,
      likelyDetourM,
      likelyAddedS,
      Math.max(later.limit, first.limit),
    );
    later.offer(candidate, weight);
    if (first !== later) first.offer(candidate, weight);
  }
  const ranked = [...groups.values()].map(group => group.items);
  candidates.measure([
    ...certain,
    ...ranked.flatMap(items => items.slice(0, ROUTED_IN_STRETCH.least)),
  ]);

  const bests = [];
  for (const { candidate, addedM, addedS, addsTooMuch } of candidates.detours) {
    const at = stretchAt(candidate);
    if (!addsTooMuch)
      bests[at] = weigh(candidate, addedM, addedS, bests[at] ?? Infinity);
  }
  candidates.measure(
    ranked.flat().filter(candidate => {
      const at = stretchAt(candidate);
      const limit = Math.max(
        bests[at - 1] ?? bests[at] ?? Infinity,
        bests[at + 1] ?? bests[at] ?? Infinity,
      );
      return weigh(candidate, 0, 0, limit) < limit;
    }),
  );
  if (candidates.detours.every(detour => detour.barredBy))
    candidates.measure(candidates.possibleFirsts);
}
