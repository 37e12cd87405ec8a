import { ENDPOINTS } from '@/api/endpoints';
import { defineQuery } from './queries';

export const placesQuery = defineQuery('places', params => [
  ENDPOINTS.places,
  { params },
]);

export const modelsQuery = defineQuery('models', params => [
  ENDPOINTS.models,
  { params },
]);

export const feesQuery = defineQuery('fees', () => [ENDPOINTS.fees], {
  keepOffline: true,
});

export const roamingFeesQuery = defineQuery(
  'roamingFees',
  issuer => [ENDPOINTS.roamingFees, { params: { issuer } }],
  { keepOffline: true },
);
