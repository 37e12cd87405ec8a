// What the console changes. Each takes a transaction, the id in the path (none for a new row) and checked input.
import { sql } from 'kysely';
import { ApiError } from '../http/ApiError.js';
import * as ingest from '../ingest/index.js';
import { publishInboxItem } from './inbox.js';

const now = () => ({ asOf: new Date() });

async function mustExist(trx, table, id, column = 'id') {
  const found = await trx
    .selectFrom(table)
    .select(column)
    .where(sql`${sql.ref(column)}::text`, '=', id)
    .executeTakeFirst();
  if (found) return;
  throw new ApiError(404, 'notFound', {
    en: `"${id}" does not exist, or no longer does.`,
    ko: `"${id}" 항목이 없거나 삭제되었습니다.`,
  });
}

export async function reviewReport(trx, id, { resolved, note }, operator) {
  await mustExist(trx, 'reports', id);
  await trx
    .updateTable('reports')
    .set({
      resolvedAt: resolved ? new Date() : null,
      resolvedBy: resolved ? operator : null,
      note: note || null,
    })
    .where('id', '=', id)
    .execute();
}

export async function saveInboxItem(trx, id, item) {
  if (id) await mustExist(trx, 'inboxItems', id);
  return publishInboxItem(trx, { ...item, id });
}

export async function withdrawInboxItem(trx, id) {
  await mustExist(trx, 'inboxItems', id);
  await trx.deleteFrom('inboxItems').where('id', '=', id).execute();
}

export async function removeFee(trx, id) {
  await mustExist(trx, 'feeRates', id);
  await ingest.deleteFee(trx, id);
}

const countFees = async trx =>
  (await trx.selectFrom('feeRates').select('id').execute()).length;

/** An edit may change the rate's key, so the old row goes first. It never overwrites another rate. */
export async function saveFee(trx, id, rate) {
  if (id) await removeFee(trx, id);
  const before = await countFees(trx);
  await ingest.saveFees(trx, [rate], now());
  if ((await countFees(trx)) > before) return;
  throw new ApiError(409, 'duplicate', {
    en: 'A rate for this operator, card, speed, band and date exists. Edit that one.',
    ko: '사업자, 카드, 속도, 출력, 시작일이 같은 요금이 이미 있습니다. 그 요금을 수정하세요.',
  });
}

export async function saveSubsidyStatus(
  trx,
  regionCode,
  { status, remaining = null },
) {
  await mustExist(trx, 'subsidyRegions', regionCode, 'code');
  await ingest.saveSubsidyStatuses(
    trx,
    [{ regionCode, status, remaining }],
    now(),
  );
}

export async function saveRecall(trx, id, recall) {
  if (id) await mustExist(trx, 'recalls', id);
  const { ids, added } = await ingest.saveRecalls(
    trx,
    [{ ...recall, id }],
    now(),
  );
  // A recall's id comes from these three facts, so a second one would replace the first one's models.
  if (!id && !added)
    throw new ApiError(409, 'duplicate', {
      en: 'A recall with this maker, date and defect exists. Add the models to that one.',
      ko: '제작사, 게시일, 결함 내용이 같은 리콜이 이미 있습니다. 그 리콜에 차종을 추가하세요.',
    });
  return { id: ids[0] };
}

export async function removeRecall(trx, id) {
  await mustExist(trx, 'recalls', id);
  await ingest.deleteRecall(trx, id);
}

export async function settleSanction(trx, id, { stationIds }) {
  await mustExist(trx, 'sanctions', id);
  for (const stationId of stationIds)
    await mustExist(trx, 'fuelStations', stationId);
  await ingest.settleSanction(trx, id, stationIds);
}

export async function placeStation(trx, stationId, position) {
  await mustExist(trx, 'fuelStations', stationId);
  await ingest.saveFuelPositions(trx, [{ stationId, ...position }], now());
}
