import { sql } from 'kysely';
import { importDatedRows } from '../../../importing/datedRows.js';
import { recordChange } from '../../../platform/changes/recordChange.js';
import { remembering } from '../lists.js';

const COLUMNS = {
  key: 'text',
  street: 'text',
  mainNumber: 'integer',
  number: 'text',
  areas: 'text',
  lat: 'float8',
  lng: 'float8',
};
const TABLE = {
  table: 'knownAddresses',
  columns: COLUMNS,
  key: ['key'],
  noun: { en: 'addresses', ko: '주소' },
};
/** On each side of a number. Every city's 중앙로 has the same numbers, so there must be many. */
const NEIGHBOURS = 150;
const STREETS_PER_READ = 200;
const FIELDS = 5;

export async function importAddresses(trx, { addresses }, options) {
  await importDatedRows(trx, TABLE, addresses, options);
  for (const what of ['fuel', 'places'])
    await recordChange(trx, { type: 'reload', what });
}

/**
 * Reads the imported addresses, or only those on the streets `wanted`, into 20 bytes each. Returns what gives those
 * around each of some `{ street, number }`, as the Locator takes them.
 */
export async function readKnownAddresses(db, wanted) {
  const [byStreet, texts] = [new Map(), []];
  const idOf = remembering(text => texts.push(text) - 1);
  const only = wanted
    ? sql`street = any(${wanted.map(({ street }) => street)}::text[])`
    : sql`true`;
  for (let rows = [{ street: '' }]; rows.length > 0;) {
    ({ rows } = await sql`
      select street, json_agg(json_build_array(main_number, number, areas, round(lat * 1e7), round(lng * 1e7)) order by main_number) as sites
      from known_addresses where street > ${rows.at(-1).street} and ${only}
      group by street order by street limit ${STREETS_PER_READ}`.execute(db));
    const pack = field => (typeof field === 'string' ? idOf(field) : field);
    for (const { street, sites } of rows)
      byStreet.set(street, Int32Array.from(sites.flat(), pack));
  }

  return streets => {
    const around = new Map();
    for (const { street, number } of streets) {
      const packed = byStreet.get(street) ?? [];
      const mainAt = at => packed[FIELDS * at];
      for (let at = 0; at < packed.length / FIELDS; at++) {
        if (
          mainAt(at + NEIGHBOURS) < number ||
          mainAt(at - NEIGHBOURS) > number
        )
          continue;
        const [, numberId, areasId, lat, lng] = packed.subarray(FIELDS * at);
        const site = {
          street,
          lat: lat / 1e7,
          lng: lng / 1e7,
          isSurveyed: true,
        };
        const areas = texts[areasId].split(' ');
        around.set(`${street} ${at}`, {
          ...site,
          number: texts[numberId],
          areas,
        });
      }
    }
    return [...around.values()];
  };
}
