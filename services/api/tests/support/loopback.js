import { once } from 'node:events';
import { createServer } from 'node:http';

/** A server for a test file. Each test sets `answer(url, response)`; `calls` holds the URLs asked for. */
export function setUpLoopback() {
  const loopback = {};
  const server = createServer((request, response) => {
    const url = new URL(request.url, loopback.url);
    loopback.calls.push(url);
    loopback.answer(url, response);
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    loopback.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    loopback.calls = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return loopback;
}
