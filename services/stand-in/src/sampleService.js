import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from '#api/platform/config/settings.js';
import { openService } from '#api/service.js';
import { startSimulatedFeed } from './simulatedFeed.js';
import { freshWorldFolder, lastingWorldFolder } from './worldFolders.js';

export const stationsFile = dataDir => path.join(dataDir, 'stations.json');

/** DATA_DIR and DATABASE_URL name the real data, so the sample world never follows them. */
export const sampleSettings = (dataDir, env) =>
  readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
  });

/**
 * The service on the sample world, with `simulatedFeed` running. A `fresh` one is a private copy that
 * is the same every time and is removed on close. `onBuild` is called if the world must be made first.
 */
export async function openSampleService({ fresh = true, env, onBuild } = {}) {
  const folder = await (fresh ? freshWorldFolder : lastingWorldFolder)({
    onBuild,
  });
  const stations = JSON.parse(
    readFileSync(stationsFile(folder.dataDir), 'utf8'),
  );
  const service = await openService(sampleSettings(folder.dataDir, env), {
    features: {
      simulatedFeed: opened =>
        startSimulatedFeed(opened, stations, { still: fresh }),
    },
  });
  const closeService = service.close;
  service.close = () => closeService().finally(folder.discard);
  await service.simulatedFeed.refresh().catch(async error => {
    await service.close();
    throw error;
  });
  return service;
}
