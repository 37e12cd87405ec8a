import { ImportError } from '../ImportError.js';
import { grouped, noteSkipped } from '../report.js';
import { RowProblem } from './Row.js';

const ROWS_BETWEEN_REPORTS = 50_000;
const LONGEST_QUOTE = 40;

const quoted = value =>
  JSON.stringify(
    value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value,
  );

/**
 * Hands one file's rows to `format.take(row, file)`, and keeps the report of them. `take` reads every
 * cell before it keeps anything: a row with an ambiguous cell is taken again at the end.
 */
export function createRowTaker(
  file,
  format,
  { report, progress },
  unit = 'line',
) {
  const doubtful = [];
  let taken = 0;
  let expectedSkips = 0;
  let faults = 0;
  let firstFault;

  function skip(place, { reason, value, expected }) {
    const where = `${unit} ${place}${value ? `: ${quoted(value)}` : ''}`;
    noteSkipped(report, reason, `${file.name} ${where}`);
    if (expected) expectedSkips += 1;
    else {
      faults += 1;
      firstFault ??= `${reason} (${where})`;
    }
  }

  function attempt(row, place, onDoubt) {
    try {
      format.take(row, file);
      if (++taken % ROWS_BETWEEN_REPORTS === 0)
        progress(`${file.name}: ${grouped(taken)} rows`);
    } catch (problem) {
      if (!(problem instanceof RowProblem)) throw problem;
      if (problem.meanings) onDoubt(problem);
      else skip(place, problem);
    }
  }

  function finish() {
    for (const [row, place] of doubtful)
      attempt(row, place, ({ reason: heading, value, meanings }) => {
        throw new ImportError(
          `${file.name} ${unit} ${place}: ${heading} ${quoted(value)} could be ${meanings.join(' or ')}. ` +
            `Write it as, say, ${meanings[0]}, and the rest of that column likewise.`,
        );
      });
    report.files.push({ name: file.name, format: format.name, rows: taken });
    // A page of a live service may be empty, or end on a few bad rows.
    if (file.isPage) return;
    if (faults > taken + expectedSkips)
      throw new ImportError(
        `${file.name}: ${grouped(faults)} of ${grouped(faults + taken + expectedSkips)} rows cannot be read. The first: ${firstFault}.`,
      );
    if (taken + expectedSkips === 0)
      throw new ImportError(`${file.name} has no rows.`);
  }

  return {
    take: (row, place) =>
      attempt(row, place, () => doubtful.push([row, place])),
    skip,
    finish,
  };
}
