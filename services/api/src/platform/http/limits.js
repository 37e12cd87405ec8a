import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import express from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '#rules';
import { createFairQueue } from '../fairQueue.js';
import { ApiError } from './ApiError.js';

/** Thousands of phones can share one carrier address, so an address gets this many users' allowance. */
const USERS_PER_ADDRESS = 50;

export const jsonBody = express.json({ limit: '256kb' });

export const addressOf = request => ipKeyGenerator(request.ip ?? '');

/** Who a call is from, for a fair queue. */
export const callerOf = request => ({
  address: addressOf(request),
  userId: request.session?.userId,
});

/** Answers 429 past `limit` calls in a window, counted by `keyGenerator(request)` in this process. */
export const limitCalls = options =>
  rateLimit({
    windowMs: MINUTE_MS,
    keyGenerator: addressOf,
    legacyHeaders: false,
    validate: false,
    handler({ rateLimit: { resetTime } }, _response, next) {
      const retryAfterS = Math.max(
        1,
        Math.ceil((resetTime - Date.now()) / 1000),
      );
      const wording = {
        en: `Too many requests. Try again in ${retryAfterS} s.`,
        ko: `요청이 너무 많습니다. ${retryAfterS}초 후에 다시 시도하세요.`,
      };
      next(new ApiError(429, 'tooManyRequests', wording, { retryAfterS }));
    },
    ...options,
  });

export const limitEachAddress = ({ callsPerMinute }) =>
  limitCalls({ limit: callsPerMinute * USERS_PER_ADDRESS });

export const limitEachDriver = ({ callsPerMinute }, options) =>
  limitCalls({
    limit: callsPerMinute,
    keyGenerator: request => request.session.userId,
    ...options,
  });

/** The share of a call's time that is then left to others. */
const REST_SHARE = 0.5;

/**
 * For calls that compute on the event loop. They run one at a time, from a fair queue. A rest follows
 * each, because a turn of the loop accepts only one connection and moves the embedded database on by
 * one statement, so back-to-back calls would starve both.
 */
export function oneAtATime(maxWaiting) {
  const inTurn = createFairQueue({ concurrency: 1, maxWaiting });
  return (request, _response, next) =>
    inTurn(async () => {
      await nextTurn();
      const start = performance.now();
      next();
      const restMs = (performance.now() - start) * REST_SHARE;
      if (restMs >= 1) await sleep(restMs);
    }, callerOf(request));
}
