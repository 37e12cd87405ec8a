import { Router } from 'express';
import { HOUR_MS, reportSchema } from '#rules';
import { limitEachDriver } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { fileReport, isFiled } from './reports.js';

export const reportRoutes = service =>
  Router().post(
    '/reports',
    // A resend after a lost reply is answered before the limit, so it uses none of it.
    async ({ session, body }, response, next) => {
      const report = validated(reportSchema, body);
      if (await isFiled(service, session.userId, report))
        return response.status(201).json({ id: report.id });
      response.locals.report = report;
      next();
    },
    limitEachDriver(service.settings, { limit: 100, windowMs: HOUR_MS }),
    async ({ session }, response) => {
      const id = await fileReport(service, session, response.locals.report);
      response.status(201).json({ id });
    },
  );
