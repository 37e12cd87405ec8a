import { sql } from 'kysely';
import { isoTime, koreanHour, MINUTE_MS } from '#rules';

const SAMPLE_EVERY_MS = 30 * MINUTE_MS;
// What an earlier observation still weighs after a new one. At two samples of an hour a day, the
// bars reflect about the last three weeks, and the dwell time about each charger's last thirty sessions.
const SAMPLE_FADE = 0.975;
const SESSION_FADE = 0.97;

const withSession = (total, added) =>
  sql.raw(`${total} = case when given.ended_at > coalesce(chargers.session_ended_at, '-infinity')
    then chargers.${total} * ${SESSION_FADE} + ${added} else chargers.${total} end`);

/** A row with its session's end as the database takes it. Readers leave it in epoch ms, since most rows are never written. */
export const withSessionTime = row => ({
  ...row,
  endedAt: row.endedAt && isoTime(row.endedAt),
});

/** Part of a SET list for `chargers`: it counts the last session of the row `given`, if that is new. */
export const COUNT_SESSION = sql`
  ${withSession('sessions', '1')},
  ${withSession('session_minutes', 'given.session_minutes')},
  session_ended_at = greatest(given.ended_at, chargers.session_ended_at)`;

// Rounded, as PostgreSQL refuses a real that has faded to almost nothing.
const faded = (column, slot) =>
  sql.raw(
    `${column}[${slot}] = round(old.${column}[${slot}] * ${SAMPLE_FADE * 1000}) / 1000 + excluded.${column}[${slot}]`,
  );

const onlyInHour = (hour, count) =>
  sql`array_fill(0::real, array[${sql.lit(hour)}]) || ${count}::real || array_fill(0::real, array[${sql.lit(23 - hour)}])`;

/** Adds the synced chargers' present statuses to the hour of `asOf`, at most twice an hour. */
export async function sampleCongestion(trx, { asOf }) {
  const due = isoTime(new Date(asOf) - SAMPLE_EVERY_MS);
  const { rows } = await sql`
    update charger_sync set sampled_at = ${isoTime(asOf)}
    where coalesce(sampled_at, '-infinity') <= ${due} returning sampled_at
  `.execute(trx);
  if (!rows.length) return false;

  const hour = koreanHour(asOf);
  await sql`
    insert into charge_usage as old (station_id, busy, seen)
    select station_id,
      ${onlyInHour(hour, sql`(count(*) filter (where status = 'charging'))`)},
      ${onlyInHour(hour, sql`count(*)`)}
    from chargers
    where synced and not removed and not restricted and status in ('available', 'charging')
    group by station_id
    on conflict (station_id) do update set ${faded('busy', hour + 1)}, ${faded('seen', hour + 1)}
  `.execute(trx);
  return true;
}
