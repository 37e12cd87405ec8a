import { Router } from 'express';
import { groupField, idField, REQUIRED, vehicleSchema } from '#rules';
import { validated } from '../http/validated.js';
import {
  readSubsidyAmounts,
  readSubsidyModels,
  readSubsidyRegions,
} from '../repositories/subsidies.js';
import { readInbox } from '../services/inbox.js';

const { modelCode: nameField } = vehicleSchema.fields;

const subsidyQuery = groupField({
  modelCode: nameField,
  regionCode: idField(),
});
const recallQuery = groupField({
  modelCode: nameField,
  modelName: nameField.when('modelCode', ([modelCode], field) =>
    modelCode ? field : field.required(REQUIRED),
  ),
});

export const newsRoutes = ({ db, recalls }) =>
  Router()
    .get('/subsidies', async ({ query }, response) => {
      const asked = validated(subsidyQuery, query);
      response.json({
        regions: await readSubsidyRegions(db),
        models: await readSubsidyModels(db),
        amounts: asked.modelCode
          ? await readSubsidyAmounts(db, asked)
          : undefined,
      });
    })
    .get('/recalls', async ({ query }, response) => {
      const { modelCode, modelName } = validated(recallQuery, query);
      response.json(await recalls.forModel(modelCode || modelName));
    })
    .get('/inbox', async (_request, response) => {
      response.json({ items: await readInbox(db) });
    });
