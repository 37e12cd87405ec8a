import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import {
  checkContent,
  checkHeader,
  HEADER_BYTES,
  openGraph,
} from './graphFormat.js';
import { withInputFile } from './inputFile.js';

const READ_BYTES = 64 * 1024 * 1024;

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

async function readStart(handle, bytes) {
  for (let at = 0; at < bytes.length;) {
    const { bytesRead } = await handle.read(
      bytes,
      at,
      Math.min(READ_BYTES, bytes.length - at),
      at,
    );
    if (bytesRead === 0) return bytes.subarray(0, at);
    at += bytesRead;
  }
  return bytes;
}

/** Loads and verifies a graph. Its `buffer` can be passed to worker threads for `openGraph`. */
export function readGraph(file) {
  return withInputFile(file, async (handle, byteCount) => {
    checkHeader(
      file,
      await readStart(handle, Buffer.alloc(HEADER_BYTES)),
      byteCount,
    );
    const bytes = await readStart(
      handle,
      Buffer.from(new SharedArrayBuffer(byteCount)),
    );
    await checkContent(file, bytes);
    return openGraph(bytes.buffer);
  });
}
