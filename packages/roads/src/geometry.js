import { KM_PER_DEGREE } from '#rules';

/** Stored coordinates are whole units of 1e-7 degrees, as in OSM. */
export const UNITS_PER_DEGREE = 1e7;
export const METRES_PER_UNIT = (KM_PER_DEGREE * 1000) / UNITS_PER_DEGREE;
const RADIANS_PER_UNIT = Math.PI / 180 / UNITS_PER_DEGREE;

export const toUnits = degrees => Math.round(degrees * UNITS_PER_DEGREE);

/** The length of a unit of longitude, as a share of a unit of latitude. */
export const narrowingAt = lat => Math.cos(lat * RADIANS_PER_UNIT);

/** Length of the segment from point `index` to the next, in a flat list of lat, lng pairs. */
export function segmentMetres(points, index) {
  const lat = points[2 * index];
  const north = points[2 * index + 2] - lat;
  const east =
    (points[2 * index + 3] - points[2 * index + 1]) *
    narrowingAt(lat + north / 2);
  return Math.sqrt(north * north + east * east) * METRES_PER_UNIT;
}

export function lineMetres(points, first, last) {
  let metres = 0;
  for (let index = first; index < last; index++)
    metres += segmentMetres(points, index);
  return metres;
}

/** Degrees clockwise from north, from one point of the list to another. */
export function bearing(points, from, to) {
  const north = points[2 * to] - points[2 * from];
  const east =
    (points[2 * to + 1] - points[2 * from + 1]) * narrowingAt(points[2 * from]);
  return (Math.atan2(east, north) * 180) / Math.PI;
}

/** 0 for two equal bearings, up to 180 for opposite ones. */
export function angleBetween(one, other) {
  const angle = Math.abs(one - other) % 360;
  return angle > 180 ? 360 - angle : angle;
}

/** The bearing on which an arc leaves its junction. */
export function departureBearing({ points, pointStart }, arc) {
  const edge = arc >> 1;
  const from = arc & 1 ? pointStart[edge + 1] - 1 : pointStart[edge];
  return bearing(points, from, arc & 1 ? from - 1 : from + 1);
}

/** Degrees by which a driver turns from one arc onto the next. */
export const turnAngle = (shapes, from, to) =>
  180 -
  angleBetween(
    departureBearing(shapes, from ^ 1),
    departureBearing(shapes, to),
  );

/** Widens `box` (west, south, east, north) to hold an edge. */
export function extendBox(box, { points, pointStart }, edge) {
  for (let index = pointStart[edge]; index < pointStart[edge + 1]; index++) {
    box[0] = Math.min(box[0], points[2 * index + 1]);
    box[1] = Math.min(box[1], points[2 * index]);
    box[2] = Math.max(box[2], points[2 * index + 1]);
    box[3] = Math.max(box[3], points[2 * index]);
  }
  return box;
}

export const emptyBox = () => [Infinity, Infinity, -Infinity, -Infinity];
