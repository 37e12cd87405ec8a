import { Router } from 'express';
import { groupField, REQUIRED, textField } from '#rules';
import { validated } from '../../platform/http/validated.js';

const placeQuery = groupField({ q: textField(100).required(REQUIRED) });

export const placeRoutes = ({ places }) =>
  Router().get('/places', async ({ query }, response) => {
    response.json({
      places: await places.search(validated(placeQuery, query).q),
    });
  });
