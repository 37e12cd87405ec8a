import { freshSettings } from './freshSettings.js';
import { startServerProcess } from './serverProcess.js';

/** Databases and `evfuel serve` processes that are all gone when the test file ends. */
export function setUpProcesses() {
  const cleanUps = [];
  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });

  return {
    atTheEnd: cleanUp => cleanUps.push(cleanUp),
    async fresh(options) {
      const made = await freshSettings(options);
      cleanUps.push(made.discard);
      return made;
    },
    async serve(env) {
      const server = await startServerProcess(env);
      cleanUps.push(() => server.stop('SIGKILL'));
      return server;
    },
  };
}
