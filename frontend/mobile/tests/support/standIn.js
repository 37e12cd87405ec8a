import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';

const COMMAND = path.resolve(
  __dirname,
  '../../../../services/stand-in/bin/stand-in.js',
);

export const START_LIMIT_MS = 300_000;

/** The real stand-in, in a process of its own, since Jest's sandbox here runs React Native. */
export async function forkStandIn() {
  const child = fork(COMMAND, ['serve', '--port', '0', '--fresh'], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  // One that hangs while starting would keep Jest from ever exiting.
  const deadline = setTimeout(() => child.kill('SIGKILL'), START_LIMIT_MS);
  const [{ url }] = await Promise.race([
    once(child, 'message'),
    exited.then(([code, signal]) =>
      Promise.reject(
        new Error(`The stand-in did not start (${signal ?? code})`),
      ),
    ),
  ]).finally(() => clearTimeout(deadline));

  async function call(method, route, { token, ...options } = {}) {
    const { status, data } = await axios.request({
      method,
      url: url + route,
      headers: {
        Connection: 'close',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      validateStatus: null,
      ...options,
    });
    if (status >= 400)
      throw new Error(
        `${method} ${route} answered ${status}: ${JSON.stringify(data)}`,
      );
    return data;
  }

  async function stop() {
    child.kill();
    await exited;
  }
  return { url, call, stop };
}
