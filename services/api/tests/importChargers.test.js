import fc from 'fast-check';
import { sql } from 'kysely';
import { HOUR_MS } from '#rules';
import { withClockAhead } from './support/clock.js';
import {
  chargerReply,
  chargerRow,
  csv,
  gatewayError,
  many,
  setUpImports,
} from './support/importing.js';

const api = setUpImports();

const minutesAgo = minutes => ({
  asOf: new Date(Date.now() - minutes * 60_000).toISOString(),
});
const stationOf = async changes =>
  (await api.read('chargers', chargerReply([chargerRow(1, changes)])))
    .stations[0];
const chargerOf = async changes => (await stationOf(changes)).chargers[0];
const shown = () => api.service.mirror.charge.stations;
const status = (number, stat, more) => ({
  statId: chargerRow(number).statId,
  chgerId: '01',
  stat,
  ...more,
});

describe("the feed's codes", () => {
  test.each([
    ['2', 'available'],
    ['3', 'charging'],
    ['6', 'charging'],
    ['4', 'maintenance'],
    ['5', 'maintenance'],
    ['0', 'unknown'],
    ['1', 'unknown'],
    ['9', 'unknown'],
    ['null', 'unknown'],
  ])('stat %s is %s', async (stat, expected) =>
    expect((await chargerOf({ stat })).status).toBe(expected),
  );

  test('each chgerType gives its connectors and speed', async () => {
    const types = many(11, type =>
      chargerRow(1, {
        chgerId: type,
        chgerType: String(type).padStart(2, '0'),
        output: '',
      }),
    );
    await api.import('chargers', chargerReply(types));
    expect(
      shown()[0].chargers.map(
        ({ connectors, speed, kw, restricted }) =>
          `${connectors} ${speed} ${kw}${restricted ? ' restricted' : ''}`,
      ),
    ).toEqual([
      'chademo fast null',
      'acSlow slow null',
      'chademo fast null',
      'dcCombo fast null',
      'dcCombo,chademo fast null',
      'dcCombo,chademo fast null',
      ' slow null',
      'dcCombo slow null',
      'nacs fast null',
      'dcCombo,nacs fast null',
      'dcCombo fast null restricted',
    ]);
  });

  test.each([
    [{ limitYn: 'Y' }, true],
    [{ limitDetail: '거주자외 출입제한' }, true],
    [{ limitDetail: '관계자만이용가능' }, true],
    [{ useTime: '이용불가' }, true],
    [{ useTime: '외부인 사용불가' }, true],
    [{ limitDetail: '시설 상황에 따라 이용이 제한될 수 있음' }, false],
    [{ limitDetail: '거주자 및 방문자 사용 가능' }, false],
    [{ useTime: '평일 09:00~18:00, 주말 이용불가' }, false],
  ])('%j: restricted is %s', async (changes, restricted) =>
    expect((await chargerOf(changes)).restricted).toBe(restricted),
  );

  test('kindDetail C001 is a rest area, and trafficYn is not', async () => {
    expect(await stationOf({ kind: 'C0', kindDetail: 'C001' })).toMatchObject({
      isHighway: true,
      stationType: 'restStop',
    });
    expect(
      (await stationOf({ kind: 'C0', kindDetail: 'C002', trafficYn: 'Y' }))
        .isHighway,
    ).toBe(false);
  });

  test('"" and "null" are both missing', async () => {
    expect(await stationOf({ parkingFree: '', useTime: 'null' })).toMatchObject(
      { parkingFee: 'unknown', hoursText: '' },
    );
    expect((await stationOf({ parkingFree: 'N' })).parkingFee).toBe('paid');
  });

  test('an operator under two names is one operator', async () => {
    const rows = ['기후에너지환경부', '환경부', '환경부'].map((bnm, at) =>
      chargerRow(at, { bnm }),
    );
    const { stations } = await api.read('chargers', csv(rows));
    expect(
      new Set(
        stations.map(({ operator, operatorName }) => operator + operatorName),
      ),
    ).toEqual(new Set(['ME환경부']));
  });
});

describe('forms of a file', () => {
  const row = chargerRow(1, {
    lastTsdt: '20250301090000',
    lastTedt: '20250301094000',
  });
  const xml = Object.entries(row)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');
  test.each([
    ['a table', csv([row])],
    [
      'a table whose zeros Excel dropped',
      csv([{ ...row, chgerId: 1, chgerType: 4 }]),
    ],
    [
      'XML',
      `<response><header><resultCode>00</resultCode></header><body><items><item>${xml}</item></items></body></response>`,
    ],
    ['a bare JSON array', JSON.stringify([row])],
  ])('%s reads as the JSON reply does', async (_form, content) => {
    const { stations } = await api.read('chargers', content);
    expect(stations[0].chargers).toMatchObject([
      {
        id: '01',
        sessionMinutes: 40,
        endedAt: Date.parse('2025-03-01T00:40Z'),
      },
    ]);
    expect(stations).toEqual(
      (await api.read('chargers', chargerReply([row]))).stations,
    );
  });

  test.each([
    [gatewayError(22), 'quota is used up'],
    [chargerReply([chargerRow(1)]).slice(0, -9), 'cut off'],
    [chargerReply([]), 'has no rows'],
    ['{"stations": []}', 'not a reply of getChargerInfo'],
    [csv([chargerRow(1)]).replace(',lat,', ',y,'), 'has no column lat'],
  ])('refusal %#', (content, cause) =>
    expect(api.read('chargers', content)).rejects.toThrow(cause),
  );

  test('a status is as old as --as-of says, whatever its statUpdDt', async () => {
    await expect(api.run('chargers', csv([chargerRow(1)]))).rejects.toThrow(
      'when it was published',
    );
    await api.import('chargers', csv([chargerRow(1)]), minutesAgo(29));
    await api.import('chargers', csv([chargerRow(2)]), minutesAgo(31));
    const { body } = await api.driver.get('/stations/charge', {
      lat: 37.5,
      lng: 127,
      radius: 1,
    });
    expect(
      Object.fromEntries(
        body.stations.map(({ id, counts }) => [id, counts.available]),
      ),
    ).toEqual({ ME000001: 1, ME000002: 0 });
  });
});

test('a status from a clock that was ahead expires, and holds off no later one', async () => {
  await withClockAhead(9 * HOUR_MS, () =>
    api.import('chargers', csv([chargerRow(1)])),
  );
  const statusShown = async () =>
    (await api.driver.get('/stations/ME000001')).body.chargers[0].status;
  await api.service.feeds.runDue();
  expect(await statusShown()).toBe('unknown');
  await api.import('chargers', chargerReply([status(1, '3')]));
  expect(await statusShown()).toBe('charging');
});

test('a station that was never full raises no alert, wherever its rows lie in an import', async () => {
  const pair = stats =>
    stats.map((stat, at) => chargerRow(1, { chgerId: at + 1, stat }));
  await api.import('chargers', csv(pair(['2', '3'])));
  await api.driver.put('/favorites', {
    favorites: [
      { kind: 'charge', stationId: 'ME000001', notifyFreeSlot: true },
    ],
  });
  const { cursor } = (await api.driver.get('/alerts')).body;
  const alerts = async () =>
    (await api.driver.get('/alerts', { after: cursor })).body.alerts;
  const second = stat => status(1, stat, { chgerId: '02' });

  await api.import(
    'chargers',
    chargerReply([
      status(1, '3'),
      ...many(5000, number => status(number + 1, '3')),
      second('2'),
    ]),
  );
  await api.import('chargers', [
    csv(pair(['3', '3'])),
    chargerReply([status(1, '2')]),
  ]);
  expect(await alerts()).toEqual([]);

  await api.import('chargers', chargerReply([status(1, '3')]));
  await api.import('chargers', chargerReply([second('2')]));
  expect(await alerts()).toMatchObject([{ type: 'freeSlot' }]);
});

test('lists that leave unchanged rows unwritten give each charger its newest status and time', async () => {
  const IDS = many(3, number => [1, 2].map(id => [number, `0${id}`])).flat();
  const file = fc.record({
    isList: fc.boolean(),
    stats: fc.array(fc.constantFrom('2', '2', '2', '3', null), {
      minLength: 6,
      maxLength: 6,
    }),
  });
  const now = Date.now();
  await fc.assert(
    fc.asyncProperty(
      fc.array(file, { minLength: 4, maxLength: 4 }),
      fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 }),
      async (files, minutes) => {
        await api.empty();
        const newest = new Map();
        const first = { isList: true, stats: Array(6).fill('2') };
        for (const [index, { isList, stats }] of [first, ...files].entries()) {
          const at = now - (minutes[index - 1] ?? 9) * 60_000;
          const rows = IDS.map(([number, chgerId], place) =>
            isList
              ? chargerRow(number, { chgerId, stat: stats[place] })
              : status(number, stats[place], { chgerId }),
          ).filter(({ stat }) => stat);
          if (!rows.length) continue;
          // As pages of a longer list, so that no charger leaves.
          await api.import('chargers', chargerReply(rows, 99), {
            asOf: new Date(at).toISOString(),
          });
          for (const { statId, chgerId, stat } of rows)
            if (!(newest.get(statId + chgerId)?.[1] > at))
              newest.set(statId + chgerId, [
                stat === '2' ? 'available' : 'charging',
                at,
              ]);
        }
        const held = shown().flatMap(station =>
          station.chargers.map(({ id, status, statusAt }) => [
            station.id + id,
            [status, statusAt],
          ]),
        );
        expect(new Map(held)).toEqual(newest);
      },
    ),
    { seed: 3, numRuns: 12 },
  );
});

describe('later files', () => {
  const list = many(20, chargerRow);
  beforeEach(() => api.import('chargers', csv(list), minutesAgo(20)));

  test('statuses move known chargers, as events, and an older file moves none back', async () => {
    const report = await api.import(
      'chargers',
      chargerReply([status(1, '3'), status(99, '2')]),
      minutesAgo(5),
    );
    expect(report).toMatchObject({
      counts: { statuses: 1 },
      skipped: [{ count: 1 }],
    });
    await api.import(
      'chargers',
      chargerReply([status(1, '4')]),
      minutesAgo(10),
    );
    await api.import('chargers', csv(list), minutesAgo(8));
    expect(shown()[0].chargers[0].status).toBe('charging');
    expect(
      api.changesOf('chargerStatuses').flatMap(({ moves }) => moves),
    ).toMatchObject([
      {
        stationId: 'ME000001',
        chargerId: '01',
        from: 'available',
        to: 'charging',
      },
    ]);
  });

  test('deleted and absent chargers leave, and an older list does not bring them back', async () => {
    await api.import(
      'chargers',
      csv([chargerRow(2, { delYn: 'Y' }), ...list.slice(2)]),
      minutesAgo(5),
    );
    expect(shown()).toHaveLength(18);
    await api.import(
      'chargers',
      csv([...list, chargerRow(21)]),
      minutesAgo(10),
    );
    expect(shown()).toHaveLength(18);
  });

  test.each([
    ['one page of several', chargerReply(list.slice(0, 19), 40)],
    ['a much smaller list', csv(list.slice(0, 10))],
    ['a row with no position', csv(list.with(3, chargerRow(4, { lat: '' })))],
  ])('%s removes nothing', async (_file, content) => {
    await api.import('chargers', content);
    expect(shown()).toHaveLength(20);
  });

  test('the same list again writes no row, yet an older one then overwrites nothing', async () => {
    const places = () =>
      sql`select ctid::text from chargers union all select ctid::text from charge_stations`.execute(
        api.db,
      );
    const before = await places();
    await api.import('chargers', csv(list), minutesAgo(5));
    expect((await places()).rows).toEqual(before.rows);
    await api.import(
      'chargers',
      csv([chargerRow(1, { statNm: '옛 이름', stat: '3' })]),
      minutesAgo(10),
    );
    expect(shown()[0]).toMatchObject({
      name: '한빛1충전소',
      chargers: [{ status: 'available' }],
    });
  });

  test('each finished session counts once towards the dwell time', async () => {
    const session = (lastTsdt, lastTedt) =>
      chargerReply([status(1, '2', { lastTsdt, lastTedt })]);
    for (const content of [
      session('20250301090000', '20250301092000'),
      session('20250301090000', '20250301092000'),
      session('20250301100000', '20250301092000'),
      session('20250301100000', '20250301110000'),
    ])
      await api.import('chargers', content);
    expect((await api.driver.get('/stations/ME000001')).body).toMatchObject({
      avgDwellMin: 40,
      hourlyBusy: null,
    });
    expect(
      (await api.driver.get('/stations/ME000002')).body.avgDwellMin,
    ).toBeNull();
  });
});
