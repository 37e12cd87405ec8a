import { Mutex } from 'async-mutex';
import { createFairQueue } from '../fairQueue.js';
import { takeWriteLock } from './recordChange.js';

const PAGE = 20;

/** A notification can be lost with its connection, so the feed is also read this often. */
const POLL_MS = 2000;

/** A subscriber that keeps failing while the database answers must not hold back all later changes. */
const MAX_ATTEMPTS = 3;

/** An import holds the write lock for long. Past this many, writers are refused rather than kept in memory. */
const MAX_WAITING_WRITERS = 2500;

export const RELOAD_EVERYTHING = [
  'sessions',
  'fuel',
  'chargers',
  'fees',
  'tolls',
  'places',
  'roads',
  'heights',
  'models',
].map(what => ({ type: 'reload', what }));

export async function lastChangeId(db) {
  const { id } = await db
    .selectFrom('changes')
    .select(({ fn }) => fn.max('id').as('id'))
    .executeTakeFirstOrThrow();
  return id ?? 0;
}

/** Delivers the changes that any process commits, in commit order, to each subscriber in turn. */
export async function openChangeFeed(db, log) {
  const subscribers = new Set();
  let readUpTo = await lastChangeId(db);
  const deliveries = [];
  const reading = new Mutex();
  const writing = createFairQueue({
    concurrency: 1,
    maxWaiting: MAX_WAITING_WRITERS,
  });
  let queued = null;
  let poll = null;

  function enqueue(change, id) {
    for (const apply of subscribers)
      deliveries.push({ apply, change, id, failed: 0 });
  }

  async function readPage() {
    const rows = await db
      .selectFrom('changes')
      .select(['id', 'change'])
      .where('id', '>', readUpTo)
      .orderBy('id')
      .limit(PAGE)
      .execute();
    for (const { id, change } of rows) {
      // Ids have no gaps, so this process was cut off for longer than changes are kept.
      if (id !== readUpTo + 1)
        RELOAD_EVERYTHING.forEach(reload => enqueue(reload, id));
      enqueue(change, id);
      readUpTo = id;
    }
    return rows.length === PAGE;
  }

  async function deliver() {
    for (; deliveries.length > 0; deliveries.shift()) {
      const [delivery] = deliveries;
      try {
        await delivery.apply(delivery.change, delivery.id);
      } catch (error) {
        if (++delivery.failed < MAX_ATTEMPTS) throw error;
        log.error('A change could not be applied', {
          type: delivery.change.type,
          stack: error.stack,
        });
      }
    }
  }

  async function drain() {
    queued = null;
    for (let more = true; more && poll;) {
      more = await readPage();
      await deliver();
    }
  }

  /** Resolves once every change committed before the call is applied in this process. */
  const caughtUp = () => (queued ??= reading.runExclusive(drain));

  /** Like `caughtUp`, but a failure is only logged: the feed tries again by itself. */
  const wake = () =>
    caughtUp().catch(({ message }) =>
      log.warn('Changes will be read again', { reason: message }),
    );

  return {
    caughtUp,
    wake,

    /** `apply(change, id)` may be async. It must not wait for `caughtUp` or `commit`. */
    subscribe(apply) {
      subscribers.add(apply);
      return () => subscribers.delete(apply);
    },

    /**
     * Runs `write(trx)` as one transaction and resolves once its changes are applied here. Writers
     * take the write lock before they touch a row, so they cannot deadlock. They queue for it here, so
     * that only one of them holds a connection.
     */
    async commit(write) {
      const result = await writing(() =>
        db.transaction().execute(async trx => {
          await takeWriteLock(trx);
          return write(trx);
        }),
      );
      await wake();
      return result;
    },

    /** Starts delivering, from where the feed stood when it was opened. */
    start() {
      poll = setInterval(wake, POLL_MS).unref();
      return caughtUp();
    },

    close() {
      clearInterval(poll);
      poll = null;
      return reading.waitForUnlock();
    },
  };
}
