import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { publishInboxItem } from './repository.js';

export const listInbox = (db, { page, q }) =>
  pageOf(
    db
      .selectFrom('inboxItems')
      .selectAll()
      .where(holdsWords(q, 'title', 'body'))
      .orderBy('publishedAt', 'desc')
      .orderBy('id'),
    page,
  );

export async function saveInboxItem(trx, id, item) {
  if (id) await mustExist(trx, 'inboxItems', id);
  return publishInboxItem(trx, { ...item, id });
}

export async function withdrawInboxItem(trx, id) {
  await mustExist(trx, 'inboxItems', id);
  await trx.deleteFrom('inboxItems').where('id', '=', id).execute();
}
