import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const EVFUEL = fileURLToPath(
  new URL('../../bin/evfuel.js', import.meta.url),
);

/** Runs an evfuel command to its end. */
export const runCommand = (env, ...args) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [EVFUEL, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

/** `evfuel serve` in a process of its own. `stop(signal)` gives its exit code. */
export function startServerProcess(env) {
  const child = spawn(process.execPath, [EVFUEL, 'serve'], {
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'close');
  const server = {
    pid: child.pid,
    output: '',
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', text => {
        server.output += text;
        server.url ??= /^Serving .* at (\S+)\n/m.exec(server.output)?.[1];
        if (server.url) resolve(server);
      });
    exited.then(() => reject(new Error(server.output)));
  });
}

/** Retries `attempt` until it stops throwing. */
export async function eventually(attempt, deadline = Date.now() + 60_000) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
