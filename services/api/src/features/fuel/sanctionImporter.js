import { koreanDate } from '#rules';
import { noteCount, noteOutcome } from '../../importing/report.js';
import { saveSanctions } from './sanctions.js';
import { listSanctions } from './sanctionTable.js';

const SANCTIONS = { en: 'sanctions', ko: '행정처분' };

export async function importSanctions(trx, { sanctions }, options) {
  const { report } = options;
  const today = koreanDate(Date.now());
  const ended = [...sanctions].filter(({ endsOn }) => endsOn < today);
  noteCount(report, SANCTIONS, sanctions.length);
  if (ended.length)
    noteCount(
      report,
      { en: 'already ended', ko: '이미 끝난 처분' },
      ended.length,
    );
  noteOutcome(report, SANCTIONS, await saveSanctions(trx, sanctions, options));

  const { rows, total } = await listSanctions(trx, {
    page: 1,
    q: '',
    all: false,
  });
  if (total)
    noteCount(
      report,
      { en: 'to settle in the console', ko: '콘솔에서 확정할 처분' },
      total,
    );
  for (const { name, address, givenStationId, stations } of rows) {
    const who = [name, address, givenStationId].filter(Boolean).join(', ');
    report.notes.push(
      stations.length
        ? {
            en: `${who} matches ${stations.length} stations. All stay out of plans until it is settled.`,
            ko: `${who}: 주유소 ${stations.length}곳과 일치합니다. 확정할 때까지 모두 추천에서 뺍니다.`,
          }
        : {
            en: `${who} matches no station.`,
            ko: `${who}: 맞는 주유소가 없습니다.`,
          },
    );
  }
}
