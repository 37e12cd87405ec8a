import { readFile, stat } from 'node:fs/promises';
import { emptyFile, ImportError } from '../ImportError.js';

// A workbook is unpacked whole, to about ten times its size.
const LARGEST_WORKBOOK_MB = 30;
/** Blank ones included, up to each row's last filled one. Far more than that size of real rows has. */
const MOST_CELLS = 20_000_000;

const ONLY_VALUES = {
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const twoDigits = number => String(number).padStart(2, '0');

function cellText({ SSF, utils }, cell, date1904) {
  if (cell.t === 'e') return utils.format_cell(cell) || '#N/A';
  const date =
    cell.t === 'n' &&
    SSF.is_date(cell.z ?? '') &&
    SSF.parse_date_code(cell.v, { date1904 });
  // A number that is no day of the calendar stays a number.
  if (!date) return String(cell.v ?? '');
  const day = [date.y, date.m, date.d].map(twoDigits).join('-');
  const time = [date.H, date.M, date.S].map(twoDigits).join(':');
  return time === '00:00:00' ? day : `${day}T${time}`;
}

/**
 * The rows that hold anything, as `{ number, cells, spans }`. A merged cell's text stands in each of its rows, in its
 * first column; `spans` are the `[first, last]` columns that such cells cover.
 */
function rowsOf(library, sheet, { date1904, spend }) {
  const byIndex = new Map();
  function put(row, column, text) {
    if (!byIndex.has(row))
      byIndex.set(row, { number: row + 1, cells: [], spans: [] });
    const { cells } = byIndex.get(row);
    spend(Math.max(1, column + 1 - cells.length));
    while (cells.length < column) cells.push('');
    cells[column] = text;
  }
  for (const address in sheet) {
    const text =
      address[0] !== '!' && cellText(library, sheet[address], date1904);
    if (!text) continue;
    const { r, c } = library.utils.decode_cell(address);
    put(r, c, text);
  }
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = byIndex.get(first.r)?.cells[first.c];
    for (let row = first.r; text && row <= last.r; row++) {
      spend(1);
      if (!byIndex.has(row)) continue;
      put(row, first.c, text);
      byIndex.get(row).spans.push([first.c, last.c]);
    }
  }
  return [...byIndex.values()].sort((one, other) => one.number - other.number);
}

function parseWorkbook(library, bytes, name) {
  try {
    return library.read(bytes, ONLY_VALUES);
  } catch {
    // A whole archive ends with its directory.
    throw new ImportError(
      bytes.subarray(-1024).includes('PK\x05\x06')
        ? {
            en: `${name} is a ZIP archive, but not an Excel workbook that can be read. Unpack it, or save it as .xlsx or CSV.`,
            ko: `${name}: 엑셀 통합 문서가 아닌 ZIP 파일입니다. 압축을 풀거나 .xlsx 또는 CSV로 저장하세요.`,
          }
        : {
            en: `${name} is cut off or damaged: the Excel workbook does not unpack. Fetch or save it again.`,
            ko: `${name}: 엑셀 통합 문서가 잘렸거나 손상되었습니다. 다시 내려받거나 저장하세요.`,
          },
    );
  }
}

/** The sheets of an .xlsx file that hold cells, each as `{ name, isHidden, date1904, rows }`. */
export async function readSheets({ path, name }) {
  if ((await stat(path)).size > LARGEST_WORKBOOK_MB * 1024 ** 2)
    throw new ImportError({
      en: `${name} is a workbook of over ${LARGEST_WORKBOOK_MB} MB. In Excel, use Save As and choose CSV.`,
      ko: `${name}: ${LARGEST_WORKBOOK_MB}MB를 넘는 통합 문서입니다. 엑셀에서 CSV로 저장하세요.`,
    });
  const library = await import('@e965/xlsx');
  const { SheetNames, Sheets, Workbook } = parseWorkbook(
    library,
    await readFile(path),
    name,
  );
  const date1904 = Boolean(Workbook?.WBProps?.date1904);

  let cellsLeft = MOST_CELLS;
  function spend(count) {
    if ((cellsLeft -= count) < 0)
      throw new ImportError({
        en: `${name} spreads over too many cells. Delete what lies outside its table, or save it as CSV.`,
        ko: `${name}: 셀 범위가 너무 넓습니다. 표 밖의 셀을 지우거나 CSV로 저장하세요.`,
      });
  }
  const sheets = SheetNames.flatMap((title, at) => {
    const sheet = Sheets[title];
    if (!sheet)
      throw new ImportError({
        en: `${name} is damaged: its sheet ${title} cannot be read. Fetch or save it again.`,
        ko: `${name}: ${title} 시트가 손상되었습니다. 다시 내려받거나 저장하세요.`,
      });
    const rows =
      sheet['!type'] === 'chart'
        ? []
        : rowsOf(library, sheet, { date1904, spend });
    const isHidden = Boolean(Workbook?.Sheets?.[at]?.Hidden);
    return rows.length ? { name: title, isHidden, date1904, rows } : [];
  });
  if (sheets.every(({ isHidden }) => isHidden)) throw emptyFile(name);
  return sheets;
}
