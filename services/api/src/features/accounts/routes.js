import { Router } from 'express';
import { accountSchema, MINUTE_MS, textField } from '#rules';
import {
  addressOf,
  callerOf,
  jsonBody,
  limitCalls,
} from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import {
  createAccount,
  deleteAccount,
  describeSession,
  signIn,
  signOut,
  startSession,
} from './accounts.js';

const signInSchema = accountSchema.shape({ guestToken: textField(1000) });

const asksForGuest = ({ body }) =>
  body?.email === undefined && body?.password === undefined;

/** Hashing a password takes a core a quarter of a second. */
const limitPasswordWork = () => limitCalls({ limit: 120, skip: asksForGuest });

const limitWrongPasswords = () =>
  limitCalls({
    limit: 10,
    windowMs: 15 * MINUTE_MS,
    keyGenerator: request =>
      `${addressOf(request)} ${validated(accountSchema, request.body).email}`,
    skip: asksForGuest,
    skipSuccessfulRequests: true,
  });

export const signInRoutes = service =>
  Router().post(
    '/auth/session',
    jsonBody,
    limitWrongPasswords(),
    limitPasswordWork(),
    async (request, response) => {
      response.json(
        asksForGuest(request)
          ? startSession(service)
          : await signIn(
              service,
              validated(signInSchema, request.body),
              callerOf(request),
            ),
      );
    },
  );

export const accountRoutes = service =>
  Router()
    .post('/auth/account', limitPasswordWork(), async (request, response) => {
      const credentials = validated(accountSchema, request.body);
      response.json(
        await createAccount(
          service,
          request.session,
          credentials,
          callerOf(request),
        ),
      );
    })
    .delete('/auth/account', async ({ session }, response) => {
      await deleteAccount(service, session);
      response.status(204).end();
    })
    .get('/auth/session', async ({ session }, response) => {
      response.json(await describeSession(service, session));
    })
    .delete('/auth/session', async ({ session }, response) => {
      await signOut(service, session);
      response.status(204).end();
    });
