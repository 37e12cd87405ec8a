import Flatbush from 'flatbush';

const REACH_DEGREES = 0.27; // 30 km

/** Gives the `most` nearest of `places` to a position, within 30 km. */
export function nearestFinder(places, most = 1) {
  if (places.length === 0) return () => [];
  const eastScale = Math.cos((places[0].lat * Math.PI) / 180);
  const index = new Flatbush(places.length, 8);
  for (const { lat, lng } of places) index.add(lng * eastScale, lat);
  index.finish();
  return ({ lat, lng }) =>
    index
      .neighbors(lng * eastScale, lat, most, REACH_DEGREES)
      .map(at => places[at]);
}
