import { existsSync, readdirSync } from 'node:fs';
import { plugsIn } from '#rules';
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

function serviceBackend(service, vehicle) {
  const { places, planning } = service;
  const congestion = plugsIn(vehicle) && planning.loadCongestion();
  return {
    findPlace: places.best,
    async plan(request) {
      await congestion;
      return planning.plan(request);
    },
    close: () => service.close(),
  };
}

/** The service on what has been imported, or null if nothing has. */
async function openImported(settings, vehicle) {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl && !(existsSync(dataDir) && readdirSync(dataDir).length > 0))
    return null;

  const { startService } = await import('../startService.js');
  const defersChargers = !plugsIn(vehicle);
  const service = await startService(
    {
      ...settings,
      logLevel: 'silent',
      defersChargers,
      ...(defersChargers && { planWorkers: 1 }),
    },
    { only: ['mirror', 'planning', 'places'] },
  );
  const problem = service.planning.whyNotReady();
  if (!problem) return service;

  await service.mirror.loadChargers();
  const { fuel, charge } = service.mirror;
  const stationCount =
    fuel.stations.length + fuel.unplaced.length + charge.stations.length;
  await service.close();
  if (stationCount > 0 || existsSync(settings.graphFile))
    throw new Error(problem);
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
