import { sql } from 'kysely';
import { FUEL_TYPES } from '#rules';

/** For each fuel that is sold, how many stations sell it and how many of those have a position. */
export async function fuelCoverage(db) {
  const { rows } = await sql`
    select fuel_type, count(*) as stations, count(lat) as placed
    from fuel_prices join fuel_station_places on id = station_id
    where won > 0
    group by fuel_type
    order by array_position(${FUEL_TYPES}::text[], fuel_type)
  `.execute(db);
  return rows;
}

export const unplacedStations = db =>
  db
    .selectFrom('fuelStationDetails')
    .select([
      'id',
      'name',
      'address',
      'brandName',
      'prices',
      'hasCarWash',
      'hasStore',
    ])
    .where('lat', 'is', null)
    .orderBy('district')
    .orderBy('id')
    .execute();
