// Parsing runs in a process of its own: it cannot hold up the server's event loop, a large job's
// memory is given back, and a file too large for it ends only that import.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';
import { inflateRawSync } from 'node:zlib';
import { ImportError } from './ImportError.js';

const MAIN = fileURLToPath(new URL('readerMain.js', import.meta.url));
const HEAP_MB = 4096;
/** Twice Node's default, so that more of a row's garbage is dead before it would be copied. */
const YOUNG_HEAP_MB = 32;
const LARGEST_KEPT_BYTES = 256 * 1024 ** 2;

const startReader = () =>
  fork(MAIN, {
    serialization: 'advanced',
    execArgv: [
      `--max-old-space-size=${HEAP_MB}`,
      `--max-semi-space-size=${YOUNG_HEAP_MB}`,
    ],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  })
    // A spare that fails to start is not connected, and so is not used.
    .on('error', () => {});

/**
 * Starting a reader, and warming its code, takes longer than reading a status delta. So once a server
 * has used one it keeps one waiting: the same, unless its job made it large.
 */
export function openReaders() {
  let spare;
  let isClosed = false;

  return {
    take() {
      const reader = spare?.connected ? spare : startReader();
      spare = undefined;
      return reader;
    },
    giveBack(reader, isReusable) {
      const isWanted = !isClosed && !spare;
      if (!(isWanted && isReusable)) reader.kill();
      if (isWanted) spare = isReusable ? reader : startReader();
    },
    close() {
      isClosed = true;
      spare?.kill();
    },
  };
}

const ONE_JOB_READERS = {
  take: startReader,
  giveBack: reader => reader.kill(),
};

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
  const { onEvent, signal, readers = ONE_JOB_READERS } = options;
  signal?.throwIfAborted();
  const child = readers.take();
  const lists = {};
  let isReusable = false;
  try {
    const messages = on(child, 'message', { signal, close: ['close'] });
    child.send({ url: String(url), input });
    for await (const [message] of messages) {
      const { event, list, pack, length, values, failure } = message;
      isReusable = message.residentBytes < LARGEST_KEPT_BYTES;
      if (event) onEvent(event);
      if (list) {
        lists[list] ??= packedRows();
        lists[list].packs.push(pack);
        lists[list].length += length;
      }
      if (values) return { ...values, ...lists };
      if (failure)
        throw Object.assign(
          failure.code === 'cannotImport' ? new ImportError('') : new Error(),
          failure,
        );
    }
    const cause = child.signalCode ?? `exit ${child.exitCode}`;
    throw new ImportError({
      en: `Reading stopped (${cause}), most likely for lack of memory. Split the file, or add memory.`,
      ko: `읽기가 중단되었습니다(${cause}). 메모리 부족일 가능성이 큽니다. 파일을 나누거나 메모리를 늘리세요.`,
    });
  } finally {
    readers.giveBack(child, isReusable);
  }
}
