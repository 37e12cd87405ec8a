import { STOP_S } from '../tuning.js';
import { fullLegOf, largePurchaseOf, stretchOf } from './likeliest.js';

/** Of a stop's merits, these many come first and are weights. The others count its drawbacks. */
const WEIGHTS = 4;

/** A stop's weights for a small and a large purchase, as a later stop and as the first, and its drawbacks. Lower is better. */
function meritsOf(stop, [fromPct, toPct]) {
  const { trip, detour, store, candidate, asFirst, laterWeight, stopsAround } =
    stop;
  const addedPct =
    detour.firstLeg.usedPct +
    detour.lastLeg.usedPct -
    detour.route.direct.usedPct;
  const base =
    trip.wonPerSecond * detour.addedS +
    addedPct * store.typicalWonPerPct -
    stop.fillWeight(fromPct);
  const small =
    base + stop.fillWeight(Math.min(toPct, fromPct + store.leastBuyPct));
  const large = base + stop.fillWeight(toPct);
  const firstWeight = asFirst
    ? stop.firstWeight + Math.min(0, detour.tolls.addedWon)
    : Infinity;
  return [
    laterWeight + small,
    laterWeight + large,
    firstWeight + small,
    firstWeight + large,
    Number(detour.leavesHighway),
    stopsAround.before,
    stopsAround.after,
    Number(asFirst?.leastPct > store.capPct),
    Number(stop.enoughPct > 100),
    Number(!candidate.source.isAlwaysOpen(candidate.index)),
  ];
}

/** By how much one stop's merits are all lighter than another's; -Infinity if it has a drawback of its own. */
function leadOf(rival, merits) {
  let lead = Infinity;
  for (let at = 0; at < merits.length; at++) {
    if (rival[at] > merits[at]) return -Infinity;
    if (at < WEIGHTS && merits[at] < Infinity)
      lead = Math.min(lead, merits[at] - rival[at]);
  }
  return lead;
}

/**
 * Leaves out each stop that is beaten both by one that is no farther from the start and by one that is no farther from the
 * end, since a trip through it could use one of those two. They must lie within a stretch of it, and may lie up to a
 * third of a leg away if they beat it by the time of a further stop. `stops` are in order along the route.
 */
export function unbeaten(stops, candidates, share) {
  const stretchM = share * stretchOf(candidates);
  const farthestM = Math.max(stretchM, (share * fullLegOf(candidates)) / 3);
  const { comfortWonPerMinute } = candidates.trip;
  const purchase = largePurchaseOf(candidates);
  const merits = stops.map(stop => meritsOf(stop, purchase));
  const { picked } = candidates;

  return stops.filter(({ detour, candidate }, at) => {
    let [isBeatenBefore, isBeatenAfter] = [false, false];
    for (let step = -1; step <= 1; step += 2)
      for (
        let rival = at + step;
        rival >= 0 && rival < stops.length;
        rival += step
      ) {
        const other = stops[rival].detour;
        const apartM = Math.abs(other.there.metres - detour.there.metres);
        if (other.section !== detour.section || apartM > farthestM) break;
        const lead = leadOf(merits[rival], merits[at]);
        const needed =
          apartM > stretchM ? (comfortWonPerMinute * STOP_S) / 60 : 0;
        if (lead < needed || (lead === 0 && rival > at)) continue;
        isBeatenBefore ||= other.there.metres <= detour.there.metres;
        isBeatenAfter ||= other.onward.metres <= detour.onward.metres;
        if (isBeatenBefore && isBeatenAfter) return picked.includes(candidate);
      }
    return true;
  });
}
