import { sql } from 'kysely';
import { addressKey, isoTime, nameKey } from '#rules';
import { hasShrunk } from '../../importing/delisting.js';
import { stableId } from '../../importing/stableId.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';

const SANCTION_TYPES = {
  id: 'text',
  name: 'text',
  address: 'text',
  stationId: 'text',
  violation: 'text',
  startsOn: 'date',
  endsOn: 'date',
};

export const reloadFuel = trx =>
  recordChange(trx, { type: 'reload', what: 'fuel' });

function indexBy(stations, keyOf) {
  const index = new Map();
  for (const station of stations) {
    const key = keyOf(station);
    if (key) index.set(key, [...(index.get(key) ?? []), station.id]);
  }
  return key => index.get(key) ?? [];
}

async function stationFinder(trx) {
  const stations = await trx
    .selectFrom('fuelStations')
    .select(['id', 'address', 'addressKey', 'nameKey'])
    .execute();
  const withId = indexBy(stations, station => station.id);
  const named = indexBy(stations, station => station.nameKey);
  const at = indexBy(
    stations,
    station => station.addressKey ?? addressKey(station.address),
  );
  // A sanctioned business often changes its name, so either fact alone is enough to keep it out.
  return ({ givenStationId, name, address }) => {
    if (givenStationId) return withId(givenStationId);
    const byAddress = at(addressKey(address));
    const byName = named(nameKey(name, address));
    const byBoth = byAddress.filter(id => byName.includes(id));
    return byBoth.length ? byBoth : [...byAddress, ...byName];
  };
}

async function linkStations(trx, sanctionIds, links) {
  await sql`
    delete from sanction_stations where sanction_id = any (${sanctionIds}::text[])
  `.execute(trx);
  await sql`
    insert into sanction_stations
    select distinct * from ${given(links, { sanctionId: 'text', stationId: 'text' })}
  `.execute(trx);
}

/** Links each sanction that no operator has settled to every station that it may mean. */
export async function matchSanctions(trx) {
  const open = await trx
    .selectFrom('sanctions')
    .select(['id', 'name', 'address', 'givenStationId'])
    .where('settledAt', 'is', null)
    .execute();
  if (!open.length) return;
  const stationsOf = await stationFinder(trx);
  const links = open.flatMap(sanction =>
    stationsOf(sanction).map(stationId => ({
      sanctionId: sanction.id,
      stationId,
    })),
  );
  await linkStations(
    trx,
    open.map(({ id }) => id),
    links,
  );
}

function identify({ name = '', address = '', violation = '', ...rest }) {
  const { stationId = '', startsOn = '' } = rest;
  const id = stableId('S', stationId, name, address, violation, startsOn);
  return { ...rest, id, name, address, violation };
}

async function liftUnlisted(trx, asOf, replace) {
  const { rows } = await sql`
    select count(*)::integer as total, count(*) filter (where listed_at < ${asOf})::integer as missing
    from sanctions
  `.execute(trx);
  const [counts] = rows;
  if (!replace && hasShrunk(counts)) return { kept: counts.missing };
  await trx.deleteFrom('sanctions').where('listedAt', '<', asOf).execute();
  return { gone: counts.missing };
}

/**
 * Saves `{ name, address }` or `{ stationId }`, with any of `violation`, `startsOn` and `endsOn`.
 * Sanctions add up, unless the rows are the `whole` list or `replace` it.
 */
export async function saveSanctions(trx, rows, options) {
  const { whole, replace } = options;
  const asOf = isoTime(options.asOf);
  const sanctions = Array.from(rows, identify);
  for (const batch of batchesOf(sanctions, ({ id }) => id))
    await sql`
      insert into sanctions as old (id, name, address, given_station_id, violation, starts_on, ends_on, listed_at)
      select *, ${asOf}::timestamptz from ${given(batch, SANCTION_TYPES)}
      on conflict (id) do update set ${fromExcluded(['ends_on', 'listed_at'])}
      where excluded.listed_at >= old.listed_at
    `.execute(trx);
  const lifted =
    (whole || replace) && sanctions.length
      ? await liftUnlisted(trx, asOf, replace)
      : {};
  await matchSanctions(trx);
  await reloadFuel(trx);
  return { gone: 0, kept: 0, ...lifted };
}

/** Makes `stationIds` the stations of a sanction for good; none lifts it. False if it is unknown. */
export async function settleSanction(trx, id, stationIds) {
  const settled = await trx
    .updateTable('sanctions')
    .set({ settledAt: sql`now()` })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!settled) return false;
  const links = stationIds.map(stationId => ({ sanctionId: id, stationId }));
  await linkStations(trx, [id], links);
  await reloadFuel(trx);
  return true;
}
