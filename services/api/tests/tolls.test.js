import { setOperatorPassword } from '#api/features/operator/operators.js';
import { readTolls } from '#api/features/tolls/index.js';
import { runImport } from '#api/importing/runImport.js';
import { writeGraph } from '#roads';
import { DAY_MS, koreanDate } from '#rules';
import { asciiMap } from '../../../packages/roads/tests/support/asciiMap.js';
import { httpClient } from './support/httpClient.js';
import { setUpFiles } from './support/importing.js';
import { FUEL_CAR } from './support/smallWorld.js';
import { startTestService } from './support/testService.js';

const PASSWORD = 'a long enough password';
const map = asciiMap(
  `
  A a     g          b c d Z`,
  {
    Aa: 'primary',
    agb: { highway: 'motorway', name: '달빛고속도로', oneway: 'no' },
    bc: 'primary',
    cd: { highway: 'primary', name: '별빛대교' },
    dZ: 'primary',
  },
  { cellMetres: 1000 },
);
const { lat, lng } = map.at('g');
const GATES = `name,route,lat,lng\n달빛,달빛선,${lat},${lng}\n외딴,,35,128\n`;
const FARES = `road,gate_or_section,class1_won
별빛대교,,"2,500"
달빛고속도로,달빛,1200
없는터널,,1000
합계,,4700
`;

const files = setUpFiles();
let api, operator;
beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) => writeGraph(graphFile, map.graph),
  });
  await setOperatorPassword(api.service.db, 'kim', PASSWORD);
  const { body } = await api.anonymous.post('/operator/session', {
    name: 'kim',
    password: PASSWORD,
  });
  operator = httpClient(api.url, body.token);
  operator.token = body.token;
});
afterAll(() => api.close());

const importTolls = (contents, options) =>
  runImport(api.service, 'tolls', contents.map(files.write), options);
const rowsOf = async (kind, q) =>
  (await operator.get(`/operator/toll-${kind}`, { q: q ?? '' })).body.rows;

async function plannedTollWon() {
  const { body } = await (
    await api.guest()
  ).post('/routes/plan', {
    origin: map.at('A'),
    destination: map.at('Z'),
    levelPct: 100,
    vehicle: FUEL_CAR,
    // At night, which has no weekend surcharge.
    departAt: `${koreanDate(Date.now() + DAY_MS)}T03:00+09:00`,
  });
  return body.options[0].tollWon;
}

test('an import changes the next plan, and names what fits no road, there and in the console', async () => {
  expect(await plannedTollWon()).toBe(1700);
  expect(await importTolls([FARES, GATES])).toMatchObject({
    counts: { gates: 2, fares: 3 },
    notes: [
      expect.stringMatching(/fares match no road.*: 없는터널$/),
      expect.stringMatching(/gates match no road.*: 외딴$/),
    ],
  });
  expect(await plannedTollWon()).toBe(1200 + 2500);
  expect(await rowsOf('fares')).toMatchObject([
    { road: '없는터널', match: { problem: 'noRoad' } },
    { road: '달빛고속도로', place: '달빛', match: { lat, lng } },
    { road: '별빛대교', place: null, won: 2500 },
  ]);
  expect(await rowsOf('gates')).toMatchObject([
    { name: '외딴', match: { problem: 'noRoad' } },
    { name: '달빛', match: { charges: true } },
  ]);
});

test('a section gives a fare its road, and a row is edited and deleted but never overwrites another', async () => {
  const section = { name: '없는터널', road: '별빛대교', south: '36.4' };
  expect((await operator.post('/operator/toll-sections', section)).status).toBe(
    201,
  );
  const [fare] = await rowsOf('fares', '없는');
  expect(fare.match.problem).toBeUndefined();

  const path = `/operator/toll-fares/${fare.id}`;
  expect(
    (await operator.put(path, { road: '별빛대교', won: 900 })).status,
  ).toBe(409);
  expect(
    (
      await operator.put(path, {
        ...fare,
        won: '1,100',
        validFrom: '2030-01-01',
      })
    ).status,
  ).toBe(200);
  expect(await rowsOf('fares', '없는')).toMatchObject([
    { id: fare.id, won: 1100, validFrom: '2030-01-01' },
  ]);
  expect((await operator.delete(path)).status).toBe(204);
  expect(await rowsOf('fares', '없는')).toEqual([]);
});

test('a rate is listed above the built-in ones, which cannot be deleted', async () => {
  await operator.post('/operator/toll-rates', {
    item: 'entryWon',
    value: 1000,
    validFrom: '2030-01-01',
  });
  const rates = await rowsOf('rates', 'entryWon');
  expect(rates).toMatchObject([
    { value: 1000 },
    { value: 900, isBuiltIn: true },
  ]);
  expect(
    (await operator.delete(`/operator/toll-rates/${rates[1].id}`)).status,
  ).toBe(404);
});

test.each([
  [
    'rates',
    { item: 'evDiscountPct', value: 120, validFrom: '2030-01-01' },
    'value',
  ],
  ['sections', { name: '가', road: '1', south: 37, north: 36 }, 'north'],
  [
    'gates',
    { name: '가', lat: 127, lng: 37 },
    expect.stringMatching(/lat|lng/),
  ],
  ['fares', { road: '가', won: 1000.5 }, 'won'],
])('the console refuses impossible %s', async (kind, row, field) => {
  expect(await operator.post(`/operator/toll-${kind}`, row)).toMatchObject({
    status: 400,
    body: { error: { field } },
  });
});

test('exports import again as they were, and "replace" drops only the kinds given', async () => {
  await operator.post('/operator/toll-gates', { name: '=1+1', lat, lng });
  const stored = async () =>
    JSON.stringify(await readTolls(api.service.db), (key, value) =>
      key === 'id' ? undefined : value,
    );
  const before = await stored();
  const exports = [];
  for (const kind of ['rates', 'sections', 'gates', 'fares']) {
    const reply = await fetch(`${api.url}/operator/exports/toll-${kind}`, {
      headers: { Authorization: `Bearer ${operator.token}` },
    });
    exports.push(await reply.text());
  }
  await importTolls(['road,gate_or_section,class1_won\n새길,,700\n'], {
    replace: true,
  });
  expect(await rowsOf('fares')).toMatchObject([{ road: '새길' }]);
  expect(await rowsOf('gates')).toHaveLength(3);

  await importTolls(exports, { replace: true });
  expect(await stored()).toBe(before);
});

test.each([
  ['a list of places', 'name,lat,lng\n가,37,127\n', 'has no column route'],
  [
    'fares with no place',
    'road,class1_won\n가,900\n',
    'has no column gate_or_section',
  ],
  [
    'an unknown rate',
    'item,value,valid_from\nvat,10,2030-01-01\n',
    'item is not one of entryWon',
  ],
  [
    'too many rows',
    `name,route,lat,lng\n${Array.from({ length: 5001 }, (_, at) => `${at},,37,127\n`).join('')}`,
    'at most 5,000 rows',
  ],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(files.read('tolls', content)).rejects.toThrow(message);
});
