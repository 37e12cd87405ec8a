import { sql } from 'kysely';
import { recordChange } from '../../platform/changes/recordChange.js';

/**
 * An idle guest is forgotten only if they have no favorite and no report. Their token stays good, and
 * the app sends its subscriptions again.
 */
const FORGET_IDLE_GUESTS = sql`
  DELETE FROM users
  WHERE email IS NULL AND seen_at < now() - interval '1 year'
    AND NOT EXISTS (SELECT FROM favorites WHERE user_id = users.id)
    AND NOT EXISTS (SELECT FROM reports WHERE user_id = users.id)
    AND NOT EXISTS (SELECT FROM alerts WHERE user_id = users.id)`;

export async function pruneAccounts({ changes, sessions }) {
  await sessions.saveSeen();
  await changes.commit(async trx => {
    await FORGET_IDLE_GUESTS.execute(trx);
    const { numAffectedRows } =
      await sql`DELETE FROM revocations WHERE kept_until < now()`.execute(trx);
    if (numAffectedRows > 0)
      await recordChange(trx, { type: 'reload', what: 'sessions' });
  });
}
