import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { lock } from 'proper-lockfile';
import { fingerprint } from '../../../services/stand-in/src/fingerprint.js';

const APP = fileURLToPath(new URL('..', import.meta.url));
const BUILDS = path.join(APP, '.cache/preview');
const SOURCES = [
  'src',
  'preview',
  'index.js',
  'app.json',
  '../../packages/rules/src',
  '../../package-lock.json',
];
const UNUSED_LIFETIME_MS = 24 * 60 * 60 * 1000;
// Waits up to five minutes. The lock of a killed process lapses after 30 s.
const LOCK_OPTIONS = {
  stale: 30_000,
  retries: { retries: 600, factor: 1, minTimeout: 500 },
};

function removeUnusedBuilds() {
  for (const name of fs.readdirSync(BUILDS)) {
    const folder = path.join(BUILDS, name);
    const usedAt = fs.statSync(folder).mtimeMs;
    if (Date.now() - usedAt > UNUSED_LIFETIME_MS)
      fs.rmSync(folder, { recursive: true, force: true });
  }
}

function runVite(outDir) {
  const vite = path.join(
    path.dirname(createRequire(import.meta.url).resolve('vite/package.json')),
    'bin/vite.js',
  );
  return promisify(execFile)(
    process.execPath,
    [vite, 'build', '--outDir', outDir],
    {
      cwd: path.join(APP, 'preview'),
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
}

/** The folder of a build of the present sources. Vite builds a project once at a time, so callers take turns. */
export async function buildPreview({ onBuild } = {}) {
  fs.mkdirSync(BUILDS, { recursive: true });
  const release = await lock(BUILDS, LOCK_OPTIONS);
  try {
    const folder = path.join(BUILDS, fingerprint(APP, SOURCES));
    if (!fs.existsSync(folder)) {
      onBuild?.();
      // A build that fails or is interrupted must not pass for a finished one.
      const draft = path.join(BUILDS, 'draft');
      fs.rmSync(draft, { recursive: true, force: true });
      await runVite(draft);
      fs.renameSync(draft, folder);
    }
    fs.utimesSync(folder, new Date(), new Date());
    removeUnusedBuilds();
    return folder;
  } finally {
    await release();
  }
}
