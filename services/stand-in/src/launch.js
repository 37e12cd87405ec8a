import {
  generatePassword,
  setOperatorPassword,
} from '#api/features/operator/index.js';
import { listen } from '#api/listen.js';
import { controlRoutes } from './controls.js';
import { openSampleService } from './sampleService.js';

/**
 * Serves the sample world with its controls. Resolves to `{ url, operator, service, close() }`, where
 * `operator` is a console sign-in made for this start.
 */
export async function startStandIn({ port = 0, fresh = true, onBuild } = {}) {
  const service = await openSampleService({
    fresh,
    onBuild,
    env: { PORT: String(port) },
  });
  const operator = { name: 'operator', password: generatePassword() };
  try {
    await setOperatorPassword(service.db, operator.name, operator.password);
    const server = await listen(service, {
      extraRoutes: controlRoutes(service),
    });
    return {
      url: server.url,
      operator,
      service,
      close: () => server.close().finally(service.close),
    };
  } catch (error) {
    await service.close();
    throw error;
  }
}
