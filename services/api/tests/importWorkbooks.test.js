import { utils } from '@e965/xlsx';
import { setUpFiles } from './support/importing.js';
import { withPart, workbook } from './support/workbooks.js';

const files = setUpFiles();

const HEADER = ['operator', 'card_type', 'won_per_kwh', 'valid_from', 'speed'];
const rate = (operator, speed, date = '2026-08-01') => [
  operator,
  'member',
  340,
  date,
  speed,
];
const ONE_RATE = [HEADER, rate('AA')];
const merging =
  (...ranges) =>
  book => {
    book.Sheets.요금['!merges'] = ranges.map(utils.decode_range);
  };
const read = (rows, change) =>
  files.read('fees', workbook({ 요금: rows }, change));

test('a merged cell counts in each of its rows, and a merged title or note stays one', async () => {
  const { rates, report } = await read(
    [
      ['요금표'],
      HEADER,
      rate('AA', '급속'),
      rate('BB'),
      rate(null, '완속'),
      ['부가세 포함'],
    ],
    merging('A1:E1', 'E3:E4', 'A4:A5', 'A6:E6'),
  );
  expect(rates.map(({ operator, speed }) => `${operator} ${speed}`)).toEqual([
    'AA fast',
    'BB fast',
    'BB slow',
  ]);
  expect(report.skipped).toMatchObject([{ reason: 'a note, not data' }]);
});

test('a cell that is merged sideways counts under each heading', async () => {
  const band = '1 ~ 999kW 300원';
  const { roamingRates } = await read(
    [
      ['회원/충전기', '가', '나'],
      ['가', band],
      ['나', null, band],
    ],
    merging('B2:D2'),
  );
  expect(roamingRates).toHaveLength(3);
});

test.each([
  [
    'a workbook',
    workbook({ 요금: [...ONE_RATE, rate('BB', { t: 'e', v: 0x2a })] }),
  ],
  ['its CSV', [...ONE_RATE, rate('BB', '#N/A')].join('\n')],
])("a formula's error in %s is not a blank", async (_file, content) => {
  const { rates, report } = await files.read('fees', content);
  expect(rates).toHaveLength(1);
  expect(report.skipped).toMatchObject([
    {
      reason: "speed holds a formula's error",
      examples: [expect.stringContaining('#N/A')],
    },
  ]);
});

test('a hidden sheet is left out, and a chart sheet does no harm', async () => {
  const sheets = { 요금: ONE_RATE, 옛것: [HEADER, rate('ZZ')], 차트: [] };
  const bytes = withPart(
    workbook(sheets, book => utils.book_set_sheet_visibility(book, 1, 1)),
    '/xl/_rels/workbook.xml.rels',
    xml =>
      xml.replace(/worksheet(?=" Target="worksheets\/sheet3)/, 'chartsheet'),
  );
  const { rates, report } = await files.read('fees', bytes);
  expect(rates).toMatchObject([{ operator: 'AA' }]);
  expect(report.notes).toEqual(['Sheet 옛것 is left out. It is hidden.']);
});

test('days may count from 1904, in any format or none, and an impossible one skips only its row', async () => {
  const day = (v, z) => ({ t: 'n', v, z });
  const { rates, report } = await read(
    [
      HEADER,
      rate('AA', '', day(44773, 'yyyymmdd')),
      rate('BB', '', 44773),
      rate('CC', '', day(20260801090000, 'yyyy-mm-dd')),
    ],
    book => (book.Workbook = { WBProps: { date1904: true } }),
  );
  expect(rates.map(({ validFrom }) => validFrom)).toEqual([
    '2026-08-01',
    '2026-08-01',
  ]);
  expect(report.skipped).toMatchObject([
    { reason: 'valid_from is not a date' },
  ]);
});

describe('stray cells far from the table', () => {
  const withStrays = numbers =>
    withPart(workbook({ 요금: ONE_RATE }), '/xl/worksheets/sheet1.xml', xml =>
      xml.replace(
        '</sheetData>',
        `${numbers.map(row => `<row r="${row}"><c r="XFD${row}"><v>1</v></c></row>`).join('')}$&`,
      ),
    );

  test('one in the very last cell is reported', async () => {
    const { rates, report } = await files.read('fees', withStrays([1048576]));
    expect(rates).toHaveLength(1);
    expect(report.skipped[0].examples[0]).toContain('row 1048576');
  });

  test('a column of them is refused', () =>
    expect(
      files.read(
        'fees',
        withStrays(Array.from({ length: 2000 }, (_, at) => at + 3)),
      ),
    ).rejects.toThrow('too many cells'));
});
