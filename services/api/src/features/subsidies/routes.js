import { Router } from 'express';
import { groupField, idField, vehicleSchema } from '#rules';
import { validated } from '../../platform/http/validated.js';
import {
  readSubsidyAmounts,
  readSubsidyModels,
  readSubsidyRegions,
} from './repository.js';

const subsidyQuery = groupField({
  modelCode: vehicleSchema.fields.modelCode,
  regionCode: idField(),
});

export const subsidyRoutes = ({ db }) =>
  Router().get('/subsidies', async ({ query }, response) => {
    const asked = validated(subsidyQuery, query);
    response.json({
      regions: await readSubsidyRegions(db),
      models: await readSubsidyModels(db),
      amounts: asked.modelCode
        ? await readSubsidyAmounts(db, asked)
        : undefined,
    });
  });
