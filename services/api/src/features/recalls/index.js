import { recallSchema } from '#rules';
import { recallAlerts } from './alerts.js';
import { listRecalls, removeRecall, saveRecall } from './consoleTable.js';
import { importRecalls } from './importer.js';
import { openRecalls } from './recalls.js';
import { recallRoutes } from './routes.js';

export { deleteRecall, saveRecalls } from './repository.js';

export const recallsFeature = {
  parts: { recalls: openRecalls },
  routes: [recallRoutes],
  importKinds: {
    recalls: {
      reader: new URL('reader.js', import.meta.url),
      save: importRecalls,
    },
  },
  alertTypes: recallAlerts,
  consoleTables: {
    recalls: {
      list: listRecalls,
      schema: recallSchema,
      save: saveRecall,
      remove: removeRecall,
    },
  },
};
