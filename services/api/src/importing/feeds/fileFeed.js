import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '#rules';
import { checkFiles, overLimit } from '../files.js';
import { ImportError } from '../ImportError.js';
import { runImport } from '../runImport.js';
import { saveStream } from '../upload.js';
import { composed, wordingOf } from '../wording.js';
import { inWorkDir } from '../workDir.js';
import { requestFailure, statusFailure } from './request.js';
import { isUrl, shownSources } from './sources.js';

const DOWNLOAD_MS = 15 * MINUTE_MS;
const SILENCE_MS = 45_000;

/** Returns when the source says that it last changed, in epoch ms, if it does. */
async function download(url, file, { signal: stopped, silenceMs }) {
  const late = new AbortController();
  const giveUp = () => late.abort(new DOMException('', 'TimeoutError'));
  const whole = setTimeout(giveUp, DOWNLOAD_MS);
  const silence = setTimeout(giveUp, silenceMs);
  async function* heard(chunks) {
    for await (const chunk of chunks) {
      silence.refresh();
      yield chunk;
    }
  }
  try {
    const signal = AbortSignal.any([stopped, late.signal]);
    const response = await fetch(url, { signal });
    if (!response.ok) throw statusFailure(file.name, response.status);
    await saveStream(heard(response.body ?? []), file.path, () =>
      overLimit(file.name),
    );
    return Date.parse(response.headers.get('Last-Modified')) || undefined;
  } catch (error) {
    throw requestFailure(file.name, error);
  } finally {
    clearTimeout(whole);
    clearTimeout(silence);
  }
}

async function copy(source, file) {
  await checkFiles([{ path: source, name: file.name }]);
  const before = await stat(source);
  await copyFile(source, file.path);
  if ((await stat(source)).mtimeMs !== before.mtimeMs)
    throw new ImportError({
      en: `${file.name} is still being written.`,
      ko: `${file.name}: 파일을 아직 쓰는 중입니다.`,
    });
  return Math.floor(before.mtimeMs);
}

async function digestOf(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function importSource(service, feed, source, file, options) {
  const startedAt = Date.now();
  const changedAt = await (isUrl(source)
    ? download(source, file, options)
    : copy(source, file));

  // The same bytes again are no news, whatever their date: a stuck source must age, not pass for live.
  const digest = await digestOf(file.path);
  if (feed.state[source] === digest) return;
  await runImport(service, feed.kind, [file], {
    asOf: new Date(Math.min(changedAt ?? Infinity, startedAt)).toISOString(),
    whole:
      service.importKinds[feed.kind].feedIsWholeList &&
      feed.sources.length === 1,
    feed,
    source,
    signal: options.signal,
  });
  feed.state[source] = digest;
}

/** Imports each source on its own, as of its own date, so that one that fails holds up no other. */
export async function runFileFeed(
  service,
  feed,
  signal,
  silenceMs = SILENCE_MS,
) {
  const names = shownSources(feed.sources);
  const failures = [];
  for (const [at, source] of feed.sources.entries())
    await inWorkDir(service.settings, folder => {
      const file = { path: path.join(folder, 'source'), name: names[at] };
      return importSource(service, feed, source, file, { signal, silenceMs });
    }).catch(error => {
      if (error.name === 'AbortError') throw error;
      failures.push(wordingOf(error));
    });
  if (failures.length)
    throw new ImportError(composed(say => failures.map(say).join(' ')));
  return feed.everyMinutes * MINUTE_MS;
}
