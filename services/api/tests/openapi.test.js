import { DRIVER_ROUTES } from '#api/features/index.js';
import { savePlaces } from '#api/features/places/index.js';
import { saveModelSubsidies } from '#api/features/subsidies/index.js';
import { description, holdToDescription } from './support/described.js';
import { setUpApi } from './support/describedApi.js';
import {
  CENTRE,
  FUEL_CAR,
  kmNorth,
  tripNorth,
  writeNorthRoad,
} from './support/smallWorld.js';

// The driver checks each reply against docs/openapi.yaml, so a call that returns has passed.
const api = setUpApi({ prepare: writeNorthRoad });
let driver;

const EV = {
  powertrain: 'EV',
  batteryKWh: 30,
  kmPerKWh: 4,
  connectors: ['dcCombo'],
};
const PHEV = { ...FUEL_CAR, ...EV, powertrain: 'PHEV' };

beforeAll(async () => {
  driver = await api.guest();
  await api.addFuel(
    [10, 30, 200].map(km => ({
      id: `F${km}`,
      ...kmNorth(km),
      prices: { gasoline: 1700 - km },
    })),
  );
  await api.addCharge(
    [10, 20, 80, 140].map(km => ({
      id: `C${km}`,
      ...kmNorth(km),
      operator: km === 10 ? 'XX' : 'ME',
    })),
  );
});

test("the description has exactly the drivers' routes", () => {
  const served = DRIVER_ROUTES.flatMap(routes => routes(api.service).stack).map(
    ({ route }) =>
      `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
  );
  const described = Object.entries(description.paths).flatMap(([path, calls]) =>
    Object.keys(calls)
      .filter(method => !calls[method].security)
      .map(method => `${method} ${path}`),
  );
  expect(described.sort()).toEqual(served.sort());
});

test('a missing, mistyped or undescribed field fails the check', async () => {
  const { body } = await driver.get('/stations/C10');
  const [charger] = body.chargers;
  const check = changed => () =>
    holdToDescription('GET', '/stations/C10', {
      status: 200,
      body: { ...body, ...changed },
    });
  expect(check({})).not.toThrow();
  for (const changed of [
    { name: undefined },
    { lat: '37' },
    { extra: 1 },
    { chargers: [{ ...charger, extra: 1 }] },
  ])
    expect(check(changed)).toThrow(/not as described/);
});

test.each([
  [
    'a fuel car',
    tripNorth(250),
    { options: [{ lowerPriceLost: { reason: 'range' } }, {}] },
  ],
  [
    'an EV with further stops',
    tripNorth(180, { vehicle: EV }),
    { options: [{ furtherStops: [{}, {}] }, {}] },
  ],
  [
    'an EV that meets a gap',
    tripNorth(300, { vehicle: EV }),
    { options: [{ gap: {} }, {}] },
  ],
  [
    'a full car with no target',
    tripNorth(50, { levelPct: 100, targetPct: undefined }),
    { targetPct: null, options: [{ stopStationId: null }, {}] },
  ],
  [
    'an EV with no target',
    tripNorth(180, {
      vehicle: EV,
      targetPct: undefined,
      prefer: 'quickest',
      filters: { minKw: 30 },
    }),
    { options: [{ toTarget: null, canFinish: true }, {}] },
  ],
  [
    'an unknown price',
    tripNorth(50, { vehicle: EV, pick: { highway: 'C10' } }),
    { options: [{}, { costWon: null }] },
  ],
  [
    'a plug-in hybrid',
    tripNorth(100, { vehicle: PHEV }),
    { options: [{ hybrid: { fuel: {}, charge: {} } }, {}] },
  ],
  [
    'a plug-in hybrid with no charger',
    tripNorth(100, { vehicle: { ...PHEV, connectors: ['nacs'] } }),
    { options: [{ hybrid: { charge: null } }, {}] },
  ],
  [
    'no eligible stop',
    tripNorth(100, { vehicle: EV, levelPct: 0 }),
    { reason: 'range', options: [] },
  ],
  [
    'an end far from any road',
    tripNorth(400),
    { reason: 'destinationOffRoad' },
  ],
  [
    'a refusal',
    tripNorth(100, { targetPct: 101 }),
    { error: { field: 'targetPct' } },
  ],
])('the plan for %s is as described', async (_, request, expected) => {
  expect((await driver.post('/routes/plan', request)).body).toMatchObject(
    expected,
  );
});

test('health, searches and the backdrop are as described', async () => {
  await api.write(savePlaces, [{ name: '가상시', kind: 'city', ...CENTRE }]);
  await api.write(saveModelSubsidies, [
    {
      regionCode: '1100',
      regionName: '서울특별시',
      modelName: '가상 EV',
      maker: '가상',
      year: 2026,
      nationalWon: 1,
      localWon: 1,
    },
  ]);
  expect((await api.anonymous.get('/health')).body).toEqual({
    status: 'ok',
    sample: false,
  });
  expect((await driver.get('/places', { q: '가상' })).body.places[0].name).toBe(
    '가상시',
  );
  expect((await driver.get('/models', { q: '가상' })).body.models).toHaveLength(
    1,
  );
  const { body } = await driver.get('/map/backdrop', {
    west: 126.9,
    south: 37.5,
    east: 127,
    north: 37.6,
  });
  expect([body.roads.features.length, body.places.length]).toEqual([1, 1]);
});
