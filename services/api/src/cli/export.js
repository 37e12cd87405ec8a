import { writeFile } from 'node:fs/promises';
import { exportCsv } from '../features/operator/index.js';
import { onServerOrStore } from './onServerOrStore.js';

export async function run(what, file) {
  const csv = await onServerOrStore({
    async onServer(call) {
      const response = await call(
        'GET',
        `/operator/exports/${encodeURIComponent(what)}`,
      );
      // As bytes, since decoding would drop the byte-order mark.
      return Buffer.from(await response.arrayBuffer());
    },
    onStore: ({ db }) => exportCsv(db, what),
  });
  if (!file) {
    // A reader such as `head` may hang up early.
    process.stdout.on(
      'error',
      ({ code }) => (process.exitCode = code === 'EPIPE' ? 0 : 1),
    );
    process.stdout.write(csv);
    return;
  }
  await writeFile(file, csv, { flag: 'wx' }).catch(error => {
    if (error.code !== 'EEXIST') throw error;
    throw new Error(
      `${file} exists, and may hold what someone typed. Name a new file.`,
    );
  });
  console.log(
    what === 'unplaced'
      ? `Wrote ${file}. Fill in lat and lng, then run: evfuel import fuel-positions ${file}`
      : `Wrote ${file}.`,
  );
}
