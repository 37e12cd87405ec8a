import { METRES_PER_UNIT, narrowingAt, UNITS_PER_DEGREE } from '../geometry.js';
import { DECIMETRES, EDGE_SIZE, FLAGS, OFF_GROUND } from '../layout.js';
import { alongOf, edgeOf, NO_SPOT, WHOLE_EDGE } from '../spots.js';
import { heightAt } from './grid.js';

export const metresOfEdge = ({ edges }, edge) =>
  edges[edge * EDGE_SIZE + DECIMETRES] / 10;

const isOffGround = ({ edges }, edge) =>
  (edges[edge * EDGE_SIZE + FLAGS] & OFF_GROUND) !== 0;

const groundAt = (heights, lat, lng) =>
  heightAt(heights, lat / UNITS_PER_DEGREE, lng / UNITS_PER_DEGREE);

/** The ground's height some metres along an edge's points. */
export function groundOn({ points, pointStart }, heights, edge, metres) {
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

/** Where an arc of a tunnel or a bridge comes to the ground, however many edges on: `{ heightM, metres }` from its end. */
function landingOf(graph, heights, firstArc) {
  const { points, pointStart, edgeIndex } = graph;
  const endOf = arc =>
    2 * (arc & 1 ? pointStart[arc >> 1] : pointStart[(arc >> 1) + 1] - 1);
  const driven = new Set();
  for (
    let arc = firstArc, metres = 0;
    ;
    metres += metresOfEdge(graph, arc >> 1)
  ) {
    driven.add(arc >> 1);
    const [lat, lng] = points.subarray(endOf(arc));
    const startsHere = next =>
      points[endOf(next ^ 1)] === lat && points[endOf(next ^ 1) + 1] === lng;
    const onward = edgeIndex
      .search(lng, lat, lng, lat, edge => !driven.has(edge))
      .flatMap(edge => [2 * edge, 2 * edge + 1])
      .filter(startsHere);
    if (
      onward.length === 0 ||
      !onward.every(next => isOffGround(graph, next >> 1))
    )
      return { heightM: groundAt(heights, lat, lng), metres };
    [arc] = onward;
  }
}

/** The road's height at a spot. A tunnel or a bridge runs straight between its ends. It is 0 for null heights or NO_SPOT. */
export function roadHeightAt(graph, heights, spot) {
  if (!heights || spot === NO_SPOT) return 0;
  const edge = edgeOf(spot);
  const edgeM = metresOfEdge(graph, edge);
  const alongM = (edgeM * alongOf(spot)) / WHOLE_EDGE;
  if (!isOffGround(graph, edge)) return groundOn(graph, heights, edge, alongM);
  const ahead = landingOf(graph, heights, 2 * edge);
  const behind = landingOf(graph, heights, 2 * edge + 1);
  const share =
    (behind.metres + alongM) / (behind.metres + edgeM + ahead.metres) || 0;
  return behind.heightM + share * (ahead.heightM - behind.heightM);
}
