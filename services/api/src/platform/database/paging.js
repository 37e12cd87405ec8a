// Paging and word search for the console's tables. A page is `{ rows, total, page, pageSize }`.
import { sql } from 'kysely';

export const PAGE_SIZE = 25;

/** A page past the end gives the last one, as when the last row of a list has just been dealt with. */
export async function paged(total, asked, rowsFrom) {
  const page = Math.max(1, Math.min(asked, Math.ceil(total / PAGE_SIZE)));
  const rows = await rowsFrom((page - 1) * PAGE_SIZE);
  return { rows, total, page, pageSize: PAGE_SIZE };
}

export async function pageOf(query, page) {
  const { total } = await query
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return paged(total, page, first =>
    query.limit(PAGE_SIZE).offset(first).execute(),
  );
}

export const wordsOf = q => q.toLowerCase().split(/\s+/).filter(Boolean);

/** Every word of `q` occurs somewhere in `texts`, which are column names or SQL. */
export function holdsWords(q, ...texts) {
  const parts = texts.map(text =>
    typeof text === 'string' ? sql.ref(text) : text,
  );
  const haystack = sql`lower(concat_ws(' ', ${sql.join(parts)}))`;
  const tests = wordsOf(q).map(word => sql`strpos(${haystack}, ${word}) > 0`);
  return sql.join([sql`true`, ...tests], sql` and `);
}
