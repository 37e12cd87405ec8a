import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { settleSanction } from '#api/features/fuel/index.js';
import { listSanctions } from '#api/features/fuel/sanctionTable.js';
import { exportCsv } from '#api/features/operator/exports.js';
import { addressKey, dayChangeWon, DAY_MS, HOUR_MS, koreanDate } from '#rules';
import { withClockAhead } from './support/clock.js';
import { csv, fuelRow, many, setUpImports } from './support/importing.js';

const api = setUpImports();

const on = (day, time = '09:00') => ({
  asOf: new Date(`2025-${day}T${time}+09:00`).toISOString(),
});
const importFuel = (rows, options = on('03-02')) =>
  api.import('fuel', csv(rows), options);
const lpgRow = (number, changes) => {
  const { 고급휘발유, 휘발유, 경유, 실내등유, ...station } = fuelRow(number);
  return { ...station, 상표: 'E1', 셀프여부: '일반', LPG: 990, ...changes };
};
const numbersShown = async keep =>
  (await api.fuelStations())
    .filter(keep ?? Boolean)
    .map(({ id }) => Number(id.slice(1)));
const history = async () =>
  (
    await api.db
      .selectFrom('fuelPriceDays')
      .selectAll()
      .where('fuelType', '=', 'gasoline')
      .orderBy('stationId')
      .orderBy('date')
      .execute()
  ).map(({ date, won }) => `${date.slice(5)} ${won}`);

describe("Opinet's files", () => {
  test('current prices carry no date, so they need one', () =>
    expect(api.run('fuel', csv([fuelRow(1)]))).rejects.toThrow(
      'when it was published',
    ));

  test('a price of 0 is a fuel not sold, and an amenity that nobody gave is unknown', async () => {
    await importFuel([fuelRow(1), fuelRow(2, { 휘발유: 0, 경유: 0 })]);
    const stations = await api.fuelStations();
    expect(stations).toMatchObject([
      {
        brand: 'sk',
        isSelf: true,
        hasCarWash: null,
        hasStore: null,
        lat: null,
      },
    ]);
    expect(stations[0].prices).toEqual({ gasoline: 1700, diesel: 1600 });
  });

  test.each([
    ['fuel first', 1],
    ['LPG first', -1],
  ])('a site in both lists is one station: %s', async (_order, direction) => {
    const lists = [fuelRow(1), lpgRow(1)];
    for (const row of direction > 0 ? lists : lists.reverse())
      await importFuel([row]);
    expect(await api.fuelStations()).toMatchObject([
      { brand: 'sk', isSelf: true, prices: { gasoline: 1700, lpg: 990 } },
    ]);
  });

  test('business details add the certificate, before or after the prices', async () => {
    const details = [
      '고유번호,지역,상호,상표,주소,전화번호,셀프여부, 품질인증주유소, 전산보고주유소\r\n' +
        'A0000001,서울 중구,한빛1주유소,SK에너지,서울 중구 가상로 1,,셀프,Y,N\r\n\r\n\r\n',
      '고유번호,지역,상호,상표,주소,전화번호\r\nA0000002,서울 중구,한빛2충전소,E1,서울 중구 가상로 2,,\r\n',
    ];
    expect((await api.run('fuel', details)).skipped).toEqual([]);
    expect(await api.fuelStations()).toEqual([]);
    expect(
      await api.db.selectFrom('feeds').select('dataAsOf').execute(),
    ).toEqual([{ dataAsOf: null }]);
    await api.import('fuel', [csv([fuelRow(1)]), csv([lpgRow(2)])]);
    expect(await api.fuelStations()).toMatchObject([
      { qualityCertified: true },
      { qualityCertified: false, isSelf: false },
    ]);
  });

  test('history is dated by its rows, and never displaces a price seen that day', async () => {
    await importFuel([fuelRow(1, { 휘발유: 1720 })], on('03-01'));
    const day = (date, won) =>
      `"A0000001","서울 중구","옛 이름","서울 중구 가상로 1","${date}","SK에너지","셀프","0","${won}","1600","0"`;
    const report = await api.run(
      'fuel',
      [
        '번호,지역,상호,주소,기간,상표,셀프여부,고급휘발유,휘발유,경유,실내등유',
        '"기준 : 일간(20250227~20250301)"',
        day(20250227, 1690),
        day(20250228, 1700),
        day(20250301, 1705),
        '',
      ].join('\r\n'),
    );
    expect(report.files[0]).toMatchObject({
      format: 'Opinet price history',
      rows: 3,
    });
    expect(report.skipped.map(({ reason }) => reason)).not.toContain(
      'newer data is stored',
    );
    expect(await history()).toEqual(['02-27 1690', '02-28 1700', '03-01 1720']);
    const [station] = await api.fuelStations();
    expect([station.name, dayChangeWon(station, 'gasoline')]).toEqual([
      '한빛1주유소',
      20,
    ]);
  });

  test('rest areas are known by brand, direction or address, not by 고속 in a name', async () => {
    await importFuel([
      fuelRow(1, { 상표: '알뜰(ex)' }),
      fuelRow(2, { 상호: '가상주유소(부산방향)' }),
      fuelRow(3, { 주소: '충남 공주시 가상고속도로 58-1' }),
      fuelRow(4, { 상호: '남부고속주유소' }),
      fuelRow(5, { 주소: '대전 대덕구 가상도시고속도로 10' }),
      fuelRow(6, { 상호: '가상(부산)주유소/충전소' }),
      fuelRow(7, { 상호: '가상(진주)주유소' }),
    ]);
    expect(await numbersShown(station => station.isHighway)).toEqual([
      1, 2, 3, 6,
    ]);
  });

  test('two days in one command are refused, as they would share one date', () =>
    expect(
      api.import('fuel', [
        csv([fuelRow(1)]),
        csv([fuelRow(1, { 휘발유: 1710 })]),
      ]),
    ).rejects.toThrow('Import each day on its own'));
});

describe('time', () => {
  test('a change is an event; a repeat or an older file is none', async () => {
    const priced = won => [fuelRow(1, { 휘발유: won })];
    await importFuel(priced(1700), on('03-01'));
    await importFuel(priced(1690), on('03-02'));
    await importFuel(priced(1690), on('03-02'));
    const report = await importFuel(priced(1500), on('03-02', '08:00'));
    expect(report.skipped).toMatchObject([
      { reason: 'newer data is stored', count: 2 },
    ]);
    expect(api.changesOf('fuelPrices').flatMap(({ moves }) => moves)).toEqual([
      {
        stationId: 'A0000001',
        fuelType: 'gasoline',
        fromWon: 1700,
        toWon: 1690,
      },
    ]);
    expect(await history()).toEqual(['03-01 1700', '03-02 1690']);
  });

  test('the previous day is the Korean one, and a missed day gives no arrow', async () => {
    await importFuel([fuelRow(1)], on('03-01', '23:59'));
    await importFuel([fuelRow(1, { 휘발유: 1710 })], on('03-02', '00:01'));
    expect((await api.fuelStations())[0].prevPrices).toEqual({
      gasoline: 1700,
      diesel: 1600,
    });
    await importFuel([fuelRow(1)], on('03-04'));
    expect((await api.fuelStations())[0].prevPrices).toEqual({});
  });

  test('files in any order end in the same stations, prices and history', async () => {
    const moments = [
      on('02-27'),
      on('02-28'),
      on('02-28', '18:00'),
      on('03-01'),
    ];
    const days = moments.map((moment, day) => [
      many(12, number =>
        fuelRow(number + day - (day > 1), {
          휘발유: 1700 + day,
          상호: `이름${day}`,
        }),
      ),
      moment,
    ]);
    async function outcome(order) {
      await api.empty();
      for (const day of order) await importFuel(...day);
      return JSON.stringify([await api.fuelStations(), await history()]);
    }
    const expected = await outcome(days);
    expect(await numbersShown()).toEqual(many(12, number => number + 2));
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(days, { minLength: 4 }),
        async order => {
          const [stations, prices] = JSON.parse(await outcome(order));
          expect([stations, prices]).toEqual(JSON.parse(expected));
        },
      ),
      { seed: 2, numRuns: 6 },
    );
  });
});

test.each([9 * HOUR_MS, 2 * DAY_MS])(
  'prices from a clock that was %d ms ahead hold off no later file',
  async aheadMs => {
    const importNow = won => importFuel([fuelRow(1, { 휘발유: won })], {});
    await withClockAhead(aheadMs, () => importNow(1700));
    expect((await importNow(1690)).skipped).toEqual([]);
    expect((await api.fuelStations())[0].prices.gasoline).toBe(1690);
    expect((await history()).at(-1)).toBe(
      `${koreanDate(Date.now()).slice(5)} 1690`,
    );
  },
);

describe('stations that leave', () => {
  const DISTRICTS = ['서울 중구', '부산 중구', '제주 제주시'];
  const country = many(60, number =>
    fuelRow(number, { 지역: DISTRICTS[Math.floor((number - 1) / 20)] }),
  );
  const shownAfter = async (rows, options) => {
    const report = await importFuel(rows, { ...on('03-03'), ...options });
    return { ...report, shown: (await numbersShown()).length };
  };
  beforeEach(() =>
    api.import('fuel', [csv(country), csv([lpgRow(1)])], on('03-02')),
  );

  test('one that has gone leaves the map, keeps its LPG, and may come back', async () => {
    await api.import('fuel-positions', 'id,lat,lng\nA0000002,37.5,127\n');
    expect(api.service.mirror.fuel.get('A0000002')).toBeDefined();
    expect(await shownAfter(country.slice(2))).toMatchObject({
      shown: 59,
      counts: { 'stations gone': 2 },
    });
    expect(api.service.mirror.fuel.get('A0000002')).toBeUndefined();
    expect((await api.fuelStations())[0].prices).toEqual({ lpg: 990 });
    expect((await shownAfter(country, on('03-04'))).shown).toBe(60);
  });

  test("a district's only station can leave too", async () => {
    await importFuel(
      [...country, fuelRow(99, { 지역: '경북 울릉군' })],
      on('03-02', '12:00'),
    );
    expect((await shownAfter(country)).shown).toBe(60);
  });

  test.each([
    ['one region', country.slice(0, 20)],
    ['a file cut between two lines', country.slice(0, 38)],
    ['a file cut in its last district', country.slice(0, 52)],
    ['every other row', country.filter((_, at) => at % 2)],
  ])('%s removes nothing', async (_file, rows) =>
    expect((await shownAfter(rows)).shown).toBe(60),
  );

  test('a much smaller list says so, and --replace believes it', async () => {
    const half = country.filter((_, at) => at % 2 === 0);
    expect((await shownAfter(half)).notes[0]).toMatch(
      /^30 known stations are missing/,
    );
    expect((await shownAfter(half, { replace: true })).shown).toBe(30);
  });

  test('a station whose row is unreadable has not gone', async () => {
    expect(
      (await shownAfter(country.with(5, fuelRow(6, { 경유: '?' })))).shown,
    ).toBe(60);
  });

  test('an emptied price column is refused, and all of the import is undone', async () => {
    const before = await api.fuelStations();
    const emptied = country.map(row => ({
      ...row,
      상호: '새 이름',
      휘발유: '',
    }));
    await expect(shownAfter(emptied)).rejects.toThrow(
      'gasoline price is 0 or blank for 60 of the 60',
    );
    expect(await api.fuelStations()).toEqual(before);
  });

  test('one bad file keeps out the good one beside it', async () => {
    const files = [csv([fuelRow(77)]), csv(country).slice(0, -20)];
    await expect(api.run('fuel', files, { asOf: 'now' })).rejects.toThrow(
      'cut off',
    );
    expect(await numbersShown()).toHaveLength(60);
  });
});

describe('positions', () => {
  test.each([
    ['서울 중구 가상로 12 (가상동)', '서울특별시 중구 가상로12'],
    ['전북 남원 사매면 가상로 8-1', '전북특별자치도 남원시 가상로 8-1, 1층'],
    [
      '경기 용인시 기흥구 가상대로24번길130',
      '경기도 용인시 가상대로 24번길 130',
    ],
    ['경북 군위군 가상길 3', '대구광역시 군위군 가상길 3'],
    ['광주 남구 가상로 2', '전남광주통합특별시 남구 가상로 2'],
    ['전남 여수시 가상로 2', '전남광주통합특별시 여수시 가상로 2'],
    ['세종시 가상로 5', '세종특별자치시 조치원읍 가상로 5'],
    ['충북 청주시 가상면 가상리 산 23-0', '충청북도청주시 가상면 가상리 산23'],
  ])('%s is %s', (one, other) => {
    expect(addressKey(one)).toEqual(expect.any(String));
    expect(addressKey(one)).toBe(addressKey(other));
  });

  test.each([
    ['서울 중구 가상로 12', '부산 중구 가상로 12'],
    ['강원 고성군 가상로 12', '경남 고성군 가상로 12'],
    ['서울 중구 가상로 12', '서울 중구 가상로 12-1'],
    ['서울 중구 가상로12길 3', '서울 중구 가상로 12'],
    ['서울 중구 가상로12번길', '서울 중구 가상로 1'],
  ])('%s is not %s', (one, other) =>
    expect(addressKey(one)).not.toBe(addressKey(other)),
  );

  const at = (address, lat, name = '') => ({
    주유소명: name,
    소재지도로명주소: address,
    소재지지번주소: '',
    위도: lat,
    경도: 127,
  });
  const latitudes = async () =>
    (await api.fuelStations()).map(({ lat }) => lat);

  test('an id comes before an address, and an address in two places gives none', async () => {
    await api.import('fuel-positions', [
      csv(
        [1, 2, 3]
          .map(number => at(`서울특별시 중구 가상로 ${number}`, 37.51))
          .concat(at('서울 중구 가상로 3', 37.52)),
      ),
      'id,lat,lng,car_wash\nA0000001,37.6,127,Y\n',
    ]);
    const { notes } = await importFuel(many(3, fuelRow));
    expect(await latitudes()).toEqual([37.6, 37.51, null]);
    expect((await api.fuelStations())[0]).toMatchObject({
      hasCarWash: true,
      hasStore: null,
    });
    expect(notes[0]).toContain('gasoline 2 of 3');
  });

  test('twin rest areas that share an address are placed by name only', async () => {
    const address = '경기 안산시 가상고속도로 15';
    await importFuel(
      ['인천', '강릉'].map((way, index) =>
        fuelRow(index + 1, { 상호: `가상(${way}방향)`, 주소: address }),
      ),
    );
    await api.import(
      'fuel-positions',
      csv([at(address, 37.3, '㈜가상 (강릉방향)')]),
    );
    expect(await latitudes()).toEqual([null, 37.3]);
  });

  test("the same file again leaves an operator's position alone, unless it replaces", async () => {
    await importFuel([fuelRow(1)]);
    const upload = (store, options) =>
      api.import(
        'fuel-positions',
        `id,lat,lng,store\nA0000001,37.5,127,${store}\n`,
        options,
      );
    await upload('N');
    await api.service.changes.commit(trx =>
      api.service.consoleTables['fuel-stations'].save(trx, 'A0000001', {
        lat: 37.56,
        lng: 127,
      }),
    );
    expect((await upload('Y')).skipped[0].reason).toContain(
      'set in the console',
    );
    expect(await api.fuelStations()).toMatchObject([
      { lat: 37.56, hasStore: true },
    ]);
    await upload('Y', { replace: true });
    expect(await latitudes()).toEqual([37.5]);
  });

  test('swapped or projected coordinates are refused', () =>
    expect(
      api.import(
        'fuel-positions',
        'id,lat,lng\nA1,127,37.5\nA2,544837,314681\n',
      ),
    ).rejects.toThrow('lat is not a number from 32 to 39'));

  test('unplaced stations go out safe for a spreadsheet, and come back filled in', async () => {
    await importFuel([
      fuelRow(1, { 상호: '=HYPERLINK("x")' }),
      fuelRow(2),
      fuelRow(3),
    ]);
    await api.import(
      'fuel-positions',
      'id,lat,lng,store\nA0000003,37.4,127,\nA0000001,,,Y\n',
    );
    const exported = await exportCsv(api.db, 'unplaced');
    expect(exported[0]).toBe('\ufeff');
    const rows = parse(exported, { bom: true, columns: true });
    expect(rows.map(({ name }) => name)).toEqual([
      '\'=HYPERLINK("x")',
      '한빛2주유소',
    ]);

    const report = await api.import(
      'fuel-positions',
      csv(rows.with(0, { ...rows[0], lat: '37,51', lng: '127,1' })),
    );
    expect(report.skipped).toMatchObject([
      { reason: 'not filled in', count: 1 },
    ]);
    expect(await latitudes()).toEqual([37.51, null, 37.4]);
    expect((await api.fuelStations())[0].hasStore).toBe(true);
  });
});

describe('sanctions', () => {
  const stations = [
    fuelRow(1),
    fuelRow(2),
    fuelRow(3, { 주소: '서울 중구 가상로 2' }),
    fuelRow(4),
  ];
  const listed = () => numbersShown(station => station.sanctionListed);
  const toSettle = async () =>
    (await listSanctions(api.db, { page: 1, q: '', all: false })).rows;
  const sanction = (name, number, more) => ({
    업소명: name,
    소재지: `서울특별시 중구 가상로${number}`,
    공표기간: '',
    ...more,
  });

  test('one that comes before its station still catches it, under a new name too', async () => {
    await api.import('sanctions', csv([sanction('옛이름주유소', 1)]));
    await importFuel(stations);
    expect(await listed()).toEqual([1]);
  });

  test('a price list is not taken for a list of sanctions', () =>
    expect(api.import('sanctions', csv(stations))).rejects.toThrow(
      'is not a list of sanctions: it has a column 셀프여부',
    ));

  test('a name tells apart the stations at one address', async () => {
    await importFuel(stations);
    await api.import('sanctions', csv([sanction('(주) 한빛3 주유소', 2)]));
    expect([await listed(), await toSettle()]).toEqual([[3], []]);
  });

  test('several matches all stay out until settled, and no match reaches the operator', async () => {
    await importFuel(stations);
    const file = csv([
      sanction('모르는주유소', 2),
      sanction('없는주유소', 999),
    ]);
    const { notes, skipped } = await api.import('sanctions', file);
    expect(skipped).toEqual([]);
    expect(notes.join()).toMatch(/모르는주유소.*matches 2 stations/);
    expect(notes.join()).toMatch(/없는주유소.*matches no station/);
    expect(await listed()).toEqual([2, 3]);

    const { id } = (await toSettle()).find(({ stations }) => stations.length);
    await api.service.changes.commit(trx =>
      settleSanction(trx, id, ['A0000003']),
    );
    await api.import('sanctions', file);
    await importFuel(stations);
    expect(await listed()).toEqual([3]);
    expect(await toSettle()).toMatchObject([{ name: '없는주유소' }]);
  });

  test('they add up, and end with their period or a replacing list', async () => {
    await importFuel(stations);
    await api.import(
      'sanctions',
      csv([
        sanction('', 1),
        sanction('', 2, { 공표기간: '2024.01.05 ~ 2024.07.04' }),
      ]),
      on('03-01'),
    );
    await api.import('sanctions', 'station_id\nA0000004\n', on('03-02'));
    expect(await listed()).toEqual([1, 4]);
    await api.import('sanctions', 'station_id\nA0000004\n', {
      ...on('03-03'),
      replace: true,
    });
    expect(await listed()).toEqual([4]);
  });
});
