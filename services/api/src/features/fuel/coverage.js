import { sql } from 'kysely';
import { FUEL_TYPES } from '#rules';
import { grouped } from '../../importing/report.js';
import { FUEL_NAMES } from './fuelNames.js';

const yesOrNo = known => ({ true: 'Y', false: 'N' })[known];

/** The stations that were given no position, estimated or not. Its columns are those that `import fuel-positions` reads. */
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
  const shares = say => coverage.map(say).join(', ');
  const estimated = coverage.some(({ approximate }) => approximate > 0);
  const en = ({ fuelType, placed, stations, approximate }) =>
    `${fuelType} ${grouped(placed)} of ${grouped(stations)}${approximate ? ` (${grouped(approximate)} estimated)` : ''}`;
  const ko = ({ fuelType, placed, stations, approximate }) =>
    `${FUEL_NAMES[fuelType].ko} ${grouped(stations)}곳 중 ${grouped(placed)}곳${approximate ? `(추정 ${grouped(approximate)}곳)` : ''}`;
  if (!coverage.length)
    report.notes.push({
      en: 'No station has a price yet. Each shows once it has one.',
      ko: '아직 가격이 있는 주유소가 없습니다. 가격이 생기면 표시됩니다.',
    });
  else if (
    estimated ||
    coverage.some(({ placed, stations }) => placed < stations)
  )
    report.notes.push({
      en: `Stations with a position: ${shares(en)}. The export "unplaced" lists those that were given none.`,
      ko: `위치가 있는 주유소: ${shares(ko)}. 위치를 받지 못한 곳은 "unplaced" 내보내기에 있습니다.`,
    });
}

/** For each fuel that is sold, how many stations sell it and how many of those have a position, and an estimated one. */
export async function fuelCoverage(db) {
  const { rows } = await sql`
    select fuel_type, count(*) as stations, count(lat) as placed,
      count(*) filter (where approximate) as approximate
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
    .where(sql`(lat is null or approximate)`)
    .orderBy('district')
    .orderBy('id')
    .execute();
