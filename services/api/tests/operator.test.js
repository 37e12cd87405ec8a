import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { saveChargers } from '#api/features/chargers/index.js';
import { saveRoamingTable } from '#api/features/fees/index.js';
import {
  saveFuelPositions,
  saveFuelPrices,
  saveFuelStations,
  saveSanctions,
} from '#api/features/fuel/index.js';
import { setOperatorPassword } from '#api/features/operator/operators.js';
import { saveModelSubsidies } from '#api/features/subsidies/index.js';
import { listen } from '#api/listen.js';
import { freshSettings } from './support/freshSettings.js';
import { httpClient } from './support/httpClient.js';
import { startTestService } from './support/testService.js';

const EVFUEL = fileURLToPath(new URL('../bin/evfuel.js', import.meta.url));
const KIM = { name: 'kim', password: 'a long enough password' };
const TABLES = [
  'reports',
  'inbox',
  'fees',
  'roaming-names',
  'subsidies',
  'recalls',
  'sanctions',
  'fuel-stations',
  'held',
];

let api;
let operator;
let driver;

const trySignIn = (credentials, url = api.url) =>
  httpClient(url).post('/operator/session', credentials);
const signedIn = async credentials =>
  httpClient(api.url, (await trySignIn(credentials)).body.token);
const rowsOf = async (table, query) =>
  (await operator.get(`/operator/${table}`, query)).body.rows;
const read = async (path, query) => (await driver.get(path, query)).body;
const write = save =>
  api.service.changes.commit(trx => save(trx, { asOf: new Date() }));

function evfuel(env, args, input = '') {
  const running = promisify(execFile)(
    process.execPath,
    [EVFUEL, 'operator', ...args],
    { env: { ...process.env, ...env } },
  );
  running.child.stdin.end(input);
  return running;
}

beforeAll(async () => {
  api = await startTestService();
  await setOperatorPassword(api.service.db, KIM.name, KIM.password);
  operator = await signedIn(KIM);
  driver = await api.guest();
  await write(async (trx, options) => {
    const stations = [
      ['A1', '가람주유소', '경기 이천시 가람로 1'],
      ['A2', '가람주유소', '경기 이천시 가람로 200'],
      ['A3', '나래주유소', '경기 여주시 나래로 3'],
    ].map(([id, name, address]) => ({
      id,
      name,
      address,
      brand: 'other',
      brandName: '자가상표',
    }));
    await saveFuelStations(trx, stations, options);
    await saveFuelPrices(
      trx,
      stations.map(({ id }) => ({ stationId: id, prices: { gasoline: 1600 } })),
      options,
    );
    await saveFuelPositions(
      trx,
      ['A1', 'A2'].map(stationId => ({ stationId, lat: 37.27, lng: 127.43 })),
      options,
    );
    const amount = {
      regionCode: '4150',
      regionName: '이천시',
      modelName: '가람 EV',
      maker: '가람',
      year: 2026,
      nationalWon: 1,
      localWon: 1,
    };
    await saveModelSubsidies(trx, [amount], options);
  });
});
afterAll(() => api.close());

describe('access', () => {
  test("a driver's token, or none, opens nothing of the console's", async () => {
    const calls = [
      ['GET', '/operator/overview'],
      ['DELETE', '/operator/session'],
      ...TABLES.flatMap(table => [
        ['GET', `/operator/${table}`],
        ['PUT', `/operator/${table}/1`],
      ]),
      ...['inbox', 'fees', 'recalls'].flatMap(table => [
        ['POST', `/operator/${table}`],
        ['DELETE', `/operator/${table}/1`],
      ]),
    ];
    for (const client of [driver, api.anonymous])
      for (const [method, path] of calls)
        expect([path, (await client.call(method, path)).status]).toEqual([
          path,
          401,
        ]);
  });

  test("an operator's token opens nothing of a driver's, and makes no operator", async () => {
    expect((await operator.get('/favorites')).status).toBe(401);
    expect(
      (await operator.put('/operator/accounts/lee', { password: KIM.password }))
        .status,
    ).toBe(401);
  });

  test('a wrong name and a wrong password get the same answer', async () => {
    const wrongName = await trySignIn({ ...KIM, name: 'admin' });
    expect(wrongName.status).toBe(401);
    expect((await trySignIn({ ...KIM, password: 'admin' })).body).toEqual(
      wrongName.body,
    );
  });

  test('after ten failures even the right password must wait', async () => {
    // Attempts are counted by each listener, so this one has its own.
    const { settings, discard } = await freshSettings();
    const server = await listen({ ...api.service, settings });
    await Promise.all(
      Array.from({ length: 10 }, () =>
        trySignIn({ ...KIM, password: 'guess' }, server.url),
      ),
    );
    const refused = await trySignIn(KIM, server.url);
    await server.close().finally(discard);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('a session ends on sign-out and when it runs out', async () => {
    const leaving = await signedIn(KIM);
    await leaving.delete('/operator/session');
    expect((await leaving.get('/operator/overview')).status).toBe(401);

    await setOperatorPassword(api.service.db, 'park', KIM.password);
    const late = await signedIn({ ...KIM, name: 'park' });
    expect((await late.get('/operator/overview')).status).toBe(200);
    await api.service.db
      .updateTable('operatorSessions')
      .set({ expiresAt: new Date(0) })
      .where('operator', '=', 'park')
      .execute();
    expect((await late.get('/operator/overview')).status).toBe(401);
  });

  test('the command creates, re-keys and removes an operator on a running server', async () => {
    const { stdout } = await evfuel(api.env, ['Lee']);
    const lee = await signedIn({
      name: 'lee',
      password: stdout.trim().split(' ').at(-1),
    });
    expect((await lee.get('/operator/overview')).status).toBe(200);

    await evfuel(
      api.env,
      ['lee', '--password-stdin'],
      'another long password\n',
    );
    expect((await lee.get('/operator/overview')).status).toBe(401);
    const again = await signedIn({
      name: 'lee',
      password: 'another long password',
    });
    expect((await again.get('/operator/overview')).status).toBe(200);

    await evfuel(api.env, ['lee', '--remove']);
    expect((await again.get('/operator/overview')).status).toBe(401);
    await expect(
      evfuel(api.env, ['lee', '--password-stdin'], 'short'),
    ).rejects.toThrow('at least 12');
  });

  test('the command works with no server running', async () => {
    const { env, discard } = await freshSettings();
    await evfuel(env, ['choi']);
    const { stdout } = await evfuel(env, ['choi', '--remove']).finally(discard);
    expect(stdout).toContain('Removed');
  });
});

describe('reports', () => {
  test('are paged newest first, searched as plain text, resolved and reopened', async () => {
    await driver.post('/reports', {
      id: 'first',
      stationId: 'A1',
      type: 'other',
      text: "100% <b>'틀림'</b>",
    });
    const { userId } = await api.service.db
      .selectFrom('reports')
      .select('userId')
      .executeTakeFirst();
    const more = Array.from({ length: 26 }, (_, n) => ({
      userId,
      clientId: `r${n}`,
      stationId: 'A3',
      type: 'closed',
      text: `n${n}`,
      createdAt: new Date(),
    }));
    await api.service.db.insertInto('reports').values(more).execute();

    expect((await rowsOf('reports'))[0].text).toBe('n25');
    expect(
      (await operator.get('/operator/reports', { page: 9 })).body,
    ).toMatchObject({
      total: 27,
      page: 2,
      rows: [{ text: 'n0' }, { stationName: '가람주유소' }],
    });
    const found = await rowsOf('reports', { q: '% 가람' });
    expect(found).toMatchObject([{ text: "100% <b>'틀림'</b>" }]);
    expect(found[0]).not.toHaveProperty('userId');

    await operator.put(`/operator/reports/${found[0].id}`, {
      resolved: true,
      note: '고침',
    });
    expect(await rowsOf('reports', { q: '%' })).toEqual([]);
    expect(await rowsOf('reports', { q: '%', all: true })).toMatchObject([
      { resolvedBy: 'kim', note: '고침' },
    ]);
    await operator.put(`/operator/reports/${found[0].id}`, { resolved: false });
    expect((await operator.get('/operator/overview')).body.openReports).toBe(
      27,
    );
  });
});

describe('publishing', () => {
  const COUPON = {
    kind: 'coupon',
    title: '세차',
    body: '반값',
    barcode: '8801234567890',
    popup: true,
  };

  test('a coupon reaches drivers, alerts once, and can be edited and withdrawn', async () => {
    const { cursor } = await read('/alerts');
    const { id } = (await operator.post('/operator/inbox', COUPON)).body;
    await operator.put(`/operator/inbox/${id}`, {
      ...COUPON,
      title: '무료 세차',
    });
    expect((await read('/inbox')).items).toMatchObject([
      { ...COUPON, id, title: '무료 세차' },
    ]);
    expect((await read('/alerts', { after: cursor })).alerts).toMatchObject([
      { type: 'inbox', targetId: id, data: { title: '무료 세차' } },
    ]);
    await operator.delete(`/operator/inbox/${id}`);
    expect((await read('/inbox')).items).toEqual([]);
  });

  test('Publish again, after a lost reply, sends one notice with the latest text', async () => {
    const { cursor } = await read('/alerts');
    const publish = title =>
      operator.call('POST', '/operator/inbox', {
        body: { ...COUPON, title },
        headers: { 'Idempotency-Key': 'one form' },
      });
    const [{ body }] = await Promise.all([publish('세차'), publish('세차')]);
    await publish('무료 세차');
    expect((await read('/inbox')).items).toMatchObject([
      { id: body.id, title: '무료 세차' },
    ]);
    expect((await read('/alerts', { after: cursor })).alerts).toHaveLength(1);
    await operator.delete(`/operator/inbox/${body.id}`);
  });

  test('a save or a delete over an edit that its operator has not seen is refused', async () => {
    const { id } = (await operator.post('/operator/inbox', COUPON)).body;
    const { version } = (await operator.get('/operator/inbox')).body;
    const send = (method, title, key) =>
      operator.call(method, `/operator/inbox/${id}`, {
        body: { ...COUPON, title },
        headers: { 'If-Match': `"${version}"`, 'Idempotency-Key': key },
      });
    const replies = [
      await send('PUT', '첫째', 'first form'),
      await send('PUT', '첫째', 'first form'),
      await send('PUT', '둘째', 'second form'),
      await send('DELETE', '', 'third form'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 412, 412]);
    expect(replies[2].body.error.message).toContain('kim changed this');
    expect((await read('/inbox')).items).toMatchObject([{ title: '첫째' }]);
    await operator.delete(`/operator/inbox/${id}`);
  });

  test('a recall alerts the owners of its model, and can be edited and removed', async () => {
    await driver.put('/subscriptions', {
      subsidyRegions: [],
      models: [{ modelName: '가람 EV' }],
    });
    const { cursor } = await read('/alerts');
    const periods = [
      { modelName: '가람 EV', productionFrom: '2024-01-01', productionTo: '' },
    ];
    const recall = {
      maker: '가람',
      title: '제동',
      defect: '밀림',
      publishedAt: '2026-05-01',
      periods,
    };
    const { id } = (await operator.post('/operator/recalls', recall)).body;
    expect((await read('/alerts', { after: cursor })).alerts).toMatchObject([
      { type: 'recall', targetId: id },
    ]);

    const twin = { ...recall, periods: [{ modelName: '다른 차' }] };
    expect((await operator.post('/operator/recalls', twin)).status).toBe(409);

    const [listed] = await rowsOf('recalls', { q: 'ev' });
    await operator.put(`/operator/recalls/${id}`, {
      ...listed,
      defect: '많이 밀림',
    });
    expect(
      (await read('/recalls', { modelName: '가람 EV' })).recalls,
    ).toMatchObject([
      { id, defect: '많이 밀림', periods: [{ productionTo: null }] },
    ]);
    const alertsAfter = async changes => {
      await operator.put(`/operator/recalls/${id}`, { ...listed, ...changes });
      return (await read('/alerts', { after: cursor })).alerts;
    };
    expect(await alertsAfter({ title: '제동 밀림' })).toMatchObject([
      { stillTrue: true, data: { title: '제동 밀림' } },
    ]);
    expect(await alertsAfter({ periods: twin.periods })).toMatchObject([
      { stillTrue: false },
    ]);
    await operator.delete(`/operator/recalls/${id}`);
    expect((await read('/recalls', { modelName: '가람 EV' })).recalls).toEqual(
      [],
    );
  });

  test('a reopened subsidy alerts those who asked', async () => {
    await operator.put('/operator/subsidies/4150', {
      status: 'unknown',
      remaining: 5,
    });
    expect(await rowsOf('subsidies')).toMatchObject([
      { status: null, remaining: 5 },
    ]);
    await operator.put('/operator/subsidies/4150', { status: 'closed' });
    await driver.put('/subscriptions', {
      subsidyRegions: ['4150'],
      models: [],
    });
    const { cursor } = await read('/alerts');
    await operator.put('/operator/subsidies/4150', {
      status: 'reallocated',
      remaining: '1,200',
    });
    expect(await rowsOf('subsidies')).toMatchObject([
      { status: 'reallocated', remaining: 1200 },
    ]);
    expect((await read('/alerts', { after: cursor })).alerts).toMatchObject([
      { type: 'subsidy' },
    ]);
  });

  test('a typed code is stored as the feed spells it, so that the rate applies', async () => {
    await operator.post('/operator/fees', {
      operator: 'yy',
      cardType: 'roaming',
      issuer: 'xx',
      wonPerKWh: '347,2',
      validFrom: '2026-01-01',
    });
    expect((await read('/fees/roaming', { issuer: 'XX' })).rates).toMatchObject(
      [{ operator: 'YY', wonPerKWh: 347.2 }],
    );
  });

  test('a name of the roaming table that matches nothing is given a code, which outlasts the next import', async () => {
    const name = '옛이름(충전)';
    const importTable = () =>
      write((trx, options) =>
        saveRoamingTable(
          trx,
          ['환경부', name],
          [{ issuerName: name, operatorName: name, wonPerKWh: 301 }],
          options,
        ),
      );
    const station = {
      id: 'C1',
      name: '새이름 충전소',
      address: '경기 이천시',
      operator: 'WW',
      operatorName: '새이름',
      stationType: 'public',
      isHighway: false,
      parkingFee: 'free',
      hoursText: '',
      lat: 37,
      lng: 127,
      chargers: [
        {
          id: '01',
          speed: 'fast',
          kw: 50,
          connectors: ['dcCombo'],
          restricted: false,
          status: 'available',
        },
      ],
    };
    await write((trx, options) => saveChargers(trx, [station], options));
    await importTable();
    expect(await rowsOf('roaming-names')).toMatchObject([{ id: name }]);

    const assign = assigned =>
      operator.put(`/operator/roaming-names/${encodeURIComponent(name)}`, {
        assigned,
      });
    expect((await assign('QQ')).status).toBe(400);
    await assign('ww');
    await importTable();
    expect(await rowsOf('roaming-names')).toEqual([]);
    expect((await read('/stations/C1')).fees).toMatchObject([
      { cardType: 'member', wonPerKWh: 301, validFrom: null },
    ]);
  });

  test('a fee can be added, moved and removed, and never overwrites another', async () => {
    const rate = {
      operator: 'ZZ',
      cardType: 'member',
      speed: 'fast',
      wonPerKWh: 310.5,
      validFrom: '2026-01-01',
    };
    const ratesOfZz = async () =>
      (await read('/fees')).rates.filter(({ operator: id }) => id === 'ZZ');
    await operator.post('/operator/fees', { ...rate, confirm: true });
    await operator.post('/operator/fees', {
      ...rate,
      speed: 'slow',
      wonPerKWh: 250,
      confirm: true,
    });
    const [fast, slow] = await rowsOf('fees', { q: 'zz' });

    expect(
      (
        await operator.put(`/operator/fees/${slow.id}`, {
          ...slow,
          speed: 'fast',
        })
      ).status,
    ).toBe(409);
    expect(await rowsOf('fees', { q: 'zz' })).toEqual([fast, slow]);

    await operator.put(`/operator/fees/${fast.id}`, {
      ...fast,
      validFrom: '2026-02-01',
      confirm: true,
    });
    await operator.delete(`/operator/fees/${slow.id}`);
    expect(await ratesOfZz()).toMatchObject([
      { ...rate, validFrom: '2026-02-01' },
    ]);
    expect(await rowsOf('fees', { q: 'zz' })).toMatchObject([{ id: fast.id }]);
  });

  const FEE = {
    operator: 'ZZ',
    cardType: 'member',
    wonPerKWh: 300,
    validFrom: '2026-01-01',
  };
  const RECALL = {
    maker: 'a',
    title: 'b',
    defect: 'c',
    publishedAt: '2026-01-01',
  };
  test.each([
    ['inbox', { ...COUPON, barcode: '' }, 'barcode'],
    ['inbox', { ...COUPON, barcode: '쿠폰' }, 'barcode'],
    ['inbox', { ...COUPON, barcode: 'A'.repeat(17) }, 'barcode'],
    ['inbox', { ...COUPON, barcode: '1'.repeat(25) }, 'barcode'],
    ['inbox', { ...COUPON, expiresAt: '2020-01-01T00:00:00Z' }, 'expiresAt'],
    ['fees', { ...FEE, wonPerKWh: 0 }, 'wonPerKWh'],
    ['fees', { ...FEE, wonPerKWh: '3,47' }, 'wonPerKWh'],
    ['fees', { ...FEE, operator: '환경부' }, 'operator'],
    ['fees', { ...FEE, maxKw: 0 }, 'maxKw'],
    ['fees', { ...FEE, minKw: 50, maxKw: 50 }, 'maxKw'],
    ['fees', { ...FEE, validFrom: '2026-02-30' }, 'validFrom'],
    ['recalls', { ...RECALL, periods: [] }, 'periods'],
    [
      'recalls',
      { ...RECALL, publishedAt: '2072-01-01', periods: [{ modelName: 'm' }] },
      'publishedAt',
    ],
    [
      'recalls',
      {
        ...RECALL,
        periods: [
          {
            modelName: 'm',
            productionFrom: '2025-01-02',
            productionTo: '2025-01-01',
          },
        ],
      },
      'periods[0].productionTo',
    ],
  ])('%s refuses %j', async (table, body, field) => {
    expect(await operator.post(`/operator/${table}`, body)).toMatchObject({
      status: 400,
      body: { error: { field } },
    });
  });

  test('a row that does not exist is a 404, whatever its id looks like', async () => {
    expect(
      (await operator.put('/operator/reports/abc', { resolved: true })).status,
    ).toBe(404);
    expect((await operator.put('/operator/inbox/gone', COUPON)).status).toBe(
      404,
    );
    expect((await operator.delete('/operator/fees/99999999999')).status).toBe(
      404,
    );
  });
});

describe('stations', () => {
  const listed = async () =>
    (await read('/stations', { ids: 'A1,A2,A3' })).stations
      .filter(station => station.sanctionListed)
      .map(({ id }) => id);

  test('a sanction that fits several stations, or none, waits until it is settled', async () => {
    const sanctions = [
      { name: '가람주유소', address: '경기 이천시' },
      { name: '옛이름주유소', address: '강원 원주시 없는로 9' },
    ];
    await write((trx, options) => saveSanctions(trx, sanctions, options));
    expect(await listed()).toEqual(['A1', 'A2']);
    expect(
      (await operator.get('/operator/overview')).body.unsettledSanctions,
    ).toBe(2);

    const [several] = await rowsOf('sanctions', { q: '가람' });
    const [none] = await rowsOf('sanctions', { q: '옛이름' });
    expect(none.stations).toEqual([]);
    expect(
      (
        await operator.put(`/operator/sanctions/${several.id}`, {
          stationIds: ['A9'],
        })
      ).status,
    ).toBe(404);
    await operator.put(`/operator/sanctions/${several.id}`, {
      stationIds: ['A2'],
    });
    await operator.put(`/operator/sanctions/${none.id}`, { stationIds: [] });
    expect(await listed()).toEqual(['A2']);
    expect(await rowsOf('sanctions')).toEqual([]);
    expect(await rowsOf('sanctions', { all: true })).toHaveLength(2);
  });

  test('placing a station raises the coverage, and swapped figures are refused', async () => {
    const gasoline = async () =>
      (await operator.get('/operator/overview')).body.coverage[0];
    expect(await gasoline()).toMatchObject({
      fuelType: 'gasoline',
      selling: 3,
      placed: 2,
    });
    expect(await rowsOf('fuel-stations')).toMatchObject([{ id: 'A3' }]);
    expect(
      (
        await operator.put('/operator/fuel-stations/A3', {
          lat: 127.6,
          lng: 37.3,
        })
      ).status,
    ).toBe(400);
    expect(
      await operator.put('/operator/fuel-stations/A3', {
        lat: 35.3,
        lng: 127.6,
      }),
    ).toMatchObject({ status: 409, body: { error: { field: 'confirm' } } });
    await operator.put('/operator/fuel-stations/A3', { lat: 37.3, lng: 127.6 });
    expect(await gasoline()).toMatchObject({ selling: 3, placed: 3 });
    expect(await rowsOf('fuel-stations')).toEqual([]);
  });
});
