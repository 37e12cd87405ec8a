import { FEE_RANGES, issuerId } from '#rules';
import { readTable } from '../../importing/table/readTable.js';
import { spellings } from '../../importing/table/Row.js';
import { createRoamingFormat } from './roamingFormat.js';

const CARDS = spellings({
  ministry: ['환경부', '환경부카드', '기후에너지환경부'],
  member: ['회원', '회원가'],
  roaming: ['로밍', '비회원', 'non-member'],
});
const SPEEDS = spellings({
  fast: ['급속'],
  slow: ['완속'],
  any: ['전체', 'all'],
});

/** The ministry's roaming table, and dated rates in a format of our own. */
export async function read(files, context) {
  const rates = new Map();
  const format = {
    name: { en: 'a table of fees', ko: '요금표' },
    columns: {
      operator: ['operator', '사업자코드', '기관코드', 'busiId'],
      cardType: ['card_type', 'card', '카드'],
      wonPerKWh: ['won_per_kwh', '요금', '단가'],
      validFrom: ['valid_from', '적용일', '시행일'],
      issuer: ['issuer', '카드발급사'],
      speed: ['speed', '속도'],
      minKw: ['min_kw', '최소출력'],
      maxKw: ['max_kw', '최대출력'],
    },
    required: ['operator', 'cardType', 'wonPerKWh', 'validFrom'],
    take(row) {
      row.need('operator', 'cardType', 'wonPerKWh', 'validFrom');
      const speed = row.choice('speed', SPEEDS);
      const issuer = row.text('issuer', 64);
      const terms = {
        operator: row.code('operator'),
        cardType: row.choice('cardType', CARDS),
        issuer: issuer ? issuerId(issuer) : null,
        validFrom: row.date('validFrom'),
        speed: speed && speed !== 'any' ? speed : null,
        minKw: row.number('minKw', FEE_RANGES.kw) || null,
        maxKw: row.number('maxKw', FEE_RANGES.kw) ?? null,
      };
      const wonPerKWh = row.number('wonPerKWh', FEE_RANGES.wonPerKWh);
      if ((terms.maxKw ?? Infinity) <= (terms.minKw ?? 0))
        row.skip({
          en: 'the kW band ends before it starts',
          ko: '출력 구간의 끝이 시작보다 앞섭니다',
        });
      if (issuer && terms.cardType !== 'roaming')
        row.skip({
          en: 'only a roaming rate has an issuer',
          ko: '카드 발급사는 로밍 요금에만 적습니다',
        });
      row.keepOnce(rates, Object.values(terms).join(), { ...terms, wonPerKWh });
    },
  };
  const roaming = createRoamingFormat(context);
  for (const file of files)
    if ((await readTable(file, [format, roaming], context)) === roaming)
      roaming.refuseIfCutOff(file);
  return { rates: [...rates.values()], ...roaming.collected() };
}
