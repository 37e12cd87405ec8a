import { createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { recordChange } from '../../platform/changes/recordChange.js';
import { replaceSecret, sharedSecret } from './secrets.js';

const SECRET = 'driverSessions';

/** Ends one of a user's sessions, or with no `sessionId` all of them. */
export async function revoke(trx, { userId, sessionId }) {
  const id = sessionId ?? userId;
  await trx
    .insertInto('revocations')
    .values({ id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await recordChange(trx, { type: 'revoked', id, userId });
}

/**
 * Drivers' tokens, issued and checked with no database call. They do not expire, because a guest has
 * no other way back to their favorites.
 */
export async function openSessions({ db, changes }) {
  let key;
  let revoked;

  async function load() {
    key = createSecretKey(Buffer.from(await sharedSecret(db, SECRET)));
    const rows = await db.selectFrom('revocations').select('id').execute();
    revoked = new Set(rows.map(row => row.id));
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
      try {
        const { sub, jti } = jwt.verify(token, key, { algorithms: ['HS256'] });
        const isRevoked = revoked.has(sub) || revoked.has(jti);
        return isRevoked ? null : { userId: sub, sessionId: jti };
      } catch {
        return null;
      }
    },

    revokeAll: () =>
      changes.commit(async trx => {
        await replaceSecret(trx, SECRET);
        await recordChange(trx, { type: 'reload', what: 'sessions' });
      }),
  };
}
