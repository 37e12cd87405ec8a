import { sql } from 'kysely';
import { given } from '../../platform/database/batches.js';
import { judgeFor } from './applicability.js';
import { isAnyOf } from './queries.js';

/** Gives the earlier alerts of edited `recalls` their new titles, and withdraws those for a car that is no longer meant. */
export async function reviseAlerts(trx, recalls, match) {
  if (recalls.length === 0) return;
  const byId = new Map(recalls.map(recall => [recall.id, recall]));
  const alerts = await trx
    .selectFrom('alerts')
    .select(['id', 'targetId', 'data'])
    .where('type', '=', 'recall')
    .where('withdrawn', '=', false)
    .where('targetId', '=', isAnyOf([...byId.keys()]))
    .execute();
  const verdicts = new Map();
  const revised = alerts.map(({ id, targetId, data }) => {
    const recall = byId.get(targetId);
    const car = { ...data, name: data.modelCode ?? data.modelName };
    const key = JSON.stringify([targetId, data]);
    if (!verdicts.has(key))
      verdicts.set(key, judgeFor(car, match(car.name)).mayApply(recall));
    return { id, title: recall.title, withdrawn: !verdicts.get(key) };
  });
  await sql`
    UPDATE alerts SET withdrawn = given.withdrawn, data = data || jsonb_build_object('title', given.title)
    FROM ${given(revised, { id: 'bigint', title: 'text', withdrawn: 'boolean' })} WHERE alerts.id = given.id`.execute(
    trx,
  );
}
