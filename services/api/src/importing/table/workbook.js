import { stat } from 'node:fs/promises';
import { ImportError } from '../ImportError.js';

// A workbook is unpacked whole, to about ten times its size.
const LARGEST_WORKBOOK_MB = 30;

// The library gives a date's cell as that time in UTC.
const cellText = cell =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 19).replace('T00:00:00', '')
    : String(cell ?? '');

function rowText(cells) {
  const texts = cells.map(cellText);
  return texts.slice(0, texts.findLastIndex(Boolean) + 1);
}

/** The sheets of an .xlsx file that hold anything, each as `{ name, rows }` with its cells as text. */
export async function readSheets({ path, name }) {
  if ((await stat(path)).size > LARGEST_WORKBOOK_MB * 1024 ** 2)
    throw new ImportError(
      `${name} is a workbook of over ${LARGEST_WORKBOOK_MB} MB. In Excel, use Save As and choose CSV.`,
    );
  const { default: readWorkbook } = await import('read-excel-file/node');
  const workbook = await readWorkbook(path).catch(({ code }) => {
    throw new ImportError(
      code === 'INVALID_ZIP'
        ? `${name} is cut off or damaged: the Excel workbook does not unpack. Fetch or save it again.`
        : `${name} is a ZIP archive, but not an Excel workbook that can be read. Unpack it, or save it as .xlsx or CSV.`,
    );
  });
  const sheets = workbook
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map(rowText) }))
    .filter(({ rows }) => rows.some(cells => cells.length));
  if (!sheets.length) throw new ImportError(`${name} is empty.`);
  return sheets;
}
