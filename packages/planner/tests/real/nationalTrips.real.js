import { symlinkSync } from 'node:fs';
import { Piscina } from 'piscina';
import { readGraph } from '#roads';
import { planRequestSchema } from '#rules';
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

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;

let fresh, stations, importedAt;

beforeAll(async () => {
  fresh = await freshSettings({ embedded: true });
  symlinkSync(REAL_GRAPH_FILE, fresh.settings.graphFile);
  await importRealData(fresh.settings.dataDir, REAL_DATA_DIR);
  importedAt = Date.now();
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

  const command = async (from, to) => {
    const flags =
      '--level 20 --target 80 --fuel gasoline --tank 50 --economy 12 --json'.split(
        ' ',
      );
    return JSON.parse(
      (
        await runCommand(
          fresh.env,
          'plan',
          '--from',
          from,
          '--to',
          to,
          ...flags,
        )
      ).stdout,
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

test('on 200 random trips, the planner equals brute force over the plain Dijkstra', async () => {
  const graph = await readGraph(REAL_GRAPH_FILE);
  // The real chargers are a twentieth of the country's, and nearly all fast.
  const generated = generateChargeStations(graph, REAL_DATA_DIR, {
    stations: 15_000,
    chargers: 78_000,
  });
  const charge = [...stations.charge, ...generated].map(station => ({
    ...station,
    chargers: station.chargers.map(
      ({ speed, kw, connectors, restricted, status }) => ({
        speed,
        kw,
        connectors,
        restricted,
        status,
        statusAt: importedAt,
      }),
    ),
  }));
  const pool = new Piscina({
    filename: new URL('compareTrip.js', import.meta.url).href,
    minThreads: 2,
    maxThreads: 2,
    workerData: {
      graphBuffer: graph.buffer,
      stations: {
        fuel: stations.fuel,
        charge,
        rates: [...stations.rates, ...generateFees()],
      },
      now: importedAt,
    },
  });

  const random = seededRandom(200);
  const requests = randomTrips(REAL_DATA_DIR, 200, { seed: 200 }).map(trip =>
    planRequestSchema.validateSync({
      ...trip,
      vehicle: random.oneOf([
        FUEL_CAR,
        FUEL_CAR,
        ELECTRIC_CAR,
        ELECTRIC_CAR,
        PLUG_IN_CAR,
      ]),
      levelPct: random.oneOf([5, 20, 40]),
      targetPct: random.oneOf([50, 80, 100]),
      filters: random.oneOf([{}, { speed: 'fast' }]),
      departAt: random.oneOf([
        '2026-07-31T13:00:00+09:00',
        '2026-08-01T21:30:00+09:00',
      ]),
    }),
  );
  const compared = requests.map(request =>
    pool.run(request).catch(({ message }) => {
      throw new Error(`${message}\n${JSON.stringify(request)}`);
    }),
  );
  const options = (
    await Promise.all(compared).finally(() => pool.destroy())
  ).flat();

  expect(options.length).toBeGreaterThan(380);
  expect(
    options.filter(option => option.furtherStops.length > 0).length,
  ).toBeGreaterThan(50);
  expect(
    options.filter(option => option.staysOnHighway).length,
  ).toBeGreaterThan(50);
});
