import { Piscina } from 'piscina';
import { createFairQueue } from '../../platform/fairQueue.js';
import { ApiError } from '../../platform/http/ApiError.js';

/** About half a second of work: a driver who would wait longer is better told to try again. */
export const WAITING_PER_WORKER = 32;

/** A call that takes this long has hung. Its worker is ended and replaced. */
const CALL_TIMEOUT_MS = 30_000;

// A plan's short-lived objects fit in this, so they are never copied to the old generation.
const YOUNG_GENERATION_MB = 96;

const BUSY = new ApiError(
  503,
  'plannerBusy',
  {
    en: 'Too many trips are being planned. Try again shortly.',
    ko: '경로 요청이 많습니다. 잠시 후 다시 시도하세요.',
  },
  { retryAfterS: 1 },
);

/** The threads that run worker.js. One that dies is replaced. */
export function createWorkerPool(size, log) {
  let piscina;
  const inTurn = createFairQueue({
    concurrency: size,
    maxWaiting: size * WAITING_PER_WORKER,
    refusal: BUSY,
  });

  function start() {
    if (piscina) return;
    piscina = new Piscina({
      filename: new URL('./worker.js', import.meta.url).href,
      minThreads: size,
      maxThreads: size,
      recordTiming: false,
      // On Linux, a flood of plans then gives way to alerts, sockets and the database.
      niceIncrement: 10,
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
    });
    piscina.on('error', ({ name }) =>
      log.error('A planning worker failed', { name }),
    );
  }

  /** Every task can be repeated, so one that loses its worker gets a second. */
  async function run(name, task, signal) {
    const attempt = () => piscina.run(task, { name, signal });
    try {
      return await attempt();
    } catch (error) {
      if (signal?.aborted) throw error;
      log.warn('A planning task failed and is tried again', { task: name });
      return attempt();
    }
  }

  async function unlessHung(work) {
    const hung = new AbortController();
    const timer = setTimeout(() => hung.abort(), CALL_TIMEOUT_MS);
    return work((name, task) => run(name, task, hung.signal)).finally(() =>
      clearTimeout(timer),
    );
  }

  return {
    size,
    start,
    run,

    /** Runs a driver's `work(run)` in its fair turn, or refuses it when too many are waiting. */
    call: (caller, work) => inTurn(() => unlessHung(work), caller),

    close: () => piscina?.destroy(),
  };
}
