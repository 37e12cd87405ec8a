import { PassThrough } from 'node:stream';
import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { oneAtATime } from '#api/platform/http/limits.js';
import { httpClient } from './support/httpClient.js';
import { setUpApi } from './support/describedApi.js';
import { mountedRoutes } from './support/mountedRoutes.js';
import { eventually } from './support/serverProcess.js';
import {
  CENTRE,
  kmNorth,
  tripNorth,
  writeNorthRoad,
} from './support/smallWorld.js';
import { connectSocket } from './support/socketClient.js';

const CALLS_PER_MINUTE = 150;
const OPEN_TO_ALL = [
  'GET /health',
  'POST /auth/session',
  'POST /operator/session',
  'GET /console{/*page}',
];

let logged = '';
const logStream = new PassThrough().on('data', line => (logged += line));
const faultyRoute = Router()
  .get('/faulty', ({ query }) => {
    throw new Error(`No road near ${query.lat},${query.lng}`);
  })
  .get('/disk-full', () =>
    sql`DO $$ BEGIN RAISE disk_full; END $$`.execute(api.service.db),
  );

const api = setUpApi({
  settings: { logLevel: 'debug', logStream, callsPerMinute: CALLS_PER_MINUTE },
  prepare: writeNorthRoad,
  extraRoutes: faultyRoute,
});
beforeAll(() => api.addFuel([{ id: 'F1', ...kmNorth(10) }]));

async function routesThatAdmit(token) {
  const client = httpClient(api.url, token);
  const admitted = [];
  for (const route of mountedRoutes(api.service).filter(
    route => !OPEN_TO_ALL.includes(route),
  )) {
    const [method, path] = route.split(' ');
    const { status } = await client.call(method, path.replace(/:\w+/g, '1'));
    if (status !== 401) admitted.push(route);
  }
  return admitted;
}

describe('tokens', () => {
  test('the list of routes is the whole app', () => {
    expect(mountedRoutes(api.service)).toEqual(
      expect.arrayContaining([
        ...OPEN_TO_ALL,
        'POST /routes/plan',
        'POST /backups',
      ]),
    );
  });

  test.each([
    ['no token', () => undefined],
    [
      'an unsigned token',
      claims => jwt.sign(claims, null, { algorithm: 'none' }),
    ],
    ["another server's token", claims => jwt.sign(claims, 'another secret')],
  ])('no route admits %s', async (_, tokenFor) => {
    const claims = jwt.decode((await api.guest()).token);
    expect(await routesThatAdmit(tokenFor(claims))).toEqual([]);
  });

  test('no route admits a session that has ended', async () => {
    const driver = await api.guest();
    await driver.delete('/auth/session');
    expect(await routesThatAdmit(driver.token)).toEqual([]);
  });

  test("a driver's token opens nothing of the operator's", async () => {
    const { token } = await api.guest();
    const admitted = await routesThatAdmit(token);
    expect(admitted).toContain('GET /alerts');
    expect(
      admitted.filter(route =>
        /operator|import|export|feed|backup/.test(route),
      ),
    ).toEqual([]);
  });
});

test("no user reads or changes another's data, even with the same ids", async () => {
  const [owner, other] = [await api.guest(), await api.guest()];
  const favorite = {
    id: 'same',
    kind: 'fuel',
    stationId: 'F1',
    nickname: '비밀',
  };
  const report = {
    id: 'same',
    stationId: 'F1',
    type: 'other',
    text: "the owner's",
  };
  const { body: saved } = await owner.put('/favorites', {
    favorites: [favorite],
    editId: 'same',
  });
  await owner.post('/reports', report);
  await api.setPrices('F1', { gasoline: 1500 });

  const userId = owner.user.id;
  expect((await other.get('/favorites', { userId })).body.favorites).toEqual(
    [],
  );
  expect(
    (await other.get('/alerts', { after: 0, userId })).body.alerts,
  ).toEqual([]);
  const edit = {
    favorites: [{ ...favorite, nickname: '남', userId }],
    removed: ['F1'],
    editId: 'same',
    userId,
  };
  expect((await other.put('/favorites', edit)).body.favorites).toMatchObject([
    { nickname: '남' },
  ]);
  await other.post('/reports', { ...report, text: "the other's", userId });
  await other.delete('/auth/account');

  expect((await owner.get('/favorites')).body).toEqual(saved);
  expect((await owner.get('/alerts', { after: 0 })).body.alerts).toHaveLength(
    1,
  );
  expect(
    await api.service.db.selectFrom('reports').select('text').execute(),
  ).toEqual([{ text: report.text }]);
});

describe('limits', () => {
  test('a driver past the rate is refused, and others on that address are not', async () => {
    const [busy, neighbour] = [await api.guest(), await api.guest()];
    const replies = await Promise.all(
      Array.from({ length: CALLS_PER_MINUTE + 5 }, () => busy.get('/fees')),
    );
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(5);
    expect(Number(refused[0].headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await neighbour.get('/fees')).status).toBe(200);
  });

  test('calls past what can wait their turn are refused at once, and later ones are served', async () => {
    const inTurn = oneAtATime(1);
    const ask = () =>
      inTurn({}, {}, () => {}).then(
        () => 'served',
        ({ status }) => status,
      );
    expect(await Promise.all([ask(), ask(), ask()])).toEqual([
      'served',
      'served',
      503,
    ]);
    expect(await ask()).toBe('served');
  });

  test('a socket past the rate is closed', async () => {
    const { socket, dropped } = await connectSocket(await api.guest());
    for (let sent = 0; sent <= CALLS_PER_MINUTE; sent++)
      socket.emit('subscribe', 'alerts');
    expect(await dropped).toBe('io server disconnect');
  });

  test.each([
    ['too large', JSON.stringify({ text: 'x'.repeat(300_000) }), 413],
    ['cut off', '{"favorites":', 400],
    ['a list', '[]', 400],
    [
      'deeply nested',
      `{"favorites":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      400,
    ],
    [
      'deeply nested where a text belongs',
      `{"favorites":[],"editId":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      400,
    ],
    [
      'deeply nested where a flag belongs',
      `{"favorites":[{"notifyFreeSlot":${'['.repeat(50_000)}${']'.repeat(50_000)}}]}`,
      400,
    ],
    ['a long list', JSON.stringify({ favorites: Array(50_000).fill({}) }), 400],
    [
      'full of inherited names',
      '{"favorites":[{"constructor":1,"__proto__":2,"toString":3}]}',
      400,
    ],
  ])('a body that is %s is refused', async (_, body, status) => {
    expect((await (await api.guest()).put('/favorites', body)).status).toBe(
      status,
    );
  });
});

test('a full disk is named to the caller and in the log', async () => {
  expect(await httpClient(api.url).get('/disk-full')).toMatchObject({
    status: 503,
    body: { error: { message: expect.stringContaining('disk is full') } },
  });
  await eventually(() => expect(logged).toContain('disk_full'));
});

test('no position reaches the log or the database', async () => {
  const driver = await api.guest();
  const here = { lat: CENTRE.lat + 0.0123, lng: CENTRE.lng };
  const trip = tripNorth(100, { origin: here });
  expect((await driver.post('/routes/plan', trip)).body.options).toHaveLength(
    2,
  );
  await driver.post('/routes/plan', { ...trip, levelPct: -1 });
  await driver.post('/routes/plan', JSON.stringify(trip).slice(0, 45));
  for (const radius of [5, 500])
    await driver.get('/stations/fuel', { ...here, radius });
  const { status, body } = await httpClient(api.url).get('/faulty', here);
  expect([status, body.error.code]).toEqual([500, 'serverError']);

  await eventually(() => expect(logged).toContain('No road near'));
  expect(logged).not.toMatch(/37\.57|126\.97/);
  const { db } = api.service;
  const stored = [];
  for (const { name, isView } of await db.introspection.getTables())
    if (!isView) stored.push(await db.selectFrom(name).selectAll().execute());
  expect(JSON.stringify(stored)).toContain(
    kmNorth(10).lat.toFixed(8).slice(0, 7),
  );
  expect(JSON.stringify(stored)).not.toContain('37.578');
});
