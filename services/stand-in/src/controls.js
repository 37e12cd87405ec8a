import { Router } from 'express';
import { ApiError } from '#api/platform/http/ApiError.js';
import { jsonBody } from '#api/platform/http/limits.js';
import { validated } from '#api/platform/http/validated.js';
import {
  groupField,
  numberField,
  requiredNumberField,
  textField,
  WHOLE_NUMBER,
} from '#rules';
import { SCENARIOS } from './scenarios.js';
import { restoreSnapshot } from './snapshot.js';

const failureSchema = groupField({
  path: textField(200).default('/'),
  status: requiredNumberField({ min: 400, max: 599 }).integer(WHOLE_NUMBER),
  times: numberField({ min: 0, max: 1_000_000 })
    .integer(WHOLE_NUMBER)
    .default(1),
});

/** The routes under /stand-in, and what they do to every other call. Each answers once its change is applied. */
export function controlRoutes({ db, changes, sessions, simulatedFeed }) {
  // By the start of the path and query that they hit.
  const failures = new Map();
  const controls = Router().use(jsonBody);
  const control = (name, run) =>
    controls.post(`/${name}`, async (request, response) =>
      response.json((await run(request.body)) ?? {}),
    );

  for (const [name, { schema, apply }] of Object.entries(SCENARIOS))
    control(name, body => {
      const input = validated(schema, body);
      return changes.commit(trx => apply(trx, input, new Date()));
    });

  control('reset', async () => {
    failures.clear();
    await changes.commit(restoreSnapshot);
    await simulatedFeed.refresh();
  });
  control('revoke-sessions', () => sessions.revokeAll());
  control('fail', body => {
    const { path, ...failure } = validated(failureSchema, body);
    failures.set(path, failure);
  });
  controls.get('/reports', async (_request, response) => {
    const reports = await db
      .selectFrom('reports')
      .select([
        'clientId as id',
        'stationId',
        'type',
        'text',
        'appVersion',
        'createdAt',
        'receivedAt',
      ])
      .orderBy('reports.id')
      .execute();
    response.json({ reports });
  });
  controls.use(request => {
    throw new ApiError(
      404,
      'notFound',
      `There is no control ${request.method} ${request.path}.`,
    );
  });

  function failAsScripted(request, _response, next) {
    for (const [path, failure] of failures) {
      if (failure.times === 0 || !request.url.startsWith(path)) continue;
      failure.times -= 1;
      throw new ApiError(failure.status, 'scriptedFailure', {
        en: 'The stand-in was told to refuse this call.',
        ko: '스탠드인이 이 요청을 거절하도록 설정되었습니다.',
      });
    }
    next();
  }

  return Router()
    .use(async (_request, _response, next) => {
      await simulatedFeed.wake();
      next();
    })
    .use('/stand-in', controls)
    .use(failAsScripted);
}
