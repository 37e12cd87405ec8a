import { WON_PER_MINUTE } from '#rules';
import { firstFew } from '../lists.js';
import { UNKNOWN_PRICE_WON } from '../search/Weights.js';

/** Fewer stations than this are all routed. */
export const CROWD = 1000;

/** About 6 km. */
const DISTRICT_DEGREES = 0.06;
const KEPT_IN_DISTRICT = 3;

/** The purchase by which stations are ranked. */
const [FROM_PCT, TO_PCT] = [10, 50];

/** No difference of detour within a district makes up for more than this many minutes, or this much money. */
const MOST_BEHIND = { minutes: 8, won: 300 };

const byWon = (a, b) => a.won - b.won;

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
  const wonAt = ({ index, offers }, toBeat) => {
    let least = Infinity;
    for (const offer of offers) {
      const won =
        amount * (offer.unitPriceWon ?? UNKNOWN_PRICE_WON) +
        wonPerSecond * offer.chargeSeconds(FROM_PCT, TO_PCT);
      if (won < Math.min(least, toBeat))
        least = Math.min(
          least,
          won + wonPerSecond * market.waitS(index, offer, departAt),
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
    const best = districts.get(district) ?? [];
    const toBeat = best[KEPT_IN_DISTRICT - 1]?.won ?? Infinity;
    const won = wonAt(stop, toBeat);
    if (won < toBeat)
      districts.set(
        district,
        firstFew([...best, { stop, won }], KEPT_IN_DISTRICT, byWon),
      );
  }
  const slackWon = MOST_BEHIND.won + 60 * MOST_BEHIND.minutes * wonPerSecond;
  for (const best of districts.values())
    for (const { stop, won } of best)
      if (won <= best[0].won + slackWon) kept.push(stop);
  return kept.sort((a, b) => a.index - b.index);
}
