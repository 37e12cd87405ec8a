import { compactText, plainText, VEHICLE_RANGES } from '#rules';
import { readTable } from '../../importing/table/readTable.js';
import { economyFigures, isHydrogen, rangeFigures } from './figures.js';

const NAME = ['모델명', '차명', 'model'];
const MAKER = ['제조(수입사)', '제조사', '업체명'];
const YEAR = ['연도', '출시연도', '연식'];

// Wide enough for every listed vehicle. A figure that no car in the app may have is left out later.
const ECONOMY = { min: 0.1, max: 200 };
const RANGE_KM = { min: 5, max: 2000, orZero: true };
const BATTERY_KWH = { min: 1, max: 1000, orZero: true };

const NO_CAR = {
  en: 'runs on hydrogen, or has no figure that a car in the app may have',
  ko: '수소차이거나 앱의 차량에 쓸 수 있는 수치가 없습니다',
};

/** 한국에너지공단's economy labels, and a table of EVs' batteries and ranges. */
export async function read(files, context) {
  const models = new Map();

  function keep(row, list, figuresOf) {
    const name = plainText(row.text('name', 120));
    const maker = plainText(row.text('maker', 120) ?? '');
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
      peakKw: ['최대충전출력', '급속충전출력'],
      year: YEAR,
    },
    required: ['name', 'batteryKWh'],
    take(row) {
      row.need('name');
      const listed = {
        batteryKWh: row.number('batteryKWh', BATTERY_KWH),
        warmKm: row.number('warmKm', RANGE_KM),
        coldKm: row.number('coldKm', RANGE_KM),
        peakKw: row.number('peakKw', { min: 1, max: 1000, orZero: true }),
      };
      keep(row, 'range', name => rangeFigures(name, listed));
    },
  };

  for (const file of files) await readTable(file, [economy, range], context);
  return { models: [...models.values()] };
}
