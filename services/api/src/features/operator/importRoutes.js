import { createHash, timingSafeEqual } from 'node:crypto';
import { Router } from 'express';
import { object } from 'yup';
import { flagField, textField } from '#rules';
import {
  listFeeds,
  runFeedNow,
  setFeed,
  stopFeed,
} from '../../importing/feeds/feedSettings.js';
import { checkImport, runImport } from '../../importing/runImport.js';
import { receiveFiles } from '../../importing/upload.js';
import { inWorkDir } from '../../importing/workDir.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { languageOf } from '../../platform/http/errorHandler.js';
import { bearerToken, isFromCommand } from '../../platform/http/guards.js';
import { jsonBody } from '../../platform/http/limits.js';
import { validated } from '../../platform/http/validated.js';
import { requireOperator } from './accessRoutes.js';
import { currentVersion, noteEdit, refuseIfEdited } from './edits.js';
import { exportCsv } from './exports.js';

const PROGRESS_TYPE = 'application/x-ndjson';
/** Keeps clients and proxies from giving up on a long import. */
const HEARTBEAT_MS = 20_000;

const importOptions = object({
  asOf: textField(40),
  replace: flagField(),
  confirm: flagField(),
});

const digest = text => createHash('sha256').update(text).digest();

const holdsImportToken = (request, { importToken }) =>
  importToken &&
  timingSafeEqual(digest(bearerToken(request) ?? ''), digest(importToken));

/** Answers with a JSON line for each step, then one with the `report` or the `error`. */
async function streamProgress(response, run, { log, language }) {
  response.type(PROGRESS_TYPE).set('Cache-Control', 'no-transform');
  const send = line => response.write(`${JSON.stringify(line)}\n`);
  const heartbeat = setInterval(send, HEARTBEAT_MS, {});
  try {
    send({ report: await run(progress => send({ progress })) });
  } catch (error) {
    if (!(error instanceof ApiError) && error.name !== 'AbortError')
      log.error('An import failed', { stack: error.stack });
    send(
      error.toReply?.(language) ?? {
        error: { code: error.code, message: error.message },
      },
    );
  }
  clearInterval(heartbeat);
  response.end();
}

export function importRoutes(service) {
  const { db, settings, log } = service;
  const operator = requireOperator(service);
  const operatorOr = allowed => (request, response, next) =>
    allowed(request) ? next() : operator(request, response, next);
  const mayManage = operatorOr(isFromCommand);
  const mayUpload = operatorOr(
    request => isFromCommand(request) || holdsImportToken(request, settings),
  );

  async function upload(request, response) {
    const startedAt = Date.now();
    const { kind } = request.params;
    const options = validated(importOptions, { ...request.query });
    checkImport(service, kind, options);
    const language = languageOf(request);
    const hungUp = new AbortController();
    response.once('close', () => hungUp.abort());

    await inWorkDir(settings, async folder => {
      const files = await receiveFiles(request, response, folder);
      const run = onProgress =>
        runImport(service, kind, files, {
          ...options,
          startedAt,
          language,
          onProgress,
          signal: hungUp.signal,
        });
      if (request.get('Accept') === PROGRESS_TYPE)
        await streamProgress(response, run, { log, language });
      else response.json(await run());
    }).catch(error => {
      if (!hungUp.signal.aborted) throw error;
    });
  }

  async function showFeeds(request, response) {
    const version = await currentVersion(db);
    const feeds = await listFeeds(service, languageOf(request));
    response.json({ feeds, version });
  }

  const changeFeed = change => async (request, response) => {
    await change(service, request.params.kind, request);
    service.feeds.wake();
    await showFeeds(request, response);
  };

  const editFeed = change =>
    changeFeed(async (_service, kind, request) => {
      await refuseIfEdited(db, request, 'feeds', kind);
      await change(service, kind, request.body);
      await noteEdit(db, request, 'feeds', kind);
    });

  return Router()
    .post('/imports/:kind', mayUpload, upload)
    .get('/operator/feeds', mayManage, showFeeds)
    .put('/operator/feeds/:kind', mayManage, jsonBody, editFeed(setFeed))
    .delete('/operator/feeds/:kind', mayManage, editFeed(stopFeed))
    .post('/operator/feeds/:kind/run', mayManage, changeFeed(runFeedNow))
    .get('/operator/exports/:what', mayManage, async (request, response) => {
      const csv = await exportCsv(db, request.params.what);
      response.attachment(`${request.params.what}.csv`).send(csv);
    });
}
