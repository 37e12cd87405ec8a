import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { deflateRawSync } from 'node:zlib';
// Most jobs need these, and a spare reader has time to load them.
import '#rules';
import './table/readTable.js';

const ROWS_PER_PACK = 500;

const send = promisify(process.send.bind(process));

/** Sends the lists in packs, and returns the other values. */
async function sendLists(result) {
  const values = {};
  for (const [list, rows] of Object.entries(result)) {
    if (!Array.isArray(rows) || !rows.length) {
      values[list] = rows;
      continue;
    }
    for (let start = 0; start < rows.length; start += ROWS_PER_PACK) {
      const some = rows.slice(start, start + ROWS_PER_PACK);
      const pack = deflateRawSync(serialize(some), { level: 1 });
      await send({ list, pack, length: some.length });
    }
  }
  return values;
}

async function answer({ url, input }) {
  try {
    const { job } = await import(url);
    const result = await job(input, event => process.send({ event }));
    return { values: await sendLists(result) };
  } catch (error) {
    const { message, stack } = error;
    return { failure: { ...error, message, stack } };
  }
}

process.once('disconnect', () => process.exit());
process.on('message', async request => {
  const outcome = await answer(request);
  await send({ ...outcome, residentBytes: process.memoryUsage.rss() });
});
