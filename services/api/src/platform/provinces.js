// Short name, the prefixes of its region codes (Gangwon's and Jeonbuk's changed), and its long stem.
const PROVINCES = [
  ['서울', ['11']],
  ['부산', ['26']],
  ['대구', ['27']],
  ['인천', ['28']],
  ['광주', ['29']],
  ['대전', ['30']],
  ['울산', ['31']],
  ['세종', ['36']],
  ['경기', ['41']],
  ['강원', ['42', '51']],
  ['충북', ['43'], '충청북'],
  ['충남', ['44'], '충청남'],
  ['전북', ['45', '52'], '전라북'],
  ['전남', ['46'], '전라남'],
  ['경북', ['47'], '경상북'],
  ['경남', ['48'], '경상남'],
  ['제주', ['50']],
];

/** The short name of the province that `text` starts with, in any of its spellings. */
export const provinceNamed = text =>
  PROVINCES.find(
    ([name, , stem = name]) => text.startsWith(name) || text.startsWith(stem),
  )?.[0];

export const provinceOfCode = code =>
  PROVINCES.find(([, prefixes]) => prefixes.includes(code.slice(0, 2)))?.[0];
