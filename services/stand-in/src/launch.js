import { listen } from '#api/listen.js';
import { controlRoutes } from './controls.js';
import { openSampleService } from './sampleService.js';

/** Serves the sample world with its controls. Resolves to `{ url, service, close() }`. */
export async function startStandIn({ port = 0, fresh = true, onBuild } = {}) {
  const service = await openSampleService({
    fresh,
    onBuild,
    env: { PORT: String(port) },
  });
  try {
    const server = await listen(service, {
      extraRoutes: controlRoutes(service),
    });
    return {
      url: server.url,
      service,
      close: () => server.close().finally(service.close),
    };
  } catch (error) {
    await service.close();
    throw error;
  }
}
