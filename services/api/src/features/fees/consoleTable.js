import { sql } from 'kysely';
import { mustExist } from '../../platform/database/mustExist.js';
import {
  holdsWords,
  PAGE_SIZE,
  paged,
  pageOf,
  wordsOf,
} from '../../platform/database/paging.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { deleteFee, saveFees } from './repository.js';
import {
  assignRoamingName,
  readChargerOperators,
  readRoamingNames,
} from './roamingRepository.js';

export async function listFees(db, { page, q }) {
  const query = db
    .selectFrom('feeRates')
    .select([
      'id',
      'operator',
      'cardType',
      'issuer',
      'speed',
      'minKw',
      'maxKw',
      'wonPerKwh',
      'validFrom',
    ])
    .where(holdsWords(q, 'operator', 'issuer'))
    .orderBy('operator')
    .orderBy('validFrom', 'desc')
    .orderBy(
      sql`card_type, issuer nulls first, speed, coalesce(min_kw, 0), id`,
    );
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

/** The roaming table's names that match no operator or, with `all`, every one. */
export async function listRoamingNames(db, { page, q, all }, { charge }) {
  const rows = (await readRoamingNames(db))
    .filter(({ operator }) => all || !operator)
    .map(({ name, operator, assigned }) => ({
      id: name,
      operator,
      operatorName: charge.operatorNames.get(operator) ?? null,
      assigned,
    }))
    .filter(({ id, operator }) =>
      wordsOf(q).every(word =>
        `${id} ${operator ?? ''}`.toLowerCase().includes(word),
      ),
    );
  return paged(rows.length, page, first =>
    rows.slice(first, first + PAGE_SIZE),
  );
}

export async function saveRoamingName(trx, name, { assigned = null }) {
  await mustExist(trx, 'roamingNames', name, 'name');
  const listed = await readChargerOperators(trx);
  if (assigned && !listed.some(({ operator }) => operator === assigned))
    throw new ApiError(400, 'unknownOperator', {
      en: `No charging station has the operator ${assigned}.`,
      ko: `사업자 ${assigned}의 충전소가 없습니다.`,
    });
  await assignRoamingName(trx, name, assigned);
}
