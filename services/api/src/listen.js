import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { announceServer } from './platform/runningServer.js';
import { serveSockets } from './platform/sockets.js';

/** Longer than a proxy keeps an idle connection, so that it is never closed under a request. */
const KEEP_ALIVE_MS = 75_000;
const CLOSE_GRACE_MS = 5000;

/** After a restart every phone's socket reconnects at once. */
const BACKLOG = 4096;

const ANY_ADDRESS = { '0.0.0.0': '127.0.0.1', '::': '::1' };

function urlOf({ address, port }) {
  const host = ANY_ADDRESS[address] ?? address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Serves HTTP on the settings' host and port. Closing it leaves the service open. */
export async function listen(service, options) {
  const { host, port, dataDir } = service.settings;
  const app = createApp(service, options);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const closeSockets = await serveSockets(server, service);
  await once(
    server.listen({ port, host, backlog: BACKLOG }),
    'listening',
  ).catch(cause => {
    closeSockets();
    const message = `Cannot listen on ${host}:${port} (${cause.code}). Set another PORT or HOST.`;
    throw new Error(message, { cause });
  });

  service.places.prepare();
  service.planning.loadCongestion();
  const url = urlOf(server.address());
  const retract = announceServer(dataDir, url, app.locals.commandToken);
  return {
    url,
    async close() {
      retract();
      closeSockets();
      const closed = once(server.close(), 'close');
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const cutOff = setTimeout(
        () => server.closeAllConnections(),
        CLOSE_GRACE_MS,
      );
      await closed;
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
