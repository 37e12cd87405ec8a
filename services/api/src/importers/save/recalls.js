import { saveRecalls } from '../../ingest/index.js';
import { noteOutcome } from '../report.js';

export async function save(trx, { recalls }, { asOf, report }) {
  const outcome = await saveRecalls(trx, recalls, { asOf, archive: true });
  report.counts.recalls = recalls.length;
  report.counts['new recalls'] = outcome.added;
  noteOutcome(report, 'recalls', outcome);
}
