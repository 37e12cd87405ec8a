import { hasArc } from './layout.js';
import { WEIGHTING_BY_NAME, WEIGHTINGS } from './weightings.js';

// A hierarchy lists, for each vertex, its links with higher vertices, in three runs: those that only lead up,
// those that are the same both ways, and those that only lead down to it. `runs[3 * vertex]` and the three numbers
// after it bound them. Most roads are two-way, so sharing the middle run nearly halves the size.
// It has its own numbers for the vertices, `ids[vertex]`, which keep those searched together close in memory.

/** A link is three doubles: major, minor, and then two Int32 in the room of the third. */
export const LINK_DOUBLES = 3;
export const LINK_INTS = 6;
/** Among the link's Int32: the higher vertex. */
export const OTHER = 4;
/** Among the link's Int32: the vertex that a shortcut skips, or `~label`. In the middle run, the label is the upward one. */
export const VIA = 5;

/** The `via` of the same link driven the other way. */
export const oppositeVia = via => (via >= 0 || !hasArc(~via) ? via : via ^ 1);

export const intsOf = links =>
  new Int32Array(links.buffer, links.byteOffset, 2 * links.length);

/** `{ weighting, ids, runs, links, ints }` under every weighting's name, from a graph's sections. */
export function hierarchiesOf(sections, builtFor) {
  const open = name => ({
    weighting: WEIGHTING_BY_NAME[name],
    ids: sections[`${name}.ids`],
    runs: sections[`${name}.runs`],
    links: sections[`${name}.links`],
    ints: intsOf(sections[`${name}.links`]),
  });
  return new Map(
    WEIGHTINGS.map(name => [
      name,
      open(builtFor.includes(name) ? name : 'fastest'),
    ]),
  );
}

/** The link with `other` in two runs that follow each other, or -1. */
export function findLink({ runs, ints }, run, other) {
  for (let link = runs[run], end = runs[run + 2]; link < end; link++) {
    if (ints[link * LINK_INTS + OTHER] === other) return link;
  }
  return -1;
}
