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

export const inboxAlerts = {
  inbox: {
    raisedBy: 'inbox',
    stands: sql`EXISTS (SELECT FROM inbox_items WHERE id = a.target_id AND coalesce(expires_at > now(), true))`,
  },
};
