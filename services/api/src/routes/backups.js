import { Router } from 'express';
import { groupField, REQUIRED, textField } from '#rules';
import { ApiError } from '../http/ApiError.js';
import { requireCommand } from '../http/guards.js';
import { jsonBody } from '../http/limits.js';
import { validated } from '../http/validated.js';
import { backUp } from '../services/backups.js';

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
