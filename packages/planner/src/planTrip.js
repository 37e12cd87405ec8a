import { isoTime, OPTION_KINDS } from '#rules';
import { nearestStations } from './candidates/nearest.js';
import { Sources } from './candidates/Sources.js';
import { chooseOption, suggestedOf } from './choice/chooseOption.js';
import { compareStops } from './choice/comparison.js';
import { choosersFor } from './choice/firstStop.js';
import { describeNearest } from './reply/choices.js';
import { messageFor, notesFor } from './reply/notes.js';
import { describeOptions } from './reply/option.js';
import { toTenth } from './reply/rounding.js';
import { findRoutes } from './routes/findRoutes.js';
import { Trip } from './trip/Trip.js';

const areSame = ([first, second]) =>
  Boolean(second) &&
  first.stopStationId === second.stopStationId &&
  first.path === second.path;

/** What was asked, with the defaults that the plan used. */
function describeTerms({
  request,
  car,
  departAt,
  prefer,
  reservePct,
  cruiseKmh,
}) {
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
    cruiseKmh,
    avoidTolls: request.avoidTolls ?? false,
    ...(charge &&
      homeWonPerKWh !== undefined && {
        homeWonPerKm: toTenth(homeWonPerKWh / charge.economy),
      }),
  };
}

/**
 * Plans a request that has passed `planRequestSchema`, at `now` (epoch ms). `world` is what `buildWorld` gives: a road
 * graph, a query on it, the heights, a StationTable of each kind attached to that graph, the charging rates and the tolls.
 */
export function planTrip(world, request, now) {
  const trip = new Trip(world, request, now);
  const sources = new Sources(trip);
  const choosersOf = choosersFor(sources);
  const routes = findRoutes(trip);
  const chosen = OPTION_KINDS.map(kind =>
    routes.reason
      ? { kind, reason: routes.reason }
      : chooseOption(choosersOf, routes[kind], kind),
  );
  const omitted = chosen.filter(({ reason }) => reason);
  const planned = chosen
    .filter(({ itinerary }) => itinerary)
    .map(option => ({
      ...option,
      comparison: option.choice && compareStops(option.choice),
    }));

  const options = describeOptions(trip, planned);
  const suggested = suggestedOf(planned, request);
  const itineraries = Object.fromEntries(
    planned.map(({ kind, itinerary }) => [kind, itinerary]),
  );
  const refusal = routes.reason ? routes : { reason: omitted[0]?.reason };
  return {
    ...describeTerms(trip),
    options,
    suggested,
    omitted,
    sameOptions: areSame(options),
    notes: notesFor(trip, {
      highwayTooSlow: routes.highwayTooSlow,
      options,
      itineraries,
      suggested,
    }),
    ...(options.length === 0 && {
      ...refusal,
      message: messageFor(refusal),
      nearest: nearestStations(trip, sources).map(describeNearest),
    }),
  };
}
