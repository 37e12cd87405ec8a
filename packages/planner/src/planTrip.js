import { isoTime, OPTION_KINDS } from '#rules';
import { messageFor, notesFor } from './reply/notes.js';
import { describeOption } from './reply/option.js';
import { toTenth } from './rounding.js';
import { nearestStations } from './stops/nearest.js';
import { selectOption } from './stops/selectOption.js';
import { Trip } from './trip/Trip.js';
import { Yardstick } from './trip/Yardstick.js';

const areSame = ([first, second]) =>
  Boolean(second) &&
  first.stopStationId === second.stopStationId &&
  first.path === second.path;

/** What was asked, with the defaults that the plan used. */
function describeTerms({ request, car, departAt, prefer, reservePct }) {
  const { charge } = car.stores;
  const { homeWonPerKWh } = request;
  return {
    vehicleId: request.vehicle.id ?? null,
    destination: request.destination,
    levelPct: request.levelPct,
    targetPct: request.targetPct ?? null,
    departAt: isoTime(departAt),
    prefer,
    reservePct,
    rangePct: (charge ?? car.mainStore).rangePct,
    ...(charge &&
      homeWonPerKWh !== undefined && {
        homeWonPerKm: toTenth(homeWonPerKWh / charge.economy),
      }),
  };
}

/**
 * Plans a request that has passed `planRequestSchema`, at `now` (epoch ms). `world` is what
 * `buildWorld` gives: a road graph, a query on it (fast or plain), a StationTable of each kind
 * attached to that graph, the charging rates and the tolls.
 */
export function planTrip(world, request, now) {
  const trip = new Trip(world, request, now);
  const courses = trip.findCourses();
  const selected = [];
  const omitted = [];
  for (const kind of OPTION_KINDS) {
    const option = courses.reason
      ? courses
      : selectOption(trip, courses[kind], kind);
    if (option.reason) omitted.push({ kind, reason: option.reason });
    else selected.push(option);
  }

  const yardstick = selected.length > 0 ? new Yardstick(selected) : null;
  const options = selected.map(option => describeOption(option, yardstick));
  const reason = options.length === 0 && omitted[0].reason;
  return {
    ...describeTerms(trip),
    options,
    suggested: yardstick?.better(selected).context.optionKind ?? null,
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
  const [market] = trip.markets[trip.car.mainStore.kind];
  return OPTION_KINDS.map(kind => ({
    kind,
    weighting: courses[kind].weighting,
    stops: trip.survey(courses[kind], market).later.map(stop => ({
      id: stop.id,
      ...market.stopOf(stop.index),
      spot: stop.spot,
      detourKm: stop.detourM / 1000,
      eligible: !stop.barredBy,
    })),
  }));
}
