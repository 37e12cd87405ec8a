import { accountRoutes, signInRoutes } from './auth.js';
import { healthRoutes } from './health.js';
import { stationRoutes } from './stations.js';
import { favoriteRoutes } from './favorites.js';
import { reportRoutes } from './reports.js';
import { alertRoutes } from './alerts.js';
import { newsRoutes } from './news.js';

/** Each is `(service) => Router`. These come before the driver's token, and guard themselves. */
export const SELF_GUARDED_ROUTES = [healthRoutes, signInRoutes];

/** These get `request.session` and a parsed JSON body. */
export const DRIVER_ROUTES = [
  newsRoutes,
  alertRoutes,
  reportRoutes,
  favoriteRoutes,
  accountRoutes,
  stationRoutes,
];
