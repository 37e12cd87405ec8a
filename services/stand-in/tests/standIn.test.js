import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { readSettings } from '#api/platform/config/settings.js';
import { DAY_MS, HOUR_MS, koreanDate } from '#rules';
import { startStandIn } from '#stand-in/launch.js';
import { httpClient, signIn } from '../../api/tests/support/httpClient.js';

const CLI = fileURLToPath(new URL('../bin/stand-in.js', import.meta.url));
const [FUEL, CHARGE] = ['SF0001', 'SC0001'];

let standIn;
let driver;

const control = (name, body) =>
  httpClient(standIn.url).post(`/stand-in/${name}`, body);
const read = async (path, query) => (await driver.get(path, query)).body;
const statusesAt = async id =>
  (await read(`/stations/${id}/chargers`)).chargers.map(({ status }) => status);
const command = (...args) =>
  promisify(execFile)(process.execPath, [CLI, '--url', standIn.url, ...args]);

async function plan(from, to) {
  const place = async q => (await read('/places', { q })).places[0];
  const { body } = await driver.post('/routes/plan', {
    origin: await place(from),
    destination: await place(to),
    levelPct: 20,
    targetPct: 80,
    // By day, when no station may be shut.
    departAt: '2027-05-20T10:00:00+09:00',
    vehicle: { powertrain: 'ICE', fuelType: 'gasoline', tankL: 50, kmPerL: 12 },
  });
  return body;
}

beforeAll(async () => {
  standIn = await startStandIn();
  driver = await signIn(standIn.url);
});
afterAll(() => standIn.close());

describe('the sample world', () => {
  test('is marked as a sample, whichever command opens its folder', async () => {
    expect(await read('/health')).toEqual({ status: 'ok', sample: true });
    expect(
      readSettings({ DATA_DIR: standIn.service.settings.dataDir }).sample,
    ).toBe(true);
  });

  test('trades price against time from Seoul to Busan', async () => {
    const [recommended, highway] = (await plan('서울', '부산')).options;
    expect(recommended.costWon).toBeLessThan(highway.costWon);
    expect(recommended.addedMin).toBeGreaterThan(highway.addedMin + 3);
    expect(highway.staysOnHighway).toBe(true);
  });

  test('has no road to Jeju, but roads on it', async () => {
    expect((await plan('서울', '서귀포')).reason).toBe('noRoad');
    expect((await plan('제주시', '서귀포')).options).toHaveLength(2);
  });

  test('has a year of prices, congestion, subsidies and an inbox', async () => {
    const { series } = await read(`/prices/${FUEL}`, { range: '1y' });
    expect(series.gasoline.length).toBeGreaterThanOrEqual(365);
    expect((await read(`/stations/${CHARGE}`)).hourlyBusy).toHaveLength(24);
    expect((await read('/subsidies')).regions).toHaveLength(161);
    expect((await read('/inbox')).items.map(({ kind }) => kind).sort()).toEqual(
      ['coupon', 'event', 'notice'],
    );
  });

  test("opens its console with this start's password", async () => {
    expect(
      (
        await httpClient(standIn.url).post(
          '/operator/session',
          standIn.operator,
        )
      ).body.sample,
    ).toBe(true);
  });
});

describe('controls', () => {
  test('each changes what drivers see, and reset undoes them all', async () => {
    const view = async () => ({
      station: { ...(await read(`/stations/${FUEL}`)), updatedAt: null },
      statuses: await statusesAt(CHARGE),
      busan: (await read('/subsidies')).regions.find(
        ({ regionCode }) => regionCode === '2600',
      ),
      recalls: (await read('/recalls', { modelName: '아이오닉5' })).recalls,
      inbox: (await read('/inbox')).items,
      reports: (await read('/stand-in/reports')).reports,
    });
    const before = await view();

    await control('fuel-price', {
      stationId: FUEL,
      fuelType: 'gasoline',
      won: 1590,
    });
    await control('sanction', { stationId: FUEL });
    await control('fill-station', { stationId: CHARGE });
    await control('subsidy', {
      regionCode: '2600',
      status: 'reallocated',
      remaining: 7,
    });
    await control('recall', { modelName: '아이오닉5', title: '브레이크' });
    await control('inbox', {
      kind: 'coupon',
      title: '세차',
      body: '반값',
      barcode: 'A-1',
      popup: true,
    });
    await driver.post('/reports', {
      id: 'r1',
      stationId: FUEL,
      type: 'closed',
      text: '닫음',
    });

    const after = await view();
    expect(after).toMatchObject({
      station: {
        prices: { gasoline: 1590, diesel: before.station.prices.diesel },
        sanctionListed: true,
      },
      statuses: before.statuses.map(() => 'charging'),
      busan: { status: 'reallocated', remaining: 7 },
      recalls: [{ title: '[샘플 Sample] 브레이크' }],
      reports: [{ id: 'r1', text: '닫음' }],
    });
    expect(after.inbox[0]).toMatchObject({ barcode: 'A-1', popup: true });

    await control('reset');
    expect(await view()).toEqual(before);
  });

  test('fail refuses the next calls on its path only', async () => {
    await control('fail', { path: '/inbox', status: 503, times: 2 });
    const statuses = [];
    for (const path of ['/fees', '/inbox', '/inbox', '/inbox'])
      statuses.push((await driver.get(path)).status);
    expect(statuses).toEqual([200, 503, 503, 200]);
  });

  test('revoke-sessions signs drivers out', async () => {
    await control('revoke-sessions');
    expect((await driver.get('/inbox')).status).toBe(401);
    driver = await signIn(standIn.url);
  });

  test.each([
    ['fuel-price', { stationId: FUEL, fuelType: 'coal', won: 1 }, 400],
    ['fuel-price', { stationId: CHARGE, fuelType: 'lpg', won: 1 }, 404],
    ['free-station', { stationId: FUEL }, 404],
    ['subsidy', { regionCode: '0', status: 'open' }, 404],
    ['earthquake', {}, 404],
  ])('%s refuses %j', async (name, body, status) => {
    expect((await control(name, body)).status).toBe(status);
  });

  test('work from the command line', async () => {
    await command('fuel-price', FUEL, 'diesel', '1,234');
    expect((await read(`/stations/${FUEL}`)).prices.diesel).toBe(1234);
    await expect(command('fill-station', 'nowhere')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('"nowhere"'),
    });
  });
});

// After the controls, because it leaves the world in the future.
test('the first call after a long pause finds fresh data, with every scenario still in force', async () => {
  await control('fuel-price', {
    stationId: FUEL,
    fuelType: 'gasoline',
    won: 1500,
  });
  await control('fill-station', { stationId: CHARGE });
  const later = Date.now() + 12 * DAY_MS + HOUR_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  try {
    const { series } = await read('/prices/SF0002', { range: '4w' });
    const dates = series.gasoline.map(({ date }) => date);
    for (let daysAgo = 0; daysAgo < 14; daysAgo++)
      expect(dates).toContain(koreanDate(later - daysAgo * DAY_MS));
    expect(await read(`/stations/${FUEL}`)).toMatchObject({
      prices: { gasoline: 1500 },
      updatedAt: new Date(later).toISOString(),
    });
    expect(new Set(await statusesAt(CHARGE))).toEqual(new Set(['charging']));
    expect(await statusesAt('SC0002')).toContain('available');
  } finally {
    clock.mockRestore();
  }
});

test('a fresh stand-in is its own copy, and leaves nothing behind', async () => {
  const other = await startStandIn();
  const station = await (await signIn(other.url)).get(`/stations/${FUEL}`);
  await other.close();
  expect(station.body.prices.gasoline).not.toBe(1500);
  expect(existsSync(other.service.settings.dataDir)).toBe(false);
});
