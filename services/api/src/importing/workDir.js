import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '#rules';

const remove = folder => rm(folder, { recursive: true, force: true });

/** A killed import leaves its folder behind. */
async function removeAbandoned(root) {
  for (const name of await readdir(root)) {
    const folder = path.join(root, name);
    const found = await stat(folder).catch(() => null);
    if (found?.mtimeMs < Date.now() - DAY_MS) await remove(folder);
  }
}

/** Runs `work(folder)` with a scratch folder in DATA_DIR, from which a file can be renamed into place. */
export async function inWorkDir({ dataDir }, work) {
  const root = path.join(dataDir, 'importing');
  await mkdir(root, { recursive: true, mode: 0o700 });
  await removeAbandoned(root);
  const folder = await mkdtemp(root + path.sep);
  try {
    return await work(folder);
  } finally {
    await remove(folder);
  }
}
