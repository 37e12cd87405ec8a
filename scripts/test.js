// The backend's tests, then the app's. Arguments go to Jest.
import { execFileSync } from 'node:child_process';
import { JEST, NODE_JEST, ROOT, runNode } from './run.js';

const APP_JEST = [JEST, '-c', 'frontend/mobile/jest.config.js'];

const listedTests = command =>
  execFileSync(process.execPath, [...command, '--listTests'], {
    cwd: ROOT,
    encoding: 'utf8',
  }).trim();

// A path given as a filter may match tests on one side only.
const commands = [NODE_JEST, APP_JEST]
  .map(jest => [...jest, ...process.argv.slice(2)])
  .filter(listedTests);
if (commands.length === 0) {
  console.error('No test file matches.');
  process.exit(1);
}
for (const command of commands) runNode(command);
