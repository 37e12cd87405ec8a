const MAX_REPLIES = 150;

/** Keeps a reply for use offline, and drops the oldest past the limit. */
export const cacheReply = (db, key, reply) =>
  db.executeBatch([
    [
      'INSERT OR REPLACE INTO cached_replies VALUES (?, ?, ?)',
      [key, JSON.stringify(reply), Date.now()],
    ],
    [
      `DELETE FROM cached_replies WHERE key IN
         (SELECT key FROM cached_replies ORDER BY rowid DESC LIMIT -1 OFFSET ${MAX_REPLIES})`,
    ],
  ]);

export async function readCachedReply(db, key) {
  const {
    rows: [row],
  } = await db.execute(
    'SELECT json, saved_at FROM cached_replies WHERE key = ?',
    [key],
  );
  return row && { ...JSON.parse(row.json), savedAt: row.saved_at };
}
