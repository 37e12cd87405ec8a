import { emptyBox, extendBox, turnAngle } from '../geometry.js';
import { CLASS_MASK, LINK, MINOR } from '../layout.js';

const STRAIGHT_DEGREES = 60;

/**
 * Joins edges of one kind end to end, by the straightest way on that turns at most `mostDegrees`, and yields the arcs
 * of each line. An edge whose `kindOf` is negative is left out.
 */
export function* joinEdges(network, kindOf, mostDegrees) {
  const taken = new Uint8Array(network.edgeCount);

  const continuation = firstArc => {
    const kind = kindOf(firstArc >> 1);
    const arcs = [];
    for (let arc = firstArc; ;) {
      const [straightest] = network
        .arcsAt(network.endJunction(arc))
        .filter(next => !taken[next >> 1] && kindOf(next >> 1) === kind)
        .map(next => ({ next, angle: turnAngle(network, arc, next) }))
        .sort((one, other) => one.angle - other.angle);
      if (!straightest || straightest.angle > mostDegrees) return arcs;
      arc = straightest.next;
      taken[arc >> 1] = 1;
      arcs.push(arc);
    }
  };

  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (taken[edge] || kindOf(edge) < 0) continue;
    taken[edge] = 1;
    const behind = continuation(2 * edge + 1)
      .map(arc => arc ^ 1)
      .reverse();
    yield [...behind, 2 * edge, ...continuation(2 * edge)];
  }
}

/**
 * Joins the main roads' edges end to end into strokes, so that a map of the country draws thousands of
 * lines and not a million. Stroke s is `strokeArcs` from `strokeStart[s]`, inside the four numbers at `strokeBoxes[4 * s]`.
 */
export function buildStrokes(network) {
  const kindOf = edge => {
    const kind = network.flags[edge] & (CLASS_MASK | LINK);
    return kind < MINOR ? kind : -1;
  };
  const [strokeArcs, strokeStart, strokeBoxes] = [[], [0], []];
  for (const arcs of joinEdges(network, kindOf, STRAIGHT_DEGREES)) {
    const box = emptyBox();
    for (const arc of arcs) {
      strokeArcs.push(arc);
      extendBox(box, network, arc >> 1);
    }
    strokeStart.push(strokeArcs.length);
    strokeBoxes.push(...box);
  }
  return {
    strokeArcs: new Int32Array(strokeArcs),
    strokeStart: new Int32Array(strokeStart),
    strokeBoxes: new Int32Array(strokeBoxes),
  };
}
