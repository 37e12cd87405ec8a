import { sql } from 'kysely';
import { readMigrations } from '#api/platform/database/migrate.js';
import { openStore } from '#api/platform/store.js';

/** A `prepare` that leaves the database as 1.0.0 made it, after the statements in `rows`. */
export const releasedDatabase = rows => async settings => {
  const { db, close } = await openStore(settings);
  const released = readMigrations().filter(({ name }) => name < '031');
  await sql
    .raw(
      `DROP SCHEMA public CASCADE; CREATE SCHEMA public;
      CREATE TABLE migrations (name text PRIMARY KEY, applied_at timestamptz NOT NULL DEFAULT now());
      ${released.map(({ name, text }) => `${text}; INSERT INTO migrations VALUES ('${name}');`).join('')}
      ${rows}`,
    )
    .execute(db);
  await close();
};
