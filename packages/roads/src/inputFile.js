import { open } from 'node:fs/promises';
import { RoadFileError } from './errors.js';

/** Runs `read(handle, byteCount)` on a file, and closes it afterwards. */
export async function withInputFile(file, read) {
  const handle = await open(file).catch(cause => {
    const why =
      cause.code === 'ENOENT'
        ? 'does not exist'
        : `cannot be opened (${cause.code})`;
    throw new RoadFileError('missing', `${file} ${why}.`, { cause });
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile())
      throw new RoadFileError('wrongFile', `${file} is not a file.`);
    return await read(handle, stats.size);
  } finally {
    await handle.close();
  }
}
