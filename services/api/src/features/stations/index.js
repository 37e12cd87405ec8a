import { openMirror } from './mirror.js';
import { stationRoutes } from './routes.js';
import { stationTopic } from './topic.js';

export { openMirror } from './mirror.js';
export { stationOr404 } from './stations.js';

export const stationsFeature = {
  parts: { mirror: openMirror },
  routes: [stationRoutes],
  topics: [stationTopic],
};
