import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { packHeights } from '#roads';
import { recordChange } from '../../platform/changes/recordChange.js';

async function tileOf({ south, west, samples }) {
  const bytes = await promisify(gunzip)(samples, { chunkSize: 1024 * 1024 });
  return { south, west, metres: new Int16Array(new Uint8Array(bytes).buffer) };
}

/** Every stored tile, as `{ south, west, metres }`. */
export async function readHeightTiles(db) {
  const rows = await db.selectFrom('heightTiles').selectAll().execute();
  return Promise.all(rows.map(tileOf));
}

/** The heights as the planner takes them, or null if none have been imported. */
export async function readHeights(db) {
  const tiles = await readHeightTiles(db);
  return tiles.length > 0 ? packHeights(tiles) : null;
}

/** Each tile takes the place of the one stored for its square. With `replace`, all the others go too. */
export async function saveHeightTiles(trx, tiles, { replace } = {}) {
  if (replace) await trx.deleteFrom('heightTiles').execute();
  for (const { south, west, metres } of tiles) {
    const samples = await promisify(gzip)(metres);
    await trx
      .insertInto('heightTiles')
      .values({ south, west, samples })
      .onConflict(on => on.columns(['south', 'west']).doUpdateSet({ samples }))
      .execute();
  }
  await recordChange(trx, { type: 'reload', what: 'heights' });
}
