import { Router } from 'express';
import { groupField, planRequestSchema, requiredNumberField } from '#rules';
import { callerOf } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';

const LATITUDE = { min: -90, max: 90 };
const LONGITUDE = { min: -180, max: 180 };

const beyond = (range, side) =>
  requiredNumberField(range).test(
    'order',
    { code: 'order' },
    (value, { parent }) => !(value <= parent[side]),
  );

const boxQuery = groupField({
  west: requiredNumberField(LONGITUDE),
  south: requiredNumberField(LATITUDE),
  east: beyond(LONGITUDE, 'west'),
  north: beyond(LATITUDE, 'south'),
});

export const planningRoutes = service =>
  Router()
    .post('/routes/plan', async (request, response) => {
      const gzip = request.acceptsEncodings('gzip') === 'gzip';
      const plan = await service.planning.encodedPlan(
        validated(planRequestSchema, request.body),
        callerOf(request),
        { gzip },
      );
      if (gzip) response.set('Content-Encoding', 'gzip');
      response.type('json').send(plan);
    })
    .get('/map/backdrop', async (request, response) => {
      const box = validated(boxQuery, { ...request.query });
      const roads = await service.planning.roadsJson(box, callerOf(request));
      const places = JSON.stringify(await service.places.inBox(box));
      response.type('json').send(`{"roads":${roads},"places":${places}}`);
    });
