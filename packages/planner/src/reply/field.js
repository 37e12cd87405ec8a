import { firstFew, leastBy } from '../lists.js';
import { hazardOf } from '../search/Weights.js';
import {
  bestRestArea,
  lowerPriceLost,
  onePerStation,
  Standings,
} from '../stops/comparisons.js';
import { byChoiceRule } from '../stops/order.js';
import { describeBriefly, describeChoice, nameAndPrice } from './choices.js';

const REPLACEMENTS = 3;

/** Totals are rounded, so a smaller difference is none. */
const LEAST_GAIN_WON = 2;

export const tagsWhere = flags => Object.keys(flags).filter(tag => flags[tag]);

/** The other station among `firsts` whose trip beats the chosen one by most, if any does with no worse flaw. */
function bestValueAmong(firsts, choice, yardstick) {
  const totalOf = first => {
    const { itinerary, weight } = choice.tripFrom(first);
    const isAsSafe =
      hazardOf(weight) <= hazardOf(choice.weight) &&
      (itinerary.keepsReserve ||
        itinerary.lowestPct >= choice.itinerary.lowestPct);
    return isAsSafe ? yardstick.totalWon(itinerary) : Infinity;
  };
  const rival = leastBy(
    firsts.filter(first => first.stop !== choice.chosen.stop),
    totalOf,
  );
  // An unknown price may well be the lower one, so only a trip that cannot finish loses without a total.
  const toBeat = totalOf(choice.chosen);
  const isComparable = toBeat < Infinity || !choice.itinerary.finishes;
  return rival && isComparable && totalOf(rival) + LEAST_GAIN_WON < toBeat
    ? rival
    : undefined;
}

/** The field's best three. A narrow field is topped up from the other stops, so that a watch has three to offer. */
function replacements(standings, contenders, { firsts }) {
  const best = standings.best(REPLACEMENTS);
  if (best.length === REPLACEMENTS) return best;
  return onePerStation([
    ...best,
    ...contenders,
    ...firstFew(firsts, 3 * REPLACEMENTS, byChoiceRule),
  ]).slice(0, REPLACEMENTS);
}

/** The chosen stop as a Choice, with the other first stops set beside it. */
export function describeField(context, choice, yardstick) {
  const { trip } = context;
  const { chosen, best, field } = choice;
  const standings = new Standings(field);
  const arriveAt = trip.timeAfter(chosen.stop.toStopS);
  const mayBeShut =
    chosen.store.kind === 'fuel' &&
    !chosen.stop.isRestArea &&
    chosen.stop.market.hoursUnknown(chosen.stop.index, arriveAt);
  const mustKeep = [best, mayBeShut && bestRestArea(field)];
  const contenders = choice.contenders(yardstick);
  const bestValue = bestValueAmong(
    [...contenders, ...standings.alternativesTo(chosen, mustKeep)],
    choice,
    yardstick,
  );
  const alternatives = standings.alternativesTo(chosen, [
    bestValue,
    ...mustKeep,
  ]);

  const choiceOf = first => {
    const { itinerary } = choice.tripFrom(first);
    const fewerStops =
      first === best &&
      itinerary.finishes &&
      (!choice.itinerary.finishes ||
        itinerary.visits.length < choice.itinerary.visits.length);
    const tags = tagsWhere({
      cheapest: first === standings.cheapest && first.costWon !== null,
      quickest: first === standings.quickest,
      bestValue: first === bestValue,
      restArea: first.stop.isRestArea,
      fewerStops,
    });
    const described = describeChoice(context, itinerary, yardstick, tags);
    if (fewerStops) described.furtherStopCount = itinerary.visits.length - 1;
    return described;
  };
  const lost = lowerPriceLost(choice, trip.car.hasTarget);
  const saving = standings.savingOf(chosen, context.course);
  const { medianCostWon } = standings;
  return {
    ...choiceOf(chosen),
    eligibleCount: field.length,
    medianCostWon,
    savingWon:
      chosen.costWon === null || medianCostWon === null
        ? null
        : medianCostWon - chosen.costWon,
    saving: saving && { won: saving.won, ...nameAndPrice(saving.usual) },
    alternatives: alternatives.map(choiceOf),
    cheapest: replacements(standings, contenders, choice).map(choiceOf),
    chart: standings.chartStops([chosen, ...alternatives]).map(describeBriefly),
    lowerPriceLost: lost && { ...describeBriefly(lost), reason: lost.reason },
  };
}
