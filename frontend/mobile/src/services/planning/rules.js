import { energyStore, rangeKm, stopKindsOf, WON_PER_MINUTE } from '#rules';
import { isOwnOperator } from '../fees/rules';
import { viaLetter } from './routeRules';

/** The km in one store. `rangePct` is the battery's, in a car that has one. */
export const kmLeft = (vehicle, kind, levelPct, rangePct) =>
  (rangeKm(energyStore(vehicle, kind), levelPct) *
    (kind === stopKindsOf(vehicle).at(-1) ? rangePct : 100)) /
  100;

/** The `{ levelPct, targetPct }` that a stop of this kind counts from. */
export const levelsFor = (request, kind) =>
  (kind === 'charge' && request.battery) || request;

/** An option's stops in order, each with its `atKm`. */
export const stopsOf = option =>
  option.stop
    ? [{ ...option, atKm: option.toStopKm }, ...option.furtherStops]
    : [];

/** An option's stops and vias in driving order. A stop has its `number`; a via has `isVia` and its `letter`. */
export function callsOf(option) {
  const stops = stopsOf(option).map((stop, at) => ({
    ...stop,
    number: at + 1,
  }));
  const stopsIn = wanted => stops.filter(({ section }) => section === wanted);
  const { via } = option;
  return [
    ...via.flatMap((place, at) => [
      ...stopsIn(at),
      { ...place, isVia: true, letter: viaLetter(at) },
    ]),
    ...stopsIn(via.length),
  ];
}

const SAME_PLACE_KM = 0.01;

/**
 * The levels on reaching a via, null past a gap, and the level that the car is filled to there, if it is.
 * A via's own figures are of one store, so a hybrid's two are read from the level line.
 */
export function levelsAtVia({ levels }, via) {
  const { atKm, arriveLevelPct, leaveLevelPct } = via;
  if (arriveLevelPct === null) return { arrival: null, filledPct: null };
  const there = levels.filter(({ km }) => Math.abs(km - atKm) < SAME_PLACE_KM);
  const isHybrid = 'fuelPct' in levels[0];
  const [from, to] = isHybrid
    ? [there[0].batteryPct, there.at(-1).batteryPct]
    : [arriveLevelPct, leaveLevelPct];
  return {
    arrival: isHybrid ? there[0] : { pct: arriveLevelPct },
    filledPct: to > from ? to : null,
  };
}

/** Whether an option's first stop comes after a stay, by when the chargers that are free now say nothing. */
export const followsStay = ({ via, section }) =>
  via.slice(0, section).some(({ stayMin }) => stayMin > 0);

// Less than these is within the error of the estimates.
const SLIGHT = { won: 100, min: 2 };

/** Whether a driver could not tell a plan's options apart: the same stops and main roads, for about the same money and time. */
export function optionsAreAlike({ sameOptions, options }) {
  if (sameOptions || options.length < 2) return sameOptions;
  const [a, b] = options;
  const outlineOf = option =>
    JSON.stringify([
      option.roads,
      option.canFinish,
      stopsOf(option).map(stop => stop.stopStationId),
    ]);
  return (
    Math.abs(a.tripWon - b.tripWon) < SLIGHT.won &&
    Math.abs(a.tripMin - b.tripMin) < SLIGHT.min &&
    outlineOf(a) === outlineOf(b)
  );
}

/** Whether the driver's card has no listed rate at a stop that belongs to another operator. */
export const mayRefuseCard = (card, { unitPriceWon, stop }) =>
  Boolean(card) && unitPriceWon === null && !isOwnOperator(card, stop);

/** All that a stop adds: the detour, the wait and the charging. */
export const addedMinOf = ({ addedMin, waitMin = 0, chargeMin = 0 }) =>
  addedMin + waitMin + chargeMin;

/** Whether the first stop has to buy more than the target alone would. */
export const buysBeyondTarget = ({ buyAmount, amount }) =>
  buyAmount - amount >= 0.1;

/** The purchase and the detour's energy, for what is really bought. `costWon` covers only the target's amount. */
export const stopWonOf = stop =>
  stop.costWon !== null && buysBeyondTarget(stop)
    ? stop.buyWon + stop.detourWon
    : stop.costWon;

/** The lowest level that the car arrives anywhere with, if that is under the reserve. A hybrid's lies in its tank. */
export function lowArrivalPct(option, reservePct) {
  const { levels } = option;
  const arrivals =
    'fuelPct' in levels[0]
      ? levels.slice(1).map(({ fuelPct }) => fuelPct)
      : [
          ...callsOf(option).map(({ arriveLevelPct }) => arriveLevelPct),
          option.destinationLevelPct,
        ].filter(pct => pct !== null);
  const lowest = Math.round(Math.min(...arrivals));
  return lowest < reservePct ? lowest : null;
}

/** Trips by what they cost in all, then by time. Those with no total come last, the unfinished after the unpriced. */
const byWholeTrip = (a, b) =>
  b.canFinish - a.canFinish ||
  (a.comparedWon === null) - (b.comparedWon === null) ||
  a.comparedWon - b.comparedWon ||
  a.tripMin - b.tripMin;

/** An option's first stop and its alternatives, in the order that numbers them. */
export const choicesOf = option => [
  option,
  ...[...option.alternatives].sort(byWholeTrip),
];

/** A whole trip's cost with the value of its time. One with an unknown price counts its time alone. */
export const totalWonOf = ({ comparedWon, tripMin }, prefer) =>
  (comparedWon ?? 0) + tripMin * WON_PER_MINUTE[prefer];

// About two minutes under Balanced. A smaller gain is within the error of the estimates.
const NOTABLE_GAIN_WON = 300;

/** The alternative whose whole trip beats the option's by enough to point it out. */
export function betterStopThan(option, prefer) {
  const best = option.alternatives.find(
    ({ tags, canFinish }) => canFinish && tags.includes('bestValue'),
  );
  if (!best || option.comparedWon === null) return best;
  const gainWon = totalWonOf(option, prefer) - totalWonOf(best, prefer);
  return gainWon >= NOTABLE_GAIN_WON ? best : undefined;
}
