import { signInRoutes } from './auth.js';
import { healthRoutes } from './health.js';

/** Each is `(service) => Router`. These come before the driver's token, and guard themselves. */
export const SELF_GUARDED_ROUTES = [healthRoutes, signInRoutes];

/** These get `request.session` and a parsed JSON body. */
export const DRIVER_ROUTES = [];
