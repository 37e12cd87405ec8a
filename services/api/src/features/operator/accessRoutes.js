import { Router } from 'express';
import { MINUTE_MS, operatorAccountSchema, operatorSignInSchema } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import {
  bearerToken,
  requireCommand,
  signInRequired,
} from '../../platform/http/guards.js';
import { jsonBody, limitCalls } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import {
  endOperatorSession,
  operatorWithToken,
  removeOperator,
  setOperatorPassword,
  startOperatorSession,
} from './operators.js';

const FAILURES = { windowMs: 15 * MINUTE_MS, skipSuccessfulRequests: true };
const FAILURES_PER_ADDRESS = 10;
// Higher, so that one address cannot lock an operator out.
const FAILURES_PER_NAME = 50;

/** Lets an operator's token through, and sets `request.operator` to their name. */
export const requireOperator =
  ({ db }) =>
  async (request, response, next) => {
    const token = bearerToken(request);
    request.operator = token && (await operatorWithToken(db, token));
    if (!request.operator) throw signInRequired();
    response.set('Cache-Control', 'no-store');
    next();
  };

export function accessRoutes(service) {
  const { db } = service;
  const credentialsOf = request =>
    validated(operatorSignInSchema, request.body);
  const accountOf = ({ params, body }, schema = operatorAccountSchema) =>
    validated(schema, { ...body, ...params });

  return Router()
    .post(
      '/operator/session',
      limitCalls({ ...FAILURES, limit: FAILURES_PER_ADDRESS }),
      jsonBody,
      limitCalls({
        ...FAILURES,
        limit: FAILURES_PER_NAME,
        keyGenerator: request => credentialsOf(request).name,
      }),
      async (request, response) => {
        const credentials = credentialsOf(request);
        const token = await startOperatorSession(db, credentials);
        if (!token)
          throw new ApiError(401, 'wrongCredentials', {
            en: 'The name or the password is wrong.',
            ko: '이름 또는 비밀번호가 올바르지 않습니다.',
          });
        response.json({
          token,
          name: credentials.name,
          sample: service.settings.sample,
        });
      },
    )
    .delete(
      '/operator/session',
      requireOperator(service),
      async (request, response) => {
        await endOperatorSession(db, bearerToken(request));
        response.status(204).end();
      },
    )
    .put(
      '/operator/accounts/:name',
      requireCommand,
      jsonBody,
      async (request, response) => {
        const { name, password } = accountOf(request);
        await setOperatorPassword(db, name, password);
        response.status(204).end();
      },
    )
    .delete(
      '/operator/accounts/:name',
      requireCommand,
      async (request, response) => {
        const { name } = accountOf(
          request,
          operatorAccountSchema.pick(['name']),
        );
        response.json({ removed: await removeOperator(db, name) });
      },
    );
}
