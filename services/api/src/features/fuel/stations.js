import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { addressKey, isoTime, nameKey } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';
import { prefetched } from '../../platform/database/bulk.js';
import { matchSanctions } from './sanctions.js';

const DESCRIPTION_TYPES = {
  id: 'text',
  name: 'text',
  brand: 'text',
  brandName: 'text',
  address: 'text',
  district: 'text',
  addressKey: 'text',
  nameKey: 'text',
  isSelf: 'boolean',
  isHighway: 'boolean',
  describedBy: 'text',
  describedAt: 'timestamptz',
  digest: 'text',
};

const GIVEN_KEYS = [
  'name',
  'brand',
  'brandName',
  'address',
  'district',
  'isSelf',
  'isHighway',
  'list',
];

const withKeys = station => ({
  ...station,
  district: station.district ?? '',
  isHighway: station.isHighway ?? false,
  // Twin rest areas often share an address, while they are an hour apart by road.
  addressKey: station.isHighway ? null : addressKey(station.address),
  nameKey: nameKey(station.name, station.address),
  describedBy: station.list ?? 'fuel',
});

// Keys are not in it, as making them is most of the work. A migration that changes them clears the digests.
const digestOf = station =>
  hash('sha1', JSON.stringify(GIVEN_KEYS.map(key => station[key])), 'base64');

function* datedBatches(rows, asOf) {
  const now = isoTime(asOf);
  for (const batch of batchesOf(rows, ({ id }) => id, 2000))
    yield batch.map(station => ({
      ...station,
      describedAt: station.at ? isoTime(station.at) : now,
      digest: digestOf(station),
    }));
}

/** Gives the stations that are stored just so their new time, and returns the others. */
async function confirmUnchanged(trx, stations) {
  const { rows } = await sql`
    with confirmed as (
      update fuel_stations old set described_at = greatest(old.described_at, given.described_at)
      from ${given(stations, { id: 'text', digest: 'text', describedAt: 'timestamptz' })}
      where old.id = given.id and old.digest = given.digest
      returning old.id
    )
    select json_agg(id) as ids from confirmed
  `.execute(trx);
  const unchanged = new Set(rows[0].ids);
  return stations.filter(({ id }) => !unchanged.has(id));
}

// The fuel list describes a site that is in both lists, unless it has stopped listing it.
const saveDescriptions = (trx, stations) =>
  sql`
    insert into fuel_stations as old (
      id, name, brand, brand_name, address, district, address_key, name_key, is_self, is_highway,
      described_by, described_at, digest
    )
    select * from ${given(stations, DESCRIPTION_TYPES)}
    on conflict (id) do update set
      ${fromExcluded(['name', 'brand', 'brand_name', 'address', 'district', 'address_key', 'name_key'])},
      ${fromExcluded(['is_highway', 'described_by', 'described_at', 'digest'])},
      is_self = coalesce(excluded.is_self, old.is_self)
    where excluded.described_at >= old.described_at + case
      when excluded.described_by = old.described_by then interval '0'
      when excluded.described_by = 'lpg' then interval '30 days'
      else interval '-30 days'
    end
  `.execute(trx);

const saveCertificates = (trx, stations) =>
  sql`
    update fuel_stations old
    set quality_certified = given.quality_certified, quality_checked_at = given.described_at
    from ${given(stations, { id: 'text', qualityCertified: 'boolean', describedAt: 'timestamptz' })}
    where old.id = given.id and given.described_at >= coalesce(old.quality_checked_at, '-infinity')
  `.execute(trx);

/**
 * Saves `{ id, name, brand, brandName, address }`, with any of `district`, `isSelf`, `isHighway`,
 * `qualityCertified`, `list` ('fuel' or 'lpg') and `at`. A station shows once it has a price.
 */
export async function saveFuelStations(trx, rows, { asOf }) {
  for await (const stations of prefetched(datedBatches(rows, asOf))) {
    const changed = await confirmUnchanged(trx, stations);
    if (changed.length) await saveDescriptions(trx, changed.map(withKeys));
    const checked = stations.filter(row => row.qualityCertified != null);
    if (checked.length) await saveCertificates(trx, checked);
  }
  await matchSanctions(trx);
  await recordChange(trx, { type: 'reload', what: 'fuel' });
}
