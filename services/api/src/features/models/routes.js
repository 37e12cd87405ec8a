import { Router } from 'express';
import { groupField, textField } from '#rules';
import { validated } from '../../platform/http/validated.js';

const modelQuery = groupField({ q: textField(120).default('') });

export const modelRoutes = ({ models }) =>
  Router().get('/models', ({ query }, response) => {
    response.json({ models: models.search(validated(modelQuery, query).q) });
  });
