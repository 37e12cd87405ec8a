import { ENDPOINTS } from '@/api/endpoints';
import { defineQuery } from './queries';

const KEPT = { keepOffline: true };

/** The regions and the models, and with a `modelCode` its amount in each region. */
export const subsidiesQuery = defineQuery(
  'subsidies',
  modelCode => [ENDPOINTS.subsidies, { params: { modelCode } }],
  KEPT,
);

/** Takes `{ modelCode }` or `{ modelName }`. */
export const recallsQuery = defineQuery(
  'recalls',
  model => [ENDPOINTS.recalls, { params: model }],
  KEPT,
);

export const inboxQuery = defineQuery('inbox', () => [ENDPOINTS.inbox], KEPT);
