import { parse } from 'csv-parse/sync';
import { compactText } from '#rules';
import { ImportError } from '../ImportError.js';
import { composed } from '../wording.js';

const DELIMITERS = [',', ';', '\t', '|'];
export const MOST_TITLE_LINES = 50;
const LONGEST_HEADING = 200;
const LINE = /[^\r\n]*(\r\n|\r|\n|$)/g;

// "휘발유(원/L)" is 휘발유. A scale such as 만원 changes the meaning, so it is never dropped.
const UNIT = /\s*[([]\s*(원|won|krw|kw|대)(\s*\/\s*\S+)?\s*[)\]]\s*$/i;

const headingsOf = (format, key) => [...format.columns[key], key];

function columnsIn(cells, format) {
  const headings = cells.map(cell => [
    compactText(cell),
    compactText(cell.replace(UNIT, '')),
  ]);
  const columns = new Map();
  for (const key of Object.keys(format.columns)) {
    const places = headingsOf(format, key)
      .map(compactText)
      .map(wanted =>
        cells.flatMap((_, at) => (headings[at].includes(wanted) ? [at] : [])),
      )
      .find(found => found.length);
    if (!places) continue;
    const [at] = places;
    columns.set(key, {
      at,
      heading: cells[at].trim(),
      twice: places.length > 1,
    });
  }
  return columns;
}

/** Each entry of `required` is a column, or a list of which one will do. */
const lacking = (format, columns) =>
  format.required
    .map(need => [need].flat())
    .filter(keys => !keys.some(key => columns.has(key)));

const OR = { en: ' or ', ko: ' 또는 ' };

const describeNeeds = (format, columns, say) =>
  lacking(format, columns)
    .map(keys => keys.map(key => headingsOf(format, key)[0]).join(say(OR)))
    .join(', ');

function cellsOf(line, delimiter) {
  const options = { delimiter, quote: false, relax_column_count: true };
  const [cells = []] = parse(line, options);
  return cells.map(cell =>
    cell.slice(0, LONGEST_HEADING).replace(/^\s*"|"\s*$/g, ''),
  );
}

function* candidates(start, formats) {
  let linesBefore = 0;
  for (const { 0: line, index: offset } of start.matchAll(LINE)) {
    for (const delimiter of DELIMITERS) {
      const cells = cellsOf(line, delimiter);
      for (const format of formats) {
        const columns = columnsIn(cells, format);
        yield { format, columns, cells, delimiter, offset, linesBefore };
      }
    }
    if (++linesBefore > MOST_TITLE_LINES) return;
  }
}

function noHeader(name, formats, { closest, foreign }, say) {
  if (closest?.columns.size >= 2) {
    const { format, columns } = closest;
    const needs = describeNeeds(format, columns, say);
    return {
      en: `${name} looks like ${say(format.name)}, but has no column ${needs}.`,
      ko: `${name}: ${say(format.name)} 파일로 보이지만 ${needs} 열이 없습니다.`,
    };
  }
  if (foreign) return foreign;
  const expected = formats
    .map(
      format =>
        `${say(format.name)} (${describeNeeds(format, new Map(), say)})`,
    )
    .join(`,${say(OR)}`);
  return {
    en: `${name} is not a file of this kind: no line names the columns of ${expected}.`,
    ko: `${name}: 이 종류의 파일이 아닙니다. 다음 열 이름이 있는 줄이 없습니다: ${expected}.`,
  };
}

/** Finds the line that names the columns of one of `formats`, under any title rows, and its delimiter. */
export function findHeader(name, start, formats) {
  let closest;
  let foreign;
  for (const header of candidates(start, formats)) {
    const { format, columns } = header;
    const stray = format.absent?.find(key => columns.has(key));
    if (stray) {
      foreign = composed(say =>
        say({
          en: `${name} is not ${say(format.name)}: it has a column ${columns.get(stray).heading}.`,
          ko: `${name}: ${columns.get(stray).heading} 열이 있으므로 ${say(format.name)} 파일이 아닙니다.`,
        }),
      );
      continue;
    }
    if (lacking(format, columns).length) {
      if (columns.size >= (closest?.columns.size ?? 0)) closest = header;
      continue;
    }
    const repeated = [...columns.values()].find(column => column.twice);
    if (repeated)
      throw new ImportError({
        en: `${name} has two columns called ${repeated.heading}. Remove one.`,
        ko: `${name}에 ${repeated.heading} 열이 둘 있습니다. 하나를 지우세요.`,
      });
    return header;
  }
  throw new ImportError(
    composed(say => say(noHeader(name, formats, { closest, foreign }, say))),
  );
}
