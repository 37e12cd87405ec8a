import { KM_PER_DEGREE } from '#rules';

// Distances on a map that is flat around one place, which is right to a metre in 5 km.

export const M_PER_DEGREE = 1000 * KM_PER_DEGREE;

/** The metres in a degree of longitude. */
export const eastScaleAt = lat =>
  M_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const lengthOf = (north, east) => Math.sqrt(north * north + east * east);

/** Whether a place is within `metres` of a path, to the whole metre. */
export function isNearPath(path, lat, lng, metres) {
  const limitM = metres + 0.5;
  const eastScale = eastScaleAt(lat);
  let north = (path.lat[0] - lat) * M_PER_DEGREE;
  for (let at = 1; at < path.lat.length; at++) {
    const fromNorth = north;
    north = (path.lat[at] - lat) * M_PER_DEGREE;
    if (
      fromNorth > limitM ? north > limitM : Math.max(fromNorth, north) < -limitM
    )
      continue;
    const fromEast = (path.lng[at - 1] - lng) * eastScale;
    const up = north - fromNorth;
    const across = (path.lng[at] - lng) * eastScale - fromEast;
    const ahead = -(fromNorth * up + fromEast * across);
    const share =
      ahead > 0 ? Math.min(1, ahead / (up * up + across * across)) : 0;
    if (lengthOf(fromNorth + share * up, fromEast + share * across) <= limitM)
      return true;
  }
  return false;
}
