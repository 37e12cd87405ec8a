import { openModelCatalog } from './modelCatalog.js';
import { modelRoutes } from './routes.js';

export { createModelMatcher } from './modelNames.js';

export const modelsFeature = {
  parts: { models: openModelCatalog },
  routes: [modelRoutes],
};
