import { KM_PER_DEGREE, SITE_KM, straightKm } from '#rules';

// A road is a list of `{ lat, lng, km }` points, with `km` counted from its start.

/** A road that nobody has routed is taken to be this much longer than the straight line. */
export const ROAD_WINDING = 1.25;

// A road is saved with every fix, so a point is kept only where cutting the corner would lose this much.
const CORNER_KM = 0.01;

// Two passes of a road this near each other cannot be told apart by a fix.
const SAME_ROAD_KM = 0.15;

const leastBy = (items, measure) =>
  items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

const toMetre = km => Number(km.toFixed(3));

/** A road with the km of the straight lines between its points. */
function asDrawn(points) {
  let km = 0;
  return points.map(({ lat, lng }, at) => {
    if (at > 0) km += straightKm(points[at - 1], points[at]);
    return { lat, lng, km };
  });
}

/** The drawn line through `points` as a road. It cuts corners, so it is stretched to the routed `km`. */
function roadThrough(points, km) {
  const drawn = asDrawn(points);
  const drawnKm = drawn.at(-1).km;
  const kept = [drawn[0]];
  for (let at = 1; at < drawn.length; at++) {
    const [last, next] = [kept.at(-1), drawn[at + 1]];
    if (!next || next.km - last.km - straightKm(last, next) > CORNER_KM)
      kept.push(drawn[at]);
  }
  const stretch = drawnKm && km / drawnKm;
  return kept.map(point => ({ ...point, km: toMetre(point.km * stretch) }));
}

/** Cuts a drawn line into one road for each of `ends`, which are `{ place, atKm }` in driving order. */
export function roadsTo(points, ends) {
  const lengths = asDrawn(points).map(({ km }) => km);
  const stretch = ends.at(-1).atKm / lengths.at(-1) || 0;
  let from = { index: 0, atKm: 0 };
  return ends.map(({ place, atKm }) => {
    // A return trip comes by a place twice, so the distance along the line has a small say.
    const index = leastBy(
      [...points.keys()].slice(from.index),
      at =>
        straightKm(points[at], place) +
        Math.abs(lengths[at] * stretch - atKm) / 20,
    );
    const road = roadThrough(
      points.slice(from.index, index + 1),
      atKm - from.atKm,
    );
    from = { index, atKm };
    return road;
  });
}

/** The km east and north from one point to a near one. */
const offsetKm = (from, { lat, lng }) => [
  (lng - from.lng) * Math.cos((from.lat * Math.PI) / 180) * KM_PER_DEGREE,
  (lat - from.lat) * KM_PER_DEGREE,
];

/** The point and heading at which a road enters the site that it ends at, or null if it starts there. */
export function approachOf(road) {
  const entryKm = road.at(-1).km - SITE_KM;
  const at = road.findLastIndex(({ km }) => km <= entryKm);
  if (at < 0) return null;
  const [from, to] = road.slice(at);
  const share = (entryKm - from.km) / (to.km - from.km);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    heading: ((Math.atan2(...offsetKm(from, to)) * 180) / Math.PI + 360) % 360,
  };
}

function placeBetween(from, to, position, mostKm) {
  const [x, y] = offsetKm(from, position);
  const [toX, toY] = offsetKm(from, to);
  const along = (x * toX + y * toY) / (toX ** 2 + toY ** 2) || 0;
  const mostShare = Math.min(1, (mostKm - from.km) / (to.km - from.km) || 0);
  const share = Math.min(mostShare, Math.max(0, along));
  return {
    offKm: Math.hypot(x - share * toX, y - share * toY),
    atKm: from.km + share * (to.km - from.km),
  };
}

/**
 * How far along the first `mostKm` of a road a position is, and how far off it: `{ atKm, offKm }`.
 * Where the road comes by twice, it is on the pass nearer to `expectedKm`.
 */
export function placeOn(road, position, { expectedKm, mostKm = Infinity }) {
  const places = road
    .filter(({ km }) => km <= mostKm)
    .map((from, at) =>
      placeBetween(from, road[at + 1] ?? from, position, mostKm),
    );
  const { offKm } = leastBy(places, place => place.offKm);
  const passes = places.filter(
    (place, at) =>
      place.offKm <= offKm + SAME_ROAD_KM &&
      !(places[at - 1]?.offKm < place.offKm) &&
      !(places[at + 1]?.offKm < place.offKm),
  );
  return leastBy(passes, ({ atKm }) => Math.abs(atKm - expectedKm));
}
