import fc from 'fast-check';
import {
  addressKey,
  compactText,
  isFarFromAddress,
  parseAddress,
  provinceCalled,
} from '#rules';

test('case, width, spacing, punctuation and decomposed Hangul do not count', () => {
  expect(compactText(` ＳＫ ㈜${'한빛'.normalize('NFD')}-７ `)).toBe(
    'sk주한빛7',
  );
});

test.each([
  ['경기도', '경기'],
  ['충청북도', '충북'],
  ['강원특별자치도', '강원'],
  ['전라북도', '전북'],
  ['전남광주통합특별시', '전남'],
  ['서울시', '서울'],
  ['경기대', undefined],
  ['부산면', undefined],
])('the province called %s is %s', (word, name) => {
  expect(provinceCalled(word)).toBe(name);
});

describe('an address', () => {
  test('is read alike however it is pasted', () => {
    const anyOf = fc.constantFrom;
    fc.assert(
      fc.property(
        fc.tuple(
          anyOf('', '대한민국 ', '(12345) ', '12345 ', '[123-456] 대한민국 '),
          anyOf('강원 ', '강원도 ', '강원특별자치도', '강원특별자치도  '),
          anyOf('새별시 '),
          anyOf('물결로12번길 ', '물결로 12번길', '물결로12번길 지하 '),
          anyOf('34-5', '３４-５', '034-05'),
          anyOf('', ', 101동 202호', ' 3층', '(두레동, 나루아파트)', ' 12345'),
        ),
        parts => {
          const pasted = parts.join('');
          const { road, number, areas } = parseAddress(pasted);
          expect([...areas.slice(0, 2), road, number]).toEqual([
            '강원',
            '새별시',
            '물결로12번길',
            '34-5',
          ]);
          expect(addressKey(pasted)).toBe('새별|물결로12번길|34-5');
        },
      ),
      { seed: 15 },
    );
  });

  test.each([
    ['물결로 7 (두레동)', { road: '물결로', number: '7', areas: ['두레동'] }],
    [
      '새별군 두레면 나루리 산 12-0번지',
      {
        lot: '두레면 나루리',
        number: '산12',
        areas: ['새별군', '두레면', '나루리'],
      },
    ],
    ['물결로3가 12', { lot: '물결로3가', number: '12', areas: ['물결로3가'] }],
    ['4ㆍ19로 17-', { road: '4.19로', number: '17', areas: [] }],
    [
      '301호, 22 물결로 7길, 중구, 부산',
      { road: '물결로7길', number: '22', areas: ['부산', '중구'] },
    ],
    ['물결로 2147483648', null],
    ['7 물결로', { road: '물결로', number: '7', areas: [] }],
    ['2147483648 물결로', null],
    ['물결로 12길', null],
    ['', null],
  ])('%j is %j', (text, read) => {
    expect(parseAddress(text)).toEqual(read);
  });

  test.each([
    ['부산광역시 중구 물결로 1', true],
    ['광주 북구 물결로 1', true],
    ['경기 새별시 물결로 1', false],
    ['광주시 물결로 1', false],
    ['물결로 1', false],
  ])('%s is far from Seoul: %s', (address, isFar) => {
    expect(isFarFromAddress(address, { lat: 37.5, lng: 127 })).toBe(isFar);
  });
});
