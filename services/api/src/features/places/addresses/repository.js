import { sql } from 'kysely';
import { noteCount } from '../../../importing/report.js';
import { recordChange } from '../../../platform/changes/recordChange.js';
import {
  jsonRows,
  rowsAsTable,
  selectAsJson,
  writeRows,
} from '../../../platform/database/bulk.js';

const COLUMNS = {
  key: 'text',
  street: 'text',
  mainNumber: 'integer',
  number: 'text',
  areas: 'text',
  lat: 'float8',
  lng: 'float8',
};
/** On each side of a number. Every city's 중앙로 has the same numbers, so there must be many. */
const NEIGHBOURS = 150;
const ROWS_PER_WRITE = 20_000;

/** A national list has millions of rows, so they are never all unpacked. */
export async function importAddresses(trx, { addresses }, { report }) {
  const write = rows =>
    writeRows(trx, 'knownAddresses', COLUMNS, rows, { key: ['key'] });
  const rows = [];
  for (const address of addresses)
    if (rows.push(address) === ROWS_PER_WRITE) await write(rows.splice(0));
  await write(rows);
  await recordChange(trx, { type: 'reload', what: 'fuel' });
  noteCount(report, { en: 'addresses', ko: '주소' }, addresses.length);
}

/** The imported addresses around each `{ street, number }`, as the Locator takes them. */
export async function readKnownAddresses(db, streets) {
  const side = (comparison, order) => sql`(
    select * from known_addresses known
    where known.street = wanted.street and main_number ${sql.raw(comparison)} wanted.number
    order by main_number ${sql.raw(order)} limit ${NEIGHBOURS})`;
  const rows = await selectAsJson(
    ['street', 'number', 'areas', 'lat', 'lng'],
    sql`(
      select distinct beside.*
      from ${rowsAsTable(streets, { street: 'text', number: 'integer' }, 'wanted')},
        lateral (
          select * from known_addresses known where known.street = wanted.street and main_number = wanted.number
          union all ${side('<', 'desc')} union all ${side('>', 'asc')}
        ) beside
    ) known`,
  )
    .execute(db)
    .then(jsonRows);
  return rows.map(row => ({
    ...row,
    areas: row.areas.split(' '),
    isSurveyed: true,
  }));
}
