import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { saveSubsidyStatuses } from './repository.js';

export const listSubsidies = (db, { page, q }) =>
  pageOf(
    db
      .selectFrom('subsidyRegionStatuses')
      .selectAll()
      .where(holdsWords(q, 'regionCode', 'province', 'regionName'))
      .orderBy('regionCode'),
    page,
  );

export async function saveSubsidyStatus(
  trx,
  regionCode,
  { status, remaining = null },
) {
  await mustExist(trx, 'subsidyRegions', regionCode, 'code');
  await saveSubsidyStatuses(trx, [{ regionCode, status, remaining }], {
    asOf: new Date(),
  });
}
