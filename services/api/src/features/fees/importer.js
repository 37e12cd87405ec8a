import { ImportError } from '../../importing/ImportError.js';
import { noteCount, noteOutcome } from '../../importing/report.js';
import { saveFees } from './repository.js';
import {
  readChargerOperators,
  readRoamingNames,
  saveRoamingTable,
} from './roamingRepository.js';

const RATES = { en: 'rates', ko: '요금' };
const ROAMING_RATES = { en: 'roaming table rates', ko: '로밍 요금표 요금' };

async function importRates(trx, rates, { asOf, report }) {
  noteCount(report, RATES, rates.length);
  noteOutcome(report, RATES, await saveFees(trx, rates, { asOf }));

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
  const { asOf, replace, report } = options;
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

  await saveRoamingTable(trx, names, rates, { asOf });
  noteCount(report, ROAMING_RATES, rates.length);
  const unmatched = (await readRoamingNames(trx))
    .filter(({ operator }) => !operator)
    .map(({ name }) => name);
  if (unmatched.length)
    report.notes.push({
      en: `${unmatched.length} of ${names.length} names match no operator of the charger list: ${unmatched.join(', ')}. Their cards have rates; their chargers get theirs once the list has them, or a code is given on the console's Roaming table page.`,
      ko: `이름 ${names.length}개 중 ${unmatched.length}개가 충전기 목록의 사업자와 맞지 않습니다: ${unmatched.join(', ')}. 카드 요금은 적용되고, 충전기 요금은 목록에 나타나거나 콘솔의 로밍 요금표에서 코드를 지정하면 적용됩니다.`,
    });
}

export async function importFees(trx, data, options) {
  const { rates, roamingNames, roamingRates } = data;
  if (rates.length) await importRates(trx, rates, options);
  if (roamingNames.length)
    await importRoamingTable(
      trx,
      [...roamingNames],
      [...roamingRates],
      options,
    );
}
