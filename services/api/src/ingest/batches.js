import { sql } from 'kysely';

// Few enough rows that preparing a statement never holds the event loop for long.
const BATCH_ROWS = 5000;

const snakeCase = name => name.replace(/[A-Z]/g, '_$&').toLowerCase();

export const isoTime = time => new Date(time).toISOString();

/**
 * Cuts any iterable into arrays, so that a lazy one is never held whole. Within an array the last
 * row with a key wins, as one statement may not write a row twice.
 */
export function* batchesOf(rows, keyOf, size = BATCH_ROWS) {
  let batch = new Map();
  for (const row of rows) {
    batch.set(keyOf(row), row);
    if (batch.size < size) continue;
    yield [...batch.values()];
    batch = new Map();
  }
  if (batch.size) yield [...batch.values()];
}

/** `rows` as a table called `given`. `types` maps each property to its SQL type. */
export function given(rows, types) {
  const names = Object.keys(types);
  const columns = names.map(name => {
    const values = rows.map(row => row[name] ?? null);
    return sql`${values}::${sql.raw(types[name])}[]`;
  });
  const heading = sql.raw(names.map(snakeCase).join(', '));
  return sql`unnest(${sql.join(columns)}) as given (${heading})`;
}

/** The SET list of an upsert that takes these columns from the new row. */
export const takeNew = columns =>
  sql.raw(columns.map(name => `${name} = excluded.${name}`).join(', '));
