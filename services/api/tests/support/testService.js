import { listen } from '#api/listen.js';
import { openService } from '#api/service.js';
import { freshSettings } from './freshSettings.js';
import { httpClient, signIn } from './httpClient.js';

/** The real service on an empty database and a loopback port. `prepare(settings)` runs before it opens. */
export async function startTestService({
  settings: overrides,
  bare,
  prepare,
  extraRoutes,
} = {}) {
  const fresh = await freshSettings({ bare });
  const settings = { ...fresh.settings, ...overrides };
  await prepare?.(settings);
  const service = await openService(settings);
  const server = await listen(service, { extraRoutes });
  return {
    service,
    env: fresh.env,
    url: server.url,
    anonymous: httpClient(server.url),
    guest: () => signIn(server.url),
    async close() {
      await server.close();
      await service.close();
      await fresh.discard();
    },
  };
}
