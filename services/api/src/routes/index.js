import { accountRoutes, signInRoutes } from './auth.js';
import { healthRoutes } from './health.js';
import { importRoutes } from './imports.js';
import { planningRoutes } from './planning.js';
import { accessRoutes } from './operator/access.js';
import { consoleFileRoutes } from './operator/consoleFiles.js';
import { tableRoutes } from './operator/tables.js';
import { stationRoutes } from './stations.js';
import { favoriteRoutes } from './favorites.js';
import { reportRoutes } from './reports.js';
import { alertRoutes } from './alerts.js';
import { newsRoutes } from './news.js';
import { searchRoutes } from './search.js';
import { backupRoutes } from './backups.js';

/** Each is `(service) => Router`. These come before the driver's token, and guard themselves. */
export const SELF_GUARDED_ROUTES = [
  backupRoutes,
  healthRoutes,
  signInRoutes,
  accessRoutes,
  importRoutes,
  tableRoutes,
  consoleFileRoutes,
];

/** These get `request.session` and a parsed JSON body. */
export const DRIVER_ROUTES = [
  planningRoutes,
  newsRoutes,
  searchRoutes,
  alertRoutes,
  reportRoutes,
  favoriteRoutes,
  accountRoutes,
  stationRoutes,
];
