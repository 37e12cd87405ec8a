import { stat } from 'node:fs/promises';
import { emptyFile, ImportError } from '../ImportError.js';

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
    throw new ImportError({
      en: `${name} is a workbook of over ${LARGEST_WORKBOOK_MB} MB. In Excel, use Save As and choose CSV.`,
      ko: `${name}: ${LARGEST_WORKBOOK_MB}MB를 넘는 통합 문서입니다. 엑셀에서 CSV로 저장하세요.`,
    });
  const { default: readWorkbook } = await import('read-excel-file/node');
  const workbook = await readWorkbook(path).catch(({ code }) => {
    throw new ImportError(
      code === 'INVALID_ZIP'
        ? {
            en: `${name} is cut off or damaged: the Excel workbook does not unpack. Fetch or save it again.`,
            ko: `${name}: 엑셀 통합 문서가 잘렸거나 손상되었습니다. 다시 내려받거나 저장하세요.`,
          }
        : {
            en: `${name} is a ZIP archive, but not an Excel workbook that can be read. Unpack it, or save it as .xlsx or CSV.`,
            ko: `${name}: 엑셀 통합 문서가 아닌 ZIP 파일입니다. 압축을 풀거나 .xlsx 또는 CSV로 저장하세요.`,
          },
    );
  });
  const sheets = workbook
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map(rowText) }))
    .filter(({ rows }) => rows.some(cells => cells.length));
  if (!sheets.length) throw emptyFile(name);
  return sheets;
}
