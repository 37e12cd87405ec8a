import { UNITS_PER_DEGREE } from '../geometry.js';
import { locate } from '../spots.js';

/** The line of a route, as `{ lat, lng }` in degrees. */
export function routePath(graph, from, to, arcs) {
  const { points, pointStart } = graph;
  let most = 2;
  for (let at = 0; at < arcs.length; at++)
    most += pointStart[(arcs[at] >> 1) + 1] - pointStart[arcs[at] >> 1] - 1;
  const degrees = new Float64Array(2 * most);
  const [lat, lng] = [degrees.subarray(0, most), degrees.subarray(most)];
  const [start, end] = [locate(graph, from), locate(graph, to)];

  lat[0] = start.lat / UNITS_PER_DEGREE;
  lng[0] = start.lng / UNITS_PER_DEGREE;
  let count = 1;
  for (let at = 0; at < arcs.length; at++) {
    const against = arcs[at] & 1;
    const step = against ? -1 : 1;
    const low = pointStart[arcs[at] >> 1];
    const high = pointStart[(arcs[at] >> 1) + 1] - 1;
    let first = against ? high - 1 : low + 1;
    let last = against ? low : high;
    if (at === 0) first = start.before + 1 - against;
    if (at === arcs.length - 1) last = end.before + against;
    for (let index = first; (last - index) * step >= 0; index += step) {
      lat[count] = points[2 * index] / UNITS_PER_DEGREE;
      lng[count] = points[2 * index + 1] / UNITS_PER_DEGREE;
      if (lat[count] !== lat[count - 1] || lng[count] !== lng[count - 1])
        count++;
    }
  }
  const [endLat, endLng] = [
    end.lat / UNITS_PER_DEGREE,
    end.lng / UNITS_PER_DEGREE,
  ];
  if (count > 1 && lat[count - 1] === endLat && lng[count - 1] === endLng)
    count--;
  lat[count] = endLat;
  lng[count++] = endLng;
  return { lat: lat.subarray(0, count), lng: lng.subarray(0, count) };
}
