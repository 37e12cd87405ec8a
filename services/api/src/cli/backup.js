import { existsSync } from 'node:fs';
import path from 'node:path';
import { backUp } from '../platform/backups.js';
import { readSettings } from '../platform/config/settings.js';
import { clusterIn } from '../platform/database/embeddedPool.js';
import { onServerOrStore } from './onServerOrStore.js';

async function backUpEmbedded(settings, folder) {
  if (!existsSync(clusterIn(settings.dataDir)))
    throw new Error(`There is no database in ${settings.dataDir}.`);
  await onServerOrStore({
    onServer: call => call('POST', '/backups', { json: { folder } }),
    onStore: store => backUp(store, folder),
  });
}

export async function run(given) {
  const settings = readSettings();
  const folder = path.resolve(given);
  await (settings.databaseUrl
    ? backUp({ settings }, folder)
    : backUpEmbedded(settings, folder));
  console.log(`Backed up to ${folder}`);
}
