// An SRTM tile is a square of big-endian 16-bit metres, in rows from the north-west corner. Only its name says where it lies.
import { TILE_SIDE, TILE_STEPS } from '#roads';

/** Arc-seconds between samples, by a file's length. */
export const SPACING_BY_BYTES = new Map(
  [3, 1].map(seconds => [2 * (3600 / seconds + 1) ** 2, seconds]),
);

/** Some tiles give the depth of the sea. Korea's highest peak has 1,947 m, and SRTM writes a void as -32768. */
const DEEPEST_M = -4000;
const HIGHEST_M = 2500;
const SRTM_VOID = -32768;
const VOID = -1;

/** `{ south, west }` from a name such as `N37E127.hgt` or `n37e127.SRTMGL1.hgt.gz`; else null. */
export function cornerOf(name) {
  const [, ns, lat, ew, lng] =
    /^([NS])(\d\d)([EW])(\d{3})(?!\d)/.exec(name.toUpperCase()) ?? [];
  return ns
    ? { south: lat * (ns === 'N' ? 1 : -1), west: lng * (ew === 'E' ? 1 : -1) }
    : null;
}

export const tileName = ({ south, west }) => `N${south}E${west}`;

function neighboursOf(at) {
  const column = at % TILE_SIDE;
  return [
    at - TILE_SIDE,
    at + TILE_SIDE,
    column > 0 ? at - 1 : -1,
    column < TILE_STEPS ? at + 1 : -1,
  ];
}

/** Closes each void from its rim inward, with the mean of the known samples beside it. */
function fillVoids(metres, voids) {
  const isKnown = at => metres[at] >= 0;
  for (
    let rim = voids.filter(at => neighboursOf(at).some(isKnown));
    rim.length > 0;
  ) {
    const means = rim.map(at => {
      const known = neighboursOf(at).filter(isKnown);
      return known.reduce((sum, next) => sum + metres[next], 0) / known.length;
    });
    rim.forEach((at, index) => (metres[at] = Math.round(means[index])));
    rim = [...new Set(rim.flatMap(neighboursOf))].filter(
      at => metres[at] === VOID,
    );
  }
}

/**
 * A tile's `metres` on the planner's grid, with the sea at 0 and the voids filled. `voidShare` of its samples were
 * void, and `absurdShare` no height that Korea has.
 */
export function readSamples(bytes) {
  const side = Math.sqrt(bytes.length / 2);
  const stride = (side - 1) / TILE_STEPS;
  const metres = new Int16Array(TILE_SIDE * TILE_SIDE);
  const voids = [];
  let absurd = 0;
  for (let row = 0, at = 0; row < TILE_SIDE; row++) {
    for (let column = 0; column < TILE_SIDE; column++, at++) {
      const height = bytes.readInt16BE(2 * stride * (row * side + column));
      const isHeight = height >= DEEPEST_M && height <= HIGHEST_M;
      metres[at] = isHeight ? Math.max(0, height) : VOID;
      if (!isHeight) voids.push(at);
      if (!isHeight && height !== SRTM_VOID) absurd++;
    }
  }
  fillVoids(metres, voids);
  return {
    metres,
    voidShare: voids.length / metres.length,
    absurdShare: absurd / metres.length,
  };
}

/** The mean difference, in metres, along the edge that two tiles share; 0 if they share none. */
export function seamMetres(one, other) {
  const [north, east] = [other.south - one.south, other.west - one.west];
  if (Math.abs(north) + Math.abs(east) !== 1) return 0;
  if (north + east < 0) return seamMetres(other, one);
  let sum = 0;
  for (let step = 0; step < TILE_SIDE; step++) {
    const [own, theirs] = north
      ? [step, TILE_STEPS * TILE_SIDE + step]
      : [step * TILE_SIDE + TILE_STEPS, step * TILE_SIDE];
    sum += Math.abs(one.metres[own] - other.metres[theirs]);
  }
  return sum / TILE_SIDE;
}
