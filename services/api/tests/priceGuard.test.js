import { isPriceFresh } from '#rules';
import { csv, fuelRow, many, setUpImports } from './support/importing.js';

const api = setUpImports();

const on = (date, time = '09:00') => ({
  asOf: new Date(`2025-${date}T${time}+09:00`).toISOString(),
});
const importFuel = (rows, options = on('03-02')) =>
  api.import('fuel', csv(rows), options);

const day = (rise, changes = {}, size = 40) =>
  many(size, number =>
    fuelRow(number, {
      휘발유: (number === 1 ? 2267 : 1600 + (number % 40)) + rise,
      경유: 1500 + (number % 40) + rise,
      ...changes[number],
    }),
  );
const moves = () => api.changesOf('fuelPrices').flatMap(change => change.moves);
const gasolineAt = async index =>
  (await api.fuelStations())[index].prices.gasoline;
const { held, settle } = api;
const SLIP = { 1: { 휘발유: 999 } };
beforeEach(() => importFuel(day(0), on('03-01')));

test.each([
  [1, 999, 1],
  [1, 1267, 1],
  [1, 2067, 0],
  [2, 1402, 1],
  [2, 1502, 0],
  [2, 2602, 1],
  [2, 2100, 0],
])('station %d at %d won holds back %d', async (number, won, count) => {
  const report = await importFuel(day(0, { [number]: { 휘발유: won } }));
  expect(report.held.count).toBe(count);
  expect(moves()).toHaveLength(1 - count);
  expect(await api.fuelStations()).toHaveLength(40);
});

test('a slip waits while the rest goes in, and stands once it is confirmed', async () => {
  const report = await importFuel(day(5, SLIP));
  expect(report.held.examples).toEqual([
    '한빛1주유소 (A0000001): gasoline at 999 won (was 2,267, usually 1,625)',
  ]);
  expect([await gasolineAt(0), await gasolineAt(1)]).toEqual([2267, 1607]);
  await settle((await held())[0], true);
  expect(await gasolineAt(0)).toBe(999);
  expect((await importFuel(day(6, SLIP), on('03-03'))).held.count).toBe(0);
  await importFuel(day(7), on('03-04'));
  expect([await gasolineAt(0), await held()]).toEqual([2274, []]);
});

test('a discarded slip is not asked about again, and a good price clears one', async () => {
  await importFuel(day(0, SLIP));
  await settle((await held())[0], false);
  await importFuel(day(0, SLIP), on('03-03'));
  expect(await held()).toEqual([]);
  await importFuel(day(0, { 1: { 휘발유: 998 } }), on('03-04'));
  expect(await held()).toHaveLength(1);
  await importFuel(day(0), on('03-05'));
  expect(await held()).toEqual([]);
});

test("a new station's slip, and one in the history, are told by the median", async () => {
  await importFuel([fuelRow(99, { 휘발유: 999 })]);
  await importFuel(day(0, SLIP).map(row => ({ ...row, 기간: '20250303' })));
  expect((await held()).map(({ reason }) => reason)).toEqual([
    '2025-03-03 gasoline at 999 won (was 2,267, usually 1,620)',
    'gasoline at 999 won (usually 1,621)',
  ]);
  expect(await gasolineAt(0)).toBe(2267);
});

test('while a price waits, plans do not take the old one for current, and the service warns', async () => {
  const { warnings } = api.service.dataHealth;
  const isFresh = () =>
    isPriceFresh(
      api.service.mirror.fuel.get('A0000001').confirmedAtMs.gasoline,
      Date.now(),
    );
  await api.import('fuel-positions', 'id,lat,lng\nA0000001,37.5,127\n');
  expect(warnings()).toEqual([
    expect.stringContaining('No fuel price is fresh'),
  ]);
  await importFuel(day(1), {});
  expect([isFresh(), warnings()]).toEqual([true, []]);
  await importFuel(day(1, SLIP), {});
  expect([isFresh(), warnings()]).toEqual([
    false,
    [expect.stringContaining('Held back page: 1')],
  ]);
  await settle((await held())[0], false);
  expect([isFresh(), warnings()]).toEqual([true, []]);
});

const moved = (gasoline, diesel, count = 100) =>
  day(0, {}, 100).map((row, at) =>
    at < count
      ? { ...row, 휘발유: row.휘발유 + gasoline, 경유: row.경유 + diesel }
      : row,
  );

test.each([
  ['a tax cut that makes gasoline the cheaper', moved(-164, -40)],
  ['a rise of 400 won', moved(400, 400)],
  ['a cut at one chain', moved(-250, -250, 15)],
  ["a cut in one district's file", moved(-250, -250).slice(0, 6)],
])('%s is shared, so it is true', async (_what, rows) => {
  await importFuel(day(0, {}, 100), on('03-01', '10:00'));
  expect((await importFuel(rows)).held.count).toBe(0);
  expect(await gasolineAt(1)).toBe(rows[1].휘발유);
});

test('a price that the next file repeats is true, but not if it is the same file', async () => {
  await importFuel(day(1, SLIP));
  await importFuel(day(1, SLIP), on('03-02', '09:05'));
  expect(await gasolineAt(0)).toBe(2267);
  await importFuel(day(2, SLIP), on('03-03'));
  expect([await gasolineAt(0), await held()]).toEqual([999, []]);
});

test('a price of years ago is not the last one', async () => {
  await importFuel([fuelRow(77, { 휘발유: 2500 })], {
    asOf: '2022-11-01T00:00:00.000Z',
  });
  expect((await importFuel([fuelRow(77, { 휘발유: 1600 })])).held.count).toBe(
    0,
  );
});

test('a slip in a small dated file is told by the stored prices', async () => {
  await importFuel([fuelRow(2, { 휘발유: 999, 기간: '20250302' })]);
  expect([
    await gasolineAt(1),
    moves().filter(({ toWon }) => toWon === 999),
  ]).toEqual([1602, []]);
});

const swapped = rise =>
  day(rise).map(row => ({ ...row, 휘발유: row.경유, 경유: row.휘발유 }));

test.each([
  ['swapped headings', swapped(9), 'headings were swapped'],
  ['an old file', day(0), 'imported for 2025-03-01'],
])(
  '%s: the file waits whole, until it is confirmed',
  async (_what, rows, cause) => {
    await importFuel(day(5));
    const before = await api.fuelStations();
    api.changes = [];
    await expect(importFuel(rows, on('03-03'))).rejects.toMatchObject({
      field: 'confirm',
      message: expect.stringContaining(cause),
    });
    expect([await api.fuelStations(), moves()]).toEqual([before, []]);
    await settle((await held())[0], true);
    expect(await gasolineAt(1)).toBe(rows[1].휘발유);
  },
);

test('held files wait side by side, until a later file repeats or replaces them', async () => {
  await importFuel(day(5));
  for (const rows of [day(0), swapped(5)])
    await expect(importFuel(rows, on('03-03'))).rejects.toThrow('Held back');
  expect(await held()).toHaveLength(2);
  await importFuel(swapped(6).slice(1), on('03-04'));
  expect([await gasolineAt(0), await held()]).toEqual([1508, []]);
});

test('the true file goes in again after an old one did by mistake', async () => {
  await importFuel(day(5));
  await importFuel(day(-30), on('03-02', '10:00'));
  await importFuel(day(5), on('03-02', '11:00'));
  expect(await gasolineAt(1)).toBe(1607);
});

test.each([
  ['positions', 1],
  ['stations', -1],
])(
  'a position far from its address waits too, with the %s first',
  async (_first, direction) => {
    const steps = [
      () => api.import('fuel-positions', 'id,lat,lng\nA0000099,35.1,129\n'),
      () => importFuel([fuelRow(99)]),
    ];
    for (const step of direction > 0 ? steps : steps.toReversed()) await step();
    const lat = async () => (await api.fuelStations()).at(-1).lat;
    expect(await lat()).toBeNull();
    await settle((await held())[0], true);
    for (const step of steps) await step();
    expect([await lat(), await held()]).toEqual([35.1, []]);
  },
);
