import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { readColumns } from '../../platform/database/columns.js';
import { orListedAt } from '../chargers/index.js';

/** Charge stations in one query: few enough to read without holding up the event loop or the database. */
const PAGE = 2000;

const STATION_COLUMNS = {
  id: 'text',
  name: 'text',
  address: 'text',
  operator: 'text',
  operatorName: 'text',
  stationType: 'word',
  isHighway: 'flag',
  parkingFee: 'word',
  hoursText: 'text',
  lat: 'number',
  lng: 'number',
};
const CHARGER_COLUMNS = {
  stationId: 'text',
  id: 'text',
  speed: 'word',
  kw: 'number',
  connectors: 'word',
  restricted: 'flag',
  synced: 'flag',
  status: 'word',
  statusAt: 'time',
};

const readStationsAfter = (db, after) =>
  readColumns(
    db,
    STATION_COLUMNS,
    sql`SELECT * FROM placed_charge_stations WHERE id > ${after} ORDER BY id LIMIT ${PAGE}`,
  );

const readChargersOf = (db, { id }) =>
  readColumns(
    db,
    CHARGER_COLUMNS,
    sql`
      SELECT station_id, id, speed, kw, connectors, restricted, synced, status, ${orListedAt('chargers', 'status_at')} AS status_at
      FROM chargers WHERE station_id BETWEEN ${id[0]} AND ${id.at(-1)} AND NOT removed ORDER BY station_id, id`,
  );

/** Hands `take(stations, chargers)` each page as columns, in the order of ids, while the database makes the next. */
export async function readChargeStations(db, take) {
  let stations = await readStationsAfter(db, '');
  let takeEarlier = () => {};
  while (stations.id.length > 0) {
    const page = stations;
    let chargers;
    [chargers, stations] = await Promise.all([
      readChargersOf(db, page),
      readStationsAfter(db, page.id.at(-1)),
      nextTurn().then(takeEarlier),
    ]);
    takeEarlier = () => take(page, chargers);
  }
  takeEarlier();
}

/** Epoch ms at which the charger sync last vouched for its chargers; 0 if it never has. */
export async function readChargersConfirmedAt(db) {
  const sync = await db
    .selectFrom('chargerSync')
    .select('confirmedAt')
    .executeTakeFirst();
  return sync?.confirmedAt?.getTime() ?? 0;
}
