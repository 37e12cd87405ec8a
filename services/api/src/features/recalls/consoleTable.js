import { sql } from 'kysely';
import { mustExist } from '../../platform/database/mustExist.js';
import { holdsWords, pageOf } from '../../platform/database/paging.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { readRecallsById, selectRecalls } from './queries.js';
import { deleteRecall, periodKey, saveRecalls } from './repository.js';

const MODEL_NAMES = sql`(select string_agg(model_name, ' ') from recall_periods where recall_id = recalls.id)`;

export const listRecalls = (db, { page, q }) =>
  pageOf(
    selectRecalls(db).where(holdsWords(q, 'maker', 'title', MODEL_NAMES)),
    page,
  );

async function refuseNewlyReversed(trx, id, { periods }) {
  const stored = id ? (await readRecallsById(trx, [id])).get(id).periods : [];
  const published = new Set(stored.map(periodKey));
  const at = periods.findIndex(
    period =>
      period.productionTo < period.productionFrom &&
      !published.has(periodKey(period)),
  );
  if (at >= 0)
    throw new ApiError(
      400,
      'invalidInput',
      {
        en: `The production period of ${periods[at].modelName} ends before it starts.`,
        ko: `${periods[at].modelName}의 생산기간은 끝이 시작보다 앞섭니다.`,
      },
      { field: `periods[${at}].productionTo` },
    );
}

export async function saveRecall(trx, id, recall) {
  if (id) await mustExist(trx, 'recalls', id);
  await refuseNewlyReversed(trx, id, recall);
  const { ids, added } = await saveRecalls(trx, [{ ...recall, id }], {
    asOf: new Date(),
  });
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
  await deleteRecall(trx, id);
}
