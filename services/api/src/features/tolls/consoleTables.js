import { BUILT_IN_TOLL_RATES, BUILT_IN_TOLL_SECTIONS } from '#planner';
import {
  tollFareSchema,
  tollGateSchema,
  tollRateSchema,
  tollSectionSchema,
} from '#rules';
import { removeListRow, saveListRow } from '../../importing/lists.js';
import { PAGE_SIZE, paged, wordsOf } from '../../platform/database/paging.js';
import { readTolls, reloadTolls } from './repository.js';
import { TOLL_TABLES } from './tables.js';

const builtIn = rows =>
  rows.map((row, at) => ({ ...row, id: `built-in-${at}`, isBuiltIn: true }));

const BUILT_IN = {
  rates: builtIn(BUILT_IN_TOLL_RATES),
  sections: builtIn(BUILT_IN_TOLL_SECTIONS),
};

const titleOf = row => row.item ?? row.name ?? row.road;

/** What needs the operator comes first, then each title's rows from the latest back. */
const inListOrder = (one, other) =>
  Boolean(other.match?.problem && !other.isBuiltIn) -
    Boolean(one.match?.problem && !one.isBuiltIn) ||
  titleOf(one).localeCompare(titleOf(other), 'ko') ||
  (other.validFrom ?? '').localeCompare(one.validFrom ?? '');

/** Each row but a rate has the `match` that the roads in use give it, if there are roads. */
async function listRows(kind, { page, q }, { db, planning }) {
  const { tolls, matches } =
    kind === 'rates'
      ? { tolls: await readTolls(db) }
      : await planning.matchedTolls();
  const words = wordsOf(q);
  const rows = [
    ...tolls[kind].map((row, at) => ({ ...row, match: matches?.[kind][at] })),
    ...(BUILT_IN[kind] ?? []).map((row, at) => ({
      ...row,
      match: kind === 'sections' ? matches?.builtInSections[at] : undefined,
    })),
  ]
    .filter(({ item, name, route, road, place, gates }) => {
      const text = [item, name, route, road, place, gates]
        .join(' ')
        .toLowerCase();
      return words.every(word => text.includes(word));
    })
    .sort(inListOrder);
  return paged(rows.length, page, first =>
    rows.slice(first, first + PAGE_SIZE),
  );
}

const consoleTable = (kind, schema) => ({
  list: (_db, query, _mirror, service) => listRows(kind, query, service),
  schema,
  async save(trx, id, input) {
    await reloadTolls(trx);
    return saveListRow(trx, TOLL_TABLES[kind], id, input);
  },
  async remove(trx, id) {
    await reloadTolls(trx);
    await removeListRow(trx, TOLL_TABLES[kind], id);
  },
});

export const TOLL_CONSOLE_TABLES = {
  'toll-fares': consoleTable('fares', tollFareSchema),
  'toll-gates': consoleTable('gates', tollGateSchema),
  'toll-sections': consoleTable('sections', tollSectionSchema),
  'toll-rates': consoleTable('rates', tollRateSchema),
};
