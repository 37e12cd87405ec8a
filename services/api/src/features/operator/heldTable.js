import { sql } from 'kysely';
import { noteSuccess } from '../../importing/feedRepository.js';
import { emptyReport } from '../../importing/report.js';
import { inLanguage } from '../../importing/wording.js';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';

export async function listHeld(db, { page, q, all, language }) {
  const query = db
    .selectFrom('heldRows')
    .select(['id', 'kind', 'subject', 'reason', 'asOf', 'discarded'])
    .where(holdsWords(q, 'subject'))
    .$if(!all, open => open.where('discarded', '=', false))
    .orderBy('id', 'desc');
  const { rows, ...paging } = await pageOf(query, page);
  return {
    ...paging,
    rows: rows.map(row => ({
      ...row,
      reason: inLanguage(row.reason, language),
    })),
  };
}

/** What is confirmed goes in as of its own import, so it never overwrites newer data. */
export async function settleHeld(trx, id, { confirmed }, _operator, service) {
  await mustExist(trx, 'heldRows', id);
  if (!confirmed) {
    await trx
      .updateTable('heldRows')
      .set({ discarded: true })
      .where('id', '=', id)
      .execute();
    return;
  }
  const { kind, data, ...held } = await trx
    .deleteFrom('heldRows')
    .where('id', '=', id)
    .returning(['kind', 'asOf', 'data'])
    .executeTakeFirst();
  const asOf = held.asOf.toISOString();
  const report = { ...emptyReport(kind), asOf };
  await service.importKinds[kind].save(trx, data, {
    asOf,
    confirm: true,
    report,
    settings: service.settings,
  });
  // Only a whole list makes its kind's data newer.
  if (report.lists?.length) await noteSuccess(trx, report);
}

export const PRUNE_HELD = sql`delete from held_rows where discarded and as_of < now() - interval '30 days'`;
