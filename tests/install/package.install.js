import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));
const PLAN =
  'plan --from 서울 --to 부산 --level 20 --target 80 --fuel gasoline --tank 50 --economy 12';

const scratch = mkdtempSync(join(tmpdir(), 'evfuel-install-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

// The user's own shell: none of the variables that npm sets for this script, and no database.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(package|lifecycle|config_local)|DATA|NODE_ENV)/.test(name),
    ),
  ),
  XDG_CACHE_HOME: join(scratch, 'cache'),
  JOBS: 'max',
  PORT: '0',
};
const run = (cwd, command, args) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity });

async function packed() {
  const { stdout } = await run(CHECKOUT, 'npm', [
    'pack',
    '--silent',
    '--pack-destination',
    scratch,
  ]);
  return join(scratch, stdout.trim().split('\n').at(-1));
}

async function announcedUrl(server) {
  let printed = '';
  for await (const chunk of server.stdout.iterator({
    destroyOnReturn: false,
  })) {
    const [url] = (printed += chunk).match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
    if (url) return url;
  }
  throw new Error(`The server ended without an address: ${printed}`);
}

describe.each([
  ['npm pack', packed],
  ['a git URL', () => `git+${pathToFileURL(CHECKOUT)}`],
])('installed from %s', (_name, source) => {
  const folder = mkdtempSync(join(scratch, 'empty-'));
  const evfuel = join(folder, 'node_modules/.bin/evfuel');

  beforeAll(async () => {
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, 'npm', ['install', await source()]);
  });

  test('evfuel plan answers on the sample world, and says so', async () => {
    const { stdout, stderr } = await run(folder, evfuel, [
      ...PLAN.split(' '),
      '--json',
    ]);
    expect(stderr).toContain('Sample data');
    expect(JSON.parse(stdout).options.map(({ kind }) => kind)).toEqual([
      'recommended',
      'highway',
    ]);
  });

  test('evfuel serve takes an import, and serves it and the console', async () => {
    const server = spawn(evfuel, ['serve'], {
      cwd: folder,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(server, 'exit');
    try {
      const url = await announcedUrl(server);
      writeFileSync(
        join(folder, 'places.csv'),
        'name,lat,lng\n물레방아공원,36.5,127.5\n',
      );
      await run(folder, evfuel, ['import', 'places', 'places.csv']);

      const { token } = await (
        await fetch(`${url}/auth/session`, { method: 'POST' })
      ).json();
      const found = await fetch(`${url}/places?q=물레`, {
        headers: { authorization: `Bearer ${token}` },
      });
      expect((await found.json()).places).toMatchObject([
        { name: '물레방아공원' },
      ]);

      const page = await (await fetch(`${url}/console/`)).text();
      const script = await fetch(
        new URL(page.match(/<script[^>]* src="([^"]+)"/)[1], `${url}/console/`),
      );
      expect(script.headers.get('content-type')).toContain('javascript');
    } finally {
      server.kill();
      await ended;
    }
  });
});
