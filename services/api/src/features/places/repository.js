import { sql } from 'kysely';
import { noteCount } from '../../importing/report.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  jsonRows,
  rowsAsTable,
  selectAsJson,
  writeRows,
} from '../../platform/database/bulk.js';

const PLACE = { name: 'text', kind: 'text', lat: 'float8', lng: 'float8' };
const COLUMNS = { ...PLACE, list: 'text', region: 'text' };
const KEY = ['list', ...Object.keys(PLACE)];

/** Adds `{ name, kind, lat, lng, region?, list? }` places and counts them. */
export async function savePlaces(trx, places) {
  const rows = places.map(place => ({ list: '', ...place }));
  const distinct = new Map(
    rows.map(row => [KEY.map(key => row[key]).join('\t'), row]),
  );
  await writeRows(trx, 'places', COLUMNS, [...distinct.values()], { key: KEY });
  await recordChange(trx, { type: 'reload', what: 'places' });
  return distinct.size;
}

/** To `replace`, a file takes the place of the list of its name, and of any that it mostly repeats: it may have been renamed. */
export async function importPlaces(trx, data, { report, replace }) {
  const places = [...data.places];
  if (replace) {
    const { numAffectedRows } = await sql`
      delete from places where list = any(${[...new Set(places.map(({ list }) => list))]}::text[]) or list in (
        select list from places left join (select distinct * from ${rowsAsTable(places, PLACE)}) given using (name, kind, lat, lng)
        group by list having 2 * count(given.name) > count(*)
      )`.execute(trx);
    noteCount(
      report,
      { en: 'replaced', ko: '교체됨' },
      Number(numAffectedRows),
    );
  }
  noteCount(
    report,
    { en: 'places', ko: '장소' },
    await savePlaces(trx, places),
  );
}

export const readPlaces = db =>
  selectAsJson([...Object.keys(PLACE), 'region'], sql`places`)
    .execute(db)
    .then(jsonRows);
