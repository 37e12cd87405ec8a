import { TOLL_RANGES, TOLL_RATE_ITEMS, TOLL_RATE_RANGES } from '#rules';
import { ImportError } from '../../importing/ImportError.js';
import { grouped, NOTE } from '../../importing/report.js';
import { readTable } from '../../importing/table/readTable.js';
import { spellings } from '../../importing/table/Row.js';
import { MOST_ROWS, TOLL_TABLES } from './tables.js';

const ITEMS = spellings(
  Object.fromEntries(TOLL_RATE_ITEMS.map(item => [item, []])),
);
const SYSTEMS = spellings({
  closed: ['폐쇄식'],
  open: ['개방식'],
  free: ['무료'],
});
const TOTAL = /^(합계|총계|소계|total)$/i;
const VALID_FROM = ['valid_from', '적용일', '시행일'];
const ROAD = ['road', '도로', '도로명'];

const nameIn = (row, key) => row.text(key, TOLL_RANGES.longestName);

/** `read(row)` gives a row of the table of that kind. */
const FORMATS = {
  gates: {
    name: { en: 'a list of toll gates', ko: '요금소 목록' },
    columns: {
      name: ['name', '영업소명', '요금소명', '이름'],
      route: ['route', '노선명', '노선'],
      lat: ['lat', '위도', 'latitude'],
      lng: ['lng', '경도', 'longitude', 'lon'],
      restAreaFact: [
        'direction',
        '도로노선방향',
        '휴게소명',
        'has_fuel',
        '주유소유무',
      ],
    },
    // A list of rest areas has names, routes and positions too.
    absent: ['restAreaFact'],
    required: ['name', 'route', 'lat', 'lng'],
    read(row) {
      row.need('name');
      return {
        name: nameIn(row, 'name'),
        route: nameIn(row, 'route'),
        ...row.position(),
      };
    },
  },
  fares: {
    name: { en: "a table of private roads' fares", ko: '민자도로 요금표' },
    columns: {
      road: ROAD,
      place: ['gate_or_section', '요금소', '구간'],
      won: ['class1_won', '1종', '통행료'],
      validFrom: VALID_FROM,
    },
    // Without its place, a gate's fare would be taken for the whole road's.
    required: ['road', 'place', 'won'],
    read(row) {
      row.need('road', 'won');
      if (TOTAL.test(row.cell('road'))) row.skip(NOTE, { expected: true });
      return {
        road: nameIn(row, 'road'),
        place: nameIn(row, 'place'),
        won: row.number('won', { ...TOLL_RANGES.won, whole: true }),
        validFrom: row.date('validFrom'),
      };
    },
  },
  rates: {
    name: { en: 'a table of toll rates', ko: '통행료 기준표' },
    columns: {
      item: ['item', '항목'],
      value: ['value', '값'],
      validFrom: VALID_FROM,
    },
    required: ['item', 'value', 'validFrom'],
    read(row) {
      row.need('item', 'value', 'validFrom');
      const item = row.choice('item', ITEMS);
      return {
        item,
        value: row.number('value', TOLL_RATE_RANGES[item]),
        validFrom: row.date('validFrom'),
      };
    },
  },
  sections: {
    name: { en: 'a table of toll sections', ko: '통행료 구간표' },
    columns: {
      name: ['name', '구간명', '이름'],
      road: ROAD,
      system: ['system', '징수방식'],
      lanes: ['lanes', '차로수'],
      gates: ['gates', '본선요금소'],
      south: ['south'],
      west: ['west'],
      north: ['north'],
      east: ['east'],
      validFrom: VALID_FROM,
    },
    required: ['name', 'road', 'system'],
    read(row) {
      row.need('name', 'road');
      const [south, north] = ['south', 'north'].map(key =>
        row.number(key, TOLL_RANGES.lat),
      );
      const [west, east] = ['west', 'east'].map(key =>
        row.number(key, TOLL_RANGES.lng),
      );
      if (south >= north || west >= east)
        row.skip({
          en: 'the bounds end before they start',
          ko: '범위의 끝이 시작보다 앞섬',
        });
      return {
        name: nameIn(row, 'name'),
        road: nameIn(row, 'road'),
        system: row.choice('system', SYSTEMS),
        lanes: row.number('lanes', { ...TOLL_RANGES.lanes, whole: true }),
        gates: row.text('gates', TOLL_RANGES.longestGateList),
        south,
        west,
        north,
        east,
        validFrom: row.date('validFrom'),
      };
    },
  },
};

/** The heading that an export gives a column, so that its file can be imported again. */
export const headingOf = (kind, column) => FORMATS[kind].columns[column][0];

/** Gates, private roads' fares, rates and sections. Each file's header tells which it holds. */
export async function read(files, context) {
  const lists = Object.keys(FORMATS).map(kind => [kind, new Map()]);
  const formats = lists.map(([kind, rows]) => ({
    ...FORMATS[kind],
    take(row, file) {
      const value = FORMATS[kind].read(row);
      const key = JSON.stringify(
        TOLL_TABLES[kind].key.map(column => value[column]),
      );
      row.keepOnce(rows, key, value);
      if (rows.size > MOST_ROWS)
        throw new ImportError({
          en: `${file.name}: an import takes at most ${grouped(MOST_ROWS)} rows of a kind.`,
          ko: `${file.name}: 종류마다 ${grouped(MOST_ROWS)}행까지 가져올 수 있습니다.`,
        });
    },
  }));
  for (const file of files) await readTable(file, formats, context);
  return Object.fromEntries(
    lists.map(([kind, rows]) => [kind, [...rows.values()]]),
  );
}
