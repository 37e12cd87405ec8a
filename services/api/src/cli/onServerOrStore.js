import { readSettings } from '../platform/config/settings.js';
import { findRunningServer } from '../platform/runningServer.js';

async function callServer(
  { url, token },
  method,
  path,
  { headers, body } = {},
) {
  const response = await fetch(url + path, {
    method,
    body,
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  if (!response.ok) throw new Error((await response.json()).error.message);
  return response;
}

/**
 * Does a command's work through the server that runs on DATA_DIR, as `onServer(call)` where `call`
 * is `(method, path, { headers, body })`; or, with none running, as `onStore(store)`.
 */
export async function onServerOrStore({ onServer, onStore }) {
  const settings = readSettings();
  const server = findRunningServer(settings);
  if (server) return onServer((...request) => callServer(server, ...request));

  const { openStore } = await import('../platform/store.js');
  const store = await openStore(settings);
  try {
    return await onStore(store);
  } finally {
    await store.close();
  }
}
