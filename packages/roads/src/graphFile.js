import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  checkContent,
  checkHeader,
  HEADER_BYTES,
  openGraph,
} from './graphFormat.js';
import { withInputFile } from './inputFile.js';

/** A few milliseconds of checksum, so that a server goes on answering while it loads new roads. */
const CHUNK_BYTES = 8 * 1024 * 1024;
const READS_AT_ONCE = 3;

/** Replaces the file in one step, once the new one is wholly on disk. */
export async function writeGraph(file, graph) {
  const draft = `${file}.${randomUUID()}.partial`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(draft, new Uint8Array(graph.buffer), { flush: true });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Fills `bytes` from the same place in the file, from `start` up to `end`, and gives how far it got. */
async function readInto(handle, bytes, start, end) {
  let at = start;
  while (at < end) {
    const { bytesRead } = await handle.read(bytes, at, end - at, at);
    if (bytesRead === 0) break;
    at += bytesRead;
  }
  return at;
}

/** Fills `bytes` by several reads at once, and yields the end of each chunk in order, one to a turn of the event loop. */
async function* readChunks(handle, bytes) {
  const starts = Array.from(
    { length: Math.ceil(bytes.length / CHUNK_BYTES) },
    (_, chunk) => chunk * CHUNK_BYTES,
  );
  const ends = Readable.from(starts).map(
    start =>
      readInto(
        handle,
        bytes,
        start,
        Math.min(bytes.length, start + CHUNK_BYTES),
      ),
    { concurrency: READS_AT_ONCE },
  );
  for await (const end of ends) {
    yield end;
    await nextTurn();
  }
}

/** Loads and verifies a graph. Its `buffer` can be passed to worker threads for `openGraph`. */
export function readGraph(file) {
  return withInputFile(file, async (handle, byteCount) => {
    const header = Buffer.alloc(HEADER_BYTES);
    const headerEnd = await readInto(handle, header, 0, HEADER_BYTES);
    checkHeader(file, header.subarray(0, headerEnd), byteCount);
    const bytes = Buffer.from(new SharedArrayBuffer(byteCount));
    await checkContent(file, bytes, readChunks(handle, bytes));
    return openGraph(bytes.buffer);
  });
}
