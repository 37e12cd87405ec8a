import { recordChange } from '../../platform/changes/recordChange.js';
import { writeRows } from '../../platform/database/bulk.js';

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
  report.counts.places = await savePlaces(trx, [...places]);
}
