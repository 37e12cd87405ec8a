// Installs the dependencies when they are missing or older than the lock file. Uses only Node itself.
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNode } from './run.js';

const changedAt = path =>
  statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (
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
