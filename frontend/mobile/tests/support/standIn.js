import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';

const COMMAND = path.resolve(
  __dirname,
  '../../../../services/stand-in/bin/stand-in.js',
);

/** The real stand-in, in a process of its own, since Jest's sandbox here runs React Native. */
export async function forkStandIn() {
  const child = fork(COMMAND, ['serve', '--port', '0', '--fresh'], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [{ url }] = await Promise.race([
    once(child, 'message'),
    exited.then(([code]) =>
      Promise.reject(new Error(`The stand-in exited with code ${code}`)),
    ),
  ]);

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
