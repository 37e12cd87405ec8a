const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance between two `{ lat, lng }` points. */
export function straightKm(from, to) {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(northward ** 2 + narrowing * eastward ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord));
}
