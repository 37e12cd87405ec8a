import { sql } from 'kysely';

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

/** Rows by way of one JSON text, which leaves the embedded database four times as fast as rows do. */
async function readAsJson(db, keys, source) {
  const columns = keys.map(
    key => sql`${sql.id(key)} AS ${sql.raw(`"${key}"`)}`,
  );
  const { rows } = await sql`
    SELECT coalesce(json_agg(listed), '[]')::text AS json
    FROM (SELECT ${sql.join(columns)} FROM ${source} ORDER BY id) listed`.execute(
    db,
  );
  return JSON.parse(rows[0].json);
}

export async function readFuelStations(db) {
  const stations = await readAsJson(db, FUEL_KEYS, sql`fuel_station_details`);
  for (const station of stations) {
    station.kind = 'fuel';
    station.updatedAt = new Date(station.updatedAt).toISOString();
  }
  return stations;
}

/**
 * Pages of the stations that have a charger. Each charger is a line of text, since building half a
 * million objects in SQL takes twice as long: `speed kw connectors restricted synced|status|epoch ms|id`.
 */
export async function* readChargeStations(db) {
  for (let after = ''; ;) {
    const page = sql`(
      SELECT *, ARRAY(
        SELECT concat(speed, ' ', kw, ' ', connectors, ' ', restricted, ' ', synced, '|', status, '|',
          (date_part('epoch', status_at) * 1000)::bigint, '|', id)
        FROM chargers WHERE station_id = station.id AND NOT removed ORDER BY id) AS chargers
      FROM charge_stations station WHERE id > ${after} ORDER BY id LIMIT ${PAGE}) page`;
    const stations = await readAsJson(db, CHARGE_KEYS, page);
    yield stations.filter(({ chargers }) => chargers.length > 0);
    if (stations.length < PAGE) return;
    after = stations.at(-1).id;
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

export async function readFeeRates(db) {
  const rows = await db
    .selectFrom('feeRates')
    .select([
      'operator',
      'speed',
      'minKw',
      'maxKw',
      'cardType',
      'wonPerKwh',
      'validFrom',
    ])
    .orderBy(sql`operator, valid_from, card_type, min_kw NULLS FIRST, speed`)
    .execute();
  return rows.map(({ wonPerKwh, ...rate }) => ({
    ...rate,
    wonPerKWh: wonPerKwh,
  }));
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
