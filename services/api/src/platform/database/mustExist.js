import { sql } from 'kysely';
import { ApiError } from '../http/ApiError.js';

/** Answers 404 unless `table` has a row with this id. */
export async function mustExist(trx, table, id, column = 'id') {
  const found = await trx
    .selectFrom(table)
    .select(column)
    .where(sql`${sql.ref(column)}::text`, '=', id)
    .executeTakeFirst();
  if (found) return;
  throw new ApiError(404, 'notFound', {
    en: `"${id}" does not exist, or no longer does.`,
    ko: `"${id}" 항목이 없거나 삭제되었습니다.`,
  });
}
