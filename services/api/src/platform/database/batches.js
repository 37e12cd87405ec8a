import { sql } from 'kysely';
import { BATCH_ROWS, rowsAsTable } from './bulk.js';

/**
 * Cuts any iterable into arrays, so that a lazy one is never held whole. Within an array the last
 * row with a key wins, as one statement may not write a row twice.
 */
export function* batchesOf(rows, keyOf = row => row, size = BATCH_ROWS) {
  let batch = new Map();
  for (const row of rows) {
    batch.set(keyOf(row), row);
    if (batch.size < size) continue;
    yield [...batch.values()];
    batch = new Map();
  }
  if (batch.size) yield [...batch.values()];
}

/** `rows` as a table called `given`, with only the properties that `types` maps to SQL types. */
export function given(rows, types) {
  const names = Object.keys(types);
  const narrowed = rows.map(row => {
    const picked = {};
    for (const name of names) picked[name] = row[name];
    return picked;
  });
  return rowsAsTable(narrowed, types, 'given');
}

/** The SET list of an upsert that takes these columns from the new row. */
export const fromExcluded = columns =>
  sql.raw(columns.map(name => `${name} = excluded.${name}`).join(', '));
