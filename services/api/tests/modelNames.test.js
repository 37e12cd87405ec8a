import fc from 'fast-check';
import { createModelMatcher } from '#api/features/models/modelNames.js';

const IONIQ_5 = ['아이오닉5 (XA)', '아이오닉5XA)', '아이오닉 5 N(XA N)'];
const IONIQ_6 = ['아이오닉6(XB)'];
const LISTED = [
  ...IONIQ_5,
  ...IONIQ_6,
  '아이오닉 하이브리드(XC HEV)',
  '그랜져(XD)',
  '그랜저하이브리드 (XD HEV)',
  '니로EV(XE EV)',
  '니로 하이브리드',
  'EV6 (XF)',
  'EV9',
  'Model 3',
  '모델 Y',
  '제네시스(XG)/G80(XG)',
  '제네시스 GV60',
  'E 300 4MATIC',
  'E220 d',
  'GLE 300 d',
  'BMW 520d Touring',
  '530i',
  '포터II (XH)',
  '콰트로 포르테',
  '레이(XI)',
  '레이스',
  'Polestar2',
  '2 행정 모델',
  'e-tron 55 quattro',
  '재규어 E-PACE D180',
  'KOLEOS Hybrid',
  '2011-2017년식 Explorer',
  '짚그랜드체로키',
  '짚체로키',
];
const match = createModelMatcher(LISTED);

test.each([
  ['아이오닉5', IONIQ_5],
  ['Hyundai IONIQ 5', IONIQ_5],
  ['더 뉴 아이오닉5 2WD 롱레인지 19인치', IONIQ_5],
  ['2023 아이오닉 6', IONIQ_6],
  ['아이오닉', ['아이오닉 하이브리드(XC HEV)']],
  ['그랜저 2.5', ['그랜져(XD)', '그랜저하이브리드 (XD HEV)']],
  ['The all-new Kia Niro EV', ['니로EV(XE EV)']],
  ['니로 HEV', ['니로 하이브리드']],
  ['더뉴EV6 스탠다드', ['EV6 (XF)']],
  ['기아 ev 9', ['EV9']],
  ['테슬라 모델3', ['Model 3']],
  ['Model Y Long Range(2025)', ['모델 Y']],
  ['ELECTRIFIED G80', ['제네시스(XG)/G80(XG)']],
  ['gv60', ['제네시스 GV60']],
  ['벤츠 E클래스', ['E 300 4MATIC', 'E220 d']],
  ['e300', ['E 300 4MATIC']],
  ['BMW 5시리즈', ['BMW 520d Touring', '530i']],
  ['520D', ['BMW 520d Touring']],
  ['포터2', ['포터II (XH)']],
  ['포터', ['포터II (XH)']],
  ['그랑 콜레오스', ['KOLEOS Hybrid']],
  ['포드 익스플로러', ['2011-2017년식 Explorer']],
  ['Jeep Grand Cherokee', ['짚그랜드체로키']],
  ['콰트로포르테', ['콰트로 포르테']],
  ['레이', ['레이(XI)']],
  ['폴스타 2', ['Polestar2']],
  ['우리 집 차', []],
  ['()', []],
])('%s', (typed, expected) => {
  expect(match(typed)).toEqual(expected);
});

test('no spelling of one Ioniq finds the other', () => {
  const spelling = fc.tuple(
    fc.constantFrom('', '현대 ', '더 뉴 ', 'Hyundai ', '2024년형 '),
    fc.constantFrom('아이오닉', '아이오닉 ', 'ioniq', 'IONIQ ', 'Ioniq-'),
    fc.constantFrom('5', '6'),
    fc.constantFrom('', ' 롱레인지', ' 2WD', '(흰색)', ' EV', ' 19인치'),
  );
  fc.assert(
    fc.property(spelling, parts => {
      expect(match(parts.join(''))).toEqual(
        parts[2] === '5' ? IONIQ_5 : IONIQ_6,
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('any run of a name’s pieces is read without an error', () => {
  const piece = fc.constantFrom(
    'lf',
    '뉴',
    '기아',
    '레이',
    '밴',
    'e',
    '300',
    'ev',
    ' ',
    '!',
    '(',
    '/',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), pieces => {
      expect(LISTED).toEqual(expect.arrayContaining(match(pieces.join(''))));
    }),
    { seed: 6, numRuns: 500, examples: [[['lf', '뉴', '!']]] },
  );
});
