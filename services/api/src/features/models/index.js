import { importModels } from './importer.js';
import { openModelCatalog } from './modelCatalog.js';
import { modelRoutes } from './routes.js';

export { brandsSoldBy } from './brands.js';
export { FUELS, MOTORS } from './drives.js';
export {
  createModelMatcher,
  indexByFamily,
  isHangul,
  readModelName,
} from './modelNames.js';
export { usualSpelling } from './spellings.js';
export { saveModelFigures } from './repository.js';

export const modelsFeature = {
  parts: { models: openModelCatalog },
  routes: [modelRoutes],
  importKinds: {
    models: {
      reader: new URL('reader.js', import.meta.url),
      save: importModels,
    },
  },
};
