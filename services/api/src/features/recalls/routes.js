import { Router } from 'express';
import { carSchema, REQUIRED } from '#rules';
import { validated } from '../../platform/http/validated.js';

const recallQuery = carSchema.shape({
  modelName: carSchema.fields.modelCode.when(
    'modelCode',
    ([modelCode], field) => (modelCode ? field : field.required(REQUIRED)),
  ),
});

export const recallRoutes = ({ recalls }) =>
  Router().get('/recalls', async ({ query }, response) => {
    const { modelCode, modelName, ...car } = validated(recallQuery, query);
    response.json(
      await recalls.forCar({ ...car, name: modelCode || modelName }),
    );
  });
