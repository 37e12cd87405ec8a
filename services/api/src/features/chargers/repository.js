import { sql } from 'kysely';
import { chargerSpeed, isoTime } from '#rules';
import { findDelisted } from '../../importing/delisting.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';
import {
  jsonRows,
  prefetched,
  selectAsJson,
} from '../../platform/database/bulk.js';
import { isFullList, openFullList } from './fullList.js';
import { withStatusMoves } from './statuses.js';
import { effectiveStatusAtSql, orListedAt } from './statusTime.js';
import { COUNT_SESSION, withSessionTime } from './usage.js';

const STATIONS_PER_BATCH = 1000;

const STATION_TYPES = {
  id: 'text',
  name: 'text',
  address: 'text',
  operator: 'text',
  operatorName: 'text',
  stationType: 'text',
  isHighway: 'boolean',
  parkingFee: 'text',
  hoursText: 'text',
  lat: 'float8',
  lng: 'float8',
  isDoubted: 'boolean',
};

const CHARGER_TYPES = {
  stationId: 'text',
  id: 'text',
  speed: 'text',
  kw: 'real',
  connectors: 'text',
  restricted: 'boolean',
  removed: 'boolean',
  status: 'text',
  endedAt: 'timestamptz',
  sessionMinutes: 'real',
};

// A last session alone is no reason to write a row: statuses bring enough of them.
const COMPARED_KEYS = {
  station: Object.keys(STATION_TYPES),
  charger: Object.keys(CHARGER_TYPES).filter(
    key => !['endedAt', 'sessionMinutes'].includes(key),
  ),
};

const MOVE_KEYS = ['stationId', 'chargerId', 'from', 'to', 'outdated'];

const chargerRows = stations =>
  stations.flatMap(station =>
    station.chargers.map(charger => ({
      stationId: station.id,
      id: charger.id,
      speed: charger.speed ?? chargerSpeed(charger),
      kw: charger.kw,
      connectors: charger.connectors.join(),
      restricted: charger.restricted ?? false,
      removed: charger.removed ?? false,
      status: charger.status,
      endedAt: charger.endedAt,
      sessionMinutes: charger.sessionMinutes,
    })),
  );

function* rowsOf(stations) {
  for (const batch of batchesOf(stations, ({ id }) => id, STATIONS_PER_BATCH))
    yield {
      stations: batch.map(row => ({
        ...row,
        hoursText: row.hoursText ?? '',
        isDoubted: row.isDoubted ?? false,
      })),
      chargers: chargerRows(batch),
    };
}

const saveStations = (trx, stations, { asOf, listed }) =>
  sql`
    insert into charge_stations as old (${sql.join(Object.keys(STATION_TYPES).map(key => sql.id(key)))}, described_at, listed)
    select *, ${asOf}::timestamptz, ${listed}::boolean from ${given(stations, STATION_TYPES)}
    on conflict (id) do update set
      ${fromExcluded(['name', 'address', 'operator', 'operator_name', 'station_type', 'is_highway'])},
      ${fromExcluded(['parking_fee', 'hours_text', 'lat', 'lng', 'is_doubted', 'described_at'])},
      listed = old.listed or excluded.listed
    where excluded.described_at >= ${orListedAt('old', 'described_at')}
  `.execute(trx);

/** Returns the chargers whose status moved, and those that a newer list had described. */
function saveChargerRows(trx, chargers, { asOf, synced, listed }) {
  const at = sql`${asOf}::timestamptz`;
  const noted = sql`(
    select station_id, id as charger_id, was as "from", status as "to", outdated
    from compared where outdated or (was <> status and not status_outdated and not removed)
  ) move`;
  // An upsert would look each charger up a second time, and lock its row before writing it.
  return sql`
    with compared as (
      select given.*, old.ctid as place, old.status as was,
        coalesce(${orListedAt('old', 'described_at')} > ${at}, false) as outdated,
        coalesce(${effectiveStatusAtSql('old')} > ${at}, false) as status_outdated
      from ${given(chargers.map(withSessionTime), CHARGER_TYPES)}
      left join chargers old on (old.station_id, old.id) = (given.station_id, given.id)
    ), added as (
      insert into chargers
      select station_id, id, speed, kw, connectors, restricted, removed, ${at},
        status, ${at}, ${synced}::boolean, ended_at,
        ${listed}::boolean, (ended_at is not null)::integer, coalesce(session_minutes, 0)
      from compared where place is null
    ), updated as (
      update chargers set
        (speed, kw, connectors, restricted, removed, described_at) =
          (given.speed, given.kw, given.connectors, given.restricted, given.removed, ${at}),
        status = case when status_outdated then was else given.status end,
        status_at = case when status_outdated then status_at else ${at} end,
        synced = synced or ${synced}::boolean,
        listed = listed or ${listed}::boolean,
        ${COUNT_SESSION}
      from compared given where chargers.ctid = place and not outdated
    )
    ${selectAsJson(MOVE_KEYS, noted)}
  `
    .execute(trx)
    .then(jsonRows);
}

async function removeDelisted(trx, { spared, ...listing }) {
  const live = sql`not removed and station_id <> all (${spared}::text[])`;
  const { delisted, gone, kept } = await findDelisted(trx, {
    ...listing,
    list: 'chargers',
    members: sql`
      select operator as part, ${orListedAt('chargers', 'described_at')} as seen_at
      from chargers join charge_stations station on station.id = station_id where ${live}
    `,
  });
  if (gone)
    await sql`
      update chargers set removed = true, described_at = given.listed_at
      from charge_stations station
      join ${given(delisted, { part: 'text', listedAt: 'timestamptz' })} on given.part = station.operator
      where station.id = station_id and ${live} and ${orListedAt('chargers', 'described_at')} < given.listed_at
    `.execute(trx);
  return { gone, kept };
}

// The sync may have missed changes to whatever its own list lacks, so it stops vouching for those.
const unsyncUnlisted = (trx, asOf) =>
  sql`
    update chargers old set synced = false, status_at = ${effectiveStatusAtSql('old')}
    where synced and not removed and ${orListedAt('old', 'described_at')} < ${asOf}
  `.execute(trx);

/**
 * Saves ChargeStations (an iterable with a `length`), each with `chargers: [{ id, kw, connectors, status }]` that may also carry
 * `speed`, `restricted`, `removed` and their last session (`endedAt`, `sessionMinutes`).
 *
 * `synced` rows are the sync's own full list, for confirmChargers to vouch for. `operators` are
 * those that the rows cover as a full list: chargers missing from it then leave, as findDelisted
 * decides, unless their station is `spared`.
 */
export async function saveChargers(trx, rows, options) {
  if (!options.moves)
    return withStatusMoves(trx, moves =>
      saveChargers(trx, rows, { ...options, moves }),
    );
  const { synced = false, operators, whole, replace, spared = [] } = options;
  const asOf = isoTime(options.asOf);
  const listed = await isFullList(trx, rows.length, asOf);
  const writing = { asOf, synced, listed };
  const list = listed && openFullList(trx, COMPARED_KEYS, writing);
  let outdated = 0;
  for await (const batch of prefetched(rowsOf(rows))) {
    const { stations, chargers } = list ? await list.changed(batch) : batch;
    if (stations.length) await saveStations(trx, stations, writing);
    const noted = chargers.length
      ? await saveChargerRows(trx, chargers, writing)
      : [];
    for (const move of noted)
      if (move.outdated) outdated += 1;
      else options.moves.push({ ...move, statusAt: asOf });
  }
  if (list) await list.finish();
  const delisting = operators
    ? await removeDelisted(trx, {
        parts: operators,
        asOf,
        whole,
        replace,
        spared,
      })
    : { gone: 0, kept: 0 };
  if (synced) await unsyncUnlisted(trx, asOf);
  await recordChange(trx, { type: 'reload', what: 'chargers' });
  return { outdated, ...delisting };
}
