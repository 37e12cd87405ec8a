import { isStay } from './legRules';

// A shape point this near may be behind the car by the time that the other app has planned.
const CLEAR_AHEAD_KM = 1;

/**
 * The trip for a navigation app: `{ stops, destination, isTollFree }`. It runs to the next stay and no farther,
 * and ends at a stop from which the way on is not planned. `stops` has the shape points too, marked `isShaping`.
 */
export function handOffOf({ legs, atKm, terms, optionKind }) {
  const last = legs.findIndex(
    ({ goal }, index) => isStay(goal) || !legs[index + 1]?.isPlanned,
  );
  const places = legs
    .slice(0, last + 1)
    .flatMap((leg, index) => [
      ...leg.shapePoints
        .filter(({ km }) => index > 0 || km > atKm + CLEAR_AHEAD_KM)
        .map(({ lat, lng }) => ({ lat, lng, isShaping: true })),
      leg.goal.place,
    ]);
  return {
    stops: places.slice(0, -1),
    destination: places.at(-1),
    isTollFree: Boolean(terms.avoidTolls) && optionKind === 'recommended',
  };
}
