import { sql } from 'kysely';

/** One row serves every driver. An item that is back-dated or already over alerts nobody. */
export const alertInboxItem = (trx, { id }) =>
  sql`
    INSERT INTO alerts (type, target_id, data)
    SELECT 'inbox', id, jsonb_build_object('kind', kind, 'title', title)
    FROM inbox_items
    WHERE id = ${id} AND published_at > now() - interval '1 hour' AND coalesce(expires_at > now(), true)`.execute(
    trx,
  );

/** A phone that has not fetched the alert yet gets the item as it now is. */
export const reviseInboxAlert = (trx, { id }) =>
  sql`
    UPDATE alerts SET data = jsonb_build_object('kind', kind, 'title', title)
    FROM inbox_items item WHERE item.id = ${id} AND user_id IS NULL AND type = 'inbox' AND target_id = item.id`.execute(
    trx,
  );

export const inboxAlerts = {
  inbox: {
    raisedBy: 'inbox',
    stands: sql`EXISTS (SELECT FROM inbox_items WHERE id = a.target_id AND coalesce(expires_at > now(), true))`,
    storedFigures: sql`(SELECT jsonb_build_object('kind', kind, 'title', title) FROM inbox_items WHERE id = a.target_id)`,
  },
};
