import { KM_PER_DEGREE, straightKm } from '#rules';

// Headings are in radians, clockwise from north.
export const RIGHT = Math.PI / 2;

const kmPerDegreeEast = lat => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const moved = ({ lat, lng }, heading, km) => ({
  lat: lat + (km * Math.cos(heading)) / KM_PER_DEGREE,
  lng: lng + (km * Math.sin(heading)) / kmPerDegreeEast(lat),
});

export const headingOf = (from, to) =>
  Math.atan2(
    (to.lng - from.lng) * kmPerDegreeEast(from.lat),
    (to.lat - from.lat) * KM_PER_DEGREE,
  );

export const partWay = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

export const nearestTo = (point, candidates) =>
  candidates.reduce((best, candidate) =>
    straightKm(point, candidate) < straightKm(point, best) ? candidate : best,
  );

/** The points about `stepKm` apart on an S-shaped line, ends excluded. `bend` is a share of its length. */
export function pointsBetween(from, to, { stepKm, bend }) {
  const km = straightKm(from, to);
  const steps = Math.max(2, Math.round(km / stepKm));
  const sideways = headingOf(from, to) + RIGHT;
  return Array.from({ length: steps - 1 }, (_, index) => {
    const share = (index + 1) / steps;
    const swing = Math.sin(2 * Math.PI * share) * Math.sin(Math.PI * share);
    return moved(partWay(from, to, share), sideways, bend * km * swing);
  });
}
