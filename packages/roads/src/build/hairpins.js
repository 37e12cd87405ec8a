import { turnAngle } from '../geometry.js';
import {
  AWKWARD_TURN,
  CLASS_MASK,
  isWide,
  LAST_RESORT,
  LINK,
  REST_AREA,
  TERTIARY,
  TRUNK,
  TWO_WAY,
  U_TURN,
} from '../layout.js';

const HAIRPIN_DEGREES = 145;

/** An expressway, a trunk road or one of their ramps. */
const isFast = flags => (flags & CLASS_MASK) <= TRUNK && !(flags & REST_AREA);
const hasNoWayAcross = flags => isFast(flags) || isWide(flags);
const isMainOneWay = flags =>
  (flags & CLASS_MASK) <= TERTIARY && !(flags & TWO_WAY);
const isWatched = flags =>
  hasNoWayAcross(flags) || flags & LINK || isMainOneWay(flags);

/** The kind of a turn at a junction whose `arms` have these flags, or 0 if it is no hairpin that counts. */
function kindOfTurn(network, from, to, arms) {
  const [before, after] = [network.flagsOf(from), network.flagsOf(to)];
  const isAtFastRoad = arms.some(isFast);
  if (to === (from ^ 1)) {
    // Two arms of one road are only a place where the map starts another way, such as a bridge.
    if (arms.length <= 2 && arms.every(hasNoWayAcross)) return LAST_RESORT;
    if (isAtFastRoad && arms.length > 2) return AWKWARD_TURN;
    return hasNoWayAcross(before) ? U_TURN : 0;
  }
  if (arms.length <= 2 || turnAngle(network, from, to) <= HAIRPIN_DEGREES)
    return 0;
  if (isFast(before) && isFast(after)) {
    const isAtFootOfRamps = before & after & LINK && !arms.every(isFast);
    return isAtFootOfRamps ? AWKWARD_TURN : LAST_RESORT;
  }
  if (isAtFastRoad) return AWKWARD_TURN;
  return isWatched(before) || isWatched(after) ? U_TURN : 0;
}

/** `{ from, to, kind }` for each turn that doubles back at a ramp, at a merge, or on a trunk road or a wide one. */
export function listHairpins(network) {
  return network.junctionsOn(isWatched).flatMap(junction => {
    const arms = network.arcsAt(junction).map(arc => network.flagsOf(arc));
    const onward = network.arcsOut(junction);
    return network
      .arcsIn(junction)
      .flatMap(from =>
        onward.map(to => ({
          from,
          to,
          kind: kindOfTurn(network, from, to, arms),
        })),
      )
      .filter(({ kind }) => kind !== 0);
  });
}
