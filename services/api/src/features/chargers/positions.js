import { sql } from 'kysely';
import { hold, releaseHeld } from '../../importing/held.js';
import { describeDoubt } from '../../importing/positions.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import { given } from '../../platform/database/batches.js';

const KIND = 'chargers';

/** Puts each station `{ id, lat, lng }` on the map for as long as it is published at that position. */
export async function confirmPositions(trx, positions) {
  await sql`
    update charge_stations old set confirmed_position = array[given.lat, given.lng]
    from ${given(positions, { id: 'text', lat: 'float8', lng: 'float8' })} where old.id = given.id
  `.execute(trx);
  await recordChange(trx, { type: 'reload', what: 'chargers' });
}

/** After a list is saved, the held rows become the stations that their positions keep off the map. */
export async function holdDoubtedStations(trx, { confirm, report }) {
  const { rows } = await sql`
    select id, name, address, lat, lng from charge_stations station
    where is_doubted and confirmed_position is distinct from array[lat, lng]
      and (select count(*) from chargers where station_id = station.id and not removed) > 0
  `.execute(trx);
  if (confirm && rows.length) await confirmPositions(trx, rows);
  const held = (confirm ? [] : rows).map(({ id, name, address, lat, lng }) => ({
    key: id,
    subject: `${name} (${id})`,
    reason: describeDoubt({ lat, lng }, address),
    data: { positions: [{ id, lat, lng }] },
  }));
  const options = { report, kind: KIND, asOf: new Date() };
  const keys = new Set(held.map(({ key }) => key));
  await releaseHeld(trx, key => !keys.has(key), options);
  await hold(trx, held, options);
}
