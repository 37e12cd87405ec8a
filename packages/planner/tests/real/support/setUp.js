import { Piscina } from 'piscina';
import { readGraph } from '#roads';
import { planRequestSchema } from '#rules';
import { importAll } from './importAll.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;
const THREADS = 2;

/** `{ env, now, graph, stations, threads }`, once the tests run. */
export const real = {};

/** Threads that plan among the real stations, or among `others` in their place, with every status just confirmed. */
export function openThreads(others) {
  const { graph, now } = real;
  const stations = { ...real.stations, ...others };
  const confirmed = ({ speed, kw, connectors, restricted, status }) => ({
    speed,
    kw,
    connectors,
    restricted,
    status,
    statusAt: now,
  });
  stations.charge = stations.charge.map(station => ({
    ...station,
    chargers: station.chargers.map(confirmed),
  }));
  const pool = new Piscina({
    filename: new URL('tasks.js', import.meta.url).href,
    minThreads: THREADS,
    maxThreads: THREADS,
    workerData: { graphBuffer: graph.buffer, stations, now, REAL_DATA_DIR },
  });
  const run = (name, request) =>
    pool
      .run(planRequestSchema.validateSync(request), { name })
      .catch(({ message }) => {
        throw new Error(`${message}\n${JSON.stringify(request)}`);
      });
  return {
    /** The results of one of tasks.js for each request. */
    async run(name, requests) {
      const results = requests.map(request => run(name, request));
      await Promise.allSettled(results);
      // Parsed here, since Jest's objects and a thread's have different prototypes.
      return JSON.parse(JSON.stringify(await Promise.all(results)));
    },
    close: () => pool.destroy(),
  };
}

beforeAll(async () => {
  Object.assign(real, await importAll(REAL_DATA_DIR, REAL_GRAPH_FILE));
  real.graph = await readGraph(REAL_GRAPH_FILE);
  real.threads = openThreads();
});

afterAll(async () => {
  await real.threads?.close();
  await real.discard?.();
});
