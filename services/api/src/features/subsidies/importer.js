import { noteOutcome, noteSkipped } from '../../importing/report.js';
import { saveModelSubsidies, saveSubsidyStatuses } from './repository.js';

const distinct = (rows, key) => new Set(rows.map(row => row[key])).size;

async function saveAmounts(trx, amounts, { asOf, report }) {
  report.counts.amounts = amounts.length;
  report.counts.regions = distinct(amounts, 'regionCode');
  report.counts.models = distinct(amounts, 'modelName');
  noteOutcome(
    report,
    'amounts',
    await saveModelSubsidies(trx, amounts, { asOf }),
  );
}

async function saveStatuses(trx, statuses, { asOf, report }) {
  const outcome = await saveSubsidyStatuses(trx, statuses, { asOf });
  report.counts.statuses = statuses.length - outcome.unknown.length;
  noteOutcome(report, 'statuses', outcome);
  for (const { regionCode, regionName } of outcome.unknown)
    noteSkipped(
      report,
      'names no one known region: import the amounts first, or add a 시도 column',
      regionCode ?? regionName,
    );
  if (outcome.waiting.length)
    report.notes.push(
      `${outcome.waiting.length} statuses (${outcome.waiting.slice(0, 3).join(', ')}…) will show once a file of amounts names their region.`,
    );
}

export async function importSubsidies(trx, { amounts, statuses }, options) {
  if (amounts.length) await saveAmounts(trx, [...amounts], options);
  if (statuses.length) await saveStatuses(trx, statuses, options);
}
