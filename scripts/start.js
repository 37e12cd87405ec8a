// The stand-in and the browser preview, together.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import open from 'open';
import { startStandIn } from '#stand-in/launch.js';
import { buildPreview } from '../frontend/mobile/preview/build.mjs';
import { startPreview } from '../frontend/mobile/preview/index.mjs';
import { ROOT } from './run.js';

// A browser keeps the app's data by port, and a phone is set to one address, so both are steady.
const BACKEND_PORT = Number(process.env.PORT || 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8090);

/** Starts on the usual port, or on a free one when another program has it. */
const onPort = (port, start) =>
  start(port).catch(error => {
    if ((error.cause ?? error).code !== 'EADDRINUSE') throw error;
    console.log(`Port ${port} is in use, so another is taken.`);
    return start(0);
  });

const stopAsked = Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
]);
const running = [];
try {
  // Both are built while the sample world is generated. A failure surfaces where they are awaited.
  const built = Promise.all([
    promisify(execFile)(
      process.execPath,
      [process.env.npm_execpath, 'run', 'prepare'],
      { cwd: ROOT },
    ),
    buildPreview({ onBuild: () => console.log('Building the preview…') }),
  ]);
  built.catch(() => {});
  const standIn = await onPort(BACKEND_PORT, port =>
    startStandIn({
      port,
      fresh: false,
      onBuild: () => console.log('Generating the sample world…'),
    }),
  );
  running.push(standIn);
  await built;
  const preview = await onPort(PREVIEW_PORT, port =>
    startPreview({
      port,
      backendUrl: standIn.url,
    }),
  );
  running.push(preview);

  const { name, password } = standIn.operator;
  console.log(`
  App preview  ${preview.url}
  Backend      ${standIn.url}  (sample data)
  Console      ${standIn.url}/console  (sign in as ${name} with ${password})

Press Ctrl+C to stop.`);
  if (process.stdout.isTTY) await open(preview.url);
  await stopAsked;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const server of running.reverse()) await server.close();
}
