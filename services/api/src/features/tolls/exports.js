import { headingOf } from './reader.js';
import { readTollRows } from './repository.js';
import { TOLL_TABLES } from './tables.js';

/** The operator's rows of each kind, in the form that the importer reads. */
export const TOLL_EXPORTS = Object.fromEntries(
  Object.entries(TOLL_TABLES).map(([kind, { columns }]) => [
    `toll-${kind}`,
    async db => ({
      columns: Object.keys(columns).map(key => ({
        key,
        header: headingOf(kind, key),
      })),
      rows: await readTollRows(db, kind),
    }),
  ]),
);
