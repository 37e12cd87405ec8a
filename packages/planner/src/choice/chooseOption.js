import { lastLegWeight, rankOf } from '../graph/weights.js';
import { byTotal, Itinerary } from '../search/Itinerary.js';
import { HYBRID_PATIENCE_S } from '../tuning.js';
import { chooseFirstStop } from './firstStop.js';

/** `costWon` for each km that the purchase drives; null when the price is unknown. */
export function wonPerKm({ costWon, first, visits }) {
  return costWon && costWon / (visits[0].amount * first.store.economy);
}

/** The spec's verdict between a plug-in hybrid's two choices, and the one that its trip takes. */
function weighHybrid(trip, fuel, charge, needsNoStop) {
  const [fuelRate, chargeRate] = [fuel, charge].map(side =>
    side.chosen ? wonPerKm(side.chosen) : null,
  );
  const cheaper = chargeRate < fuelRate ? 'charge' : 'fuel';
  const better = fuelRate === null || chargeRate === null ? null : cheaper;
  const fuelRequired = charge.best
    ? !charge.best.first.asFirst.endsOnAmount
    : !needsNoStop;
  const patienceS = trip.prefer === 'quickest' ? 0 : HYBRID_PATIENCE_S;
  const chargeWins =
    better === 'charge' &&
    !fuelRequired &&
    charge.chosen.seconds <= fuel.chosen.seconds + patienceS;
  const preferred = [
    [fuel, charge].find(side => side.isPicked),
    chargeWins && charge,
    fuel,
    charge,
  ];
  return {
    choice: preferred.find(side => side?.chosen),
    hybrid: { fuel, charge, better, fuelRequired },
  };
}

function planOn(choosersOf, route, kind) {
  const { trip } = route;
  const { car } = trip;
  const directWeight = lastLegWeight(trip, route.direct, car.startPct);
  const needsNoStop = rankOf(directWeight) === 0;
  const direct = !car.hasTarget && new Itinerary(route, [], directWeight);
  const noStop = { kind, itinerary: direct, needsNoStop: true };
  if (direct && needsNoStop && !trip.request.pick?.[kind]) return noStop;

  const sides = car.kinds.map(each =>
    chooseFirstStop(choosersOf, route, each, kind),
  );
  const { choice, hybrid } = car.isHybrid
    ? weighHybrid(trip, ...sides, needsNoStop)
    : { choice: sides.find(side => side.chosen) };
  const isWorthStopping =
    choice?.isPicked || (!needsNoStop && choice?.chosen.weight < directWeight);
  if (direct?.finishes && !isWorthStopping) return { ...noStop, needsNoStop };
  if (choice)
    return { kind, itinerary: choice.chosen, needsNoStop, choice, hybrid };
  const telling = sides.find(
    ({ reason }) => reason !== 'noStations' && reason !== 'full',
  );
  return { kind, reason: telling?.reason ?? 'noStations' };
}

/** One that has a trip comes first, then one that honours the driver's pick, then the lower total. */
const byMerit = (a, b) =>
  !a.itinerary - !b.itinerary ||
  (a.itinerary &&
    (!a.choice?.isPicked - !b.choice?.isPicked ||
      byTotal(a.itinerary, b.itinerary))) ||
  0;

/**
 * An option's trip on the best of its routes: `{ kind, itinerary, needsNoStop, choice, hybrid }`, or `{ kind, reason }` when no
 * stop is eligible. `choice` is missing when it makes no stop. `hybrid` has a plug-in's choice of each kind and the verdict.
 */
export const chooseOption = (choosersOf, routes, kind) =>
  routes.map(route => planOn(choosersOf, route, kind)).sort(byMerit)[0];

/** The kind of the option with the lower total. A driver who avoids tolls has chosen already. */
export function suggestedOf(options, { avoidTolls }) {
  const [best] = avoidTolls
    ? options
    : options.toSorted((a, b) => byTotal(a.itinerary, b.itinerary));
  return best?.kind ?? null;
}
