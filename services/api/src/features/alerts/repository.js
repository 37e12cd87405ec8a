import { sql } from 'kysely';

export async function lastAlertId(db) {
  const { id } = await db
    .selectFrom('alerts')
    .select(({ fn }) => fn.max('id').as('id'))
    .executeTakeFirstOrThrow();
  return id ?? 0;
}

/** The newest id for each user with an alert after `after`; a null user is everyone. */
export const usersAlertedAfter = (db, after) =>
  db
    .selectFrom('alerts')
    .select(({ fn }) => ['userId', fn.max('id').as('id')])
    .where('id', '>', after)
    .groupBy('userId')
    .execute();

/**
 * A user's alerts after an id, oldest first. `stands` is what the database knows of whether each
 * still holds: no later one of its kind, still wanted, and its region, recall or item unchanged.
 */
export async function readAlerts({ db, alertTypes }, userId, after, limit) {
  const cases = Object.entries(alertTypes).map(
    ([type, { stands }]) => sql`WHEN ${sql.lit(type)} THEN ${stands}`,
  );
  const page = owner => sql`(
    SELECT * FROM alerts WHERE ${owner} AND id > ${after} ORDER BY id LIMIT ${limit})`;
  const { rows } = await sql`
    SELECT a.id, a.type, a.target_id, a.data, a.created_at,
      NOT EXISTS (
        SELECT FROM alerts later
        WHERE later.user_id = a.user_id AND later.id > a.id AND (later.type, later.target_id) = (a.type, a.target_id)
      ) AND CASE a.type ${sql.join(cases, sql` `)} ELSE false END AS stands
    FROM (${page(sql`user_id = ${userId}`)} UNION ALL ${page(sql`user_id IS NULL`)}) a
    ORDER BY a.id LIMIT ${limit}`.execute(db);
  return rows;
}
