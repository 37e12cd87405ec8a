import { noteOutcome } from '../../importing/report.js';
import { saveFees } from './repository.js';

export async function importFees(trx, { rates }, { asOf, report }) {
  report.counts.rates = rates.length;
  noteOutcome(report, 'rates', await saveFees(trx, rates, { asOf }));

  const known = await trx
    .selectFrom('chargeStations')
    .select('operator')
    .distinct()
    .execute();
  const unknown = new Set(Array.from(rates, rate => rate.operator));
  for (const { operator } of known) unknown.delete(operator);
  if (known.length && unknown.size)
    report.notes.push(
      `No charging station has the operator ${[...unknown].join(', ')}. An operator is the feed's busiId, such as ME.`,
    );
}
