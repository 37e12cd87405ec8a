import { sql } from 'kysely';
import { noteSuccess } from '../../importing/feedRepository.js';
import { reloadHeld } from '../../importing/held.js';
import { emptyReport } from '../../importing/report.js';
import { composed, inLanguage } from '../../importing/wording.js';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { reloadFuel } from '../fuel/index.js';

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

/** Confirming must not pass for done where the saver took nothing. */
function refuseIfOvertaken({ skipped: [skip], counts }) {
  if (skip && !Object.values(counts).some(Boolean))
    throw new ApiError(
      409,
      'overtaken',
      composed(say =>
        say({
          en: `This can no longer take effect: ${say(skip.reason)}. Discard it.`,
          ko: `이제는 반영할 수 없습니다(${say(skip.reason)}). 버리세요.`,
        }),
      ),
    );
}

/** What is confirmed goes in as of its own import, so it never overwrites newer data. */
export async function settleHeld(trx, id, { confirmed }, _operator, service) {
  await mustExist(trx, 'heldRows', id);
  await reloadHeld(trx);
  if (!confirmed) {
    const { kind } = await trx
      .updateTable('heldRows')
      .set({ discarded: true })
      .where('id', '=', id)
      .returning('kind')
      .executeTakeFirst();
    // The stored price is no longer in doubt.
    if (kind === 'fuel') await reloadFuel(trx);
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
  refuseIfOvertaken(report);
  // Only a whole list makes its kind's data newer.
  if (report.lists?.length) await noteSuccess(trx, report);
}

export const PRUNE_HELD = sql`delete from held_rows where discarded and as_of < now() - interval '30 days'`;
