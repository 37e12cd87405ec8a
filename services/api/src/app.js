import { randomBytes } from 'node:crypto';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { DRIVER_ROUTES, SELF_GUARDED_ROUTES } from './features/index.js';
import { errorHandler, unknownRoute } from './platform/http/errorHandler.js';
import { requireDriver } from './platform/http/guards.js';
import {
  jsonBody,
  limitEachAddress,
  limitEachDriver,
} from './platform/http/limits.js';
import { backupRoutes, healthRoutes } from './platform/routes.js';

/**
 * Several routers' routes in one. Express waits a turn of the event loop after each router that has no match, and on a
 * busy server every such turn lets another call's work in first.
 */
function merged(service, routeLists) {
  const router = express.Router();
  for (const routes of routeLists) router.stack.push(...routes(service).stack);
  return router;
}

/** The Express app. `extraRoutes`, a router, comes before every other and is not guarded. */
export function createApp(service, { extraRoutes } = {}) {
  const { settings, log } = service;
  const app = express();
  app.locals.commandToken = randomBytes(32).toString('base64url');
  app.set('trust proxy', settings.proxyHops);
  app.set('etag', false);

  app.use(helmet());
  // Any origin may call: a token is sent by its holder, never by the browser on its own.
  app.use(cors({ maxAge: 7200, exposedHeaders: ['Retry-After'] }));
  // Level 3 takes half the time of the default, for a list of stations a fifth larger.
  app.use(compression({ level: 3, chunkSize: 64 * 1024 }));
  if (extraRoutes) app.use(extraRoutes);
  app.use(limitEachAddress(settings));
  app.use(
    merged(service, [backupRoutes, healthRoutes, ...SELF_GUARDED_ROUTES]),
  );

  app.use(requireDriver(service), limitEachDriver(settings), jsonBody);
  app.use(merged(service, DRIVER_ROUTES));

  app.use(unknownRoute, errorHandler(log));
  return app;
}
