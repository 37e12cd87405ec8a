import { Router } from 'express';
import {
  flagField,
  groupField,
  idField,
  numberField,
  textField,
  WHOLE_NUMBER,
} from '#rules';
import { rewindFutureStamps } from '../../importing/clock.js';
import { languageOf } from '../../platform/http/errorHandler.js';
import { jsonBody } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { requireOperator } from './accessRoutes.js';
import {
  currentVersion,
  noteEdit,
  refuseIfEdited,
  rowAddedBy,
} from './edits.js';
import { readOverview } from './overview.js';

const listSchema = groupField({
  page: numberField({ min: 1, max: 1_000_000 })
    .integer(WHOLE_NUMBER)
    .default(1),
  q: textField(100).default(''),
  all: flagField().default(false),
});
const idSchema = groupField({ id: idField() });

/** GET lists a table, and with `save`, PUT saves a row. A table with `remove` also takes POST and DELETE. */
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
    router.get(path, guard, async (request, response) => {
      const query = validated(listSchema, request.query);
      const language = languageOf(request);
      const version = await currentVersion(db);
      const page = await list(db, { ...query, language }, mirror, service);
      response.json({ ...page, version });
    });

    if (!save) continue;
    const confirmable = schema.shape({ confirm: flagField() });

    /** Runs `change(trx, id)`. A new row that is sent again edits the one that it made. */
    function edit(request, change) {
      const given = validated(idSchema, { ...request.params });
      return changes.commit(async trx => {
        await rewindFutureStamps(trx, service);
        const id = given.id ?? (await rowAddedBy(trx, request, name));
        await refuseIfEdited(trx, request, name, id);
        const saved = await change(trx, id);
        await noteEdit(trx, request, name, id ?? saved?.id);
        return saved;
      });
    }

    async function saveRow(request, response) {
      const input = validated(confirmable, request.body);
      const saved = await edit(request, (trx, id) =>
        save(trx, id, input, request.operator, service),
      );
      response.status(request.params.id ? 200 : 201).json(saved ?? {});
    }
    router.put(`${path}/:id`, guard, jsonBody, saveRow);
    if (!remove) continue;

    router.post(path, guard, jsonBody, saveRow);
    router.delete(`${path}/:id`, guard, async (request, response) => {
      await edit(request, remove);
      response.status(204).end();
    });
  }
  return router;
}
