import { DAY_MS, HOUR_MS } from '#rules';
import { ImportError } from '../../../importing/ImportError.js';
import { runInReader } from '../../../importing/readerProcess.js';
import { commitImport } from '../../../importing/runImport.js';
import { importChargers } from '../importer.js';
import { confirmChargers } from '../statuses.js';
import { sampleCongestion } from '../usage.js';
import {
  callsToday,
  countCall,
  intervalMs,
  periodSince,
  untilTomorrowMs,
} from './syncPlan.js';

const SYNC_JOB = new URL('syncJob.js', import.meta.url);
/** A daily list that fails is put off this long, so that it does not starve the deltas. */
const RETRY_LIST_MS = 6 * HOUR_MS;

const WAIT_AFTER = { quota: untilTomorrowMs, key: () => HOUR_MS };

/** Whether to fetch the full list: after a gap it is the only way on; daily it brings new stations. */
function wantsList({ state, dailyCallBudget }, callsLeft, now) {
  const affordable = callsLeft >= (state.listPages ?? 1);
  if (periodSince(state.confirmedAt ?? 0, now))
    return affordable && now >= state.reloadAt;
  if (affordable) return true;
  const calls = state.listPages ?? 1;
  throw new ImportError(
    {
      en: `A full list takes ${calls} calls, and ${callsLeft} of today's ${dailyCallBudget} are left.`,
      ko: `전체 목록에는 호출 ${calls}회가 필요한데, 오늘 한도 ${dailyCallBudget}회 중 ${callsLeft}회만 남았습니다.`,
    },
    { reason: 'quota' },
  );
}

/** Returns the time at which it last asked for statuses. */
async function sync(service, feed, signal) {
  const { state } = feed;
  const now = Date.now();
  const callsLeft = Math.max(0, feed.dailyCallBudget - callsToday(state, now));
  const reloads = wantsList(feed, callsLeft, now);
  if (reloads) state.reloadAt = now + RETRY_LIST_MS;

  const connection = {
    url: feed.sources[0],
    serviceKey: feed.serviceKey,
    callsLeft,
    pageRows: reloads ? undefined : state.pageRows,
  };
  const { found, report, ...data } = await runInReader(
    SYNC_JOB,
    { connection, confirmedAt: reloads ? undefined : state.confirmedAt },
    {
      signal,
      readers: service.readers,
      onEvent: () => countCall(state, Date.now()),
    },
  );

  const { startedAt, statusesAt, whole, ...learned } = found;
  const asOf = found.confirmedAt;
  report.asOf = new Date(asOf).toISOString();
  async function save(trx) {
    await importChargers(trx, data, {
      asOf: startedAt,
      statusesAsOf: statusesAt,
      whole,
      synced: true,
      report,
    });
    await confirmChargers(trx, { asOf });
    await sampleCongestion(trx, { asOf });
  }
  await commitImport(service, report, save, { feed });
  Object.assign(state, learned, reloads && { reloadAt: startedAt + DAY_MS });
  return statusesAt ?? startedAt;
}

/** One run of the charger sync. Returns the wait until the next, counted from when it asked. */
export async function runChargerSync(service, feed, signal) {
  const askedAt = await sync(service, feed, signal).catch(error => {
    throw Object.assign(error, {
      waitMs: WAIT_AFTER[error.reason]?.(Date.now()),
    });
  });
  return Math.max(
    0,
    askedAt + intervalMs(feed.state, feed.dailyCallBudget) - Date.now(),
  );
}
