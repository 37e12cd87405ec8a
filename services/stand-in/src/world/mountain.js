import { drawTile } from '#roads';

/** A ridge across the way to 강릉, as at 대관령: a long rise from the west, and a steep drop to the coast. */
const SUMMIT = { lat: 37.67, lng: 128.7, metres: 800 };
/** Degrees from the summit to the plain. All of it lies in one tile. */
const REACH = { west: 0.6, east: 0.16, north: 0.3, south: 0.4 };

const slope = share => (share < 1 ? (1 + Math.cos(Math.PI * share)) / 2 : 0);

function groundAt(lat, lng) {
  const [north, east] = [lat - SUMMIT.lat, lng - SUMMIT.lng];
  return (
    SUMMIT.metres *
    slope(Math.max(north / REACH.north, -north / REACH.south)) *
    slope(Math.max(east / REACH.east, -east / REACH.west))
  );
}

export const sampleHeightTiles = () => [
  drawTile(Math.floor(SUMMIT.lat), Math.floor(SUMMIT.lng), groundAt),
];
