import { sql } from 'kysely';
import { asJson } from '../platform/database/bulk.js';
import { wordingOf } from './wording.js';

const upsertFeed = (db, kind, values, onUpdate = values) =>
  db
    .insertInto('feeds')
    .values({ kind, ...values })
    .onConflict(conflict => conflict.column('kind').doUpdateSet(onUpdate))
    .execute();

/** Records an import that went in: by the feed's `source`, or with none by upload. */
export async function noteSuccess(trx, report, source) {
  const { kind, asOf, leavesAge, lists = [] } = report;
  const values = {
    dataAsOf: leavesAge ? null : asOf,
    lastSuccessAt: new Date(),
    lastReport: asJson(report),
    ...(!source && { uploadError: null, uploadErrorAt: null }),
  };
  const dataAsOf = sql`greatest(feeds.data_as_of, excluded.data_as_of)`;
  await upsertFeed(trx, kind, values, { ...values, dataAsOf });

  const parts = source ? [...lists, source] : lists;
  if (parts.length && !leavesAge)
    await sql`
      insert into data_ages as old
      select ${kind}::text, part, part <> all (${lists}::text[]), ${asOf}::timestamptz
      from unnest(${parts}::text[]) part
      on conflict (kind, part) do update set as_of = greatest(old.as_of, excluded.as_of)
    `.execute(trx);
}

export const noteUploadFailure = (db, kind, error) =>
  upsertFeed(db, kind, {
    uploadError: asJson(wordingOf(error)),
    uploadErrorAt: new Date(),
  });

/** Oldest first. */
export const readAges = db =>
  db.selectFrom('dataAges').selectAll().orderBy('asOf').execute();

export const readFeeds = db => db.selectFrom('feeds').selectAll().execute();

/** Changes a feed's settings, and makes it due. A run in progress loses its lease. */
export async function saveFeedSettings(db, kind, settings) {
  const { sources, state } = settings;
  await upsertFeed(db, kind, {
    ...settings,
    sources: asJson(sources),
    state: asJson(state),
    nextRunAt: sources.length ? sql`now()` : null,
    failures: 0,
    lastError: null,
    lastErrorAt: null,
    leaseId: null,
    leaseUntil: null,
  });
  await sql`
    delete from data_ages where kind = ${kind} and is_source and part <> all (${sources}::text[])
  `.execute(db);
}

/** Whether the feed is scheduled, and so has been made due. */
export async function makeDue(db, kind) {
  const rows = await db
    .updateTable('feeds')
    .set({ nextRunAt: sql`least(next_run_at, now())` })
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
    .set({
      leaseId: sql`gen_random_uuid()`,
      leaseUntil: leaseEnd(seconds),
      lastRunAt: new Date(),
    })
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

export const holdsLease = async (db, { kind, leaseId }) =>
  Boolean(
    await db
      .selectFrom('feeds')
      .select('kind')
      .where('kind', '=', kind)
      .where('leaseId', '=', leaseId)
      .executeTakeFirst(),
  );

/** Ends a run, with its `error` if it failed. One that was cut short has `failures` undefined, and records nothing. */
export const releaseFeed = (db, feed, { waitMs, failures, error }) =>
  updateHeld(db, feed, {
    leaseId: null,
    leaseUntil: null,
    nextRunAt: leaseEnd(waitMs / 1000),
    ...(failures !== undefined && {
      failures,
      lastError: error ? asJson(wordingOf(error)) : null,
      lastErrorAt: error ? new Date() : null,
    }),
  });
