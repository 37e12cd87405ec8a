import { sql } from 'kysely';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';

export function listReports(db, { page, q, all }) {
  const stationName = sql`coalesce(fuel_stations.name, charge_stations.name)`;
  const query = db
    .selectFrom('reports')
    .leftJoin('fuelStations', 'fuelStations.id', 'stationId')
    .leftJoin('chargeStations', 'chargeStations.id', 'stationId')
    .select([
      'reports.id',
      'stationId',
      'type',
      'text',
      'appVersion',
      'createdAt',
      'resolvedAt',
      'resolvedBy',
      'note',
    ])
    .select(stationName.as('stationName'))
    .where(holdsWords(q, 'stationId', 'text', stationName))
    .$if(!all, open => open.where('resolvedAt', 'is', null))
    .orderBy('reports.id', 'desc');
  return pageOf(query, page);
}

export async function reviewReport(trx, id, { resolved, note }, operator) {
  await mustExist(trx, 'reports', id);
  await trx
    .updateTable('reports')
    .set({
      resolvedAt: resolved ? new Date() : null,
      resolvedBy: resolved ? operator : null,
      note: note || null,
    })
    .where('id', '=', id)
    .execute();
}
