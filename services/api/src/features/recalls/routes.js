import { Router } from 'express';
import { groupField, REQUIRED, vehicleSchema } from '#rules';
import { validated } from '../../platform/http/validated.js';

const recallQuery = groupField({
  modelCode: vehicleSchema.fields.modelCode,
  modelName: vehicleSchema.fields.modelCode.when(
    'modelCode',
    ([modelCode], field) => (modelCode ? field : field.required(REQUIRED)),
  ),
});

export const recallRoutes = ({ recalls }) =>
  Router().get('/recalls', async ({ query }, response) => {
    const { modelCode, modelName } = validated(recallQuery, query);
    response.json(await recalls.forModel(modelCode || modelName));
  });
