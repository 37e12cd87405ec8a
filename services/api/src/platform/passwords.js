import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// scrypt runs off the event loop and reads the whole password, however long.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 2 ** 20 };
const KEY_BYTES = 32;

const derive = (password, salt) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, COST);

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return `scrypt$${salt}$${(await derive(password, salt)).toString('hex')}`;
}

/** With no hash it does the same work, so the time taken does not tell which accounts exist. */
export async function passwordMatches(password, hash) {
  const [, salt = '', expected] = hash?.split('$') ?? [];
  const actual = await derive(password, salt);
  return Boolean(hash) && timingSafeEqual(actual, Buffer.from(expected, 'hex'));
}
