import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { runImport } from '#api/importing/runImport.js';
import { DAY_MS, dayChangeWon, koreanDate, straightKm } from '#rules';
import { csv } from '../support/importing.js';
import { startTestService } from '../support/testService.js';

const inData = name => path.join(process.env.REAL_DATA_DIR, name);
const namesIn = (folder, pattern = /./) =>
  readdirSync(inData(folder))
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);
const plainRows = name =>
  parse(iconv.decode(readFileSync(inData(name)), 'cp949'), {
    columns: true,
    skip_empty_lines: true,
  });

let api;
let driver;
beforeAll(async () => {
  api = await startTestService();
  driver = await api.guest();
});
afterAll(() => api.close());

async function importFiles(kind, names, asOf, heldCount = 0) {
  const report = await runImport(
    api.service,
    kind,
    names.map(name => ({ path: inData(name), name })),
    { asOf },
  );
  expect(report.held).toMatchObject({ count: heldCount });
  return report;
}
const rowCounts = report => report.files.map(({ rows }) => rows);

describe('fuel', () => {
  const DAYS = ['20240217', '20240218', '20240219', '20240220'];
  const COLUMNS = {
    gasoline: '휘발유',
    premium: '고급휘발유',
    diesel: '경유',
    lpg: 'LPG',
  };
  // Moved up to end yesterday, so that they fall within the trend's four weeks.
  const now = Date.now();
  const dateOf = day =>
    koreanDate(now - (DAYS.length - DAYS.indexOf(day)) * DAY_MS);
  const allStations = () => {
    const { stations, unplaced } = api.service.mirror.fuel;
    return [...stations, ...unplaced];
  };

  /** Each station's prices on a day, read without the importer. */
  function published(day) {
    const prices = new Map();
    for (const row of namesIn(`fuel/${day}`, /판매가격/).flatMap(plainRows))
      for (const [fuel, column] of Object.entries(COLUMNS))
        if (Number(row[column]))
          prices.set(row.고유번호, {
            ...prices.get(row.고유번호),
            [fuel]: Number(row[column]),
          });
    return prices;
  }

  test('four days import out of order, with every row taken', async () => {
    for (const day of [DAYS[1], DAYS[3], DAYS[0], DAYS[2]]) {
      const names = namesIn(`fuel/${day}`);
      const report = await importFiles('fuel', names, `${dateOf(day)} 12:00`);
      expect(
        report.skipped.filter(
          ({ reason }) => reason !== 'newer data is stored',
        ),
      ).toEqual([]);
      expect(rowCounts(report).slice(-2)).toEqual(
        names.slice(-2).map(name => plainRows(name).length),
      );
    }
    const certified = await api.service.db
      .selectFrom('fuelStations')
      .select('id')
      .where('qualityCertified', '=', true)
      .execute();
    expect(certified).toHaveLength(528);
  });

  test("the stations are the last day's, each with the right change since the day before", () => {
    const [before, last] = DAYS.slice(2).map(published);
    const stations = allStations();
    expect(new Map(stations.map(({ id, prices }) => [id, prices]))).toEqual(
      last,
    );

    const signs = new Set();
    for (const station of stations)
      for (const [fuel, won] of Object.entries(station.prices)) {
        const previous = before.get(station.id)?.[fuel];
        expect(dayChangeWon(station, fuel)).toBe(
          previous ? won - previous : null,
        );
        signs.add(Math.sign(won - previous));
      }
    expect(signs).toEqual(new Set([-1, 0, 1, NaN]));
  });

  test('addresses place stations within 300 m of their own position, 99 times in 100', async () => {
    const report = await importFiles('fuel-positions', [
      'fuel/전국주유소표준데이터.csv',
    ]);
    expect(rowCounts(report)).toEqual([5007]);
    const errorsKm = plainRows('fuel/positions.csv').flatMap(
      ({ id, lat, lng }) => {
        const matched = api.service.mirror.fuel.get(id);
        return matched?.lat
          ? straightKm(matched, { lat: Number(lat), lng: Number(lng) })
          : [];
      },
    );
    const over = km => errorsKm.filter(error => error > km).length;
    console.log(
      `Address matches: ${api.service.mirror.fuel.stations.length}. Of ${errorsKm.length} that can be checked, ` +
        `${over(0.1)} are over 100 m off, ${over(0.3)} over 300 m and ${over(1)} over 1 km.`,
    );
    expect(errorsKm.length).toBeGreaterThan(2500);
    expect(over(0.3) / errorsKm.length).toBeLessThan(0.01);
  });

  test('with the positions by id, at least 8,300 fuel stations are placed', async () => {
    expect(
      rowCounts(await importFiles('fuel-positions', ['fuel/positions.csv'])),
    ).toEqual([6873]);
    const placed = api.service.mirror.fuel.stations.filter(
      ({ prices }) => prices.gasoline || prices.diesel,
    );
    console.log(`Placed: ${placed.length} fuel stations.`);
    expect(placed.length).toBeGreaterThanOrEqual(8300);
  });

  test.each(DAYS.slice(0, 3))('%s again, as of now, is held back', day =>
    expect(importFiles('fuel', namesIn(`fuel/${day}`), 'now')).rejects.toThrow(
      'this is an old file',
    ),
  );

  test('the last day with its headings swapped is held back, and with one slip only that is', async () => {
    const [name] = namesIn(`fuel/${DAYS[3]}`, /판매가격\(주유소/);
    const text = iconv.decode(readFileSync(inData(name)), 'cp949');
    const importAs = changed => {
      const file = {
        path: path.join(api.service.settings.dataDir, 'changed.csv'),
        name,
      };
      writeFileSync(file.path, changed);
      return runImport(api.service, 'fuel', [file], {
        asOf: `${dateOf(DAYS[3])} 13:00`,
      });
    };
    await expect(
      importAs(text.replace(',휘발유,경유', ',경유,휘발유')),
    ).rejects.toThrow('headings were swapped');
    expect(
      await importAs(text.replace(/(,"?)2267\b/, (_, start) => `${start}999`)),
    ).toMatchObject({
      counts: { 'prices changed': 0 },
      held: { count: 1 },
    });
  });

  test('the trend has each of the four days', async () => {
    const days = DAYS.map(day => [dateOf(day), published(day)]);
    for (const { id, prices } of api.service.mirror.fuel.stations.filter(
      (_, at) => at % 25 === 0,
    )) {
      const { body } = await driver.get(`/prices/${id}`, { range: '4w' });
      for (const fuel of Object.keys(prices))
        expect(body.series[fuel]).toEqual(
          days
            .map(([date, all]) => ({ date, won: all.get(id)?.[fuel] }))
            .filter(({ won }) => won),
        );
    }
  });
});

test.each([
  ['a tax cut', () => true, { 휘발유: -164, 경유: -40 }],
  ['a rise of 300 won', () => true, { 휘발유: 300, 경유: 300 }],
  [
    'a cut at some chains',
    row => /알뜰|직영/.test(row.상표 + row.상호),
    { 휘발유: -250, 고급휘발유: -250, 경유: -250 },
  ],
])('%s goes live whole', async (_what, isMoved, moves) => {
  const [name] = namesIn('fuel/20240220', /판매가격\(주유소/);
  const file = {
    path: path.join(api.service.settings.dataDir, 'moved.csv'),
    name,
  };
  const rows = plainRows(name);
  for (const row of rows.filter(isMoved))
    for (const [column, won] of Object.entries(moves))
      if (Number(row[column])) row[column] = Number(row[column]) + won;
  writeFileSync(file.path, csv(rows));
  const options = { asOf: 'now' };
  await runImport(api.service, 'fuel', [{ path: inData(name), name }], {
    ...options,
    confirm: true,
  });
  const { held, counts } = await runImport(
    api.service,
    'fuel',
    [file],
    options,
  );
  expect(held.examples).toEqual([]);
  expect(counts['prices changed']).toBeGreaterThan(1000);
});

test.each([
  ['tolls', namesIn('tolls', /gates|private/)],
  ['fees', namesIn('fees')],
  ['addresses', namesIn('addresses')],
  ['rest-areas', namesIn('rest-areas')],
])('no true position or amount of %s is doubted', async (kind, names) => {
  const { skipped } = await importFiles(kind, names);
  expect(
    skipped.filter(({ reason }) => /position is|implausible/.test(reason)),
  ).toEqual([]);
});

test('chargers, of which nine stations are published in the wrong province', async () => {
  const list = await importFiles(
    'chargers',
    namesIn('chargers', /^getChargerInfo.*csv$/),
    'now',
    9,
  );
  expect(list).toMatchObject({
    counts: { chargers: 9999, stations: 5286 },
    skipped: [],
  });
  const shown = () => api.service.mirror.charge.stations;
  expect(api.service.mirror.charge.get('ME22D404')).toBeUndefined();
  expect(shown().filter(({ isHighway }) => isHighway)).toHaveLength(347);

  for (const [name, heldCount] of namesIn('chargers', /json$/).map(each => [
    each,
    /Info/.test(each) ? 9 : 0,
  ]))
    expect(
      rowCounts(await importFiles('chargers', [name], 'now', heldCount)),
    ).toEqual([50]);
  // One more has only a charger that is marked deleted.
  expect(shown()).toHaveLength(5286 - 9 - 1);
});

test('subsidies', async () => {
  expect(
    await importFiles('subsidies', namesIn('subsidy'), 'now'),
  ).toMatchObject({
    counts: { amounts: 15_399, regions: 161, models: 116, statuses: 160 },
    skipped: [],
    notes: [],
  });
  const { body } = await driver.get('/subsidies', {
    modelCode: '더뉴EV6 롱레인지 2WD 19인치',
    regionCode: '1100',
  });
  expect(body.amounts).toMatchObject([
    { nationalWon: 5_700_000, localWon: 1_710_000, totalWon: 7_410_000 },
  ]);
});

test('recalls', async () => {
  const report = await importFiles('recalls', namesIn('recalls'));
  expect(report).toMatchObject({
    files: [{ rows: 13_560 }],
    counts: { recalls: 3323 },
    skipped: [],
  });
  expect(report.notes).toEqual([
    expect.stringMatching(/^28 production periods/),
  ]);
});

test.each(namesIn('roads', /^(jeju|porto)/))(
  "%s does not replace the country's roads unasked",
  async name => {
    copyFileSync(process.env.REAL_GRAPH_FILE, api.service.settings.graphFile);
    await expect(importFiles('roads', [name])).rejects.toThrow(
      /miss about (9\d|100)% of the stations/,
    );
  },
);
