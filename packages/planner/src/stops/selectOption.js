import { TripSearch } from '../search/TripSearch.js';
import { rankOf, Weights } from '../search/Weights.js';
import { totalKm } from '../trip/Car.js';
import { Itinerary } from '../trip/Itinerary.js';
import { FirstStopChoice } from './FirstStopChoice.js';

export const needsNoStop = ({ car }, course) => course.directM <= car.firstLegM;

/** The trip with no stop: `{ itinerary, weight }`. Its one leg is judged both as the first and as the last. */
function withNoStop({ trip, course, weights }) {
  const startPct = trip.car.pctOfMetres(1000 * totalKm(trip.car.start));
  const usedPct = trip.car.pctOfMetres(course.directM);
  return {
    itinerary: new Itinerary(trip, course).end(true),
    weight:
      weights.ofArrival(startPct - usedPct) +
      weights.ofLastLeg(startPct, usedPct, course.directS),
  };
}

/** The option's stop of one kind: a settled FirstStopChoice, or `{ reason }`. */
function chooseOfKind(context, kind, searchAmong) {
  const { trip, course, optionKind } = context;
  const { stores, mainStore } = trip.car;
  if (stores[kind].amount === 0) return { reason: 'full' };

  let choice, survey;
  for (const market of trip.markets[kind]) {
    survey = trip.survey(course, market);
    const laterMarket = kind === mainStore.kind ? market : trip.markets.fuel[0];
    const next = new FirstStopChoice(context, survey, searchAmong(laterMarket));
    if (next.best) choice = next;
    if (choice?.anyFinishes) break;
  }
  return (
    choice?.settle(trip.request.pick?.[optionKind]) ?? {
      reason: survey.reasonForNone(),
    }
  );
}

/** `costWon` for each km that the purchase drives; null when the price is unknown. */
export function wonPerKm({ chosen, itinerary }) {
  const [{ amount, cost }] = itinerary.visits;
  const { costWon } = cost;
  return costWon === null ? null : costWon / (amount * chosen.store.economy);
}

function weighHybrid({ trip, course }, { fuel, charge }) {
  const [fuelRate, chargeRate] = [fuel, charge].map(side =>
    side.chosen ? wonPerKm(side) : null,
  );
  const cheaper = chargeRate < fuelRate ? 'charge' : 'fuel';
  const better = fuelRate === null || chargeRate === null ? null : cheaper;
  const chargeAlone = charge.best && charge.tripFrom(charge.best).itinerary;
  const fuelRequired = chargeAlone
    ? !chargeAlone.finishes || chargeAlone.visits.length > 1
    : !needsNoStop(trip, course);

  const chargeWins = trip.car.hasTarget
    ? better === 'charge' && !fuelRequired
    : charge.weight < fuel.weight;
  const preferred = [
    [fuel, charge].find(side => side.picked),
    chargeWins && charge,
    fuel,
    charge,
  ];
  return {
    choice: preferred.find(side => side?.chosen),
    hybrid: { fuel, charge, better, fuelRequired },
  };
}

function chooseStops(context) {
  const { trip, course } = context;
  const { kinds, isHybrid } = trip.car;
  const searches = new Map();
  const searchAmong = market =>
    searches.get(market) ??
    searches
      .set(
        market,
        new TripSearch(context, () => trip.survey(course, market).later),
      )
      .get(market);
  const sides = kinds.map(kind => chooseOfKind(context, kind, searchAmong));
  if (sides.every(side => side.reason)) {
    const telling = sides.find(
      ({ reason }) => reason !== 'noStations' && reason !== 'full',
    );
    return { reason: telling?.reason ?? 'noStations' };
  }
  const [fuel, charge] = sides;
  return isHybrid
    ? weighHybrid(context, { fuel, charge })
    : { choice: sides[0] };
}

/**
 * An option's trip: `{ context, itinerary, choice, hybrid }`, or `{ reason }` when no stop is eligible.
 * `choice` is missing when it makes no stop. `hybrid` has a plug-in's choice of each kind and the verdict.
 */
export function selectOption(trip, course, optionKind) {
  const weights = new Weights(trip, course, optionKind);
  const context = { trip, course, optionKind, weights };
  const direct = trip.car.hasTarget
    ? { weight: Infinity }
    : withNoStop(context);
  const noStop = { context, itinerary: direct.itinerary };
  if (rankOf(direct.weight) === 0 && !trip.request.pick?.[optionKind])
    return noStop;

  const { reason, choice, hybrid } = chooseStops(context);
  const isWorthStopping = choice?.picked || choice?.weight < direct.weight;
  if (direct.weight < Infinity && !isWorthStopping) return noStop;
  return reason
    ? { reason }
    : { context, itinerary: choice.itinerary, choice, hybrid };
}
