import { sql } from 'kysely';
import { createModelMatcher } from '../models/index.js';

const readRecalls = (db, modelNames) =>
  db
    .selectFrom('recalls')
    .innerJoin('recallPeriods', 'recallId', 'id')
    .select(['id', 'maker', 'title', 'defect', 'publishedAt'])
    .select(
      sql`json_agg(
        json_build_object('modelName', model_name, 'productionFrom', production_from, 'productionTo', production_to)
        ORDER BY model_name, production_from)`.as('periods'),
    )
    .where('modelName', '=', sql`ANY (${modelNames}::text[])`)
    .groupBy('id')
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .execute();

/** Finds a car's recalls by its model name, however the lists or the driver spell it. */
export async function openRecalls({ db, changes }) {
  let match;

  async function load() {
    const rows = await db
      .selectFrom('recallPeriods')
      .select('modelName')
      .distinct()
      .execute();
    match = createModelMatcher(rows.map(row => row.modelName));
  }

  await load();
  changes.subscribe(({ what }) => what === 'models' && load());

  return {
    async forModel(name) {
      const matchedNames = match(name).sort();
      const matched = matchedNames.length > 0;
      return {
        matched,
        matchedNames,
        recalls: matched ? await readRecalls(db, matchedNames) : [],
      };
    },
  };
}
