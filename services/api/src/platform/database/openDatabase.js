import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { openEmbeddedPool } from './embeddedPool.js';
import { migrate } from './migrate.js';
import { openServerPool } from './serverPool.js';

export const CHANGES_CHANNEL = 'changes';

/** A migrated Kysely database. `onNotify` is called when any process may have committed a change. */
export async function openDatabase(settings, log, onNotify) {
  const openPool = settings.databaseUrl ? openServerPool : openEmbeddedPool;
  const notifications = { channel: CHANGES_CHANNEL, onNotify };
  const db = new Kysely({
    dialect: new PostgresDialect({
      pool: await openPool(settings, notifications, log),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db).catch(async error => {
    await db.destroy();
    throw error;
  });
  return db;
}
