import { provinceCalled, provinceNamed } from './provinces.js';
import { compactText, plainText } from './text.js';

const COUNTRY_OR_POSTCODE =
  /^(?:(?:대한민국|한국|우편번호|우\)|\[?\d{5}\]?|\[?\d{3}-\d{3}\]?)[ ,:]+|우\))+/;
const BRACKETS = /\(([^)]*)\)?/g;
const PROVINCE_ENDING =
  /^(\S+?(?:특별자치[시도]|특별시|광역시|[남북]도))(?=\S)/;
const ROAD_AND_NUMBER =
  /(?:^| )([^ ]+?(?:로|길|거리)(?: ?\d+[가-힣]{0,3}길)?) ?(?:지하 ?)?(\d{1,5})(?:-(\d{1,5})|-(?!\d))?(?![\d-]|[가-힣]{0,3}길|(?<=로\d)[가동])/;
const LOT_AND_NUMBER =
  /(?:^| )((?:\S+[읍면] )?\S+?[동리가]) ?(산)? ?(\d{1,5})(?:-(\d{1,5})|-(?!\d))?(?![\d-])/;
/** As in English: a flat, the number, the road, and then ever wider areas. */
const NUMBER_FIRST =
  /(?:^|, )(\d{1,5}(?:-\d{1,5})?),? ([^ ,]+(?:로|길|거리)(?: \d+[가-힣]{0,3}길)?|[^ ,]+ \d+길)(?=[ ,]|$)(.*)/;
const POSITION = /^\(?(\d{2,3}\.\d+)[°N ]*[, ] *(\d{2,3}\.\d+)[°E ]*\)?$/;
const COMPANY_MARKS = /\((주|유|합|자|사)\)|주식회사|유한회사/g;

/** More than any real address, and it bounds the work of the patterns above. */
const LONGEST_ADDRESS = 200;

const wordsOf = text => text.split(/[ ,]+/).filter(Boolean);

/** 4·19로 is written with any of several dots. */
export const withPlainDots = text => text.replace(/[·ㆍᆞ・･‧∙⋅•]/g, '.');

function inKoreanOrder(address) {
  const [, number, road, areas] =
    NUMBER_FIRST.exec(plainText(address.slice(0, LONGEST_ADDRESS))) ?? [];
  return number && `${wordsOf(areas).reverse().join(' ')} ${road} ${number}`;
}

function splitAddress(address) {
  const text = plainText(address.slice(0, LONGEST_ADDRESS));
  return {
    remarks: [...text.matchAll(BRACKETS)].flatMap(found => wordsOf(found[1])),
    words: wordsOf(
      text
        .replace(BRACKETS, ' ')
        .trim()
        .replace(COUNTRY_OR_POSTCODE, '')
        .replace(PROVINCE_ENDING, '$1 '),
    ),
  };
}

const houseNumber = (main, sub) =>
  Number(sub) ? `${Number(main)}-${Number(sub)}` : `${Number(main)}`;

/** `{ road, number }` or `{ lot, number }`, with the text `before` it; null if there is neither. */
function findBuilding(text) {
  const onRoad = ROAD_AND_NUMBER.exec(text);
  const found = onRoad ?? LOT_AND_NUMBER.exec(text);
  if (!found) return null;
  const [, name, ...digits] = found;
  const before = text.slice(0, found.index);
  if (onRoad) {
    const road = name.replaceAll(' ', '');
    return { before, road, number: houseNumber(...digits) };
  }
  const [mountain = '', main, sub] = digits;
  return { before, lot: name, number: mountain + houseNumber(main, sub) };
}

/**
 * Reads an address as people paste it, into `{ road, number, areas }` or `{ lot, number, areas }`; null if it
 * names no building or lot. `number` is text such as `152-3`. `areas` are the words that say where, widest first.
 */
export function parseAddress(address) {
  const text = withPlainDots(address);
  return readAddress(text) ?? readAddress(inKoreanOrder(text) ?? '');
}

function readAddress(address) {
  const { words, remarks } = splitAddress(address);
  const found = findBuilding(words.join(' '));
  if (!found) return null;
  const { before, ...building } = found;
  const areas = [
    ...wordsOf(`${before} ${building.lot ?? ''}`),
    ...remarks.filter(word => /[읍면동리가]$/.test(word)).slice(0, 1),
  ];
  // 광주시 and 제주시 are cities too, so they stay as they are.
  if (areas.length > 0 && !/^(제주|광주)시$/.test(areas[0]))
    areas[0] = provinceCalled(areas[0]) ?? areas[0];
  return { ...building, areas };
}

/** Pasted coordinates in Korea, such as `37.5663, 126.9779`, in either order; null for any other text. */
export function parsePosition(text) {
  const [, ...degrees] = POSITION.exec(plainText(text)) ?? [];
  const [lat, lng] = degrees.map(Number).sort((one, other) => one - other);
  return lat >= 32 && lat <= 39 && lng >= 124 && lng <= 132
    ? { lat, lng }
    : null;
}

/**
 * Splits off the city, county or borough. A city or county is named without its province, since
 * some have changed province; 고성 and the boroughs repeat across the country and need theirs.
 */
function splitDistrict(address) {
  const { words } = splitAddress(address);
  const province = provinceNamed(words[0] ?? '');
  // 제주시 and 광주시 start like a province, and may be written without one.
  const startsWithCity =
    !province || (/^(제주|광주)시$/.test(words[0]) && !/구$/.test(words[1]));
  if (!startsWithCity) words.shift();
  if (province === '세종') return { district: province, rest: words.join(' ') };

  const [local = '', ...rest] = words;
  // Gwangju's boroughs are listed under 전남광주 since the two merged.
  const region = province === '전남' ? '광주' : province;
  const district = /구$|^고성/.test(local)
    ? `${region} ${local}`
    : local.replace(/(?<=..)[시군]$/, '');
  return { district, rest: rest.join(' ') };
}

/** The same text for every spelling of the city, county or borough that an address starts with. */
export const districtKey = address => splitDistrict(address).district;

/** The same text for every spelling of one address, or null when it names no building or lot. Keys are stored. */
export function addressKey(address) {
  const { district, rest } = splitDistrict(address);
  const found = findBuilding(rest);
  return found && `${district}|${found.road ?? found.lot}|${found.number}`;
}

export const withoutCompanyMarks = name =>
  plainText(name).replace(COMPANY_MARKS, '');

/** The same text for every spelling of one business name in one city, county or borough. Keys are stored. */
export function nameKey(name, address) {
  const compact = compactText(withoutCompanyMarks(name));
  const district = districtKey(address);
  return compact && district ? `${district}|${compact}` : null;
}
