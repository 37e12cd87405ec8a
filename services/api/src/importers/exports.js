import { stringify } from 'csv-stringify/sync';
import { ApiError } from '../http/ApiError.js';
import { unplacedStations } from '../repositories/placement.js';

const yesOrNo = known => ({ true: 'Y', false: 'N' })[known];

const EXPORTS = {
  // Its columns are those that `import fuel-positions` reads.
  unplaced: async db => ({
    columns: [
      'id',
      'name',
      'address',
      'brand',
      'fuels',
      'lat',
      'lng',
      'car_wash',
      'store',
    ],
    rows: (await unplacedStations(db)).map(station => ({
      ...station,
      brand: station.brandName,
      fuels: Object.keys(station.prices).join(' '),
      car_wash: yesOrNo(station.hasCarWash),
      store: yesOrNo(station.hasStore),
    })),
  }),
};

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
