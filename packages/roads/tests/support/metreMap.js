import { KM_PER_DEGREE } from '#rules';
import { mapOfPoints } from './asciiMap.js';

const ORIGIN = { lat: 36.5, lng: 127.5 };

/** The same as `asciiMap`, from `{ name: [metres east, metres north] }`. `turned` turns the whole map half round. */
export function metreMap(positions, ways, { turned = false, ...options } = {}) {
  const degreesPerMetre = (turned ? -1 : 1) / 1000 / KM_PER_DEGREE;
  const narrowing = Math.cos((ORIGIN.lat * Math.PI) / 180);
  const points = Object.entries(positions).map(([name, [east, north]]) => [
    name,
    {
      lat: ORIGIN.lat + north * degreesPerMetre,
      lng: ORIGIN.lng + (east * degreesPerMetre) / narrowing,
    },
  ]);
  return mapOfPoints(new Map(points), ways, options);
}
