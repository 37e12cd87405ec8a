import { decode } from '@googlemaps/polyline-codec';
import { KM_PER_DEGREE, SITE_KM, straightKm } from '#rules';

// A leg is the planned road to the watched stop, as `{ lat, lng, kmLeft }` points. It is saved with
// every fix, so it is thinned: to a point each 2 km, and more closely towards the stop.
const SPACING_KM = { least: 0.1, most: 2, shareOfLeft: 1 / 25 };

// Farther than this from its leg, the car is on roads that the navigation app chose.
const ON_LEG_KM = 1.5;
const SAME_ROAD_KM = 0.1;

// Across a long gap between fixes (a tunnel, a restart) the road is longer than the straight line.
const LONG_GAP_KM = 2;
const ROAD_WINDING = 1.25;

const indexOfLeast = values =>
  values.reduce((best, value, at) => (value < values[best] ? at : best), 0);

/** The leg of a plan's option, from its start to its first stop. */
export function legOf({ path, stop, toStopKm }) {
  const route = decode(path).map(([lat, lng]) => ({ lat, lng }));
  const end = indexOfLeast(route.map(point => straightKm(point, stop)));
  const kept = [{ ...route[end], kmLeft: 0 }];
  let kmLeft = 0;
  for (let at = end - 1; at >= 0; at--) {
    kmLeft += straightKm(route[at], route[at + 1]);
    const { least, most, shareOfLeft } = SPACING_KM;
    const spacing = Math.min(most, Math.max(least, kmLeft * shareOfLeft));
    if (at === 0 || kmLeft - kept.at(-1).kmLeft >= spacing)
      kept.push({ ...route[at], kmLeft });
  }
  // The drawn line cuts corners, so it is stretched to the routed distance.
  const stretch = kmLeft && toStopKm / kmLeft;
  return kept.reverse().map(point => ({
    ...point,
    kmLeft: Number((point.kmLeft * stretch).toFixed(2)),
  }));
}

/** The km east and north from one point to a near one. */
const offsetKm = (from, { lat, lng }) => [
  (lng - from.lng) * Math.cos((from.lat * Math.PI) / 180) * KM_PER_DEGREE,
  (lat - from.lat) * KM_PER_DEGREE,
];

/** The point and heading at which a leg enters its stop's site, or null if it starts there. */
export function approachOf(leg) {
  const at = leg.findLastIndex(({ kmLeft }) => kmLeft >= SITE_KM);
  if (at < 0) return null;
  const [from, to] = leg.slice(at);
  const share = (from.kmLeft - SITE_KM) / (from.kmLeft - to.kmLeft);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    heading: ((Math.atan2(...offsetKm(from, to)) * 180) / Math.PI + 360) % 360,
  };
}

function placeBetween(from, to, position) {
  const [x, y] = offsetKm(from, position);
  const [toX, toY] = offsetKm(from, to);
  const along = (x * toX + y * toY) / (toX ** 2 + toY ** 2) || 0;
  const share = Math.min(1, Math.max(0, along));
  return {
    offKm: Math.hypot(x - share * toX, y - share * toY),
    kmLeft: from.kmLeft + share * (to.kmLeft - from.kmLeft),
  };
}

/** The leg's point nearest to `position`. Where the leg doubles back, it is on the later pass. */
function placeOn(leg, position) {
  const places = leg.map((from, at) =>
    placeBetween(from, leg[at + 1] ?? from, position),
  );
  const { offKm } = places[indexOfLeast(places.map(place => place.offKm))];
  return places.findLast(place => place.offKm <= offKm + SAME_ROAD_KM);
}

/** The road distance left to a watch's stop. With no leg it is the straight line, which is never too long. */
export function kmToStop({ leg, stop, position }) {
  if (!position) return leg ? leg[0].kmLeft : null;
  const straight = straightKm(position, stop);
  if (!leg) return straight;
  const { offKm, kmLeft } = placeOn(leg, position);
  if (offKm <= ON_LEG_KM) return Math.max(straight, kmLeft);
  // Back to the leg, or by other roads that wind no more than it does.
  const winding = leg[0].kmLeft / straightKm(leg[0], stop) || 1;
  const km = Math.min(
    kmLeft + offKm * ROAD_WINDING,
    straight * Math.min(winding, ROAD_WINDING),
  );
  return Math.max(straight, km);
}

/** The estimated road distance between two fixes. */
export function drivenKm(from, to, leg) {
  const straight = straightKm(from, to);
  if (straight <= LONG_GAP_KM) return straight;
  const places = leg ? [placeOn(leg, from), placeOn(leg, to)] : [];
  return leg && places.every(({ offKm }) => offKm <= ON_LEG_KM)
    ? Math.max(straight, places[0].kmLeft - places[1].kmLeft)
    : straight * ROAD_WINDING;
}
