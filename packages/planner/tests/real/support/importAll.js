import { readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { freshSettings } from '../../../../../services/api/tests/support/freshSettings.js';
import { runCommand } from '../../../../../services/api/tests/support/serverProcess.js';
import { importRealData } from '../../../../../tests/support/nationalData.js';
import { readStations } from '../../../../../tests/support/readStations.js';

/** A DATA_DIR with all that a plan reads, imported by the real commands: `{ env, stations, now, discard }`. */
export async function importAll(folder, graphFile) {
  const { env, settings, discard } = await freshSettings({ embedded: true });
  symlinkSync(graphFile, settings.graphFile);
  await importRealData(settings.dataDir, folder);
  const files = {
    tolls: ['gates.csv', 'private-fares-2026-10.csv'],
    fees: readdirSync(join(folder, 'fees')),
  };
  for (const [kind, names] of Object.entries(files)) {
    const paths = names.map(name => join(folder, kind, name));
    const { code, stderr } = await runCommand(env, 'import', kind, ...paths);
    if (code !== 0) throw new Error(`evfuel import ${kind} failed: ${stderr}`);
  }
  const now = Date.now();
  return { env, now, stations: await readStations(settings), discard };
}
