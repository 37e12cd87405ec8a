// Runs in worker threads, outside Jest's sandbox, where searches are several times as fast.
import assert from 'node:assert/strict';
import { workerData } from 'node:worker_threads';
import { buildWorld, planTrip } from '#planner';
import { attachEnd, createPlainQuery, createQuery, openGraph } from '#roads';
import {
  checkLevels,
  checkSingleStop,
  driveOption,
  scoresOf,
  visitsOf,
} from '../support/agreement.js';
import { bruteForce, highwayWeighting, STOP } from '../support/bruteForce.js';
import { straightKm } from '../support/plainRules.js';
import { extraTollsOf } from '../support/scenario.js';

const { graphBuffer, stations, now } = workerData;
const graph = openGraph(graphBuffer);
const world = await buildWorld(graph, createQuery(graph), stations);
let plain;

/** Throws where a single stop differs from brute force on the plain Dijkstra. Gives how many options it could compare. */
export function compareSingleStop(request) {
  plain ??= createPlainQuery(graph);
  const { options } = planTrip(world, request, now);
  const expected = bruteForce({ graph, query: plain, stations, now }, request);
  return options.filter(option =>
    checkSingleStop(
      option,
      expected.find(({ kind }) => kind === option.kind),
    ),
  ).length;
}

/** How far the recommended option's total is over that of the search that routes every pair of stops, as a share of it. */
export function compareTotal(request) {
  const [option] = planTrip(world, request, now).options;
  if (!option?.stop) return null;
  const extraTollAt = extraTollsOf(world, request, now);
  const [expected] = bruteForce(
    {
      graph,
      query: world.query,
      stations,
      now,
      extraTollAt,
    },
    request,
  );
  const { least, own } = scoresOf(option, expected);
  return {
    stopCount: option.stopCount,
    excess:
      own === least ? 0 : (own - least) / ((least % STOP) - expected.directWon),
  };
}

/** The km along a line to its point that is nearest to a place. */
function kmAlong({ lat, lng }, place) {
  let [km, nearestKm, along] = [0, Infinity, 0];
  for (let at = 1; at < lat.length; at++) {
    const point = { lat: lat[at], lng: lng[at] };
    km += straightKm({ lat: lat[at - 1], lng: lng[at - 1] }, point);
    if (straightKm(point, place) < nearestKm)
      [nearestKm, along] = [straightKm(point, place), km];
  }
  return along;
}

/** Drives each option of a plan, throwing where a driver could not follow it. Gives the plan, with what each drive saw. */
export function drivePlan(request) {
  const plan = planTrip(world, request, now);
  const ends = [request.origin, request.destination].map(end =>
    attachEnd(graph, end),
  );
  const routeBy = weighting => world.query.route(weighting, ...ends);
  for (const option of plan.options) {
    const weighting =
      option.kind === 'highway'
        ? highwayWeighting(routeBy('fastest'), routeBy('expressway'))
        : 'fastest';
    const { path } = routeBy(weighting);
    const alongKm = visitsOf(option).map(({ stop }) => kmAlong(path, stop));
    assert.ok(
      alongKm.every((km, at) => at === 0 || km >= alongKm[at - 1]),
      'it turns back to a stop',
    );
    delete option.path;
    if (request.vehicle.powertrain === 'PHEV') continue;
    checkLevels(
      plan,
      option,
      driveOption(world, request, option, weighting, plan.rangePct),
    );
    option.lowestColdPct = Math.min(
      ...driveOption(world, request, option, weighting, 80),
    );
  }
  return plan;
}
