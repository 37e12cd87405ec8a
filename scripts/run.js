import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const isInstalled = name => existsSync(join(ROOT, 'node_modules', name));

/** Runs a Node script from the project's root, and ends this process if it fails. */
export function runNode(args, env = {}) {
  const { status } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const JEST = 'node_modules/jest/bin/jest.js';

/** Node's arguments for Jest on native ES modules, as the backend needs it. */
export const NODE_JEST = [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
  JEST,
];
