import { ImportError } from '../ImportError.js';
import { grouped, noteSkipped } from '../report.js';
import { composed } from '../wording.js';
import { RowProblem } from './Row.js';

const ROWS_BETWEEN_REPORTS = 50_000;
const LONGEST_QUOTE = 40;

const PLACES = {
  line: number => ({ en: `line ${number}`, ko: `${number}행` }),
  row: number => ({ en: `row ${number}`, ko: `${number}행` }),
  item: number => ({ en: `item ${number}`, ko: `${number}번째 항목` }),
};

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

  function skip(place, { reason, value, expected, isNote }) {
    const quote = value ? `: ${quoted(value)}` : '';
    const where = composed(say => say(PLACES[unit](place)) + quote);
    noteSkipped(
      report,
      reason,
      composed(say => `${file.name} ${say(where)}`),
    );
    if (isNote) return;
    if (expected) expectedSkips += 1;
    else {
      faults += 1;
      firstFault ??= composed(say => `${say(reason)} (${say(where)})`);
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
        const { en, ko } = PLACES[unit](place);
        throw new ImportError({
          en: `${file.name} ${en}: ${heading} ${quoted(value)} could be ${meanings.join(' or ')}. Write it as, say, ${meanings[0]}, and the rest of that column likewise.`,
          ko: `${file.name} ${ko}: ${heading} ${quoted(value)} 값은 ${meanings.join(' 또는 ')} 어느 쪽으로도 읽힙니다. 그 열 전체를 ${meanings[0]} 같은 형식으로 쓰세요.`,
        });
      });
    report.files.push({ name: file.name, format: format.name, rows: taken });
    // A page of a live service may be empty, or end on a few bad rows.
    if (file.isPage) return;
    const rows = faults + taken + expectedSkips;
    if (faults * 2 > rows)
      throw new ImportError({
        en: `${file.name}: ${grouped(faults)} of ${grouped(rows)} rows cannot be read. The first: ${firstFault.en}.`,
        ko: `${file.name}: ${grouped(rows)}행 중 ${grouped(faults)}행을 읽을 수 없습니다. 첫 번째: ${firstFault.ko}.`,
      });
    if (!rows)
      throw new ImportError({
        en: `${file.name} has no rows.`,
        ko: `${file.name}에 데이터 행이 없습니다.`,
      });
  }

  return {
    take: (row, place) =>
      attempt(row, place, () => doubtful.push([row, place])),
    skip,
    finish,
  };
}
