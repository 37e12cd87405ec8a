import { Router } from 'express';
import { groupField, positionShape, REQUIRED, textField } from '#rules';
import { oneAtATime } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';

/** About a second of the heaviest searches. */
const MAX_WAITING = 64;
const placeQuery = groupField({ q: textField(100).required(REQUIRED) });
const nearQuery = groupField(positionShape);

export const placeRoutes = ({ places }) =>
  Router().get(
    '/places',
    // The queue times only what a call computes at once, so any wait comes before it.
    async (_request, { locals }, next) => {
      locals.search = await places.searcher();
      next();
    },
    oneAtATime(MAX_WAITING),
    ({ query }, response) => {
      const { q } = validated(placeQuery, query);
      const near =
        query.lat || query.lng ? validated(nearQuery, query) : undefined;
      response.json({ places: response.locals.search(q, near) });
    },
  );
