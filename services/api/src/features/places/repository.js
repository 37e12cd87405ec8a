import { sql } from 'kysely';
import { noteCount } from '../../importing/report.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  jsonRows,
  selectAsJson,
  writeRows,
} from '../../platform/database/bulk.js';

const COLUMNS = {
  name: 'text',
  kind: 'text',
  lat: 'float8',
  lng: 'float8',
  region: 'text',
};
const KEY = ['name', 'kind', 'lat', 'lng'];

/** Adds `{ name, kind, lat, lng, region? }` places and counts them. Lists overlap, so none removes another's. */
export async function savePlaces(trx, places) {
  const distinct = new Map(
    places.map(place => [KEY.map(key => place[key]).join('\t'), place]),
  );
  await writeRows(trx, 'places', COLUMNS, [...distinct.values()], { key: KEY });
  await recordChange(trx, { type: 'reload', what: 'places' });
  return distinct.size;
}

export async function importPlaces(trx, { places }, { report }) {
  noteCount(
    report,
    { en: 'places', ko: '장소' },
    await savePlaces(trx, [...places]),
  );
}

export const readPlaces = db =>
  selectAsJson(Object.keys(COLUMNS), sql`places`)
    .execute(db)
    .then(jsonRows);

export const readTollGates = db =>
  db.selectFrom('tollGates').select(['name', 'lat', 'lng']).execute();
