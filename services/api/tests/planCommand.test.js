import { existsSync } from 'node:fs';
import path from 'node:path';
import { savePlaces } from '#api/features/places/index.js';
import { openStore } from '#api/platform/store.js';
import { freshSettings } from './support/freshSettings.js';
import { runCommand, startServerProcess } from './support/serverProcess.js';
import {
  CENTRE,
  kmNorth,
  worldOf,
  writeNorthRoad,
} from './support/smallWorld.js';

const FUEL = '--fuel gasoline --tank 50 --economy 12';
const BATTERY = '--battery 60 --efficiency 5';
const ENDS = `--from ${CENTRE.lat},${CENTRE.lng} --to 북녘 --depart 2027-05-20T10:00+09:00`;
const TRIP = `${ENDS} --level 20 --target 80`;

let fresh;
const plan = (flags, env = fresh.env) =>
  runCommand(env, 'plan', ...flags.split(' '));

beforeAll(async () => {
  fresh = await freshSettings();
  const store = await openStore(fresh.settings);
  const world = worldOf(store);
  await world.addFuel([
    {
      id: 'F1',
      name: '길가 주유소',
      ...kmNorth(50),
      prices: { gasoline: 1600 },
    },
  ]);
  await world.addCharge([{ id: 'C1', ...kmNorth(20) }]);
  await world.write(savePlaces, [
    { name: '북녘시', kind: 'city', ...kmNorth(100) },
  ]);
  await store.close();
});

afterAll(() => fresh.discard());

test('with stations but no roads, it says what to import and does not use the sample world', async () => {
  expect(await plan(`${TRIP} ${FUEL}`)).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('evfuel import roads'),
  });
});

test('with no server, it prints a table from the imported data', async () => {
  await writeNorthRoad(fresh.settings);
  const { code, stdout } = await plan(`${TRIP} ${FUEL}`);
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /to 북녘시.*\n\n +Recommended +Highway-first\nStop +길가 주유소 +길가 주유소\n/,
  );
  expect(stdout).toMatch(/^Cost +48,000 won +48,000 won$/m);
  expect(stdout).not.toContain('Sample');
});

test('with no server, a fuel car can be sent to a charging station by name', async () => {
  const { stdout } = await plan(`${TRIP} ${FUEL} --to C1충전소`);
  expect(stdout).toMatch(/to C1 충전소/);
});

describe('with a server running', () => {
  let server;
  beforeAll(async () => {
    server = await startServerProcess(fresh.env);
  });
  afterAll(() => server.stop());

  test('--json gives the reply for an EV, at fast chargers by default', async () => {
    const { options } = JSON.parse(
      (await plan(`${TRIP} ${BATTERY} --card ministry --json`)).stdout,
    );
    expect(options[0]).toMatchObject({
      stopStationId: 'C1',
      amount: 36,
      need: { speed: 'fast' },
    });
  });

  test('the flags of both make a plug-in hybrid', async () => {
    const { stdout } = await plan(
      `${TRIP} ${FUEL} ${BATTERY} --battery-level 50`,
    );
    expect(stdout).toMatch(/^ +fuel +길가 주유소 +48,000 won/m);
    expect(stdout).toMatch(/^ +charge +C1 충전소 .* better$/m);
  });

  test('with no target it prints the whole trip, under the flags that shape it', async () => {
    const { stdout } = await plan(
      `${ENDS} ${BATTERY} --level 40 --prefer quickest --reserve 15 --arrive 30 --range 72 --min-kw 50 --home-price 200 --light-car`,
    );
    // Ordinary roads take 0.9 of the usual, so the range is 240 km: 40% less 100 km leaves -1.7%, so arriving with 30% takes 31.7% of 60 kWh.
    expect(stdout).toMatch(/^ +10:\d\d +20 km +C1 충전소 +32% to 63% +19 kWh/m);
    expect(stdout).toMatch(/ 100 km +Destination +30%$/m);
    expect(stdout).toContain('Range is taken as 72% of the usual.');
    expect(stdout).toContain('Charging at home costs 40 won/km.');
  });

  test('a return trip lists the stay, and what is charged there', async () => {
    const { stdout } = await plan(
      `${ENDS} --to 북녘,stay=600,leave=70 --return --via ${kmNorth(60).lat},${CENTRE.lng} ${BATTERY} --level 50 --cruise 120 --fast-charge 18 --avoid-tolls`,
    );
    expect(stdout).toMatch(/^ +11:12 +60 km +[\d.,]+ +32%$/m);
    expect(stdout).toMatch(
      /^ +12:00 +100 km +북녘시 +20% to 70% +not in the cost +stay 600 min, until 22:00$/m,
    );
    expect(stdout).toMatch(/^ +00:00 +200 km +Destination +40%$/m);
  });

  test('a full car that needs no stop is told so', async () => {
    const { stdout } = await plan(`${ENDS} ${FUEL} --level 100`);
    expect(stdout).toMatch(/^Stop +none is needed/m);
    expect(stdout).toMatch(/Destination +83%$/m);
  });

  test('with no eligible stop it lists the nearest', async () => {
    const { stdout } = await plan(`${TRIP} ${FUEL} --level 0`);
    expect(stdout).toMatch(
      /Not enough range for any station on this route.*\n.*\n +길가 주유소 +F1 +50 km by road .* out of reach/,
    );
  });

  test('an unknown place is named', async () => {
    expect(await plan(`${TRIP} ${FUEL} --to 없는곳`)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No place is called "없는곳"'),
    });
  });
});

test.each([
  [`${FUEL} --tank 10`, '--tank: Must be a number from 20 to 150'],
  [
    '--tank 50 --economy 12',
    '--fuel: Must be one of gasoline, premium, diesel, lpg',
  ],
  [`${BATTERY} --connectors usb`, '--connectors: Must be one of'],
  [`${FUEL} --reserve 60`, '--reserve: Must be a number from 0 to 50'],
  [
    `${FUEL} --via 원주,stay=99999`,
    '--via 원주,stay=99999: stay: Must be a number from 0 to 10080',
  ],
  [
    `${FUEL} --to 북녘,leave=101 --return`,
    '--to: leave: Must be a number from 0 to 100',
  ],
  [`${FUEL} --to 북녘,stay=60`, 'goes with --via, or with --to and --return'],
  [
    `${FUEL} --depart 9999-01-01T00:00Z`,
    '--depart: Must be in a year from 2020 to 2099',
  ],
  [`${FUEL} --from 127,37`, '--from: Must be a number from -90 to 90'],
])('%s is refused by the name of its flag', async (flags, message) => {
  expect(await plan(`${TRIP} ${flags}`)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

test('with nothing imported, it plans on the sample world and says so', async () => {
  const dataDir = path.join(fresh.env.DATA_DIR, 'unused');
  const { stdout } = await plan(
    `--from 서울 --to 부산 --level 20 --target 80 ${FUEL}`,
    { DATA_DIR: dataDir, DATABASE_URL: '' },
  );
  expect(stdout).toMatch(/^Sample data: .*Recommended +Highway-first/s);
  expect(existsSync(dataDir)).toBe(false);
}, 300_000);
