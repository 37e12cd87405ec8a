import { HOUR_MS, MINUTE_MS } from '#rules';
import { levelsFor } from '../planning/rules';
import { legOf } from './legRules';

export const POLL_MS = MINUTE_MS;
export const WATCH_LIFETIME_MS = 3 * HOUR_MS;
export const ARRIVAL_KM = 0.2;

/** How long a trip waits to be continued after its watch has ended: a night on a slow charger. */
export const PAUSE_LIFETIME_MS = 12 * HOUR_MS;

/** 'free', 'full', or 'unknown' when no matching charger has a current status. */
export function availabilityOf(counts) {
  if (!counts || (counts.total > 0 && counts.unknown === counts.total))
    return 'unknown';
  return counts.available > 0 ? 'free' : 'full';
}

export const isRunning = watch => Boolean(watch) && watch.state !== 'ended';

/** A trip outlasts a watch that ended on arrival or by the clock, until it is continued or stopped. */
export const isOnTrip = watch => Boolean(watch?.request);

export const hasArrived = watch => watch.endedBy === 'arrived';

export const needsOtherStop = watch =>
  Boolean(watch?.alertedAt || watch?.outOfReachAt);

/** What the watch keeps of a plan's stop. */
export const visitOf = planned => ({
  stationId: planned.stopStationId,
  kind: planned.stopKind,
  stop: planned.stop,
  need: planned.need,
  arriveLevelPct: planned.arriveLevelPct,
  leaveLevelPct: planned.leaveLevelPct,
  chargeMin: planned.chargeMin,
  backup: planned.backup,
});

/** The stops of an option and how it ends. `canFinish` is null where the rest is not planned. */
export function itineraryOf(plan, option) {
  const stops = option.stop ? [option, ...option.furtherStops] : [];
  return {
    planId: plan.id,
    visits: stops.map(visitOf),
    leg: option.stopKind === 'charge' ? legOf(option) : null,
    canFinish: option.canFinish,
    destinationLevelPct: option.destinationLevelPct,
    plannedRangePct: plan.rangePct,
  };
}

/** What is left of a watch's own itinerary. */
export const itineraryLeft = watch => ({
  planId: watch.planId,
  visits: [
    ...(hasArrived(watch)
      ? []
      : [
          visitOf({
            ...watch,
            stopStationId: watch.stationId,
            stopKind: 'charge',
          }),
        ]),
    ...watch.furtherStops,
  ],
  leg: null,
  canFinish: watch.canFinish,
  destinationLevelPct: watch.destinationLevelPct,
  plannedRangePct: watch.plannedRangePct,
});

/** The trip for a navigation app. Where the rest is not planned, it ends at the last stop that is. */
export function handOffOf({ visits, canFinish }, destination) {
  const stops = visits.map(({ stop }) => stop);
  return canFinish === null
    ? { stops: stops.slice(0, -1), destination: stops.at(-1) }
    : { stops, destination };
}

/** Where the car is, as far as the watch knows. */
export function whereabouts(watch) {
  const { lat, lng } = watch.stop;
  return hasArrived(watch)
    ? { lat, lng }
    : (watch.position ?? watch.request.origin);
}

/** The rest of the trip, leaving now from `origin` with `levels` and buying only what it needs. */
export function onwardRequest({ request, rangePct }, origin, levels) {
  const { destination, vehicle, card, filters } = request;
  const { prefer, reservePct, arrivePct } = request;
  const charge = { levelPct: Math.round(levels.chargePct) };
  return {
    origin,
    destination,
    vehicle,
    card,
    filters,
    prefer,
    reservePct,
    arrivePct,
    rangePct,
    ...('fuelPct' in levels
      ? { levelPct: Math.round(levels.fuelPct), battery: charge }
      : charge),
  };
}

/** The rest of the trip without the watched stop. A first stop keeps its target, unless the battery has reached it. */
export function replacementRequest(watch) {
  const { request, levels, stationId, stopsMade, approach } = watch;
  // From the station itself, a one-way road hides the chargers of its site that the car has passed.
  const origin = approach ?? whereabouts(watch);
  const onward = {
    ...onwardRequest(watch, origin, levels),
    avoidStationIds: [stationId],
  };
  const { targetPct } = levelsFor(request, 'charge');
  const { levelPct } = levelsFor(onward, 'charge');
  if (stopsMade > 0 || !(targetPct > levelPct)) return onward;
  return onward.battery
    ? {
        ...onward,
        targetPct:
          request.targetPct > onward.levelPct ? request.targetPct : 100,
        battery: { levelPct, targetPct },
      }
    : { ...onward, targetPct };
}
