// Files and the console write the same lists. A file that says of a row what the last one did leaves the
// operator's edit or delete of it alone. A list is `{ table, key, columns, noun }`.
import { isoTime } from '#rules';
import { writeRows } from '../platform/database/bulk.js';
import { noteOutcome, noteSkipped } from './report.js';

const EDITED = {
  en: 'it was changed or deleted in the console, and the file says nothing new of it',
  ko: '콘솔에서 고치거나 지운 항목이고 파일 내용은 전과 같음',
};

const EDIT_TYPES = {
  list: 'text',
  key: 'text',
  edited: 'boolean',
  asOf: 'timestamptz',
};

export const keyOf = (list, row) =>
  list.key.map(column => row[column] ?? '').join('|');

/** A row's own columns, with null for what it lacks. */
export const valuesOf = ({ columns }, row) =>
  Object.fromEntries(
    Object.keys(columns).map(column => [column, row[column] ?? null]),
  );

export const isSameRow = ({ columns }, row, other) =>
  Boolean(other) &&
  Object.keys(columns).every(
    column => (row[column] ?? null) === (other[column] ?? null),
  );

const writeEntries = (trx, types, entries) =>
  writeRows(trx, 'listRows', types, entries, { key: ['list', 'key'] });

export function noteEdited(trx, list, rows) {
  const asOf = isoTime(Date.now());
  const keys = new Set(rows.map(row => keyOf(list, row)));
  return writeEntries(
    trx,
    EDIT_TYPES,
    Array.from(keys, key => ({ list: list.table, key, edited: true, asOf })),
  );
}

/** Notes what a file says of `rows`, and that it no longer has those that are `gone`. */
export function noteFiled(trx, list, { rows, gone = [] }, { asOf }) {
  const entry = (row, filed) => ({
    list: list.table,
    key: keyOf(list, row),
    filed,
    edited: false,
    asOf: isoTime(asOf),
  });
  return writeEntries(trx, { ...EDIT_TYPES, filed: 'jsonb' }, [
    ...rows.map(row => entry(row, valuesOf(list, row))),
    ...gone.map(row => entry(row, null)),
  ]);
}

/**
 * `news` are those of a file's `rows` that may be written; the report tells of the others. `isOlder(row)`
 * says whether the file comes after the last word on a row.
 */
export async function findNews(trx, list, rows, { asOf, replace, report }) {
  const entries = await trx
    .selectFrom('listRows')
    .selectAll()
    .where('list', '=', list.table)
    .execute();
  const byKey = new Map(entries.map(entry => [entry.key, entry]));
  const isOlder = row => !(byKey.get(keyOf(list, row))?.asOf > new Date(asOf));
  const news = rows.filter(row => {
    const { edited, filed } = byKey.get(keyOf(list, row)) ?? {};
    if (edited && !replace && isSameRow(list, row, filed)) {
      noteSkipped(report, EDITED, subjectOf(list, row));
      return false;
    }
    if (!isOlder(row)) noteOutcome(report, list.noun, { outdated: 1 });
    return isOlder(row);
  });
  return { news, isOlder };
}

export const subjectOf = (list, row) =>
  list.key
    .map(column => row[column])
    .filter(Boolean)
    .join(' · ');
