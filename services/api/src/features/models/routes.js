import { Router } from 'express';
import { groupField, textField } from '#rules';
import { validated } from '../../platform/http/validated.js';

const modelQuery = groupField({ q: textField(120).default('') });

export const modelRoutes = ({ models }) =>
  Router().get('/models', async ({ query }, response) => {
    response.json({
      models: await models.search(validated(modelQuery, query).q),
    });
  });
