import { Router } from 'express';
import {
  groupField,
  idField,
  listField,
  numberField,
  REQUIRED,
  vehicleSchema,
  WHOLE_NUMBER,
} from '#rules';
import { validated } from '../../platform/http/validated.js';
import { writeAsUser } from '../accounts/index.js';
import { alertsAfter } from './alerts.js';
import { replaceSubscriptions } from './subscriptions.js';

const { modelCode, modelName } = vehicleSchema.fields;

const subscriptionsSchema = groupField({
  subsidyRegions: listField(idField(), 200).required(REQUIRED),
  models: listField(groupField({ modelCode, modelName }), 100).required(
    REQUIRED,
  ),
});
const cursorQuery = groupField({
  after: numberField({ min: 0, max: Number.MAX_SAFE_INTEGER }).integer(
    WHOLE_NUMBER,
  ),
});

export const alertRoutes = service =>
  Router()
    .put('/subscriptions', async ({ session, body }, response) => {
      const wanted = validated(subscriptionsSchema, body);
      await writeAsUser(service.db, session.userId, trx =>
        replaceSubscriptions(trx, session, wanted),
      );
      response.json(wanted);
    })
    .get('/alerts', async ({ session, query }, response) => {
      const { after } = validated(cursorQuery, query);
      response.json(await alertsAfter(service, session.userId, after));
    });
