import { mkdirSync } from 'node:fs';
import { openChangeFeed } from './changes/changeFeed.js';
import { createLog } from './config/log.js';
import { openDatabase } from './database/openDatabase.js';

/** The database and its change feed, with nothing in memory: all that a command needs to write. */
export async function openStore(settings) {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const store = { settings, log: createLog(settings) };
  store.db = await openDatabase(settings, store.log, () =>
    store.changes?.wake(),
  );
  store.changes = await openChangeFeed(store.db, store.log);
  store.close = async () => {
    await store.changes.close();
    await store.db.destroy();
  };
  return store;
}
