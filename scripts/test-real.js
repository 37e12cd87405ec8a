// The checks on real data. The national graph is built once, by the real command, for all of them.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NATIONAL_ROADS, realDataFolder } from './dataFolder.js';
import { NODE_JEST, runNode } from './run.js';

const [given, ...jestArgs] = process.argv.slice(2);
const folder = realDataFolder(given, 'npm run test:real -- DIR [TEST...]');

const dataDir = mkdtempSync(join(tmpdir(), 'evfuel-real-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

runNode(
  [
    'services/api/bin/evfuel.js',
    'import',
    'roads',
    join(folder, NATIONAL_ROADS),
  ],
  {
    DATA_DIR: dataDir,
    DATABASE_URL: '',
  },
);
runNode(
  [
    ...NODE_JEST,
    '--testMatch=**/tests/real/*.real.js',
    '--testTimeout=1200000',
    '--maxWorkers=2',
    ...jestArgs,
  ],
  {
    REAL_DATA_DIR: folder,
    REAL_GRAPH_FILE: join(dataDir, 'roads.graph'),
  },
);
