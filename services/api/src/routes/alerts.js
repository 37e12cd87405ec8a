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
import { validated } from '../http/validated.js';
import { replaceSubscriptions } from '../repositories/subscriptions.js';
import { writeAsUser } from '../services/accounts.js';
import { alertsAfter } from '../services/alerts.js';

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
