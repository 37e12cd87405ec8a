import { sql } from 'kysely';

const EDITABLE = [
  'kind',
  'nickname',
  'fuelType',
  'targetPrice',
  'notifyFreeSlot',
];

/** In the order in which they were added. */
export const readFavorites = (db, userId) =>
  db
    .selectFrom('favorites')
    .select(['id', 'stationId', ...EDITABLE])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();

export const upsertFavorites = (trx, rows) =>
  trx
    .insertInto('favorites')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['userId', 'stationId']).doUpdateSet({
        ...Object.fromEntries(
          EDITABLE.map(name => [name, sql.ref(`excluded.${name}`)]),
        ),
        targetId: sql`CASE
          WHEN (favorites.fuel_type, favorites.target_price)
            IS NOT DISTINCT FROM (excluded.fuel_type, excluded.target_price)
          THEN favorites.target_id ELSE excluded.target_id END`,
      }),
    )
    .execute();

export const deleteFavorites = (trx, userId, stationIds) =>
  trx
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('stationId', '=', sql`ANY (${stationIds}::text[])`)
    .execute();

/** The id of one of `stations` that was never stored. A delisted one counts as known, since it may come back. */
export async function firstUnknownStation(trx, stations) {
  if (stations.length === 0) return undefined;
  const { rows } = await sql`
    SELECT id FROM unnest(${stations.map(({ stationId }) => stationId)}::text[], ${stations.map(({ kind }) => kind)}::text[]) AS given (id, kind)
    WHERE NOT EXISTS (SELECT FROM fuel_stations WHERE id = given.id AND given.kind = 'fuel')
      AND NOT EXISTS (SELECT FROM charge_stations WHERE id = given.id AND given.kind = 'charge')
    LIMIT 1`.execute(trx);
  return rows[0]?.id;
}

/** Notes an edit's id, and says whether it is new. */
export async function isNewEdit(trx, userId, editId) {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('favoriteEdits')
    .values({ userId, editId })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0n;
}

/** For a station's alert `a`: its driver still keeps that station, as a favorite that meets `condition`. */
export const isStillWanted = condition =>
  sql`EXISTS (SELECT FROM favorites WHERE (user_id, station_id) = (a.user_id, a.target_id) AND ${condition})`;
