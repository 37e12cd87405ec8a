import { sql } from 'kysely';
import { rowsAsTable } from '../database/bulk.js';
import { createModelMatcher } from '../services/modelNames.js';

const reopens = ({ from, to }) =>
  from !== to && (to === 'reallocated' || (from === 'closed' && to === 'open'));

export async function alertReopenedRegions(trx, { moves }) {
  const codes = moves.filter(reopens).map(move => move.regionCode);
  await sql`
    INSERT INTO alerts (user_id, type, target_id, data)
    SELECT DISTINCT user_id, 'subsidy', region_code,
      jsonb_build_object('regionName', region_name, 'status', status, 'remaining', remaining)
    FROM subsidy_subscriptions JOIN subsidy_region_statuses USING (region_code)
    WHERE region_code = ANY (${codes}::text[])`.execute(trx);
}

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

/** One row serves every driver. An item that is back-dated or already over alerts nobody. */
export const alertInboxItem = (trx, { id }) =>
  sql`
    INSERT INTO alerts (type, target_id, data)
    SELECT 'inbox', id, jsonb_build_object('kind', kind, 'title', title)
    FROM inbox_items
    WHERE id = ${id} AND published_at > now() - interval '1 hour' AND coalesce(expires_at > now(), true)`.execute(
    trx,
  );
