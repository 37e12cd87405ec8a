export const DOUBLE_TAP_MS = 400;
/** How far apart, in dp, two taps of one thumb can land. */
export const DOUBLE_TAP_DP = 24;

export const isSameSpot = (a, b) =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= DOUBLE_TAP_DP;

/**
 * Whether `tap` is the second of a double tap whose first has put something else under the thumb.
 * Each is `{ pageX, pageY, at, target, screen }`. `at` is the touch's own time, which a slow render does not move.
 */
export const isStrayTap = (tap, first) =>
  Boolean(first) &&
  tap.at - first.at < DOUBLE_TAP_MS &&
  isSameSpot(tap, first) &&
  (tap.target !== first.target || tap.screen !== first.screen);
