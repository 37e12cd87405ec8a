import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { recordChange } from '../../platform/changes/recordChange.js';
import { alertInboxItem, reviseInboxAlert } from './alerts.js';

const NEWEST_KEPT = 100;
const IS_VALID = sql`coalesce(expires_at > now(), true)`;

/** Adds an item to every driver's inbox, or edits the one that has its id. Only a new item alerts. */
export async function publishInboxItem(trx, item) {
  const { id = randomUUID(), kind, title, body, publishedAt } = item;
  const content = {
    kind,
    title,
    body,
    barcode: item.barcode ?? null,
    popup: item.popup ?? false,
    expiresAt: item.expiresAt ?? null,
  };
  const edited = await trx
    .updateTable('inboxItems')
    .set(content)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (edited) await reviseInboxAlert(trx, { id });
  else {
    await trx
      .insertInto('inboxItems')
      .values({ id, ...content, publishedAt: publishedAt ?? new Date() })
      .execute();
    await recordChange(trx, { type: 'inbox', id }, alertInboxItem);
  }
  return { id };
}

/** The newest items that have not expired, and older ones that can still be used: coupons, and whatever has an end date. */
export const readInbox = db =>
  db
    .selectFrom('inboxItems')
    .select([
      'id',
      'kind',
      'title',
      'body',
      'barcode',
      'popup',
      'publishedAt as receivedAt',
      'expiresAt',
    ])
    .where(IS_VALID)
    .where(
      sql`(kind = 'coupon' OR expires_at IS NOT NULL OR id IN (
        SELECT id FROM inbox_items WHERE ${IS_VALID} ORDER BY published_at DESC, id LIMIT ${NEWEST_KEPT}))`,
    )
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .execute();
