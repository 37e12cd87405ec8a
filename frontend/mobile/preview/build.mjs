import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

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

const filesIn = entry =>
  fs.statSync(entry).isDirectory()
    ? fs
        .readdirSync(entry)
        .sort()
        .flatMap(name => filesIn(path.join(entry, name)))
    : [entry];

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(source => filesIn(path.join(APP, source))))
    hash.update(file).update(fs.readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

function removeUnusedBuilds() {
  for (const name of fs.readdirSync(BUILDS)) {
    const folder = path.join(BUILDS, name);
    const usedAt = fs.statSync(folder, { throwIfNoEntry: false })?.mtimeMs;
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

/** The folder of a build of the present sources. It appears whole, so builds can run side by side. */
export async function buildPreview({ onBuild } = {}) {
  const folder = path.join(BUILDS, fingerprint());
  if (!fs.existsSync(folder)) {
    onBuild?.();
    fs.mkdirSync(BUILDS, { recursive: true });
    const draft = fs.mkdtempSync(`${folder}-`);
    try {
      await runVite(draft);
      fs.renameSync(draft, folder);
    } catch (error) {
      fs.rmSync(draft, { recursive: true, force: true });
      if (!fs.existsSync(folder)) throw error;
    }
  }
  fs.utimesSync(folder, new Date(), new Date());
  removeUnusedBuilds();
  return folder;
}
