import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { recordChange } from '../../platform/changes/recordChange.js';
import { alertInboxItem, reviseInboxAlert } from './alerts.js';

const MAX_ITEMS = 100;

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

/** The items that have not expired, newest first. */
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
    .where(sql`coalesce(expires_at > now(), true)`)
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .limit(MAX_ITEMS)
    .execute();
