import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { readGraph } from '#roads';
import { planRequestSchema, WON_PER_MINUTE } from '#rules';
import {
  generateChargeStations,
  generateFees,
} from '../../../../tests/support/chargers.js';
import { importRealData } from '../../../../tests/support/nationalData.js';
import { seededRandom } from '../../../../tests/support/random.js';
import { readStations } from '../../../../tests/support/readStations.js';
import {
  ELECTRIC_CAR,
  FUEL_CAR,
  KNOWN_TRIPS,
  PLUG_IN_CAR,
  randomTrips,
  SEOUL_CITY_HALL,
} from '../../../../tests/support/trips.js';
import { freshSettings } from '../../../../services/api/tests/support/freshSettings.js';
import { signIn } from '../../../../services/api/tests/support/httpClient.js';
import {
  runCommand,
  startServerProcess,
} from '../../../../services/api/tests/support/serverProcess.js';
import { readOpeningHours } from '../../src/stations/openingHours.js';
import { visitsOf } from '../support/agreement.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;

const JANUARY = '2027-01-20T10:00:00+09:00';
const MAY = '2027-05-20T10:00:00+09:00';

let fresh, graph, stations, importedAt;

beforeAll(async () => {
  fresh = await freshSettings({ embedded: true });
  symlinkSync(REAL_GRAPH_FILE, fresh.settings.graphFile);
  const tolls = ['gates.csv', 'private-fares-2026-10.csv'].map(name =>
    join(REAL_DATA_DIR, 'tolls', name),
  );
  expect(
    await runCommand(fresh.env, 'import', 'tolls', ...tolls),
  ).toMatchObject({ code: 0 });
  await importRealData(fresh.settings.dataDir, REAL_DATA_DIR);
  importedAt = Date.now();
  graph = await readGraph(REAL_GRAPH_FILE);
  stations = await readStations(fresh.settings);
});

afterAll(() => fresh.discard());

describe('from Seoul City Hall', () => {
  const origin = SEOUL_CITY_HALL;
  let server;
  beforeAll(async () => {
    server = await startServerProcess(fresh.env);
  });
  afterAll(() => server.stop());

  const plan = flags =>
    runCommand(fresh.env, 'plan', '--depart', MAY, ...flags.split(' '));
  const command = async (from, to) => {
    const flags =
      '--level 20 --target 80 --fuel gasoline --tank 50 --economy 12 --json';
    return JSON.parse(
      (await plan(`--from ${from} --to ${to} ${flags}`)).stdout,
    );
  };

  test.each(KNOWN_TRIPS)(
    'to %s, HTTP and the command give two options with real stations',
    async (name, lat, lng, km) => {
      const driver = await signIn(server.url);
      const { body } = await driver.post('/routes/plan', {
        origin,
        destination: { lat, lng },
        levelPct: 20,
        targetPct: 80,
        departAt: MAY,
        vehicle: FUEL_CAR,
      });
      expect(
        (await command(`${origin.lat},${origin.lng}`, `${lat},${lng}`)).options,
      ).toEqual(body.options);

      for (const { sample, options } of [body, await command('서울', name)]) {
        expect(sample).toBe(false);
        expect(options.map(({ kind }) => kind)).toEqual([
          'recommended',
          'highway',
        ]);
        expect(Math.abs(options[0].directKm / km - 1)).toBeLessThan(0.05);
        for (const { stopStationId, stop, unitPriceWon } of options)
          expect(
            stations.fuel.find(({ id }) => id === stopStationId),
          ).toMatchObject({
            name: stop.name,
            prices: { gasoline: unitPriceWon },
          });
      }
    },
  );

  const EV = '--battery 77 --efficiency 5 --connectors dcCombo';

  test('a full EV with no target gets a trip to Busan', async () => {
    const { stdout } = await plan(`--from 서울 --to 부산 --level 100 ${EV}`);
    expect(stdout).toMatch(/^Whole trip +[\d,]+ won, \d+ min, 1 stop/m);
    expect(stdout).toMatch(/Destination +10%$/m);
  });

  test('70% to 80% to Mokpo in May is one stop, which buys more than the amount', async () => {
    const { stdout } = await plan(
      `--from 서울 --to 목포 --level 70 --target 80 ${EV} --json`,
    );
    for (const { stopCount, amount, buyAmount } of JSON.parse(stdout).options) {
      expect([stopCount, amount]).toEqual([1, 7.7]);
      expect(buyAmount).toBeGreaterThan(20);
    }
  });

  test('a plan made at the 여산 rest area is as long as the rest of the trip that stops there', async () => {
    const driver = await signIn(server.url);
    const planFrom = async (start, more) =>
      (
        await driver.post('/routes/plan', {
          origin: start,
          destination: origin,
          levelPct: 50,
          targetPct: 80,
          departAt: MAY,
          vehicle: FUEL_CAR,
          ...more,
        })
      ).body.options[0];
    const restArea = stations.fuel.find(
      ({ name, isHighway }) => isHighway && /여산.*(상|천안|서울)/.test(name),
    );
    const whole = await planFrom(
      { lat: 35.8242, lng: 127.148 },
      { pick: { recommended: restArea.id } },
    );
    const rest = await planFrom({
      lat: restArea.lat + 0.0003,
      lng: restArea.lng,
    });
    expect(whole.picked).toBe(true);
    expect(rest.directKm).toBeCloseTo(whole.totalKm - whole.toStopKm, 0);
  });

  test('no road leads to Jeju', async () => {
    expect(await command('서울', '제주')).toMatchObject({
      options: [],
      reason: 'noRoad',
    });
  });
});

test('nine in ten spellings of the chargers’ hours are read, and they cover 99% of the stations', () => {
  const shareRead = texts =>
    texts.filter(readOpeningHours).length / texts.length;
  const texts = stations.charge.map(({ hoursText }) => hoursText);
  expect(shareRead([...new Set(texts)])).toBeGreaterThan(0.9);
  expect(shareRead(texts)).toBeGreaterThan(0.99);
});

/** The results of one of tripChecks.js for each request, among the real fuel stations and `charge`, all just confirmed. */
async function checkAll(name, requests, charge, rates = stations.rates) {
  const fresh = ({ speed, kw, connectors, restricted, status }) => ({
    speed,
    kw,
    connectors,
    restricted,
    status,
    statusAt: importedAt,
  });
  const pool = new Piscina({
    filename: new URL('tripChecks.js', import.meta.url).href,
    minThreads: 2,
    maxThreads: 2,
    workerData: {
      graphBuffer: graph.buffer,
      stations: {
        fuel: stations.fuel,
        charge: charge.map(station => ({
          ...station,
          chargers: station.chargers.map(fresh),
        })),
        rates,
        tolls: stations.tolls,
      },
      now: importedAt,
    },
  });
  const results = requests.map(request =>
    pool
      .run(planRequestSchema.validateSync(request), { name })
      .catch(({ message }) => {
        throw new Error(`${message}\n${JSON.stringify(request)}`);
      }),
  );
  return Promise.all(results).finally(() => pool.destroy());
}

/** The oracle reads no hours, so it is given the stations that never close. */
const neverClosing = charge =>
  charge
    .filter(({ hoursText }) => readOpeningHours(hoursText)?.always)
    .map(station => ({ ...station, hoursText: '24시간' }));

const CARS = [
  FUEL_CAR,
  { ...FUEL_CAR, powertrain: 'HEV', tankL: 42, kmPerL: 20 },
  { ...FUEL_CAR, fuelType: 'lpg', tankL: 60, kmPerL: 9 },
  PLUG_IN_CAR,
  ELECTRIC_CAR,
  { ...ELECTRIC_CAR, maxDcKw: 230 },
  { ...ELECTRIC_CAR, batteryKWh: 64, kmPerKWh: 4.5 },
  { ...ELECTRIC_CAR, batteryKWh: 35, kmPerKWh: 5.5, isLightCar: true },
];

/** All powertrains, levels from 5 to 100%, with a target and without, in January and in May. */
function randomRequests(
  count,
  { seed, cars = CARS, highestPct = 100, ...lengths },
) {
  const random = seededRandom(seed);
  return randomTrips(REAL_DATA_DIR, count, { seed, ...lengths }).map(trip => {
    const levelPct = Math.round(random.between(5, highestPct));
    const vehicle = random.oneOf(cars);
    const targets = [50, 80, 100].filter(pct => pct > levelPct);
    return {
      ...trip,
      vehicle,
      levelPct,
      targetPct: random.chance(0.5) ? random.oneOf(targets) : undefined,
      prefer: random.oneOf(['cheapest', 'balanced', 'balanced', 'quickest']),
      filters: vehicle.powertrain === 'EV' ? { speed: 'fast' } : {},
      departAt: random.oneOf([JANUARY, MAY]),
    };
  });
}

const report = figures =>
  process.stdout.write(`${JSON.stringify(figures, null, 2)}\n`);

test('on 100 random trips, a single stop equals brute force over the plain Dijkstra', async () => {
  // The real chargers are a twentieth of the country's, and nearly all fast.
  const generated = generateChargeStations(graph, REAL_DATA_DIR, {
    stations: 15_000,
    chargers: 78_000,
  });
  const requests = randomRequests(100, { seed: 200, highestPct: 45 }).map(
    (request, at) => ({
      ...request,
      targetPct: 80,
      filters: at % 2 ? request.filters : {},
    }),
  );
  const compared = await checkAll(
    'compareSingleStop',
    requests,
    neverClosing([...stations.charge, ...generated]),
    [...stations.rates, ...generateFees()],
  );
  expect(compared.filter(count => count === 2).length).toBeGreaterThan(60);
});

test('on 40 long trips, the total is within 1% of a search that routes every pair of stops', async () => {
  const requests = randomRequests(40, {
    seed: 40,
    cars: CARS.filter(car => car !== PLUG_IN_CAR && car.powertrain !== 'HEV'),
    minKm: 280,
    highestPct: 60,
  });
  const results = (
    await checkAll('compareTotal', requests, neverClosing(stations.charge))
  ).filter(Boolean);
  const mostExcess = Math.max(...results.map(({ excess }) => excess));
  report({
    trips: results.length,
    equal: results.filter(({ excess }) => excess < 1e-4).length,
    mostExcess,
  });
  expect(
    results.filter(({ stopCount }) => stopCount > 1).length,
  ).toBeGreaterThan(15);
  expect(Math.min(...results.map(({ excess }) => excess))).toBeGreaterThan(
    -1e-4,
  );
  expect(mostExcess).toBeLessThan(0.01);
});

describe('on 1,000 random trips, which visit no site twice, never turn back and announce a broken reserve', () => {
  let requests, plans, options;
  beforeAll(async () => {
    requests = randomRequests(1000, { seed: 1000 });
    plans = await checkAll('drivePlan', requests, stations.charge);
    options = plans.flatMap((plan, at) =>
      plan.options.map(option => ({ ...option, request: requests[at] })),
    );
  });

  test('nearly all can be finished, and at most 2% stop twice within 30 km', () => {
    const stopsTwice = option =>
      option.furtherStops.some(
        ({ atKm }, at) =>
          atKm - (option.furtherStops[at - 1]?.atKm ?? option.toStopKm) < 30,
      );
    const figures = {
      planned: plans.filter(plan => plan.options.length > 0).length,
      options: options.length,
      withSeveralStops: options.filter(option => option.stopCount > 1).length,
      withCloseStops: options.filter(stopsTwice).length,
      belowReserve: options.filter(option => !option.keepsReserve).length,
      unfinished: options.filter(option => !option.canFinish).length,
    };
    report(figures);
    expect(figures.planned).toBeGreaterThan(970);
    expect(figures.withSeveralStops).toBeGreaterThan(200);
    expect(figures.unfinished).toBeLessThan(10);
    expect(figures.withCloseStops).toBeLessThanOrEqual(0.02 * options.length);
  });

  test('no January EV plan runs flat with a fifth less range, as many May ones would', () => {
    const runningFlat = month =>
      options.filter(
        ({ request, canFinish, lowestColdPct }) =>
          request.vehicle.powertrain === 'EV' &&
          request.departAt === month &&
          canFinish &&
          lowestColdPct <= 0,
      );
    expect(runningFlat(JANUARY)).toEqual([]);
    expect(runningFlat(MAY).length).toBeGreaterThan(50);
  });

  test('no suggested option loses to the other once tolls and time are counted', () => {
    const contested = plans.filter(
      plan =>
        !plan.sameOptions &&
        plan.options.filter(option => option.tripWon !== null).length === 2,
    );
    for (const { options: pair, suggested, prefer } of contested) {
      const totalOf = ({ comparedWon, tripMin }) =>
        comparedWon + WON_PER_MINUTE[prefer] * tripMin;
      const [best, other] =
        pair[0].kind === suggested ? pair : pair.toReversed();
      // Minutes are shown to a tenth.
      expect(totalOf(best)).toBeLessThanOrEqual(
        totalOf(other) + 0.1 * WON_PER_MINUTE[prefer],
      );
    }
    const stops = plans
      .slice(0, 200)
      .flatMap(plan => plan.options.flatMap(visitsOf));
    report({
      stopsOn200Trips: stops.length,
      payingAnExtraToll: stops.filter(stop => stop.extraTollWon > 0).length,
      contested: contested.length,
      highwaySuggested: contested.filter(plan => plan.suggested === 'highway')
        .length,
    });
    expect(
      stops.filter(stop => stop.staysOnHighway && stop.extraTollWon > 0),
    ).toEqual([]);
    expect(new Set(contested.map(plan => plan.suggested)).size).toBe(2);
  });
});
