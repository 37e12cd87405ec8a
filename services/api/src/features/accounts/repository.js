import { sql } from 'kysely';

/** Held to the end of the transaction, so that a user's writes and their deletion take turns. */
const lockUser = (trx, id) =>
  sql`SELECT pg_advisory_xact_lock(hashtext('users'), hashtext(${id}))`.execute(
    trx,
  );

/** Locks a user, and makes a guest's row on their first write. Gives undefined once the session has ended. */
export async function claimUser(trx, { userId, sessionId }) {
  // A statement of its own, since the next must see what was committed during the wait.
  await lockUser(trx, userId);
  const { rows } = await sql`
    INSERT INTO users (id)
    SELECT ${userId}::uuid WHERE NOT EXISTS (SELECT FROM revocations WHERE id IN (${userId}, ${sessionId}))
    ON CONFLICT (id) DO UPDATE SET seen_at = now()
    RETURNING id, email`.execute(trx);
  return rows[0];
}

/** A row that is locked is being written, which marks it too. */
export const markSeen = (db, userIds) =>
  sql`
    UPDATE users SET seen_at = now()
    WHERE id IN (SELECT id FROM users WHERE id = ANY (${userIds}::uuid[]) FOR NO KEY UPDATE SKIP LOCKED)`.execute(
    db,
  );

export const findUser = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const setCredentials = (trx, id, credentials) =>
  trx.updateTable('users').set(credentials).where('id', '=', id).execute();

/** One that `toId` has too was sent twice, and is left behind. */
export const moveReports = (trx, fromId, toId) =>
  sql`
    UPDATE reports SET user_id = ${toId}
    WHERE user_id = ${fromId} AND client_id NOT IN (SELECT client_id FROM reports WHERE user_id = ${toId})`.execute(
    trx,
  );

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
