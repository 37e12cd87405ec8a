// What is implausible stays away from drivers until an operator confirms it.
import { sql } from 'kysely';
import { isoTime } from '#rules';
import { recordChange } from '../platform/changes/recordChange.js';
import { batchesOf, given } from '../platform/database/batches.js';
import { ApiError } from '../platform/http/ApiError.js';
import { noteSkipped } from './report.js';
import { composed } from './wording.js';

const MOST_REPORTED = 10;

const HELD_TYPES = {
  key: 'text',
  subject: 'text',
  reason: 'jsonb',
  data: 'jsonb',
  source: 'text',
  asOf: 'timestamptz',
};

const DISCARDED = {
  en: 'it is implausible, and was discarded in the console',
  ko: '의심스러워 콘솔에서 버린 항목',
};

export const reloadHeld = trx =>
  recordChange(trx, { type: 'reload', what: 'held' });

/**
 * Holds back each `{ key, subject, reason, data, asOf?, source? }`, in place of any earlier one with its key.
 * `reason` is a wording, and `data` is what the saver of `kind` gets, with `confirm`, once it is confirmed.
 * `source` tells one file from another. Returns how many wait, which those that were discarded before do not.
 */
export async function hold(trx, rows, { report, kind = report.kind, asOf }) {
  const dated = rows.map(row => ({ ...row, asOf: isoTime(row.asOf ?? asOf) }));
  const discarded = new Set();
  for (const batch of batchesOf(dated, ({ key }) => key)) {
    const saved = await sql`
      insert into held_rows as old (key, subject, reason, data, source, as_of, kind)
      select *, ${kind}::text from ${given(batch, HELD_TYPES)}
      on conflict (kind, key) do update set
        subject = excluded.subject, reason = excluded.reason, data = excluded.data, source = excluded.source,
        as_of = greatest(old.as_of, excluded.as_of),
        discarded = old.discarded and old.data = excluded.data,
        -- So that nobody confirms other data than they were shown.
        id = case when old.data = excluded.data then old.id else excluded.id end
      where excluded.as_of >= old.as_of or old.data = excluded.data
      returning key, discarded
    `.execute(trx);
    for (const row of saved.rows) if (row.discarded) discarded.add(row.key);
  }
  const { held } = report;
  const before = held.count;
  for (const { key, subject, reason } of rows) {
    const example = composed(say => `${subject}: ${say(reason)}`);
    if (discarded.has(key)) noteSkipped(report, DISCARDED, example);
    else if (++held.count <= MOST_REPORTED) held.examples.push(example);
  }
  if (rows.length) await reloadHeld(trx);
  return held.count - before;
}

/** Holds back all that an import read, which then fails. */
export async function holdWhole(trx, file, options) {
  const { report } = options;
  const subject = report.files.map(({ name }) => name).join(', ');
  const { en, ko } = file.reason;
  report.heldWhole = (await hold(trx, [{ ...file, subject }], options))
    ? {
        en: `Held back: ${en} If the file is right, confirm it on the console's Held back page.`,
        ko: `보류했습니다. ${ko} 파일이 맞다면 콘솔의 보류 페이지에서 승인하세요.`,
      }
    : {
        en: `This file was discarded in the console: ${en} If it is right after all, confirm it among the discarded ones on the Held back page.`,
        ko: `콘솔에서 버린 파일입니다. ${ko} 파일이 맞다면 보류 페이지의 버린 항목에서 승인하세요.`,
      };
}

/** Forgets what was held under each key for which `isReplaced(key)`, unless it is newer than `asOf`. */
export async function releaseHeld(
  trx,
  isReplaced,
  { report, kind = report.kind, asOf },
) {
  const held = await trx
    .selectFrom('heldRows')
    .select(['id', 'key'])
    .where('kind', '=', kind)
    .where('asOf', '<=', asOf)
    .execute();
  const ids = held.filter(({ key }) => isReplaced(key)).map(({ id }) => id);
  if (!ids.length) return;
  await sql`delete from held_rows where id = any (${ids}::bigint[])`.execute(
    trx,
  );
  await reloadHeld(trx);
}

/** What an import would hold back for the reason `doubt`, the console's form must `confirm`. */
export function needConfirming(doubt, { confirm }) {
  if (doubt && !confirm)
    throw new ApiError(
      409,
      'implausible',
      {
        en: `This looks wrong: ${doubt.en}. Correct it, or confirm that it is right.`,
        ko: `확인이 필요합니다: ${doubt.ko}. 고치거나, 맞는 값이라고 표시하세요.`,
      },
      { field: 'confirm' },
    );
}
