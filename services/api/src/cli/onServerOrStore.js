import { readSettings } from '../platform/config/settings.js';
import { findRunningServer } from '../platform/runningServer.js';

async function callServer({ url, token }, method, path, sent = {}) {
  const { json, body = JSON.stringify(json), headers } = sent;
  const response = await fetch(url + path, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(json && { 'Content-Type': 'application/json' }),
      ...headers,
    },
  });
  if (!response.ok)
    throw Object.assign(new Error(), (await response.json()).error);
  return response;
}

/**
 * Does a command's work through the server that runs on DATA_DIR, as `onServer(call)` where `call`
 * is `(method, path, { json, body, headers })`; or, with none running, as `onStore(store)`. `check` may
 * refuse before a database is opened. Only that second way loads the features, which takes 0.4 s.
 */
export async function onServerOrStore({ onServer, check, onStore }) {
  const settings = readSettings();
  const server = findRunningServer(settings);
  if (server) return onServer((...request) => callServer(server, ...request));

  const { DECLARED } = await import('../features/index.js');
  await check?.({ settings, ...DECLARED });
  const { openStore } = await import('../platform/store.js');
  const store = await openStore(settings);
  try {
    return await onStore({ ...store, ...DECLARED });
  } finally {
    await store.close();
  }
}
