import { sql } from 'kysely';
import { given } from '../platform/database/batches.js';

// Lists lose about 0.1% of their rows a day. One that loses a fifth was cut or filtered.
const MOST_MISSING_SHARE = 0.2;
const USUAL_CLOSURES_IN_A_PART = 3;
const EVERY_PART = '*';

/** Whether so many of `total` rows are `missing` from a newer list that it cannot be believed. */
export const hasShrunk = ({ total, missing }) =>
  missing > total * MOST_MISSING_SHARE && (missing > 2 || missing * 2 >= total);

/** The same for a part of a list, where a few closures can be a large share. */
export const partHasShrunk = part =>
  part.missing > USUAL_CLOSURES_IN_A_PART && hasShrunk(part);

const sumOf = (parts, count) =>
  parts.reduce((sum, part) => sum + part[count], 0);

const TALLY_TYPES = { part: 'text', seenAt: 'timestamptz', size: 'integer' };

/** A table of how many members each part has from each time, so that half a million are read only once. */
async function tallyOf(trx, members) {
  const { rows } = await sql`
    select part, seen_at::text, count(*) as size from (${members}) member group by part, member.seen_at
  `.execute(trx);
  return given(rows, TALLY_TYPES);
}

/** The parts that a file gave in full. One that lacks a part may also stop within its last. */
async function partsGiven(trx, tally, parts) {
  const { rows: large } = await sql`
    select part from ${tally}
    group by part having sum(size) > ${USUAL_CLOSURES_IN_A_PART}::integer
  `.execute(trx);
  const present = new Set(parts);
  return large.every(({ part }) => present.has(part))
    ? [EVERY_PART]
    : parts.slice(0, -1);
}

async function noteListed(trx, list, parts, asOf) {
  await sql`
    insert into listed_parts as old
    select ${list}::text, unnest(${parts}::text[]), ${asOf}::timestamptz
    on conflict (list, part) do update set listed_at = greatest(old.listed_at, excluded.listed_at)
  `.execute(trx);
}

async function countMissing(trx, list, tally) {
  const { rows } = await sql`
    select part, listed_at, sum(size)::integer as total,
      coalesce(sum(size) filter (where seen_at < listed_at), 0)::integer as missing
    from ${tally}, lateral (
      select max(listed_at) as listed_at from listed_parts
      where list = ${list} and listed_parts.part in (given.part, ${EVERY_PART})
    ) listed
    where listed_at is not null
    group by part, listed_at
  `.execute(trx);
  const byListing = new Map();
  for (const row of rows) {
    const listedAt = row.listedAt.toISOString();
    if (!byListing.has(listedAt)) byListing.set(listedAt, []);
    byListing.get(listedAt).push({ ...row, listedAt });
  }
  return byListing;
}

/**
 * Decides which rows of a publisher's list have gone. It judges what is stored, not the file, so
 * that files give the same result in any order.
 *
 * `members` selects (part, seen_at) for each live row; `parts` are the file's, in its order.
 * `whole` says that the source itself vouches for having every part; `replace` that the operator
 * does, however much is missing. Returns the `{ part, listedAt }` whose older rows have gone, and
 * how many rows that this file lacks are kept because it looks incomplete.
 */
export async function findDelisted(trx, listing) {
  const { list, members, parts, asOf, whole, replace } = listing;
  const tally = await tallyOf(trx, members);
  if (parts.length) {
    const covered =
      whole || replace ? [EVERY_PART] : await partsGiven(trx, tally, parts);
    await noteListed(trx, list, covered, asOf);
  }

  const delisted = [];
  let kept = 0;
  for (const [listedAt, counts] of await countMissing(trx, list, tally)) {
    const isThisFile = listedAt === asOf && parts.length > 0;
    const shrunk = hasShrunk({
      total: sumOf(counts, 'total'),
      missing: sumOf(counts, 'missing'),
    });
    for (const part of counts.filter(({ missing }) => missing > 0)) {
      const believed =
        (isThisFile && replace) ||
        (!shrunk && ((isThisFile && whole) || !partHasShrunk(part)));
      if (believed) delisted.push(part);
      else if (isThisFile) kept += part.missing;
    }
  }
  return { delisted, gone: sumOf(delisted, 'missing'), kept };
}
