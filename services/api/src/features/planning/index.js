import { openPlanning } from './planning.js';
import { importRoads } from './roadImporter.js';
import { planningRoutes } from './routes.js';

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
