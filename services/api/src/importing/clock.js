// Newer data wins, so what a clock stamped while it ran ahead would hold off every later import,
// and a status from the future would not expire.
import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS, STATUS_LIFETIME_MS } from '#rules';
import { RELOAD_EVERYTHING } from '../platform/changes/changeFeed.js';
import { recordChange } from '../platform/changes/recordChange.js';
import { CLOCK_DRIFT_MS } from './asOf.js';

/** Beyond this it is the clock that is behind, as on a machine that has just started with none. */
const MOST_AHEAD_MS = 400 * DAY_MS;

/** In any table, a column with one of these names says when public data was given. */
const STAMP_COLUMNS = [
  'as_of',
  'confirmed_at',
  'data_as_of',
  'described_at',
  'edited_at',
  'given_at',
  'last_error_at',
  'last_run_at',
  'last_success_at',
  'listed_at',
  'quality_checked_at',
  'sampled_at',
  'status_at',
  'updated_at',
  'upload_error_at',
];

export async function hasFutureStamps(db) {
  const { stamp } = await db
    .selectFrom('latestStamp')
    .selectAll()
    .executeTakeFirst();
  const aheadMs = stamp - Date.now();
  return aheadMs > CLOCK_DRIFT_MS && aheadMs < MOST_AHEAD_MS;
}

/** Moves any stamps in the future to just so long ago that their statuses, whose age is unknown, have expired. */
export async function rewindFutureStamps(trx, { importKinds, log }) {
  if (!(await hasFutureStamps(trx))) return;
  log.warn('The clock has been ahead; the times that it gave are moved back');
  const now = new Date();
  const to = new Date(now - STATUS_LIFETIME_MS - MINUTE_MS);

  await sql`
    update feeds set next_run_at = now(), lease_id = null, lease_until = null
    where last_run_at > ${now} and next_run_at is not null
  `.execute(trx);
  const { rows } = await sql`
    select table_name, column_name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE'
      and udt_name = 'timestamptz' and column_name = any (${STAMP_COLUMNS}::text[])
  `.execute(trx);
  for (const { tableName, columnName } of rows)
    await sql`
      update ${sql.id(tableName)} set ${sql.id(columnName)} = ${to} where ${sql.id(columnName)} > ${now}
    `.execute(trx);
  for (const { rewind } of Object.values(importKinds)) await rewind?.(trx, to);
  for (const reload of RELOAD_EVERYTHING) await recordChange(trx, reload);
}
