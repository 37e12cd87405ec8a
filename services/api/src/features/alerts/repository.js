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
 * A session's first `limit` alerts that meet `condition`. `stands` is what the database knows of whether
 * each still holds: no later one of its kind, still wanted, and its region, recall or item unchanged.
 */
async function readAlerts(
  { db, alertTypes },
  { userId, sessionId },
  condition,
  limit,
) {
  const isLatest = sql`NOT EXISTS (
    SELECT FROM alerts later
    WHERE later.user_id = a.user_id AND later.id > a.id AND (later.type, later.target_id) = (a.type, a.target_id)
      AND ${sessionId} <> ALL (later.hidden_from))`;
  const cases = Object.entries(alertTypes).map(
    ([type, { stands, isNeverReplaced }]) =>
      sql`WHEN ${sql.lit(type)} THEN ${isNeverReplaced ? stands : sql`${stands} AND ${isLatest}`}`,
  );
  const page = owner => sql`(
    SELECT * FROM alerts
    WHERE ${owner} AND ${condition} AND ${sessionId} <> ALL (hidden_from) ORDER BY id LIMIT ${limit})`;
  const { rows } = await sql`
    SELECT a.id, a.type, a.target_id, a.data, a.created_at, CASE a.type ${sql.join(cases, sql` `)} END AS stands
    FROM (${page(sql`user_id = ${userId}`)} UNION ALL ${page(sql`user_id IS NULL`)}) a
    ORDER BY a.id LIMIT ${limit}`.execute(db);
  return rows;
}

export const readAlertsAfter = (service, session, after, limit) =>
  readAlerts(service, session, sql`id > ${after}`, limit);

export const readAlertsById = (service, session, ids) =>
  readAlerts(service, session, sql`id = ANY (${ids}::bigint[])`, ids.length);
