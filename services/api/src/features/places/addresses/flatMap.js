import { KM_PER_DEGREE } from '#rules';

const METRES_NORTH = 1000 * KM_PER_DEGREE;

/** Positions as `{ x, y }` in metres east and north. It is true enough within a district of that latitude. */
export function flatMapAt(lat) {
  const metresEast = METRES_NORTH * Math.cos((lat * Math.PI) / 180);
  return {
    toPoint: position => ({
      x: position.lng * metresEast,
      y: position.lat * METRES_NORTH,
    }),
    toPosition: ({ x, y }) => ({ lat: y / METRES_NORTH, lng: x / metresEast }),
  };
}

export const metresBetween = (one, other) =>
  Math.sqrt((one.x - other.x) ** 2 + (one.y - other.y) ** 2);
