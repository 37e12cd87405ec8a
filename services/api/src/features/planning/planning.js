import { randomUUID } from 'node:crypto';
import { statSync, unwatchFile, watchFile } from 'node:fs';
import { Mutex } from 'async-mutex';
import { readGraph, RoadFileError } from '#roads';
import { ApiError } from '../../platform/http/ApiError.js';
import { createSharedWorld } from './sharedWorld.js';
import { createWorkerPool } from './workerPool.js';

const GRAPH_CHECK_MS = 2000;
const NO_ROADS =
  'No roads have been imported. Run: evfuel import roads FILE.osm.pbf';

function identityOf(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  return stats ? `${stats.ino} ${stats.size} ${stats.mtimeMs}` : 'missing';
}

/** Plans trips in worker threads, on the graph file and on what the mirror holds. */
export async function openPlanning({ settings, log, mirror, changes }) {
  const { graphFile } = settings;
  const pool = createWorkerPool(settings.planWorkers, log);
  const world = createSharedWorld(mirror, pool);
  let graph = null;
  let graphRead;
  let graphProblem;

  const updating = new Mutex();
  const exclusively = update => updating.runExclusive(update);

  /** A file that cannot be read leaves the roads in use as they are. */
  async function loadGraph() {
    const identity = identityOf(graphFile);
    if (identity === graphRead) return;
    try {
      const loaded = await readGraph(graphFile);
      await world.useGraph(loaded);
      graph = loaded;
    } catch (error) {
      if (!(error instanceof RoadFileError)) throw error;
      graphProblem = error.code === 'missing' ? NO_ROADS : error.message;
      if (error.code !== 'missing')
        log.error('The road graph cannot be used', { reason: error.message });
    }
    graphRead = identity;
  }

  function sharedWhenReady() {
    if (graph) return world.shared;
    throw new ApiError(503, 'noRoads', {
      en: graphProblem,
      ko: '서버에 도로 데이터가 없어 경로를 계산할 수 없습니다.',
    });
  }

  const onMirror = {
    fuel: () => exclusively(() => world.packStations('fuel')),
    chargers: () => exclusively(() => world.packStations('charge')),
    fees: world.packFees,
    statuses: ({ stations }) => world.writeStatuses(stations),
    confirmed: ({ at }) => world.confirmStatuses(at),
  };
  const onGraphFile = () =>
    exclusively(loadGraph).catch(({ message }) =>
      log.error('The road graph cannot be used', { reason: message }),
    );

  try {
    await onMirror.fuel();
    await onMirror.chargers();
    onMirror.fees();
    await loadGraph();
  } catch (error) {
    await pool.close();
    throw error;
  }
  mirror.subscribe(event => onMirror[event.what]?.(event));
  changes.subscribe(
    ({ type, what }) =>
      type === 'reload' && what === 'roads' && exclusively(loadGraph),
  );
  // A graph may also be copied in from another machine, with no change recorded.
  watchFile(
    graphFile,
    { interval: GRAPH_CHECK_MS, persistent: false },
    onGraphFile,
  );

  return {
    /** The road graph in use, or null. */
    get graph() {
      return graph;
    },

    whyNotReady: () => (graph ? undefined : graphProblem),

    /** The reply of POST /routes/plan, for a request that has passed `planRequestSchema`. */
    async plan(request, caller) {
      const plan = await pool.call(
        'plan',
        {
          shared: sharedWhenReady(),
          request,
          now: Date.now(),
        },
        caller,
      );
      return { id: randomUUID(), sample: settings.sample, ...plan };
    },

    /** The roads in `{ west, south, east, north }`, as GeoJSON text. */
    async roadsJson(box, caller) {
      return pool.call(
        'backdrop',
        { roads: sharedWhenReady().roads, box },
        caller,
      );
    },

    async close() {
      unwatchFile(graphFile, onGraphFile);
      await updating.waitForUnlock();
      await pool.close();
    },
  };
}
