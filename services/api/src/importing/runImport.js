import { stat } from 'node:fs/promises';
import { ApiError } from '../platform/http/ApiError.js';
import { parseAsOf } from './asOf.js';
import { noteFailure, noteSuccess } from './feedRepository.js';
import { ImportError } from './ImportError.js';
import { runInReader } from './readerProcess.js';
import { reportIn } from './report.js';
import { inWorkDir } from './workDir.js';

const READ_JOB = new URL('readJob.js', import.meta.url);

export const MOST_FILES = 500;
export const MOST_BYTES = 1024 ** 3;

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

export const overLimit = name =>
  new ImportError({
    en: `${name} is over 1 GB.`,
    ko: `${name}: 1GB를 넘습니다.`,
  });

export async function checkFiles(files) {
  if (!files.length || files.length > MOST_FILES)
    throw new ImportError({
      en: `Give from 1 to ${MOST_FILES} files.`,
      ko: `파일은 1개부터 ${MOST_FILES}개까지 가능합니다.`,
    });
  for (const { path, name } of files) {
    const found = await stat(path).catch(() => null);
    if (!found)
      throw new ImportError({
        en: `There is no file ${path}.`,
        ko: `${path} 파일이 없습니다.`,
      });
    if (!found.isFile())
      throw new ImportError({
        en: `${path} is not a file. Name the files themselves.`,
        ko: `${path}: 파일이 아닙니다. 파일을 하나씩 지정하세요.`,
      });
    if (found.size > MOST_BYTES) throw overLimit(name);
  }
}

async function readAndSave(store, kind, files, options) {
  const { asOf, workDir, replace, whole, onProgress, signal } = options;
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
  report.asOf ??= asOf ?? new Date().toISOString();

  onProgress('Saving');
  const { settings } = store;
  await store.changes.commit(async trx => {
    await save(trx, data, {
      asOf: report.asOf,
      replace,
      whole,
      report,
      settings,
      progress: onProgress,
    });
    await noteSuccess(trx, kind, report);
  });
  for (const follow of store.afterImport)
    await follow(store, { kind, report, onProgress, signal });
  return reportIn(report, options.language ?? 'en');
}

/**
 * Imports files `{ path, name }` in one transaction, and returns the report. A failure changes
 * nothing but the feed's last error. `store` is a service, or a store with `importKinds`.
 *
 * Options: `asOf` (text for parseAsOf), `replace`, `whole` (see findDelisted), `language`,
 * `onProgress(text)` and `signal`.
 */
export async function runImport(store, kind, files, options = {}) {
  checkImport(store, kind);
  const asOf = options.asOf ? parseAsOf(options.asOf) : undefined;
  const { onProgress = () => {} } = options;
  try {
    return await inWorkDir(store.settings, workDir =>
      readAndSave(store, kind, files, {
        ...options,
        asOf,
        workDir,
        onProgress,
      }),
    );
  } catch (error) {
    if (!options.signal?.aborted)
      await noteFailure(store.db, kind, error.message);
    throw error;
  }
}
