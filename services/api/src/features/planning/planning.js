import { randomUUID } from 'node:crypto';
import { statSync, unwatchFile, watchFile } from 'node:fs';
import { Mutex } from 'async-mutex';
import { readGraph, RoadFileError } from '#roads';
import { ApiError } from '../../platform/http/ApiError.js';
import { readHeights } from '../heights/index.js';
import { readCongestion } from './congestion.js';
import { createSharedTolls } from './sharedTolls.js';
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
export function openPlanning({ settings, log, db, mirror, changes }) {
  const { graphFile } = settings;
  const pool = createWorkerPool(settings.planWorkers, log);
  const world = createSharedWorld(mirror, pool);
  const tolls = createSharedTolls({ db, log }, world, pool);
  let graph = null;
  let graphRead;
  let graphProblem;
  let isClosed = false;

  const updating = new Mutex();
  const exclusively = update => updating.runExclusive(update);

  /** A file that cannot be read leaves the roads in use as they are. */
  async function loadGraph() {
    const identity = identityOf(graphFile);
    if (identity === graphRead) return;
    try {
      const loaded = await readGraph(graphFile);
      pool.start();
      await world.useGraph(loaded);
      graph = loaded;
      tolls.prepare();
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

  /** The reply to a request that has passed `planRequestSchema`, as JSON text or its `gzip` bytes. */
  const encodedPlan = (request, caller, { gzip } = {}) =>
    pool.call(caller, async run => {
      const shared = sharedWhenReady();
      const heading = { id: randomUUID(), sample: settings.sample };
      const task = {
        version: shared.version,
        request,
        now: Date.now(),
        heading,
        gzip,
      };
      // Copying the references to some fifty arrays takes a tenth of a short plan's time.
      return (await run('plan', task)) ?? run('plan', { ...task, shared });
    });

  const loadHeights = async () => world.useHeights(await readHeights(db));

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

  // The graph is read, and the workers start, while the mirror loads.
  onMirror.fees();
  const ready = Promise.all([
    onMirror.fuel(),
    onMirror.chargers(),
    tolls.load(),
    // Only a battery feels the hills.
    (settings.oneTripNeeds?.chargers ?? true) && loadHeights(),
    exclusively(loadGraph),
  ]);
  mirror.subscribe(event => onMirror[event.what]?.(event));
  changes.subscribe(
    ({ type, what }) =>
      type === 'reload' && what === 'roads' && exclusively(loadGraph),
  );
  changes.subscribe(({ what }) => what === 'tolls' && tolls.load());
  changes.subscribe(({ what }) => what === 'heights' && loadHeights());
  // A graph may also be copied in from another machine, with no change recorded.
  watchFile(
    graphFile,
    { interval: GRAPH_CHECK_MS, persistent: false },
    onGraphFile,
  );

  return {
    ready,

    /** The road graph in use, or null. */
    get graph() {
      return graph;
    },

    whyNotReady: () => (graph ? undefined : graphProblem),

    encodedPlan,

    plan: async (request, caller) =>
      JSON.parse(await encodedPlan(request, caller)),

    /** The roads in `{ west, south, east, north }`, as GeoJSON text. */
    roadsJson: (box, caller) =>
      pool.call(caller, async run =>
        run('backdrop', { roads: sharedWhenReady().roads, box }),
      ),

    /** Whether the roads in use reach the fuel station with this id. */
    isOnRoads: world.isOnRoads,

    matchedTolls: tolls.matched,

    /** Gives plans the hourly congestion observed so far. They use a default until then. */
    async loadCongestion() {
      try {
        for await (const stations of readCongestion(db)) {
          if (isClosed) return;
          await exclusively(() => world.writeCongestion(stations));
        }
      } catch ({ message }) {
        if (!isClosed)
          log.warn('Congestion could not be read', { reason: message });
      }
    },

    async close() {
      isClosed = true;
      unwatchFile(graphFile, onGraphFile);
      await updating.waitForUnlock();
      await tolls.prepared();
      await pool.close();
    },
  };
}
