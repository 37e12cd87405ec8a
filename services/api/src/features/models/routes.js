import { Router } from 'express';
import {
  choiceField,
  flagField,
  groupField,
  namedCarSchema,
  numberField,
  POWERTRAINS,
  textField,
  VEHICLE_RANGES,
} from '#rules';
import { validated } from '../../platform/http/validated.js';

const modelQuery = groupField({
  q: textField(120).default(''),
  powertrain: choiceField(POWERTRAINS),
  subsidised: flagField(),
});
const chargingQuery = namedCarSchema.shape({
  batteryKWh: numberField(VEHICLE_RANGES.batteryKWh),
});

export const modelRoutes = ({ models }) =>
  Router()
    .get('/models', async ({ query }, response) => {
      const { q, powertrain, subsidised } = validated(modelQuery, query);
      const { search, searchSubsidised } = await models.catalog();
      response.json({
        models: subsidised ? searchSubsidised(q) : search(q, powertrain),
      });
    })
    .get('/models/charging', async ({ query }, response) => {
      const car = validated(chargingQuery, query);
      response.json((await models.catalog()).chargingOf(car));
    });
