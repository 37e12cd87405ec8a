import { Router } from 'express';
import {
  chargeFilterShape,
  choiceField,
  flagField,
  FUEL_TYPES,
  fuelFilterShape,
  groupField,
  idField,
  isoTime,
  listField,
  MAX_FAVORITES,
  numberField,
  positionShape,
  RADIUS_KM_RANGE,
  REQUIRED,
  TREND_DAYS,
} from '#rules';
import { oneAtATime } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { nearbyCharge, nearbyFuel } from './nearby.js';
import { stationOr404, priceTrend, stationDetail } from './stations.js';
import { chargersView, stationView } from './stationViews.js';
import { unplacedNear } from './unplaced.js';

const DEFAULT_RADIUS_KM = 5;

/** About a second of the heaviest queries. */
const MAX_WAITING_QUERIES = 64;

const areaShape = {
  ...positionShape,
  radius: numberField(RADIUS_KM_RANGE).default(DEFAULT_RADIUS_KM),
};
const fuelQuery = groupField({
  ...areaShape,
  ...fuelFilterShape,
  fuelType: choiceField(FUEL_TYPES),
});
const unplacedQuery = fuelQuery.shape({
  fuelType: choiceField(FUEL_TYPES).required(REQUIRED),
});
const chargeQuery = groupField({
  ...areaShape,
  ...chargeFilterShape,
  availableOnly: flagField(),
  cardType: choiceField(['ministry', 'member']),
  cardOperator: idField().when('cardType', {
    is: 'member',
    then: field => field.required(REQUIRED),
  }),
});
const idsQuery = groupField({
  ids: listField(idField(), MAX_FAVORITES).default([]),
});
const trendQuery = groupField({
  range: choiceField(Object.keys(TREND_DAYS)).default('4w'),
});

/** Reads a query string, in which an empty value is absent and a list is `a,b` or a repeated key. */
function readQuery(schema, query) {
  const given = Object.entries(query)
    .filter(([, value]) => value !== '')
    .map(([key, value]) => [
      key,
      schema.fields[key]?.type === 'array' ? String(value).split(',') : value,
    ]);
  return validated(schema, Object.fromEntries(given));
}

export function stationRoutes(service) {
  const { mirror } = service;
  const inTurn = oneAtATime(MAX_WAITING_QUERIES);
  return Router()
    .get('/stations/fuel', inTurn, ({ query }, response) => {
      response.json(
        nearbyFuel(mirror, readQuery(fuelQuery, query), Date.now()),
      );
    })
    .get('/stations/fuel/unplaced', async ({ query }, response) => {
      const wanted = readQuery(unplacedQuery, query);
      response.json(await unplacedNear(service, wanted, Date.now()));
    })
    .get('/stations/charge', inTurn, ({ query }, response) => {
      response.json(
        nearbyCharge(mirror, readQuery(chargeQuery, query), Date.now()),
      );
    })
    .get('/stations', ({ query }, response) => {
      const now = Date.now();
      const stations = [...new Set(readQuery(idsQuery, query).ids)]
        .map(mirror.station)
        .filter(Boolean)
        .map(station => stationView(station, now));
      response.json({ asOf: isoTime(now), stations });
    })
    .get('/stations/:id', async ({ params }, response) => {
      response.json(await stationDetail(service, params.id, Date.now()));
    })
    .get('/stations/:id/chargers', ({ params }, response) => {
      response.json(
        chargersView(stationOr404(mirror.charge.get(params.id)), Date.now()),
      );
    })
    .get('/prices/:stationId', async ({ params, query }, response) => {
      const { range } = readQuery(trendQuery, query);
      response.json(
        await priceTrend(service, params.stationId, range, Date.now()),
      );
    });
}
