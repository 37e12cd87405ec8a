import { PassThrough } from 'node:stream';
import fc from 'fast-check';
import { sql } from 'kysely';
import { sampleCongestion } from '#api/features/chargers/index.js';
import { job } from '#api/features/chargers/sync/syncJob.js';
import {
  intervalMs,
  periodSince,
} from '#api/features/chargers/sync/syncPlan.js';
import {
  listFeeds,
  runFeedNow,
  setFeed,
} from '#api/importing/feeds/feedSettings.js';
import { CHARGER_SYNC, DAY_MS, HOUR_MS, MINUTE_MS, koreanHour } from '#rules';
import {
  chargerReply,
  chargerRow,
  gatewayError,
  many,
  setUpImports,
} from './support/importing.js';
import { setUpLoopback } from './support/loopback.js';

const KEY = 'se+cret/key==';
const logStream = new PassThrough();
const api = setUpImports({ settings: { logLevel: 'debug', logStream } });
const remote = setUpLoopback();

/** Serves `remote.list` and `remote.changes`, in pages of at most `mostRows`. */
const paging =
  (mostRows = 4) =>
  ({ pathname, searchParams }, response) => {
    const rows = pathname.endsWith('/getChargerInfo')
      ? remote.list
      : remote.changes;
    const size = Math.min(mostRows, searchParams.get('numOfRows'));
    const start = (searchParams.get('pageNo') - 1) * size;
    response.end(chargerReply(rows.slice(start, start + size), rows.length));
  };

const change = (number, stat) => ({
  statId: chargerRow(number).statId,
  chgerId: '01',
  stat,
});
const calls = () =>
  remote.calls
    .splice(0)
    .map(
      ({ pathname, searchParams }) =>
        `${pathname.replace('/ev/getCharger', '')} ${searchParams.get('pageNo')}`,
    );
const shown = () => api.service.mirror.charge.stations;
const feed = async () =>
  (await listFeeds(api.service)).find(({ kind }) => kind === CHARGER_SYNC);
const waitMs = async () => (await feed()).nextRunAt - Date.now();
const configure = more =>
  setFeed(api.service, CHARGER_SYNC, {
    sources: [`${remote.url}/ev/`],
    serviceKey: KEY,
    ...more,
  });

async function sync(state = {}) {
  await api.db
    .updateTable('feeds')
    .set({ state: sql`state || ${JSON.stringify(state)}::jsonb` })
    .execute();
  await runFeedNow(api.service, CHARGER_SYNC);
  await api.service.feeds.runDue();
}

beforeEach(() => {
  Object.assign(remote, {
    list: many(10, chargerRow),
    changes: [],
    answer: paging(),
  });
  return configure();
});

test('it pages the full list, then asks for changes only and vouches for the rest', async () => {
  await configure({ serviceKey: encodeURIComponent(KEY) });
  await sync();
  expect(remote.calls[0].searchParams.get('serviceKey')).toBe(KEY);
  expect(calls()).toEqual(['Info 1', 'Info 2', 'Info 3']);

  remote.changes = many(5, number => change(number, '3'));
  const before = Date.now();
  await sync({ confirmedAt: before - 4 * MINUTE_MS });
  expect(remote.calls[0].searchParams.get('period')).toBe('5');
  expect(calls()).toEqual(['Status 1', 'Status 2']);
  const chargers = shown().flatMap(station => station.chargers);
  expect(chargers.filter(({ status }) => status === 'charging')).toHaveLength(
    5,
  );
  expect(chargers.filter(({ statusAt }) => statusAt >= before)).toHaveLength(
    10,
  );
  expect(await feed()).toMatchObject({
    callsToday: 5,
    lastError: null,
    hasServiceKey: true,
  });
});

test.each([
  ['after a gap', () => ({ confirmedAt: Date.now() - 10 * MINUTE_MS })],
  [
    'after a clock that was ahead',
    () => ({ confirmedAt: Date.now() + 9 * HOUR_MS }),
  ],
  ['once a day', () => ({ reloadAt: Date.now() })],
])('it reloads the list %s, and what has gone leaves', async (_when, state) => {
  await sync();
  remote.list = [...remote.list.slice(1), chargerRow(11)];
  await sync(state());
  expect(calls().slice(3)).toEqual(['Info 1', 'Info 2', 'Info 3']);
  expect(shown().map(({ id }) => id)).toEqual(
    remote.list.map(({ statId }) => statId),
  );
});

test('a row that slips between pages stays, but is not vouched for until it is seen again', async () => {
  await sync();
  remote.answer = (url, response) => {
    paging()(url, response);
    if (remote.list.length === 10) remote.list.shift();
  };
  await sync({ confirmedAt: 0 });
  const unsynced = () =>
    shown()
      .filter(({ chargers }) => !chargers[0].synced)
      .map(({ id }) => id);
  expect([shown().length, unsynced()]).toEqual([10, ['ME000005']]);

  remote.changes = [change(5, '3')];
  await sync();
  await sync();
  const { statusAt } = shown()[4].chargers[0];
  expect(statusAt).toBe(api.service.mirror.charge.confirmedAt);
});

test('an empty or much smaller list wipes nothing', async () => {
  await sync();
  remote.list = [];
  await sync({ confirmedAt: 0 });
  expect((await feed()).lastError).toBe('getChargerInfo lists no chargers.');
  remote.list = many(3, chargerRow);
  await sync();
  expect(shown()).toHaveLength(10);
});

test('refusals under HTTP 200 confirm nothing, back off, and never show the key', async () => {
  await sync();
  const { confirmedAt } = api.service.mirror.charge;
  const errors = [];
  async function failWith(body, status = 200) {
    remote.answer = (_url, response) => response.writeHead(status).end(body);
    await sync();
    errors.push((await feed()).lastError);
    return waitMs();
  }
  const first = await failWith(`${KEY} is wrong`);
  const second = await failWith(
    JSON.stringify({ resultCode: '99', resultMsg: KEY }),
  );
  expect(first).toBeLessThanOrEqual(30_000);
  expect(second).toBeGreaterThan(30_000);
  expect(await failWith(gatewayError(30, KEY))).toBeGreaterThan(HOUR_MS / 2);
  for (const [code, cause] of [
    [20, 'no permission'],
    [29, 'is blocked'],
  ]) {
    expect(await failWith(gatewayError(code))).toBeGreaterThan(HOUR_MS / 2);
    expect(errors.pop()).toContain(cause);
  }
  await failWith(gatewayError(22));
  expect(koreanHour((await feed()).nextRunAt)).toBe(0);
  await failWith('API token quota exceeded', 429);
  expect(koreanHour((await feed()).nextRunAt)).toBe(0);

  expect(errors.join('\n')).toMatch(
    /neither JSON nor XML.*\n.*code 99.*\n.*key is not registered.*\n.*quota.*\n.*quota/,
  );
  expect(api.service.mirror.charge.confirmedAt).toBe(confirmedAt);
  const logged = String(logStream.read());
  expect(logged).toContain('A feed failed');
  expect(
    JSON.stringify([errors, logged, await listFeeds(api.service)]),
  ).not.toContain('cret');
});

test('a bad row is skipped, but a delta of unreadable rows confirms nothing', async () => {
  remote.list = [...many(8, chargerRow), chargerRow(9, { lat: '0' })];
  await sync();
  expect(shown()).toHaveLength(8);
  const { confirmedAt } = api.service.mirror.charge;
  remote.changes = many(8, number => change(number, '충전중'));
  await sync();
  expect((await feed()).lastError).toContain(
    'rows cannot be read: stat is not',
  );
  expect(api.service.mirror.charge.confirmedAt).toBe(confirmedAt);
});

test('it starts no list that the budget cannot finish', async () => {
  await configure({ dailyCallBudget: 5 });
  await sync();
  await sync({ confirmedAt: 0 });
  expect(calls()).toHaveLength(3);
  expect((await feed()).lastError).toBe(
    "A full list takes 3 calls, and 2 of today's 5 are left.",
  );
});

test('a stored key is never sent to a new address', () =>
  expect(
    configure({ sources: [`${remote.url}/other`], serviceKey: '' }),
  ).rejects.toMatchObject({ field: 'serviceKey' }));

test('hourly congestion is the share of working public chargers in use, by the Korean hour', async () => {
  remote.list = [
    ...['3', '2', '2', '2', '9', '4'].map((stat, at) =>
      chargerRow(1, { chgerId: at + 1, stat }),
    ),
    chargerRow(1, { chgerId: '09', stat: '3', limitYn: 'Y' }),
  ];
  await sync();
  const { confirmedAt } = api.service.mirror.charge;
  remote.changes = ['02', '03'].map(chgerId => ({
    ...change(1, '3'),
    chgerId,
  }));
  await sync();
  for (const later of [HOUR_MS, DAY_MS])
    await api.service.changes.commit(trx =>
      sampleCongestion(trx, { asOf: confirmedAt + later }),
    );

  const expected = Array(24).fill(null);
  expected[koreanHour(confirmedAt)] = 50;
  expected[koreanHour(confirmedAt + HOUR_MS)] = 75;
  expect((await api.driver.get('/stations/ME000001')).body.hourlyBusy).toEqual(
    expected,
  );
});

describe('fetching', () => {
  const fetchList = more =>
    job(
      {
        connection: {
          url: `${remote.url}/ev`,
          serviceKey: KEY,
          callsLeft: 99,
          pauseMs: 1,
        },
        ...more,
      },
      () => {},
    );

  test('a page that times out is asked for again in halves, and no row is lost', async () => {
    remote.list = many(12_000, chargerRow);
    remote.answer = (url, response) =>
      url.search.includes('pageNo=2&numOfRows=9999')
        ? response.writeHead(504).end()
        : paging(9999)(url, response);
    expect(await fetchList()).toMatchObject({
      chargerCount: 12_000,
      found: { whole: true, pageRows: 5000 },
    });
  });

  test.each([
    [200, gatewayError('01')],
    [200, gatewayError('02')],
    [200, gatewayError('04')],
    [200, gatewayError('05')],
    [503, gatewayError('05')],
    [429, 'API rate limit exceeded'],
    [200, gatewayError(23)],
    [429, gatewayError(23)],
    [200, gatewayError(99)],
    [200, ''],
    [200, chargerReply([], 10)],
    [200, chargerReply(many(4, chargerRow)).slice(0, 99)],
  ])(
    'a passing fault costs one call, and no page: %d %s',
    async (status, body) => {
      remote.answer = (url, response) =>
        remote.calls.length === 3
          ? response.writeHead(status).end(body)
          : paging()(url, response);
      expect(await fetchList()).toMatchObject({
        chargerCount: 10,
        found: { whole: true, pageRows: 9999 },
      });
      expect(calls()).toEqual(['Info 1', 'Info 2', 'Info 3', 'Info 3']);
    },
  );

  test('deltas that fail between its pages do not cost the list', async () => {
    remote.answer = (url, response) =>
      url.pathname.endsWith('Status')
        ? response.end(gatewayError(99))
        : paging()(url, response);
    const { chargerCount, found } = await fetchList({ catchUpEveryMs: 0 });
    expect([chargerCount, found.confirmedAt]).toEqual([10, found.startedAt]);
  });

  test('a service that never answers is given up on', async () => {
    remote.answer = () => {};
    const connection = {
      url: remote.url,
      serviceKey: KEY,
      callsLeft: 99,
      pauseMs: 1,
      timeoutMs: 50,
    };
    await expect(fetchList({ connection })).rejects.toThrow(
      'getChargerInfo page 1 cannot be fetched (no answer in time).',
    );
  });

  test('a slow list is kept unbroken by deltas between its pages', async () => {
    remote.list = many(6, chargerRow);
    remote.changes = [change(1, '3')];
    const { statuses, found } = await fetchList({ catchUpEveryMs: 0 });
    expect(calls()).toEqual([
      'Info 1',
      'Status 1',
      'Info 2',
      'Status 1',
      'Status 1',
    ]);
    expect(statuses.at(-1).status).toBe('charging');
    expect(found.confirmedAt).toBe(found.statusesAt);
  });
});

describe('the interval', () => {
  test('a development key keeps the country about 97 s old', () =>
    expect(Math.round(intervalMs({ listPages: 53 }, 1000) / 1000)).toBe(97));

  test('a day of runs fits any budget that affords one list', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 500 }),
        fc.integer({ min: 1, max: 9 }),
        fc.nat(20_000),
        (listPages, deltaPages, spare) => {
          const budget = listPages + spare;
          const interval = intervalMs({ listPages, deltaPages }, budget);
          const runs = DAY_MS / interval;
          return (
            (periodSince(0, interval)
              ? runs * deltaPages + listPages
              : runs * listPages) <=
            budget + 1e-6
          );
        },
      ),
      { seed: 6 },
    ));
});
