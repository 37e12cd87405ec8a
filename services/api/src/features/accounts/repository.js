import { sql } from 'kysely';

/**
 * Makes a guest's row on their first write, and holds it to the end of the transaction so that a
 * user's writes take turns. Gives undefined for a user who has been deleted.
 */
export async function claimUser(trx, id) {
  const { rows } = await sql`
    INSERT INTO users (id)
    SELECT ${id}::uuid WHERE NOT EXISTS (SELECT FROM revocations WHERE id = ${id}::uuid)
    ON CONFLICT (id) DO UPDATE SET created_at = users.created_at
    RETURNING id, email`.execute(trx);
  return rows[0];
}

export const findUser = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const setCredentials = (trx, id, credentials) =>
  trx.updateTable('users').set(credentials).where('id', '=', id).execute();

/** Favorites, subscriptions, reports and alerts go with the row. */
export const deleteUser = (trx, id) =>
  trx.deleteFrom('users').where('id', '=', id).execute();

export async function deleteSubscriptions(trx, { userId, sessionId }) {
  for (const table of [
    'subsidySubscriptions',
    'modelSubscriptions',
    'chargerSubscriptions',
  ])
    await trx
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('sessionId', '=', sessionId)
      .execute();
}
