// What is charged with nothing but roads imported. The operator's rows are added to these, and win at an equal date.

const dated = (item, values) =>
  Object.entries(values).map(([validFrom, value]) => ({
    item,
    value,
    validFrom,
  }));

const LAST_RISE = '2015-12-29';

/** Class 1, from the press and the operators' sites. Percentages are whole surcharges or discounts. */
export const BUILT_IN_TOLL_RATES = [
  ...Object.entries({
    entryWon: 900,
    wonPerKm: 44.3,
    openGateWon: 720,
    openGateKm: 5,
    wideSurchargePct: 20,
    narrowDiscountPct: 50,
    weekendSurchargePct: 5,
    lightCarDiscountPct: 50,
  }).flatMap(([item, value]) => dated(item, { [LAST_RISE]: value })),
  ...dated('evDiscountPct', {
    [LAST_RISE]: 0,
    '2017-09-18': 50,
    '2025-01-01': 40,
    '2026-01-01': 30,
    '2027-01-01': 20,
    '2028-01-01': 0,
  }),
];

const CAPITAL = { south: 37.1, west: 126.3, north: 38, east: 127.4 };
const BUSAN = { south: 34.9, west: 128.4, north: 35.4, east: 129.3 };

const open = (name, road, area, more) => ({
  name,
  road,
  system: 'open',
  ...area,
  ...more,
});
const free = (name, road, area) => ({ name, road, system: 'free', ...area });
const wide = (name, road, area) => ({ name, road, lanes: 6, ...area });
const named = (name, road, area) => ({ name, road, ...area });

/**
 * Stretches that are not plain four-lane closed road. `road` is a name or a route number, cut to the bounds. Where two
 * overlap, the later one's fields win. The bounds are model-written, to about a kilometre; one at the end of the closed
 * system lies just beyond its last gate.
 */
export const BUILT_IN_TOLL_SECTIONS = [
  wide('경부선', '경부고속도로'),
  wide('영동선 원주 이서', '영동고속도로', { east: 127.9 }),
  wide('서해안선 당진 이북', '서해안고속도로', { south: 36.9 }),
  wide('남해선 진주 이동', '남해고속도로', { west: 128.1 }),

  open('수도권제1순환선', '100', CAPITAL, {
    lanes: 8,
    gates: '성남, 청계, 시흥, 김포, 구리남양주',
  }),
  open('경인선', '120', CAPITAL, { lanes: 8, gates: '인천' }),
  open('제2경인선', '110', CAPITAL, { lanes: 6, gates: '남인천' }),
  open('인천국제공항고속도로', '130', CAPITAL, { gates: '인천공항' }),
  open('용인서울고속도로', '171', CAPITAL, {
    south: 37.26,
    gates: '서수지, 금토',
  }),
  // The fare at the 서울 gate counts as far as 판교.
  open('경부선 서울요금소 이북', '1', CAPITAL, { south: 37.37, north: 37.41 }),
  free('경부선 판교 이북', '1', { ...CAPITAL, south: 37.41 }),
  open('서해안선 서서울요금소 이북', '15', CAPITAL, { south: 37.36 }),
  open('중부선 동서울요금소 이북', '35', CAPITAL, { south: 37.52 }),
  open('영동선 군자요금소 이서', '50', CAPITAL, { east: 126.775 }),
  open('평택시흥선 서시흥요금소 이북', '153', CAPITAL, { south: 37.355 }),
  open('서울양양선 남양주요금소 이서', '60', CAPITAL, { east: 127.235 }),
  open('경부선 부산요금소 이남', '1', BUSAN, { north: 35.275 }),
  open('중앙선 대동요금소 이남', '55', BUSAN, { north: 35.25 }),
  open('남해선 북부산요금소 이동', '10', BUSAN, { west: 128.94 }),
  open('남해제1지선 창원 시내', '102', BUSAN, { west: 128.485, east: 128.6 }),
  open('남해제2지선 서부산요금소 이동', '104', BUSAN, { west: 128.877 }),
  free('호남선 광주 시내', '25', {
    south: 35.1,
    west: 126.75,
    north: 35.245,
    east: 126.937,
  }),

  // Private roads, under the names that their fares are published by.
  named('천안논산고속도로', '논산천안고속도로'),
  named('대구부산고속도로', '55', {
    south: 35.26,
    west: 128.65,
    north: 35.89,
    east: 129.1,
  }),
  named('봉담송산고속도로', '수도권제2순환고속도로', {
    south: 37.1,
    west: 126.7,
    north: 37.25,
    east: 126.95,
  }),
  named('옥산오창고속도로', '32', {
    south: 36.6,
    west: 127.35,
    north: 36.8,
    east: 127.5,
  }),
  named('인천김포고속도로', '400', { ...CAPITAL, south: 37.44, east: 126.7 }),
  named('안양성남고속도로', '110', { ...CAPITAL, west: 126.91 }),
  named('인천대교', '110', { ...CAPITAL, east: 126.62 }),
  named('서울문산고속도로', '17', { ...CAPITAL, south: 37.58 }),
  named('일산-퇴계원', '100', { ...CAPITAL, south: 37.642 }),
  named('강남순환도시고속도로', '강남순환로'),
  named('거가대로', '가덕해저터널'),
  named('산성터널', '산성터널', BUSAN),
];
