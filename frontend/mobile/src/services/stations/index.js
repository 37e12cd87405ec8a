import { ENDPOINTS } from '@/api/endpoints';
import { defineQuery } from '../queries';
import {
  nearbyCache,
  stationCache,
  stationsByIdCache,
  unplacedCache,
} from './cache';

/** Lists as a,b; a switch that is off and an empty list are left out. */
const asParams = values =>
  Object.fromEntries(
    Object.entries(values)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? value.join(',') : value,
      ])
      .filter(([, value]) => value),
  );

export const nearbyQuery = defineQuery(
  'nearby',
  ({ kind, centre: { lat, lng }, filters, card }) => [
    ENDPOINTS.nearbyStations,
    {
      path: { kind },
      params: {
        lat,
        lng,
        ...asParams(filters),
        ...(kind === 'charge' &&
          asParams({ cardType: card?.type, cardOperator: card?.operator })),
      },
    },
  ],
  { cache: nearbyCache },
);

export const unplacedQuery = defineQuery(
  'unplaced',
  ({ centre, filters }) => [
    ENDPOINTS.unplacedStations,
    { params: { ...centre, ...asParams(filters) } },
  ],
  { cache: unplacedCache },
);

export const stationQuery = defineQuery(
  'station',
  id => [ENDPOINTS.station, { path: { id } }],
  { cache: stationCache },
);

export const stationsByIdQuery = defineQuery(
  'stationsById',
  ids => [ENDPOINTS.stationsById, { params: asParams({ ids }) }],
  { cache: stationsByIdCache },
);

export const priceTrendQuery = defineQuery(
  'priceTrend',
  ({ stationId, range }) => [
    ENDPOINTS.priceTrend,
    { path: { stationId }, params: { range } },
  ],
  { keepOffline: true },
);
