import path from 'node:path';
import { readSettings } from '../config/settings.js';
import { restore } from '../services/backups.js';

export async function run(folder) {
  await restore(readSettings(), path.resolve(folder));
  console.log(`Restored ${folder}. Start the server with: evfuel serve`);
}
