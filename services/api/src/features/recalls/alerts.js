import { sql } from 'kysely';
import { takeWriteLock } from '../../platform/changes/recordChange.js';
import { inBatches, rowsAsTable } from '../../platform/database/bulk.js';
import { judgeFor } from './applicability.js';
import { createRecallMatcher } from './matcher.js';
import { isAnyOf, readListedModels } from './queries.js';
import { reviseAlerts } from './revisions.js';

const CAR_AND_RECALL = {
  name: 'text',
  year: 'integer',
  powertrain: 'text',
  fuelType: 'text',
  recallId: 'text',
};

const SUBSCRIBED_NAME = sql`coalesce(model_code, model_name)`;

const ONE_CAR = sql`car.user_id, car.model_name, car.year, car.powertrain, car.fuel_type`;

const selectSubscribedNames = trx =>
  trx
    .selectFrom('modelSubscriptions')
    .select(SUBSCRIBED_NAME.as('name'))
    .distinct();

const modelsOf = ({ maker, periods }) =>
  periods.map(({ modelName }) => ({ maker, modelName }));

/**
 * Takes `{ recall, earlier? }` for each saved recall. Alerts once for each car that it may apply to now,
 * and could not before.
 */
export async function alertRecalls(trx, news) {
  const subscribed = await selectSubscribedNames(trx).execute();
  if (subscribed.length === 0) return;
  // Only the whole list tells whose car a name is.
  const match = createRecallMatcher([
    ...(await readListedModels(trx)),
    ...news.flatMap(({ earlier }) => (earlier ? modelsOf(earlier) : [])),
  ]);
  await reviseAlerts(
    trx,
    news.filter(({ earlier }) => earlier).map(({ recall }) => recall),
    match,
  );
  const recalled = new Set(
    news.flatMap(({ recall }) =>
      recall.periods.map(({ modelName }) => modelName),
    ),
  );
  const names = subscribed
    .map(({ name }) => name)
    .filter(name =>
      match(name).some(({ modelName }) => recalled.has(modelName)),
    );
  const cars = await selectSubscribedNames(trx)
    .select(['year', 'powertrain', 'fuelType'])
    .where(SUBSCRIBED_NAME, '=', isAnyOf(names))
    .execute();
  const hits = cars.flatMap(car => {
    const { mayApply } = judgeFor(car, match(car.name));
    return news
      .filter(
        ({ recall, earlier }) =>
          mayApply(recall) && !(earlier && mayApply(earlier)),
      )
      .map(({ recall }) => ({ ...car, recallId: recall.id }));
  });

  for (const batch of inBatches(hits))
    await sql`
      INSERT INTO alerts (user_id, type, target_id, data)
      SELECT DISTINCT ON (recall.id, ${ONE_CAR}) car.user_id, 'recall', recall.id,
        jsonb_build_object(
          'modelName', car.model_name, 'modelCode', car.model_code, 'year', car.year,
          'powertrain', car.powertrain, 'fuelType', car.fuel_type, 'title', recall.title)
      FROM ${rowsAsTable(batch, CAR_AND_RECALL, 'hit')}
      JOIN model_subscriptions car ON coalesce(car.model_code, car.model_name) = hit.name
        AND concat_ws(' ', car.year, car.powertrain, car.fuel_type) = concat_ws(' ', hit.year, hit.powertrain, hit.fuel_type)
      JOIN recalls recall ON recall.id = hit.recall_id
      ORDER BY recall.id, ${ONE_CAR}`.execute(trx);
}

/**
 * Gives a session the recall alerts that an earlier guest of its phone got after the cursor `after`. The guest's
 * token is void, so the caller shows its right by knowing their random id and subscribing to the same cars.
 */
export const repeatMissedAlerts = (
  db,
  { userId, sessionId },
  { guestId, after },
) =>
  db.transaction().execute(async trx => {
    await takeWriteLock(trx);
    await sql`
      INSERT INTO alerts (user_id, type, target_id, data, created_at)
      SELECT ${userId}, type, target_id, data, missed.created_at
      FROM alerts missed JOIN users guest ON guest.id = missed.user_id AND guest.email IS NULL
      WHERE guest.id = ${guestId} AND missed.id > ${after} AND type = 'recall' AND NOT withdrawn
        AND EXISTS (
          SELECT FROM model_subscriptions
          WHERE user_id = ${userId} AND session_id = ${sessionId} AND model_name = missed.data ->> 'modelName')
        AND NOT EXISTS (
          SELECT FROM alerts
          WHERE user_id = ${userId} AND (type, target_id, data) = (missed.type, missed.target_id, missed.data))
      ORDER BY missed.id`.execute(trx);
  });

export const recallAlerts = {
  recall: {
    raisedBy: 'recalls',
    stands: sql`NOT a.withdrawn AND EXISTS (SELECT FROM recalls WHERE id = a.target_id)`,
    // A later alert of this recall is about another of the driver's cars.
    isNeverReplaced: true,
  },
};
