// Installs the dependencies when they are missing or older than the lock file, and patches them, which
// `npm update` and `--ignore-scripts` leave undone. Uses only Node itself.
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { applyPatches } from './patches.js';
import { isInstalled, ROOT, runNode } from './run.js';

const changedAt = path =>
  statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

// An install of one workspace, or with --omit=dev, lacks the root's tools.
if (
  !isInstalled('playwright-core') ||
  changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')
) {
  console.log('Installing dependencies…');
  runNode([
    process.env.npm_execpath,
    'ci',
    '--include=dev',
    '--no-audit',
    '--no-fund',
  ]);
}
applyPatches();
