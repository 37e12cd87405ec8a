import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { jsonRows, selectAsJson } from '../../platform/database/bulk.js';
import { orListedAt } from '../chargers/index.js';

/** Charge stations in one query: few enough to read without holding up the event loop or the database. */
const PAGE = 2000;

const FUEL_KEYS = [
  'id',
  'name',
  'brand',
  'brandName',
  'address',
  'district',
  'lat',
  'lng',
  'prices',
  'prevPrices',
  'confirmedAtMs',
  'updatedAt',
  'isSelf',
  'hasCarWash',
  'hasStore',
  'isHighway',
  'qualityCertified',
  'sanctionListed',
  'approximate',
];
const CHARGE_KEYS = [
  'id',
  'name',
  'address',
  'operator',
  'operatorName',
  'stationType',
  'isHighway',
  'parkingFee',
  'hoursText',
  'lat',
  'lng',
  'chargers',
];

const readInOrder = (db, keys, source) =>
  selectAsJson(keys, sql`${source} ORDER BY id`)
    .execute(db)
    .then(jsonRows);

export async function readFuelStations(db) {
  const stations = await readInOrder(db, FUEL_KEYS, sql`fuel_station_details`);
  for (const station of stations) {
    station.kind = 'fuel';
    station.updatedAt = new Date(station.updatedAt).toISOString();
  }
  return stations;
}

/**
 * Each charger is a line of text, since building half a million objects in SQL takes twice as long:
 * `speed|kw|connectors|restricted|synced|status|epoch ms|id`.
 */
const readChargePage = (db, after) =>
  readInOrder(
    db,
    CHARGE_KEYS,
    sql`(
      SELECT *, ARRAY(
        SELECT concat_ws('|', speed, coalesce(kw::text, ''), connectors, restricted, synced, status,
          (date_part('epoch', ${orListedAt('chargers', 'status_at')}) * 1000)::bigint, id)
        FROM chargers WHERE station_id = station.id AND NOT removed ORDER BY id) AS chargers
      FROM charge_stations station WHERE id > ${after} ORDER BY id LIMIT ${PAGE}) page`,
  );

/** Hands `take` each page of the stations that have a charger, while the database makes the next. */
export async function readChargeStations(db, take) {
  for (let page = await readChargePage(db, ''); page;) {
    const stations = page.filter(({ chargers }) => chargers.length > 0);
    [page] = await Promise.all([
      page.length === PAGE && readChargePage(db, page.at(-1).id),
      nextTurn().then(() => take(stations)),
    ]);
  }
}

/** Epoch ms at which the charger sync last vouched for its chargers; 0 if it never has. */
export async function readChargersConfirmedAt(db) {
  const sync = await db
    .selectFrom('chargerSync')
    .select('confirmedAt')
    .executeTakeFirst();
  return sync?.confirmedAt?.getTime() ?? 0;
}

export const readChargeUsage = (db, stationId) =>
  db
    .selectFrom('chargeStationUsage')
    .select(['hourlyBusy', 'avgDwellMin'])
    .where('stationId', '=', stationId)
    .executeTakeFirst();

/** `{ fuelType: [{ date, won }] }` from a day on, oldest first. Only those months are read, however long the history. */
export async function readPriceDays(db, stationId, since) {
  const months = await db
    .selectFrom('fuelPriceMonths')
    .select(['fuelType', 'month', 'won'])
    .where('stationId', '=', stationId)
    .where('month', '>=', `${since.slice(0, 8)}01`)
    .orderBy('fuelType')
    .orderBy('month')
    .execute();
  const series = {};
  for (const { fuelType, month, won: byDay } of months)
    byDay.forEach((won, index) => {
      const date = month.slice(0, 8) + String(index + 1).padStart(2, '0');
      if (won > 0 && date >= since)
        (series[fuelType] ??= []).push({ date, won });
    });
  return series;
}
