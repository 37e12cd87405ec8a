import { createRequire } from 'node:module';
import { feature } from 'topojson-client';

const SOUTH_KOREA = '410';

// Natural Earth's coast, which the preview's map draws too.
const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json');
const coasts = feature(
  atlas,
  atlas.objects.countries.geometries.find(({ id }) => id === SOUTH_KOREA),
).geometry.coordinates.map(([outline]) => outline);

function encloses(ring, { lat, lng }) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const from = ring[i - 1];
    const to = ring[i];
    if (from[1] > lat === to[1] > lat) continue;
    const share = (lat - from[1]) / (to[1] - from[1]);
    if (lng < from[0] + share * (to[0] - from[0])) inside = !inside;
  }
  return inside;
}

export const isOnLand = point => coasts.some(ring => encloses(ring, point));
