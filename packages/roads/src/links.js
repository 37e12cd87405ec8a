import { EDGE_SIZE, ENTRY, EXIT, FLAGS, isDrivable } from './layout.js';

/**
 * Every link of the search graph, as parallel arrays. An arc that leaves a plain vertex is one link,
 * read from its edge. Where the turn matters, the links are listed in `turnLinks` as tail, head, label.
 */
export function allLinks({ edges, turnLinks, plainVertexCount }) {
  const arcCount = (2 * edges.length) / EDGE_SIZE;
  const [tails, heads, labels] = [0, 1, 2].map(
    () => new Int32Array(arcCount + turnLinks.length / 3),
  );
  let count = 0;
  const add = (tail, head, label) => {
    tails[count] = tail;
    heads[count] = head;
    labels[count++] = label;
  };
  for (let arc = 0; arc < arcCount; arc++) {
    const record = (arc >> 1) * EDGE_SIZE;
    const entry = edges[record + ENTRY + (arc & 1)];
    if (entry < plainVertexCount && isDrivable(edges[record + FLAGS], arc)) {
      add(entry, edges[record + EXIT + (arc & 1)], arc);
    }
  }
  for (let at = 0; at < turnLinks.length; at += 3)
    add(turnLinks[at], turnLinks[at + 1], turnLinks[at + 2]);
  return {
    tails: tails.subarray(0, count),
    heads: heads.subarray(0, count),
    labels: labels.subarray(0, count),
  };
}
