// These need a PostgreSQL server: scripts/with-postgres.sh npm test
import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { DECLARED } from '#api/features/index.js';
import { stopFeed } from '#api/importing/feeds/feedSettings.js';
import { openStore } from '#api/platform/store.js';
import { httpClient, signIn } from './support/httpClient.js';
import { setUpLoopback } from './support/loopback.js';
import { setUpProcesses } from './support/processes.js';
import { eventually, runCommand } from './support/serverProcess.js';
import {
  kmNorth,
  tripNorth,
  worldOf,
  writeNorthRoad,
} from './support/smallWorld.js';
import { connectSocket } from './support/socketClient.js';

const WITH_POSTGRES = fileURLToPath(
  new URL('../../../scripts/with-postgres.sh', import.meta.url),
);
const describeOnServer = process.env.TEST_DATABASE_URL
  ? describe
  : describe.skip;
const { fresh, serve, atTheEnd } = setUpProcesses();

const source = setUpLoopback();

const IMPORT_TOKEN = 'a-token-for-these-tests-only';
const CHEAPER_AT_F2 = `고유번호,지역,상호,주소,상표,셀프여부,고급휘발유,휘발유,경유,실내등유
F1,서울 중구,F1 주유소,서울 중구 F1,SK에너지,셀프,0,1600,0,0
F2,서울 중구,F2 주유소,서울 중구 F2,SK에너지,셀프,0,1500,0,0
`;

async function openWorld(settings) {
  const store = await openStore(settings);
  atTheEnd(store.close);
  const world = worldOf(store);
  await world.addFuel([
    { id: 'F1', ...kmNorth(10), prices: { gasoline: 1600 } },
    { id: 'F2', ...kmNorth(20), prices: { gasoline: 1650 } },
  ]);
  return { ...world, store };
}

async function watching(url, stationId) {
  const driver = await signIn(url);
  await driver.put('/favorites', { favorites: [{ kind: 'fuel', stationId }] });
  return driver;
}

async function listening(driver) {
  const client = await connectSocket(driver);
  await client.subscribe('alerts');
  return client;
}

describeOnServer('two API processes on one PostgreSQL', () => {
  let env, one, other, world;
  const onOther = ({ token }) => httpClient(other.url, token);

  beforeAll(async () => {
    const made = await fresh();
    env = { ...made.env, IMPORT_TOKEN };
    await writeNorthRoad(made.settings);
    // Together, so that they race to migrate and to make the secrets.
    [one, other] = await Promise.all([serve(env), serve(env)]);
    world = await openWorld(made.settings);
  });

  test('a session, and its end, hold on both', async () => {
    const driver = await watching(one.url, 'F1');
    expect(
      (await onOther(driver).get('/favorites')).body.favorites,
    ).toHaveLength(1);
    const client = await listening(onOther(driver));
    await driver.delete('/auth/session');
    await client.dropped;
    expect((await onOther(driver).get('/fees')).status).toBe(401);
  });

  test('a change through one reaches a socket and a plan on the other', async () => {
    const driver = onOther(await watching(one.url, 'F2'));
    const stop = async () =>
      (await driver.post('/routes/plan', tripNorth(100))).body.options[0]
        .stopStationId;
    expect(await stop()).toBe('F1');
    const client = await listening(driver);

    const body = new FormData();
    body.append('file', new Blob([CHEAPER_AT_F2]), 'prices.csv');
    const headers = { Authorization: `Bearer ${IMPORT_TOKEN}` };
    const upload = await fetch(`${one.url}/imports/fuel?asOf=now`, {
      method: 'POST',
      headers,
      body,
    });
    expect(upload.status).toBe(200);
    expect((await client.nextMessage()).topic).toBe('alerts');
    expect(await stop()).toBe('F2');
  });

  /** Resolves once `count` connections wait for a lock. */
  const waitingForLocks = count =>
    eventually(async () => {
      const { rows } =
        await sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
          world.store.db,
        );
      expect(rows.length).toBeGreaterThanOrEqual(count);
    });

  test('sign-outs that wait for an import leave connections for other calls', async () => {
    const driver = await watching(one.url, 'F1');
    const leavers = await Promise.all(
      Array.from({ length: 12 }, () => signIn(one.url)),
    );
    const { signOuts, favorites } = await world.store.changes.commit(
      async () => {
        const signOuts = leavers.map(leaver => leaver.delete('/auth/session'));
        await waitingForLocks(1);
        await Promise.all(leavers.map(leaver => leaver.get('/fees')));
        return { signOuts, favorites: await driver.get('/favorites') };
      },
    );
    expect(favorites.status).toBe(200);
    for (const { status } of await Promise.all(signOuts))
      expect(status).toBe(204);
  });

  const REPORT = ['post', '/reports', { stationId: 'F1', type: 'closed' }];
  const FAVORITE = [
    'put',
    '/favorites',
    { favorites: [{ kind: 'fuel', stationId: 'F2' }] },
  ];
  const REGION = [
    'put',
    '/subscriptions',
    { subsidyRegions: ['1100'], models: [] },
  ];

  test.each([
    ['/auth/account', 'reports', REPORT],
    ['/auth/account', 'favorites', FAVORITE],
    ['/auth/session', 'subsidySubscriptions', REGION],
  ])(
    'a write just behind DELETE %s leaves no %s',
    async (ending, table, [method, path, body]) => {
      const { db } = world.store;
      const driver = await signIn(one.url);
      const { id } = driver.user;
      await driver.post('/auth/account', {
        email: `${table}@example.com`,
        password: 'long enough',
      });
      const replies = await db.transaction().execute(async trx => {
        await sql`SELECT FROM users WHERE id = ${id} FOR UPDATE`.execute(trx);
        const ended = driver.delete(ending);
        await waitingForLocks(1);
        const written = onOther(driver)[method](path, body);
        await waitingForLocks(2);
        return [ended, written];
      });
      expect(await Promise.all(replies)).toMatchObject([
        { status: 204 },
        { status: 401 },
      ]);
      expect(
        await db
          .selectFrom(table)
          .selectAll()
          .where('userId', '=', id)
          .execute(),
      ).toEqual([]);
    },
  );

  test('a feed that is stopped in mid-download imports nothing', async () => {
    const download = new Promise(
      resolve => (source.answer = (_url, response) => resolve(response)),
    );
    await runCommand(env, 'feed', 'set', 'fuel', source.url);
    const response = await download;
    // Through the database alone, so that the process that downloads is not told.
    await stopFeed({ ...world.store, ...DECLARED }, 'fuel');
    response.end(CHEAPER_AT_F2.replace('1500', '1480'));
    const folder = path.join(env.DATA_DIR, 'importing');
    await eventually(() => expect(readdirSync(folder)).toEqual([]));
    const driver = await signIn(other.url);
    expect((await driver.get('/stations/F2')).body.prices.gasoline).toBe(1500);
    expect((await runCommand(env, 'feed')).stdout).not.toContain('failed');
    expect(source.calls).toHaveLength(1);
  });

  test('killing one loses no event', async () => {
    const driver = await watching(one.url, 'F1');
    const client = await listening(driver);
    const prices = Array.from({ length: 30 }, (_, index) => 1700 + index);
    const writing = (async () => {
      for (const gasoline of prices) await world.setPrices('F1', { gasoline });
    })();

    await client.nextMessage();
    const { body: before } = await driver.get('/alerts', { after: 0 });
    await one.stop('SIGKILL');
    await writing;
    const { body: after } = await onOther(driver).get('/alerts', {
      after: before.cursor,
    });
    expect(
      [...before.alerts, ...after.alerts].map(({ data }) => data.toWon),
    ).toEqual(prices);
  });
});

/** A cluster of its own, since stopping the shared one would fail the other test files. */
async function startOwnCluster() {
  const script = 'echo "$TEST_DATABASE_URL"; echo "$TEST_PG_CTL"; cat';
  const holder = spawn(WITH_POSTGRES, ['sh', '-c', script], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  atTheEnd(() => (holder.stdin.end(), once(holder, 'exit')));
  const lines = createInterface(holder.stdout)[Symbol.asyncIterator]();
  const [url, pgCtl] = [(await lines.next()).value, (await lines.next()).value];
  return { url, control: action => promisify(exec)(`${pgCtl} ${action}`) };
}

describeOnServer('a database that crashes and restarts', () => {
  test('plans go on, writes get 503, and afterwards nothing is lost and pushes resume', async () => {
    const cluster = await startOwnCluster();
    const { env, settings } = await fresh();
    env.DATABASE_URL = cluster.url;
    await writeNorthRoad(settings);
    const world = await openWorld({ ...settings, databaseUrl: cluster.url });
    const driver = await watching((await serve(env)).url, 'F1');
    const client = await listening(driver);

    await cluster.control('--mode=immediate stop');
    expect(
      (await driver.post('/routes/plan', tripNorth(100))).body.options,
    ).toHaveLength(2);
    expect(
      await driver.put('/favorites', { favorites: [], removed: ['F1'] }),
    ).toMatchObject({
      status: 503,
      body: { error: { code: 'databaseUnavailable' } },
    });
    expect((await runCommand(env, 'serve')).stderr).toMatch(
      /DATABASE_URL cannot be reached/,
    );

    await cluster.control('start');
    await eventually(() => world.setPrices('F1', { gasoline: 1400 }));
    await client.nextMessage();
    expect(
      (await driver.get('/alerts', { after: 0 })).body.alerts,
    ).toMatchObject([{ data: { toWon: 1400 }, stillTrue: true }]);
  });
});
