// The backend's tests, then the app's. Arguments go to Jest.
import { runAppJest, runNodeJest } from './run.js';

const args = process.argv.slice(2);
// A name given as a filter may match tests on one side only.
const filter = args.length > 0 ? ['--passWithNoTests', ...args] : [];

runNodeJest(filter);
runAppJest(filter);
