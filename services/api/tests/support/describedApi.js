import { holdToDescription } from './described.js';
import { httpClient, signIn } from './httpClient.js';
import { worldOf } from './smallWorld.js';
import { startTestService } from './testService.js';

/** One service for a test file, with a small world's writers. Every reply is held to the OpenAPI description. */
export function setUpApi(options) {
  const api = {};
  beforeAll(async () => {
    const started = await startTestService(options);
    Object.assign(api, started, worldOf(started.service), {
      anonymous: httpClient(started.url, undefined, holdToDescription),
      guest: credentials => signIn(started.url, credentials, holdToDescription),
    });
  });
  afterAll(() => api.close());
  return api;
}
