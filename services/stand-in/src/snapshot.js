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
const FIXED_TABLES = /migration|^places$|^subsidy_amounts$/;
const IN_MEMORY = ['fuel', 'chargers', 'fees', 'models'];

async function tablesIn(trx, schema) {
  const { rows } = await sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = ${schema}`.execute(
    trx,
  );
  return rows.map(({ name }) => name);
}

/** Copies the tables into the schema `pristine`. */
export async function takeSnapshot(trx) {
  await sql`CREATE SCHEMA pristine`.execute(trx);
  for (const name of await tablesIn(trx, 'public')) {
    if (KEPT_TABLES.includes(name) || FIXED_TABLES.test(name)) continue;
    await sql`CREATE TABLE ${sql.id('pristine', name)} AS TABLE ${sql.id(name)}`.execute(
      trx,
    );
  }
}

export async function restoreSnapshot(trx) {
  // With foreign keys at rest, the tables can be refilled in any order.
  await sql`SET LOCAL session_replication_role = replica`.execute(trx);
  for (const name of await tablesIn(trx, 'pristine')) {
    await sql`DELETE FROM ${sql.id(name)}`.execute(trx);
    await sql`
      INSERT INTO ${sql.id(name)} OVERRIDING SYSTEM VALUE
      TABLE ${sql.id('pristine', name)}`.execute(trx);
  }
  for (const what of IN_MEMORY)
    await recordChange(trx, { type: 'reload', what });
}
