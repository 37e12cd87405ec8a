import { Router } from 'express';
import {
  groupField,
  namedCarSchema,
  REQUIRED,
  requiredNumberField,
  textField,
  WHOLE_NUMBER,
} from '#rules';
import { validated } from '../../platform/http/validated.js';
import { repeatMissedAlerts } from './alerts.js';

const missedSchema = groupField({
  guestId: textField(36).uuid({ code: 'invalid' }).required(REQUIRED),
  after: requiredNumberField({ min: 0, max: Number.MAX_SAFE_INTEGER }).integer(
    WHOLE_NUMBER,
  ),
});

export const recallRoutes = ({ db, recalls }) =>
  Router()
    .get('/recalls', async ({ query }, response) => {
      const { modelCode, modelName, ...car } = validated(namedCarSchema, query);
      response.json(
        await recalls.forCar({ ...car, name: modelCode || modelName }),
      );
    })
    .post('/recalls/missed', async ({ session, body }, response) => {
      await repeatMissedAlerts(db, session, validated(missedSchema, body));
      response.status(204).end();
    });
