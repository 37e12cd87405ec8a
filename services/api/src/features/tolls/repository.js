import { recordChange } from '../../platform/changes/recordChange.js';
import { writeRows } from '../../platform/database/bulk.js';
import { TOLL_TABLES } from './tables.js';

export const reloadTolls = trx =>
  recordChange(trx, { type: 'reload', what: 'tolls' });

export const readTollRows = (db, kind) =>
  db.selectFrom(TOLL_TABLES[kind].table).selectAll().orderBy('id').execute();

/** `{ rates, sections, gates, fares }`, as the planner's TollNetwork takes them. */
export async function readTolls(db) {
  const tolls = {};
  for (const kind of Object.keys(TOLL_TABLES))
    tolls[kind] = await readTollRows(db, kind);
  return tolls;
}

/** Saves any of the four lists. With `replace`, each list that has rows takes the place of all of its kind. */
export async function saveTolls(trx, tolls, { replace } = {}) {
  for (const [kind, { table, columns, key }] of Object.entries(TOLL_TABLES)) {
    const rows = [...(tolls[kind] ?? [])];
    if (replace && rows.length > 0) await trx.deleteFrom(table).execute();
    await writeRows(trx, table, columns, rows, { key });
  }
  await reloadTolls(trx);
}
