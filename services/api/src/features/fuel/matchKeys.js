import { provinceNamed } from '../../platform/provinces.js';

const PROVINCE_ENDING =
  /^(\S+?(?:특별자치[시도]|특별시|광역시|[남북]도))(?=\S)/;
const ROAD_AND_NUMBER =
  /(?:^| )([^ ]+?(?:로|길|거리)(?: ?\d+[가-힣]{0,3}길)?) ?(?:지하 ?)?(\d+)(?:-(\d+))?(?![\d-]|[가-힣]{0,3}길)/;
const LOT_AND_NUMBER =
  /(?:^| )((?:\S+[읍면] )?\S+?[동리가]) ?(산)? ?(\d+)(?:-(\d+))?(?![\d-])/;
const COMPANY_MARKS = /\((주|유|합|자|사)\)|주식회사|유한회사/g;

const tidy = text => text.normalize('NFKC').replace(/\s+/g, ' ').trim();

/**
 * Splits off the city, county or borough. A city or county is named without its province, since
 * some have changed province; 고성 and the boroughs repeat across the country and need theirs.
 */
function splitArea(address) {
  const words = tidy(address)
    .replace(/\([^)]*\)?/g, ' ')
    .replace(PROVINCE_ENDING, '$1 ')
    .split(/[ ,]+/);
  const province = provinceNamed(words[0]);
  // 제주시 and 광주시 start like a province, and may be written without one.
  const startsWithCity =
    !province || (/^(제주|광주)시$/.test(words[0]) && !/구$/.test(words[1]));
  if (!startsWithCity) words.shift();
  if (province === '세종') return { area: province, rest: words.join(' ') };

  const [local = '', ...rest] = words;
  // Gwangju's boroughs are listed under 전남광주 since the two merged.
  const region = province === '전남' ? '광주' : province;
  const area = /구$|^고성/.test(local)
    ? `${region} ${local}`
    : local.replace(/(?<=..)[시군]$/, '');
  return { area, rest: rest.join(' ') };
}

const houseNumber = (main, sub) =>
  Number(sub) ? `${Number(main)}-${Number(sub)}` : Number(main);

/** The same text for every spelling of one address, or null when it names no building or lot. */
export function addressKey(address) {
  const { area, rest } = splitArea(address);
  const road = ROAD_AND_NUMBER.exec(rest);
  if (road)
    return `${area}|${road[1].replace(/ /g, '')}|${houseNumber(road[2], road[3])}`;
  const lot = LOT_AND_NUMBER.exec(rest);
  return (
    lot && `${area}|${lot[1]}|${lot[2] ?? ''}${houseNumber(lot[3], lot[4])}`
  );
}

/** The same text for every spelling of one business name in one city, county or borough. */
export function nameKey(name, address) {
  const bare = tidy(name)
    .replace(COMPANY_MARKS, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
  const { area } = splitArea(address);
  return bare && area ? `${area}|${bare}` : null;
}
