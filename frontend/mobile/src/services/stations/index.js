import { passesChargeFilters, passesFuelFilters, straightKm } from '#rules';
import { ENDPOINTS } from '@/api/endpoints';
import { defineQuery } from '../queries';
import { readCachedStation, readCachedReply } from '../replyCache';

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

// A charging station's counts and price are worked out for these, so other replies cannot stand in.
const nearbyFamily = ({ kind, filters: { connectors, speed }, card }) =>
  `nearby${JSON.stringify(kind === 'fuel' ? [kind] : [kind, connectors, speed, card])}`;

const passesFilters = (station, filters) =>
  station.kind === 'fuel'
    ? passesFuelFilters(station, filters)
    : passesChargeFilters(station, filters) &&
      (!filters.availableOnly || station.counts.available > 0);

/** Offline, the kept list is measured from the new centre and filtered again. */
async function readCachedNearby(db, key, search) {
  const reply = await readCachedReply(db, key, nearbyFamily(search));
  if (!reply) return undefined;
  const stations = reply.stations
    .map(station => ({
      ...station,
      distanceKm: straightKm(search.centre, station),
    }))
    .filter(
      station =>
        station.distanceKm <= search.filters.radius &&
        passesFilters(station, search.filters),
    );
  return { ...reply, stations, total: stations.length };
}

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
  {
    keepOffline: true,
    // One list is kept for each cell of about 10 km.
    cacheKey: search =>
      `${nearbyFamily(search)}${search.centre.lat.toFixed(1)},${search.centre.lng.toFixed(1)}`,
    readCache: readCachedNearby,
  },
);

export const stationQuery = defineQuery(
  'station',
  id => [ENDPOINTS.station, { path: { id } }],
  {
    keepOffline: true,
    readCache: async (db, key, id) =>
      (await readCachedReply(db, key)) ?? readCachedStation(db, id),
  },
);

export const stationsByIdQuery = defineQuery(
  'stationsById',
  ids => [ENDPOINTS.stationsById, { params: asParams({ ids }) }],
  {
    keepOffline: true,
    readCache: (db, key) => readCachedReply(db, key, 'stationsById('),
  },
);

export const priceTrendQuery = defineQuery(
  'priceTrend',
  ({ stationId, range }) => [
    ENDPOINTS.priceTrend,
    { path: { stationId }, params: { range } },
  ],
  { keepOffline: true },
);
