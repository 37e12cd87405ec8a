// Runs in the reader process: it fetches and parses, and leaves saving to the server.
import { CHARGER_SYNC, MINUTE_MS } from '#rules';
import { ImportError } from '../../../importing/ImportError.js';
import { emptyReport } from '../../../importing/report.js';
import { takeItems } from '../chargerReply.js';
import { createChargerRows } from '../chargerRows.js';
import { openChargerService } from './chargerService.js';
import { periodSince } from './syncPlan.js';

/** A full list can take longer than a delta looks back, so deltas are fetched between its pages. */
const CATCH_UP_EVERY_MS = 4 * MINUTE_MS;
const FEW_ROWS = 3;

/**
 * Takes every page. `complete` is false if rows may have been missed: when one leaves a list that
 * is being paged, the later ones move up, and one slips between two pages.
 */
async function takePages(pages, format, context, betweenPages) {
  const counts = { pages: 0, rows: 0, total: 0, complete: true };
  for await (const { name, items, totalCount = 0 } of pages) {
    takeItems({ name, isPage: true }, items, format, context);
    if (totalCount < counts.total) counts.complete = false;
    counts.pages += 1;
    counts.rows += items.length;
    counts.total = totalCount;
    await betweenPages?.();
  }
  return {
    ...counts,
    complete: counts.complete && counts.rows >= counts.total,
  };
}

/** Fetches the changes since `confirmedAt`, or the full list when that is not given. */
export async function job(input, emit) {
  const { connection, catchUpEveryMs = CATCH_UP_EVERY_MS } = input;
  const service = openChargerService(connection, () => emit('call'));
  const rows = createChargerRows();
  const context = { report: emptyReport(CHARGER_SYNC), progress() {} };
  const startedAt = Date.now();
  const found = { startedAt, confirmedAt: input.confirmedAt ?? startedAt };

  async function catchUp() {
    const askedAt = Date.now();
    // A call that is retried must look further back.
    const periodNow = () => periodSince(found.confirmedAt, Date.now());
    const first = periodNow();
    if (!first) return;
    const delta = await takePages(
      service.pages('getChargerStatus', () => ({
        period: periodNow() ?? first,
      })),
      rows.status,
      context,
    );
    found.deltaPages = delta.pages;
    found.statusesAt = askedAt;
    if (delta.complete && periodNow()) found.confirmedAt = askedAt;
  }

  // The list is worth keeping without these deltas: the next run asks for what they missed.
  let triedAt = startedAt;
  function tryToCatchUp() {
    triedAt = Date.now();
    return catchUp().catch(error => {
      if (!(error instanceof ImportError)) throw error;
    });
  }

  if (input.confirmedAt) await catchUp();
  else {
    const list = await takePages(
      service.pages('getChargerInfo'),
      rows.info,
      context,
      () => Date.now() - triedAt >= catchUpEveryMs && tryToCatchUp(),
    );
    if (!list.rows)
      throw new ImportError({
        en: 'getChargerInfo lists no chargers.',
        ko: 'getChargerInfo 목록에 충전기가 없습니다.',
      });
    // Later pages may be newer than those deltas; one more leaves the newest word last.
    if (found.statusesAt) await tryToCatchUp();
    Object.assign(found, { listPages: list.pages, whole: list.complete });
  }

  const data = rows.collected();
  const [commonest] = context.report.skipped.toSorted(
    (a, b) => b.count - a.count,
  );
  // A changed format must not pass for a quiet feed whose statuses are all confirmed.
  if (
    commonest?.count >
    Math.max(FEW_ROWS, data.chargerCount + data.statuses.length)
  )
    throw new ImportError({
      en: `Most of the service's rows cannot be read: ${commonest.reason.en}.`,
      ko: `서비스가 보낸 행 대부분을 읽을 수 없습니다: ${commonest.reason.ko}.`,
    });
  return {
    ...data,
    operators: found.whole ? data.operators : [],
    found: { ...found, pageRows: service.pageRows() },
    report: context.report,
  };
}
