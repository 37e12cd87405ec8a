import { sql } from 'kysely';
import { inBatches } from '../database/bulk.js';
import { CHANGES_CHANNEL } from '../database/openDatabase.js';

/**
 * Held until the transaction ends, so changes and alerts get their ids in commit order, and a reader
 * that has seen one id can never meet a lower one later.
 */
export const takeWriteLock = trx =>
  sql`SELECT pg_advisory_xact_lock(hashtext('changes'))`.execute(trx);

// A full charger sync can move half a million statuses; each process reads them in small parts.
const inParts = change =>
  change.type === 'chargerStatuses'
    ? [...inBatches(change.moves)].map(moves => ({ ...change, moves }))
    : [change];

/**
 * Stores a change, and the alerts that `raiseAlerts(trx, change)` makes of it, in the transaction that
 * makes it. Every API process applies it once that commits.
 */
export async function recordChange(trx, change, raiseAlerts) {
  await takeWriteLock(trx);
  await raiseAlerts?.(trx, change);
  for (const part of inParts(change))
    await sql`
      INSERT INTO changes (id, change)
      SELECT coalesce(max(id), 0) + 1, ${JSON.stringify(part)}::json FROM changes`.execute(
      trx,
    );
  await sql`SELECT pg_notify(${CHANGES_CHANNEL}, '')`.execute(trx);
}
