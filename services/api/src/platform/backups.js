import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import {
  cp,
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
} from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import pg from 'pg';
import { SAMPLE_MARKER } from './config/settings.js';
import { lockDataDir } from './database/dataDirLock.js';
import { clusterIn } from './database/embeddedPool.js';
import { openStore } from './store.js';

const dumpIn = folder => path.join(folder, 'database.dump');

/** What DATA_DIR holds beside the database. With its marker, a sample world stays one. */
async function copyFiles({ graphFile }, from, to) {
  for (const name of [path.basename(graphFile), SAMPLE_MARKER])
    if (existsSync(path.join(from, name)))
      await cp(path.join(from, name), path.join(to, name));
}

async function flushFiles(folder) {
  for (const entry of await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (!entry.isFile()) continue;
    const file = await open(path.join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
}

/** Fills a folder beside `target` and then renames it, so that `target` is whole or absent. */
async function writeWhole(target, fill) {
  await mkdir(path.dirname(target), { recursive: true });
  const draft = await mkdtemp(`${target}.unfinished-`);
  try {
    await fill(draft);
    await flushFiles(draft);
    await rename(draft, target);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** The password goes by the environment, because any user of the machine can read a command line. */
async function runPostgresTool(tool, databaseUrl, args) {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, ['--dbname', url.href, ...args], {
    env,
  }).catch(cause => {
    const reason =
      cause.code === 'ENOENT' ? 'it is not installed' : cause.stderr.trim();
    throw new Error(`${tool} failed: ${reason}`, { cause });
  });
}

/** While this holds the embedded database's one connection, nothing writes to its files. */
const copyCluster = ({ db, settings }, folder) =>
  db.connection().execute(async connection => {
    await sql`CHECKPOINT`.execute(connection);
    await cp(clusterIn(settings.dataDir), clusterIn(folder), {
      recursive: true,
    });
  });

/** Writes the database and the road graph to a new folder. `db` is needed only when it is embedded. */
export async function backUp({ db, settings }, folder) {
  if (existsSync(folder))
    throw new Error(`${folder} exists. Name a new folder.`);
  await writeWhole(folder, async draft => {
    if (settings.databaseUrl)
      await runPostgresTool('pg_dump', settings.databaseUrl, [
        '--format=custom',
        '--file',
        dumpIn(draft),
      ]);
    else await copyCluster({ db, settings }, draft);
    await copyFiles(settings, settings.dataDir, draft);
  });
}

async function restoreCluster({ dataDir }, folder) {
  const unlock = lockDataDir(dataDir);
  try {
    if (existsSync(clusterIn(dataDir)))
      throw new Error(
        `${clusterIn(dataDir)} exists. Move it away, or set another DATA_DIR.`,
      );
    await writeWhole(clusterIn(dataDir), draft =>
      cp(clusterIn(folder), draft, { recursive: true }),
    );
  } finally {
    unlock();
  }
}

async function restoreDump({ databaseUrl }, folder) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query(`SELECT FROM pg_tables WHERE schemaname = 'public'`)
    .finally(() => client.end());
  if (rowCount > 0)
    throw new Error(
      'The database at DATABASE_URL has tables. Restore into a new, empty one.',
    );
  await runPostgresTool('pg_restore', databaseUrl, [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    dumpIn(folder),
  ]);
}

/** Restores a backup where there is no database yet. It never overwrites one. */
export async function restore(settings, folder) {
  const [needed, restoreDatabase, kind] = settings.databaseUrl
    ? [dumpIn(folder), restoreDump, 'a PostgreSQL server (DATABASE_URL is set)']
    : [
        clusterIn(folder),
        restoreCluster,
        'the embedded database (DATABASE_URL is not set)',
      ];
  if (!existsSync(needed))
    throw new Error(`${folder} is not a backup of ${kind}.`);
  await restoreDatabase(settings, folder);

  const store = await openStore(settings);
  // Phones hold cursors from after the backup was made, so new alerts must start above any of them.
  await sql`SELECT setval(pg_get_serial_sequence('alerts', 'id'), ${Date.now() * 1000}::bigint)`
    .execute(store.db)
    .finally(store.close);
  await copyFiles(settings, folder, settings.dataDir);
}
