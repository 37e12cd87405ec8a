import { reportOutcomeSchema } from '#rules';
import { listReports, reviewReport } from './consoleTable.js';
import { reportRoutes } from './routes.js';

export const reportsFeature = {
  routes: [reportRoutes],
  consoleTables: {
    reports: {
      list: listReports,
      schema: reportOutcomeSchema,
      save: reviewReport,
    },
  },
};
