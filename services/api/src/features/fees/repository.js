import { sql } from 'kysely';
import { isoTime } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';

const RATE_TYPES = {
  operator: 'text',
  speed: 'text',
  minKw: 'float8',
  maxKw: 'float8',
  cardType: 'text',
  issuer: 'text',
  won: 'float8',
  validFrom: 'date',
};

const feeKey = rate =>
  [
    rate.operator,
    rate.cardType,
    rate.issuer,
    rate.validFrom,
    rate.speed,
    rate.minKw || null,
    rate.maxKw,
  ].join();

export const reloadFees = trx =>
  recordChange(trx, { type: 'reload', what: 'fees' });

/** Saves FeeRates. One for the same operator, card, issuer, start date, speed and band is replaced. */
export async function saveFees(trx, rows, { asOf }) {
  let outdated = 0;
  for (const batch of batchesOf(rows, feeKey)) {
    const rates = batch.map(rate => ({
      ...rate,
      minKw: rate.minKw || null,
      won: rate.wonPerKWh,
    }));
    const saved = await sql`
      insert into fee_rates as old (operator, speed, min_kw, max_kw, card_type, issuer, won_per_kwh, valid_from, given_at)
      select *, ${isoTime(asOf)}::timestamptz from ${given(rates, RATE_TYPES)}
      on conflict (operator, card_type, issuer, valid_from, speed, min_kw, max_kw)
      do update set ${fromExcluded(['won_per_kwh', 'given_at'])}
      where excluded.given_at >= old.given_at
      returning id
    `.execute(trx);
    outdated += batch.length - saved.rows.length;
  }
  await reloadFees(trx);
  return { outdated };
}

export async function deleteFee(trx, id) {
  await trx.deleteFrom('feeRates').where('id', '=', id).execute();
  await reloadFees(trx);
}

export async function readFeeRates(db) {
  const rows = await db
    .selectFrom('feeRates')
    .select([
      'operator',
      'speed',
      'minKw',
      'maxKw',
      'cardType',
      'issuer',
      'wonPerKwh',
      'validFrom',
    ])
    .orderBy(sql`operator, valid_from, card_type, min_kw NULLS FIRST, speed`)
    .execute();
  return rows.map(({ wonPerKwh, ...rate }) => ({
    ...rate,
    wonPerKWh: wonPerKwh,
  }));
}
