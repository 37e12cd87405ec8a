import { parentPort, workerData } from 'node:worker_threads';
import { buildHierarchy } from './contraction.js';

const hierarchy = buildHierarchy(
  workerData.searchGraph,
  workerData.weighting,
  share => parentPort.postMessage({ share }),
);
parentPort.postMessage(
  { hierarchy },
  Object.values(hierarchy).map(array => array.buffer),
);
