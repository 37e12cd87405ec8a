import { koreanDate, provinceNamed } from '#rules';
import { needAsOf } from '../../importing/ImportError.js';
import { readTable } from '../../importing/table/readTable.js';
import { spellings } from '../../importing/table/Row.js';

const WON_PER_MANWON = 10_000;
// Below 10,000, so that an amount in won is refused rather than read as ten thousand times itself.
const MANWON = { min: 0, max: 9999 };
const UNITS = { min: -1_000_000, max: 1_000_000, whole: true };
const CODES = { min: 10, max: 99_999, whole: true };

const STATUSES = spellings({
  open: ['가능', '신청가능', '접수중', '접수가능', '진행중'],
  closed: ['마감', '접수마감', '불가', '신청불가', '소진'],
  reallocated: ['추가배정', '추가공고', '추가접수', '추경'],
  unknown: ['확인필요', '미정'],
});

const REGION_COLUMNS = {
  regionCode: ['지역코드'],
  regionName: ['지역', 'region', '지역구분'],
};

function amountIn(row) {
  row.need('regionCode', 'regionName', 'modelName', 'national', 'local');
  const [nationalWon, localWon, totalWon] = ['national', 'local', 'total'].map(
    key => Math.round(row.number(key, MANWON) * WON_PER_MANWON),
  );
  if (row.cell('total') && totalWon !== nationalWon + localWon)
    row.skip({
      en: `${row.heading('total')} is not the sum of its parts`,
      ko: `${row.heading('total')}이(가) 국비와 지방비의 합과 다름`,
    });
  return {
    regionCode: String(row.number('regionCode', CODES)),
    regionName: row.text('regionName'),
    modelName: row.text('modelName', 64).replace(/\s+/g, ' '),
    maker: row.text('maker') ?? '',
    year: row.number('year', { min: 2000, max: 2100, whole: true }),
    nationalWon,
    localWon,
  };
}

function statusIn(row) {
  const vehicle = row.text('vehicleClass');
  if (vehicle && !vehicle.includes('승용'))
    row.skip(
      { en: 'not about passenger cars', ko: '승용차가 아님' },
      { value: vehicle, expected: true },
    );
  if (!row.cell('regionCode')) row.need('regionName');
  const status = row.choice('status', STATUSES) ?? 'unknown';
  // A region that took more applications than it has units shows a negative number.
  const remaining = row.number('remaining', UNITS);
  return {
    regionCode: row.number('regionCode', CODES)?.toString(),
    regionName: row.text('regionName'),
    province: provinceNamed(row.text('province') ?? ''),
    status,
    remaining: remaining === undefined ? null : Math.max(0, remaining),
  };
}

/** Amounts by model and region, and each region's intake status, as copied from ev.or.kr. */
export async function read(files, context) {
  const thisYear = Number(koreanDate(context.asOf ?? Date.now()).slice(0, 4));
  const amounts = new Map();
  const statuses = new Map();

  const amountFormat = {
    name: { en: 'subsidy amounts', ko: '보조금 금액' },
    columns: {
      ...REGION_COLUMNS,
      year: ['연도', '년도'],
      maker: ['제조사'],
      modelName: ['모델명', 'model'],
      national: ['국비', '국비(만원)', 'national_manwon'],
      local: ['지방비', '지방비(만원)', 'local_manwon'],
      total: ['총보조금', '총보조금(만원)', '보조금(만원)', 'total_manwon'],
    },
    required: ['regionCode', 'regionName', 'modelName', 'national', 'local'],
    take(row) {
      const amount = amountIn(row);
      amount.year ??= thisYear;
      const key = [amount.year, amount.regionCode, amount.modelName].join();
      row.keepOnce(amounts, key, amount);
    },
  };

  const statusFormat = {
    name: { en: 'subsidy statuses', ko: '보조금 접수 상태' },
    columns: {
      ...REGION_COLUMNS,
      province: ['시도'],
      vehicleClass: ['차종'],
      status: ['신청가능여부', '상태'],
      remaining: ['잔여대수'],
    },
    required: [['regionName', 'regionCode'], 'status'],
    take(row, file) {
      needAsOf(file, context);
      const status = statusIn(row);
      const key =
        status.regionCode ?? `${status.province} ${status.regionName}`;
      row.keepOnce(statuses, key, status);
    },
  };

  for (const file of files)
    await readTable(file, [amountFormat, statusFormat], context);
  return { amounts: [...amounts.values()], statuses: [...statuses.values()] };
}
