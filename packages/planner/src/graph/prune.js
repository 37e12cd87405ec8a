import { Lowest, remembered } from '../lists.js';
import { ROUTED_IN_STRETCH, SHORTEST_STRETCH_M, STRETCHES } from '../tuning.js';
import { VIOLATION } from './weights.js';

/** About the most that one stop of the trip buys. */
function largestBuyPct({ route, trip, store }) {
  const lackingPct = route.direct.usedPct + trip.arrivePct - trip.car.startPct;
  return Math.max(
    store.leastBuyPct,
    (store.amount ?? 0) / store.unitsPerPct,
    Math.min(lackingPct, store.capPct - trip.reservePct),
  );
}

/** Stops within this of each other can stand in for one another. */
function stretchOf({ route, trip, store }) {
  const fullLegM = (store.capPct - trip.reservePct) / route.pctPerM;
  return Math.max(
    SHORTEST_STRETCH_M,
    Math.min(
      route.direct.metres / STRETCHES.inRoute,
      fullLegM / STRETCHES.inLeg,
    ),
  );
}

/** The candidates worth routing: the rest areas, and the best of each stretch by position, both as a first stop and as a later one. */
export function likeliest(candidates) {
  const { route, trip, store } = candidates;
  const buyPct = largestBuyPct(candidates);
  const fromPct = Math.min(trip.reservePct, 100 - buyPct);
  const wonPerM = route.pctPerM * store.typicalWonPerPct;
  const secondsPerM = route.direct.seconds / route.direct.metres || 0;
  const stretchM = stretchOf(candidates);
  const reachM = route.likelyReachM(0);
  const firstStretchM = Math.max(
    1,
    Math.min(stretchM, reachM / STRETCHES.inFirstLeg),
  );

  const kept = [];
  const groups = new Map();
  const groupAt = key =>
    remembered(groups, key, () => new Lowest(ROUTED_IN_STRETCH));
  for (const candidate of candidates.all) {
    if (candidate.isRestArea) {
      kept.push(candidate);
      continue;
    }
    const { source, index, likelyM, offsetM, section } = candidate;
    const isLikelyFirst = candidate.mayBeFirst && likelyM <= reachM;
    const later = groupAt(Math.floor((likelyM - offsetM) / stretchM));
    const first =
      isLikelyFirst &&
      firstStretchM < stretchM &&
      groupAt(-1 - Math.floor(likelyM / firstStretchM));
    const limit = Math.max(later.limit, first ? first.limit : 0);
    const detourWeight =
      wonPerM * candidate.likelyDetourM +
      trip.wonPerSecond * candidate.likelyAddedS;
    const time = trip.timeAfter(
      route.approaches[section.index].stayS + secondsPerM * likelyM,
    );
    let weight = Infinity;
    for (const offer of candidate.offers) {
      const bound =
        detourWeight +
        offer.assumedWon * buyPct * store.unitsPerPct +
        trip.wonPerSecond * offer.chargeSeconds(fromPct, fromPct + buyPct) +
        (offer.isFallback ? VIOLATION.slowCharger : 0);
      if (bound < Math.min(weight, limit))
        weight = Math.min(
          weight,
          bound + trip.wonPerSecond * source.waitS(index, offer, time),
        );
    }
    if (weight >= limit) continue;
    // One that is likely to be shut comes last.
    if (!source.isOpen(index, time)) weight += VIOLATION.gap;
    later.offer(candidate, weight);
    if (first) first.offer(candidate, weight);
  }
  return [...kept, ...[...groups.values()].flatMap(group => group.items)];
}

/** What a node is compared by: its weights for a small and a large purchase and as the first stop, and what it is good for. */
function meritsOf({ stop, laterWeight }, buyPct) {
  const { trip, detour, store, candidate } = stop;
  const fromPct = Math.min(trip.reservePct, 100 - buyPct);
  const addedPct =
    detour.firstLeg.usedPct +
    detour.lastLeg.usedPct -
    detour.route.direct.usedPct;
  const detourWeight =
    trip.wonPerSecond * detour.addedS + addedPct * store.typicalWonPerPct;
  const buying = pct =>
    detourWeight + stop.fillWeight(fromPct + pct) - stop.fillWeight(fromPct);
  const asFirst = stop.asFirst
    ? stop.startWeight -
      stop.arriveWeight(stop.asFirst.arrivePct) -
      trip.wonPerSecond * detour.firstLeg.seconds +
      Math.min(0, detour.tolls.addedWon)
    : Infinity;
  const [small, large] = [
    buying(Math.min(store.leastBuyPct, buyPct)),
    buying(buyPct),
  ];
  return [
    laterWeight + small,
    laterWeight + large,
    asFirst + small,
    asFirst + large,
    Number(detour.leavesHighway),
    Number(stop.enoughPct > store.capPct),
    Number(stop.enoughPct > 100),
    Number(!candidate.source.isAlwaysOpen(candidate.index)),
  ];
}

/**
 * Leaves out each node that is beaten within a stretch both by one that is no farther from the start and by one that is no
 * farther from the end. A trip through it could use one of those two. `nodes` are in order along the route.
 */
export function unbeaten(nodes, candidates) {
  const stretchM = stretchOf(candidates);
  const buyPct = largestBuyPct(candidates);
  const merits = nodes.map(node => meritsOf(node, buyPct));
  const beats = (rival, at) => {
    let isBetter = rival < at;
    for (let figure = 0; figure < merits[at].length; figure++) {
      if (merits[rival][figure] > merits[at][figure]) return false;
      isBetter ||= merits[rival][figure] < merits[at][figure];
    }
    return isBetter;
  };
  const { picked } = candidates;

  return nodes.filter(({ stop: { detour, candidate } }, at) => {
    let [isBeatenBefore, isBeatenAfter] = [false, false];
    for (const step of [-1, 1])
      for (
        let rival = at + step;
        rival >= 0 && rival < nodes.length;
        rival += step
      ) {
        const other = nodes[rival].stop.detour;
        if (
          other.section !== detour.section ||
          Math.abs(other.there.metres - detour.there.metres) > stretchM
        )
          break;
        if (!beats(rival, at)) continue;
        isBeatenBefore ||= other.there.metres <= detour.there.metres;
        isBeatenAfter ||= other.onward.metres <= detour.onward.metres;
        if (isBeatenBefore && isBeatenAfter) return picked.includes(candidate);
      }
    return true;
  });
}
