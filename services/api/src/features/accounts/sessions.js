import { createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { recordChange } from '../../platform/changes/recordChange.js';
import { inBatches } from '../../platform/database/bulk.js';
import { markSeen } from './repository.js';
import { replaceSecret, sharedSecret } from './secrets.js';

const SECRET = 'driverSessions';

/** Ends the session, or all the sessions of the user, whose id is `revocation.id`. */
export async function revoke(trx, userId, revocation) {
  await trx.insertInto('revocations').values(revocation).execute();
  await recordChange(trx, { type: 'revoked', id: revocation.id, userId });
}

/**
 * Drivers' tokens, issued and checked with no database call. They do not expire, because a guest has
 * no other way back to their favorites.
 */
export async function openSessions({ db, changes }) {
  let key;
  let revoked;
  let seen = new Set();

  async function load() {
    key = createSecretKey(Buffer.from(await sharedSecret(db, SECRET)));
    const rows = await db.selectFrom('revocations').select('id').execute();
    revoked = new Set(rows.map(row => row.id));
  }

  function claimsOf(token) {
    try {
      return jwt.verify(token, key, { algorithms: ['HS256'] });
    } catch {
      return {};
    }
  }

  await load();
  changes.subscribe(async change => {
    if (change.type === 'revoked') revoked.add(change.id);
    if (change.type === 'reload' && change.what === 'sessions') await load();
  });

  return {
    issue: ({ userId = randomUUID(), sessionId = randomUUID() } = {}) => ({
      userId,
      token: jwt.sign({ sub: userId, jti: sessionId }, key),
    }),

    /** `{ userId, sessionId }`, or null for a token that is not or no longer good. */
    check(token) {
      const { sub, jti } = claimsOf(token);
      if (!sub || revoked.has(sub) || revoked.has(jti)) return null;
      seen.add(sub);
      return { userId: sub, sessionId: jti };
    },

    isOfDeletedUser: token => revoked.has(claimsOf(token).sub),

    /** Stores who has called this process since the last time. */
    async saveSeen() {
      const userIds = [...seen];
      seen = new Set();
      for (const batch of inBatches(userIds)) await markSeen(db, batch);
    },

    revokeAll: () =>
      changes.commit(async trx => {
        await replaceSecret(trx, SECRET);
        await recordChange(trx, { type: 'reload', what: 'sessions' });
      }),
  };
}
