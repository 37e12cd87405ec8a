import { narrowingAt, UNITS_PER_DEGREE } from '../geometry.js';
import { locate } from '../spots.js';

/** The line of a route as `{ lat, lng, metres }`, where `metres` counts from the start up to `totalMetres`. */
export function routePath(graph, from, to, arcs, totalMetres) {
  const { points, pointStart } = graph;
  let most = 2;
  for (const arc of arcs)
    most += pointStart[(arc >> 1) + 1] - pointStart[arc >> 1] - 1;
  const [lat, lng, metres] = [0, 1, 2].map(() => new Float64Array(most));
  const [start, end] = [locate(graph, from), locate(graph, to)];

  lat[0] = start.lat;
  lng[0] = start.lng;
  let count = 1;
  arcs.forEach((arc, position) => {
    const against = arc & 1;
    const step = against ? -1 : 1;
    const [low, high] = [pointStart[arc >> 1], pointStart[(arc >> 1) + 1] - 1];
    const first =
      position === 0
        ? start.before + 1 - against
        : against
          ? high - 1
          : low + 1;
    const last =
      position === arcs.length - 1
        ? end.before + against
        : against
          ? low
          : high;
    for (let index = first; (last - index) * step >= 0; index += step) {
      lat[count] = points[2 * index];
      lng[count] = points[2 * index + 1];
      if (lat[count] !== lat[count - 1] || lng[count] !== lng[count - 1])
        count++;
    }
  });
  if (count > 1 && lat[count - 1] === end.lat && lng[count - 1] === end.lng)
    count--;
  lat[count] = end.lat;
  lng[count++] = end.lng;

  for (let index = 1; index < count; index++) {
    const north = lat[index] - lat[index - 1];
    const east =
      (lng[index] - lng[index - 1]) * narrowingAt(lat[index] - north / 2);
    metres[index] = metres[index - 1] + Math.sqrt(north * north + east * east);
  }
  const drawnLength = metres[count - 1] || 1;
  for (let index = 0; index < count; index++) {
    lat[index] /= UNITS_PER_DEGREE;
    lng[index] /= UNITS_PER_DEGREE;
    metres[index] = (metres[index] / drawnLength) * totalMetres;
  }
  return {
    lat: lat.subarray(0, count),
    lng: lng.subarray(0, count),
    metres: metres.subarray(0, count),
  };
}
