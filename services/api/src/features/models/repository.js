import { sql } from 'kysely';
import { isoTime } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  fromExcluded,
  given,
} from '../../platform/database/batches.js';

const MODEL_TYPES = {
  list: 'text',
  nameKey: 'text',
  year: 'integer',
  name: 'text',
  maker: 'text',
  figures: 'jsonb',
};

/** Adds models, and renews those that are stored. A car that leaves a list is still on the road. */
export async function saveModelFigures(trx, models, { asOf }) {
  let outdated = 0;
  for (const batch of batchesOf(models)) {
    const saved = await sql`
      insert into model_figures as old (list, name_key, year, name, maker, figures, given_at)
      select *, ${isoTime(asOf)}::timestamptz from ${given(batch, MODEL_TYPES)}
      on conflict (list, name_key, year)
      do update set ${fromExcluded(['name', 'maker', 'figures', 'given_at'])}
      where excluded.given_at >= old.given_at
      returning year
    `.execute(trx);
    outdated += batch.length - saved.rows.length;
  }
  await recordChange(trx, { type: 'reload', what: 'models' });
  return { outdated };
}

export const readModelFigures = db =>
  db
    .selectFrom('modelFigures')
    .select(['list', 'nameKey', 'year', 'name', 'maker', 'figures'])
    .orderBy('nameKey')
    .orderBy('year', 'desc')
    .execute();

export const readRecalledModels = db =>
  db
    .selectFrom('recallPeriods')
    .innerJoin('recalls', 'id', 'recallId')
    .select(['modelName as modelCode', 'modelName', 'maker'])
    .distinct()
    .orderBy('modelName')
    .execute();
