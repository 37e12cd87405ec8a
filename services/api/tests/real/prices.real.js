import path from 'node:path';
import { runImport } from '#api/importing/runImport.js';
import { chargerRate, MINISTRY_OPERATOR } from '#rules';
import { startTestService } from '../support/testService.js';

/** After the collection date of the operators' member rates. */
const DATE = '2026-11-01';

let api;
let driver;
const reports = {};
const read = async (url, query) => (await driver.get(url, query)).body;

beforeAll(async () => {
  api = await startTestService();
  driver = await api.guest();
  for (const [kind, ...names] of [
    ['chargers', 'chargers/getChargerInfo_page1_20260414.csv'],
    ['fees', 'fees/member-fees-2026-10.csv', 'fees/charge_roaming_fee.xlsx'],
    ['models', 'cars/economy-subset.csv', 'cars/ev-range-2026.csv'],
    ['subsidies', 'subsidy/model_by_region_2026.csv'],
  ])
    reports[kind] = await runImport(
      api.service,
      kind,
      names.map(name => ({
        path: path.join(process.env.REAL_DATA_DIR, name),
        name,
      })),
      { asOf: 'now' },
    );
});
afterAll(() => api.close());

describe('fees', () => {
  const wonAt = (charger, card) =>
    chargerRate(api.service.mirror.fees.grouped, charger, card, DATE)
      ?.wonPerKWh;
  const everyCard = async () => [
    { type: 'ministry' },
    ...(await read('/fees')).cards.map(({ id }) => ({
      type: 'member',
      operator: id,
    })),
  ];

  test('every row and cell of both files is read', () => {
    expect(reports.fees.files.map(({ rows }) => rows)).toEqual([110, 105]);
    expect(reports.fees.skipped.map(({ reason }) => reason)).toEqual([
      '0 won is no price',
    ]);
  });

  test('90% of other operators’ public fast chargers have a price for some card', async () => {
    const cards = await everyCard();
    const chargers = api.service.mirror.charge.stations
      .filter(({ operator }) => operator !== MINISTRY_OPERATOR)
      .flatMap(station => station.chargers.map(({ spec }) => spec))
      .filter(({ speed, restricted }) => speed === 'fast' && !restricted);
    const unpriced = chargers.filter(charger =>
      cards.every(card => !wonAt(charger, card)),
    );
    const byOperator = {};
    for (const { operator } of unpriced)
      byOperator[operator] = (byOperator[operator] ?? 0) + 1;
    console.log(
      `${chargers.length - unpriced.length} of ${chargers.length} have a price. The rest, by operator: ${JSON.stringify(byOperator)}`,
    );
    expect(chargers.length).toBeGreaterThan(500);
    expect(unpriced.length / chargers.length).toBeLessThanOrEqual(0.1);
  });

  test('the ministry’s 2026-08-01 tariff outranks the workbook, for every card that it admits', async () => {
    const prices = [null, ...(await everyCard())]
      .map(card =>
        [50, 100, 200].map(kw =>
          wonAt({ operator: MINISTRY_OPERATOR, speed: 'fast', kw }, card),
        ),
      )
      .filter(([won]) => won);
    expect(prices.length).toBeGreaterThan(100);
    expect(new Set(prices.map(String))).toEqual(new Set(['325.6,348.4,393.1']));
  });
});

describe('cars', () => {
  const first = async q => (await read('/models', { q })).models[0];

  test('every row of both lists is read', () => {
    const expected = /^names the model of an earlier row/;
    expect(
      reports.models.skipped.filter(({ reason }) => !expected.test(reason)),
    ).toEqual([]);
    expect(reports.models.counts.models).toBeGreaterThan(600);
  });

  test.each([
    ['모델Y', /^Model Y/],
    ['니로', /Niro/i],
    ['제네시스', /\bGV?\d0\b/],
    ['아이오닉 5 롱레인지 20', /아이오닉5.*롱레인지.*20인치/],
  ])('%s finds its model', async (q, name) => {
    expect((await first(q)).modelName).toMatch(name);
  });

  test('a subsidised model has its battery and cold range, and keeps its subsidy’s code', async () => {
    const { modelCode, figures } = await first('더뉴EV6 롱레인지 2WD 19인치');
    expect(figures).toMatchObject({ batteryKWh: 83.6, coldRangePct: 77 });
    expect((await read('/subsidies')).models).toContainEqual(
      expect.objectContaining({ modelCode }),
    );
  });
});
