// Runs in worker threads, outside Jest's sandbox, where searches are several times as fast.
import { workerData } from 'node:worker_threads';
import { buildWorld, planTrip } from '#planner';
import { attachEnd, createPlainQuery, createQuery, openGraph } from '#roads';
import {
  checkByCost,
  compareByTotal,
  tripOf,
  visitsOf,
} from '../../support/agreement.js';
import { admittedByCost } from '../../support/bruteForce.js';
import { plainTrip, weightingsFor } from '../../support/plainTrip.js';
import { callsOf, checkLevels, checkOrder, driveOption } from './drive.js';
import { replayer } from './replay.js';

const { graphBuffer, stations, now, REAL_DATA_DIR } = workerData;
const graph = openGraph(graphBuffer);
const query = createQuery(graph);
const world = await buildWorld(graph, query, stations);
const oracleWorld = { graph, query, tolls: world.tolls, stations, now };
let plainQuery, replay;

export const plan = request => planTrip(world, request, now);

/** A plan without the bulk that no check on many plans reads. */
function lighten(reply) {
  for (const option of reply.options)
    for (const field of ['path', 'chart', 'cheapest']) delete option[field];
  return reply;
}

/** The plan of a planner that knows no thrifty road. */
export function planOnFastestRoad(request) {
  const asFastest =
    (_, method) =>
    (weighting, ...rest) =>
      query[method](weighting === 'thrifty' ? 'fastest' : weighting, ...rest);
  const blind = new Proxy(query, { get: asFastest });
  return lighten(planTrip({ ...world, query: blind }, request, now));
}

/** The planner finds the quickest charger among a sample, so its limit on a stop's time may be this much too high. */
const SAMPLE_SLACK_MIN = 1;

/** Throws where a stop that the cost chooses differs from brute force on the plain Dijkstra. Gives 'equal', 'withinSlack' or 'byTotal' for each option. */
export function compareCost(request) {
  plainQuery ??= createPlainQuery(graph);
  const plainWorld = { ...oracleWorld, query: plainQuery };
  const trips = {};
  return plan(request).options.map(option => {
    const weighting = sectionsOf(request, option)[0].weighting;
    trips[weighting] ??= plainTrip(plainWorld, request, [weighting]);
    const trip = trips[weighting];
    const [best] = admittedByCost(trip);
    const delayMin = option.addedMin + option.waitMin + option.chargeMin;
    // The sample is taken by position, which cannot tell a charger on a road that is quicker than the option's own.
    const isWithinSlack =
      delayMin > best?.limitMin - 0.15 &&
      delayMin <= best.ownRoadLimitMin + SAMPLE_SLACK_MIN &&
      (option.costWon < best.costWon ||
        (option.kind === 'highway' && option.staysOnHighway));
    if (isWithinSlack) return 'withinSlack';
    return checkByCost(trip, option) ? 'equal' : 'byTotal';
  });
}

/** How far the recommended option is over the search that routes every pair of stops, where the total chooses. */
export function compareTotal(request) {
  const [option] = plan(request).options;
  if (option?.kind !== 'recommended' || option.chosenBy !== 'total')
    return null;
  const trip = tripOf(oracleWorld, request, option);
  const { overShare } = compareByTotal(oracleWorld, trip, option);
  return { stopCount: option.stopCount, overShare: Math.min(1e9, overShare) };
}

/** The weightings and direct routes of an option's sections. */
function sectionsOf(request, option) {
  const { ends } = plainTrip(oracleWorld, request, []);
  return weightingsFor(oracleWorld, request, option.kind)
    .map(weightings =>
      weightings.map((weighting, at) => ({
        weighting,
        direct: query.route(weighting, ends[at].spot, ends[at + 1].spot),
      })),
    )
    .find(sections => {
      const metres = sections.reduce(
        (sum, { direct }) => sum + direct.metres,
        0,
      );
      return Math.abs(metres - 1000 * option.directKm) < 1;
    });
}

function checkOption(request, reply, option) {
  const sections = sectionsOf(request, option);
  sections.forEach(({ direct }, at) => {
    const stops = visitsOf(option)
      .filter(({ section }) => section === at)
      .map(({ stop }) => stop);
    if (stops.length > 1) checkOrder(stops, direct.path);
  });
  if (request.vehicle.powertrain === 'PHEV') return;
  const weightings = sections.map(({ weighting }) => weighting);
  const drive = rangePct =>
    driveOption(
      plainTrip(oracleWorld, { ...request, rangePct }, weightings),
      option,
    );
  checkLevels(reply, option, drive(request.rangePct));
  if (request.vehicle.powertrain === 'EV')
    option.lowestColdPct = Math.min(...drive(80).map(call => call.drivenPct));
}

/** Drives each option of a plan. Gives the plan with the `faults` that a driver would meet, and an EV option's `lowestColdPct` with a fifth less range. */
export function drivePlan(request) {
  const reply = plan(request);
  reply.faults = [];
  for (const option of reply.options) {
    try {
      checkOption(request, reply, option);
    } catch ({ message }) {
      reply.faults.push({ message, kind: option.kind, request });
    }
  }
  return lighten(reply);
}

/** Gives the plan, and each option's `navigatedKm`: the fastest way through its stops, via points and shape points. */
export function navigatePlan(request) {
  const reply = plan(request);
  const trip = plainTrip(oracleWorld, request, ['fastest']);
  for (const option of reply.options) {
    const points = option.shapePoints.map(({ atKm, ...position }) => ({
      atKm,
      place: { spot: attachEnd(graph, position) },
    }));
    const places = [...callsOf(trip, option), ...points]
      .sort((a, b) => a.atKm - b.atKm)
      .map(({ place }) => place);
    option.navigatedKm = places.reduce(
      (km, place, at) =>
        km + trip.drives(0, places[at - 1] ?? trip.ends[0], [place])[0].km,
      0,
    );
  }
  return lighten(reply);
}

/** The legs of the suggested option as the replay drives them; none if it cannot be finished. */
export function replayPlan(request) {
  replay ??= replayer(graph, REAL_DATA_DIR);
  const reply = plan(request);
  const option = reply.options.find(({ kind }) => kind === reply.suggested);
  return option?.canFinish ? replay(request, reply, option) : [];
}
