// Ends every install, also a partial one: of one workspace, or with --omit=dev.
import { applyPatches } from './patches.js';
import { isInstalled, runNode } from './run.js';

applyPatches();
if (isInstalled('@tailwindcss/vite'))
  runNode(['node_modules/vite/bin/vite.js', 'build', 'frontend/console']);
else console.log('The console is not built, as its tools are not installed.');
