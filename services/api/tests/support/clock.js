import { jest } from '@jest/globals';

const TIMERS = [
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Runs `work` while this process's date is `aheadMs` ahead. */
export async function withClockAhead(aheadMs, work) {
  jest.useFakeTimers({ now: Date.now() + aheadMs, doNotFake: TIMERS });
  try {
    return await work();
  } finally {
    jest.useRealTimers();
  }
}
