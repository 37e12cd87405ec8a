import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { readHeights } from '#api/features/heights/index.js';
import { importHeights } from '#api/features/heights/importer.js';
import { read } from '#api/features/heights/reader.js';
import { emptyReport, reportIn } from '#api/importing/report.js';
import { heightAt, writeGraph } from '#roads';
import { asciiMap } from '../../../packages/roads/tests/support/asciiMap.js';
import { ELECTRIC_CAR } from '../../../tests/support/trips.js';
import { setUpFiles } from './support/importing.js';
import { runCommand } from './support/serverProcess.js';
import { worldOf } from './support/smallWorld.js';
import { startTestService } from './support/testService.js';

const ground = (lat, lng) => 300 * (lat - 36) + 600 * (lng - 127);

/** The bytes of an SRTM tile. */
function hgt(south, west, { seconds = 3, metresAt = ground } = {}) {
  const steps = 3600 / seconds;
  const samples = new Int16Array((steps + 1) ** 2);
  for (let row = 0, at = 0; row <= steps; row++)
    for (let column = 0; column <= steps; column++)
      samples[at++] =
        metresAt(south + 1 - row / steps, west + column / steps) + 0.5;
  return Buffer.from(samples.buffer).swap16();
}

const { folder } = setUpFiles();
function file(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return { name, path: join(folder, name) };
}

/** 30 km eastward, which climbs 200 m. */
const uphill = asciiMap('a  b', { ab: 'primary' }, { cellMetres: 10_000 });

let api;
beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) => writeGraph(graphFile, uphill.graph),
  });
});
afterAll(() => api.close());

async function importTiles(files, { replace } = {}) {
  const report = emptyReport('heights');
  const data = await read(files, { report, progress() {} });
  await api.service.changes.commit(trx =>
    importHeights(trx, data, { replace, report }),
  );
  return reportIn(report, 'en');
}

async function storedAt(...points) {
  const heights = await readHeights(api.service.db);
  return points.map(point => Math.round(heightAt(heights, ...point)));
}

const WEST = hgt(36, 127);

async function planUphill() {
  const { notes, options } = await api.service.planning.plan({
    origin: uphill.at('a'),
    destination: uphill.at('b'),
    levelPct: 80,
    vehicle: ELECTRIC_CAR,
  });
  return {
    isFlat: [...notes, ...(options[0].notes ?? [])].some(
      ({ code }) => code === 'noHeights',
    ),
    arrivePct: options[0].levels.at(-1).pct,
  };
}

test('the command gives a running server its heights, and a further tile of the finer spacing adds to them', async () => {
  const flat = await planUphill();
  const { path } = file('N36E127.hgt.gz', gzipSync(WEST, { level: 1 }));
  expect(await runCommand(api.env, 'import', 'heights', path)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('tiles: 1'),
  });
  const hilly = await planUphill();
  expect([flat.isFlat, hilly.isFlat]).toEqual([true, false]);
  expect(flat.arrivePct - hilly.arrivePct).toBeGreaterThan(1);

  const fine = file('n36e128.SRTMGL1.hgt', hgt(36, 128, { seconds: 1 }));
  expect((await importTiles([fine])).counts).toEqual({
    tiles: 1,
    'tiles stored in all': 2,
  });
  expect(await storedAt([36.1, 127.2], [36.9, 128.5], [37.5, 127.5])).toEqual([
    150, 1170, 0,
  ]);
});

test('voids are filled from the ground around them, and the sea has no depth', async () => {
  const metresAt = (lat, lng) => {
    if (Math.hypot(lat - 36.5, lng - 127.5) < 0.02) return -32768.6;
    return lat < 36.1 ? -80 : ground(lat, lng);
  };
  await importTiles([file('N36E127.hgt', hgt(36, 127, { metresAt }))], {
    replace: true,
  });
  const [inVoid, atSea, dropped] = await storedAt(
    [36.5, 127.5],
    [36.05, 127.5],
    [36.5, 128.5],
  );
  expect(Math.abs(inVoid - 450)).toBeLessThan(10);
  expect([atSea, dropped]).toEqual([0, 0]);
});

describe('a bad tile', () => {
  const EAST = hgt(36, 128);
  beforeAll(() => importTiles([file('N36E127.hgt', WEST)], { replace: true }));

  test.each([
    ['N37E127.hgt', 'is cut off', WEST.subarray(0, -2)],
    [
      'N37E127.hgt.gz',
      'is cut off or damaged',
      gzipSync(WEST, { level: 1 }).subarray(0, -100),
    ],
    [
      'N37E127.hgt.gz',
      'is not an SRTM tile',
      gzipSync(Buffer.alloc(27e6), { level: 1 }),
    ],
    ['N37E127.hgt', 'is empty', ''],
    ['N37E127.hgt.zip', 'is a zip archive', 'PK\x03\x04'],
    ['N37E127.hgt', 'holds no heights', Buffer.from(WEST).swap16()],
    [
      'N37E127.hgt',
      'holds no heights',
      Buffer.alloc(WEST.length, '8000', 'hex'),
    ],
    ['korea.hgt', 'is misnamed', WEST],
    ['N37W127.hgt', 'is misnamed, or lies outside Korea', WEST],
    [
      'N37E127.hgt',
      'seems misnamed: its edges do not meet those of N36E127',
      WEST,
    ],
  ])(
    '%s that %s is refused, with the good one beside it',
    async (name, cause, bytes) => {
      await expect(
        importTiles([file('N36E128.hgt', EAST), file(name, bytes)]),
      ).rejects.toThrow(`${name} ${cause}`);
      expect(await storedAt([36.5, 127.5], [36.5, 128.5])).toEqual([450, 0]);
    },
  );
});

test('the report names the tiles that stations still lack', async () => {
  await worldOf(api.service).addFuel([
    { id: 'F1', lat: 36.5, lng: 127.5 },
    { id: 'F2', lat: 35.2, lng: 129.1 },
  ]);
  const { notes } = await importTiles([file('N36E127.hgt', WEST)]);
  expect(notes).toEqual([expect.stringMatching(/import them: N35E129$/)]);
});
