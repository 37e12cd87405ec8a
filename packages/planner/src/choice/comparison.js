import { SITE_KM, stopCostWon, WON_PER_MINUTE } from '#rules';
import { CORRIDOR_M } from '../candidates/corridor.js';
import { leastBy, median, spreadOver } from '../lists.js';
import { ON_THE_WAY_M, ON_THE_WAY_S } from '../tuning.js';
import { REPLACEMENTS } from './CostRanking.js';

const MOST_ALTERNATIVES = 5;
const CHART = { best: 20, others: 30 };
const MEDIAN_SAMPLE = 201;

/** Totals are rounded, so a smaller difference is none. */
const LEAST_GAIN_WON = 2;

const stationOf = ({ first }) => first.candidate.index;

/** A station can have a trip for each of its offers, and for each section. This keeps the one listed first. */
function onePerStation(itineraries) {
  const seen = new Set();
  return itineraries.filter(
    each => each && !seen.has(stationOf(each)) && seen.add(stationOf(each)),
  );
}

/** The trips that no other beats on both money and time, the quickest first. */
function unbeatenOf(field, moneyOf) {
  const unbeaten = [];
  for (const trip of field.toSorted((a, b) =>
    Math.round(a.seconds - b.seconds),
  ))
    if (unbeaten.length === 0 || moneyOf(trip) <= moneyOf(unbeaten.at(-1)) - 1)
      unbeaten.push(trip);
  return unbeaten;
}

/** How many stations could be the first stop, and their median cost. One that was never routed is judged by its position. */
function crowdOf({ candidates, field, ranking }, amount) {
  const { route, store } = candidates;
  const reachM = route.likelyReachM(field[0].first.asFirst.reservePct);
  const known = new Map(
    field.toReversed().map(({ first }) => [first.candidate, first.offer]),
  );
  const offerOf = candidate => {
    const { detour, offers } = candidate;
    if (known.has(candidate) || (ranking && detour !== undefined))
      return known.get(candidate);
    const isIn =
      detour === undefined
        ? candidate.likelyM <= reachM && candidate.offsetM <= CORRIDOR_M
        : detour?.barredBy === null;
    return isIn && (ranking ? ranking.likelyOffer(candidate) : offers[0]);
  };
  const eligible = candidates.possibleFirsts.filter(offerOf);
  const costs = spreadOver(eligible, MEDIAN_SAMPLE).flatMap(candidate => {
    const { unitPriceWon } = offerOf(candidate);
    const detourM = candidate.detour?.detourM ?? candidate.likelyDetourM;
    return unitPriceWon
      ? stopCostWon(amount, unitPriceWon, detourM / 1000, store.economy)
      : [];
  });
  const middleWon = median(costs);
  return {
    eligibleCount: eligible.length,
    medianCostWon: middleWon && Math.round(middleWon),
  };
}

/** The station with the lowest unit price below the chosen stop's that the trip does not use, and why it lost: `{ candidate, offer, stop, reason }`. */
function lowerPriceLost(
  { chosen, best, chosenBy, field, others, ranking, candidates },
  amount,
) {
  const limitWon = chosen.first.offer.unitPriceWon ?? 0;
  const isLower = (candidate, { unitPriceWon }) =>
    unitPriceWon !== null &&
    unitPriceWon < limitWon &&
    chosen.visits.every(({ stop }) => stop.candidate.index !== candidate.index);
  const weighed =
    ranking?.quotes ??
    [...field, ...others].map(({ first }) => ({ stop: first }));
  const lost = leastBy(
    weighed.filter(({ stop }) => isLower(stop.candidate, stop.offer)),
    ({ stop }) => 1e9 * stop.offer.unitPriceWon + stop.costWon(amount),
  );
  if (lost) {
    const { stop, lostBy } = lost;
    const byRule = chosenBy === 'cost' ? 'leavesHighway' : 'wholeTrip';
    const byChoice =
      lostBy ?? (stationOf(chosen) === stationOf(best) ? byRule : 'picked');
    const reason =
      stop.costWon(amount) >= chosen.first.costWon(amount)
        ? 'detour'
        : byChoice;
    return { candidate: stop.candidate, offer: stop.offer, stop, reason };
  }
  // An eligible one tells the driver more than one that is barred.
  const barrierOf = ({ detour, mayBeFirst, offsetM }) =>
    detour ? detour.barredBy : !mayBeFirst && offsetM < CORRIDOR_M && 'range';
  const candidate = leastBy(candidates.all, each => {
    const [offer] = each.offers;
    return offer.isFree && isLower(each, offer) && barrierOf(each)
      ? offer.unitPriceWon
      : Infinity;
  });
  return candidate
    ? { candidate, offer: candidate.offers[0], reason: barrierOf(candidate) }
    : null;
}

/** The stops with next to no detour, the cheapest first with its toll, and what the chosen one saves on each: `{ stop, won }`. */
function savingsOf({ chosen, field }, amount) {
  const withToll = stop => stop.costWon(amount) + stop.detour.tolls.extraWon;
  const isOnTheWay = ({ detour, offer }) =>
    offer.unitPriceWon !== null &&
    (detour.staysOnHighway ||
      (detour.detourM < ON_THE_WAY_M && detour.addedS <= ON_THE_WAY_S));
  if (chosen.costWon === null) return [];
  return field
    .map(({ first }) => first)
    .filter(isOnTheWay)
    .map(stop => ({
      stop,
      won: withToll(stop) - withToll(chosen.first),
      isSameSite:
        stop.candidate.metresTo(chosen.first.candidate.position) <=
        1000 * SITE_KM,
    }))
    .sort((a, b) => a.won - b.won);
}

/** The other first stops that are set beside a choice's own. Those that are shown are whole Itineraries. */
export function compareStops(choice) {
  const { chosen, best, others, chosenBy, completed } = choice;
  // Picking a station gives its best trip, so that is the one to show.
  const field = onePerStation(choice.field);
  const { amount, arriveAt } = chosen.visits[0];
  const moneyOf = trip =>
    chosenBy === 'cost' ? (trip.costWon ?? Infinity) : trip.moneyWon;
  // A minute saved for 20,000 won is no choice for any driver.
  const isWorthAThought = trip =>
    [WON_PER_MINUTE.cheapest, WON_PER_MINUTE.quickest].some(
      won =>
        trip.moneyWon - chosen.moneyWon <=
        (won * (chosen.seconds - trip.seconds)) / 60 + LEAST_GAIN_WON,
    );
  const unbeaten = unbeatenOf(field, moneyOf);
  const priced = field.filter(({ costWon }) => costWon !== null);
  const [quickest, cheapest] = [unbeaten[0], leastBy(priced, moneyOf)];

  const rival = leastBy(field, trip =>
    stationOf(trip) === stationOf(chosen) ? Infinity : trip.totalWon,
  );
  const gains = trip =>
    trip.rank < chosen.rank ||
    (trip.rank === chosen.rank &&
      trip.totalWon + LEAST_GAIN_WON < chosen.totalWon);
  const bestValue = rival && gains(completed(rival)) ? rival : undefined;

  // At night a fuel station may be shut, and a rest area's is not.
  const { candidate, offer } = chosen.first;
  const mayBeShut =
    !offer.charger && candidate.source.hoursUnknown(candidate.index, arriveAt);
  const restAreas = mayBeShut
    ? field.filter(({ first }) => first.candidate.isRestArea)
    : [];
  const restArea =
    restAreas.find(({ first }) => first.detour.staysOnHighway) ?? restAreas[0];

  const kept = onePerStation([
    chosen,
    bestValue,
    best,
    restArea,
    isWorthAThought(quickest) && quickest,
    cheapest,
  ]);
  const between = onePerStation([
    ...kept,
    ...unbeaten.filter(isWorthAThought),
  ]).slice(kept.length);
  const placeOf = ({ first }) => field.findIndex(trip => trip.first === first);
  const alternatives = [
    ...kept.slice(1),
    ...spreadOver(between, 1 + MOST_ALTERNATIVES - kept.length),
  ].sort((a, b) => placeOf(a) - placeOf(b));
  return {
    ...crowdOf(choice, amount),
    alternatives: alternatives.map(completed),
    replacements: onePerStation([...field, ...others])
      .slice(0, REPLACEMENTS)
      .map(completed),
    /** The stop that earns each tag. */
    tagged: {
      cheapest: cheapest?.first,
      quickest: quickest.first,
      bestValue: bestValue?.first,
    },
    chart: onePerStation([
      chosen,
      ...alternatives,
      ...priced.slice(0, CHART.best),
      ...spreadOver(priced, CHART.others),
    ])
      .map(({ first }) => first)
      .filter(stop => stop.offer.unitPriceWon !== null),
    savings: savingsOf(choice, amount),
    lost: lowerPriceLost(choice, amount),
  };
}

/** From the last stop of a trip that cannot finish to the next station that it could use, or to the destination. */
export function gapAfter({ visits }, { detours }) {
  const { stop, atM } = visits.at(-1);
  const from = stop.detour;
  const { section, route } = from;
  const beyond = detours
    .filter(
      to =>
        to.section.index > section.index ||
        (to.section === section && to.alongM > from.alongM),
    )
    .map(to => route.leg(from, to, section.driveByPosition(from, to)))
    .filter(leg => leg.barePct > 100);
  return {
    fromM: atM,
    toM: atM + leastBy([...beyond, from.lastLeg], leg => leg.metres).metres,
  };
}
