import { Router } from 'express';
import { HOUR_MS, reportSchema } from '#rules';
import { limitEachDriver } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { fileReport } from './reports.js';

export const reportRoutes = service =>
  Router().post(
    '/reports',
    limitEachDriver(service.settings, { limit: 100, windowMs: HOUR_MS }),
    async ({ session, body }, response) => {
      const id = await fileReport(
        service,
        session.userId,
        validated(reportSchema, body),
      );
      response.status(201).json({ id });
    },
  );
