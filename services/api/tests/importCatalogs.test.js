import iconv from 'iconv-lite';
import { DAY_MS, feeRateFor, koreanDate } from '#rules';
import { csv, setUpImports } from './support/importing.js';

const api = setUpImports();

const EARLIER = { asOf: '2025-03-01T00:00:00.000Z' };

describe('fees', () => {
  const wonAt = (kw, date, terms) =>
    feeRateFor(api.service.mirror.fees.rates, {
      operator: 'ME',
      cardType: 'member',
      speed: 'fast',
      kw,
      date,
      ...terms,
    })?.wonPerKWh;

  test.each(['member', 'ministry'])(
    "the ministry's %s tariff ships, with its revision",
    cardType => {
      const tariffOn = date =>
        [29, 30, 50, 100, 200].map(kw => wonAt(kw, date, { cardType }));
      expect(tariffOn('2026-07-31')).toEqual([
        324.4, 324.4, 324.4, 347.2, 347.2,
      ]);
      expect(tariffOn('2026-08-01')).toEqual([295, 307.2, 325.6, 348.4, 393.1]);
    },
  );

  test('a file adds rates, and only a newer one changes them', async () => {
    const file = won =>
      `operator;카드;속도;min_kw;max_kw;요금;적용일\nxx;비회원;급속;50;100;${won};2026.1.1\n`;
    const rate = kw =>
      wonAt(kw, '2026-02-01', { operator: 'XX', cardType: 'roaming' });
    await api.import('fees', file('400'));
    await api.import('fees', file('410,5'));
    await api.import('fees', file('300'), EARLIER);
    expect([rate(50), rate(100)]).toEqual([410.5, undefined]);
  });
});

describe('subsidies', () => {
  const amount = (지역코드, 지역, 지방비, more) => ({
    연도: 2026,
    지역코드,
    지역,
    제조사: '가상',
    모델명: '가상 EV',
    국비: 570,
    지방비,
    총보조금: 570 + 지방비,
    ...more,
  });
  const AMOUNTS = csv([
    amount(1100, '서울특별시', 171),
    amount(4282, '고성군', 280),
    amount(4882, '고성군', 510.5),
    amount(9999, '한국환경공단', 0),
  ]);
  const STATUSES =
    '시도,지역,차종,신청가능여부,잔여대수\n서울,서울특별시,전기승용,마감,1358.0\n서울,서울특별시,전기화물,가능,5\n강원,고성군,전기승용,확인필요,\n경상남도,고성군,전기승용,가능,7\n';
  const subsidies = async query =>
    (await api.driver.get('/subsidies', query)).body;
  const statuses = async () =>
    Object.fromEntries(
      (await subsidies()).regions.map(({ regionCode, status, remaining }) => [
        regionCode,
        [status, remaining],
      ]),
    );

  test('amounts are in 만원, and local ones are looked up by region', async () => {
    await api.import('subsidies', AMOUNTS);
    const { amounts } = await subsidies({ modelCode: '가상 EV' });
    expect(amounts).toContainEqual({
      regionCode: '1100',
      nationalWon: 5_700_000,
      localWon: 1_710_000,
      totalWon: 7_410_000,
    });
    expect(
      amounts.find(({ regionCode }) => regionCode === '4882').localWon,
    ).toBe(5_105_000);
  });

  test('a total that does not add up, or an amount in won, is skipped', async () => {
    const { amounts, report } = await api.read(
      'subsidies',
      csv([
        amount(1100, '서울특별시', 171),
        amount(2700, '대구광역시', 171),
        amount(2600, '부산광역시', 171, { 총보조금: 700 }),
        amount(2800, '인천광역시', 1_710_000),
      ]),
    );
    expect([amounts.length, report.skipped.length]).toEqual([2, 2]);
  });

  test.each([[[AMOUNTS, STATUSES]], [[STATUSES, AMOUNTS]]])(
    'units left do not mean open, and each 고성군 has its own status (%#)',
    async files => {
      for (const file of files) await api.import('subsidies', file);
      expect(await statuses()).toEqual({
        1100: ['closed', 1358],
        4282: [null, null],
        4882: ['open', 7],
        9999: [null, null],
      });
    },
  );

  test('a status needs a date, becomes an event, and is not undone by an older file', async () => {
    await expect(api.run('subsidies', STATUSES)).rejects.toThrow(
      'when it was published',
    );
    await api.import('subsidies', [AMOUNTS, STATUSES]);
    const report = await api.import(
      'subsidies',
      'region,status\n서울특별시,reallocated\n고성군,closed\n',
    );
    await api.import('subsidies', STATUSES, EARLIER);
    expect(report.skipped).toMatchObject([{ count: 1, examples: ['고성군'] }]);
    expect(api.changesOf('subsidyStatuses').at(-1).moves).toMatchObject([
      {
        regionCode: '1100',
        from: { status: 'closed' },
        to: { status: 'reallocated' },
      },
    ]);
    expect((await statuses())[1100][0]).toBe('reallocated');
  });

  test("a new year replaces a region's models, and a new code keeps the region", async () => {
    await api.import(
      'subsidies',
      csv([amount(5182, '고성군', 100, { 연도: 2027, 모델명: '새 EV' })]),
    );
    await api.import('subsidies', csv([amount(4282, '고성군', 280)]));
    const { regions, models } = await subsidies();
    expect(regions.map(({ regionCode }) => regionCode)).toEqual(['5182']);
    expect(models.map(({ modelName }) => modelName)).toEqual(['새 EV']);
  });
});

describe('recalls', () => {
  const recall = (차명, more) => ({
    제작자: '가상자동차',
    차명,
    '생산기간(부터)': '2019-01-01',
    '생산기간(까지)': '2019-06-30',
    리콜개시일: '2020-03-02',
    리콜대수: 5,
    리콜사유: '볼트가 풀릴 가능성',
    ...more,
  });
  const ARCHIVE = [
    recall('똠카5 (NE)'),
    recall('똠카5NE)', { '생산기간(까지)': '2018-01-01' }),
    recall('똠카5 (NE)', { 리콜사유: '다른 결함' }),
  ];
  const announced = () => api.changesOf('recalls').flatMap(({ ids }) => ids);

  test('maker, date and reason make one recall, with the same id at every import', async () => {
    const ids = () =>
      api.db.selectFrom('recalls').select('id').orderBy('id').execute();
    const report = await api.import(
      'recalls',
      iconv.encode(csv(ARCHIVE), 'cp949'),
    );
    expect(report.counts).toEqual({ recalls: 2, 'new recalls': 2 });
    expect(report.notes[0]).toMatch(/^1 production periods end before/);
    const first = await ids();
    await api.import('recalls', csv(ARCHIVE.toReversed()));
    expect(await ids()).toEqual(first);

    const { body } = await api.driver.get('/recalls', { modelName: '똠카5' });
    expect(body.recalls.map(({ periods }) => periods.length).sort()).toEqual([
      1, 2,
    ]);
  });

  test('back history alerts nobody, and what a later file adds does, once', async () => {
    const lastWeek = recall('똠카6', {
      리콜개시일: koreanDate(Date.now() - 7 * DAY_MS),
    });
    await api.import('recalls', csv(ARCHIVE));
    expect(announced()).toEqual([]);
    const later = csv([
      ...ARCHIVE,
      recall('똠카6', { 리콜개시일: '2021-01-04' }),
      lastWeek,
    ]);
    await api.import('recalls', later);
    await api.import('recalls', later);
    expect(announced()).toHaveLength(2);
  });
});
