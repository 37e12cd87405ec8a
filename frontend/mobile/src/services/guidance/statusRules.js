import { haltOf } from './legRules';
import { availabilityOf, POLL_MS, stageOf, troubleOf } from './tripRules';

// What is refreshed each minute is old once it has missed two turns.
const CURRENT_MS = 2.5 * POLL_MS;

export const isCurrent = (at, now) => now - at <= CURRENT_MS;

/** What can be said now of the next halt's chargers: checking, free, full or unknown. An old count says nothing. */
export function chargersNow({ trip: { chargers }, checkFailed }, now) {
  if (checkFailed) return 'unknown';
  if (!chargers) return 'checking';
  return isCurrent(chargers.at, now)
    ? availabilityOf(chargers.counts)
    : 'unknown';
}

/** Whether the other stops were found just now, for the trip as it is. */
export const areOffersCurrent = ({ trip, offersFailure }, now) =>
  !offersFailure &&
  trip.offers.stage === stageOf(trip) &&
  isCurrent(trip.offers.at, now);

/**
 * The one thing to know about a trip. On the road it is passed, outOfReach, what `chargersNow` gives, or
 * onTheWay where there is no charger to watch. Otherwise it is filling, waiting (for a charger), lastSeenFull, staying or unwatched.
 */
export function statusOf(watch, now) {
  const { trip } = watch;
  const { kind } = haltOf(trip);
  if (trip.phase === 'unwatched') return 'unwatched';
  if (trip.phase === 'arrived') {
    if (kind === 'via') return 'staying';
    // A station that fills after arrival may have been filled by this very car.
    if (!trip.fullSince || trip.fullSince > trip.since) return 'filling';
    return chargersNow(watch, now) === 'full' ? 'waiting' : 'lastSeenFull';
  }
  const trouble = troubleOf(trip);
  if (trouble && trouble !== 'full') return trouble;
  return kind === 'charge' ? chargersNow(watch, now) : 'onTheWay';
}
