import { straightKm } from './distance.js';

// Short name, the prefixes of its region codes (Gangwon's and Jeonbuk's changed), the box that holds
// its towns as [south, west, north, east], and its long stem.
const PROVINCES = [
  ['서울', ['11'], [37.4, 126.8, 37.7, 127.2]],
  ['부산', ['26'], [35.0, 128.8, 35.4, 129.3]],
  ['대구', ['27'], [35.6, 128.3, 36.3, 128.9]],
  ['인천', ['28'], [37.0, 124.6, 38.0, 126.8]],
  ['광주', ['29'], [35.0, 126.6, 35.3, 127.0]],
  ['대전', ['30'], [36.2, 127.2, 36.5, 127.6]],
  ['울산', ['31'], [35.3, 129.0, 35.7, 129.5]],
  ['세종', ['36'], [36.4, 127.1, 36.8, 127.4]],
  ['경기', ['41'], [36.9, 126.4, 38.3, 127.8]],
  ['강원', ['42', '51'], [37.0, 127.1, 38.6, 129.4]],
  ['충북', ['43'], [36.0, 127.3, 37.3, 128.6], '충청북'],
  ['충남', ['44'], [36.0, 126.1, 37.1, 127.6], '충청남'],
  ['전북', ['45', '52'], [35.3, 126.0, 36.2, 127.9], '전라북'],
  ['전남', ['46'], [34.0, 125.1, 35.5, 127.9], '전라남'],
  ['경북', ['47'], [35.5, 127.8, 37.6, 131.9], '경상북'],
  ['경남', ['48'], [34.6, 127.6, 35.9, 129.2], '경상남'],
  ['제주', ['50'], [33.1, 126.1, 34.0, 127.0]],
].map(([name, codes, box, stem = name]) => ({ name, codes, box, stem }));

/** A box is rounded to a tenth of a degree. */
const FAR_OUTSIDE_KM = 6;

const startingProvince = text =>
  PROVINCES.find(
    ({ name, stem }) => text.startsWith(name) || text.startsWith(stem),
  );

/** The short name of the province that `text` starts with, in any of its spellings. */
export const provinceNamed = text => startingProvince(text)?.name;

/** The same, where the word is a province and no more: 경기도 and 서울시, but not 경기대 or 광주읍. */
export function provinceCalled(word) {
  const stem = word.replace(/((통합)?특별(자치)?|광역)?[시도]$/, '');
  return stem === '전남광주'
    ? '전남'
    : PROVINCES.find(one => one.name === stem || one.stem === stem)?.name;
}

export const provinceOfCode = code =>
  PROVINCES.find(({ codes }) => codes.includes(code.slice(0, 2)))?.name;

/** Whether a position lies far outside the province of its address. An address with none is never doubted. */
export function isFarFromAddress(address, { lat, lng }) {
  const [first, second = ''] = address.trim().split(/\s+/, 2);
  // 광주시 is also a city in 경기, which has no boroughs.
  const isCity = /^광주시?$/.test(first) && !second.endsWith('구');
  const name = !isCity && provinceCalled(first);
  if (!name) return false;
  const [south, west, north, east] = startingProvince(name).box;
  const nearest = {
    lat: Math.min(north, Math.max(south, lat)),
    lng: Math.min(east, Math.max(west, lng)),
  };
  return straightKm(nearest, { lat, lng }) > FAR_OUTSIDE_KM;
}
