import { KM_PER_DEGREE } from '#rules';

/** Repeatable random numbers (mulberry32), so that every run measures the same input. */
export function seededRandom(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    next,
    between: (low, high) => low + next() * (high - low),
    chance: share => next() < share,
    oneOf: items => items[Math.floor(next() * items.length)],

    /** A position up to `km` from `centre`, more often near it than far. */
    near({ lat, lng }, km) {
      const [degrees, angle] = [
        (next() * km) / KM_PER_DEGREE,
        next() * 2 * Math.PI,
      ];
      const narrowing = Math.cos((lat * Math.PI) / 180);
      return {
        lat: lat + degrees * Math.cos(angle),
        lng: lng + (degrees * Math.sin(angle)) / narrowing,
      };
    },
  };
}
