import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { plainText } from '#rules';
import { ImportError } from '../ImportError.js';
import { noteSkipped } from '../report.js';
import { createDateReader } from './dates.js';
import { bare, findHeader, MOST_TITLE_LINES } from './header.js';
import { Row } from './Row.js';
import { createRowTaker } from './rowTaker.js';
import { openText } from './text.js';

const UNDECODED = '\ufffd';
const LONGEST_ROW = 1024 * 1024;

const cutOff = (file, how) =>
  new ImportError(`${file.name} is cut off: ${how}. Fetch or save it again.`);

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
  if (!(error instanceof CsvError)) return error;
  return error.code === 'CSV_QUOTE_NOT_CLOSED'
    ? cutOff(file, `a quotation mark after line ${line} is never closed`)
    : new ImportError(
        `${file.name} cannot be read after line ${line}: check its quotation marks (${error.code}).`,
      );
}

const isFilled = cell => cell !== '';

/** Hands the records from `header` on to its format. `take` says whether one is shorter than any before it. */
function createRecordTaker(file, header, context, unit) {
  const { format, columns } = header;
  const headings = header.cells;
  const table = { columns, headings, datesMeantBy: createDateReader() };
  const taker = createRowTaker(file, format, context, unit);
  const width = headings.findLastIndex(cell => cell.trim()) + 1;
  const [{ at: firstAt, heading: firstHeading }] = columns.values();
  let narrowest = width;

  function take(cells, place) {
    const isHeader =
      cells[firstAt]?.length <= firstHeading.length + 1 &&
      bare(cells[firstAt]) === bare(firstHeading);
    if (!cells.some(isFilled) || isHeader) return false;

    // A lone cell is a note, unless it looks like an id.
    const isNote =
      width > 1 && cells.length === 1 && !/^[A-Z]*\d[\w.-]*$/i.test(cells[0]);
    const isShort = !isNote && cells.length < narrowest;
    if (isNote)
      noteSkipped(
        context.report,
        'a note, not data',
        `${file.name} ${unit} ${place}`,
      );
    else if (cells.findLastIndex(isFilled) >= width)
      taker.skip(place, { reason: 'more cells than columns' });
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
  const records = createRecordTaker(file, header, context, 'line');
  let line = header.linesBefore;
  let lastIsShort = false;
  const seen = {};
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW,
    on_record(cells, { lines }) {
      const startLine = line + 1;
      line = header.linesBefore + lines;
      lastIsShort = records.take(cells, startLine);
    },
  });
  await pipeline(fromHeader(text, header.offset, seen), parser.resume()).catch(
    error => {
      throw explain(error, file, line);
    },
  );

  const endsInRow = !/[\r\n]/.test(seen.lastCharacter);
  if (seen.lastCharacter === UNDECODED || (endsInRow && lastIsShort))
    throw cutOff(file, `it ends in the middle of line ${line}`);
  if (seen.undecoded)
    context.report.notes.push(
      `${file.name} holds bytes that are not ${text.encoding}. They show as ${UNDECODED}.`,
    );
  records.finish();
  return header.format;
}

function headerOfSheet(file, { rows }, formats) {
  const start = rows
    .slice(0, MOST_TITLE_LINES + 1)
    .map(cells => cells.map(plainText).join('\t'))
    .join('\n');
  try {
    return { header: findHeader(file.name, start, formats) };
  } catch (refusal) {
    return { refusal };
  }
}

/** Every sheet with a header is read. The others, such as a cover, are reported. */
function readWorkbook(file, sheets, formats, context) {
  const found = sheets.map(sheet => ({
    ...sheet,
    ...headerOfSheet(file, sheet, formats),
  }));
  const first = found.find(({ header }) => header);
  if (!first) throw found[0].refusal;

  for (const { name, rows, header, refusal } of found) {
    if (refusal) {
      context.report.notes.push(
        `Sheet ${name} is left out. ${refusal.message}`,
      );
      continue;
    }
    const sheet =
      found.length > 1 ? { ...file, name: `${file.name} (${name})` } : file;
    const records = createRecordTaker(sheet, header, context, 'row');
    for (let at = header.linesBefore + 1; at < rows.length; at++)
      records.take(rows[at], at + 1);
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
