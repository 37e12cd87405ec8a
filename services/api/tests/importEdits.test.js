import { chargerRow, csv, many, setUpImports } from './support/importing.js';

const api = setUpImports();

const LONG_AGO = { asOf: '2020-01-01T00:00:00.000Z' };
const FEES = 'operator,card_type,won_per_kwh,valid_from';
const FARES = 'road,gate_or_section,class1_won';
const lines = (...given) => `${given.join('\n')}\n`;

describe.each([
  {
    kind: 'fees',
    table: 'fees',
    field: 'wonPerKWh',
    amount: 348,
    file: amounts =>
      lines(
        FEES,
        ...amounts.map((won, at) => `X${at},member,${won},2026-01-01`),
      ),
  },
  {
    kind: 'tolls',
    table: 'toll-fares',
    field: 'won',
    amount: 3200,
    file: amounts =>
      lines(FARES, ...amounts.map((won, at) => `X${at},,${won}`)),
  },
])('a list of $kind', ({ kind, table, field, amount, file }) => {
  const upload = (amounts, options) => api.import(kind, file(amounts), options);
  const rows = () => api.rowsOf(table, { q: 'x' });
  const amounts = async () => (await rows()).map(row => row[field]);
  const THREE = [amount, amount, amount];
  beforeEach(() => upload(THREE));

  test('keeps edits and deletes through the same file, until a file changes that row or replaces all', async () => {
    const [first, second] = await rows();
    expect(
      await api.save(table, first.id, { ...first, [field]: amount + 1 }),
    ).toEqual({ id: first.id });
    await api.remove(table, second.id);
    expect((await upload(THREE)).skipped).toMatchObject([
      { reason: expect.stringContaining('in the console'), count: 2 },
    ]);
    expect(await amounts()).toEqual([amount + 1, amount]);

    await upload([amount + 2, amount, amount]);
    expect(await amounts()).toEqual([amount + 2, amount]);
    await upload([amount, amount], { replace: true });
    expect((await rows()).map(row => row.road ?? row.operator)).toEqual([
      'X0',
      'X1',
    ]);
  });

  test('is not overwritten or emptied by an older file', async () => {
    await upload([amount + 5], { ...LONG_AGO, replace: true });
    expect(await amounts()).toEqual(THREE);
  });

  test('holds back a misplaced digit, from a file or a form, until it is confirmed', async () => {
    const slips = [amount * 10, amount / 10, amount, amount * 10];
    expect((await upload(slips)).held.count).toBe(3);
    expect(await amounts()).toEqual(THREE);
    await api.settle((await api.held())[0], true);
    expect((await upload(slips)).held.count).toBe(2);

    const [first] = await rows();
    const typed = { ...first, [field]: amount * 10 };
    await expect(api.save(table, first.id, typed)).rejects.toMatchObject({
      field: 'confirm',
    });
    await api.save(table, first.id, { ...typed, confirm: true });
    expect(await amounts()).toEqual([amount * 10, amount, amount, amount * 10]);
  });

  test('does not pass a held row for confirmed once it has been set by hand', async () => {
    await upload([amount * 10]);
    const [first] = await rows();
    await api.save(table, first.id, { ...first, [field]: amount + 1 });
    await expect(api.settle((await api.held())[0], true)).rejects.toThrow(
      'can no longer take effect',
    );
  });
});

test("replacing other operators' fees leaves the ministry's tariff", async () => {
  await api.import('fees', lines(FEES, 'XX,member,300,2026-01-01'), {
    replace: true,
  });
  expect(await api.rowsOf('fees', { q: 'me' })).toHaveLength(14);
});

test('a toll rate is judged by the built-in one', async () => {
  const { held } = await api.import(
    'tolls',
    lines(
      'item,value,valid_from',
      'wonPerKm,443,2030-01-01',
      'entryWon,1000,2030-01-01',
    ),
  );
  expect(held.examples).toEqual([
    'wonPerKm · 2030-01-01: 443 is out of scale with the known 44.3',
  ]);
});

test('a list of rest areas is not taken for toll gates', () =>
  expect(
    api.read(
      'tolls',
      lines('name,route,direction,lat,lng', '가,나선,상행,37,127'),
    ),
  ).rejects.toThrow('it has a column direction'));

test('two imports together cannot pass the limit of a list', async () => {
  const fares = name =>
    lines(FARES, ...many(2600, number => `${name}${number},,1000`));
  await api.import('tolls', fares('가'));
  await expect(api.import('tolls', fares('나'))).rejects.toThrow(
    'at most 5,000 rows',
  );
});

describe('the roaming table', () => {
  const table = (...wons) => {
    const cells = wons.map(won => `1 ~ 999kW ${won}원`);
    return lines(
      '회원/충전기,가람,나래',
      `가람,${cells.slice(0, 2)}`,
      `나래,${cells.slice(2)}`,
    );
  };
  const stored = () => api.db.selectFrom('roamingRates').selectAll().execute();

  test('waits whole if it is a tenth of what it should be, and loses only a single slip', async () => {
    await expect(api.import('fees', table(34, 35, 36, 37))).rejects.toThrow(
      'Held back',
    );
    expect(await stored()).toEqual([]);
    const report = await api.import('fees', table(340, 35, 360, 370));
    expect(report.skipped[0].examples).toEqual(['가람, 나래: 35']);
    expect([(await stored()).length, await api.held()]).toEqual([3, []]);
  });

  test("lists the operators' codes, and asks before it takes an unknown or a taken one", async () => {
    await api.import(
      'chargers',
      csv([chargerRow(1, { busiId: 'GA', bnm: '가람' })]),
    );
    await api.import('fees', table(340, 350, 360, 370));
    expect(await api.rowsOf('charger-operators')).toEqual([
      { id: 'GA', name: '가람', roamingNames: ['가람'] },
    ]);
    await expect(
      api.save('roaming-names', '나래', { assigned: 'GA' }),
    ).rejects.toThrow('already the code of 가람');
    const rate = {
      operator: 'GA',
      cardType: 'roaming',
      issuer: '나래',
      wonPerKWh: 300,
      validFrom: '2026-01-01',
    };
    for (const slip of [{ operator: 'QQ' }, { issuer: 'QQ' }])
      await expect(
        api.save('fees', undefined, { ...rate, ...slip }),
      ).rejects.toThrow('QQ');
    await api.save('fees', undefined, rate);
    expect(await api.rowsOf('fees', { q: 'ga' })).toMatchObject([rate]);
  });
});

test("a subsidy's edited status outlasts the same file, and yields to news", async () => {
  const upload = remaining =>
    api.import(
      'subsidies',
      lines('지역,신청가능여부,잔여대수', `서울특별시,마감,${remaining}`),
    );
  const status = async () => (await api.rowsOf('subsidies'))[0].status;
  await api.import(
    'subsidies',
    lines(
      '지역코드,지역,모델명,국비,지방비',
      '1100,서울특별시,가상 EV,570,171',
    ),
  );
  await upload(5);
  await api.save('subsidies', '1100', { status: 'reallocated' });
  await upload(5);
  expect(await status()).toBe('reallocated');
  await upload(0);
  expect(await status()).toBe('closed');
});

test('a recall that was published with a reversed period can be edited', async () => {
  await api.import(
    'recalls',
    lines(
      '제작자,차명,생산기간(부터),생산기간(까지),리콜개시일,리콜사유',
      '가상,똠카,2019-01-01,2018-01-01,2020-03-02,볼트',
    ),
  );
  const [recall] = await api.rowsOf('recalls');
  const input = api.service.consoleTables.recalls.schema.validateSync({
    ...recall,
    title: '풀림',
  });
  await api.save('recalls', recall.id, input);
  expect(await api.rowsOf('recalls')).toMatchObject([{ title: '풀림' }]);
});

test.each([
  ['addresses', 'knownAddresses', 'address', '천안시 가상로 1'],
  ['rest-areas', 'restAreas', 'name,direction', '가,상행'],
])(
  'an older file of %s overwrites no newer row',
  async (kind, table, header, cells) => {
    const upload = (lat, options) =>
      api.import(
        kind,
        lines(`${header},lat,lng`, `${cells},${lat},127.1`),
        options,
      );
    await upload(36.8);
    const report = await upload(36.7, { ...LONG_AGO, replace: true });
    expect(report.skipped).toMatchObject([
      { reason: 'newer data is stored', count: 1 },
    ]);
    expect(await api.db.selectFrom(table).select('lat').execute()).toEqual([
      { lat: 36.8 },
    ]);
  },
);
