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

const withSavedAt = ({ rows: [row] }) =>
  row && { ...JSON.parse(row.json), savedAt: row.saved_at };

/** The reply under `key`, or else the newest whose key starts with `family`. */
export const readCachedReply = (db, key, family = key) =>
  db
    .execute(
      `SELECT json, saved_at FROM cached_replies WHERE instr(key, ?) = 1
       ORDER BY key = ? DESC, rowid DESC LIMIT 1`,
      [family, key],
    )
    .then(withSavedAt);

/** The newest copy of a station in any kept list. */
export const readCachedStation = (db, stationId) =>
  db
    .execute(
      `SELECT station.value AS json, saved_at
       FROM cached_replies, json_each(cached_replies.json, '$.stations') AS station
       WHERE station.value ->> 'id' = ? ORDER BY cached_replies.rowid DESC LIMIT 1`,
      [stationId],
    )
    .then(withSavedAt);
