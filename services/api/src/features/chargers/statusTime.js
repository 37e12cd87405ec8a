import { sql } from 'kysely';

/** `effectiveStatusAt` of #rules in SQL, for the row of `chargers` that is called `alias`. */
export function effectiveStatusAtSql(alias) {
  const row = sql.id(alias);
  return sql`greatest(${row}.status_at, case when ${row}.synced then (select confirmed_at from charger_sync) end)`;
}
