import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { doubtPosition } from '../../importing/positions.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import { writeRows } from '../../platform/database/bulk.js';
import { locateAll, readRestAreas, restAreaOf } from '../places/index.js';
import { fuelCoverage, noteCoverage } from './coverage.js';

/** After an import of one of these kinds, every estimate is made again. */
const EVIDENCE_KINDS = [
  'roads',
  'places',
  'addresses',
  'rest-areas',
  'fuel-positions',
];
/** Chargers come every few minutes, so they count as new evidence only once there are this many times more. */
const MORE_CHARGERS = 1.05;

const COLUMNS = {
  stationId: 'text',
  name: 'text',
  address: 'text',
  chargeStations: 'integer',
  lat: 'float8',
  lng: 'float8',
};

const GIVEN_SITES = sql`(
  select address, lat, lng from fuel_stations join fuel_station_places using (id)
  where lat is not null and not approximate
  union all select address, lat, lng from placed_charge_stations
) site`;

async function countChargeStations(db) {
  const { rows } = await sql`
    select count(*) as now, (select min(charge_stations) from fuel_estimates) as before from charge_stations
  `.execute(db);
  return rows[0];
}

/** The stations on sale that have no given position; unless `all`, only those that are new or described anew. */
async function stationsToEstimate(db, all) {
  const { rows } = await sql`
    select id, s.name, s.address, is_highway
    from fuel_stations s join fuel_station_places using (id)
    where (lat is null or approximate)
      and id in (select station_id from fuel_prices where won > 0)
      and (${all} or (id, s.name, s.address) not in (select station_id, name, address from fuel_estimates))
  `.execute(db);
  return rows;
}

/** A rest area's address does not tell which carriageway it serves, so only the list of rest areas may place it. */
async function estimate(store, stations, signal) {
  const onStreets = stations.filter(({ isHighway }) => !isHighway);
  const located = existsSync(store.settings.graphFile)
    ? await locateAll(store, onStreets, GIVEN_SITES, signal)
    : [];
  const positions = new Map(located.map(position => [position.id, position]));
  const restAreas = await readRestAreas(store.db);
  return stations.map(station => {
    const { id, name, address, isHighway } = station;
    const found = isHighway
      ? restAreaOf(station, restAreas)
      : positions.get(id);
    // With no road of its name in its own district, a namesake elsewhere can be the only fit.
    const position = found && doubtPosition(found, address) ? undefined : found;
    const [lat, lng] = [position?.lat, position?.lng].map(
      degrees => degrees && Number(degrees.toFixed(6)),
    );
    return { stationId: id, name, address, lat, lng };
  });
}

async function updateEstimates(store, kind, { onProgress, signal }) {
  const { db, changes } = store;
  const { now, before } = await countChargeStations(db);
  const hasMoreChargers = before !== null && now > MORE_CHARGERS * before;
  const all = EVIDENCE_KINDS.includes(kind) || hasMoreChargers;
  if (!all && kind !== 'fuel') return;
  const stations = await stationsToEstimate(db, all);
  if (stations.length === 0 && (!all || before === null)) return;

  onProgress('Placing stations by their addresses');
  const rows = (await estimate(store, stations, signal)).map(row => ({
    ...row,
    chargeStations: now,
  }));
  await changes.commit(async trx => {
    const dropped = await sql`
      delete from fuel_estimates
      where ${all} or station_id = any(${stations.map(({ id }) => id)}::text[])
      returning lat`.execute(trx);
    await writeRows(trx, 'fuelEstimates', COLUMNS, rows);
    if ([...dropped.rows, ...rows].some(({ lat }) => lat))
      await recordChange(trx, { type: 'reload', what: 'fuel' });
  });
}

/** After an import, estimates the positions that it may have changed, and reports how many stations have one. */
export async function placeStations(store, { kind, report, ...options }) {
  const isEvidence = EVIDENCE_KINDS.includes(kind);
  const listsChargers = kind === 'chargers' && report.counts.stations > 0;
  if (!isEvidence && kind !== 'fuel' && !listsChargers) return;
  await updateEstimates(store, kind, options).catch(({ message }) =>
    report.notes.push({
      en: `The import is saved, but stations could not be placed by their addresses: ${message}`,
      ko: `가져온 내용은 저장했지만 주소로 주유소 위치를 추정하지 못했습니다: ${message}`,
    }),
  );
  if (kind === 'chargers' || report.leavesAge) return;
  const coverage = await fuelCoverage(store.db);
  if (coverage.length > 0 || kind.startsWith('fuel'))
    noteCoverage(report, coverage);
}
