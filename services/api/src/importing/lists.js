// Lists of rows with ids, which files import and the console edits: fees and tolls. Beyond what edits.js needs,
// a list has `doubt(row, stored)`, which gives why a row is implausible, and may have `mostRows`.
import { sql } from 'kysely';
import { writeRows } from '../platform/database/bulk.js';
import { mustExist } from '../platform/database/mustExist.js';
import { ApiError } from '../platform/http/ApiError.js';
import {
  findNews,
  isSameRow,
  keyOf,
  noteEdited,
  noteFiled,
  subjectOf,
  valuesOf,
} from './edits.js';
import { hold, needConfirming, releaseHeld } from './held.js';
import { ImportError } from './ImportError.js';
import { grouped, noteCount, noteOutcome } from './report.js';

export const readList = (db, { table }) =>
  db.selectFrom(table).selectAll().orderBy('id').execute();

/** A row with the key of a stored one replaces it, and keeps its id. */
export const writeList = (trx, { table, columns, key }, rows) =>
  writeRows(trx, table, columns, rows, { key });

const heldKeyOf = (list, row) => `${list.table} ${keyOf(list, row)}`;

/** What is stored has been doubted before, if at all. */
function createDoubter(list, stored) {
  const byKey = new Map(stored.map(row => [keyOf(list, row), row]));
  return row =>
    isSameRow(list, row, byKey.get(keyOf(list, row)))
      ? undefined
      : list.doubt?.(row, stored);
}

async function refuseOverLimit(trx, { table, noun, mostRows }) {
  if (!mostRows) return;
  const { count } = await trx
    .selectFrom(table)
    .select(sql`count(*)`.as('count'))
    .executeTakeFirst();
  if (count > mostRows)
    throw new ImportError({
      en: `That would make ${grouped(count)} ${noun.en}, and the list takes at most ${grouped(mostRows)} rows. Delete some, or import with "replace".`,
      ko: `${noun.ko} 목록이 ${grouped(count)}행이 됩니다. ${grouped(mostRows)}행까지 가능하니 일부를 지우거나 "전체 교체"로 가져오세요.`,
    });
}

/**
 * Saves a file's rows, and holds back the implausible ones, each as `{ [name]: [row] }`. With `replace`,
 * the stored rows that the file lacks go, unless they are newer or `isSpared(row)`.
 */
export async function importList(
  trx,
  list,
  rows,
  { name, isSpared, ...options },
) {
  const { replace, confirm, report } = options;
  const stored = await readList(trx, list);
  const { news, isOlder } = await findNews(trx, list, rows, options);
  const doubt = createDoubter(list, stored);
  const [taken, held] = [[], []];
  for (const row of news) {
    const reason = !confirm && doubt(row);
    if (!reason) taken.push(row);
    else
      held.push({
        key: heldKeyOf(list, row),
        subject: subjectOf(list, row),
        reason,
        data: { [name]: [row] },
      });
  }
  const listed = new Set(rows.map(row => keyOf(list, row)));
  const gone = stored.filter(
    row =>
      replace &&
      !listed.has(keyOf(list, row)) &&
      isOlder(row) &&
      !isSpared?.(row),
  );

  await trx
    .deleteFrom(list.table)
    .where(sql`id = any (${gone.map(({ id }) => id)}::integer[])`)
    .execute();
  await writeList(trx, list, taken);
  await refuseOverLimit(trx, list);
  await noteFiled(trx, list, { rows: taken, gone }, options);
  const takenKeys = new Set(taken.map(row => heldKeyOf(list, row)));
  await releaseHeld(trx, key => takenKeys.has(key), options);
  await hold(trx, held, options);
  noteCount(report, list.noun, taken.length);
  noteOutcome(report, list.noun, { gone: gone.length });
}

/** Adds a row, or changes the one with this `id`. It never overwrites another. */
export async function saveListRow(trx, list, id, input) {
  if (id) await mustExist(trx, list.table, id);
  const row = valuesOf(list, input);
  const stored = await readList(trx, list);
  const before = stored.find(other => String(other.id) === id);
  if (
    stored.some(
      other => other !== before && keyOf(list, other) === keyOf(list, row),
    )
  )
    throw new ApiError(409, 'duplicate', {
      en: `The list already has ${subjectOf(list, row)}. Edit that row.`,
      ko: `같은 항목(${subjectOf(list, row)})이 이미 있습니다. 그 항목을 수정하세요.`,
    });
  needConfirming(createDoubter(list, stored)(row), input);

  const write = before
    ? trx.updateTable(list.table).set(row).where('id', '=', id)
    : trx.insertInto(list.table).values(row);
  const saved = await write.returning('id').executeTakeFirst();
  if (!before) await refuseOverLimit(trx, list);
  await noteEdited(trx, list, before ? [before, row] : [row]);
  return saved;
}

export async function removeListRow(trx, list, id) {
  await mustExist(trx, list.table, id);
  const rows = await trx
    .deleteFrom(list.table)
    .where('id', '=', id)
    .returningAll()
    .execute();
  await noteEdited(trx, list, rows);
}
