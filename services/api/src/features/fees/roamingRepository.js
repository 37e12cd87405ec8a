import { sql } from 'kysely';
import { isoTime } from '#rules';
import {
  jsonRows,
  selectAsJson,
  writeRows,
} from '../../platform/database/bulk.js';
import { createOperatorMatcher } from './operatorNames.js';
import { reloadFees } from './repository.js';

const RATE_TYPES = {
  issuerName: 'text',
  operatorName: 'text',
  minKw: 'float8',
  maxKw: 'float8',
  wonPerKwh: 'float8',
};

export const readChargerOperators = db =>
  db
    .selectFrom('chargeStations')
    .select(['operator', 'operatorName'])
    .distinct()
    .execute();

/** The workbook's companies. `operator` is the busiId that was `assigned` or else matched, or null. */
export async function readRoamingNames(db) {
  const rows = await db
    .selectFrom('roamingNames')
    .select(['name', 'operator as assigned', 'givenAt'])
    .orderBy('name')
    .execute();
  if (!rows.length) return rows;
  const codeOf = createOperatorMatcher(await readChargerOperators(db));
  return rows.map(row => ({
    ...row,
    operator: row.assigned ?? codeOf(row.name),
  }));
}

export const readRoamingRates = async db =>
  jsonRows(
    await selectAsJson(
      Object.keys(RATE_TYPES),
      sql`roaming_rates order by operator_name, issuer_name, min_kw nulls first`,
    ).execute(db),
  );

/** Replaces the stored workbook. A name that is still in it keeps the code that it was assigned. */
export async function saveRoamingTable(trx, names, rates, { asOf }) {
  await trx.deleteFrom('roamingRates').execute();
  await trx.deleteFrom('roamingNames').where('name', 'not in', names).execute();
  await writeRows(
    trx,
    'roamingNames',
    { name: 'text', givenAt: 'timestamptz' },
    names.map(name => ({ name, givenAt: isoTime(asOf) })),
    { key: ['name'] },
  );
  await writeRows(
    trx,
    'roamingRates',
    RATE_TYPES,
    rates.map(({ wonPerKWh, ...rate }) => ({ ...rate, wonPerKwh: wonPerKWh })),
  );
  await reloadFees(trx);
}

export async function assignRoamingName(trx, name, operator) {
  await trx
    .updateTable('roamingNames')
    .set({ operator })
    .where('name', '=', name)
    .execute();
  await reloadFees(trx);
}
