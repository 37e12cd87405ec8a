import { EDGE_SIZE, EXPRESSWAY, FLAGS, OFF_GROUND } from '../layout.js';
import { alongOf, WHOLE_EDGE } from '../spots.js';
import { groundOn, metresOfEdge, roadHeightAt } from './roadHeight.js';

const SAMPLE_METRES = 1000;

/** Draws a straight line through each run of NaN. */
function bridgeGaps(heightM) {
  for (let known = 0, at = 1; at < heightM.length; at++) {
    if (Number.isNaN(heightM[at])) continue;
    const rise = (heightM[at] - heightM[known]) / (at - known);
    for (let gap = known + 1; gap < at; gap++)
      heightM[gap] = heightM[gap - 1] + rise;
    known = at;
  }
}

/**
 * `{ metres, expresswayMetres, heightM }` at even steps of about a km along a route, both ends included. The first two
 * are counted from its start. `heightM` is the road's, so it runs straight through tunnels and over bridges.
 */
export function profileOf(graph, heights, route) {
  const { edges } = graph;
  const { arcs } = route;
  const steps = Math.max(1, Math.round(route.metres / SAMPLE_METRES));
  const figures = new Float64Array(3 * (steps + 1));
  const [metres, expresswayMetres, heightM] = [0, 1, 2].map(at =>
    figures.subarray(at * (steps + 1), (at + 1) * (steps + 1)),
  );
  for (let step = 1; step < steps; step++)
    metres[step] = (route.metres * step) / steps;
  metres[steps] = route.metres;

  const startShare = alongOf(route.from) / WHOLE_EDGE;
  let step = 0;
  let drivenM = 0;
  let onExpresswayM = 0;
  for (let at = 0; at < arcs.length; at++) {
    const edge = arcs[at] >> 1;
    const against = arcs[at] & 1;
    const flags = edges[edge * EDGE_SIZE + FLAGS];
    const edgeM = metresOfEdge(graph, edge);
    const skippedM =
      at > 0 ? 0 : edgeM * (against ? 1 - startShare : startShare);
    const endM = at + 1 < arcs.length ? drivenM + edgeM - skippedM : Infinity;
    for (; step <= steps && metres[step] <= endM; step++) {
      const onArcM = metres[step] - drivenM;
      expresswayMetres[step] =
        onExpresswayM + (flags & EXPRESSWAY ? onArcM : 0);
      if (!heights) continue;
      const alongM = against ? edgeM - skippedM - onArcM : skippedM + onArcM;
      heightM[step] =
        flags & OFF_GROUND ? NaN : groundOn(graph, heights, edge, alongM);
    }
    if (flags & EXPRESSWAY) onExpresswayM += endM - drivenM;
    drivenM = endM;
  }
  heightM[0] = roadHeightAt(graph, heights, route.from);
  heightM[steps] = roadHeightAt(graph, heights, route.to);
  bridgeGaps(heightM);
  return { metres, expresswayMetres, heightM };
}
