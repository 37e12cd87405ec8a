import { writeGraph } from '#roads';
import { readOverview } from '#api/features/operator/overview.js';
import { doubtPosition } from '#api/importing/positions.js';
import { asciiMap } from '../../../packages/roads/tests/support/asciiMap.js';
import { chargerRow, csv, fuelRow, setUpImports } from './support/importing.js';

const map = asciiMap(
  'A        B',
  { AB: { highway: 'primary', name: '달빛로' } },
  { cellMetres: 100 },
);
const api = setUpImports({
  prepare: ({ graphFile }) => writeGraph(graphFile, map.graph),
});

const SEA = '35.5,125.5';

test.each([
  ['the Yellow Sea', 35.5, 125.5, '', /at sea/],
  ['Tsushima', 34.4, 129.3, '', /at sea/],
  [
    'a slip of one degree',
    35.57,
    126.62,
    '전남 해남군 가상로 1',
    /outside the province/,
  ],
  ['a harbour', 35.1, 129.04, '부산 중구 가상로 1', /^none$/],
  ['a small island', 33.96, 126.3, '제주 제주시 추자면', /^none$/],
  ['Dokdo', 37.24, 131.87, '경북 울릉군', /^none$/],
])('the check of a position in %s', (_where, lat, lng, address, doubt) =>
  expect(doubtPosition({ lat, lng }, address)?.en ?? 'none').toMatch(doubt),
);

test.each([
  ['tolls', 'name,route', '가,', '나,'],
  ['rest-areas', 'name,direction', '가,상행', '나,상행'],
  ['addresses', 'address', '천안시 가상로 1', '천안시 가상로 2'],
])('a row of %s in the sea is skipped', async (kind, header, one, other) => {
  const { report } = await api.read(
    kind,
    `${header},lat,lng\n${one},36.8,127.1\n${other},${SEA}\n`,
  );
  expect(report.skipped).toMatchObject([
    { reason: expect.stringContaining('at sea'), count: 1 },
  ]);
});

test('an estimate on a namesake road in another province is not used', async () => {
  const { lat, lng } = map.at('A');
  await api.import(
    'addresses',
    `address,lat,lng\n가상군 달빛로 1,${lat},${lng}\n가상군 달빛로 81,${Object.values(map.at('B'))}\n`,
  );
  await api.import(
    'fuel',
    csv([
      fuelRow(1, { 주소: '충북 가상군 달빛로 41' }),
      fuelRow(2, { 주소: '제주 가상군 달빛로 43' }),
    ]),
  );
  expect((await api.fuelStations()).map(row => row.approximate)).toEqual([
    true,
    false,
  ]);
});

describe('a charging station that is published far from its address', () => {
  const list = (lat, options) =>
    api.import(
      'chargers',
      csv([chargerRow(1), chargerRow(2, { lat })]),
      options,
    );
  const isShown = () => Boolean(api.service.mirror.charge.get('ME000002'));

  test('is off the map until that position is confirmed, or the list corrects it', async () => {
    expect((await list(36.5)).held.count).toBe(1);
    expect(isShown()).toBe(false);
    expect((await api.anonymous.get('/health')).body).toMatchObject({
      status: 'ok',
      warnings: [expect.stringContaining('Held back page: 1')],
    });
    await api.settle((await api.held())[0], true);
    expect(isShown()).toBe(true);
    expect([(await list(36.5)).held.count, isShown()]).toEqual([0, true]);
    expect([(await list(36.4)).held.count, isShown()]).toEqual([1, false]);
    await list(37.55);
    expect([await api.held(), isShown()]).toEqual([[], true]);
  });

  test('once discarded, is reported as that and not as held', async () => {
    await list(36.5);
    await api.settle((await api.held())[0], false);
    expect(await list(36.5)).toMatchObject({
      held: { count: 0 },
      skipped: [{ reason: expect.stringContaining('discarded') }],
    });
    await list(36.5, { confirm: true });
    expect(isShown()).toBe(true);
  });
});

test('a station that no road reaches does not count as usable in plans', async () => {
  await api.import(
    'fuel',
    csv([fuelRow(1), fuelRow(2, { 주소: '충북 가상군 달빛로 1' })]),
  );
  const { lat, lng } = map.at('A');
  await api.import(
    'fuel-positions',
    `id,lat,lng\nA0000001,37.5,127\nA0000002,${lat},${lng}\n`,
  );
  expect((await readOverview(api.service)).coverage[0]).toMatchObject({
    placed: 2,
    usable: 1,
  });
});

test('a held position cannot pass for confirmed once its station is placed by hand', async () => {
  await api.import('fuel', csv([fuelRow(1)]));
  await api.import('fuel-positions', `id,lat,lng\nA0000001,${SEA}\n`);
  const [held] = await api.held();
  await api.save('fuel-stations', 'A0000001', { lat: 37.56, lng: 127 });
  expect(await api.held()).toEqual([]);
  await expect(api.settle(held, true)).rejects.toThrow('no longer');
  expect((await api.fuelStations())[0].lat).toBe(37.56);
});
