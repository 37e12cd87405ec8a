import { Piscina } from 'piscina';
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

/** The threads that run worker.js. They start with the first task, and one that dies is replaced. */
export function createWorkerPool(size, log) {
  let piscina;
  let calls = 0;

  function start() {
    piscina = new Piscina({
      filename: new URL('./worker.js', import.meta.url).href,
      minThreads: size,
      maxThreads: size,
      recordTiming: false,
      // On Linux, a flood of plans then gives way to alerts, sockets and the database.
      niceIncrement: 10,
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
    });
    return piscina.on('error', ({ name }) =>
      log.error('A planning worker failed', { name }),
    );
  }

  /** Every task can be repeated, so one that loses its worker gets a second. */
  async function run(name, task, signal) {
    const attempt = () => (piscina ?? start()).run(task, { name, signal });
    try {
      return await attempt();
    } catch (error) {
      if (signal?.aborted) throw error;
      log.warn('A planning task failed and is tried again', { task: name });
      return attempt();
    }
  }

  return {
    size,
    run,

    /** Runs a driver's task, or refuses it at once when too many are waiting. */
    async call(name, task) {
      if (calls >= size * (1 + WAITING_PER_WORKER)) throw BUSY;
      calls += 1;
      const hung = new AbortController();
      const timer = setTimeout(() => hung.abort(), CALL_TIMEOUT_MS);
      try {
        return await run(name, task, hung.signal);
      } finally {
        clearTimeout(timer);
        calls -= 1;
      }
    },

    close: () => piscina?.destroy(),
  };
}
