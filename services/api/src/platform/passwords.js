import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { createFairQueue } from './fairQueue.js';

// scrypt runs off the event loop and reads the whole password, however long.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 2 ** 20 };
const KEY_BYTES = 32;

// Compression and file reads need the rest of libuv's four threads. A full queue is about 15 s of work.
const inTurn = createFairQueue({ concurrency: 2, maxWaiting: 120 });

const derive = (password, salt, caller) =>
  inTurn(
    () => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, COST),
    caller,
  );

export async function hashPassword(password, caller) {
  const salt = randomBytes(16).toString('hex');
  return `scrypt$${salt}$${(await derive(password, salt, caller)).toString('hex')}`;
}

/** With no hash it does the same work, so the time taken does not tell which accounts exist. */
export async function passwordMatches(password, hash, caller) {
  const [, salt = '', expected] = hash?.split('$') ?? [];
  const actual = await derive(password, salt, caller);
  return Boolean(hash) && timingSafeEqual(actual, Buffer.from(expected, 'hex'));
}
