// What a reply's trip comes to, read from its own figures, so that the trips of different plans can be compared.
import { WON_PER_MINUTE } from '#rules';
import { visitsOf } from '../../support/agreement.js';
import { real } from './setUp.js';

const TYPICAL_WON_PER_KWH = 350;

/** Levels are shown to a tenth of a percent and times to a tenth of a minute, so two trips may seem this far apart. */
export const ROUNDING = { won: 120, min: 0.2 };

export const suggestedOf = ({ options, suggested }) =>
  options.find(({ kind }) => kind === suggested);

const meanPrices = {};
function meanPriceOf(fuelType) {
  if (meanPrices[fuelType]) return meanPrices[fuelType];
  const prices = real.stations.fuel
    .map(station => station.prices[fuelType])
    .filter(Boolean);
  const sum = prices.reduce((total, won) => total + won);
  return (meanPrices[fuelType] = sum / prices.length);
}

/** What the energy that a trip ends with is worth at typical prices. */
function leftWon({ tankL, fuelType, batteryKWh }, { levels }) {
  const { pct, fuelPct = pct, batteryPct = pct } = levels.at(-1);
  const fuelWon = tankL ? fuelPct * tankL * meanPriceOf(fuelType) : 0;
  return (fuelWon + batteryPct * (batteryKWh ?? 0) * TYPICAL_WON_PER_KWH) / 100;
}

/** Purchases and tolls less the energy left. It is NaN where a price is unknown or the trip cannot be finished. */
export const moneyOf = ({ vehicle }, option) =>
  (option.tripWon ?? NaN) - leftWon(vehicle, option);

export const totalOf = (request, option) =>
  moneyOf(request, option) + WON_PER_MINUTE[request.prefer] * option.tripMin;

export const totalRoundingWon = ({ prefer }) =>
  ROUNDING.won + ROUNDING.min * WON_PER_MINUTE[prefer];

export const stopsTwiceWithin30Km = ({ furtherStops, toStopKm }) =>
  furtherStops.some(
    ({ atKm }, at) => atKm - (furtherStops[at - 1]?.atKm ?? toStopKm) < 30,
  );

/** How often a trip breaks each rule that a plan may pay to keep. */
function breachesOf({ vehicle, targetPct = 0, filters }, option) {
  const chargers = vehicle.powertrain === 'EV' ? visitsOf(option) : [];
  const count = isBroken => chargers.filter(isBroken).length;
  return [
    !option.canFinish,
    !option.keepsReserve,
    Boolean(option.hybrid?.better) && option.hybrid.better !== option.stopKind,
    stopsTwiceWithin30Km(option),
    count(stop => !stop.backup),
    count(stop => stop.leaveLevelPct > Math.max(80, targetPct)),
    count(stop => filters?.speed === 'fast' && stop.chargerSpeed === 'slow'),
  ];
}

/** Whether `rival` breaks a rule that `option` keeps. */
export function breaksMore(request, rival, option) {
  const own = breachesOf(request, option);
  return breachesOf(request, rival).some((count, rule) => count > own[rule]);
}

/** An option in one line, for a failure's message. */
export const inBrief = option =>
  [
    `${option.kind} by ${option.chosenBy}: ${option.totalKm} km, ${option.tripMin} min, ${option.tripWon} won, ends on ${option.destinationLevelPct}%`,
    ...visitsOf(option).map(
      stop =>
        `${stop.stop.name} at ${stop.atKm ?? stop.toStopKm} km, ${stop.arriveLevelPct} to ${stop.leaveLevelPct}% at ${stop.unitPriceWon} won`,
    ),
  ].join('; ');
