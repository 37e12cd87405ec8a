import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

/** A file by this name marks a DATA_DIR as the sample world's, whichever command opens it. */
export const SAMPLE_MARKER = 'sample-world';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function wholeNumber(env, name, { fallback, min, max }) {
  if (!env[name]) return fallback;
  const value = /^\d+$/.test(env[name]) ? Number(env[name]) : NaN;
  if (value >= min && value <= max) return value;
  throw new Error(
    `${name} must be a whole number from ${min} to ${max}, not "${env[name]}".`,
  );
}

function logLevel({ LOG_LEVEL }) {
  if (!LOG_LEVEL) return 'info';
  if (LOG_LEVELS.includes(LOG_LEVEL)) return LOG_LEVEL;
  throw new Error(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
}

function databaseUrl({ DATABASE_URL }) {
  if (!DATABASE_URL) return null;
  if (/^postgres(ql)?:\/\//.test(DATABASE_URL)) return DATABASE_URL;
  throw new Error('DATABASE_URL must start with postgres://.');
}

function importToken({ IMPORT_TOKEN }) {
  if (!IMPORT_TOKEN) return null;
  if (/^\S{24,}$/.test(IMPORT_TOKEN)) return IMPORT_TOKEN;
  throw new Error(
    'IMPORT_TOKEN must be 24 characters or more, with no spaces.',
  );
}

/** The service's settings. Every one has a default, so an empty environment runs. */
export function readSettings(env = process.env) {
  const dataDir = path.resolve(env.DATA_DIR || 'data');
  return {
    port: wholeNumber(env, 'PORT', { fallback: 3000, min: 0, max: 65535 }),
    host: env.HOST || '127.0.0.1',
    dataDir,
    graphFile: path.join(dataDir, 'roads.graph'),
    databaseUrl: databaseUrl(env),
    logLevel: logLevel(env),
    importToken: importToken(env),
    proxyHops: wholeNumber(env, 'PROXY_HOPS', { fallback: 0, min: 0, max: 8 }),
    callsPerMinute: wholeNumber(env, 'CALLS_PER_MINUTE', {
      fallback: 1200,
      min: 1,
      max: 100_000_000,
    }),
    // One core is left to the event loop and the embedded database.
    planWorkers: wholeNumber(env, 'PLAN_WORKERS', {
      fallback: Math.max(1, Math.min(4, availableParallelism() - 1)),
      min: 1,
      max: 64,
    }),
    sample: existsSync(path.join(dataDir, SAMPLE_MARKER)),
  };
}
