import { METRES_PER_UNIT, narrowingAt, UNITS_PER_DEGREE } from '../geometry.js';
import {
  DECIMETRES,
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  OFF_GROUND,
} from '../layout.js';
import { alongOf, WHOLE_EDGE } from '../spots.js';
import { heightAt } from './grid.js';

const SAMPLE_METRES = 1000;

const groundAt = (heights, lat, lng) =>
  heightAt(heights, lat / UNITS_PER_DEGREE, lng / UNITS_PER_DEGREE);

/** The ground's height some metres along an edge's points. */
function groundOn({ points, pointStart }, heights, edge, metres) {
  let at = 2 * pointStart[edge];
  const lastSegment = 2 * pointStart[edge + 1] - 4;
  const narrowing = narrowingAt(points[at]);
  for (let left = metres / METRES_PER_UNIT; ; at += 2) {
    const north = points[at + 2] - points[at];
    const east = points[at + 3] - points[at + 1];
    const length = Math.sqrt(north * north + (east * narrowing) ** 2);
    if (left < length || at === lastSegment) {
      const share = left < length ? left / length : 1;
      return groundAt(
        heights,
        points[at] + share * north,
        points[at + 1] + share * east,
      );
    }
    left -= length;
  }
}

/** The road's height at a share of a bridge or a tunnel, which runs straight between its ends. */
function levelOn({ points, pointStart }, heights, edge, share) {
  const [first, last] = [pointStart[edge], pointStart[edge + 1] - 1].map(at =>
    groundAt(heights, points[2 * at], points[2 * at + 1]),
  );
  return first + share * (last - first);
}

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
    const edgeM = edges[edge * EDGE_SIZE + DECIMETRES] / 10;
    const skippedM =
      at > 0 ? 0 : edgeM * (against ? 1 - startShare : startShare);
    const endM = at + 1 < arcs.length ? drivenM + edgeM - skippedM : Infinity;
    for (; step <= steps && metres[step] <= endM; step++) {
      const onArcM = metres[step] - drivenM;
      expresswayMetres[step] =
        onExpresswayM + (flags & EXPRESSWAY ? onArcM : 0);
      if (!heights) continue;
      const alongM = against ? edgeM - skippedM - onArcM : skippedM + onArcM;
      if (!(flags & OFF_GROUND))
        heightM[step] = groundOn(graph, heights, edge, alongM);
      else if (step > 0 && step < steps) heightM[step] = NaN;
      else heightM[step] = levelOn(graph, heights, edge, alongM / edgeM || 0);
    }
    if (flags & EXPRESSWAY) onExpresswayM += endM - drivenM;
    drivenM = endM;
  }
  bridgeGaps(heightM);
  return { metres, expresswayMetres, heightM };
}
