import { compactText, provinceNamed } from '#rules';
import { readTable } from '../../importing/table/readTable.js';
import { areaKind, PLACE_KINDS } from './placeKinds.js';

const LONGEST_NAME = 200;
const KINDS = new Map(PLACE_KINDS.map(kind => [compactText(kind), kind]));
/** A published list has no kinds. The heading of its names says what it lists. */
const HEADINGS = {
  landmark: ['name', '이름', '명칭', '관광지명', '시설명'],
  station: ['역사명', '역명'],
  hospital: ['요양기관명', '병원명'],
};
const LISTED = Object.keys(HEADINGS);
const REGION = /^\S+( \S+[시군구](?= ))+/;

/** An administrative list has no kinds, and names an area in full: "서울특별시 종로구 청운동". */
function administrativeArea(fullName) {
  const parents = fullName.split(/\s+/);
  if (!provinceNamed(fullName) || !/[시도]$/.test(parents[0])) return null;
  const name = parents.pop();
  const kind = areaKind(name, parents.length > 0);
  return { name, kind, region: parents.join(' ') };
}

function placeOf(row) {
  row.need('name');
  const name = row.text('name', LONGEST_NAME);
  const given = row.text('kind', 40);
  const address = row.text('address') ?? row.text('lotAddress') ?? '';
  const heading = compactText(row.heading('name'));
  const listed = LISTED.find(kind => HEADINGS[kind].includes(heading));
  const kind = given ? (KINDS.get(compactText(given)) ?? given) : listed;
  const region = row.text('region', LONGEST_NAME) ?? REGION.exec(address)?.[0];
  const area = !given && row.has('code') && administrativeArea(name);
  return { name, kind, region, ...area, ...row.position(address) };
}

/** Destinations: lists of named places, or of administrative centres with their codes. */
export async function read(files, context) {
  const places = [];
  for (const file of files) {
    const format = {
      name: { en: 'a list of places', ko: '장소 목록' },
      columns: {
        name: Object.values(HEADINGS).flat(),
        lat: ['lat', '위도', '역위도', 'latitude', '좌표(Y)'],
        lng: ['lng', '경도', '역경도', 'longitude', 'lon', '좌표(X)'],
        kind: ['kind', '종류'],
        region: ['region', '지역'],
        address: ['주소', '도로명주소', '소재지도로명주소', '역사도로명주소'],
        lotAddress: ['lot_address', '지번주소', '소재지지번주소'],
        code: ['code', '행정구역코드'],
      },
      required: ['name', 'lat', 'lng'],
      take: row => places.push({ ...placeOf(row), list: file.name }),
    };
    await readTable(file, [format], context);
  }
  return { places };
}
