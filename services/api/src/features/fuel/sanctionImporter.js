import { koreanDate } from '#rules';
import { noteOutcome } from '../../importing/report.js';
import { saveSanctions } from './sanctions.js';
import { listSanctions } from './sanctionTable.js';

export async function importSanctions(trx, { sanctions }, options) {
  const { report } = options;
  const today = koreanDate(Date.now());
  const ended = [...sanctions].filter(({ endsOn }) => endsOn < today);
  report.counts.sanctions = sanctions.length;
  if (ended.length) report.counts['already ended'] = ended.length;
  noteOutcome(
    report,
    'sanctions',
    await saveSanctions(trx, sanctions, options),
  );

  const { rows, total } = await listSanctions(trx, {
    page: 1,
    q: '',
    all: false,
  });
  if (total) report.counts['to settle in the console'] = total;
  for (const { name, address, givenStationId, stations } of rows) {
    const who = [name, address, givenStationId].filter(Boolean).join(', ');
    report.notes.push(
      stations.length
        ? `${who} matches ${stations.length} stations. All stay out of plans until it is settled.`
        : `${who} matches no station.`,
    );
  }
}
