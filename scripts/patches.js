import { isInstalled, runNode } from './run.js';

/** Patches the app's libraries, if they are installed. One that is patched already stays as it is. */
export function applyPatches() {
  if (isInstalled('patch-package'))
    runNode([
      'node_modules/patch-package/index.js',
      '--patch-dir',
      'frontend/mobile/patches',
      '--error-on-fail',
    ]);
}
