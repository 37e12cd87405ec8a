import { KM_PER_DEGREE } from '#rules';
import { LONGEST_GAP_METRES } from './RoadShape.js';

const GAP_DEGREES = LONGEST_GAP_METRES / 1000 / KM_PER_DEGREE;

/** The box around a line's or a list's latitudes and longitudes. */
export function boxOf({ lat, lng }) {
  const box = { south: 90, north: -90, west: 180, east: -180 };
  for (let at = 0; at < lat.length; at++) {
    box.south = Math.min(box.south, lat[at]);
    box.north = Math.max(box.north, lat[at]);
    box.west = Math.min(box.west, lng[at]);
    box.east = Math.max(box.east, lng[at]);
  }
  return box;
}

export const boxAt = ({ lat, lng }) => boxOf({ lat: [lat], lng: [lng] });

export const areWithin = (degrees, one, other) =>
  one.south - other.north < degrees &&
  other.south - one.north < degrees &&
  one.west - other.east < degrees &&
  other.west - one.east < degrees;

/** Sorts the lines and known addresses of one name, each with a `box`, into the separate roads that bear it. */
export function splitNamesakes(allParts) {
  const roads = [];
  for (let left = [...allParts]; left.length > 0;) {
    const parts = [left.shift()];
    for (const { box } of parts) {
      const apart = [];
      for (const part of left)
        (areWithin(GAP_DEGREES, box, part.box) ? parts : apart).push(part);
      left = apart;
    }
    roads.push(parts);
  }
  return roads;
}
