import { Router } from 'express';
import { ApiError } from '../http/ApiError.js';

export const healthRoutes = service =>
  Router().get('/health', (_request, response) => {
    const reason = service.whyNotReady();
    if (reason) throw new ApiError(503, 'notReady', reason);
    response.json({ status: 'ok', sample: service.settings.sample });
  });
