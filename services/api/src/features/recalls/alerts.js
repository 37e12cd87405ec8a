import { sql } from 'kysely';
import { rowsAsTable } from '../../platform/database/bulk.js';
import { createModelMatcher } from '../models/index.js';

/** One alert for each new recall and owner, however many of the owner's cars it names. */
export async function alertRecalls(trx, { ids }) {
  const periods = await trx
    .selectFrom('recallPeriods')
    .select('modelName')
    .where('recallId', '=', sql`ANY (${ids}::text[])`)
    .execute();
  const subscribed = await trx
    .selectFrom('modelSubscriptions')
    .select(sql`coalesce(model_code, model_name)`.as('name'))
    .distinct()
    .execute();
  const match = createModelMatcher(periods.map(period => period.modelName));
  const pairs = subscribed.flatMap(({ name }) =>
    match(name).map(listedName => ({ name, listedName })),
  );

  await sql`
    INSERT INTO alerts (user_id, type, target_id, data)
    SELECT DISTINCT ON (recall.id, car.user_id) car.user_id, 'recall', recall.id,
      jsonb_build_object('modelName', car.model_name, 'modelCode', car.model_code, 'title', recall.title)
    FROM ${rowsAsTable(pairs, { name: 'text', listedName: 'text' }, 'pair')}
    JOIN model_subscriptions car ON coalesce(car.model_code, car.model_name) = pair.name
    JOIN recall_periods period ON period.model_name = pair.listed_name
    JOIN recalls recall ON recall.id = period.recall_id
    WHERE recall.id = ANY (${ids}::text[])
    ORDER BY recall.id, car.user_id, car.position`.execute(trx);
}

export const recallAlerts = {
  recall: {
    raisedBy: 'recalls',
    stands: sql`EXISTS (SELECT FROM recalls WHERE id = a.target_id)`,
  },
};
