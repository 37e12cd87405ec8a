import { sql } from 'kysely';
import { chargerSpeed } from '#rules';
import { recordChange } from '../changes/recordChange.js';
import { batchesOf, given, isoTime, takeNew } from './batches.js';
import { CONFIRMED_AT, recordStatusMoves } from './chargerStatuses.js';
import { countSessions } from './chargerUsage.js';
import { findDepartures } from './departures.js';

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

const saveStations = (trx, stations, asOf) =>
  sql`
    insert into charge_stations as old
    select *, ${asOf}::timestamptz from ${given(
      stations.map(row => ({ ...row, hoursText: row.hoursText ?? '' })),
      STATION_TYPES,
    )}
    on conflict (id) do update set
      ${takeNew(['name', 'address', 'operator', 'operator_name', 'station_type', 'is_highway'])},
      ${takeNew(['parking_fee', 'hours_text', 'lat', 'lng', 'described_at'])}
    where excluded.described_at >= old.described_at
  `.execute(trx);

/** Returns the chargers whose status moved, and those that a newer list had described. */
async function saveChargerRows(trx, chargers, asOf, synced) {
  const at = sql`${asOf}::timestamptz`;
  const { rows } = await sql`
    with compared as (
      select given.*, old.status as was, old.status_at as was_at, old.session_ended_at as counted_until,
        coalesce(old.synced, false) as was_synced,
        coalesce(old.described_at > ${at}, false) as outdated,
        coalesce(${CONFIRMED_AT} > ${at}, false) as status_outdated
      from ${given(chargers, CHARGER_TYPES)}
      left join chargers old on (old.station_id, old.id) = (given.station_id, given.id)
    ), fresh as (
      select * from compared where not outdated
    ), saved as (
      insert into chargers
      select station_id, id, speed, kw, connectors, restricted, removed, ${at},
        case when status_outdated then was else status end,
        case when status_outdated then was_at else ${at} end,
        was_synced or ${synced}::boolean,
        greatest(ended_at, counted_until)
      from fresh
      on conflict (station_id, id) do update set
        ${takeNew(['speed', 'kw', 'connectors', 'restricted', 'removed', 'described_at'])},
        ${takeNew(['status', 'status_at', 'synced', 'session_ended_at'])}
    ), counted as (${countSessions('fresh')})
    select station_id, id as charger_id, was as "from", status as "to", outdated
    from compared where outdated or (was <> status and not status_outdated and not removed)
  `.execute(trx);
  return rows;
}

async function removeDeparted(trx, { spared, ...listing }) {
  const live = sql`not removed and station_id <> all (${spared}::text[])`;
  const { departed, gone, kept } = await findDepartures(trx, {
    ...listing,
    list: 'chargers',
    members: sql`
      select operator as part, chargers.described_at as seen_at
      from chargers join charge_stations station on station.id = station_id where ${live}
    `,
  });
  if (gone)
    await sql`
      update chargers set removed = true, described_at = given.listed_at
      from charge_stations station
      join ${given(departed, { part: 'text', listedAt: 'timestamptz' })} on given.part = station.operator
      where station.id = station_id and ${live} and chargers.described_at < given.listed_at
    `.execute(trx);
  return { gone, kept };
}

// The sync may have missed changes to whatever its own list lacks, so it stops vouching for those.
const unsyncUnlisted = (trx, asOf) =>
  sql`
    update chargers old set synced = false, status_at = ${CONFIRMED_AT}
    where synced and not removed and described_at < ${asOf}
  `.execute(trx);

/**
 * Saves ChargeStations, each with `chargers: [{ id, kw, connectors, status }]` that may also carry
 * `speed`, `restricted`, `removed` and their last session (`endedAt`, `sessionMinutes`).
 *
 * `synced` rows are the sync's own full list, for confirmChargers to vouch for. `operators` are
 * those that the rows cover as a full list: chargers missing from it then leave, as findDepartures
 * decides, unless their station is `spared`.
 */
export async function saveChargers(trx, rows, options) {
  const { synced = false, operators, whole, replace, spared = [] } = options;
  const asOf = isoTime(options.asOf);
  let outdated = 0;
  for (const stations of batchesOf(rows, ({ id }) => id, STATIONS_PER_BATCH)) {
    await saveStations(trx, stations, asOf);
    const noted = await saveChargerRows(
      trx,
      chargerRows(stations),
      asOf,
      synced,
    );
    const moves = noted.filter(row => !row.outdated);
    outdated += noted.length - moves.length;
    await recordStatusMoves(
      trx,
      moves.map(move => ({ ...move, statusAt: asOf })),
    );
  }
  const departures = operators
    ? await removeDeparted(trx, {
        parts: operators,
        asOf,
        whole,
        replace,
        spared,
      })
    : { gone: 0, kept: 0 };
  if (synced) await unsyncUnlisted(trx, asOf);
  await recordChange(trx, { type: 'reload', what: 'chargers' });
  return { outdated, ...departures };
}
