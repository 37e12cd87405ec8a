import { ENDPOINTS } from '@/api/endpoints';
import { defineQuery } from './queries';

const KEPT = { keepOffline: true };

/** The regions and the models, and with a `modelCode` its amount in each region. */
export const subsidiesQuery = defineQuery(
  'subsidies',
  modelCode => [ENDPOINTS.subsidies, { params: { modelCode } }],
  KEPT,
);

/** What the backend needs of a vehicle to find its recalls. */
export const carOf = ({
  modelCode,
  modelName,
  year,
  powertrain,
  fuelType,
}) => ({
  modelCode: modelCode ?? undefined,
  modelName,
  year,
  powertrain,
  fuelType,
});

/** Takes `carOf(vehicle)`. */
export const recallsQuery = defineQuery(
  'recalls',
  car => [ENDPOINTS.recalls, { params: car }],
  KEPT,
);

export const inboxQuery = defineQuery('inbox', () => [ENDPOINTS.inbox], KEPT);
