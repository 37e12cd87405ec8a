import { emptyBox, extendBox, turnAngle } from '../geometry.js';
import { CLASS_MASK, LINK, MINOR } from '../layout.js';

const STRAIGHT_DEGREES = 60;

/**
 * Joins the main roads' edges end to end into strokes, so that a map of the country draws thousands of
 * lines and not a million. Stroke s is `strokeArcs` from `strokeStart[s]`, inside the four numbers at `strokeBoxes[4 * s]`.
 */
export function buildStrokes(network) {
  const kindOf = arc => network.flagsOf(arc) & (CLASS_MASK | LINK);
  const taken = new Uint8Array(network.edgeCount);

  const continuation = firstArc => {
    const arcs = [];
    for (let arc = firstArc; ;) {
      const [straightest] = network
        .arcsAt(network.endJunction(arc))
        .filter(next => !taken[next >> 1] && kindOf(next) === kindOf(firstArc))
        .map(next => ({ next, angle: turnAngle(network, arc, next) }))
        .sort((one, other) => one.angle - other.angle);
      if (!straightest || straightest.angle > STRAIGHT_DEGREES) return arcs;
      arc = straightest.next;
      taken[arc >> 1] = 1;
      arcs.push(arc);
    }
  };

  const [strokeArcs, strokeStart, strokeBoxes] = [[], [0], []];
  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (taken[edge] || kindOf(2 * edge) >= MINOR) continue;
    taken[edge] = 1;
    const behind = continuation(2 * edge + 1)
      .map(arc => arc ^ 1)
      .reverse();
    const box = emptyBox();
    for (const arc of [...behind, 2 * edge, ...continuation(2 * edge)]) {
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
