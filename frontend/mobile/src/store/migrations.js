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
