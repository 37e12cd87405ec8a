import { readTable } from '../../importing/table/readTable.js';
import { spellings } from '../../importing/table/Row.js';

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
const KW = { min: 0, max: 2000 };

/** Operators' charging rates. Nobody publishes these in one place, so the format is our own. */
export async function read(files, context) {
  const rates = new Map();
  const format = {
    name: 'a table of fees',
    columns: {
      operator: ['operator', '사업자코드', '기관코드', 'busiId'],
      cardType: ['card_type', 'card', '카드'],
      wonPerKWh: ['won_per_kwh', '요금', '단가'],
      validFrom: ['valid_from', '적용일', '시행일'],
      speed: ['speed', '속도'],
      minKw: ['min_kw', '최소출력'],
      maxKw: ['max_kw', '최대출력'],
    },
    required: ['operator', 'cardType', 'wonPerKWh', 'validFrom'],
    take(row) {
      row.need('operator', 'cardType', 'wonPerKWh', 'validFrom');
      const speed = row.choice('speed', SPEEDS);
      const terms = {
        operator: row.code('operator'),
        cardType: row.choice('cardType', CARDS),
        validFrom: row.date('validFrom'),
        speed: speed && speed !== 'any' ? speed : null,
        minKw: row.number('minKw', KW) || null,
        maxKw: row.number('maxKw', KW) ?? null,
      };
      const wonPerKWh = row.number('wonPerKWh', { min: 10, max: 5000 });
      if ((terms.maxKw ?? Infinity) <= (terms.minKw ?? 0))
        row.skip('the kW band ends before it starts');
      row.keepOnce(rates, Object.values(terms).join(), { ...terms, wonPerKWh });
    },
  };
  for (const file of files) await readTable(file, [format], context);
  return { rates: [...rates.values()] };
}
