import { ApiError } from './http/ApiError.js';

const BUSY = new ApiError(
  503,
  'busy',
  {
    en: 'The server is busy. Try again shortly.',
    ko: '서버가 혼잡합니다. 잠시 후 다시 시도하세요.',
  },
  { retryAfterS: 1 },
);

/** Negative when call `a` should start before `b`. */
const byTurn = (a, b) =>
  a.address.turnAt - b.address.turnAt || a.user.turnAt - b.user.turnAt;

/** Negative when call `a` comes from a greedier caller than `b`. */
const byGreed = (a, b) =>
  b.address.calls - a.address.calls || b.user.calls - a.user.calls;

/**
 * Shares `concurrency` places among addresses, and an address's share among its users. A caller whose
 * task took some time goes behind all who arrive within as long again, and no user takes the last of
 * several places. Past `maxWaiting`, the caller with the most calls has the newest one refused.
 *
 * Returns `run(task, { address, userId })`. Tasks with no caller count as one caller's, and run in order.
 */
export function createFairQueue({ concurrency, maxWaiting, refusal = BUSY }) {
  const placesPerUser = Math.max(1, concurrency - 1);
  const shares = new Map();
  const waiting = new Set();
  let running = 0;

  function join(key) {
    if (!shares.has(key))
      shares.set(key, { key, calls: 0, running: 0, turnAt: performance.now() });
    const share = shares.get(key);
    share.calls += 1;
    return share;
  }

  function leave({ address, user }) {
    for (const share of [address, user])
      if (--share.calls === 0) shares.delete(share.key);
  }

  function setTurn({ address, user }, at) {
    for (const share of [address, user])
      share.turnAt = Math.max(share.turnAt, at);
  }

  async function start(call) {
    const startedAt = performance.now();
    waiting.delete(call);
    running += 1;
    call.user.running += 1;
    setTurn(call, startedAt);
    try {
      call.resolve(await call.task());
    } catch (error) {
      call.reject(error);
    }
    running -= 1;
    call.user.running -= 1;
    setTurn(call, 2 * performance.now() - startedAt);
    leave(call);
    startNext();
  }

  function startNext() {
    if (running === concurrency) return;
    let next;
    for (const call of waiting) {
      const mayStart = !call.userId || call.user.running < placesPerUser;
      if (mayStart && (!next || byTurn(call, next) < 0)) next = call;
    }
    if (next) start(next);
  }

  function refuseGreediest() {
    const call = [...waiting].reduce((a, b) => (byGreed(a, b) < 0 ? a : b));
    waiting.delete(call);
    leave(call);
    call.reject(refusal);
  }

  return (task, { address = '', userId = '' } = {}) =>
    new Promise((resolve, reject) => {
      waiting.add({
        task,
        resolve,
        reject,
        userId,
        address: join(`address ${address}`),
        user: join(`user ${userId || address}`),
      });
      startNext();
      if (waiting.size > maxWaiting) refuseGreediest();
    });
}
