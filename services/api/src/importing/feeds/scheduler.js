import { Mutex } from 'async-mutex';
import { MINUTE_MS } from '#rules';
import { hasFutureStamps, rewindFutureStamps } from '../clock.js';
import { leaseDueFeeds, releaseFeed, renewLease } from '../feedRepository.js';
import { runFileFeed } from './fileFeed.js';

const LOOK_EVERY_MS = 5000;
const LEASE_S = 90;
const RENEW_EVERY_MS = 5000;
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;

/** A stored time, not a retry loop as in p-retry: the next try may come after a restart, or in another process. */
function retryMs(feed, failures) {
  const longest = Math.min(
    LONGEST_RETRY_MS,
    (feed.everyMinutes ?? Infinity) * MINUTE_MS,
  );
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), longest);
}

/**
 * Runs the feeds that are due, once `start()` is called. A lease in the database gives each run to
 * one of the processes that share it; a process that dies loses its lease after 90 s.
 */
export function openFeeds(service) {
  const { db, log } = service;
  const running = new Map();
  let timer;
  const looking = new Mutex();

  const warn = ({ message }) =>
    log.warn('Feeds cannot reach the database', { reason: message });

  /** A run changes `feed.state` as it goes, and returns how long to wait for the next. */
  async function attempt(feed, signal) {
    const run = service.syncs[feed.kind]?.run ?? runFileFeed;
    try {
      return { waitMs: await run(service, feed, signal), failures: 0 };
    } catch (error) {
      if (signal.aborted || error.name === 'AbortError') return { waitMs: 0 };
      log.warn('A feed failed', { kind: feed.kind, reason: error.message });
      const failures = feed.failures + 1;
      return {
        waitMs: Math.max(error.waitMs ?? 0, retryMs(feed, failures)),
        failures,
        error,
      };
    }
  }

  function begin(feed) {
    const stop = new AbortController();
    let renewing;
    // One at a time: a renewal waits while an import has the database.
    const renew = () =>
      (renewing ??= renewLease(db, feed, LEASE_S)
        .then(held => held || stop.abort(), warn)
        .finally(() => (renewing = undefined)));
    const renewal = setInterval(renew, RENEW_EVERY_MS);
    const done = attempt(feed, stop.signal)
      .then(outcome => releaseFeed(db, feed, outcome))
      .catch(warn)
      .finally(() => {
        clearInterval(renewal);
        running.delete(feed.kind);
      });
    running.set(feed.kind, { stop, done });
  }

  async function beginDue() {
    if (await hasFutureStamps(db))
      await service.changes.commit(trx => rewindFutureStamps(trx, service));
    for (const feed of await leaseDueFeeds(db, [...running.keys()], LEASE_S))
      begin(feed);
  }

  const look = () => looking.runExclusive(beginDue).catch(warn);
  const allDone = () =>
    Promise.all(Array.from(running.values(), run => run.done));

  return {
    start() {
      timer = setInterval(look, LOOK_EVERY_MS).unref();
      look();
    },

    /** Looks now rather than at the next tick, if started. */
    wake: () => timer && look(),

    /** Runs what is due, and resolves once it has ended. */
    runDue: () => look().then(allDone),

    async close() {
      clearInterval(timer);
      timer = undefined;
      await looking.waitForUnlock();
      for (const { stop } of running.values()) stop.abort();
      await allDone();
    },
  };
}
