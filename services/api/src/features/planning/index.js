import { rename } from 'node:fs/promises';
import { recordChange } from '../../platform/changes/recordChange.js';
import { openPlanning } from './planning.js';
import { planningRoutes } from './routes.js';

async function importRoads(trx, { draft }, { settings }) {
  await recordChange(trx, { type: 'reload', what: 'roads' });
  await rename(draft, settings.graphFile);
}

export const planningFeature = {
  parts: { planning: openPlanning },
  routes: [planningRoutes],
  importKinds: {
    roads: {
      reader: new URL('roadReader.js', import.meta.url),
      save: importRoads,
    },
  },
};
