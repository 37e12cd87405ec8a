// The ground's height over Korea, in tiles of one degree. A tile's samples run in rows from its north-west corner, and
// its edges repeat its neighbours', as in SRTM.

/** 6 arc-seconds, or about 170 m. That is finer than a battery can tell, and keeps a tile to 0.7 MB. */
export const TILE_STEPS = 600;
export const TILE_SIDE = TILE_STEPS + 1;
const TILE_SAMPLES = TILE_SIDE * TILE_SIDE;

/** Tiles are named by their south-west corner. These reach from 마라도 to 독도. */
const [SOUTH, WEST, NORTH, EAST] = [33, 124, 39, 132];

export const isInHeightsArea = (lat, lng) =>
  lat >= SOUTH && lat < NORTH && lng >= WEST && lng < EAST;

const slotOf = (south, west) => (south - SOUTH) * (EAST - WEST) + west - WEST;

/** Heights in shared memory, which any thread can be sent, from tiles `{ south, west, metres }`. */
export function packHeights(tiles) {
  const tileStart = new Int32Array(slotOf(NORTH, WEST)).fill(-1);
  const metres = new Int16Array(
    new SharedArrayBuffer(
      tiles.length * TILE_SAMPLES * Int16Array.BYTES_PER_ELEMENT,
    ),
  );
  tiles.forEach((tile, index) => {
    tileStart[slotOf(tile.south, tile.west)] = index * TILE_SAMPLES;
    metres.set(tile.metres, index * TILE_SAMPLES);
  });
  return { tileStart, metres };
}

/** A tile of the ground that `metresAt(lat, lng)` describes. */
export function drawTile(south, west, metresAt) {
  const metres = new Int16Array(TILE_SAMPLES);
  for (let row = 0, at = 0; row < TILE_SIDE; row++) {
    const lat = south + 1 - row / TILE_STEPS;
    for (let column = 0; column < TILE_SIDE; column++)
      metres[at++] = Math.round(metresAt(lat, west + column / TILE_STEPS));
  }
  return { south, west, metres };
}

/** Metres above the sea. It is 0 with null heights, and where there is no tile. */
export function heightAt(heights, lat, lng) {
  if (!heights || !isInHeightsArea(lat, lng)) return 0;
  const south = Math.floor(lat);
  const west = Math.floor(lng);
  const start = heights.tileStart[slotOf(south, west)];
  if (start < 0) return 0;
  const up = (lat - south) * TILE_STEPS;
  const across = (lng - west) * TILE_STEPS;
  const row = up | 0;
  const column = across | 0;
  const { metres } = heights;
  const low = start + (TILE_STEPS - row) * TILE_SIDE + column;
  const high = low - TILE_SIDE;
  const east = across - column;
  const below = metres[low] + east * (metres[low + 1] - metres[low]);
  const above = metres[high] + east * (metres[high + 1] - metres[high]);
  return below + (up - row) * (above - below);
}
