import { OPTION_KINDS } from '#rules';
import { messageFor, notesFor } from './reply/notes.js';
import { describeOption } from './reply/option.js';
import { selectFirstStop } from './stops/firstStop.js';
import { nearestStations } from './stops/nearest.js';
import { Trip } from './trip/Trip.js';

const areSame = ([first, second]) =>
  Boolean(second) &&
  first.stopStationId === second.stopStationId &&
  first.path === second.path;

/**
 * Plans a request that has passed `planRequestSchema`, at `now` (epoch ms).
 * `world` is `{ graph, query, fuel, charge, ratesByOperator }`: a road graph, a query on it (fast
 * or plain), a StationTable of each kind attached to that graph, and the result of `groupRates`.
 */
export function planTrip(world, request, now) {
  const trip = new Trip(world, request, now);
  const courses = trip.findCourses();
  const options = [];
  const omitted = [];
  for (const kind of OPTION_KINDS) {
    const first = courses.reason
      ? courses
      : selectFirstStop(trip, courses[kind], kind);
    if (first.reason) omitted.push({ kind, reason: first.reason });
    else options.push(describeOption(trip, courses[kind], kind, first));
  }

  const reason = options.length === 0 && omitted[0].reason;
  return {
    vehicleId: request.vehicle.id ?? null,
    destination: request.destination,
    levelPct: request.levelPct,
    targetPct: request.targetPct,
    options,
    omitted,
    sameOptions: areSame(options),
    notes: notesFor(trip, courses, options),
    ...(reason && {
      reason,
      message: messageFor(reason),
      nearest: nearestStations(trip),
    }),
  };
}

/** For each option, its weighting and the usable stations of its corridor: what a plan has to route. */
export function tripCandidates(world, request, now) {
  const trip = new Trip(world, request, now);
  const courses = trip.findCourses();
  if (courses.reason) return [];
  const [market] = trip.markets[trip.car.refillKind];
  return OPTION_KINDS.map(kind => ({
    kind,
    weighting: courses[kind].weighting,
    stops: trip
      .survey(courses[kind], market)
      .laterStops()
      .map(stop => ({
        id: stop.id,
        ...market.stopOf(stop.index),
        spot: stop.spot,
        detourKm: stop.detourM / 1000,
        eligible: !stop.barredBy,
      })),
  }));
}
