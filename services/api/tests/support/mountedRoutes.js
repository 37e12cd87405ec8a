import { createApp } from '#api/app.js';

const routesIn = ({ stack }) =>
  stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    return handle.stack ? routesIn(handle) : [];
  });

/** Every route of the real app, as "METHOD /path/:parameter". */
export const mountedRoutes = service => routesIn(createApp(service).router);
