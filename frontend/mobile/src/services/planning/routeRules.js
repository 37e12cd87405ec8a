import { MOST_VIAS } from '#rules';

// A route is the form's `{ origin, via, destination, returns }`. Its calls are the places after the
// start, and each may have a stay: `stayMin` and `leavePct`.

const DAY_MIN = 24 * 60;
// From mid-afternoon to the next morning.
const FIRST_NIGHT_MIN = 18 * 60;

export const minutesOfNights = nights =>
  FIRST_NIGHT_MIN + (nights - 1) * DAY_MIN;

export const nightsOf = stayMin =>
  Math.floor((stayMin - FIRST_NIGHT_MIN) / DAY_MIN) + 1;

export const placeKey = ({ lat, lng }) => `${lat},${lng}`;

export const isSamePlace = (a, b) =>
  Boolean(a && b) && placeKey(a) === placeKey(b);

export const withoutStay = ({ stayMin, leavePct, ...place }) => place;

/** Stops are numbered, so vias are lettered. */
export const viaLetter = index => String.fromCharCode(65 + index);

export const callsIn = ({ via, destination }) => [...via, destination];

const withCalls = calls => ({
  via: calls.slice(0, -1).filter(Boolean),
  destination: calls.at(-1),
});

/** The destination of a return trip takes up a via. */
export const hasRoomForVia = ({ via, returns }) =>
  via.length + Number(returns) < MOST_VIAS;

// Each of these gives the fields of the route that change.

export const callChanged = (route, index, call) =>
  withCalls(callsIn(route).map((each, at) => (at === index ? call : each)));

export const callRemoved = (route, index) =>
  withCalls(callsIn(route).filter((_, at) => at !== index));

export function callMoved(route, from, to) {
  const calls = callsIn(route);
  calls.splice(to, 0, ...calls.splice(from, 1));
  return withCalls(calls);
}

/** `origin` is a place here. */
export const reversed = ({ origin, via, destination }) => ({
  origin: destination && withoutStay(destination),
  via: [...via].reverse(),
  destination: origin,
});

/** The route as a request has it. A return trip's destination is its last via, and its start is its end. */
export function placesToPlan(route, returnName) {
  const { origin, via, destination, returns } = route;
  if (returns)
    return {
      origin,
      via: callsIn(route),
      destination: { ...origin, name: returnName ?? origin.name },
    };
  return {
    origin,
    ...(via.length > 0 && { via }),
    destination: withoutStay(destination),
  };
}

/** Whether a request ends where it starts. */
export const isReturnTrip = ({ origin, via, destination }) =>
  via?.length > 0 && isSamePlace(origin, destination);
