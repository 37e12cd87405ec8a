// What each release stored must open whole. scripts/with-postgres.sh runs this on PostgreSQL too.
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { pruneAccounts } from '#api/features/accounts/pruning.js';
import { saveFuelPrices } from '#api/features/fuel/index.js';
import { restore } from '#api/platform/backups.js';
import { openEmbeddedPool } from '#api/platform/database/embeddedPool.js';
import { openServerPool } from '#api/platform/database/serverPool.js';
import { freshSettings } from './support/freshSettings.js';
import { httpClient, signIn } from './support/httpClient.js';
import { tripNorth, worldOf, writeNorthRoad } from './support/smallWorld.js';
import { startTestService } from './support/testService.js';

const fixture = name =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const RELEASES = ['1.0.0', '1.1.0'];

/** PostgreSQL opens no cluster of another major version. */
const RELEASED_CLUSTER_VERSION = '19';

async function writeReleasedStore(settings, release) {
  const openPool = settings.databaseUrl ? openServerPool : openEmbeddedPool;
  const pool = await openPool(
    settings,
    { channel: 'unused', onNotify() {} },
    console,
  );
  const connection = await pool.connect();
  await connection.query(
    `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${fixture(`server-${release}.sql`)}`,
  );
  connection.release();
  await pool.end();
  await writeNorthRoad(settings);
}

/** A release's backup is a copy of DATA_DIR's database and graph, or the graph and a `database.dump`. */
async function restoreReleasedBackup(settings, release) {
  const source = await freshSettings();
  const { dataDir: folder, databaseUrl } = source.settings;
  await writeReleasedStore(source.settings, release);
  if (databaseUrl)
    await promisify(execFile)('pg_dump', [
      '--format=custom',
      '--file',
      path.join(folder, 'database.dump'),
      databaseUrl,
    ]);
  await restore(settings, folder).finally(source.discard);
}

describe.each(
  RELEASES.flatMap(release => [
    ['database', release, writeReleasedStore],
    ['backup', release, restoreReleasedBackup],
  ]),
)('a %s of release %s', (store, release, write) => {
  const RELEASED = JSON.parse(fixture(`server-${release}.json`));
  let api;
  const clients = {};

  beforeAll(async () => {
    api = await startTestService({
      bare: store === 'backup',
      prepare: settings => write(settings, release),
    });
    for (const [who, token] of Object.entries(RELEASED.tokens))
      clients[who] = httpClient(api.url, token);
    const { body } = await api.anonymous.post(
      '/operator/session',
      RELEASED.operator,
    );
    clients.operator = httpClient(api.url, body.token);
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => api.close());

  test.each(RELEASED.replies)(
    'gives the $who the same $path',
    async ({ who, path: asked, body }) => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(RELEASED.at));
      const { rows, ...reply } = (await clients[who].get(asked)).body;
      const stored = rows?.filter(({ isBuiltIn }) => !isBuiltIn);
      expect({ ...reply, rows: stored }).toMatchObject(body);
    },
  );

  test('keeps its feeds and their reports', async () => {
    const { feeds } = (await clients.operator.get('/operator/feeds')).body;
    expect(
      feeds.filter(feed => feed.lastReport || feed.sources.length > 0),
    ).toMatchObject(RELEASED.feeds);
  });

  test('keeps its passwords, and its ended sessions ended', async () => {
    await pruneAccounts(api.service);
    const phone = await signIn(api.url, RELEASED.account);
    expect((await phone.get('/favorites')).body.favorites).toHaveLength(2);
    expect((await clients.guest.get('/favorites')).body.favorites).toHaveLength(
      2,
    );
    for (const who of ['signedOut', 'gone'])
      expect((await clients[who].get('/favorites')).status).toBe(401);
  });

  test('goes on alerting, remembering reached targets and applied edits, and plans', async () => {
    const { member } = clients;
    const { cursor } = (await member.get('/alerts', { after: 0 })).body;
    await member.put('/favorites', {
      editId: 'first',
      favorites: [],
      removed: ['A0000001'],
    });
    const asOf = new Date(Math.max(Date.now(), Date.parse(RELEASED.at)));
    await worldOf(api.service).write(
      saveFuelPrices,
      [{ stationId: 'A0000001', prices: { gasoline: 1630 } }],
      { asOf },
    );
    expect(
      (await member.get('/alerts', { after: cursor })).body.alerts,
    ).toMatchObject([
      { type: 'priceChange', data: { toWon: 1630, underTarget: true } },
    ]);
    const {
      options: [option],
    } = (await member.post('/routes/plan', tripNorth(100))).body;
    expect(option.stopStationId).toBe('A0000001');
  });
});

test("the embedded database is of the releases' major version", async () => {
  const { settings, discard } = await freshSettings({ embedded: true });
  const version = readFileSync(
    path.join(settings.dataDir, 'database/PG_VERSION'),
    'utf8',
  );
  await discard();
  expect(version.trim()).toBe(RELEASED_CLUSTER_VERSION);
});
