import { firstFew, firstOf, leastBy, median, spreadOver } from '../lists.js';
import { byChoiceRule, byDelay, compareCosts } from './order.js';

const MOST_ALTERNATIVES = 5;
const CHART_CHEAPEST = 20;
const CHART_OTHERS = 30;

/** A stop that adds no more than this is on the way, as is a rest area on the route's own carriageway. */
const ON_THE_WAY = { metres: 1500, tenths: 20 };
const isOnTheWay = ({ stop }) =>
  stop.staysOnHighway ||
  (stop.detourM < ON_THE_WAY.metres && stop.addedTenths <= ON_THE_WAY.tenths);
/** Of those, the cheapest with its toll is among this many of the cheapest without. */
const CHEAPEST_ON_THE_WAY = 20;

/** The stops that no other beats on both cost and delay, the quickest first. */
function unbeatenStops(field, cheapest) {
  const bestByDelay = new Map();
  for (const first of field) {
    if (first.delayTenths > cheapest.delayTenths) continue;
    const rival = bestByDelay.get(first.delayTenths);
    if (!rival || byChoiceRule(first, rival) < 0)
      bestByDelay.set(first.delayTenths, first);
  }
  const unbeaten = [];
  for (const first of [...bestByDelay.values()].sort(byDelay)) {
    if (unbeaten.length === 0 || compareCosts(first, unbeaten.at(-1)) < 0)
      unbeaten.push(first);
  }
  return unbeaten;
}

/** The cheapest rest area, on the route's own carriageway if there is one. */
export const bestRestArea = field =>
  firstOf(
    field.filter(({ stop }) => stop.isRestArea),
    (a, b) =>
      b.stop.staysOnHighway - a.stop.staysOnHighway || byChoiceRule(a, b),
  );

/** A station can have a FirstStop for each of its offers. This keeps the one listed first. */
export function onePerStation(firsts) {
  const byStop = new Map();
  for (const first of firsts)
    if (first && !byStop.has(first.stop)) byStop.set(first.stop, first);
  return [...byStop.values()];
}

const costWithToll = ({ costWon, stop }) => costWon + stop.extraTollWon;

/** How a field of first stops stand against each other, whichever of them is chosen. */
export class Standings {
  #priced;
  #leaders;
  #unbeaten;

  constructor(field) {
    this.#priced = field.filter(first => first.costWon !== null);
    this.#leaders = firstFew(field, CHART_CHEAPEST, byChoiceRule);
    this.cheapest = this.#leaders[0];
    this.#unbeaten = unbeatenStops(field, this.cheapest);
    this.quickest = this.#unbeaten[0];
    const middleWon = median(this.#priced.map(first => first.costWon));
    this.medianCostWon = middleWon && Math.round(middleWon);
  }

  best(count) {
    return this.#leaders.slice(0, count);
  }

  /** `mustKeep`, the cheapest and the quickest, then as many other unbeaten stations as there is room for. */
  alternativesTo(chosen, mustKeep) {
    const kept = onePerStation([
      chosen,
      ...mustKeep,
      this.quickest,
      this.cheapest,
    ]);
    const others = onePerStation([...kept, ...this.#unbeaten]).slice(
      kept.length,
    );
    return [
      ...kept.slice(1),
      ...spreadOver(others, 1 + MOST_ALTERNATIVES - kept.length),
    ].sort(byChoiceRule);
  }

  /** A bounded picture of the field: `marked`, the cheapest, and a spread of the rest. */
  chartStops(marked) {
    return onePerStation([
      ...marked,
      ...this.#leaders,
      ...spreadOver(this.#priced, CHART_OTHERS),
    ]).filter(first => first.costWon !== null);
  }

  /** What a stop saves, tolls included, on the cheapest that is on the way: `{ usual, won }`, or null if that is at its own site. */
  savingOf(chosen, course) {
    const onTheWay = firstFew(
      this.#priced.filter(isOnTheWay),
      CHEAPEST_ON_THE_WAY,
      byChoiceRule,
    );
    course.priceTolls(onTheWay.map(({ stop }) => stop));
    const usual = leastBy(onTheWay, costWithToll);
    return usual &&
      !usual.stop.isAtSiteOf(chosen.stop) &&
      chosen.costWon !== null
      ? { usual, won: costWithToll(usual) - costWithToll(chosen) }
      : null;
  }
}

function whyLost(first, { chosen, best, field }, hasTarget) {
  if (first.costWon >= chosen.costWon) return 'detour';
  if (hasTarget && !field.includes(first)) return 'moreStops';
  if (chosen !== best) return 'picked';
  return hasTarget ? 'leavesHighway' : 'wholeTrip';
}

/**
 * The station with the lowest unit price below the chosen stop's that the trip does not use, and why
 * it lost: `{ stop, offer, costWon?, reason }`. An eligible one tells the driver more than one out of reach, so it comes first.
 */
export function lowerPriceLost(choice, hasTarget) {
  const limit = choice.chosen.offer.unitPriceWon ?? 0;
  const visited = choice.itinerary.visits.map(({ waypoint }) => waypoint.stop);
  const isLower = (stop, offer) =>
    (offer?.unitPriceWon ?? limit) < limit && !visited.includes(stop);
  const byPrice = (a, b) => a.offer.unitPriceWon - b.offer.unitPriceWon;

  const first = firstOf(
    choice.firsts.filter(({ stop, offer }) => isLower(stop, offer)),
    (a, b) => byPrice(a, b) || byChoiceRule(a, b),
  );
  if (first) {
    const { stop, offer, costWon } = first;
    return { stop, offer, costWon, reason: whyLost(first, choice, hasTarget) };
  }
  const stop = firstOf(
    choice.survey.usable.filter(
      each => each.barredBy && isLower(each, each.offer),
    ),
    (a, b) => byPrice(a, b) || a.index - b.index,
  );
  return stop ? { stop, offer: stop.offer, reason: stop.barredBy } : null;
}
