import { turnAngle } from '../geometry.js';
import { EXPRESSWAY, IMPLIED_FLOW, TWO_WAY } from '../layout.js';

const STRAIGHT_DEGREES = 45;

/**
 * Follows a run of untagged motorway straight on in both directions. Gives its arcs, all pointing as `firstArc`
 * does, and how many one-way roads that join it in line flow with them and against them.
 */
function followRun(network, firstArc, seen) {
  const run = { arcs: [firstArc], agreeing: 0, opposing: 0 };
  seen[firstArc >> 1] = 1;
  for (const arc of run.arcs) {
    for (const behind of [0, 1]) {
      for (const onward of network.arcsAt(network.endJunction(arc ^ behind))) {
        const flags = network.flagsOf(onward);
        if (
          !(flags & EXPRESSWAY) ||
          flags & TWO_WAY ||
          turnAngle(network, arc ^ behind, onward) > STRAIGHT_DEGREES
        )
          continue;
        const inLine = onward ^ behind;
        if (!(flags & IMPLIED_FLOW)) {
          run[network.isDrivable(inLine) ? 'agreeing' : 'opposing']++;
        } else if (!seen[inLine >> 1]) {
          seen[inLine >> 1] = 1;
          run.arcs.push(inLine);
        }
      }
    }
  }
  return run;
}

/**
 * A motorway with no `oneway` tag runs in the order of its nodes. Files that were converted from other formats lose
 * that order, and one reversed stretch closes a whole carriageway. So where tagged roads say otherwise, they decide:
 * the stretch is turned round, or is two-way if as much traffic flows each way.
 */
export function alignMotorways(network) {
  const seen = new Uint8Array(network.edgeCount);
  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (seen[edge] || !(network.flags[edge] & IMPLIED_FLOW)) continue;
    const { arcs, agreeing, opposing } = followRun(network, 2 * edge, seen);
    if (agreeing + opposing === 0) continue;
    for (const arc of arcs) {
      if (agreeing === opposing) network.flags[arc >> 1] |= TWO_WAY;
      else if (network.isDrivable(arc) === opposing > agreeing)
        network.reverse(arc >> 1);
    }
  }
}
