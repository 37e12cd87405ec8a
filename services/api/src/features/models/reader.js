import { compactText, plainText, VEHICLE_RANGES } from '#rules';
import { readTable } from '../../importing/table/readTable.js';
import { economyFigures, isHydrogen, rangeFigures } from './figures.js';

const NAME = ['모델명', '차명', 'model'];
const MAKER = ['제조(수입사)', '제조사', '업체명', 'maker'];
const YEAR = ['연도', '출시연도', '연식'];
const CHARGING = {
  peakKw: ['최대충전출력', '급속충전출력', 'peak_kw'],
  fastChargeMin: ['급속충전시간', '급속충전시간(분)', 'minutes_10_to_80'],
};

// Wide enough for every listed vehicle. A figure that no car in the app may have is left out later.
const ECONOMY = { min: 0.1, max: 200 };
const RANGE_KM = { min: 5, max: 2000, orZero: true };
const BATTERY_KWH = { min: 1, max: 1000, orZero: true };
const PEAK_KW = { min: 1, max: 1000, orZero: true };
const MINUTES = { ...VEHICLE_RANGES.fastChargeMin, orZero: true };

const NO_CAR = {
  en: 'runs on hydrogen, or has no figure that a car in the app may have',
  ko: '수소차이거나 앱의 차량에 쓸 수 있는 수치가 없습니다',
};

/** 한국에너지공단's economy labels, a table of EVs' batteries and ranges, and one of their charging times. */
export async function read(files, context) {
  const models = new Map();

  function keep(row, list, figuresOf) {
    const maker = plainText(row.text('maker', 120) ?? '');
    const model = plainText(row.text('name', 120));
    // Polestar's "2" names no family without its maker.
    const name =
      list === 'charging' && /^\d\b/.test(model) ? `${maker} ${model}` : model;
    const year = row.number('year', { min: 1970, max: 2100, whole: true }) ?? 0;
    const figures = figuresOf(name);
    if (!Object.keys(VEHICLE_RANGES).some(figure => figure in figures))
      row.skip(NO_CAR, { expected: true, value: name });

    const nameKey = compactText(name);
    const key = [list, nameKey, year].join();
    // The published list repeats a name whenever the car is certified again.
    if (models.has(key))
      row.skip(
        {
          en: 'names the model of an earlier row, which is kept',
          ko: '앞 행과 같은 모델이어서 앞 행을 사용합니다',
        },
        { expected: true, value: name },
      );
    models.set(key, { list, nameKey, year, name, maker, figures });
  }

  const economy = {
    name: { en: 'the economy labels', ko: '자동차 표시연비' },
    columns: {
      name: NAME,
      maker: MAKER,
      economy: ['복합_연비', '복합연비(km/L)', '복합에너지소비효율'],
      rangeKm: ['1회충전주행거리', '1회충전주행거리(km)'],
      fuel: ['연료', '유종'],
      year: YEAR,
    },
    required: ['name', 'economy'],
    take(row) {
      row.need('name', 'economy');
      const label = {
        fuel: row.text('fuel') ?? '',
        economy: row.number('economy', ECONOMY),
        rangeKm: row.number('rangeKm', RANGE_KM),
      };
      keep(row, 'economy', name =>
        isHydrogen(name, label) ? {} : economyFigures(name, label),
      );
    },
  };

  const range = {
    name: { en: 'a table of EV ranges', ko: '전기차 주행거리 표' },
    columns: {
      name: NAME,
      maker: MAKER,
      batteryKWh: ['배터리용량', '배터리용량(kWh)', '배터리'],
      warmKm: ['상온주행거리', '상온주행거리(km)', '상온'],
      coldKm: ['저온주행거리', '저온주행거리(km)', '저온'],
      ...CHARGING,
      year: YEAR,
    },
    required: ['name', 'batteryKWh'],
    take(row) {
      row.need('name');
      const listed = {
        batteryKWh: row.number('batteryKWh', BATTERY_KWH),
        warmKm: row.number('warmKm', RANGE_KM),
        coldKm: row.number('coldKm', RANGE_KM),
        peakKw: row.number('peakKw', PEAK_KW),
        fastChargeMin: row.number('fastChargeMin', MINUTES),
      };
      keep(row, 'range', name => rangeFigures(name, listed));
    },
  };

  const charging = {
    name: { en: 'a table of charging times', ko: '급속 충전 시간 표' },
    columns: {
      name: NAME,
      maker: MAKER,
      usableKWh: ['가용용량', '가용용량(kWh)', 'usable_kwh'],
      ...CHARGING,
    },
    required: ['name', 'peakKw', 'fastChargeMin'],
    take(row) {
      row.need('name', 'peakKw', 'fastChargeMin');
      keep(row, 'charging', () => ({
        usableKWh: row.number('usableKWh', BATTERY_KWH),
        maxDcKw: row.number('peakKw', VEHICLE_RANGES.maxDcKw),
        fastChargeMin: row.number(
          'fastChargeMin',
          VEHICLE_RANGES.fastChargeMin,
        ),
      }));
    },
  };

  for (const file of files)
    await readTable(file, [economy, range, charging], context);
  return { models: [...models.values()] };
}
