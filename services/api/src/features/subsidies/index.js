import { subsidyStatusSchema } from '#rules';
import { subsidyAlerts } from './alerts.js';
import { listSubsidies, saveSubsidyStatus } from './consoleTable.js';
import { importSubsidies } from './importer.js';
import { subsidyRoutes } from './routes.js';

export {
  readSubsidyModels,
  saveModelSubsidies,
  saveSubsidyStatuses,
} from './repository.js';

export const subsidiesFeature = {
  routes: [subsidyRoutes],
  importKinds: {
    subsidies: {
      reader: new URL('reader.js', import.meta.url),
      save: importSubsidies,
    },
  },
  alertTypes: subsidyAlerts,
  consoleTables: {
    subsidies: {
      list: listSubsidies,
      schema: subsidyStatusSchema,
      save: saveSubsidyStatus,
    },
  },
};
