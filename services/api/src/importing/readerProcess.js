// Parsing runs in a process of its own: it cannot hold up the server's event loop, all its memory
// is given back, and a file too large for it ends only that import.
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';
import { inflateRawSync } from 'node:zlib';
import { ImportError } from './ImportError.js';

const MAIN = fileURLToPath(new URL('readerMain.js', import.meta.url));
const HEAP_MB = 4096;
/** Twice Node's default, so that more of a row's garbage is dead before it would be copied. */
const YOUNG_HEAP_MB = 32;

const startReader = () =>
  fork(MAIN, {
    serialization: 'advanced',
    execArgv: [
      `--max-old-space-size=${HEAP_MB}`,
      `--max-semi-space-size=${YOUNG_HEAP_MB}`,
    ],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

/**
 * Starting a reader takes longer than reading a status delta, so once a server has used one it
 * keeps the next one waiting. Each still does one job.
 */
export function openReaders() {
  let spare;
  let isClosed = false;

  function startSpare() {
    // One that fails to start is not connected, and `take` then starts another.
    if (!isClosed) spare ??= startReader().on('error', () => {});
  }

  return {
    take() {
      const reader = spare?.connected ? spare : startReader();
      spare = undefined;
      return reader.once('close', startSpare);
    },
    close() {
      isClosed = true;
      spare?.kill();
    },
  };
}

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
 * A service gives its `readers`.
 */
export async function runInReader(url, input, options = {}) {
  const { onEvent, signal, readers } = options;
  signal?.throwIfAborted();
  const child = readers?.take() ?? startReader();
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
    function abort() {
      child.kill();
      reject(signal.reason);
    }
    signal?.addEventListener('abort', abort);
    child.on('close', () => signal?.removeEventListener('abort', abort));
    child.on('error', reject);
    child.on('close', (code, killedBy) =>
      reject(
        new ImportError({
          en: `Reading stopped (${killedBy ?? `exit ${code}`}), most likely for lack of memory. Split the file, or add memory.`,
          ko: `읽기가 중단되었습니다(${killedBy ?? `exit ${code}`}). 메모리 부족일 가능성이 큽니다. 파일을 나누거나 메모리를 늘리세요.`,
        }),
      ),
    );
    child.send({ url: String(url), input });
  });
}
