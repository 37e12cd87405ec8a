import { compactText, plainText } from '#rules';
import { ImportError } from '../ImportError.js';
import { NOTE } from '../report.js';
import { inLanguage } from '../wording.js';
import { createDateReader } from './dates.js';
import { findHeader, MOST_TITLE_LINES } from './header.js';
import { readRecords, UnclosedQuote } from './records.js';
import { Row } from './Row.js';
import { createRowTaker } from './rowTaker.js';
import { openText } from './text.js';

const UNDECODED = '\ufffd';

const TOO_WIDE = { en: 'more cells than columns', ko: '칸이 열보다 많음' };

const cutOff = (file, how) =>
  new ImportError({
    en: `${file.name} is cut off: ${how.en}. Fetch or save it again.`,
    ko: `${file.name}: 파일이 중간에 잘렸습니다(${how.ko}). 다시 내려받거나 저장하세요.`,
  });

/** The text from its header on. `seen` learns how the text ends, and whether it all decoded. */
async function* fromHeader(text, offset, seen) {
  let toSkip = offset;
  for await (const chunk of text.chunks()) {
    // Old Windows tools end a file with Ctrl-Z.
    const rest = chunk.slice(toSkip).replaceAll('\x1a', '');
    toSkip = Math.max(0, toSkip - chunk.length);
    if (!rest) continue;
    seen.lastCharacter = rest.at(-1);
    seen.undecoded ||= rest.includes(UNDECODED);
    yield rest;
  }
}

function explain(error, file, line) {
  if (!(error instanceof UnclosedQuote)) return error;
  return error.isAtEnd
    ? cutOff(file, {
        en: `a quotation mark after line ${line} is never closed`,
        ko: `${line}행 뒤의 따옴표가 닫히지 않음`,
      })
    : new ImportError({
        en: `${file.name} cannot be read after line ${line}: the next row is too long. Check its quotation marks.`,
        ko: `${file.name}: ${line}행 뒤를 읽을 수 없습니다. 다음 행이 너무 깁니다. 따옴표를 확인하세요.`,
      });
}

const isFilled = cell => cell.trim() !== '';

/** Hands the records from `header` on to its format. `take` says whether one is shorter than any before it. */
function createRecordTaker(file, header, context, { unit, date1904 }) {
  const { format, columns } = header;
  const headings = header.cells;
  const table = {
    columns,
    headings,
    datesMeantBy: createDateReader({ date1904 }),
  };
  const taker = createRowTaker(file, format, context, unit);
  const width = headings.findLastIndex(cell => cell.trim()) + 1;
  const [{ at: firstAt, heading: firstHeading }] = columns.values();
  let narrowest = width;

  function take(cells, place) {
    const isHeader =
      cells[firstAt]?.trim().length <= firstHeading.length + 1 &&
      compactText(cells[firstAt]) === compactText(firstHeading);
    if (!cells.some(isFilled) || isHeader) return false;

    // A lone cell is a note, unless it looks like an id.
    const isNote =
      width > 1 &&
      cells.length === 1 &&
      !/^[A-Z]*\d[\w.-]*$/i.test(cells[0].trim());
    const isShort = !isNote && cells.length < narrowest;
    if (isNote) taker.skip(place, { reason: NOTE, isNote });
    else if (cells.findLastIndex(isFilled) >= width)
      taker.skip(place, { reason: TOO_WIDE });
    else {
      narrowest = Math.min(narrowest, cells.length);
      taker.take(new Row(table, cells), place);
    }
    return isShort;
  }
  return { take, finish: taker.finish };
}

async function readDelimited(file, text, formats, context) {
  const header = findHeader(file.name, text.start, formats);
  const records = createRecordTaker(file, header, context, { unit: 'line' });
  let line = header.linesBefore;
  let lastIsShort = false;
  const seen = {};
  const chunks = fromHeader(text, header.offset, seen);
  await readRecords(chunks, header.delimiter, (cells, lineCount) => {
    lastIsShort = records.take(cells, line + 1);
    line += lineCount;
  }).catch(error => {
    throw explain(error, file, line);
  });

  const endsInRow = !/[\r\n]/.test(seen.lastCharacter);
  if (seen.lastCharacter === UNDECODED || (endsInRow && lastIsShort))
    throw cutOff(file, {
      en: `it ends in the middle of line ${line}`,
      ko: `${line}행 중간에서 끝남`,
    });
  if (seen.undecoded)
    context.report.notes.push({
      en: `${file.name} holds bytes that are not ${text.encoding}. They show as ${UNDECODED}.`,
      ko: `${file.name}에 ${text.encoding} 형식이 아닌 바이트가 있어 ${UNDECODED}로 표시합니다.`,
    });
  records.finish();
  return header.format;
}

const HIDDEN = { en: 'It is hidden.', ko: '숨긴 시트입니다.' };

function headerOfSheet(file, { rows, isHidden }, formats) {
  if (isHidden) return { refusal: new ImportError(HIDDEN) };
  const start = rows
    .slice(0, MOST_TITLE_LINES + 1)
    .map(({ cells }) => cells.map(plainText).join('\t'))
    .join('\n');
  try {
    return { header: findHeader(file.name, start, formats) };
  } catch (refusal) {
    return { refusal };
  }
}

/** A cell that is merged sideways gives its text to each heading above it, unless it is a note on its own. */
function spread({ cells, spans }, headings) {
  if (!spans.length || cells.filter(isFilled).length < 2) return cells;
  const all = Array.from(
    { length: Math.max(cells.length, headings.length) },
    (_, at) => cells[at] ?? '',
  );
  for (const [first, last] of spans)
    all.fill(cells[first], first, Math.min(last + 1, headings.length));
  return all;
}

/** Every visible sheet with a header is read. The others, such as a cover, are reported. */
function readWorkbook(file, sheets, formats, context) {
  const found = sheets.map(sheet => ({
    ...sheet,
    ...headerOfSheet(file, sheet, formats),
  }));
  const first = found.find(({ header }) => header);
  if (!first) throw found.find(({ isHidden }) => !isHidden).refusal;

  for (const { name, rows, date1904, header, refusal } of found) {
    if (refusal) {
      context.report.notes.push({
        en: `Sheet ${name} is left out. ${refusal.message}`,
        ko: `${name} 시트는 뺐습니다. ${inLanguage(refusal.wording, 'ko')}`,
      });
      continue;
    }
    const sheet =
      found.length > 1 ? { ...file, name: `${file.name} (${name})` } : file;
    const records = createRecordTaker(sheet, header, context, {
      unit: 'row',
      date1904,
    });
    for (const row of rows.slice(header.linesBefore + 1))
      records.take(spread(row, header.cells), row.number);
    records.finish();
  }
  return first.header.format;
}

/**
 * Reads a delimited file or a workbook `{ path, name }` as whichever of `formats` its header names,
 * and returns that format. A format is `{ name, columns: { key: [headings] }, required: [keys], take(row) }`,
 * and a column's key serves as a heading too. A header with any of its `absent` columns is not of
 * that format. `context` is `{ report, progress }`.
 */
export async function readTable(file, formats, context, opened) {
  const text = opened ?? (await openText(file));
  return text.sheets
    ? readWorkbook(file, text.sheets, formats, context)
    : readDelimited(file, text, formats, context);
}
