import { sql } from 'kysely';
import { isoTime } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import { batchesOf, given } from '../../platform/database/batches.js';
import {
  jsonRows,
  prefetched,
  selectAsJson,
} from '../../platform/database/bulk.js';
import { alertFreeSlots } from './alerts.js';
import { effectiveStatusAtSql } from './statusTime.js';
import { countSessions } from './usage.js';

const STATUS_TYPES = {
  stationId: 'text',
  chargerId: 'text',
  status: 'text',
  // Text, so that it comes back as the change needs it.
  statusAt: 'text',
  endedAt: 'timestamptz',
  sessionMinutes: 'real',
};

export const MOVE_KEYS = ['stationId', 'chargerId', 'from', 'to', 'outdated'];

export async function recordStatusMoves(trx, rows) {
  if (!rows.length) return;
  const moves = rows.map(({ stationId, chargerId, from, to, statusAt }) => ({
    stationId,
    chargerId,
    from,
    to,
    statusAt,
  }));
  await recordChange(trx, { type: 'chargerStatuses', moves }, alertFreeSlots);
}

function* tablesOf(rows, asOf) {
  const keyOf = row => `${row.stationId} ${row.chargerId}`;
  for (const batch of batchesOf(rows, keyOf)) {
    const timed = batch.map(row => ({
      ...row,
      statusAt: row.at ? isoTime(row.at) : asOf,
    }));
    yield { statuses: given(timed, STATUS_TYPES), size: batch.length };
  }
}

const applyStatuses = (trx, statuses, synced) =>
  sql`
    with compared as (
      select given.*, old.ctid as place, old.status as was, old.session_ended_at as counted_until,
        given.status_at::timestamptz < ${effectiveStatusAtSql('old')} as outdated
      from ${statuses}
      join chargers old on (old.station_id, old.id) = (given.station_id, given.charger_id)
      where not old.removed
    ), saved as (
      update chargers set
        status = compared.status,
        status_at = compared.status_at::timestamptz,
        synced = synced or ${synced}::boolean,
        session_ended_at = greatest(ended_at, counted_until)
      from compared
      where chargers.ctid = place and not outdated
    ), fresh as (
      select * from compared where not outdated
    ), counted as (${countSessions('fresh')})
    ${selectAsJson([...MOVE_KEYS, 'statusAt'], sql`(select *, was as "from", status as "to" from compared) move`)}
  `
    .execute(trx)
    .then(jsonRows);

/**
 * Saves `{ stationId, chargerId, status }`, with any of `at` and the charger's last session
 * (`endedAt`, `sessionMinutes`). A charger that no list has described is counted as `unknown`.
 * confirmChargers vouches for `synced` rows from then on.
 */
export async function saveChargerStatuses(trx, rows, options) {
  const { synced = false } = options;
  const asOf = isoTime(options.asOf);
  const result = { saved: 0, outdated: 0, unknown: 0 };
  for await (const { statuses, size } of prefetched(tablesOf(rows, asOf))) {
    const known = await applyStatuses(trx, statuses, synced);
    const saved = known.filter(({ outdated }) => !outdated);
    await recordStatusMoves(trx, saved);
    result.saved += saved.length;
    result.outdated += known.length - saved.length;
    result.unknown += size - known.length;
  }
  return result;
}

/** An unbroken sync vouches for the status of every synced charger at `asOf`, with no row written. */
export async function confirmChargers(trx, { asOf }) {
  const at = isoTime(asOf);
  await sql`
    update charger_sync set confirmed_at = greatest(confirmed_at, ${at})
  `.execute(trx);
  await recordChange(trx, { type: 'chargersConfirmed', at });
}
