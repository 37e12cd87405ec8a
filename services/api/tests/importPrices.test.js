import fc from 'fast-check';
import { chargerRate } from '#rules';
import { chargerRow, csv, setUpImports } from './support/importing.js';
import { workbook } from './support/workbooks.js';

const api = setUpImports();

const read = async (path, query) => (await api.driver.get(path, query)).body;
const member = operator => ({ type: 'member', operator });

describe('the roaming workbook', () => {
  const NAMES = ['환경부', '가람차지', '나래(모두의나래)', '다온페이'];
  const OLD_TARIFF = '1 ~    50kW   324.4원\n   51 ~   350kW   347.2원';
  const TABLE = [
    ['회원/충전기', ...NAMES],
    [NAMES[0], OLD_TARIFF, OLD_TARIFF, '0 ~ 999kW 350원'],
    [NAMES[1], OLD_TARIFF, '1 ~ 200kW 280원', '0 ~ 49kW 0원\n50 ~ 999kW 0원'],
    [NAMES[2], null, '1 ~ 99kW 240 ~ 410원', '1 ~ 9999kW 290원'],
    [NAMES[3], OLD_TARIFF, '0 ~ 49kW 300원\n50 ~ 999kW 430원'],
  ];
  const importTable = async (table = TABLE, options) =>
    api.import('fees', workbook({ 요금: table }), options);
  const importChargers = () =>
    api.import(
      'chargers',
      csv([
        chargerRow(1),
        chargerRow(2, { busiId: 'GA', bnm: '가람차지(주)' }),
        chargerRow(3, { busiId: 'NA', bnm: '주식회사 나래' }),
      ]),
    );
  const wonAt = (operator, card, kw = 100) =>
    chargerRate(
      api.service.mirror.fees.grouped,
      { operator, speed: 'fast', kw },
      card,
      '2026-08-01',
    )?.wonPerKWh;

  test('prices each card at each operator, whether it comes before or after the chargers', async () => {
    const early = await importTable();
    expect(early.notes[0]).toContain('3 of 4 names');
    await importChargers();
    const cards = [null, { type: 'ministry' }, 'GA', 'NA', '다온페이'].map(
      card => (typeof card === 'string' ? member(card) : card),
    );
    const prices = () =>
      ['ME', 'GA', 'NA'].map(at => cards.map(card => wonAt(at, card, 50)));
    const expected = [
      [325.6, 325.6, 325.6, undefined, 325.6],
      [280, 324.4, 280, 410, 430],
      [290, 350, undefined, 290, undefined],
    ];
    expect(prices()).toEqual(expected);
    // A card that was chosen while its issuer had no code.
    expect([
      wonAt('GA', member(NAMES[2]), 50),
      wonAt('NA', member(NAMES[2])),
    ]).toEqual([410, 290]);

    const report = await importTable();
    expect(prices()).toEqual(expected);
    expect(report.notes).toEqual([expect.stringMatching(/^1 of 4 .*다온페이/)]);
    expect(report.skipped).toMatchObject([
      { reason: '0 won is no price', count: 2 },
    ]);
  });

  test('a band includes both of its ends', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 2, max: 400 }),
        fc.integer({ min: 0, max: 400 }),
        async (from, span) => {
          const { roamingRates } = await api.read(
            'fees',
            `회원/충전기,가\n가,${from} ~ ${from + span}kW 300원\n`,
          );
          expect(roamingRates).toMatchObject([
            { minKw: from, maxKw: from + span + 1 },
          ]);
        },
      ),
      { seed: 1, numRuns: 10 },
    ));

  test('a phone gets every card, the nearby prices of its own, and no other card’s rates', async () => {
    await importChargers();
    await importTable();
    const { cards, rates } = await read('/fees');
    expect(cards.map(({ id }) => id)).toEqual(['GA', '다온페이', 'NA']);
    const { fees } = await read('/stations/ME000002');
    expect([...rates, ...fees].filter(rate => rate.issuer)).toEqual([]);
    expect(fees).toHaveLength(3);

    const own = await read('/fees/roaming', { issuer: '다온페이' });
    expect(own.rates.map(rate => rate.wonPerKWh)).toEqual([
      300, 430, 324.4, 347.2,
    ]);
    const { stations } = await read('/stations/charge', {
      lat: 37.5,
      lng: 127,
      cardType: 'member',
      cardOperator: '다온페이',
    });
    expect(
      Object.fromEntries(stations.map(each => [each.operator, each.wonPerKWh])),
    ).toEqual({ ME: 348.4, GA: 430, NA: null });
  });

  test('dated rates outrank it, and a newer workbook replaces it whole', async () => {
    await importChargers();
    await api.import(
      'fees',
      'operator,card_type,issuer,won_per_kwh,valid_from\nGA,member,,333,2024-01-01\nGA,roaming,다온페이,444,2024-01-01\nNA,roaming,ga,555,2024-01-01\n',
    );
    await importTable();
    expect([
      wonAt('GA'),
      wonAt('GA', member('다온페이')),
      wonAt('NA', member('GA')),
    ]).toEqual([333, 444, 555]);

    const withdrawn = TABLE.with(1, [NAMES[0], OLD_TARIFF]);
    await importTable(withdrawn, { asOf: '2025-01-01T00:00:00.000Z' });
    expect(wonAt('NA', { type: 'ministry' })).toBe(350);
    await importTable(withdrawn);
    expect(wonAt('NA', { type: 'ministry' })).toBeUndefined();
  });

  test('one that is cut off or wrong is refused with its cause, and changes nothing', async () => {
    await importChargers();
    await importTable();
    const before = api.service.mirror.fees.rates;
    const whole = workbook({ 요금: TABLE });
    const filledWith = cell =>
      TABLE.map((row, at) => (at ? [row[0], cell, cell] : row));
    await expect(api.import('fees', whole.subarray(0, -500))).rejects.toThrow(
      'is cut off',
    );
    for (const [table, cause] of [
      [TABLE.slice(0, 3), 'only the first 2 of its 4 operators'],
      [TABLE.slice(0, 1), 'has no rows'],
      [
        [
          ['모델명', '가격'],
          ['가람', 1],
        ],
        'not a file of this kind',
      ],
      [filledWith('O'), 'not a list of bands'],
      [filledWith('1 ~ 50kW 0원'), 'holds no rates'],
      [[TABLE[0].slice(0, 2), TABLE[1].slice(0, 2)], 'would replace one of 4'],
    ])
      await expect(importTable(table)).rejects.toThrow(cause);
    expect(api.service.mirror.fees.rates).toBe(before);
  });

  test('one unreadable cell is reported, and its row is kept', async () => {
    await importChargers();
    const report = await importTable(
      TABLE.with(1, TABLE[1].with(2, '1 ~ 50kW 324.4원 51 ~ 35')),
    );
    expect(report.skipped[0].examples).toEqual(['환경부, 가람차지']);
    expect(['GA', 'NA'].map(at => wonAt(at, { type: 'ministry' }, 50))).toEqual(
      [undefined, 350],
    );
  });
});

describe('car models', () => {
  const LABELS = `모델명,제조(수입사),차종,유형,복합_연비,1회충전주행거리,도심_연비,고속도로_연비,등급
가람 2.2디젤,현대,승용차,일반형,13.1,,12,15,3등급
가람 2.0LPI,현대,승용차,일반형,9.4,,8,11,4등급
가람 1.6 하이브리드,현대,승용차,일반형,18.3,,18,18,1등급
가람 1.6GDI 플러그인,현대,승용차,일반형,19,50,19,19,
가람 2.5,현대,승용차,일반형,11,,10,13,4등급
가람 수소,현대,승용차,일반형,90,600,90,90,
GV80 가상형,현대,승용차,다목적형,8.5,,8,10,5등급
레이 가상형,기아,승용차,일반형,13.3,,12,14,
트레일블레이저 가상형,한국지엠,승용차,일반형,12.2,,11,14,3등급
Model Y 가상형,테슬라코리아,승용차,일반형,5.0,400,5,5,
`;
  const RANGES = `제조사,모델명,상온주행거리(km),저온주행거리,배터리용량(kWh),최대충전출력(kW)
테슬라코리아,MODEL Y 가상형,400,300,70,200
기아,The new Niro 가상형,390,,60,
`;
  const found = async q => (await read('/models', { q })).models;
  beforeEach(() => api.import('models', [LABELS, RANGES]));

  test('the published labels have no fuel column, so the name and the range tell what they can', async () => {
    const figuresOf = async q => (await found(q))[0].figures;
    const names = ['디젤', 'LPI', '하이브리드', '플러그인', '2.5'].map(
      word => `가람 ${word}`,
    );
    expect(
      await Promise.all([...names, '레이', '트레일'].map(figuresOf)),
    ).toEqual([
      { powertrain: 'ICE', fuelType: 'diesel', kmPerL: 13.1 },
      { powertrain: 'ICE', fuelType: 'lpg', kmPerL: 9.4 },
      { powertrain: 'HEV', kmPerL: 18.3 },
      { powertrain: 'PHEV', fuelType: 'gasoline', kmPerL: 19 },
      { powertrain: 'ICE', kmPerL: 11 },
      { powertrain: 'ICE', kmPerL: 13.3, isLightCar: true },
      { powertrain: 'ICE', kmPerL: 12.2 },
    ]);
    expect(await found('수소')).toEqual([]);
  });

  test('the two lists join by name, and Korean finds what they spell in Latin letters', async () => {
    const [modelY, niro, genesis] = await Promise.all(
      ['모델Y', '니로', '제네시스'].map(found),
    );
    expect(modelY.map(({ figures }) => figures)).toEqual([
      {
        powertrain: 'EV',
        batteryKWh: 70,
        kmPerKWh: 5,
        coldRangePct: 75,
        maxDcKw: 200,
        fastChargeMin: 31,
        connectors: ['acSlow', 'nacs'],
      },
    ]);
    expect(niro.map(({ figures }) => figures)).toEqual([
      {
        powertrain: 'EV',
        batteryKWh: 60,
        kmPerKWh: 6.5,
        maxDcKw: 84,
        fastChargeMin: 42,
      },
    ]);
    expect(genesis.map(({ modelName }) => modelName)).toEqual(['GV80 가상형']);
    expect(await found('tesla 가상')).toEqual(modelY);
  });
});
