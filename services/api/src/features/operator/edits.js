// The log of the console's edits. A list's reply carries its `version`, which a save sends back as
// If-Match; Idempotency-Key marks the tries of one form.
import { sql } from 'kysely';
import { ApiError } from '../../platform/http/ApiError.js';

const requestKeyOf = request =>
  request.get('Idempotency-Key')?.slice(0, 100) ?? null;

/** Read it before the rows, so that it is never newer than they are. */
export async function currentVersion(db) {
  const { version } = await db
    .selectFrom('operatorEdits')
    .select(({ fn }) => fn.max('id').as('version'))
    .executeTakeFirst();
  return version ?? 0;
}

const editsOf = (db, table) =>
  db
    .selectFrom('operatorEdits')
    .selectAll()
    .where('tableName', '=', table)
    .orderBy('id', 'desc');

/** The id of the row that an earlier try of this request added. */
export async function rowAddedBy(db, request, table) {
  const earlier = await editsOf(db, table)
    .where('requestKey', '=', requestKeyOf(request))
    .executeTakeFirst();
  return earlier?.rowId ?? undefined;
}

export async function refuseIfEdited(db, request, table, id) {
  const [seen] = /\d{1,15}/.exec(request.get('If-Match') ?? '') ?? [];
  if (!seen || !id) return;
  const latest = await editsOf(db, table)
    .where('rowId', '=', id)
    .where('id', '>', seen)
    .executeTakeFirst();
  if (!latest || (latest.requestKey ?? '') === requestKeyOf(request)) return;
  throw new ApiError(412, 'editedMeanwhile', {
    en: `${latest.operator} changed this after you loaded it. Look at their change, or try again to replace it.`,
    ko: `불러온 뒤에 ${latest.operator} 님이 이 항목을 바꿨습니다. 바뀐 내용을 확인하거나, 다시 시도해 덮어쓰세요.`,
  });
}

export const noteEdit = (db, request, table, id) =>
  db
    .insertInto('operatorEdits')
    .values({
      tableName: table,
      rowId: id ?? null,
      operator: request.operator ?? 'evfuel',
      requestKey: requestKeyOf(request),
      editedAt: new Date(),
    })
    .execute();

export const PRUNE_EDITS = sql`delete from operator_edits where edited_at < now() - interval '7 days'`;
