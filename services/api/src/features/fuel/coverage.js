import { sql } from 'kysely';
import { FUEL_TYPES } from '#rules';
import { grouped } from '../../importing/report.js';

const yesOrNo = known => ({ true: 'Y', false: 'N' })[known];

/** Its columns are those that `import fuel-positions` reads. */
export const unplacedExport = async db => ({
  columns: [
    'id',
    'name',
    'address',
    'brand',
    'fuels',
    'lat',
    'lng',
    'car_wash',
    'store',
  ],
  rows: (await unplacedStations(db)).map(station => ({
    ...station,
    brand: station.brandName,
    fuels: Object.keys(station.prices).join(' '),
    car_wash: yesOrNo(station.hasCarWash),
    store: yesOrNo(station.hasStore),
  })),
});

export function noteCoverage(report, coverage) {
  const shares = coverage.map(
    ({ fuelType, placed, stations }) =>
      `${fuelType} ${grouped(placed)} of ${grouped(stations)}`,
  );
  if (!coverage.length)
    report.notes.push(
      'No station has a price yet. Each shows once it has one.',
    );
  else if (coverage.some(({ placed, stations }) => placed < stations))
    report.notes.push(
      `Stations with a position: ${shares.join(', ')}. Drivers do not see the others; "evfuel export unplaced" lists them.`,
    );
}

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

const unplacedStations = db =>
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
