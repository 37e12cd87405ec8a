import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { ImportError } from '../ImportError.js';
import { noteSkipped } from '../report.js';
import { createDateReader } from './dates.js';
import { bare, findHeader } from './header.js';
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

/**
 * Reads a delimited file `{ path, name }` as whichever of `formats` its header names, and returns
 * that format. A format is `{ name, columns: { key: [headings] }, required: [keys], take(row) }`,
 * and a column's key serves as a heading too. A header with any of its `absent` columns is not of
 * that format. `context` is `{ report, progress }`.
 */
export async function readTable(file, formats, context, opened) {
  const text = opened ?? (await openText(file));
  const header = findHeader(file.name, text.start, formats);
  const { format, columns, linesBefore } = header;
  const table = { columns, datesMeantBy: createDateReader() };
  const taker = createRowTaker(file, format, context);
  const width = header.cells.findLastIndex(cell => cell.trim()) + 1;
  const [{ at: firstAt, heading: firstHeading }] = columns.values();

  let line = linesBefore;
  let narrowest = width;
  let lastIsShort = false;
  function onRecord(cells, { lines }) {
    const startLine = line + 1;
    line = linesBefore + lines;
    lastIsShort = false;
    const isHeader =
      cells[firstAt]?.length <= firstHeading.length + 1 &&
      bare(cells[firstAt]) === bare(firstHeading);
    if (!cells.some(isFilled) || isHeader) return;

    // A lone cell is a note, unless it looks like an id.
    const isNote =
      width > 1 && cells.length === 1 && !/^[A-Z]*\d[\w.-]*$/i.test(cells[0]);
    lastIsShort = !isNote && cells.length < narrowest;
    if (isNote)
      noteSkipped(
        context.report,
        'a note, not data',
        `${file.name} line ${startLine}`,
      );
    else if (cells.findLastIndex(isFilled) >= width)
      taker.skip(startLine, { reason: 'more cells than columns' });
    else {
      narrowest = Math.min(narrowest, cells.length);
      taker.take(new Row(table, cells), startLine);
    }
  }

  const seen = {};
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW,
    on_record: onRecord,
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
  taker.finish();
  return format;
}
