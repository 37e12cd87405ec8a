export const NAVIGATION_APPS = ['naver', 'kakao', 'tmap', 'apple'];

export const ANDROID_PACKAGES = {
  naver: 'com.nhn.android.nmap',
  kakao: 'net.daum.android.map',
  tmap: 'com.skt.tmap.ku',
};

const VIA_POINTS = 5;

// The apps that show a via point's name are in Korean: "a point to drive through".
const SHAPE_POINT_NAME = '통과 지점';

const pair = ({ lat, lng }) => `${lat},${lng}`;

const query = entries =>
  entries.map(([key, value]) => `${key}=${value}`).join('&');

// The other app shows the name on arrival, when the address leads the last stretch from an estimate.
const labelOf = ({ name = SHAPE_POINT_NAME, address, approximate }) =>
  approximate && !address.includes(name) ? `${name} (${address})` : name;

const named = (place, [nameKey, latKey, lngKey]) => [
  [latKey, place.lat],
  [lngKey, place.lng],
  [nameKey, encodeURIComponent(labelOf(place))],
];

// Naver refuses a link that does not name its caller.
const naverLink = ({ via, goal, appId }) =>
  `nmap://route/car?${query([
    ...named(goal, ['dname', 'dlat', 'dlng']),
    ...via.flatMap((stop, index) =>
      named(
        stop,
        ['name', 'lat', 'lng'].map(key => `v${index + 1}${key}`),
      ),
    ),
    ['appname', appId],
  ])}`;

const kakaoLink = ({ origin, via, goal }) =>
  `kakaomap://route?${query([
    ...(origin ? [['sp', pair(origin)]] : []),
    ...via.map((stop, index) => [`vp${index ? index + 1 : ''}`, pair(stop)]),
    ['ep', pair(goal)],
    ['by', 'car'],
  ])}`;

// TMAP documents no link. Android and iOS are known to read different keys, so both are sent.
const tmapLink = ({ goal }) =>
  `tmap://route?${query([
    ...named(goal, ['goalname', 'goaly', 'goalx']),
    ...named(goal, ['rGoName', 'rGoY', 'rGoX']),
  ])}`;

const appleLink = ({ via, goal }) =>
  `https://maps.apple.com/directions?${query([
    ['destination', pair(goal)],
    ...via.map(stop => ['waypoint', pair(stop)]),
    ['mode', 'driving'],
  ])}`;

const oldAppleLink = ({ goal }) =>
  `https://maps.apple.com/?daddr=${pair(goal)}&dirflg=d`;

function searchLink(app, { name, address }, appId) {
  // Twin rest areas share an expressway's address, and only the name has the direction.
  const text = encodeURIComponent(
    /(?<!도시)고속(도로|국도)/.test(address)
      ? name
      : address.replace(/\s*\(.*/, ''),
  );
  return {
    naver: `nmap://search?query=${text}&appname=${appId}`,
    kakao: `kakaomap://search?q=${text}`,
    tmap: `tmap://search?name=${text}`,
    apple: `https://maps.apple.com/?q=${text}`,
  }[app];
}

function hasAppleWaypoints(osVersion) {
  const [major, minor = 0] = String(osVersion).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

function linkFormat(app, osVersion) {
  if (app === 'naver') return { write: naverLink, viaPoints: VIA_POINTS };
  if (app === 'kakao') return { write: kakaoLink, viaPoints: VIA_POINTS };
  if (app === 'tmap') return { write: tmapLink, viaPoints: 0 };
  return hasAppleWaypoints(osVersion)
    ? { write: appleLink, viaPoints: VIA_POINTS }
    : { write: oldAppleLink, viaPoints: 0 };
}

/** The next place that the driver is going to. A shape point is only driven through. */
export const nextPlaceOf = ({ stops = [], destination }) =>
  stops.find(({ isShaping }) => !isShaping) ?? destination;

/** As much of a trip as `viaPoints` can hold. Stops come first, and the nearest shape points take the room that is left. */
function placesWithin({ stops = [], destination }, viaPoints) {
  const all = [...stops, destination];
  const calls = all
    .filter(({ isShaping }) => !isShaping)
    .slice(0, viaPoints + 1);
  const reached = all.slice(0, all.lastIndexOf(calls.at(-1)) + 1);
  const dropped = reached
    .filter(({ isShaping }) => isShaping)
    .slice(viaPoints + 1 - calls.length);
  return {
    places: reached.filter(place => !dropped.includes(place)),
    keepsRoads: dropped.length === 0,
  };
}

/**
 * The link that opens `app` on a trip, the place where its guidance ends, and whether it holds the app to the
 * planned roads. A link with too few via points ends at a stop instead of skipping it. Where the next
 * place's position is an estimate, `searchUrl` looks up its address; where it has none, `url` does.
 */
export function navigationLink(app, trip, { osVersion, appId } = {}) {
  const { write, viaPoints } = linkFormat(app, osVersion);
  const next = nextPlaceOf(trip);
  if (next.lat === null)
    return { url: searchLink(app, next, appId), goal: next, keepsRoads: true };
  const { places, keepsRoads } = placesWithin(trip, viaPoints);
  const goal = places.at(-1);
  return {
    url: write({ origin: trip.origin, via: places.slice(0, -1), goal, appId }),
    goal,
    keepsRoads,
    ...(next.approximate && { searchUrl: searchLink(app, next, appId) }),
  };
}
