import { readList, writeList } from '../../importing/lists.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import { TOLL_TABLES } from './tables.js';

export const reloadTolls = trx =>
  recordChange(trx, { type: 'reload', what: 'tolls' });

export const readTollRows = (db, kind) => readList(db, TOLL_TABLES[kind]);

/** `{ rates, sections, gates, fares }`, as the planner's TollNetwork takes them. */
export async function readTolls(db) {
  const read = async kind => [kind, await readTollRows(db, kind)];
  return Object.fromEntries(
    await Promise.all(Object.keys(TOLL_TABLES).map(read)),
  );
}

/** Saves any of the four lists, with no checks. */
export async function saveTolls(trx, tolls) {
  for (const [kind, list] of Object.entries(TOLL_TABLES))
    await writeList(trx, list, tolls[kind] ?? []);
  await reloadTolls(trx);
}
