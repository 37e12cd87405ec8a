import { DECIMETRES, EDGE_SIZE } from '../layout.js';
import { alongOf, stepsBefore, WHOLE_EDGE } from '../spots.js';

/** How much of its arc `at` a route drives. That is all of it, but for the first and the last. */
export function drivenMetres({ edges }, { arcs, from, to }, at) {
  const arc = arcs[at];
  const start = at === 0 ? stepsBefore(alongOf(from), arc & 1) : 0;
  const end =
    at === arcs.length - 1 ? stepsBefore(alongOf(to), arc & 1) : WHOLE_EDGE;
  const metres = edges[(arc >> 1) * EDGE_SIZE + DECIMETRES] / 10;
  return (metres * (end - start)) / WHOLE_EDGE;
}
