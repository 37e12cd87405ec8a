import { sql } from 'kysely';
import { parseAddress } from '#rules';
import { runInReader } from '../../../importing/readerProcess.js';
import { selectAsJson } from '../../../platform/database/bulk.js';
import { confidentPosition, streetsFor } from './Locator.js';
import { readKnownAddresses } from './repository.js';

/** A day's price list has a few new stations. A server has its locator ready, and needs 2 ms for each. */
const FEW = 100;
const JOB = new URL('locateJob.js', import.meta.url);

/**
 * The `{ id, lat, lng }` of those `{ id, address }` that the roads place with confidence. `sites` is a table
 * of further evidence, with `address`, `lat` and `lng`.
 */
export async function locateAll(
  { db, settings, readers, places },
  wanted,
  sites,
  signal,
) {
  const addresses = wanted
    .map(({ id, address }) => ({ id, ...parseAddress(address) }))
    .filter(({ road }) => road);
  if (addresses.length === 0) return [];
  if (places && addresses.length <= FEW) {
    const positions = [];
    for (const address of addresses)
      positions.push(
        ...confidentPosition(address, await places.locate(address)),
      );
    return positions;
  }
  const asText = async (keys, source) =>
    (await selectAsJson(keys, source).execute(db)).rows[0].json;
  const streets = addresses.flatMap(streetsFor);
  const input = {
    graphFile: settings.graphFile,
    addresses,
    places: await asText(['name', 'kind', 'lat', 'lng', 'region'], sql`places`),
    sites: await asText(['address', 'lat', 'lng'], sites),
    imported: (await readKnownAddresses(db, streets))(streets),
  };
  const { positions } = await runInReader(JOB, input, { readers, signal });
  return [...positions];
}
