import { sql } from 'kysely';

/** A time on the row called `alias`, or the latest full list's if the row was in that and it is later. */
export const orListedAt = (alias, column) =>
  sql`greatest(${sql.id(alias, column)}, case when ${sql.id(alias)}.listed then (select listed_at from charger_sync) end)`;

/** `effectiveStatusAt` of #rules in SQL, for the row of `chargers` that is called `alias`. */
export const effectiveStatusAtSql = alias =>
  sql`greatest(${orListedAt(alias, 'status_at')}, case when ${sql.id(alias)}.synced then (select confirmed_at from charger_sync) end)`;
