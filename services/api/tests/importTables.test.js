import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { parseAsOf } from '#api/importing/asOf.js';
import { reportIn } from '#api/importing/report.js';
import { readRecords } from '#api/importing/table/records.js';
import { csv, fuelRow, many, setUpFiles } from './support/importing.js';
import { cellsOf, workbook } from './support/workbooks.js';

const files = setUpFiles();

const PLAIN = csv([
  fuelRow(1, { 상호: '똠방주유소' }),
  fuelRow(2, { 상호: '한빛, "둘"' }),
]);
const withoutReport = ({ report, ...data }) => data;
const readFuel = async content =>
  withoutReport(await files.read('fuel', content));
const gasolineOf = async cell =>
  (await readFuel(csv([fuelRow(1, { 휘발유: cell }), fuelRow(2)]))).prices
    .filter(({ stationId }) => stationId === 'A0000001')
    .map(({ prices }) => prices.gasoline);

const fees = (...dates) =>
  csv(
    dates.map((date, at) => ({
      operator: `X${at}`,
      card_type: 'member',
      won_per_kwh: 300,
      valid_from: date,
    })),
  );
const datesOf = async (...dates) =>
  (await files.read('fees', fees(...dates))).rates
    .sort((a, b) => a.operator.localeCompare(b.operator))
    .map(rate => rate.validFrom);

describe('a table as people and Excel save it', () => {
  const separatedBy = mark => PLAIN.replace(/,(?! )/g, mark);
  test.each([
    ['CP949, with a syllable that EUC-KR lacks', iconv.encode(PLAIN, 'cp949')],
    ['UTF-8 with a byte-order mark', `\ufeff${PLAIN}`],
    ['UTF-16 with tabs', iconv.encode(separatedBy('\t'), 'utf16')],
    ['decomposed Hangul', PLAIN.normalize('NFD')],
    ['semicolons, under a sep= line', `sep=;\r\n${separatedBy(';')}`],
    ['spaces after commas', separatedBy(', ')],
    ['old Mac line ends', PLAIN.replaceAll('\r\n', '\r')],
    [
      'mixed line ends, and none at the end',
      PLAIN.replace('\r\n', '\n').trimEnd(),
    ],
    ['title rows', `주유소 "가격,,,\r\n\r\n기준 : 2025\r\n${PLAIN}`],
    [
      'blank and empty rows',
      `${PLAIN.replace('\r\n', '\r\n,,,\r\n\r\n')}\r\n\r\n\x1a`,
    ],
    ['a trailing comma on each row', PLAIN.replace(/0\r\n/g, '0,\r\n')],
    ['headings with spaces and units', PLAIN.replace(',경유', ', 경유 (원/L)')],
    ['its header repeated', PLAIN + PLAIN.split('\n')[0]],
  ])('%s', async (_form, content) => {
    const read = await readFuel(content);
    expect(read.fuelStations.map(({ name }) => name)).toEqual([
      '똠방주유소',
      '한빛, "둘"',
    ]);
    expect(read).toEqual(await readFuel(PLAIN));
  });

  test('a few words of CP949 are enough', async () => {
    const { sanctions } = await files.read(
      'sanctions',
      iconv.encode('name,address\n똠방주유소,서울 중구\n', 'cp949'),
    );
    expect(sanctions[0]).toMatchObject({
      name: '똠방주유소',
      address: '서울 중구',
    });
  });

  test('any order of columns, in either encoding, gives the same stations', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(Object.keys(fuelRow(1)), { minLength: 10 }),
        fc.string({
          unit: fc.constantFrom(...'가똠쌰,;"\t (ab'),
          minLength: 1,
        }),
        fc.constantFrom('utf8', 'cp949'),
        async (columns, text, encoding) => {
          const row = fuelRow(1, { 상호: `주${text}소` });
          const reordered = Object.fromEntries(
            columns.map(name => [name, row[name]]),
          );
          const read = await readFuel(iconv.encode(csv([reordered]), encoding));
          expect(read.fuelStations[0].name).toBe(row.상호);
          expect(read.prices[0].prices).toEqual({
            gasoline: 1700,
            premium: 0,
            diesel: 1600,
          });
        },
      ),
      { seed: 6, numRuns: 40 },
    ));
});

test('records are cut as csv-parse cuts them, wherever the chunks end', async () => {
  const text = fc.string({
    unit: fc.constantFrom('a', '가', ' ', ',', ',', '"', '""', '\n', '\r\n'),
    maxLength: 30,
  });
  const tidied = records =>
    records
      .map(cells => cells.map(cell => cell.replaceAll('\r', '').trim()))
      .filter(cells => cells.some(Boolean));
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(text, fc.nat(30), async (whole, cut) => {
      const records = [];
      const reading = readRecords(
        [whole.slice(0, cut), whole.slice(cut)].filter(Boolean),
        ',',
        cells => records.push(cells),
      );
      const outcome = await reading.then(
        () => tidied(records),
        () => 'unclosed',
      );
      let expected;
      try {
        expected = tidied(
          parse(whole, {
            record_delimiter: ['\r\n', '\n'],
            relax_column_count: true,
            ltrim: true,
          }),
        );
      } catch ({ code }) {
        // Other misplaced quotation marks are taken as text.
        fc.pre(code === 'CSV_QUOTE_NOT_CLOSED');
        expected = 'unclosed';
      }
      expect(outcome).toEqual(expected);
      met.add(
        expected === 'unclosed' ? expected : /["\n]/.exec(expected.join())?.[0],
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
  expect(met).toEqual(new Set(['unclosed', '"', '\n', undefined]));
});

test.each(['"행복"주유소', '행복"주유소', '5" 행복"'])(
  'a stray quotation mark is text: %s',
  async name =>
    expect(
      (await readFuel(PLAIN.replace('똠방주유소', name))).fuelStations,
    ).toMatchObject([{ name }, {}]),
);

describe('numbers and dates', () => {
  test.each([
    '1,759',
    '1.759',
    '1 759',
    '1759.0',
    '1759,00',
    '₩1,759',
    '\\1759',
    '1759원',
    '１７５９',
    '1.759E+03',
    "'1759",
  ])('%s is 1759 won', async cell =>
    expect(await gasolineOf(cell)).toEqual([1759]),
  );

  test.each([
    '17,59',
    '1759.5',
    '17',
    '-1759',
    '175900',
    '약 1759',
    '#N/A',
    '0x6DF',
  ])('%s is no price, and its row is skipped', async cell =>
    expect(await gasolineOf(cell)).toEqual([]),
  );

  test('a skipped row is reported with its line and value', async () => {
    const content = `title\n${csv([fuelRow(1, { 상호: '두\n줄' }), fuelRow(2, { 경유: '문의' })])}`;
    expect((await files.read('fuel', content)).report.skipped).toEqual([
      {
        reason: '경유 is not a whole number from 300 to 9999',
        count: 1,
        examples: [expect.stringMatching(/line 5: "문의"$/)],
      },
    ]);
  });

  test('a number with two meanings stops the import', async () => {
    await expect(
      files.read(
        'subsidies',
        '지역코드,상태,잔여대수\n1100,open,1.358\n1200,open,1.000\n',
      ),
    ).rejects.toThrow('line 3: 잔여대수 "1.000" could be 1 or 1000');
  });

  test.each([
    '2026-08-01',
    '20260801',
    '2026.8.1',
    '2026. 8. 1.',
    '2026/08/01',
    '2026년 8월 1일 (토)',
    '2026-08-01 00:00:00',
    '46235',
    '1-Aug-26',
    'August 1, 2026',
  ])('%s is 2026-08-01', async cell =>
    expect(await datesOf(cell)).toEqual(['2026-08-01']),
  );

  test('another row settles the order of day and month; otherwise the import stops', async () => {
    expect(await datesOf('01/08/2026', '25/08/2026')).toEqual([
      '2026-08-01',
      '2026-08-25',
    ]);
    expect(await datesOf('01/08/2026', '08/25/2026')).toEqual([
      '2026-01-08',
      '2026-08-25',
    ]);
    await expect(datesOf('01/08/2026')).rejects.toThrow(
      'line 2: valid_from "01/08/2026" could be 2026-01-08 or 2026-08-01',
    );
  });

  test('a day that does not exist is not rolled over', () =>
    expect(datesOf('2026-02-30')).rejects.toThrow('valid_from is not a date'));
});

describe('a workbook', () => {
  const [header, ...rows] = cellsOf([
    fuelRow(1, { 상호: '똠방주유소' }),
    fuelRow(2, { 상호: '한빛, "둘"' }),
  ]);

  test('gives what its CSV does, under a title, with a wrapped heading, and over several sheets', async () => {
    const wrapped = header.map(cell => cell.replace('셀프여부', '셀프\n여부'));
    const { report, ...data } = await files.read(
      'fuel',
      workbook({
        표지: [['주유소 가격']],
        서울: [['가격, 2025'], [], wrapped, rows[0]],
        부산: [header, [], rows[1]],
      }),
    );
    expect(data).toEqual(await readFuel(PLAIN));
    expect(report.notes).toEqual([expect.stringContaining('표지')]);
  });

  test('keeps a date’s day, and names the row of a bad cell', async () => {
    const { rates, report } = await files.read(
      'fees',
      workbook({
        요금: [
          [],
          ['operator', 'card_type', 'won_per_kwh', 'valid_from'],
          ['XX', 'member', 324.4, new Date('2026-08-01')],
          ['YY', 'member', 'free', '2026-08-01'],
        ],
      }),
    );
    expect(rates).toMatchObject([
      { wonPerKWh: 324.4, validFrom: '2026-08-01' },
    ]);
    expect(report.skipped[0].examples[0]).toContain('row 4: "free"');
  });

  test('is refused wherever it is cut off, and when it holds another table', async () => {
    const whole = workbook({ 가격: [header, ...rows] });
    for (const share of [0.1, 0.4, 0.7, 0.99])
      await expect(
        files.read('fuel', whole.subarray(0, whole.length * share)),
      ).rejects.toThrow('is cut off');
    await expect(files.read('recalls', whole)).rejects.toThrow(
      'not a file of this kind',
    );
  });
});

describe('a wrong or cut-off file is refused with its cause', () => {
  const whole = csv(many(3, fuelRow));
  test.each([
    ['empty', '\r\n', 'is empty'],
    ['a header alone', whole.split('\n')[0], 'has no rows'],
    [
      'cut in a row',
      whole.slice(0, -15),
      'cut off: it ends in the middle of line 4',
    ],
    [
      'cut in a syllable',
      Buffer.from(`${whole}A9,서울`).subarray(0, -1),
      'cut off',
    ],
    ['cut in a quotation', `${whole}A9,"서울\n`, 'cut off'],
    ['a workbook’s start', Buffer.from('PK\x03\x04rest'), 'cut off'],
    [
      'a web page',
      '<html><body>점검 중입니다</body></html>',
      'not a file of this kind',
    ],
    ['a column short', whole.replace('주소', '비고'), 'has no column 주소'],
    [
      'a column twice',
      whole.replace('실내등유', '경유'),
      'two columns called 경유',
    ],
    [
      'mostly unreadable',
      whole.replaceAll('1700', '?'),
      '3 of 3 rows cannot be read',
    ],
  ])('%s', (_fault, content, cause) =>
    expect(files.read('fuel', content)).rejects.toThrow(cause),
  );

  test('an unquoted comma does not shift prices into other columns', async () => {
    const { prices, report } = await files.read(
      'fuel',
      whole.replace('1700', '1,700'),
    );
    expect(prices.map(({ stationId }) => stationId)).toEqual([
      'A0000002',
      'A0000003',
    ]);
    expect(report.skipped[0].reason).toBe('more cells than columns');
  });
});

test('a report and a refusal come in Korean too', async () => {
  const { report } = await files.readAsIs(
    'fuel',
    csv([fuelRow(1), fuelRow(2, { 경유: '문의' })]),
  );
  expect(reportIn(report, 'ko')).toMatchObject({
    files: [{ format: '오피넷 현재 판매가격' }],
    labels: { 'fuel stations': '주유소' },
    skipped: [
      {
        reason: '경유 값이 300~9999 사이의 정수가 아님',
        examples: [expect.stringContaining('3행: "문의"')],
      },
    ],
  });
  await expect(files.read('fuel', '고유번호,상호\n')).rejects.toMatchObject({
    wording: { ko: expect.stringContaining('또는 전화번호 열이 없습니다') },
  });
});

describe('--as-of', () => {
  const now = Date.parse('2026-03-01T00:00:00Z');
  test.each([
    ['now', '2026-03-01T00:00:00.000Z'],
    ['2026-02-20', '2026-02-19T15:00:00.000Z'],
    ['20260220', '2026-02-19T15:00:00.000Z'],
    ['2026-02-20 09:00', '2026-02-20T00:00:00.000Z'],
    ['2026-02-20T09:00:00Z', '2026-02-20T09:00:00.000Z'],
    ['2026-02-20T09:00:00 09:00', '2026-02-20T00:00:00.000Z'],
  ])('%s', (given, time) => expect(parseAsOf(given, now)).toBe(time));

  test('refuses what is not a time, or is still to come', () => {
    for (const given of ['yesterday', '2026-02-30', '02/03/2026'])
      expect(() => parseAsOf(given, now)).toThrow(
        'time of publication must be',
      );
    expect(() => parseAsOf('2026-03-02', now)).toThrow('in the future');
  });
});

test('an endless cell is refused by its length, before any pattern reads it', async () => {
  const endless = `1${' '.repeat(300_000)}x`;
  const rows = [fuelRow(1, { 휘발유: endless }), fuelRow(2), fuelRow(3)];
  const { report } = await files.read('fuel', csv(rows));
  expect(JSON.stringify(report)).toContain('휘발유 is over 500 characters');
});
