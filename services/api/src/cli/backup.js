import { existsSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from '../config/settings.js';
import { clusterIn } from '../database/embeddedPool.js';
import { findRunningServer } from '../runningServer.js';
import { backUp } from '../services/backups.js';
import { openStore } from '../store.js';

async function backUpEmbedded(settings, folder) {
  if (!existsSync(clusterIn(settings.dataDir)))
    throw new Error(`There is no database in ${settings.dataDir}.`);
  const server = findRunningServer(settings);
  if (!server) {
    const store = await openStore(settings);
    return backUp(store, folder).finally(store.close);
  }
  const response = await fetch(`${server.url}/backups`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${server.token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ folder }),
  });
  if (!response.ok) throw new Error((await response.json()).error.message);
}

export async function run(given) {
  const settings = readSettings();
  const folder = path.resolve(given);
  await (settings.databaseUrl
    ? backUp({ settings }, folder)
    : backUpEmbedded(settings, folder));
  console.log(`Backed up to ${folder}`);
}
