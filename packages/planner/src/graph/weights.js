import { SLACK_PCT } from '../routes/Leg.js';
import { MIN_PER_PCT, PATIENCE_S } from '../tuning.js';

// A weight is a trip's total in won, plus its violations. A violation outweighs any total and all the lesser violations
// of a trip, so one search finds the trip with the least serious ones, and the lowest total among those.
const RANK = 2 ** 27;
export const VIOLATION = {
  /** A battery goes past its cap, or a stop has room for less than the least purchase. */
  pastCap: RANK,
  unwantedToll: 8 * RANK,
  belowArriveLevel: 8 ** 2 * RANK,
  belowReserve: 8 ** 3 * RANK,
  slowCharger: 8 ** 4 * RANK,
  /** For each km that the car falls short of the destination. */
  gap: 8 ** 6 * RANK,
};

export const rankOf = weight => Math.round(weight / RANK);
export const isFinished = weight => weight < VIOLATION.gap;

/** Having no backup, or two stops close together. */
export const discomfortWeight = trip =>
  (trip.comfortWonPerMinute * PATIENCE_S) / 60;

/** Leaving on a leg with `shortPct` less than keeps the reserve. */
export function shortfallWeight(trip, shortPct) {
  if (shortPct <= SLACK_PCT) return 0;
  const mildPct = Math.min(shortPct, trip.reservePct / 2);
  return (
    VIOLATION.belowReserve +
    trip.comfortWonPerMinute *
      (MIN_PER_PCT.justUnderReserve * mildPct +
        MIN_PER_PCT.short * (shortPct - mildPct))
  );
}

/** The lowest level on which a leg may be driven: the one that keeps the reserve, or failing that the 90% rule. */
export const leastPctFor = (trip, leg) =>
  Math.min(leg.safePct(trip.reservePct), leg.barePct) - SLACK_PCT;

/** The level on which a last leg keeps the reserve and ends on `arrivePct`. */
export const enoughPctFor = (trip, leg) =>
  Math.max(
    leg.safePct(trip.reservePct),
    leg.floorPct < trip.arrivePct ? leg.usedPct + trip.arrivePct : 0,
  );

/** Driving the last leg from `leavePct`. */
export function lastLegWeight(trip, leg, leavePct) {
  if (leavePct < leastPctFor(trip, leg))
    return VIOLATION.gap * (1 + Math.round(leg.metres / 1000));
  const shortPct =
    trip.arrivePct - Math.max(leg.arrivalPct(leavePct), trip.reservePct);
  return (
    trip.wonPerSecond * leg.seconds +
    shortfallWeight(trip, leg.safePct(trip.reservePct) - leavePct) +
    (shortPct > SLACK_PCT
      ? VIOLATION.belowArriveLevel +
        trip.comfortWonPerMinute * MIN_PER_PCT.short * shortPct
      : 0)
  );
}

export const pastCapWeight = (trip, pastPct) =>
  pastPct > SLACK_PCT
    ? VIOLATION.pastCap +
      trip.comfortWonPerMinute * MIN_PER_PCT.pastCap * pastPct
    : 0;
