import path from 'node:path';
import { restore } from '../platform/backups.js';
import { readSettings } from '../platform/config/settings.js';

export async function run(folder) {
  await restore(readSettings(), path.resolve(folder));
  console.log(`Restored ${folder}. Start the server with: evfuel serve`);
}
