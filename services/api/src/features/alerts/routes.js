import { Router } from 'express';
import {
  carSchema,
  choiceField,
  CONNECTORS,
  groupField,
  idField,
  listField,
  MAX_ALERT_HISTORY,
  numberField,
  REQUIRED,
  WHOLE_NUMBER,
} from '#rules';
import { validated } from '../../platform/http/validated.js';
import { writeAsUser } from '../accounts/index.js';
import { alertPager, outdatedAmong } from './alerts.js';
import { replaceSubscriptions } from './subscriptions.js';

const subscriptionsSchema = groupField({
  subsidyRegions: listField(idField(), 200).required(REQUIRED),
  models: listField(carSchema, 100).required(REQUIRED),
  connectors: listField(choiceField(CONNECTORS), CONNECTORS.length),
});
const alertId = numberField({ min: 0, max: Number.MAX_SAFE_INTEGER }).integer(
  WHOLE_NUMBER,
);
const cursorQuery = groupField({ after: alertId });
const idsQuery = groupField({
  ids: listField(alertId, MAX_ALERT_HISTORY).required(REQUIRED),
});

export function alertRoutes(service) {
  const alertsAfter = alertPager(service);
  return Router()
    .put('/subscriptions', async ({ session, body }, response) => {
      const wanted = validated(subscriptionsSchema, body);
      await writeAsUser(service.db, session, trx =>
        replaceSubscriptions(trx, session, wanted),
      );
      response.json(wanted);
    })
    .get('/alerts', async ({ session, query }, response) => {
      const { after } = validated(cursorQuery, query);
      response.json(await alertsAfter(session, after));
    })
    .get('/alerts/outdated', async ({ session, query }, response) => {
      const { ids } = validated(idsQuery, {
        ids: query.ids?.toString().split(','),
      });
      response.json({ ids: await outdatedAmong(service, session, ids) });
    });
}
