/** Each entry takes the on-device database up one version. Append to it; never edit a released one. */
export const MIGRATIONS = [
  [
    'CREATE TABLE saved_slices (name TEXT PRIMARY KEY, json TEXT NOT NULL)',
    `CREATE TABLE cached_replies (
       key TEXT PRIMARY KEY,
       json TEXT NOT NULL,
       saved_at INTEGER NOT NULL
     )`,
  ],
  // Stations leave the replies that they came in. A list's key held its view, then its map cell.
  [
    `CREATE TABLE sightings (
       id TEXT NOT NULL,
       view TEXT NOT NULL,
       lat REAL,
       lng REAL,
       seen_at INTEGER NOT NULL,
       json TEXT NOT NULL,
       UNIQUE (id, view)
     )`,
    'CREATE INDEX sightings_by_lat ON sightings (lat)',
    `INSERT OR REPLACE INTO sightings
     SELECT station.value ->> 'id',
       CASE
         WHEN station.value ->> 'kind' = 'fuel' THEN 'fuel'
         WHEN reply.key LIKE 'nearby[%' THEN substr(rtrim(reply.key, '0123456789.,-'), 7)
         WHEN reply.key LIKE 'station(%' THEN 'detail'
         ELSE 'chargers'
       END,
       station.value ->> 'lat', station.value ->> 'lng', saved_at, station.value
     FROM cached_replies AS reply,
       json_each(iif(reply.key LIKE 'station(%', '[' || reply.json || ']', reply.json -> 'stations')) AS station
     WHERE reply.key LIKE 'nearby[%' OR reply.key LIKE 'station%' OR reply.key = 'widgetStations'
     ORDER BY reply.rowid`,
    `DELETE FROM cached_replies
     WHERE key LIKE 'nearby[%' OR key LIKE 'station%' OR key = 'widgetStations'`,
  ],
  // A vehicle had recall statuses set aside for one earlier model, and now has a list of them.
  [
    `UPDATE saved_slices SET json = json_replace(json, '$.setAside', json((
       SELECT json_group_object(earlier.key, json_array(json(earlier.value)))
       FROM json_each(saved_slices.json, '$.setAside') AS earlier)))
     WHERE name = 'recallRecords'`,
  ],
];

/** Brings a database to the last version. Each step is all or nothing. */
export async function migrate(db, migrations = MIGRATIONS) {
  const { rows } = await db.execute(
    'SELECT user_version FROM pragma_user_version',
  );
  const found = rows[0].user_version;
  if (found > migrations.length)
    throw new Error(
      `The saved data is version ${found}, and this app reads up to version ${migrations.length}. Update the app.`,
    );
  for (let version = found; version < migrations.length; version++)
    await db.executeBatch(
      [...migrations[version], `PRAGMA user_version = ${version + 1}`].map(
        sql => [sql],
      ),
    );
}
