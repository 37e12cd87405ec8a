import { once } from 'node:events';
import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { deflateRawSync } from 'node:zlib';
// Most jobs need these, and a spare reader has time to load them.
import '#rules';
import './table/readTable.js';

const ROWS_PER_PACK = 500;

const send = promisify(process.send.bind(process));

async function sendResult(result) {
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
  await send({ values });
}

process.once('disconnect', () => process.exit());
const [{ url, input }] = await once(process, 'message');
try {
  const { job } = await import(url);
  await sendResult(await job(input, event => process.send({ event })));
} catch (error) {
  const { message, stack } = error;
  await send({ failure: { ...error, message, stack } });
}
process.disconnect();
