// Parsing runs in a process of its own: it cannot hold up the server's event loop, all its memory
// is given back, and a file too large for it ends only that import.
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';
import { inflateRawSync } from 'node:zlib';
import { ImportError } from './ImportError.js';

const MAIN = fileURLToPath(new URL('readerMain.js', import.meta.url));
const HEAP_MB = 4096;

/** Rows stay compressed until they are written, so that only a batch is ever unpacked here. */
const packedRows = () => ({
  length: 0,
  packs: [],
  *[Symbol.iterator]() {
    for (const pack of this.packs) yield* deserialize(inflateRawSync(pack));
  },
});

/**
 * Calls `job(input, emit)` of the module at `url` there. `onEvent` gets what it emits. Resolves to
 * its result, an object whose arrays have become lazy iterables with a `length`.
 */
export function runInReader(url, input, { onEvent, signal } = {}) {
  const child = fork(MAIN, {
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    signal,
  });
  const lists = {};
  return new Promise((resolve, reject) => {
    child.on('message', ({ event, list, pack, length, values, failure }) => {
      if (event) onEvent(event);
      if (list) {
        lists[list] ??= packedRows();
        lists[list].packs.push(pack);
        lists[list].length += length;
      }
      if (values) resolve({ ...values, ...lists });
      if (failure)
        reject(
          Object.assign(
            failure.code === 'cannotImport' ? new ImportError('') : new Error(),
            failure,
          ),
        );
    });
    child.on('error', reject);
    child.on('close', (code, killedBy) =>
      reject(
        new ImportError(
          `Reading stopped (${killedBy ?? `exit ${code}`}), most likely for lack of memory. Split the file, or add memory.`,
        ),
      ),
    );
    child.send({ url: String(url), input });
  });
}
