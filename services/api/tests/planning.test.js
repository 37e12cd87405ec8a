import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  confirmChargers,
  sampleCongestion,
} from '#api/features/chargers/index.js';
import { saveFees } from '#api/features/fees/index.js';
import { saveFuelPositions } from '#api/features/fuel/index.js';
import { savePlaces } from '#api/features/places/index.js';
import { WAITING_PER_WORKER } from '#api/features/planning/workerPool.js';
import { buildGraph, writeGraph } from '#roads';
import { HOUR_MS } from '#rules';
import { holdToDescription } from './support/described.js';
import { eventually } from './support/serverProcess.js';
import {
  CENTRE,
  charger,
  kmNorth,
  tripNorth,
  worldOf,
  writeNorthRoad,
} from './support/smallWorld.js';
import { startTestService } from './support/testService.js';

const EV = {
  vehicle: {
    powertrain: 'EV',
    batteryKWh: 60,
    kmPerKWh: 5,
    connectors: ['dcCombo'],
  },
};

let api, driver, world;
const planningThreads = [];
const noteThread = ({ worker }) => planningThreads.push(worker);

const plan = more => driver.post('/routes/plan', tripNorth(100, more));
const stopOf = async more => (await plan(more)).body.options[0];

function replaceGraphFile(bytes) {
  const { graphFile } = api.service.settings;
  writeFileSync(`${graphFile}.new`, bytes);
  renameSync(`${graphFile}.new`, graphFile);
}

beforeAll(async () => {
  api = await startTestService({
    settings: { planWorkers: 1, logLevel: 'silent' },
  });
  subscribe('worker_threads', noteThread);
  driver = await api.guest();
  world = worldOf(api.service);
  await world.addFuel([
    { id: 'F1', ...kmNorth(10), prices: { gasoline: 1700 } },
    { id: 'F2', ...kmNorth(50), prices: { gasoline: 1600 } },
  ]);
  await world.addCharge([
    { id: 'C1', ...kmNorth(10), chargers: [charger('01'), charger('02')] },
    { id: 'C2', ...kmNorth(20) },
  ]);
});

afterAll(async () => {
  unsubscribe('worker_threads', noteThread);
  await api.close();
});

// These run in order: the service starts with no roads.
describe('the road graph', () => {
  const expectRefusals = async cause => {
    const refusal = {
      status: 503,
      body: { error: { message: expect.stringMatching(cause) } },
    };
    expect(await api.anonymous.get('/health')).toMatchObject(refusal);
    expect(await plan()).toMatchObject(refusal);
  };

  test('when missing, health and plans name the command to run', async () => {
    await expectRefusals(/evfuel import roads/);
  });

  test('when corrupt, they say so', async () => {
    const elsewhere = { graphFile: `${api.service.settings.graphFile}.good` };
    await writeNorthRoad(elsewhere);
    const bytes = readFileSync(elsewhere.graphFile);
    bytes[bytes.length >> 1] ^= 0xff;
    replaceGraphFile(bytes);
    await eventually(() => expectRefusals(/is corrupt/));
  });

  test('is picked up while the service runs, with the stations that came before it', async () => {
    await writeNorthRoad(api.service.settings);
    await eventually(async () =>
      expect((await api.anonymous.get('/health')).status).toBe(200),
    );
    expect((await plan()).body).toMatchObject({
      id: expect.any(String),
      sample: false,
      options: ['recommended', 'highway'].map(kind => ({
        kind,
        stopStationId: 'F2',
        costWon: 48_000,
        directKm: 100,
      })),
    });
  });

  test('is replaced by a new one, to which the stations attach again', async () => {
    const dogleg = [0, 10, 50, 100].map((km, at) => ({
      id: at + 1,
      lat: kmNorth(km).lat,
      lon: CENTRE.lng + (km === 50 ? 0.1 : 0),
    }));
    const ways = [{ id: 1, refs: [1, 2, 3, 4], tags: { highway: 'primary' } }];
    await writeGraph(
      api.service.settings.graphFile,
      buildGraph({ nodes: dogleg, ways }),
    );
    await eventually(async () =>
      expect(await stopOf()).toMatchObject({
        stopStationId: 'F1',
        toStopKm: 10,
        eligibleCount: 1,
      }),
    );
    await writeNorthRoad(api.service.settings);
    await eventually(async () =>
      expect((await stopOf()).stopStationId).toBe('F2'),
    );
  });
});

describe('the very next plan sees', () => {
  test('a price change', async () => {
    await world.setPrices('F1', { gasoline: 1500 });
    expect(await stopOf()).toMatchObject({
      stopStationId: 'F1',
      costWon: 45_000,
    });
  });

  test('a station that moved', async () => {
    await world.write(saveFuelPositions, [{ stationId: 'F1', ...kmNorth(30) }]);
    expect(await stopOf()).toMatchObject({ stopStationId: 'F1', toStopKm: 30 });
  });

  test('a status change', async () => {
    expect(await stopOf(EV)).toMatchObject({
      stopStationId: 'C1',
      freeChargers: 2,
    });
    await world.setStatuses('C1', { '01': 'charging', '02': 'maintenance' });
    expect(await stopOf(EV)).toMatchObject({
      stopStationId: 'C2',
      eligibleCount: 1,
    });
    await world.setStatuses('C1', { '02': 'available' });
    expect(await stopOf(EV)).toMatchObject({
      stopStationId: 'C1',
      freeChargers: 1,
    });
  });

  test('a new station, once the sync confirms its old status, and then its fee', async () => {
    const pickIt = { ...EV, pick: { recommended: 'C3' } };
    await world.addCharge([{ id: 'C3', operator: 'XX', ...kmNorth(30) }], {
      synced: true,
      asOf: new Date(Date.now() - HOUR_MS),
    });
    expect((await stopOf(pickIt)).picked).toBe(false);
    await world.write((trx, _rows, options) => confirmChargers(trx, options));
    expect(await stopOf(pickIt)).toMatchObject({ picked: true, costWon: null });
    await world.write(saveFees, [
      {
        operator: 'XX',
        cardType: 'member',
        validFrom: '2020-01-01',
        wonPerKWh: 100,
      },
    ]);
    expect(await stopOf(EV)).toMatchObject({
      stopStationId: 'C3',
      costWon: 3600,
    });
  });
});

test('the wait at a stop ahead rises with observed congestion, also after the chargers are read again', async () => {
  const departAt = new Date(Date.now() + 2 * HOUR_MS).toISOString();
  const trip = { ...EV, departAt, pick: { recommended: 'C2' } };
  const waitMin = async () => (await stopOf(trip)).waitMin;
  const unobserved = await waitMin();

  await world.addCharge(
    [
      {
        id: 'C2',
        ...kmNorth(20),
        chargers: [charger('01', 'charging')],
      },
    ],
    { synced: true },
  );
  for (const hours of [2, 3])
    await api.service.changes.commit(trx =>
      sampleCongestion(trx, { asOf: new Date(Date.now() + hours * HOUR_MS) }),
    );
  await world.setStatuses('C2', { '01': 'available' });
  expect(await waitMin()).toBe(unobserved);

  await api.service.planning.loadCongestion();
  const observed = await waitMin();
  expect(observed).toBeGreaterThan(unobserved);
  await world.addCharge([{ id: 'C4', ...kmNorth(5) }]);
  expect(await waitMin()).toBe(observed);
});

test('a plan reads the same with and without compression', async () => {
  const ask = encoding =>
    driver.call('POST', '/routes/plan', {
      body: tripNorth(100, { departAt: '2030-01-01T00:00:00Z' }),
      headers: { 'Accept-Encoding': encoding },
    });
  const [plain, packed] = [await ask('identity'), await ask('br, gzip')];
  expect(
    [plain, packed].map(({ headers }) => headers.get('Content-Encoding')),
  ).toEqual([null, 'gzip']);
  expect(packed.body.options).toEqual(plain.body.options);
  expect(plain.body.options).toHaveLength(2);
});

test.each([
  [{ levelPct: 101 }, 'levelPct', 'from 0 to 100'],
  [{ targetPct: 20 }, 'targetPct', 'above the current level'],
  [
    { vehicle: { ...EV.vehicle, batteryKWh: 5 } },
    'vehicle.batteryKWh',
    'from 10 to 200',
  ],
  [{ origin: { lat: 127, lng: 37 } }, 'origin.lat', 'from -90 to 90'],
  [
    { via: [kmNorth(10), { lat: 127, lng: 37 }] },
    'via[1].lat',
    'from -90 to 90',
  ],
  [{ via: [{ lat: 37.7 }] }, 'via[0].lng', 'from -180 to 180'],
  [
    { via: [{ ...kmNorth(10), stayMin: 10_081 }] },
    'via[0].stayMin',
    'from 0 to 10080',
  ],
  [
    { via: [{ ...kmNorth(10), leavePct: 101 }] },
    'via[0].leavePct',
    'from 0 to 100',
  ],
  [{ via: Array(6).fill(kmNorth(10)) }, 'via', '5'],
  [{ via: [null] }, 'via[0]', 'via[0]'],
  [{ cruiseKmh: 140 }, 'cruiseKmh', 'from 80 to 130'],
  [{ departAt: '9999-12-31T23:00:00Z' }, 'departAt', '2020 to 2099'],
])('%j is refused with its field and range', async (more, field, range) => {
  expect(await plan(more)).toMatchObject({
    status: 400,
    body: { error: { field, message: expect.stringContaining(range) } },
  });
});

test('a plan with via points, and one with a via point that no road reaches, are as the API describes them', async () => {
  const returning = async via => {
    const reply = await plan({ ...EV, levelPct: 40, destination: CENTRE, via });
    holdToDescription('POST', '/routes/plan', reply);
    return reply.body;
  };
  const stay = { name: '펜션', ...kmNorth(100), stayMin: 900, leavePct: 70 };
  const { options } = await returning([stay, kmNorth(50)]);
  expect(options[0]).toMatchObject({
    section: 0,
    totalKm: 200,
    via: [
      { name: '펜션', atKm: 100, leaveLevelPct: 70 },
      { atKm: 150, stayMin: 0 },
    ],
  });
  expect(await returning([stay, { lat: 35, lng: 125 }])).toMatchObject({
    reason: 'viaOffRoad',
    unreachableVia: { index: 1, name: null },
  });
});

test('a worker that dies is replaced, and the plans that it held are still answered', async () => {
  const answers = Array.from({ length: 10 }, () =>
    api.service.planning.plan(tripNorth(100)),
  );
  await planningThreads.at(-1).terminate();
  for (const { options } of await Promise.all(answers))
    expect(options).toHaveLength(2);

  await planningThreads.at(-1).terminate();
  expect((await plan()).body.options).toHaveLength(2);
  expect(planningThreads).toHaveLength(3);
});

test('past capacity a plan is refused at once, and the service recovers', async () => {
  const accepted = Array.from({ length: 1 + WAITING_PER_WORKER }, () =>
    api.service.planning.plan(tripNorth(100)),
  );
  const refused = api.service.planning.plan(tripNorth(100));
  await expect(Promise.race([refused, ...accepted])).rejects.toMatchObject({
    status: 503,
    code: 'plannerBusy',
    retryAfterS: 1,
  });
  await Promise.all(accepted);
  expect((await plan()).status).toBe(200);
});

test('a guest who floods the planner gets only their own plans refused', async () => {
  const flooder = { address: '127.0.0.1', userId: 'flooder' };
  let isOver = false;
  let refusals = 0;
  async function flood() {
    while (!isOver)
      await api.service.planning.plan(tripNorth(100), flooder).catch(() => {
        refusals += 1;
        return nextTurn();
      });
  }
  const floods = Array.from({ length: 2 * WAITING_PER_WORKER }, flood);
  const replies = await Promise.all(Array.from({ length: 5 }, () => plan()));
  isOver = true;
  await Promise.all(floods);
  expect(refusals).toBeGreaterThan(0);
  expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(200));
});

describe('the map backdrop', () => {
  const box = { west: 126.9, south: 37.5, east: 127.1, north: 37.7 };

  test('has the roads and places in the box', async () => {
    await world.write(savePlaces, [
      { name: '가까운마을', kind: 'town', ...kmNorth(5) },
      { name: '먼마을', kind: 'town', ...kmNorth(50) },
    ]);
    expect((await driver.get('/map/backdrop', box)).body).toMatchObject({
      roads: { features: [{ properties: { class: 'primary' } }] },
      places: [{ name: '가까운마을' }],
    });
  });

  test('refuses a box that is inside out', async () => {
    expect(
      await driver.get('/map/backdrop', { ...box, east: 126 }),
    ).toMatchObject({ status: 400, body: { error: { field: 'east' } } });
  });
});
