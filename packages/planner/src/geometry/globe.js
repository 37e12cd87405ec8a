import { KM_PER_DEGREE } from '#rules';

const RADIANS_PER_DEGREE = Math.PI / 180;
const RADIUS_KM = KM_PER_DEGREE / RADIANS_PER_DEGREE;

// Positions are held as x, y, z in km from the Earth's centre, three numbers a point. Distances
// then need no trigonometry, and over 5 km differ from the great circle by under a millimetre.

export function placeOnGlobe(points, at, lat, lng) {
  const fromAxis = RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  points[3 * at] = fromAxis * Math.cos(lng * RADIANS_PER_DEGREE);
  points[3 * at + 1] = fromAxis * Math.sin(lng * RADIANS_PER_DEGREE);
  points[3 * at + 2] = RADIUS_KM * Math.sin(lat * RADIANS_PER_DEGREE);
}

export function globePoint({ lat, lng }) {
  const point = new Float64Array(3);
  placeOnGlobe(point, 0, lat, lng);
  return point;
}

/** The chord from point `at` of `points` to `point`: never more than the way over the ground. */
export function chordKm(points, at, point) {
  const x = points[3 * at] - point[0];
  const y = points[3 * at + 1] - point[1];
  const z = points[3 * at + 2] - point[2];
  return Math.sqrt(x * x + y * y + z * z);
}

/** From point `at` of `points` to the segment between points `first` and `last` of `line`. */
export function segmentKm(points, at, line, first, last) {
  const alongX = line[3 * last] - line[3 * first];
  const alongY = line[3 * last + 1] - line[3 * first + 1];
  const alongZ = line[3 * last + 2] - line[3 * first + 2];
  let x = points[3 * at] - line[3 * first];
  let y = points[3 * at + 1] - line[3 * first + 1];
  let z = points[3 * at + 2] - line[3 * first + 2];
  const ahead = x * alongX + y * alongY + z * alongZ;
  if (ahead > 0) {
    const share = Math.min(
      1,
      ahead / (alongX * alongX + alongY * alongY + alongZ * alongZ),
    );
    x -= share * alongX;
    y -= share * alongY;
    z -= share * alongZ;
  }
  return Math.sqrt(x * x + y * y + z * z);
}
