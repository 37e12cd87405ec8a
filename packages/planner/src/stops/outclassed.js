import { WON_PER_MINUTE } from '#rules';
import { UNKNOWN_PRICE_WON } from '../search/Weights.js';

/** Fewer stations than this are all routed. */
const CROWD = 1000;

/** About 4 km. */
const DISTRICT_DEGREES = 0.04;
const KEPT_IN_DISTRICT = 3;

/** The purchase by which stations are ranked. */
const [FROM_PCT, TO_PCT] = [10, 50];

/** No difference of detour within a district makes up for more than this many minutes, or this much money. */
const MOST_BEHIND = { minutes: 8, won: 300 };

/**
 * In a crowded corridor, the stations that are among the best few of their district by price, power and
 * number of chargers. Rest areas all stay, since a neighbour may be a long way from them by road.
 */
export function withoutOutclassed({ car, prefer, departAt }, stops) {
  if (stops.length < CROWD) return stops;
  const [{ market }] = stops;
  const { lat, lng } = market.table.columns;
  const wonPerSecond = WON_PER_MINUTE[prefer] / 60;
  const amount = (TO_PCT - FROM_PCT) * car.stores[market.kind].unitsPerPct;
  const wonAt = ({ index, offers }) => {
    let least = Infinity;
    for (const offer of offers) {
      const seconds =
        offer.chargeSeconds(FROM_PCT, TO_PCT) +
        market.waitS(index, offer, departAt);
      least = Math.min(
        least,
        amount * (offer.unitPriceWon ?? UNKNOWN_PRICE_WON) +
          wonPerSecond * seconds,
      );
    }
    return least;
  };

  const kept = [];
  const districts = new Map();
  for (const stop of stops) {
    if (stop.isRestArea) {
      kept.push(stop);
      continue;
    }
    // One that closes, or a slow one where fast was asked for, outclasses only its own like.
    const district =
      4 *
        (Math.floor(lat[stop.index] / DISTRICT_DEGREES) * 2 ** 14 +
          Math.floor(lng[stop.index] / DISTRICT_DEGREES)) +
      2 * Number(market.isAlwaysOpen(stop.index)) +
      Number(stop.offers[0].isFallback);
    const best =
      districts.get(district) ?? districts.set(district, []).get(district);
    const won = wonAt(stop);
    let at = best.length;
    while (at > 0 && won < best[at - 1].won) at--;
    if (at === KEPT_IN_DISTRICT) continue;
    best.splice(at, 0, { stop, won });
    if (best.length > KEPT_IN_DISTRICT) best.pop();
  }
  const slackWon = MOST_BEHIND.won + 60 * MOST_BEHIND.minutes * wonPerSecond;
  for (const best of districts.values())
    for (const { stop, won } of best)
      if (won <= best[0].won + slackWon) kept.push(stop);
  return kept.sort((a, b) => a.index - b.index);
}
