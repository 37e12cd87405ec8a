import { Router } from 'express';
import { groupField, REQUIRED, textField } from '#rules';
import { backUp } from './backups.js';
import { ApiError } from './http/ApiError.js';
import { requireCommand } from './http/guards.js';
import { jsonBody } from './http/limits.js';
import { validated } from './http/validated.js';

const backupSchema = groupField({ folder: textField(4096).required(REQUIRED) });

/** `evfuel backup` hands its work here, because only the server can reach the embedded database. */
export const backupRoutes = service =>
  Router().post(
    '/backups',
    requireCommand,
    jsonBody,
    async ({ body }, response) => {
      await backUp(service, validated(backupSchema, body).folder).catch(
        error => {
          throw new ApiError(409, 'backupFailed', error.message);
        },
      );
      response.status(204).end();
    },
  );

export const healthRoutes = service =>
  Router().get('/health', (_request, response) => {
    const reason = service.whyNotReady();
    if (reason) throw new ApiError(503, 'notReady', reason);
    const warnings = service.dataHealth.warnings();
    response.json({
      status: 'ok',
      sample: service.settings.sample,
      ...(warnings.length > 0 && { warnings }),
    });
  });
