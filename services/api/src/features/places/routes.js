import { Router } from 'express';
import { groupField, positionShape, REQUIRED, textField } from '#rules';
import { validated } from '../../platform/http/validated.js';

const placeQuery = groupField({ q: textField(100).required(REQUIRED) });
const nearQuery = groupField(positionShape);

export const placeRoutes = ({ places }) =>
  Router().get('/places', async ({ query }, response) => {
    const { q } = validated(placeQuery, query);
    const near =
      query.lat || query.lng ? validated(nearQuery, query) : undefined;
    response.json({ places: await places.search(q, near) });
  });
