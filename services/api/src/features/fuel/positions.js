import { sql } from 'kysely';
import { addressKey, isoTime, nameKey, straightKm } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import { batchesOf, given } from '../../platform/database/batches.js';

const SAME_SITE_KM = 0.2;

const keysOf = ({ name, address, lotAddress }) =>
  new Set(
    [address, lotAddress]
      .filter(Boolean)
      .flatMap(text => [addressKey(text), name && nameKey(name, text)])
      .filter(Boolean),
  );

function keyedPositions(rows) {
  const byKey = new Map();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      const other = byKey.get(key);
      const disputed =
        other && (other.disputed || straightKm(other, row) > SAME_SITE_KM);
      byKey.set(key, disputed ? { key, disputed } : { ...row, key });
    }
  }
  return byKey.values();
}

const POSITION_TYPES = {
  key: 'text',
  lat: 'float8',
  lng: 'float8',
  hasCarWash: 'boolean',
  hasStore: 'boolean',
};

// What a newer row leaves blank, an older one may fill.
const newerKnown = column =>
  sql.raw(`${column} = case when excluded.given_at >= old.given_at
    then coalesce(excluded.${column}, old.${column})
    else coalesce(old.${column}, excluded.${column}) end`);

async function savePositions(trx, table, rows, asOf) {
  for (const batch of batchesOf(rows, ({ key }) => key))
    await sql`
      insert into ${sql.table(table)} as old
      select *, ${asOf}::timestamptz from ${given(batch, POSITION_TYPES)}
      on conflict on constraint ${sql.raw(`${table}_pkey`)} do update set
        ${sql.join(['lat', 'lng', 'has_car_wash', 'has_store'].map(newerKnown))},
        given_at = greatest(old.given_at, excluded.given_at)
    `.execute(trx);
}

/**
 * Saves `lat`, `lng`, `hasCarWash` and `hasStore` for a `stationId`, or else for whichever station
 * has the row's `address`, `lotAddress` or `name`, now or later. A position by id comes first.
 */
export async function saveFuelPositions(trx, rows, options) {
  const asOf = isoTime(options.asOf);
  const byId = new Map();
  const byAddress = [];
  for (const row of rows) {
    const key = row.stationId;
    // One file may give a station's position, and another its amenities.
    const known = Object.entries(row).filter(([, value]) => value != null);
    if (key)
      byId.set(key, { ...byId.get(key), ...Object.fromEntries(known), key });
    else byAddress.push(row);
  }
  await savePositions(trx, 'fuel_positions', byId.values(), asOf);
  await savePositions(
    trx,
    'fuel_keyed_positions',
    keyedPositions(byAddress),
    asOf,
  );
  await recordChange(trx, { type: 'reload', what: 'fuel' });
}
