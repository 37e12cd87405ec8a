import { createHash, randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { readSettings } from '#api/platform/config/settings.js';
import { readMigrations } from '#api/platform/database/migrate.js';
import { openStore } from '#api/platform/store.js';

const PGLITE_PACKAGE = new URL(
  '../../../../node_modules/@electric-sql/pglite/package.json',
  import.meta.url,
);

const scratchFolder = () => mkdtempSync(path.join(os.tmpdir(), 'evfuel-test-'));
const remove = folder => rmSync(folder, { recursive: true, force: true });

/** An empty, migrated cluster. Making one takes seconds, so it is kept until a migration changes. */
async function templateCluster() {
  const key = createHash('sha256')
    .update(JSON.stringify(readMigrations()))
    .update(readFileSync(PGLITE_PACKAGE))
    .digest('hex')
    .slice(0, 16);
  const template = path.join(
    os.tmpdir(),
    `evfuel-template-${os.userInfo().username}-${key}`,
  );
  if (existsSync(template)) return template;

  const dataDir = scratchFolder();
  await (await openStore(readSettings({ DATA_DIR: dataDir }))).close();
  try {
    renameSync(path.join(dataDir, 'database'), template);
  } catch (error) {
    // Another test file made it first.
    if (!existsSync(template)) throw error;
  }
  remove(dataDir);
  return template;
}

async function onTestServer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty database: embedded, or a new one on the server at TEST_DATABASE_URL.
 * `env` gives a child process the same settings, and `discard()` removes everything. A `bare`
 * DATA_DIR has no embedded database yet.
 */
export async function freshSettings({
  embedded = !process.env.TEST_DATABASE_URL,
  bare = false,
} = {}) {
  const env = {
    DATA_DIR: scratchFolder(),
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: '',
  };
  const name = `evfuel_${randomUUID().replaceAll('-', '')}`;
  if (embedded) {
    const cluster = path.join(env.DATA_DIR, 'database');
    if (!bare) cpSync(await templateCluster(), cluster, { recursive: true });
  } else {
    await onTestServer(`CREATE DATABASE ${name}`);
    env.DATABASE_URL = new URL(name, process.env.TEST_DATABASE_URL).href;
  }

  async function discard() {
    if (!embedded) await onTestServer(`DROP DATABASE ${name} WITH (FORCE)`);
    remove(env.DATA_DIR);
  }
  return { settings: readSettings(env), env, discard };
}
