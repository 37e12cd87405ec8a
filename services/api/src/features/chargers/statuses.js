import { sql } from 'kysely';
import { isoTime } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import { batchesOf, given } from '../../platform/database/batches.js';
import { prefetched } from '../../platform/database/bulk.js';
import { alertFreeSlots } from './alerts.js';
import { effectiveStatusAtSql } from './statusTime.js';
import { COUNT_SESSION, withSessionTime } from './usage.js';

const STATUS_TYPES = {
  number: 'integer',
  stationId: 'text',
  chargerId: 'text',
  status: 'text',
  at: 'timestamptz',
  endedAt: 'timestamptz',
  sessionMinutes: 'real',
};

/**
 * Runs `save(moves)`, and records the moves that it adds as one change. Alerts then see a station as
 * it was before and after all of them: one charger freed and the next taken is no news.
 */
export async function withStatusMoves(trx, save) {
  const rows = [];
  const result = await save(rows);
  const net = new Map();
  for (const { stationId, chargerId, from, to, statusAt } of rows) {
    const key = `${stationId} ${chargerId}`;
    const first = net.get(key)?.from ?? from;
    net.set(key, { stationId, chargerId, from: first, to, statusAt });
  }
  const change = { type: 'chargerStatuses', moves: [...net.values()] };
  if (net.size) await recordChange(trx, change, alertFreeSlots);
  return result;
}

function* tablesOf(rows) {
  const keyOf = row => `${row.stationId} ${row.chargerId}`;
  for (const batch of batchesOf(rows, keyOf)) {
    const numbered = batch.map((row, number) =>
      Object.assign(withSessionTime(row), { number }),
    );
    yield { batch, statuses: given(numbered, STATUS_TYPES) };
  }
}

/** For each known charger, its row's number and its earlier status; none where that is newer, and stays. */
async function applyStatuses(trx, statuses, { asOf, synced }) {
  const at = sql`coalesce(given.at, ${asOf}::timestamptz)`;
  const { rows } = await sql`
    with compared as (
      select number, given.status, at, ended_at, given.session_minutes, old.ctid as place,
        case when ${at} >= ${effectiveStatusAtSql('old')} then old.status end as was
      from ${statuses}
      join chargers old on (old.station_id, old.id) = (given.station_id, given.charger_id)
      where not old.removed
    ), saved as (
      update chargers set
        status = given.status, status_at = ${at}, synced = synced or ${synced}::boolean, ${COUNT_SESSION}
      from compared given
      where chargers.ctid = place and was is not null
    )
    select string_agg(concat_ws(' ', number, was), ',') as known from compared
  `.execute(trx);
  return rows[0].known?.split(',').map(pair => pair.split(' ')) ?? [];
}

/**
 * Saves `{ stationId, chargerId, status }`, with any of `at` and the charger's last session
 * (`endedAt`, `sessionMinutes`). A charger that no list has described is counted as `unknown`.
 * confirmChargers vouches for `synced` rows from then on.
 */
export async function saveChargerStatuses(trx, rows, options) {
  const { synced = false, moves } = options;
  if (!moves)
    return withStatusMoves(trx, own =>
      saveChargerStatuses(trx, rows, { ...options, moves: own }),
    );
  const asOf = isoTime(options.asOf);
  const result = { saved: 0, outdated: 0, unknown: 0 };
  for await (const { batch, statuses } of prefetched(tablesOf(rows))) {
    const known = await applyStatuses(trx, statuses, { asOf, synced });
    result.unknown += batch.length - known.length;
    for (const [number, from] of known) {
      const { stationId, chargerId, status: to, at } = batch[number];
      const statusAt = at ? isoTime(at) : asOf;
      if (from) moves.push({ stationId, chargerId, from, to, statusAt });
      result[from ? 'saved' : 'outdated'] += 1;
    }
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
