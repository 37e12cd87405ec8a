// csv-parse reads about 15 MB a second, which is half of the time of importing the country's chargers.
// This cuts the same records several times as fast, and is tested against it.

const LONGEST_RECORD = 1024 * 1024;

/** A quotation mark opens a cell and nothing closes it, within the text or within any record's length. */
export class UnclosedQuote extends Error {
  constructor(isAtEnd) {
    super('A quotation mark is not closed.');
    this.isAtEnd = isAtEnd;
  }
}

/** The record that starts at `from`, as `{ cells, end }`; or null if its quotation goes on past the text. */
function quotedRecord(text, from, pattern) {
  const cells = [];
  for (pattern.lastIndex = from; ;) {
    const [, opened, inside, closed, rest, ending] = pattern.exec(text);
    if (opened && !closed) return null;
    const unquoted = inside?.replaceAll('""', '"');
    // Quotation marks that do not end with the cell are part of it.
    if (!opened) cells.push(rest);
    else cells.push(rest.trim() ? `"${unquoted}"${rest}` : unquoted);
    if (ending === '\n') return { cells, end: pattern.lastIndex - 1 };
  }
}

/**
 * Calls `onRecord(cells, lineCount)` for each record in `chunks` of delimited text. Lines may end in
 * any way, records may differ in length, and cells are not trimmed.
 */
export async function readRecords(chunks, delimiter, onRecord) {
  const space = delimiter === '\t' ? ' ' : '[ \t]';
  const cell = new RegExp(
    `(?:${space}*(")([^"]*(?:""[^"]*)*)(")?)?([^${delimiter}\n]*)([${delimiter}\n]|$)`,
    'y',
  );

  /** Takes the whole records of a text that ends with a line, and returns the rest. */
  function takeLines(text) {
    let from = 0;
    while (from < text.length) {
      const line = text.slice(from, text.indexOf('\n', from));
      if (!line.includes('"')) {
        onRecord(line.split(delimiter), 1);
        from += line.length + 1;
        continue;
      }
      const record = quotedRecord(text, from, cell);
      if (!record) break;
      onRecord(record.cells, text.slice(from, record.end).split('\n').length);
      from = record.end + 1;
    }
    return text.slice(from);
  }

  let rest = '';
  let afterReturn = false;
  for await (const chunk of chunks) {
    const fresh = afterReturn && chunk[0] === '\n' ? chunk.slice(1) : chunk;
    afterReturn = chunk.endsWith('\r');
    const text = rest + fresh.replace(/\r\n?/g, '\n');
    const linesEnd = text.lastIndexOf('\n') + 1;
    rest = takeLines(text.slice(0, linesEnd)) + text.slice(linesEnd);
    if (rest.length > LONGEST_RECORD) throw new UnclosedQuote(false);
  }
  if (rest && takeLines(`${rest}\n`)) throw new UnclosedQuote(true);
}
