import { sql } from 'kysely';
import { asJson } from '../platform/database/bulk.js';

const upsertFeed = (db, kind, values, onUpdate = values) =>
  db
    .insertInto('feeds')
    .values({ kind, ...values })
    .onConflict(conflict => conflict.column('kind').doUpdateSet(onUpdate))
    .execute();

export function noteSuccess(db, kind, report) {
  const values = {
    dataAsOf: report.leavesAge ? null : report.asOf,
    lastSuccessAt: new Date(),
    lastReport: asJson(report),
    lastError: null,
    lastErrorAt: null,
  };
  const dataAsOf = sql`greatest(feeds.data_as_of, excluded.data_as_of)`;
  return upsertFeed(db, kind, values, { ...values, dataAsOf });
}

export const noteFailure = (db, kind, message) =>
  upsertFeed(db, kind, { lastError: message, lastErrorAt: new Date() });

export const readFeeds = db => db.selectFrom('feeds').selectAll().execute();

/** Changes a feed's settings, and makes it due. A run in progress loses its hold on it. */
export const saveFeedSettings = (db, kind, { sources, state, ...settings }) =>
  upsertFeed(db, kind, {
    ...settings,
    sources: asJson(sources),
    state: asJson(state),
    nextRunAt: sources.length ? sql`now()` : null,
    failures: 0,
    leaseId: null,
    leaseUntil: null,
  });

/** Whether the feed is scheduled, and so has been made due. */
export async function makeDue(db, kind) {
  const rows = await db
    .updateTable('feeds')
    .set({ nextRunAt: sql`now()` })
    .where('kind', '=', kind)
    .where('nextRunAt', 'is not', null)
    .returning('kind')
    .execute();
  return rows.length > 0;
}

const leaseEnd = seconds => sql`now() + make_interval(secs => ${seconds})`;

/** Takes the feeds that are due and that no process holds, less the `busy` kinds. One process wins each. */
export const leaseDueFeeds = (db, busy, seconds) =>
  db
    .updateTable('feeds')
    .set({ leaseId: sql`gen_random_uuid()`, leaseUntil: leaseEnd(seconds) })
    .where('nextRunAt', '<=', sql`now()`)
    .where(sql`coalesce(lease_until < now(), true)`)
    .where(sql`kind <> all (${busy}::text[])`)
    .returningAll()
    .execute();

async function updateHeld(db, { kind, leaseId, state }, values) {
  const rows = await db
    .updateTable('feeds')
    .set({ ...values, state: asJson(state) })
    .where('kind', '=', kind)
    .where('leaseId', '=', leaseId)
    .returning('kind')
    .execute();
  return rows.length > 0;
}

/** Also saves the feed's state. False once this process no longer holds the feed. */
export const renewLease = (db, feed, seconds) =>
  updateHeld(db, feed, { leaseUntil: leaseEnd(seconds) });

export const releaseFeed = (db, feed, { waitMs, failures }) =>
  updateHeld(db, feed, {
    leaseId: null,
    leaseUntil: null,
    failures,
    nextRunAt: leaseEnd(waitMs / 1000),
  });

export const clearFailure = (db, kind) =>
  upsertFeed(db, kind, { lastError: null, lastErrorAt: null });
