import { openPlanning } from './planning.js';
import { importRoads } from './roadImporter.js';
import { planningRoutes } from './routes.js';

export const planningFeature = {
  parts: { planning: openPlanning },
  routes: [planningRoutes],
  chores: [
    { at: '27 */4 * * *', run: ({ planning }) => planning.loadCongestion() },
  ],
  importKinds: {
    roads: {
      reader: new URL('roadReader.js', import.meta.url),
      save: importRoads,
    },
  },
};
