import { sql } from 'kysely';
import { compactText, isoTime } from '#rules';
import { stableId } from '../../importing/stableId.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import { inBatches, writeRows } from '../../platform/database/bulk.js';
import { alertRecalls } from './alerts.js';
import { isAnyOf, readRecallsById } from './queries.js';

const TITLE_LENGTH = 60;
// Defects run to thousands of characters.
const BATCH_RECALLS = 500;

const DESCRIPTION = {
  id: 'text',
  maker: 'text',
  title: 'text',
  defect: 'text',
  publishedAt: 'date',
};
const RECALL = { ...DESCRIPTION, givenAt: 'timestamptz' };
const LISTING = {
  ...DESCRIPTION,
  recallId: 'text',
  periods: 'jsonb',
  importedAt: 'timestamptz',
};
const PERIOD = {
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

/** Phones keep statuses by this id, so how it is made must never change. */
export const recallIdOf = ({ maker, publishedAt, defect }) =>
  stableId('R', maker, publishedAt, defect);

/** The same text for every spelling of one model and its production dates. */
export const periodKey = ({ modelName, productionFrom, productionTo }) =>
  [compactText(modelName), productionFrom, productionTo].join();

const distinctPeriods = ({ id, periods }) =>
  new Map(
    periods.map(({ modelName, productionFrom, productionTo }) => [
      [modelName, productionFrom, productionTo].join(),
      { recallId: id, modelName, productionFrom, productionTo },
    ]),
  ).values();

const reloadModels = trx =>
  recordChange(trx, { type: 'reload', what: 'models' });

export async function saveListings(trx, listings) {
  for (const batch of inBatches(listings, BATCH_RECALLS))
    await writeRows(trx, 'recallListings', LISTING, batch, { key: ['id'] });
}

/**
 * Writes whole recalls, each with its `id`. Owners hear of those published since `newsSince`, if they
 * could not apply to their car before. Gives the recalls that are new.
 */
export async function writeRecalls(trx, rows, { asOf, newsSince = '' }) {
  if (rows.length === 0) return [];
  const recalls = rows.map(recall => ({
    ...recall,
    title: recall.title || titleOf(recall),
    givenAt: isoTime(asOf),
  }));
  const ids = recalls.map(({ id }) => id);
  const stored = await readRecallsById(trx, ids);
  for (const batch of inBatches(recalls, BATCH_RECALLS))
    await writeRows(trx, 'recalls', RECALL, batch, { key: ['id'] });
  await sql`DELETE FROM recall_periods WHERE recall_id = ${isAnyOf(ids)}`.execute(
    trx,
  );
  await writeRows(
    trx,
    'recallPeriods',
    PERIOD,
    recalls.flatMap(recall => [...distinctPeriods(recall)]),
  );
  await reloadModels(trx);

  const news = recalls
    .filter(({ publishedAt }) => publishedAt >= newsSince)
    .map(recall => ({ recall, earlier: stored.get(recall.id) }));
  if (news.length > 0)
    await recordChange(
      trx,
      { type: 'recalls', ids: news.map(({ recall }) => recall.id) },
      () => alertRecalls(trx, news),
    );
  return recalls.filter(({ id }) => !stored.has(id));
}

/**
 * Saves an operator's `{ maker, defect, publishedAt, periods: [{ modelName, productionFrom, productionTo }] }`,
 * with an optional `id` and `title`.
 */
export async function saveRecalls(trx, rows, { asOf }) {
  const recalls = rows.map(row => ({ ...row, id: row.id ?? recallIdOf(row) }));
  const added = await writeRecalls(trx, recalls, { asOf });
  // So that a file which lists it later is recognised, also after a delete.
  await saveListings(
    trx,
    added.map(recall => ({ ...recall, recallId: recall.id, title: null })),
  );
  return { ids: recalls.map(({ id }) => id), added: added.length };
}

export async function deleteRecall(trx, id) {
  await trx.deleteFrom('recalls').where('id', '=', id).execute();
  await reloadModels(trx);
}
