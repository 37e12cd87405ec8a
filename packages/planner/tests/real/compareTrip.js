// Runs in a worker thread, outside Jest's sandbox, where the plain Dijkstra is several times as fast.
import { workerData } from 'node:worker_threads';
import { buildWorld, planTrip } from '#planner';
import { createPlainQuery, createQuery, openGraph } from '#roads';
import { checkAgainst, checkLegs } from '../support/agreement.js';
import { bruteForce } from '../support/bruteForce.js';

const { graphBuffer, stations, now } = workerData;
const graph = openGraph(graphBuffer);
const plain = createPlainQuery(graph);
const world = await buildWorld(graph, createQuery(graph), stations);

/** Throws where the planner and the brute force differ; otherwise gives the plan's options. */
export default function compareTrip(request) {
  const plan = planTrip(world, request, now);
  const expected = bruteForce(graph, plain, stations, request, now);
  checkAgainst(plan, expected);
  if (request.vehicle.powertrain !== 'PHEV')
    plan.options.forEach((option, at) =>
      checkLegs(graph, world.query, request, option, expected[at].weighting),
    );
  return plan.options;
}
