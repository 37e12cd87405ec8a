import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';

const FOLDER = new URL('../../../../../database/migrations/', import.meta.url);

/** Every migration, in order. */
export const readMigrations = () =>
  readdirSync(FOLDER)
    .filter(name => name.endsWith('.sql'))
    .sort()
    .map(name => ({ name, text: readFileSync(new URL(name, FOLDER), 'utf8') }));

/** Applies the missing migrations, all or none. Processes that start together take turns. */
export const migrate = db =>
  db.transaction().execute(async trx => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`.execute(
      trx,
    );
    await sql`
      CREATE TABLE IF NOT EXISTS migrations (
        name text PRIMARY KEY,
        applied_at timestamptz NOT NULL DEFAULT now()
      )`.execute(trx);

    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = new Set(rows.map(row => row.name));
    for (const { name, text } of readMigrations()) {
      if (applied.delete(name)) continue;
      await sql.raw(text).execute(trx);
      await trx.insertInto('migrations').values({ name }).execute();
    }
    if (applied.size > 0)
      throw new Error(
        `The database was written by a newer version (it has ${[...applied].join(', ')}). Upgrade evfuel.`,
      );
  });
