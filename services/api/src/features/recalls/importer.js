// A listing is what one file says of a recall. Files spell one recall differently, so it can have several.
import { sql } from 'kysely';
import { compactText, DAY_MS, isoTime, koreanDate } from '#rules';
import { noteCount, noteOutcome, noteSkipped } from '../../importing/report.js';
import { readRecallsById } from './queries.js';
import {
  periodKey,
  recallIdOf,
  saveListings,
  writeRecalls,
} from './repository.js';

const STILL_NEWS_MS = 90 * DAY_MS;

const RECALLS = { en: 'recalls', ko: '리콜' };
const DELETED = { en: 'deleted in the console', ko: '콘솔에서 삭제한 리콜' };

/** The date from which a file's recalls are news: years of back history alert nobody. */
async function readNewsSince(trx, asOf) {
  const { rows } = await sql`
    select least(max(published_at) + 1, ${koreanDate(new Date(asOf) - STILL_NEWS_MS)}::date) as since
    from recalls
  `.execute(trx);
  return rows[0].since;
}

function groupBy(rows, key) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[key])) groups.set(row[key], []);
    groups.get(row[key]).push(row);
  }
  return groups;
}

function sharePeriod(one, other, keyOf) {
  const keys = new Set(one.periods.map(keyOf));
  return other.periods.some(period => keys.has(keyOf(period)));
}

/**
 * Whether two listings of one date are one recall. Makers are renamed between files, and sister makers
 * publish the same words on the same day, so it is the models that tell.
 */
function isSameRecall(one, other) {
  if (!one.defect || !other.defect) return sharePeriod(one, other, periodKey);
  return (
    sharePeriod(one, other, ({ modelName }) => compactText(modelName)) &&
    compactText(one.defect) === compactText(other.defect)
  );
}

const importedPeriods = listings =>
  new Map(
    listings
      .filter(({ importedAt }) => importedAt)
      .flatMap(({ periods }) => periods)
      .map(period => [periodKey(period), period]),
  );

/** A stored recall with only what its listings have changed, so that the operator's edits stay. */
function withChanges(recall, before, fresh) {
  const freshIds = fresh.map(({ id }) => id);
  const was = importedPeriods(before);
  const is = importedPeriods([
    ...before.filter(({ id }) => !freshIds.includes(id)),
    ...fresh,
  ]);
  const kept = recall.periods.filter(
    period => is.has(periodKey(period)) || !was.has(periodKey(period)),
  );
  const keptKeys = new Set(kept.map(periodKey));
  const added = [...is]
    .filter(([key]) => !was.has(key) && !keptKeys.has(key))
    .map(([, period]) => period);
  const newTitle = fresh.find(
    ({ title }) => title && !before.some(listing => listing.title === title),
  )?.title;
  const newDefect =
    !recall.defect && fresh.find(({ defect }) => defect)?.defect;
  return {
    ...recall,
    title: newTitle ?? (newDefect ? undefined : recall.title),
    defect: newDefect || recall.defect,
    periods: [...kept, ...added],
  };
}

/** The file's listings, each with the `recallId` that it is of, less those that a later file has given. */
function identify(rows, stored, asOf) {
  const byId = new Map(stored.map(listing => [listing.id, listing]));
  const byDate = groupBy(stored, 'publishedAt');
  return Array.from(rows).flatMap(row => {
    const id = recallIdOf(row);
    const own = byId.get(id);
    if (own?.importedAt && new Date(own.importedAt) > new Date(asOf)) return [];
    if (!byDate.has(row.publishedAt)) byDate.set(row.publishedAt, []);
    const sameDay = byDate.get(row.publishedAt);
    // Within one file, rows that differ are different recalls.
    const known =
      own ??
      sameDay.find(each => each.file !== row.file && isSameRecall(each, row));
    const listing = {
      ...row,
      id,
      recallId: known ? known.recallId : id,
      importedAt: isoTime(asOf),
    };
    sameDay.push(listing);
    return listing;
  });
}

export async function importRecalls(trx, { recalls: rows }, { asOf, report }) {
  const stored = await trx.selectFrom('recallListings').selectAll().execute();
  const listings = identify(rows, stored, asOf);
  const before = groupBy(stored, 'recallId');
  const fresh = groupBy(listings, 'recallId');
  const deleted = fresh.get(null) ?? [];
  fresh.delete(null);

  const recalls = await readRecallsById(trx, [...fresh.keys()]);
  const changed = [...fresh].flatMap(([id, listed]) => {
    const recall = recalls.get(id);
    const next = withChanges(recall ?? listed[0], before.get(id) ?? [], listed);
    return JSON.stringify(next) === JSON.stringify(recall) ? [] : next;
  });
  const newsSince = await readNewsSince(trx, asOf);
  const added = await writeRecalls(trx, changed, { asOf, newsSince });
  await saveListings(trx, listings);

  noteCount(report, RECALLS, rows.length);
  noteCount(report, { en: 'new recalls', ko: '새 리콜' }, added.length);
  noteOutcome(report, RECALLS, { outdated: rows.length - listings.length });
  noteSkipped(report, DELETED, undefined, deleted.length);
}
