import { MINISTRY_OPERATOR } from '#rules';
import { holdWhole, releaseHeld } from '../../importing/held.js';
import { ImportError } from '../../importing/ImportError.js';
import { importList } from '../../importing/lists.js';
import { noteCount, noteOutcome, noteSkipped } from '../../importing/report.js';
import { stableId } from '../../importing/stableId.js';
import { doubtFee, FEE_LIST, feeRow, reloadFees } from './repository.js';
import {
  readChargerOperators,
  readRoamingNames,
  saveRoamingTable,
} from './roamingRepository.js';

const ROAMING_RATES = { en: 'roaming table rates', ko: '로밍 요금표 요금' };

const HELD_TABLE = 'roaming table';
const UNUSUAL = {
  en: 'the rate is implausible; import with "confirm" if it is right',
  ko: '요금이 의심스러움. 맞다면 "confirm"으로 가져오세요',
};

const isMinistrys = ({ operator }) => operator === MINISTRY_OPERATOR;

async function importRates(trx, rates, options) {
  const { report } = options;
  // Its tariff is built in, so a list of other operators' rates does not replace it.
  const isSpared = rates.some(isMinistrys) ? undefined : isMinistrys;
  await importList(trx, FEE_LIST, rates, {
    ...options,
    name: 'rows',
    isSpared,
  });
  await reloadFees(trx);

  const known = await readChargerOperators(trx);
  const unknown = new Set(Array.from(rates, rate => rate.operator));
  for (const { operator } of known) unknown.delete(operator);
  const codes = [...unknown].join(', ');
  if (known.length && unknown.size)
    report.notes.push({
      en: `No charging station has the operator ${codes}. An operator is the feed's busiId, such as ME.`,
      ko: `사업자 ${codes}의 충전소가 없습니다. 사업자는 ME처럼 충전기 데이터의 busiId로 적습니다.`,
    });
}

async function importRoamingTable(trx, names, rates, options) {
  const { asOf, replace, confirm, report } = options;
  if (!rates.length)
    throw new ImportError({
      en: 'The roaming table holds no rates.',
      ko: '로밍 요금표에 요금이 없습니다.',
    });
  const stored = await readRoamingNames(trx);
  if (stored.some(({ givenAt }) => givenAt > new Date(asOf)))
    return noteOutcome(report, ROAMING_RATES, { outdated: rates.length });
  if (2 * names.length < stored.length && !replace)
    throw new ImportError({
      en: `This roaming table has ${names.length} companies, and would replace one of ${stored.length}. If it is whole, import it again as a replacement.`,
      ko: `이 로밍 요금표의 사업자는 ${names.length}곳인데, 저장된 표에는 ${stored.length}곳이 있습니다. 온전한 표라면 교체를 선택해 다시 가져오세요.`,
    });

  const plausible = rates.filter(({ issuerName, operatorName, wonPerKWh }) => {
    if (confirm || !doubtFee(wonPerKWh)) return true;
    noteSkipped(
      report,
      UNUSUAL,
      `${issuerName}, ${operatorName}: ${wonPerKWh}`,
    );
    return false;
  });
  await saveRoamingTable(trx, names, plausible, { asOf });
  await releaseHeld(trx, key => key.startsWith(HELD_TABLE), options);
  noteCount(report, ROAMING_RATES, plausible.length);
  const unmatched = (await readRoamingNames(trx))
    .filter(({ operator }) => !operator)
    .map(({ name }) => name);
  if (unmatched.length)
    report.notes.push({
      en: `${unmatched.length} of ${names.length} names match no operator of the charger list: ${unmatched.join(', ')}. Their cards have rates; their chargers get theirs once the list has them, or a code is given on the console's Roaming table page.`,
      ko: `이름 ${names.length}개 중 ${unmatched.length}개가 충전기 목록의 사업자와 맞지 않습니다: ${unmatched.join(', ')}. 카드 요금은 적용되고, 충전기 요금은 목록에 나타나거나 콘솔의 로밍 요금표에서 코드를 지정하면 적용됩니다.`,
    });
}

function doubtRoamingTable(rates) {
  const odd = rates.map(({ wonPerKWh }) => doubtFee(wonPerKWh)).filter(Boolean);
  return (
    2 * odd.length > rates.length && {
      en: `${odd.length} of the roaming table's ${rates.length} rates are implausible: ${odd[0].en}.`,
      ko: `로밍 요금 ${rates.length}건 중 ${odd.length}건이 의심스럽습니다: ${odd[0].ko}.`,
    }
  );
}

/** A rate that was held back comes as `rows`, and a roaming table with the rates that were imported beside it. */
export async function importFees(trx, data, options) {
  const { rates = [], rows = Array.from(rates, feeRow) } = data;
  const roamingNames = [...(data.roamingNames ?? [])];
  const roamingRates = [...(data.roamingRates ?? [])];
  const reason = !options.confirm && doubtRoamingTable(roamingRates);
  if (reason) {
    const key = stableId(HELD_TABLE, roamingRates);
    const whole = { rows, roamingNames, roamingRates, wasHeld: true };
    await holdWhole(trx, { key, reason, data: whole }, options);
    return;
  }
  if (rows.length)
    await importRates(trx, rows, {
      ...options,
      confirm: options.confirm && !data.wasHeld,
    });
  if (roamingNames.length)
    await importRoamingTable(trx, roamingNames, roamingRates, options);
}
