import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { lockDataDir } from '#api/platform/database/dataDirLock.js';
import { openStore } from '#api/platform/store.js';
import { httpClient, signIn } from './support/httpClient.js';
import { eventually, EVFUEL, runCommand } from './support/serverProcess.js';
import { setUpProcesses } from './support/processes.js';
import { worldOf, writeNorthRoad } from './support/smallWorld.js';

const { fresh, serve } = setUpProcesses();

async function withStore(settings, use) {
  const store = await openStore(settings);
  return use(store).finally(store.close);
}

const stationIds = async driver =>
  (await driver.get('/favorites')).body.favorites.map(
    ({ stationId }) => stationId,
  );
const addFavorites = (driver, ...ids) =>
  driver.put('/favorites', {
    favorites: ids.map(stationId => ({ kind: 'fuel', stationId })),
  });

test('kill -9 during writes loses nothing acknowledged, leaves no half edit, and frees DATA_DIR', async () => {
  const { env, settings } = await fresh();
  await withStore(settings, store =>
    worldOf(store).addFuel(
      Array.from({ length: 70 }, (_, edit) => [
        { id: `${edit}a` },
        { id: `${edit}b` },
      ]).flat(),
    ),
  );
  const first = await serve(env);
  const writers = await Promise.all([1, 2, 3, 4].map(() => signIn(first.url)));
  let acknowledged = 0;
  const acknowledgedBy = await Promise.all(
    writers.map(async driver => {
      const ids = [];
      for (let edit = 0; ; edit++) {
        const reply = await addFavorites(driver, `${edit}a`, `${edit}b`).catch(
          () => null,
        );
        if (reply?.status !== 200) return ids;
        ids.push(`${edit}a`, `${edit}b`);
        if (++acknowledged === 60) first.stop('SIGKILL');
      }
    }),
  );
  await first.stop('SIGKILL');
  expect(acknowledged).toBeGreaterThanOrEqual(60);

  const second = await serve(env);
  for (const [index, { token }] of writers.entries()) {
    const kept = await stationIds(httpClient(second.url, token));
    expect(kept).toEqual(expect.arrayContaining(acknowledgedBy[index]));
    expect(kept.length % 2).toBe(0);
  }
  expect(await second.stop('SIGTERM')).toBe(0);
});

describe('evfuel serve', () => {
  let env, server;
  beforeAll(async () => {
    ({ env } = await fresh({ embedded: true }));
    server = await serve(env);
  });

  test('a second server on its DATA_DIR is refused, and the first goes on', async () => {
    const second = await runCommand(env, 'serve');
    expect(second).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`in use by process ${server.pid}`),
    });
    expect((await addFavorites(await signIn(server.url))).status).toBe(200);
  });

  test('it is not healthy until it has roads', async () => {
    const health = () => httpClient(server.url).get('/health');
    expect(await health()).toMatchObject({
      status: 503,
      body: { error: { message: expect.stringContaining('import roads') } },
    });
    await writeNorthRoad({ graphFile: path.join(env.DATA_DIR, 'roads.graph') });
    await eventually(async () => expect((await health()).status).toBe(200));
  });

  test('it has no scenario controls', async () => {
    const driver = await signIn(server.url);
    for (const control of [
      'reset',
      'fuel-price',
      'fill-station',
      'revoke-sessions',
    ])
      expect((await driver.post(`/stand-in/${control}`)).status).toBe(404);
  });

  test.each([
    [{ PORT: 'eighty' }, /PORT must be a whole number/],
    [{ DATABASE_URL: 'mysql://x' }, /DATABASE_URL must start/],
  ])('%j is refused in one line', async (setting, message) => {
    const { code, stderr } = await runCommand({ ...env, ...setting }, 'serve');
    expect([code, stderr.trim().split('\n')]).toEqual([
      1,
      [expect.stringMatching(message)],
    ]);
  });
});

describe('a database that cannot be used', () => {
  test("a newer version's is refused", async () => {
    const { settings } = await fresh();
    await withStore(settings, ({ db }) =>
      db.insertInto('migrations').values({ name: '999_future.sql' }).execute(),
    );
    await expect(openStore(settings)).rejects.toThrow(
      /newer version.*999_future/,
    );
  });

  test('a damaged one is named, and is not replaced by an empty one', async () => {
    const { env } = await fresh({ embedded: true });
    writeFileSync(
      path.join(env.DATA_DIR, 'database/global/pg_control'),
      'damaged',
    );
    const { code, stderr } = await runCommand(env, 'serve');
    expect([code, stderr]).toEqual([
      1,
      expect.stringMatching(/cannot be opened.*Restore/s),
    ]);
  });

  test('one that has no room to write is not called damaged, and opens once it has', async () => {
    const { env, settings } = await fresh({ embedded: true });
    // A limit on file size stands in for a full disk, which only root can make.
    const { code, stderr } = await promisify(execFile)(
      'sh',
      ['-c', 'ulimit -f 1 && exec "$0" "$1" serve', process.execPath, EVFUEL],
      { env: { ...process.env, ...env } },
    ).catch(failure => failure);
    expect([code, stderr]).toEqual([
      1,
      expect.stringMatching(/cannot be written.*too large/),
    ]);
    expect(stderr).not.toMatch(/Restore/);
    await withStore(settings, async () => {});
  });

  test('one that crashes while serving ends the process with a message, and does not hang', async () => {
    const { env } = await fresh({ embedded: true });
    const server = await serve(env);
    rmSync(path.join(env.DATA_DIR, 'database/global/pg_control'));
    // A backup starts with a checkpoint, which needs that file.
    const backup = await runCommand(
      env,
      'backup',
      path.join(env.DATA_DIR, 'backup'),
    );
    expect([backup.code, await server.stop()]).toEqual([1, 1]);
    expect(server.output).toMatch(/embedded database crashed/);
  });

  test('a claim from before the machine started is dropped, though its process id is in use', async () => {
    const { dataDir } = (await fresh({ embedded: true })).settings;
    const claims = path.join(dataDir, 'lock');
    mkdirSync(claims);
    writeFileSync(
      path.join(
        claims,
        `${process.ppid}_1000_an-earlier-boot_${os.hostname()}_${'0'.repeat(36)}`,
      ),
      '',
    );
    const unlock = lockDataDir(dataDir);
    expect(() => lockDataDir(dataDir)).toThrow(/in use/);
    unlock();
    expect(readdirSync(claims)).toEqual([]);
  });
});

test('a backup of a running server restores its users, data and roads, and alerts go on', async () => {
  const original = await fresh();
  await writeNorthRoad(original.settings);
  await withStore(original.settings, store =>
    worldOf(store).addFuel([{ id: 'F1' }, { id: 'later' }]),
  );
  const running = await serve(original.env);
  const driver = await signIn(running.url);
  await addFavorites(driver, 'F1');

  const folder = path.join(original.env.DATA_DIR, 'backups/first');
  expect(await runCommand(original.env, 'backup', folder)).toMatchObject({
    code: 0,
    stderr: '',
  });
  expect((await addFavorites(driver, 'later')).status).toBe(200);
  expect((await runCommand(original.env, 'backup', folder)).stderr).toMatch(
    /exists/,
  );
  await running.stop();
  expect((await runCommand(original.env, 'restore', folder)).stderr).toMatch(
    /exists|has tables/,
  );

  const target = await fresh({ bare: true });
  expect(
    (await runCommand(target.env, 'restore', target.env.DATA_DIR)).stderr,
  ).toMatch(/not a backup/);
  expect(await runCommand(target.env, 'restore', folder)).toMatchObject({
    code: 0,
    stderr: '',
  });
  await withStore(target.settings, store =>
    worldOf(store).setPrices('F1', { gasoline: 1500 }),
  );
  const restored = httpClient((await serve(target.env)).url, driver.token);
  expect((await restored.get('/health')).status).toBe(200);
  expect(await stationIds(restored)).toEqual(['F1']);
  const cursorFromAfterTheBackup = 5000;
  expect(
    (await restored.get('/alerts', { after: cursorFromAfterTheBackup })).body
      .alerts,
  ).toHaveLength(1);
});
