import { compactText, provinceNamed } from '#rules';
import { readTable } from '../../importing/table/readTable.js';
import { areaKind, PLACE_KINDS } from './placeKinds.js';

const LONGEST_NAME = 200;
const KINDS = new Map(PLACE_KINDS.map(kind => [compactText(kind), kind]));

/** An administrative list has no kinds, and names an area in full: "서울특별시 종로구 청운동". */
function administrativeArea(fullName) {
  const parents = fullName.split(/\s+/);
  if (!provinceNamed(fullName) || !/[시도]$/.test(parents[0])) return null;
  const name = parents.pop();
  return {
    name,
    kind: areaKind(name, parents.length > 0),
    region: parents.join(' '),
  };
}

/** Destinations: a list of named places, or of administrative centres with their codes. */
export async function read(files, context) {
  const places = [];
  const format = {
    name: { en: 'a list of places', ko: '장소 목록' },
    columns: {
      name: ['name', '이름', '명칭'],
      lat: ['lat', '위도', 'latitude'],
      lng: ['lng', '경도', 'longitude', 'lon'],
      kind: ['kind', '종류'],
      region: ['region', '지역'],
      code: ['code', '행정구역코드'],
    },
    required: ['name', 'lat', 'lng'],
    take(row) {
      row.need('name');
      const name = row.text('name', LONGEST_NAME);
      const kind = row.text('kind', 40);
      const area = !kind && row.has('code') && administrativeArea(name);
      const named = {
        name,
        kind: kind ? (KINDS.get(compactText(kind)) ?? kind) : 'landmark',
        region: row.text('region', LONGEST_NAME),
      };
      places.push({ ...(area || named), ...row.position() });
    },
  };
  for (const file of files) await readTable(file, [format], context);
  return { places };
}
