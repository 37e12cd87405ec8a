import { sql } from 'kysely';
import { parseAddress } from '#rules';
import { runInReader } from '../../../importing/readerProcess.js';
import { selectAsJson } from '../../../platform/database/bulk.js';
import { streetsFor } from './Locator.js';
import { readKnownAddresses } from './repository.js';

const JOB = new URL('locateJob.js', import.meta.url);

/**
 * The `{ id, lat, lng }` of those `{ id, address }` that the roads place with confidence. `sites` is a table
 * of further evidence, with `address`, `lat` and `lng`.
 */
export async function locateAll(
  { db, settings, readers },
  wanted,
  sites,
  signal,
) {
  const addresses = wanted
    .map(({ id, address }) => ({ id, ...parseAddress(address) }))
    .filter(({ road }) => road);
  if (addresses.length === 0) return [];
  const asText = async (keys, source) =>
    (await selectAsJson(keys, source).execute(db)).rows[0].json;
  const input = {
    graphFile: settings.graphFile,
    addresses,
    places: await asText(['name', 'kind', 'lat', 'lng', 'region'], sql`places`),
    sites: await asText(['address', 'lat', 'lng'], sites),
    imported: await readKnownAddresses(db, addresses.flatMap(streetsFor)),
  };
  const { positions } = await runInReader(JOB, input, { readers, signal });
  return [...positions];
}
