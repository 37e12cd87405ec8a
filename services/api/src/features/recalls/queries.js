import { sql } from 'kysely';

export const isAnyOf = values => sql`ANY (${values}::text[])`;

/** Recalls with their `periods`. */
export const selectRecalls = db =>
  db
    .selectFrom('recalls')
    .select(['id', 'maker', 'title', 'defect', 'publishedAt'])
    .select(
      sql`(
        SELECT coalesce(json_agg(json_build_object(
          'modelName', model_name, 'productionFrom', production_from, 'productionTo', production_to
        ) ORDER BY model_name, production_from), '[]')
        FROM recall_periods WHERE recall_id = recalls.id)`.as('periods'),
    )
    .orderBy('publishedAt', 'desc')
    .orderBy('id');

export async function readRecallsById(db, ids) {
  const rows = await selectRecalls(db).where('id', '=', isAnyOf(ids)).execute();
  return new Map(rows.map(recall => [recall.id, recall]));
}

/** Every `{ maker, modelName }` of the list. */
export const readListedModels = db =>
  db
    .selectFrom('recallPeriods')
    .innerJoin('recalls', 'id', 'recallId')
    .select(['maker', 'modelName'])
    .distinct()
    .execute();
