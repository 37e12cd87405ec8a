import { noteCount, noteOutcome, noteSkipped } from '../../importing/report.js';
import { importSubsidyStatuses, saveModelSubsidies } from './repository.js';

const AMOUNTS = { en: 'amounts', ko: '금액' };
const STATUSES = { en: 'statuses', ko: '접수 상태' };

const distinct = (rows, key) => new Set(rows.map(row => row[key])).size;

async function saveAmounts(trx, amounts, { asOf, report }) {
  noteCount(report, AMOUNTS, amounts.length);
  noteCount(
    report,
    { en: 'regions', ko: '지역' },
    distinct(amounts, 'regionCode'),
  );
  noteCount(
    report,
    { en: 'models', ko: '차종' },
    distinct(amounts, 'modelName'),
  );
  noteOutcome(
    report,
    AMOUNTS,
    await saveModelSubsidies(trx, amounts, { asOf }),
  );
}

async function saveStatuses(trx, statuses, options) {
  const { report } = options;
  const outcome = await importSubsidyStatuses(trx, statuses, options);
  noteCount(report, STATUSES, outcome.saved);
  noteOutcome(report, STATUSES, outcome);
  for (const { regionCode, regionName } of outcome.unknown)
    noteSkipped(
      report,
      {
        en: 'names no one known region: import the amounts first, or add a 시도 column',
        ko: '지역을 하나로 정할 수 없음: 금액을 먼저 가져오거나 시도 열을 추가하세요',
      },
      regionCode ?? regionName,
    );
  const { waiting } = outcome;
  const some = waiting.slice(0, 3).join(', ');
  if (waiting.length)
    report.notes.push({
      en: `${waiting.length} statuses (${some}…) will show once a file of amounts names their region.`,
      ko: `접수 상태 ${waiting.length}건(${some}…)은 그 지역의 금액 파일을 가져오면 표시됩니다.`,
    });
}

export async function importSubsidies(trx, { amounts, statuses }, options) {
  if (amounts.length) await saveAmounts(trx, [...amounts], options);
  if (statuses.length) await saveStatuses(trx, statuses, options);
}
