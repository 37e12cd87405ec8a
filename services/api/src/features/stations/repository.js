import { sql } from 'kysely';
import { jsonRows, selectAsJson } from '../../platform/database/bulk.js';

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

export async function readFuelStations(db) {
  const stations = await selectAsJson(
    FUEL_KEYS,
    sql`fuel_station_details ORDER BY id`,
  )
    .execute(db)
    .then(jsonRows);
  for (const station of stations) {
    station.kind = 'fuel';
    station.updatedAt = new Date(station.updatedAt).toISOString();
  }
  return stations;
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
