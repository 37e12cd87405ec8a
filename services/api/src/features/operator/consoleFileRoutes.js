import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { ApiError } from '../../platform/http/ApiError.js';
import { unknownRoute } from '../../platform/http/errorHandler.js';

const BUILT = fileURLToPath(
  new URL('../../../../../frontend/console/dist', import.meta.url),
);
const PAGE = 'index.html';

/** The built console. It holds no data, and every path of its own gets the one page. */
export const consoleFileRoutes = () =>
  Router()
    .use(
      '/console/assets',
      express.static(path.join(BUILT, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
      unknownRoute,
    )
    .get('/console{/*page}', (_request, response) => {
      if (!existsSync(path.join(BUILT, PAGE)))
        throw new ApiError(503, 'notBuilt', {
          en: 'The console has not been built. Run: npm run build -w frontend/console',
          ko: '콘솔이 빌드되지 않았습니다. npm run build -w frontend/console 을 실행하세요.',
        });
      response.sendFile(PAGE, {
        root: BUILT,
        headers: { 'Cache-Control': 'no-cache' },
      });
    });
