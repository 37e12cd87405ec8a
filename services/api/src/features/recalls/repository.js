import { sql } from 'kysely';
import { DAY_MS, isoTime, koreanDate } from '#rules';
import { noteOutcome } from '../../importing/report.js';
import { stableId } from '../../importing/stableId.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';
import { alertRecalls } from './alerts.js';

const TITLE_LENGTH = 60;
const STILL_NEWS_MS = 90 * DAY_MS;

const RECALL_TYPES = {
  id: 'text',
  maker: 'text',
  title: 'text',
  defect: 'text',
  publishedAt: 'date',
};

const PERIOD_TYPES = {
  recallId: 'text',
  modelName: 'text',
  productionFrom: 'date',
  productionTo: 'date',
};

// The published list has no titles, so the start of the defect's description stands for one.
function titleOf({ defect, maker }) {
  const text = defect.replace(/\s+/g, ' ');
  if (text.length <= TITLE_LENGTH) return text || maker;
  return `${text.slice(0, TITLE_LENGTH).replace(/ \S*$/, '')}…`;
}

const identify = recall => ({
  ...recall,
  id:
    recall.id ?? stableId('R', recall.maker, recall.publishedAt, recall.defect),
  title: recall.title || titleOf(recall),
});

/** Returns the ids that it wrote, and whether each was known before. */
async function saveDescriptions(trx, recalls, asOf) {
  const { rows } = await sql`
    with saved as (
      insert into recalls as old
      select *, ${asOf}::timestamptz from ${given(recalls, RECALL_TYPES)}
      on conflict (id) do update set ${fromExcluded(['maker', 'title', 'defect', 'published_at', 'given_at'])}
      where excluded.given_at >= old.given_at
      returning id, published_at
    )
    select id, saved.published_at, earlier.id is null as is_new
    from saved left join recalls earlier using (id)
  `.execute(trx);
  return rows;
}

async function replacePeriods(trx, recalls) {
  const ids = recalls.map(({ id }) => id);
  const periods = recalls.flatMap(({ id, periods }) =>
    periods.map(period => ({ ...period, recallId: id })),
  );
  await sql`delete from recall_periods where recall_id = any (${ids}::text[])`.execute(
    trx,
  );
  await sql`
    insert into recall_periods select distinct * from ${given(periods, PERIOD_TYPES)}
  `.execute(trx);
}

/** The date from which a file's recalls are news: years of back history alert nobody. */
async function newsSince(trx, asOf) {
  const { rows } = await sql`
    select least(max(published_at) + 1, ${koreanDate(new Date(asOf) - STILL_NEWS_MS)}::date) as since
    from recalls
  `.execute(trx);
  return rows[0].since;
}

const reloadModels = trx =>
  recordChange(trx, { type: 'reload', what: 'models' });

/**
 * Saves `{ maker, defect, publishedAt, periods: [{ modelName, productionFrom, productionTo }] }`,
 * with an optional `id` and `title`. Owners hear of each new recall; from an `archive`, only of
 * the recent ones.
 */
export async function saveRecalls(trx, rows, { asOf, archive = false }) {
  const since = archive ? await newsSince(trx, asOf) : '';
  const result = { ids: [], added: 0, outdated: 0 };
  const news = [];
  for (const batch of batchesOf(rows, undefined, 500)) {
    const byId = new Map(batch.map(identify).map(row => [row.id, row]));
    const saved = await saveDescriptions(
      trx,
      [...byId.values()],
      isoTime(asOf),
    );
    await replacePeriods(
      trx,
      saved.map(({ id }) => byId.get(id)),
    );
    const added = saved.filter(({ isNew }) => isNew);
    news.push(...added.filter(({ publishedAt }) => publishedAt >= since));
    result.ids.push(...byId.keys());
    result.added += added.length;
    result.outdated += byId.size - saved.length;
  }
  await reloadModels(trx);
  if (news.length)
    await recordChange(
      trx,
      { type: 'recalls', ids: news.map(({ id }) => id) },
      alertRecalls,
    );
  return result;
}

export async function deleteRecall(trx, id) {
  await trx.deleteFrom('recalls').where('id', '=', id).execute();
  await reloadModels(trx);
}

export async function importRecalls(trx, { recalls }, { asOf, report }) {
  const outcome = await saveRecalls(trx, recalls, { asOf, archive: true });
  report.counts.recalls = recalls.length;
  report.counts['new recalls'] = outcome.added;
  noteOutcome(report, 'recalls', outcome);
}
