import { sql } from 'kysely';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { settleSanction } from './sanctions.js';

const SANCTION_STATIONS = sql`
  from sanction_stations join fuel_stations station on station.id = station_id
  where sanction_id = sanctions.id`;

export const NEEDS_SETTLING = sql`settled_at is null
  and sanctions.id in (select id from current_sanctions)
  and (select count(*) ${SANCTION_STATIONS}) <> 1`;

export function listSanctions(db, { page, q, all }) {
  const stations = sql`(
    select coalesce(json_agg(json_build_object(
      'id', station.id, 'name', station.name, 'address', station.address
    ) order by station.id), '[]') ${SANCTION_STATIONS})`;
  const query = db
    .selectFrom('sanctions')
    .select([
      'id',
      'name',
      'address',
      'givenStationId',
      'violation',
      'startsOn',
      'endsOn',
      'settledAt',
      stations.as('stations'),
    ])
    .where(holdsWords(q, 'name', 'address', 'givenStationId'))
    .$if(!all, open => open.where(NEEDS_SETTLING))
    .orderBy('listedAt', 'desc')
    .orderBy('id');
  return pageOf(query, page);
}

export async function saveSanctionStations(trx, id, { stationIds }) {
  await mustExist(trx, 'sanctions', id);
  for (const stationId of stationIds)
    await mustExist(trx, 'fuelStations', stationId);
  await settleSanction(trx, id, stationIds);
}
