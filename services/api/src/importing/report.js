import { inLanguage } from './wording.js';

const EXAMPLES_PER_REASON = 3;

/** What an import tells its operator, in wordings. `counts` and `labels` are keyed by an English plural noun. */
export const emptyReport = kind => ({
  kind,
  files: [],
  counts: {},
  labels: {},
  skipped: [],
  held: { count: 0, examples: [] },
  notes: [],
});

/** A report as plain text in 'en' or 'ko'. */
export function reportIn(report, language) {
  const say = wording => inLanguage(wording, language);
  const { files, counts, labels = {}, skipped, held, notes } = report;
  return {
    kind: report.kind,
    asOf: report.asOf,
    files: files.map(file => ({ ...file, format: say(file.format) })),
    counts,
    labels: Object.fromEntries(
      Object.keys(counts).map(noun => [noun, say(labels[noun] ?? noun)]),
    ),
    skipped: skipped.map(({ reason, count, examples }) => ({
      reason: say(reason),
      count,
      examples: examples.map(say),
    })),
    held: { count: held?.count ?? 0, examples: held?.examples.map(say) ?? [] },
    notes: notes.map(say),
  };
}

export function noteCount(report, noun, count) {
  const key = inLanguage(noun, 'en');
  report.counts[key] = count;
  report.labels[key] = noun;
}

export function noteSkipped(report, reason, example, count = 1) {
  if (!count) return;
  const key = inLanguage(reason, 'en');
  let entry = report.skipped.find(
    other => inLanguage(other.reason, 'en') === key,
  );
  if (!entry) report.skipped.push((entry = { reason, count: 0, examples: [] }));
  entry.count += count;
  if (example && entry.examples.length < EXAMPLES_PER_REASON)
    entry.examples.push(example);
}

export const grouped = count => count.toLocaleString('en');

export const NOTE = { en: 'a note, not data', ko: '데이터가 아닌 설명' };
export const REPEAT = { en: 'repeats an earlier row', ko: '앞의 행과 중복' };
const OUTDATED = { en: 'newer data is stored', ko: '더 최근 데이터가 있음' };

/** Reports the rows that saving found to be outdated, gone, or missing but kept. */
export function noteOutcome(report, noun, { outdated = 0, gone, kept }) {
  const [en, ko] = [inLanguage(noun, 'en'), inLanguage(noun, 'ko')];
  noteSkipped(report, OUTDATED, undefined, outdated);
  if (gone) noteCount(report, { en: `${en} gone`, ko: `사라진 ${ko}` }, gone);
  if (kept)
    report.notes.push({
      en: `${grouped(kept)} known ${en} are missing from this list. That is too many to believe, so they stay. If they have really gone, import it again with "replace".`,
      ko: `기존 ${ko} ${grouped(kept)}건이 이 목록에 없습니다. 너무 많아 그대로 둡니다. 정말 사라졌다면 "전체 교체"로 다시 가져오세요.`,
    });
}
