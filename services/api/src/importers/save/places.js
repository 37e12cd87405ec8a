import { savePlaces } from '../../ingest/index.js';

export async function save(trx, { places }, { report }) {
  report.counts.places = await savePlaces(trx, [...places]);
}
