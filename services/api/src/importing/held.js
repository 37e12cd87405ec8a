// What is implausible stays away from drivers until an operator confirms it.
import { sql } from 'kysely';
import { batchesOf, given } from '../platform/database/batches.js';
import { ImportError } from './ImportError.js';
import { composed } from './wording.js';

const MOST_REPORTED = 10;

const HELD_TYPES = {
  key: 'text',
  subject: 'text',
  reason: 'jsonb',
  data: 'jsonb',
};

/**
 * Holds back each `{ key, subject, reason, data }`, in place of any earlier one with its key. `reason`
 * is a wording, and `data` is what the saver of `kind` gets, with `confirm`, once it is confirmed.
 */
export async function hold(trx, rows, { report, kind = report.kind, asOf }) {
  for (const batch of batchesOf(rows, ({ key }) => key))
    await sql`
      insert into held_rows as old (key, subject, reason, data, kind, as_of)
      select *, ${kind}::text, ${asOf}::timestamptz from ${given(batch, HELD_TYPES)}
      on conflict (kind, key) do update set
        subject = excluded.subject, reason = excluded.reason, data = excluded.data, as_of = excluded.as_of,
        discarded = old.discarded and old.data = excluded.data,
        -- So that nobody confirms other data than they were shown.
        id = case when old.data = excluded.data then old.id else excluded.id end
      where excluded.as_of >= old.as_of
    `.execute(trx);
  const { held } = report;
  held.count += rows.length;
  for (const { subject, reason } of rows)
    if (held.examples.length < MOST_REPORTED)
      held.examples.push(composed(say => `${subject}: ${say(reason)}`));
}

/** Holds back all that an import read. */
export async function holdWhole(trx, { key, reason, data }, options) {
  const { report } = options;
  const subject = report.files.map(({ name }) => name).join(', ');
  await hold(trx, [{ key, subject, reason, data }], options);
  report.heldWhole = reason;
}

export const heldWhole = ({ en, ko }) =>
  new ImportError(
    {
      en: `Held back: ${en} If the file is right, confirm it on the console's Held back page.`,
      ko: `보류했습니다. ${ko} 파일이 맞다면 콘솔의 보류 페이지에서 승인하세요.`,
    },
    { field: 'confirm' },
  );

/** Forgets what was held under each key for which `isReplaced(key)`, unless it is newer than this import. */
export async function releaseHeld(trx, isReplaced, { report, asOf }) {
  const held = await trx
    .selectFrom('heldRows')
    .select(['id', 'key'])
    .where('kind', '=', report.kind)
    .where('asOf', '<=', asOf)
    .execute();
  const ids = held.filter(({ key }) => isReplaced(key)).map(({ id }) => id);
  if (ids.length)
    await sql`delete from held_rows where id = any (${ids}::bigint[])`.execute(
      trx,
    );
}
