import { Router } from 'express';
import * as rules from '#rules';
import { jsonBody } from '../../http/limits.js';
import { validated } from '../../http/validated.js';
import * as lists from '../../repositories/operatorLists.js';
import * as edits from '../../services/operatorEdits.js';
import { readOverview } from '../../services/operatorOverview.js';
import { requireOperator } from './access.js';

const listSchema = rules.groupField({
  page: rules
    .numberField({ min: 1, max: 1_000_000 })
    .integer(rules.WHOLE_NUMBER)
    .default(1),
  q: rules.textField(100).default(''),
  all: rules.flagField().default(false),
});
const idSchema = rules.groupField({ id: rules.idField() });

/** GET lists a table and PUT saves a row. A table with `remove` also takes POST and DELETE. */
const TABLES = {
  reports: {
    list: lists.listReports,
    schema: rules.reportOutcomeSchema,
    save: edits.reviewReport,
  },
  inbox: {
    list: lists.listInbox,
    schema: rules.inboxItemSchema,
    save: edits.saveInboxItem,
    remove: edits.withdrawInboxItem,
  },
  fees: {
    list: lists.listFees,
    schema: rules.feeRateSchema,
    save: edits.saveFee,
    remove: edits.removeFee,
  },
  subsidies: {
    list: lists.listSubsidies,
    schema: rules.subsidyStatusSchema,
    save: edits.saveSubsidyStatus,
  },
  recalls: {
    list: lists.listRecalls,
    schema: rules.recallSchema,
    save: edits.saveRecall,
    remove: edits.removeRecall,
  },
  sanctions: {
    list: lists.listSanctions,
    schema: rules.sanctionStationsSchema,
    save: edits.settleSanction,
  },
  'fuel-stations': {
    list: lists.listFuelStations,
    schema: rules.stationPositionSchema,
    save: edits.placeStation,
  },
};

export function tableRoutes(service) {
  const { db, changes, mirror } = service;
  const router = Router();
  const guard = requireOperator(service);
  router.get('/operator/overview', guard, async (_request, response) =>
    response.json(await readOverview(service)),
  );

  for (const [name, { list, schema, save, remove }] of Object.entries(TABLES)) {
    const path = `/operator/${name}`;
    router.get(path, guard, async (request, response) =>
      response.json(
        await list(db, validated(listSchema, request.query), mirror),
      ),
    );

    async function saveRow({ params, body, operator }, response) {
      const { id } = validated(idSchema, { ...params });
      const input = validated(schema, body);
      const saved = await changes.commit(trx => save(trx, id, input, operator));
      response.status(id ? 200 : 201).json(saved ?? {});
    }
    router.put(`${path}/:id`, guard, jsonBody, saveRow);
    if (!remove) continue;

    router.post(path, guard, jsonBody, saveRow);
    router.delete(`${path}/:id`, guard, async ({ params }, response) => {
      const { id } = validated(idSchema, { ...params });
      await changes.commit(trx => remove(trx, id));
      response.status(204).end();
    });
  }
  return router;
}
