// A DATA_DIR at national size: the real roads, fuel prices, places and chargers, with generated
// chargers up to the country's count. It is built once and kept until what made it changes.
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { confirmChargers, saveChargers } from '#api/features/chargers/index.js';
import { saveFees } from '#api/features/fees/index.js';
import { readSettings } from '#api/platform/config/settings.js';
import { openStore } from '#api/platform/store.js';
import { readGraph } from '#roads';
import { koreanDate } from '#rules';
import { fingerprint } from '#stand-in/fingerprint.js';
import { NATIONAL_ROADS } from '../../scripts/dataFolder.js';
import { ROOT } from '../../scripts/run.js';
import { runCommand } from '../../services/api/tests/support/serverProcess.js';
import {
  generateChargeStations,
  generateFees,
  NATIONAL_SIZE,
} from './chargers.js';

const CACHE = join(ROOT, '.cache', 'bench');
const FUEL_DAY = 'fuel/20240220';

const remove = folder => rmSync(folder, { recursive: true, force: true });

// A benchmark never touches the database that the environment names, and is not held to a driver's rate.
const envFor = dataDir => ({
  DATA_DIR: dataDir,
  DATABASE_URL: '',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
  CALLS_PER_MINUTE: '1000000',
});

/** The folder that `build(folder)` fills. It replaces those of the same name with other keys. */
async function cached(name, key, build) {
  const folder = join(CACHE, `${name}-${key}`);
  if (existsSync(folder)) return folder;
  console.error(
    `Building the benchmarks' ${name} in ${CACHE}. This is done once and takes minutes.`,
  );
  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(join(CACHE, 'draft-'));
  try {
    await build(draft);
    if (existsSync(folder)) return folder;
    for (const old of readdirSync(CACHE))
      if (old.startsWith(`${name}-`)) remove(join(CACHE, old));
    renameSync(draft, folder);
  } finally {
    remove(draft);
  }
  return folder;
}

async function importInto(dataDir, ...args) {
  const { code, stderr } = await runCommand(envFor(dataDir), 'import', ...args);
  if (code !== 0) throw new Error(`evfuel import ${args[0]} failed: ${stderr}`);
}

/** Imports the real heights, places, fuel stations and chargers of a real-data folder, as of now. With a `graphFile`, stations are placed by address too. */
export async function importRealData(dataDir, folder, graphFile) {
  const filesIn = part =>
    readdirSync(join(folder, part)).map(name => join(folder, part, name));
  const positions = filesIn('fuel').filter(file => file.endsWith('.csv'));
  const chargers = filesIn('chargers').filter(file =>
    /getChargerInfo.*\.csv$/.test(file),
  );
  await importInto(dataDir, 'heights', ...filesIn('heights'));
  await importInto(dataDir, 'places', ...filesIn('places'));
  await importInto(dataDir, 'addresses', ...filesIn('addresses'));
  await importInto(dataDir, 'rest-areas', ...filesIn('rest-areas'));
  await importInto(dataDir, 'fuel-positions', ...positions);
  await importInto(dataDir, 'chargers', ...chargers, '--as-of', 'now');
  // Fuel comes last, so that positions are estimated once.
  const link = readSettings(envFor(dataDir)).graphFile;
  if (graphFile) symlinkSync(graphFile, link);
  await importInto(dataDir, 'fuel', ...filesIn(FUEL_DAY), '--as-of', 'now');
  if (graphFile) rmSync(link);
}

async function commitTo(dataDir, write) {
  const store = await openStore(readSettings(envFor(dataDir)));
  await store.changes
    .commit(trx => write(trx, { asOf: new Date() }))
    .finally(store.close);
}

/** The national graph file. REAL_GRAPH_FILE names one that is already built. */
export async function nationalGraphFile(folder) {
  if (process.env.REAL_GRAPH_FILE) return process.env.REAL_GRAPH_FILE;
  const built = await cached(
    'roads',
    fingerprint(ROOT, ['packages/roads/src', join(folder, NATIONAL_ROADS)]),
    dataDir => importInto(dataDir, 'roads', join(folder, NATIONAL_ROADS)),
  );
  return join(built, 'roads.graph');
}

async function buildDatabase(dataDir, folder, graphFile) {
  await importRealData(dataDir, folder, graphFile);
  const graph = await readGraph(graphFile);
  await commitTo(dataDir, async (trx, options) => {
    const real = await trx
      .selectFrom('chargers')
      .select('stationId')
      .where('removed', '=', false)
      .execute();
    const size = {
      stations:
        NATIONAL_SIZE.stations -
        new Set(real.map(({ stationId }) => stationId)).size,
      chargers: NATIONAL_SIZE.chargers - real.length,
    };
    await saveChargers(trx, generateChargeStations(graph, folder, size), {
      ...options,
      synced: true,
    });
    await saveFees(trx, generateFees(), options);
    // As under a running sync, one confirmation then keeps every status fresh.
    await trx
      .updateTable('chargers')
      .set({ synced: true })
      .where('synced', '=', false)
      .execute();
  });
}

/**
 * A private copy of the national DATA_DIR: `{ env, settings, discard }`. Its charger statuses are
 * confirmed now, so they count for 30 minutes.
 */
export async function copyNationalData(folder) {
  const graphFile = await nationalGraphFile(folder);
  const sources = [
    'database/migrations',
    'tests/support/chargers.js',
    join(folder, FUEL_DAY),
  ];
  const key = `${fingerprint(ROOT, sources)}-${koreanDate(Date.now())}`;
  const template = await cached('database', key, dataDir =>
    buildDatabase(dataDir, folder, graphFile),
  );

  const env = envFor(mkdtempSync(join(tmpdir(), 'evfuel-bench-')));
  const settings = readSettings(env);
  const discard = () => remove(env.DATA_DIR);
  process.on('exit', discard);
  cpSync(template, env.DATA_DIR, { recursive: true });
  cpSync(graphFile, settings.graphFile);
  await commitTo(env.DATA_DIR, confirmChargers);
  return { env, settings, discard };
}
