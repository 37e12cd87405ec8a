import { stringify } from 'csv-stringify/sync';
import { ApiError } from '../../platform/http/ApiError.js';
import { unplacedExport } from '../fuel/index.js';
import { TOLL_EXPORTS } from '../tolls/index.js';

const EXPORTS = { unplaced: unplacedExport, ...TOLL_EXPORTS };

/** A table as CSV. The byte-order mark makes Excel read it as UTF-8, and no cell runs as a formula. */
export async function exportCsv(db, what) {
  if (!Object.hasOwn(EXPORTS, what))
    throw new ApiError(
      404,
      'unknownExport',
      `There is no such export. There is: ${Object.keys(EXPORTS).join(', ')}.`,
    );
  const { columns, rows } = await EXPORTS[what](db);
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
