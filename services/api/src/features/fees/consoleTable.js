import { sql } from 'kysely';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { deleteFee, saveFees } from './repository.js';

export async function listFees(db, { page, q }) {
  const query = db
    .selectFrom('feeRates')
    .select([
      'id',
      'operator',
      'cardType',
      'speed',
      'minKw',
      'maxKw',
      'wonPerKwh',
      'validFrom',
    ])
    .where(holdsWords(q, 'operator'))
    .orderBy('operator')
    .orderBy('validFrom', 'desc')
    .orderBy(sql`card_type, speed, coalesce(min_kw, 0), id`);
  const { rows, ...paging } = await pageOf(query, page);
  return {
    ...paging,
    rows: rows.map(({ wonPerKwh, ...rate }) => ({
      ...rate,
      wonPerKWh: wonPerKwh,
    })),
  };
}

export async function removeFee(trx, id) {
  await mustExist(trx, 'feeRates', id);
  await deleteFee(trx, id);
}

const countFees = async trx =>
  (await trx.selectFrom('feeRates').select('id').execute()).length;

/** An edit may change the rate's key, so the old row goes first. It never overwrites another rate. */
export async function saveFee(trx, id, rate) {
  if (id) await removeFee(trx, id);
  const before = await countFees(trx);
  await saveFees(trx, [rate], { asOf: new Date() });
  if ((await countFees(trx)) > before) return;
  throw new ApiError(409, 'duplicate', {
    en: 'A rate for this operator, card, speed, band and date exists. Edit that one.',
    ko: '사업자, 카드, 속도, 출력, 시작일이 같은 요금이 이미 있습니다. 그 요금을 수정하세요.',
  });
}
