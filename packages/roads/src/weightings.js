// A weighting says what a route should have least of. Every weight is a time, so that they can be added.

const WON_PER_MINUTE = 330;
const ENERGY_WON_PER_KM = 135;
const TOLL_WON_PER_KM = 48;
const secondsWorth = won => (60 * won) / WON_PER_MINUTE;

const fastest = {
  /** How many times a second counts off the expressway, and on a side street or a service road. */
  offExpressway: 1,
  onSideStreet: 1,
  secondsPerKm: 0,
  /** On top of `secondsPerKm`. */
  secondsPerTolledKm: 0,
  secondsPerTolledEdge: 0,
  secondsPerTollGate: 0,
};

const expressway = { ...fastest, offExpressway: 2, onSideStreet: 2 };

/** Energy, tolls and time, at a typical car's prices. Side streets count more, or their shortness would make rat runs. */
const thrifty = {
  ...fastest,
  offExpressway: 1.15,
  onSideStreet: 1.8,
  secondsPerKm: secondsWorth(ENERGY_WON_PER_KM),
  secondsPerTolledKm: secondsWorth(TOLL_WON_PER_KM),
};

/** Toll roads stay open at a great weight, for a trip that starts on one or has no other way. */
const tollFree = {
  ...thrifty,
  secondsPerTolledKm: 10 * 60,
  // A few metres of toll road can cost a whole entry fare.
  secondsPerTolledEdge: 10 * 60,
  secondsPerTollGate: 2 * 60 * 60,
};

/** A graph's hierarchies are built on these figures, so a change to one needs a new graph format. */
export const WEIGHTING_BY_NAME = { fastest, expressway, thrifty, tollFree };
export const WEIGHTINGS = Object.keys(WEIGHTING_BY_NAME);
