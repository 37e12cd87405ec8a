import { firstFew, firstOf, spreadOver } from '../lists.js';
import { byChoiceRule, byDelay, compareCosts } from './Candidate.js';

const MOST_ALTERNATIVES = 5;
const CHART_CHEAPEST = 20;
const CHART_OTHERS = 30;

/** The stops that no other beats on both cost and delay, the quickest first. */
function unbeatenStops(eligible, cheapest) {
  const bestByDelay = new Map();
  for (const stop of eligible) {
    if (stop.delayTenths > cheapest.delayTenths) continue;
    const rival = bestByDelay.get(stop.delayTenths);
    if (!rival || byChoiceRule(stop, rival) < 0)
      bestByDelay.set(stop.delayTenths, stop);
  }
  const unbeaten = [];
  for (const stop of [...bestByDelay.values()].sort(byDelay)) {
    if (unbeaten.length === 0 || compareCosts(stop, unbeaten.at(-1)) < 0)
      unbeaten.push(stop);
  }
  return unbeaten;
}

/** The cheapest rest area, on the route's own carriageway if there is one. */
export const bestRestArea = eligible =>
  firstOf(
    eligible.filter(stop => stop.isRestArea),
    (a, b) => b.staysOnHighway - a.staysOnHighway || byChoiceRule(a, b),
  );

function medianCostWon(priced) {
  if (priced.length === 0) return null;
  const costs = new Int32Array(priced.length);
  for (let at = 0; at < costs.length; at++) costs[at] = priced[at].costWon;
  costs.sort();
  return Math.round(
    (costs[(costs.length - 1) >> 1] + costs[costs.length >> 1]) / 2,
  );
}

/** How the eligible stops stand against each other, whichever of them is chosen. */
export class Standings {
  #priced;
  #leaders;
  #unbeaten;

  constructor(eligible) {
    this.#priced = eligible.filter(stop => stop.costWon !== null);
    this.#leaders = firstFew(eligible, CHART_CHEAPEST, byChoiceRule);
    this.cheapest = this.#leaders[0];
    this.#unbeaten = unbeatenStops(eligible, this.cheapest);
    this.quickest = this.#unbeaten[0];
    this.medianCostWon = medianCostWon(this.#priced);
  }

  best(count) {
    return this.#leaders.slice(0, count);
  }

  /** The cheapest, the quickest and `alsoKeep`, then as many other unbeaten stops as there is room for. */
  alternativesTo(chosen, alsoKeep) {
    const kept = new Set(
      [this.quickest, this.cheapest, ...alsoKeep].filter(
        stop => stop && stop !== chosen,
      ),
    );
    const others = this.#unbeaten.filter(
      stop => stop !== chosen && !kept.has(stop),
    );
    return [...kept, ...spreadOver(others, MOST_ALTERNATIVES - kept.size)].sort(
      byChoiceRule,
    );
  }

  /** A bounded picture of the field: `marked`, the cheapest, and a spread of the rest. */
  chartStops(marked) {
    const stops = new Set([
      ...marked,
      ...this.#leaders,
      ...spreadOver(this.#priced, CHART_OTHERS),
    ]);
    return [...stops].filter(stop => stop.costWon !== null);
  }
}

const byUnitPrice = (a, b) =>
  a.offer.unitPriceWon - b.offer.unitPriceWon || byChoiceRule(a, b);

/**
 * The station with the lowest unit price below the chosen stop's, and why it lost. An eligible
 * one tells the driver more than one that is out of reach, so it comes first.
 */
export function lowerPriceLost({ usable, eligible }, { stop: chosen, best }) {
  const limit = chosen.offer.unitPriceWon ?? 0;
  const lowestOf = stops =>
    firstOf(
      stops.filter(
        ({ offer }) =>
          offer.unitPriceWon !== null && offer.unitPriceWon < limit,
      ),
      (a, b) =>
        a.offer.unitPriceWon - b.offer.unitPriceWon ||
        (a.barredBy ? a.index - b.index : byUnitPrice(a, b)),
    );
  const stop = lowestOf(eligible) ?? lowestOf(usable);
  if (!stop) return null;
  if (stop.barredBy) return { stop, reason: stop.barredBy };
  if (stop.costWon >= chosen.costWon) return { stop, reason: 'detour' };
  return { stop, reason: chosen === best ? 'leavesHighway' : 'picked' };
}
