import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { createProxyServer } from 'http-proxy-3';
import { buildPreview } from './build.mjs';

/**
 * Builds the browser preview if its sources changed, and serves it on loopback. Any path that is not
 * one of its files goes to `backendUrl`. A browser keeps the app's data by port, so reuse one.
 */
export async function startPreview({ backendUrl, port = 0 }) {
  const folder = await buildPreview();
  const proxy = createProxyServer({ target: backendUrl, changeOrigin: true });
  // With no backend the app must get no answer, as a phone would, and not a 502.
  proxy.on('error', (_error, request) => request.socket.destroy());

  const server = createServer(
    express().use(express.static(folder), (request, reply) =>
      proxy.web(request, reply),
    ),
  );
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
