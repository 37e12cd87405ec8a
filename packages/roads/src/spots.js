import { lineMetres, segmentMetres, UNITS_PER_DEGREE } from './geometry.js';
import { EDGE_SIZE, EXPRESSWAY, FLAGS, TWO_WAY } from './layout.js';

// A spot is a place on an edge, with the directions in which a car may be facing there, packed into one double.

export const NO_SPOT = -1;
/** Directions, as bits: `1 << (arc & 1)`. */
export const FORWARD = 1;
export const BACKWARD = 2;

const STEPS = 2 ** 20;
/** `along` runs from 0 at the edge's first point to this at its last. */
export const WHOLE_EDGE = STEPS - 1;

/** In the direction `farSide`, if any, a car has to cross the oncoming traffic to stop or to drive off. */
export const makeSpot = (edge, directions, along, farSide = 0) =>
  (edge * 16 + farSide * 4 + directions) * STEPS + along;
export const edgeOf = spot => (spot / (16 * STEPS)) | 0;
export const farSideOf = spot => (spot / (4 * STEPS)) & 3;
export const directionsOf = spot => (spot / STEPS) & 3;
export const alongOf = spot => spot & WHOLE_EDGE;

/** The directions in which a road with these flags may be driven. */
export const directionsOn = flags =>
  flags & TWO_WAY ? FORWARD | BACKWARD : FORWARD;

export const middleOf = (edge, flags) =>
  makeSpot(edge, directionsOn(flags), WHOLE_EDGE >> 1);

/** How much of an arc lies before a place on its edge, in steps. */
export const stepsBefore = (along, direction) =>
  direction ? WHOLE_EDGE - along : along;

/** Where a spot lies: `lat` and `lng` in units, and the index of the edge's point before it. */
export function locate({ points, pointStart }, spot) {
  const edge = edgeOf(spot);
  const last = pointStart[edge + 1] - 1;
  let before = pointStart[edge];
  let left = (lineMetres(points, before, last) * alongOf(spot)) / WHOLE_EDGE;
  let length = segmentMetres(points, before);
  while (left > length && before + 1 < last) {
    left -= length;
    length = segmentMetres(points, ++before);
  }
  const share = length > 0 ? Math.min(1, left / length) : 0;
  const between = axis =>
    points[2 * before + axis] +
    share * (points[2 * before + 2 + axis] - points[2 * before + axis]);
  return { before, lat: between(0), lng: between(1) };
}

/** The spot's position on its road, and whether that road is part of an expressway. Null for NO_SPOT. */
export function describeSpot(graph, spot) {
  if (spot === NO_SPOT) return null;
  const { lat, lng } = locate(graph, spot);
  return {
    lat: lat / UNITS_PER_DEGREE,
    lng: lng / UNITS_PER_DEGREE,
    onExpressway:
      (graph.edges[edgeOf(spot) * EDGE_SIZE + FLAGS] & EXPRESSWAY) !== 0,
  };
}
