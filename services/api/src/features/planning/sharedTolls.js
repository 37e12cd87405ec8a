import { readTolls } from '../tolls/index.js';

/** Keeps the operator's toll data in the shared `world`. Each worker lays it on the roads for itself. */
export function createSharedTolls({ db, log }, world, pool) {
  let preparing = Promise.resolve();
  let rows;
  let held;

  /** That takes a tenth of a second or more, which neither the server's start nor a first plan should wait for. */
  function prepare() {
    if (!world.shared.roads || !world.shared.tolls) return;
    const inWorker = () =>
      pool.run('prepareTolls', { shared: world.shared, now: Date.now() });
    preparing = preparing
      .then(() => Promise.all(Array.from({ length: pool.size }, inWorker)))
      .catch(({ message }) =>
        log.error('The tolls could not be prepared', { reason: message }),
      );
  }

  return {
    prepare,
    prepared: () => preparing,

    async load() {
      rows = await readTolls(db);
      world.packTolls(rows);
      prepare();
    },

    /** `{ tolls, matches }`: the operator's rows, and what `matchTolls` makes of them if there are roads. */
    async matched() {
      const { roads, tolls } = world.shared;
      if (!roads) return { tolls: rows };
      if (held?.tolls !== tolls || held.roads !== roads) {
        const result = {
          tolls: rows,
          matches: await pool.run('tollMatches', { roads, tolls }),
        };
        held = { roads, tolls, result };
      }
      return held.result;
    },
  };
}
