import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '#rules';
import { clearFailure } from '../feedRepository.js';
import { ImportError } from '../ImportError.js';
import { checkFiles, runImport } from '../runImport.js';
import { saveStream } from '../upload.js';
import { inWorkDir } from '../workDir.js';
import { isUrl } from './feedSettings.js';
import { requestFailure, statusFailure } from './request.js';

const DOWNLOAD_MS = 15 * MINUTE_MS;

/** Returns when the source says that it last changed, in epoch ms, if it does. */
async function download(url, file, stopped) {
  const signal = AbortSignal.any([stopped, AbortSignal.timeout(DOWNLOAD_MS)]);
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw statusFailure(file.name, response.status);
    const overLimit = () => new ImportError(`${file.name} is over 1 GB.`);
    await saveStream(response.body ?? [], file.path, overLimit);
    return Date.parse(response.headers.get('Last-Modified')) || undefined;
  } catch (error) {
    throw requestFailure(file.name, error);
  }
}

async function copy(source, file) {
  await checkFiles([{ path: source, name: file.name }]);
  const before = await stat(source);
  await copyFile(source, file.path);
  if ((await stat(source)).mtimeMs !== before.mtimeMs)
    throw new ImportError(`${file.name} is still being written.`);
  return Math.floor(before.mtimeMs);
}

async function digestOf(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function importSource(service, feed, source, { folder, signal }) {
  const name = isUrl(source) ? source.replace(/[?#].*/s, '') : source;
  const file = { path: path.join(folder, 'source'), name };
  const changedAt = await (isUrl(source)
    ? download(source, file, signal)
    : copy(source, file));

  // The same bytes again are no news, whatever their date: a stuck source must age, not pass for live.
  const digest = await digestOf(file.path);
  if (feed.state[source] === digest) return;
  await runImport(service, feed.kind, [file], {
    asOf: new Date(Math.min(changedAt ?? Infinity, Date.now())).toISOString(),
    whole:
      service.importKinds[feed.kind].feedIsWholeList &&
      feed.sources.length === 1,
    signal,
  });
  feed.state[source] = digest;
}

/** Imports each source on its own, as of its own date, so that one that fails holds up no other. */
export async function runFileFeed(service, feed, signal) {
  const failures = [];
  for (const source of feed.sources)
    await inWorkDir(service.settings, folder =>
      importSource(service, feed, source, { folder, signal }),
    ).catch(error => failures.push(error.message));
  if (failures.length) throw new ImportError(failures.join(' '));
  await clearFailure(service.db, feed.kind);
  return feed.everyMinutes * MINUTE_MS;
}
