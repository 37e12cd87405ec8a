import { sql } from 'kysely';
import { doubtAmount } from '../../importing/amounts.js';
import { writeList } from '../../importing/lists.js';
import { recordChange } from '../../platform/changes/recordChange.js';

/** The ministry's roaming table runs from 180 to 510 won a kWh. */
const USUAL_WON_PER_KWH = { min: 100, max: 1000 };

export const doubtFee = won => doubtAmount(won, { usual: USUAL_WON_PER_KWH });

/** Dated rates, as importing/lists.js takes them. */
export const FEE_LIST = {
  table: 'feeRates',
  noun: { en: 'rates', ko: '요금' },
  columns: {
    operator: 'text',
    speed: 'text',
    minKw: 'float8',
    maxKw: 'float8',
    cardType: 'text',
    issuer: 'text',
    wonPerKwh: 'float8',
    validFrom: 'date',
  },
  key: [
    'operator',
    'cardType',
    'issuer',
    'validFrom',
    'speed',
    'minKw',
    'maxKw',
  ],
  doubt: ({ wonPerKwh }) => doubtFee(wonPerKwh),
};

/** A FeeRate as a row of that list, and back. */
export const feeRow = ({ wonPerKWh, minKw, ...rate }) => ({
  ...rate,
  minKw: minKw || null,
  wonPerKwh: wonPerKWh,
});
export const feeRate = ({ wonPerKwh, ...row }) => ({
  ...row,
  wonPerKWh: wonPerKwh,
});

export const reloadFees = trx =>
  recordChange(trx, { type: 'reload', what: 'fees' });

/** Saves FeeRates, with no checks. One for the same operator, card, issuer, start date, speed and band is replaced. */
export async function saveFees(trx, rates) {
  await writeList(trx, FEE_LIST, rates.map(feeRow));
  await reloadFees(trx);
}

export async function readFeeRates(db) {
  const rows = await db
    .selectFrom('feeRates')
    .select(Object.keys(FEE_LIST.columns))
    .orderBy(sql`operator, valid_from, card_type, min_kw NULLS FIRST, speed`)
    .execute();
  return rows.map(feeRate);
}
