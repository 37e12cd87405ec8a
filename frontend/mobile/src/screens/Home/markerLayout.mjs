// Keeps markers off each other, since a price that is partly covered reads as another price.

export const TILE_DP = 256;

// A marker's box around its position, in dp: a pin stands above it, at the largest text size.
const PIN = { halfWidth: 40, top: -34, bottom: 0 };
const BUBBLE = { halfWidth: 22, top: -22, bottom: 22 };
/** How far a marker may go to join another, to leave the featured one its room. */
const REACH_DP = 110;

/** Web Mercator, as shares of the world's width. */
const project = ({ lat, lng }) => ({
  x: lng / 360,
  y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

function placed(marker, zoom) {
  const { x, y } = project(marker);
  const worldDp = TILE_DP * 2 ** zoom;
  return {
    marker,
    x: x * worldDp,
    y: y * worldDp,
    box: marker.station ? PIN : BUBBLE,
  };
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < a.box.halfWidth + b.box.halfWidth &&
  a.y + a.box.top < b.y + b.box.bottom &&
  b.y + b.box.top < a.y + a.box.bottom;

const dpBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** One cluster of both, at `share` of the way from `a` to `b`. */
const joined = (a, b, share) => ({
  key: `${a.key}+${b.key}`,
  parts: [...a.parts, ...b.parts],
  count: a.count + b.count,
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

/** The markers at this zoom, with those that would overlap joined into clusters. A featured one comes last. */
export function separate(markers, zoom) {
  const waiting = markers.map(marker => placed(marker, zoom));
  const settled = new Set();
  while (waiting.length > 0) {
    const next = waiting.pop();
    const inTheWay = [...settled].find(other => overlap(next, other));
    if (!inTheWay) {
      settled.add(next);
      continue;
    }
    const [neighbour] = inTheWay.marker.isFeatured
      ? [...settled, ...waiting]
          .filter(
            other => other !== inTheWay && dpBetween(next, other) < REACH_DP,
          )
          .sort((a, b) => dpBetween(next, a) - dpBetween(next, b))
      : [];
    const host = neighbour ?? inTheWay;
    if (!settled.delete(host)) waiting.splice(waiting.indexOf(host), 1);
    const share = neighbour
      ? 0
      : next.marker.count / (next.marker.count + host.marker.count);
    waiting.push(placed(joined(host.marker, next.marker, share), zoom));
  }
  return [...settled].map(({ marker }) => marker);
}

/** The zoom at which the outermost of these stations are a pin's width apart. */
export function zoomThatParts(stations) {
  const points = stations.map(project);
  const spread = axis =>
    points.reduce((most, point) => Math.max(most, point[axis]), -Infinity) -
    points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
  const width = Math.max(spread('x'), spread('y'));
  return Math.ceil(Math.log2((2 * PIN.halfWidth) / (TILE_DP * width)));
}
