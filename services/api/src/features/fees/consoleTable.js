import { sql } from 'kysely';
import { needConfirming } from '../../importing/held.js';
import { removeListRow, saveListRow } from '../../importing/lists.js';
import { mustExist } from '../../platform/database/mustExist.js';
import {
  holdsWords,
  PAGE_SIZE,
  paged,
  pageOf,
  wordsOf,
} from '../../platform/database/paging.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { FEE_LIST, feeRate, feeRow, reloadFees } from './repository.js';
import {
  assignRoamingName,
  readChargerOperators,
  readRoamingNames,
} from './roamingRepository.js';

export async function listFees(db, { page, q }) {
  const query = db
    .selectFrom('feeRates')
    .selectAll()
    .where(holdsWords(q, 'operator', 'issuer'))
    .orderBy('operator')
    .orderBy('validFrom', 'desc')
    .orderBy(
      sql`card_type, issuer nulls first, speed, coalesce(min_kw, 0), id`,
    );
  const { rows, ...paging } = await pageOf(query, page);
  return { ...paging, rows: rows.map(feeRate) };
}

export async function removeFee(trx, id) {
  await removeListRow(trx, FEE_LIST, id);
  await reloadFees(trx);
}

/** A rate under a code that nothing has would never apply. With no charger list, there is no telling. */
async function doubtCodes(trx, { operator, issuer }) {
  const codes = (await readChargerOperators(trx)).map(
    listed => listed.operator,
  );
  if (!codes.length) return undefined;
  if (!codes.includes(operator))
    return {
      en: `no charging station has the operator ${operator}`,
      ko: `사업자 ${operator}의 충전소가 없음`,
    };
  const names = (await readRoamingNames(trx)).map(({ name }) => name);
  return (
    issuer &&
    ![...codes, ...names].includes(issuer) && {
      en: `${issuer} is neither an operator's code nor a name in the roaming table`,
      ko: `${issuer}은(는) 사업자 코드도 로밍 요금표의 이름도 아님`,
    }
  );
}

export async function saveFee(trx, id, rate) {
  const saved = await saveListRow(trx, FEE_LIST, id, feeRow(rate));
  needConfirming(await doubtCodes(trx, rate), rate);
  await reloadFees(trx);
  return saved;
}

function pageMatching(rows, { page, q }, textOf) {
  const found = rows.filter(row =>
    wordsOf(q).every(word => textOf(row).toLowerCase().includes(word)),
  );
  return paged(found.length, page, first =>
    found.slice(first, first + PAGE_SIZE),
  );
}

/** The charger list's operators, each with the roaming table's names that have its code. */
export async function listOperators(db, query, { charge }) {
  const names = await readRoamingNames(db);
  const rows = Array.from(charge.operatorNames, ([id, name]) => ({
    id,
    name,
    roamingNames: names
      .filter(({ operator }) => operator === id)
      .map(listed => listed.name),
  })).sort((one, other) => one.name.localeCompare(other.name, 'ko'));
  return pageMatching(rows, query, ({ id, name }) => `${id} ${name}`);
}

/** The roaming table's names that match no operator or, with `all`, every one. */
export async function listRoamingNames(db, { all, ...query }, { charge }) {
  const rows = (await readRoamingNames(db))
    .filter(({ operator }) => all || !operator)
    .map(({ name, operator, assigned }) => ({
      id: name,
      operator,
      operatorName: charge.operatorNames.get(operator) ?? null,
      assigned,
    }));
  return pageMatching(
    rows,
    query,
    ({ id, operator }) => `${id} ${operator ?? ''}`,
  );
}

export async function saveRoamingName(trx, name, { assigned = null, confirm }) {
  await mustExist(trx, 'roamingNames', name, 'name');
  const listed = await readChargerOperators(trx);
  if (assigned && !listed.some(({ operator }) => operator === assigned))
    throw new ApiError(400, 'unknownOperator', {
      en: `No charging station has the operator ${assigned}.`,
      ko: `사업자 ${assigned}의 충전소가 없습니다.`,
    });
  // Two names share a code after a merger. Otherwise one would be quoted the other's prices.
  const holder = (await readRoamingNames(trx)).find(
    other => assigned && other.operator === assigned && other.name !== name,
  );
  needConfirming(
    holder && {
      en: `${assigned} is already the code of ${holder.name}`,
      ko: `${assigned}은(는) 이미 ${holder.name}의 코드임`,
    },
    { confirm },
  );
  await assignRoamingName(trx, name, assigned);
}
