import { sql } from 'kysely';
import { recordChange } from '#api/platform/changes/recordChange.js';

// A reset keeps these, so that tokens stay good and every process goes on reading changes.
const KEPT_TABLES = [
  'changes',
  'secrets',
  'revocations',
  'operators',
  'operator_sessions',
];
// Nothing but the build writes these.
const FIXED_TABLES = /migration|^places$|^height_tiles$|^subsidy_amounts$/;
// What the service holds in memory, and the tables that each is read from.
const IN_MEMORY = {
  tolls: /^toll_/,
  fuel: /^(fuel_|sanction)/,
  chargers: /^(chargers$|charge_)/,
  fees: /^(fee_|roaming_)/,
  models: /^(model_figures|subsidy_|recall)/,
};

async function publicTables(trx) {
  const { rows } = await sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`.execute(
    trx,
  );
  return rows.map(({ name }) => name);
}

/** Copies the tables into the schema `pristine`, which from then on notes those that are written. */
export async function takeSnapshot(trx) {
  await sql`CREATE SCHEMA pristine`.execute(trx);
  await sql`CREATE TABLE pristine.written (name text PRIMARY KEY)`.execute(trx);
  await sql`
    CREATE FUNCTION pristine.note_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO pristine.written VALUES (TG_TABLE_NAME) ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$`.execute(trx);
  for (const name of await publicTables(trx)) {
    if (KEPT_TABLES.includes(name) || FIXED_TABLES.test(name)) continue;
    await sql`CREATE TABLE ${sql.id('pristine', name)} AS TABLE ${sql.id(name)}`.execute(
      trx,
    );
    await sql`
      CREATE TRIGGER note_write AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON ${sql.id(name)}
      EXECUTE FUNCTION pristine.note_write()`.execute(trx);
  }
}

/** Refills only the tables that were written, since the app's tests each begin with a reset. */
export async function restoreSnapshot(trx) {
  // With foreign keys and triggers at rest, the tables can be refilled in any order.
  await sql`SET LOCAL session_replication_role = replica`.execute(trx);
  const { rows } =
    await sql`DELETE FROM pristine.written RETURNING name`.execute(trx);
  for (const { name } of rows) {
    await sql`DELETE FROM ${sql.id(name)}`.execute(trx);
    await sql`
      INSERT INTO ${sql.id(name)} OVERRIDING SYSTEM VALUE
      TABLE ${sql.id('pristine', name)}`.execute(trx);
  }
  for (const [what, tables] of Object.entries(IN_MEMORY))
    if (rows.some(({ name }) => tables.test(name)))
      await recordChange(trx, { type: 'reload', what });
}
