// Ordinary turns cost time without a vertex for every way into a junction. One road runs through each junction. To enter or
// leave it by any other arm is to turn, so that arm's edge bears the cost. Only a crossroads of equals needs a second vertex.
import { turnAngle } from '../geometry.js';
import { CLASS_MASK, LINK, MINOR, SERVICE } from '../layout.js';

/** A fork or a merge this slight is no turn. */
const STRAIGHT_DEGREES = 40;
/** Of two pairs of arms, the one whose classes add up to one step less runs through, unless it bends this much more. */
const DEGREES_PER_CLASS = 50;

/** An arm is an arc that starts at the junction, even against a one-way. */
const connects = (network, one, other) =>
  (network.isDrivable(one ^ 1) && network.isDrivable(other)) ||
  (network.isDrivable(other ^ 1) && network.isDrivable(one));

const bend = (network, one, other) => turnAngle(network, one ^ 1, other);

const classOf = (network, arm) => network.flagsOf(arm) & CLASS_MASK;

/** The two arms that most look like one road, or none if no two connect. */
function throughPair(network, arms) {
  const rankOf = arm =>
    classOf(network, arm) + (network.flagsOf(arm) & LINK ? 2 : 0);
  let [best, least] = [[], Infinity];
  arms.forEach((one, at) => {
    for (const other of arms.slice(at + 1)) {
      if (!connects(network, one, other)) continue;
      const score =
        bend(network, one, other) +
        DEGREES_PER_CLASS * (rankOf(one) + rankOf(other));
      if (score < least) [best, least] = [[one, other], score];
    }
  });
  return best;
}

/** A side street gives way to a main road, and a service road to any, so to cross takes them as long as two turns. */
function isEqualCrossing(network, through, across) {
  if (across.length === 0 || bend(network, ...across) > STRAIGHT_DEGREES)
    return false;
  const [throughClass, acrossClass] = [through, across].map(([one, other]) =>
    Math.max(classOf(network, one), classOf(network, other)),
  );
  return (
    acrossClass < MINOR || (acrossClass < SERVICE && throughClass >= MINOR)
  );
}

/**
 * `turning` lists the arms of a junction that are a turn off its through road. `across` has the two of them that
 * make an equal road straight across it, if any do.
 */
export function cornersAt(network, junction) {
  const arms = network.arcsAt(junction);
  if (arms.length < 3) return { turning: [], across: [] };
  const through = throughPair(network, arms);
  const others = arms.filter(arm => !through.includes(arm));
  const isTurning = arm =>
    !through.some(
      other =>
        connects(network, arm, other) &&
        bend(network, arm, other) <= STRAIGHT_DEGREES,
    );
  const turning = others.filter(isTurning);
  const across = throughPair(network, turning);
  return {
    turning,
    across: isEqualCrossing(network, through, across) ? across : [],
  };
}
