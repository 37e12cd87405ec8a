import { Router } from 'express';
import { groupField, REQUIRED, textField } from '#rules';
import { validated } from '../http/validated.js';

const placeQuery = groupField({ q: textField(100).required(REQUIRED) });
const modelQuery = groupField({ q: textField(120).default('') });

export const searchRoutes = ({ places, models }) =>
  Router()
    .get('/places', async ({ query }, response) => {
      response.json({
        places: await places.search(validated(placeQuery, query).q),
      });
    })
    .get('/models', ({ query }, response) => {
      response.json({ models: models.search(validated(modelQuery, query).q) });
    });
