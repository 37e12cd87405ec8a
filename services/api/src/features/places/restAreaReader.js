import { plainText } from '#rules';
import { readTable } from '../../importing/table/readTable.js';

/** 안성(부산), 안성휴게소(부산방향), 안성(부산)휴게소 and 안성휴게소 부산방향. */
const NAME =
  /^(.+?) ?(?:휴게소)? ?(?:\((.+?)(?:방[향면])?\)| (\S+)방[향면])? ?(?:휴게소)?$/;
const DIRECTIONS = { 상행: 'up', 하행: 'down', 양방향: 'both', 통합: 'both' };

/** The national list of rest areas, in which each direction is a row. */
export async function read(files, context) {
  const restAreas = new Map();
  const format = {
    name: { en: 'a list of rest areas', ko: '휴게소 목록' },
    columns: {
      name: ['name', '휴게소명'],
      direction: ['direction', '도로노선방향', '방향'],
      lat: ['lat', '위도', 'latitude'],
      lng: ['lng', '경도', 'longitude', 'lon'],
    },
    required: ['name', 'direction', 'lat', 'lng'],
    take(row) {
      row.need('name');
      const [, name, inBrackets, after] = NAME.exec(
        plainText(row.text('name', 60)),
      );
      const label = inBrackets ?? after ?? '';
      const isDirection = Object.hasOwn(DIRECTIONS, label);
      const given = isDirection
        ? label
        : row.text('direction')?.replace(/선$/, '');
      const restArea = {
        name,
        towards: isDirection ? '' : label,
        direction: Object.hasOwn(DIRECTIONS, given)
          ? DIRECTIONS[given]
          : 'unknown',
        ...row.position(),
      };
      restAreas.set(
        [name, restArea.towards, restArea.direction].join('|'),
        restArea,
      );
    },
  };
  for (const file of files) await readTable(file, [format], context);
  return { restAreas: [...restAreas.values()] };
}
