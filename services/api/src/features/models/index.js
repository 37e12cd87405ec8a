import { openModelCatalog } from './modelCatalog.js';
import { modelRoutes } from './routes.js';

export { brandsSoldBy } from './brands.js';
export {
  createModelMatcher,
  indexByFamily,
  isHangul,
  readModelName,
} from './modelNames.js';

export const modelsFeature = {
  parts: { models: openModelCatalog },
  routes: [modelRoutes],
};
