import { sql } from 'kysely';
import { rowsAsTable } from '../../platform/database/bulk.js';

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

const ASKER = {
  number: 'integer',
  userId: 'uuid',
  sessionId: 'uuid',
  after: 'bigint',
};

/**
 * For each of `sessions`, its first `limit` alerts that meet `condition`. `stands` is what the database knows of
 * whether each still holds: no later one of its kind, still wanted, and its region, recall or item unchanged.
 */
async function readAlerts({ db, alertTypes }, sessions, condition, limit) {
  const isLatest = sql`NOT EXISTS (
    SELECT FROM alerts later
    WHERE later.user_id = a.user_id AND later.id > a.id AND (later.type, later.target_id) = (a.type, a.target_id)
      AND asker.session_id <> ALL (later.hidden_from))`;
  const cases = Object.entries(alertTypes).map(
    ([type, { stands, isNeverReplaced }]) =>
      sql`WHEN ${sql.lit(type)} THEN ${isNeverReplaced ? stands : sql`${stands} AND ${isLatest}`}`,
  );
  const figures = Object.entries(alertTypes).map(
    ([type, { storedFigures = sql`NULL::jsonb` }]) =>
      sql`WHEN ${sql.lit(type)} THEN ${storedFigures}`,
  );
  const page = owner => sql`(
    SELECT * FROM alerts
    WHERE ${owner} AND ${condition} AND asker.session_id <> ALL (hidden_from) ORDER BY id LIMIT ${limit})`;
  const askers = sessions.map((session, number) => ({ ...session, number }));
  const { rows } = await sql`
    SELECT asker.number, a.id, a.type, a.target_id, a.data, a.created_at,
      CASE a.type ${sql.join(cases, sql` `)} END AS stands,
      CASE a.type ${sql.join(figures, sql` `)} END AS stored_figures
    FROM ${rowsAsTable(askers, ASKER, 'asker')}, LATERAL (
      ${page(sql`user_id = asker.user_id`)} UNION ALL ${page(sql`user_id IS NULL`)} ORDER BY id LIMIT ${limit}) a
    ORDER BY a.id`.execute(db);
  const lists = sessions.map(() => []);
  for (const { number, ...alert } of rows) lists[number].push(alert);
  return lists;
}

/** Each session has its own cursor, `after`. */
export const readAlertsAfter = (service, sessions, limit) =>
  readAlerts(service, sessions, sql`id > asker.after`, limit);

export const readAlertsById = async (service, session, ids) =>
  (
    await readAlerts(
      service,
      [session],
      sql`id = ANY (${ids}::bigint[])`,
      ids.length,
    )
  )[0];
