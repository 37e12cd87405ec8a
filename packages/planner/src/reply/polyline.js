const PRECISION = 1e5;
const MOST_BYTES_PER_POINT = 12;

/**
 * Consecutive road paths as one encoded polyline, precision 5. @googlemaps/polyline-codec needs an
 * array for each point, and takes 3 ms for 8,000 points where this takes 0.3 ms; a plan encodes two.
 */
export function encodePaths(paths) {
  const points = paths.reduce((sum, path) => sum + path.lat.length, 0);
  const bytes = Buffer.allocUnsafe(points * MOST_BYTES_PER_POINT);
  let length = 0;
  const write = step => {
    let bits = step < 0 ? ~(step << 1) : step << 1;
    for (; bits >= 32; bits >>= 5) bytes[length++] = (32 | (bits & 31)) + 63;
    bytes[length++] = bits + 63;
  };

  let [lastLat, lastLng] = [0, 0];
  for (const path of paths) {
    for (let at = 0; at < path.lat.length; at++) {
      const lat = Math.round(path.lat[at] * PRECISION);
      const lng = Math.round(path.lng[at] * PRECISION);
      if (length > 0 && lat === lastLat && lng === lastLng) continue;
      write(lat - lastLat);
      write(lng - lastLng);
      lastLat = lat;
      lastLng = lng;
    }
  }
  return bytes.toString('latin1', 0, length);
}
