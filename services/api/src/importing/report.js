const EXAMPLES_PER_REASON = 3;

/** What an import tells its operator. `counts` maps a plural noun to its number. */
export const emptyReport = kind => ({
  kind,
  files: [],
  counts: {},
  skipped: [],
  notes: [],
});

export function noteSkipped(report, reason, example, count = 1) {
  if (!count) return;
  let entry = report.skipped.find(other => other.reason === reason);
  if (!entry) report.skipped.push((entry = { reason, count: 0, examples: [] }));
  entry.count += count;
  if (example && entry.examples.length < EXAMPLES_PER_REASON)
    entry.examples.push(example);
}

export const grouped = count => count.toLocaleString('en');

/** Reports what a write found to be outdated, gone, or missing but kept. */
export function noteOutcome(report, noun, { outdated = 0, gone, kept }) {
  noteSkipped(report, 'newer data is stored', undefined, outdated);
  if (gone) report.counts[`${noun} gone`] = gone;
  if (kept)
    report.notes.push(
      `${grouped(kept)} known ${noun} are missing from this list. That is too many to believe, ` +
        'so they stay. If they have really gone, import it again with --replace.',
    );
}
