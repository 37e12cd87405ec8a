import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { asciiMap } from '../../../packages/roads/tests/support/asciiMap.js';
import { toPbf } from '../../../packages/roads/tests/support/pbfWriter.js';
import { runCommand } from './support/serverProcess.js';
import { FUEL_CAR, worldOf } from './support/smallWorld.js';
import { startTestService } from './support/testService.js';

const DRAWING = `
  a   S    b
      c`;
const straight = asciiMap(DRAWING, { aSb: 'primary' }, { cellMetres: 1000 });
const winding = asciiMap(DRAWING, { aScb: 'primary' }, { cellMetres: 1000 });

let api, driver;
beforeAll(async () => {
  api = await startTestService();
  driver = await api.guest();
  await worldOf(api.service).addFuel([{ id: 'F1', ...straight.at('S') }]);
});
afterAll(() => api.close());

async function importRoads(bytes, times = 1, ...flags) {
  const file = join(api.service.settings.dataDir, 'korea.osm.pbf');
  await writeFile(file, bytes);
  return runCommand(
    api.env,
    'import',
    'roads',
    ...Array(times).fill(file),
    ...flags,
  );
}

async function directKm() {
  const trip = {
    origin: straight.at('a'),
    destination: straight.at('b'),
    levelPct: 20,
    targetPct: 80,
    vehicle: FUEL_CAR,
  };
  return (await driver.post('/routes/plan', trip)).body.options[0].directKm;
}

test('an import shows its progress, and the running server plans on the new roads at once', async () => {
  const { code, stdout, stderr } = await importRoads(toPbf(straight.osm));
  expect({ code, stdout, stderr }).toEqual({
    code: 0,
    stdout: expect.stringContaining('km of road: 9'),
    stderr: expect.stringContaining('Preparing fast searches: 100%'),
  });
  expect(await directKm()).toBeCloseTo(9, 1);

  await importRoads(toPbf(winding.osm));
  expect(await directKm()).toBeCloseTo(10.1, 1);
});

test('a bad file is refused by name and cause, and leaves the earlier roads', async () => {
  const { dataDir, graphFile } = api.service.settings;
  const pbf = toPbf(straight.osm);
  await importRoads(toPbf(winding.osm));
  const before = await readFile(graphFile);

  for (const [bytes, times, message] of [
    [pbf.subarray(0, -10), 1, 'korea.osm.pbf is cut off'],
    ['id,lat,lng', 1, 'korea.osm.pbf is not an OpenStreetMap extract'],
    [pbf, 2, 'Give one .osm.pbf file'],
  ]) {
    expect(await importRoads(bytes, times)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`evfuel: ${message}`),
    });
  }
  expect(before.equals(await readFile(graphFile))).toBe(true);
  expect(await directKm()).toBeCloseTo(10.1, 1);
  expect(await readdir(join(dataDir, 'importing'))).toEqual([]);
});

test('roads that strand the stations, or are far fewer, need --replace', async () => {
  const roadsOf = (ways, cellMetres) =>
    toPbf(asciiMap(DRAWING, ways, { cellMetres }).osm);
  const elsewhere = roadsOf({ bc: 'primary' }, 9000);
  for (const [bytes, loss] of [
    [elsewhere, 'miss about 100% of the stations'],
    [roadsOf({ aS: 'primary' }, 1000), 'are 4 km long, and those in use 10 km'],
  ])
    expect(await importRoads(bytes)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(`${loss}.* Use --replace`),
    });
  expect(await directKm()).toBeCloseTo(10.1, 1);

  expect((await importRoads(elsewhere, 1, '--replace')).code).toBe(0);
  expect(api.service.planning.graph.summary.km).toBeGreaterThan(20);
});
