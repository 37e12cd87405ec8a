import { existsSync, readdirSync } from 'node:fs';
import { plugsIn, usesFuel } from '#rules';
import { findRunningServer } from '../../platform/runningServer.js';

async function serverBackend(url) {
  const headers = { 'Content-Type': 'application/json' };
  async function call(path, body) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    }).catch(cause => {
      throw new Error(`The server at ${url} does not answer.`, { cause });
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(reply.error.message);
    return reply;
  }

  await call('/health');
  const { token } = await call('/auth/session', {});
  headers.Authorization = `Bearer ${token}`;
  return {
    findPlace: async q =>
      (await call(`/places?${new URLSearchParams({ q })}`)).places[0],
    plan: request => call('/routes/plan', request),
    close() {},
  };
}

/** The service may still be loading: a place is looked up meanwhile. */
function serviceBackend(service, vehicle) {
  const { places, planning } = service;
  const ready = service.ready.then(() => {
    const problem = planning.whyNotReady();
    if (problem) throw new Error(problem);
    return plugsIn(vehicle) && planning.loadCongestion();
  });
  // It is thrown to whichever call waits for it.
  ready.catch(() => {});
  return {
    findPlace: async text =>
      (await places.best(text)) ?? ready.then(() => null),
    plan: request => ready.then(() => planning.plan(request)),
    close: () => service.ready.then(service.close, () => {}),
  };
}

/** The service on what has been imported, or null if nothing has. */
async function openImported(settings, vehicle) {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl && !(existsSync(dataDir) && readdirSync(dataDir).length > 0))
    return null;

  const { startService } = await import('../startService.js');
  const oneTripNeeds = { fuel: usesFuel(vehicle), chargers: plugsIn(vehicle) };
  const service = await startService(
    {
      ...settings,
      logLevel: 'silent',
      oneTripNeeds,
      // More workers pay only for attaching the chargers to the roads.
      ...(!oneTripNeeds.chargers && { planWorkers: 1 }),
    },
    { only: ['mirror', 'planning', 'places'], returnsEarly: true },
  );
  if (existsSync(settings.graphFile)) return service;

  await service.ready;
  await service.mirror.loadRest();
  const { fuel, charge } = service.mirror;
  if (fuel.stations.length + fuel.unplaced.length + charge.stations.length > 0)
    return service;
  await service.close();
  return null;
}

/** `{ findPlace, plan, close }` for a vehicle, on the running server, else on the imported data, else on the sample world. */
export async function openBackend(settings, vehicle, openSample) {
  const server = findRunningServer(settings);
  if (server) return serverBackend(server.url);
  const onBuild = () => console.error('Generating the sample world…');
  return serviceBackend(
    (await openImported(settings, vehicle)) ?? (await openSample({ onBuild })),
    vehicle,
  );
}
