import { sql } from 'kysely';
import { isoTime } from '#rules';
import { batchesOf, given } from '../platform/database/batches.js';
import { noteCount, noteOutcome } from './report.js';

/**
 * Saves a file's `rows`, which may be millions, into a table with a `givenAt`, except where a newer row has the same
 * `key`. With `replace`, the stored rows that are no newer go first.
 */
export async function importDatedRows(
  trx,
  { table, columns, key, noun },
  rows,
  { asOf, replace, report },
) {
  const names = Object.keys(columns);
  const list = some => sql.join(some.map(name => sql.id(name)));
  const updates = [...names, 'givenAt'].map(
    name => sql`${sql.id(name)} = ${sql.id('excluded', name)}`,
  );
  const at = isoTime(asOf);
  if (replace) await trx.deleteFrom(table).where('givenAt', '<=', at).execute();
  let outdated = 0;
  for (const batch of batchesOf(rows)) {
    const { numAffectedRows } = await sql`
      insert into ${sql.table(table)} as old (${list(names)}, given_at)
      select *, ${at}::timestamptz from ${given(batch, columns)}
      on conflict (${list(key)}) do update set ${sql.join(updates)}
      where excluded.given_at >= old.given_at
    `.execute(trx);
    outdated += batch.length - Number(numAffectedRows);
  }
  noteCount(report, noun, rows.length - outdated);
  noteOutcome(report, noun, { outdated });
}
