import { ApiError } from '../platform/http/ApiError.js';
import { parseAsOf } from './asOf.js';
import { rewindFutureStamps } from './clock.js';
import {
  holdsLease,
  noteSuccess,
  noteUploadFailure,
} from './feedRepository.js';
import { checkFiles } from './files.js';
import { ImportError } from './ImportError.js';
import { runInReader } from './readerProcess.js';
import { reportIn } from './report.js';
import { inWorkDir } from './workDir.js';

const READ_JOB = new URL('readJob.js', import.meta.url);

export function refuseInSampleWorld({ sample }) {
  if (sample)
    throw new ApiError(409, 'sampleWorld', {
      en: 'This is the sample world, which never mixes with imported data. Use another DATA_DIR.',
      ko: '샘플 데이터에는 실제 데이터를 가져올 수 없습니다. 다른 DATA_DIR을 사용하세요.',
    });
}

/** Refuses what can be refused before any file is read. */
export function checkImport({ settings, importKinds }, kind, { asOf } = {}) {
  refuseInSampleWorld(settings);
  if (asOf) parseAsOf(asOf);
  const kinds = Object.keys(importKinds).join(', ');
  if (!Object.hasOwn(importKinds, kind))
    throw new ApiError(404, 'unknownKind', {
      en: `There is no such kind of import. The kinds are ${kinds}.`,
      ko: `없는 종류입니다. 가져올 수 있는 종류: ${kinds}.`,
    });
}

async function checkLease(trx, feed) {
  if (feed && !(await holdsLease(trx, feed)))
    throw new DOMException('The feed was stopped or changed.', 'AbortError');
}

/**
 * Runs `save(trx)` as one transaction, and records its report. A run of a `feed` saves nothing once
 * that feed has been stopped or changed. A file that is held back whole is a failure.
 */
export async function commitImport(store, report, save, { feed, source } = {}) {
  await store.changes.commit(async trx => {
    await rewindFutureStamps(trx, store);
    await checkLease(trx, feed);
    await save(trx);
    if (!report.heldWhole) await noteSuccess(trx, report, source);
    // The feed's row is locked by now, so a Stop comes either before this or after the commit.
    await checkLease(trx, feed);
  });
  if (report.heldWhole)
    throw new ImportError(report.heldWhole, { field: 'confirm' });
}

async function readAndSave(store, kind, files, options) {
  const { asOf, startedAt, workDir, onProgress, signal } = options;
  await checkFiles(files);
  onProgress(
    `Reading ${files.length === 1 ? files[0].name : `${files.length} files`}`,
  );
  const { reader, save } = store.importKinds[kind];
  const { report, ...data } = await runInReader(
    READ_JOB,
    { kind, reader: String(reader), files, asOf, workDir },
    { onEvent: onProgress, signal, readers: store.readers },
  );
  report.asOf ??= asOf ?? new Date(startedAt).toISOString();

  onProgress('Saving');
  const { replace, confirm, whole } = options;
  const saving = {
    asOf: report.asOf,
    replace,
    confirm,
    whole,
    report,
    settings: store.settings,
    progress: onProgress,
  };
  await commitImport(store, report, trx => save(trx, data, saving), options);
  for (const follow of store.afterImport)
    await follow(store, { kind, report, onProgress, signal });
  return reportIn(report, options.language ?? 'en');
}

/**
 * Imports files `{ path, name }` in one transaction, and returns the report. A failure changes no
 * data. `store` is a service, or a store with `importKinds`.
 *
 * Options: `asOf` (text for parseAsOf), `replace`, `confirm` (hold nothing back), `whole` (see
 * findDelisted), `feed` and its `source`, `language`, `onProgress(text)` and `signal`. `startedAt` is
 * when the files began to arrive, which is what "now" means: a slow upload must not beat a later one.
 */
export async function runImport(store, kind, files, options = {}) {
  checkImport(store, kind);
  const { startedAt = Date.now(), onProgress = () => {} } = options;
  const asOf = options.asOf ? parseAsOf(options.asOf, startedAt) : undefined;
  try {
    return await inWorkDir(store.settings, workDir =>
      readAndSave(store, kind, files, {
        ...options,
        asOf,
        startedAt,
        workDir,
        onProgress,
      }),
    );
  } catch (error) {
    if (!options.feed && !options.signal?.aborted)
      await noteUploadFailure(store.db, kind, error);
    throw error;
  }
}
