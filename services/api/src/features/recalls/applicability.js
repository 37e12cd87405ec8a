// Whether a recall of a car's model can be about that car. What is unknown rules nothing out.
import { FUELS, MOTORS, readModelName } from '../models/index.js';

// Lists often call a plug-in just "hybrid".
const MOTORS_OF = {
  ICE: [],
  HEV: ['hybrid'],
  PHEV: ['plugIn', 'hybrid'],
  EV: ['electric'],
};

/** The published list writes an unknown date as 1900 or 1990-01-01. */
const FIRST_REAL_DATE = '1990-01-02';

export function fuelsOf({ powertrain, fuelType }) {
  if (powertrain === 'EV') return [];
  return fuelType ? [fuelType === 'premium' ? 'gasoline' : fuelType] : FUELS;
}

/** The drives that a listed name may state for this car. Its own name counts: a mild hybrid is entered as ICE. */
function drivesOf(car) {
  const named = readModelName(car.name).flatMap(({ drives }) => drives);
  const motors = MOTORS_OF[car.powertrain] ?? (named.length > 0 ? [] : MOTORS);
  return [...named, ...motors, ...fuelsOf(car)];
}

const fitsDrives = (stated, possible) =>
  [MOTORS, FUELS].every(kinds => {
    const ofKind = stated.filter(drive => kinds.includes(drive));
    return (
      ofKind.length === 0 || ofKind.some(drive => possible.includes(drive))
    );
  });

/** A model year's cars are built from as early as the January before it. */
function fitsYear(year, { productionFrom, productionTo }, publishedAt) {
  // A phone may hold a mistyped year, which must not silence every recall.
  if (!year || year > new Date().getFullYear() + 1) return true;
  const [from, to] = [productionFrom, productionTo].map(
    date => (date >= FIRST_REAL_DATE && date) || undefined,
  );
  // Of a period that ends before it starts, either date may be the wrong one.
  const [first = '', last = publishedAt] = to < from ? [] : [from, to];
  return first <= `${year}-12-31` && last >= `${year - 1}-01-01`;
}

/** Names one of the matcher's pairs, from a recall and one of its periods. */
export const listingKey = ({ maker }, { modelName }) =>
  `${maker}\n${modelName}`;

/**
 * Takes a car, `{ name, year?, powertrain?, fuelType? }`, and the matcher's pairs for its name. Gives
 * `periodsOf(recall)`, the periods that name its model; `applyingPeriods(recall)`, those of them that may cover
 * it; and `mayApply(recall)`.
 */
export function judgeFor(car, matches) {
  const possible = drivesOf(car);
  const fits = new Map(
    matches.map(match => [
      listingKey(match, match),
      fitsDrives(match.drives, possible),
    ]),
  );
  const applyingPeriods = recall =>
    recall.periods.filter(
      period =>
        fits.get(listingKey(recall, period)) &&
        fitsYear(car.year, period, recall.publishedAt),
    );
  return {
    periodsOf: recall =>
      recall.periods.filter(period => fits.has(listingKey(recall, period))),
    applyingPeriods,
    mayApply: recall => applyingPeriods(recall).length > 0,
  };
}
