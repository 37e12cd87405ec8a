import Flatbush from 'flatbush';

const REACH_DEGREES = 0.27; // 30 km

/** Gives the nearest of `places` to a position, or undefined if none is within 30 km. */
export function nearestFinder(places) {
  if (places.length === 0) return () => undefined;
  const eastScale = Math.cos((places[0].lat * Math.PI) / 180);
  const index = new Flatbush(places.length, 8);
  for (const { lat, lng } of places) index.add(lng * eastScale, lat);
  index.finish();
  return ({ lat, lng }) =>
    places[index.neighbors(lng * eastScale, lat, 1, REACH_DEGREES)[0]];
}
