// A full list writes only what has changed. The rest stays `listed`, and so takes the list's time.
import { sql } from 'kysely';
import { given } from '../../platform/database/batches.js';
import { orListedAt } from './statusTime.js';

// Control characters, which no imported text holds.
const [FIELD, ROW] = ['\x1f', '\x1e'];

/** A row as PostgreSQL's concat_ws gives it. If the two ever differ, that only costs a write. */
function asText(row, keys) {
  let text = '';
  for (const key of keys) {
    const value = row[key];
    if (value == null) continue;
    text +=
      (text && FIELD) + (value === true ? 't' : value === false ? 'f' : value);
  }
  return text;
}

const textOf = keys =>
  sql`concat_ws(${FIELD}::text, ${sql.join(keys.map(key => sql.id(key)))})`;

/** Whether `size` stations are the latest list, and so many that marking what they lack is the lesser work. */
export async function isFullList(trx, size, asOf) {
  const { rows } = await sql`
    select coalesce(listed_at <= ${asOf}, true)
      and (select count(*) from charge_stations where listed) <= ${2 * size}::integer as is_full
    from charger_sync
  `.execute(trx);
  return rows[0].isFull;
}

/** A row that leaves the list keeps the times that it had from it. */
async function unlist(trx, chargers, stationIds) {
  const keep = column => sql`${sql.id(column)} = ${orListedAt('old', column)}`;
  const keepTimes = sql`listed = false, ${keep('described_at')}, ${keep('status_at')}`;
  await sql`
    update chargers old set ${keepTimes} from ${given(chargers, { stationId: 'text', id: 'text' })}
    where (old.station_id, old.id) = (given.station_id, given.id)
  `.execute(trx);
  await sql`
    with absent as (
      select id from charge_stations
      except select json_array_elements_text(${Buffer.from(JSON.stringify(stationIds))}::json)
    ), stations as (
      update charge_stations old set listed = false, ${keep('described_at')}
      from absent where old.id = absent.id and listed
    )
    update chargers old set ${keepTimes} from absent where old.station_id = absent.id and listed
  `.execute(trx);
}

/**
 * `changed(batch)` narrows `{ stations, chargers }` to the rows that differ from the stored ones in
 * their `keys`. `finish()` follows the last write.
 */
export function openFullList(trx, keys, { asOf, synced }) {
  const stationIds = [];
  const absent = [];

  // Station by station: asked for all at once, a database with no statistics reads every charger each time.
  async function readStored(ids) {
    const { rows } = await sql`
      select string_agg(case when listed then ${textOf(keys.station)} end, ${ROW}::text) as stations, string_agg((
        select string_agg(${textOf(keys.charger)} || case when synced or not ${synced}::boolean then '' else '!' end, ${ROW}::text)
        from chargers where station_id = charge_stations.id and listed
      ), ${ROW}::text) as chargers
      from charge_stations where id = any (${ids}::text[])
    `.execute(trx);
    return [rows[0].stations, rows[0].chargers].map(
      text => new Set(text?.split(ROW)),
    );
  }

  async function changed({ stations, chargers }) {
    const ids = stations.map(({ id }) => id);
    stationIds.push(...ids);
    const [storedStations, unmatched] = await readStored(ids);
    const changedChargers = chargers.filter(
      row => !unmatched.delete(asText(row, keys.charger)),
    );

    const written = new Set(
      changedChargers.map(({ stationId, id }) => stationId + FIELD + id),
    );
    for (const text of unmatched) {
      const [stationId, id] = text.split(FIELD);
      if (!written.has(stationId + FIELD + id)) absent.push({ stationId, id });
    }
    return {
      stations: stations.filter(
        row => !storedStations.has(asText(row, keys.station)),
      ),
      chargers: changedChargers,
    };
  }

  async function finish() {
    await unlist(trx, absent, stationIds);
    await sql`update charger_sync set listed_at = ${asOf}`.execute(trx);
  }
  return { changed, finish };
}
