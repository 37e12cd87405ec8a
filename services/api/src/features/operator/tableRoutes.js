import { Router } from 'express';
import {
  flagField,
  groupField,
  idField,
  numberField,
  textField,
  WHOLE_NUMBER,
} from '#rules';
import { jsonBody } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { requireOperator } from './accessRoutes.js';
import { readOverview } from './overview.js';

const listSchema = groupField({
  page: numberField({ min: 1, max: 1_000_000 })
    .integer(WHOLE_NUMBER)
    .default(1),
  q: textField(100).default(''),
  all: flagField().default(false),
});
const idSchema = groupField({ id: idField() });

/** GET lists a table and PUT saves a row. A table with `remove` also takes POST and DELETE. */
export function tableRoutes(service) {
  const { db, changes, mirror, consoleTables } = service;
  const router = Router();
  const guard = requireOperator(service);
  router.get('/operator/overview', guard, async (_request, response) =>
    response.json(await readOverview(service)),
  );

  for (const [name, { list, schema, save, remove }] of Object.entries(
    consoleTables,
  )) {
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
