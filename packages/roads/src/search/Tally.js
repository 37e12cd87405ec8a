import { metresOf, secondsOf } from '../costs.js';
import {
  findLink,
  LINK_DOUBLES,
  LINK_INTS,
  oppositeVia,
  OTHER,
  VIA,
} from '../hierarchyLayout.js';
import {
  ARC_MASK,
  CENTISECONDS,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  EXPRESSWAY,
  FLAGS,
  hasArc,
  NO_VERTEX,
} from '../layout.js';
import { WHOLE_EDGE } from '../spots.js';

/** The ends of every link that drives one of a Set of edges. */
function verticesOn({ edges, turnLinks, vertexCount }, listed) {
  const vertices = [...listed].flatMap(edge =>
    [ENTRY, ENTRY + 1, EXIT, EXIT + 1].map(
      field => edges[edge * EDGE_SIZE + field],
    ),
  );
  for (let at = 0; at < turnLinks.length; at += 3) {
    if (listed.has((turnLinks[at + 2] & ARC_MASK) >> 1))
      vertices.push(turnLinks[at], turnLinks[at + 1]);
  }
  return vertices.filter(
    vertex => vertex !== NO_VERTEX && vertex < vertexCount,
  );
}

/** The sums of one hierarchy's links. A shortcut is unpacked once, and one that holds only plain streets never. */
class LinkSums {
  #tally;
  #hierarchy;
  /** 1 for each vertex above a listed street. Only a link between two of them can hold that street. */
  #aboveListed;
  #shortcuts = new Map();

  constructor(tally, { ids, runs, links, ints }, listedVertices) {
    this.#tally = tally;
    this.#hierarchy = { runs, links, ints };
    this.#aboveListed = new Uint8Array(ids.length);
    const open = listedVertices.map(vertex => ids[vertex]);
    while (open.length > 0) {
      const vertex = open.pop();
      if (this.#aboveListed[vertex]) continue;
      this.#aboveListed[vertex] = 1;
      for (let link = runs[3 * vertex]; link < runs[3 * vertex + 3]; link++)
        open.push(ints[link * LINK_INTS + OTHER]);
    }
  }

  #isPlainStreet(tail, head, major, minor) {
    const metres = metresOf(major);
    return (
      metres > 0 &&
      metres === metresOf(minor) &&
      !(this.#aboveListed[tail] && this.#aboveListed[head])
    );
  }

  /** The sum of the link from `tail` to `head`, whose cost is known. */
  sumOf(tail, head, major, minor) {
    return this.#isPlainStreet(tail, head, major, minor)
      ? this.#tally.street(secondsOf(minor))
      : this.#unpack(tail, head);
  }

  #unpack(tail, head) {
    const hierarchy = this.#hierarchy;
    const up = findLink(hierarchy, 3 * tail, head);
    const link = up >= 0 ? up : findLink(hierarchy, 3 * head + 1, tail);
    const via = hierarchy.ints[link * LINK_INTS + VIA];
    if (via < 0) {
      const isOpposite = up < 0 && link < hierarchy.runs[3 * head + 2];
      return this.#tally.ofLabel(~(isOpposite ? oppositeVia(via) : via));
    }
    const { links } = hierarchy;
    const at = link * LINK_DOUBLES;
    if (this.#isPlainStreet(tail, head, links[at], links[at + 1]))
      return this.#tally.street(secondsOf(links[at + 1]));
    const key = up >= 0 ? link : ~link;
    let sum = this.#shortcuts.get(key);
    if (!sum) {
      sum = this.#tally.join(this.#unpack(tail, via), this.#unpack(via, head));
      this.#shortcuts.set(key, sum);
    }
    return sum;
  }
}

/**
 * Adds something up along routes, such as tolls, without drawing them. Keep one for as long as its rule holds:
 * it remembers the sums of the shortcuts.
 *
 * A sum is any object. `join(before, after)` must be associative, with `nothing` as its identity.
 * `ofEdge(edge, from, to, direction, seconds)` gives the sum between two shares of an edge's length, the lesser first,
 * driven along its points (0) or against them (1) in that time. It is asked only of the expressways and `listedEdges`.
 * Any run of other edges sums to `street(seconds)`.
 */
export class Tally {
  #graph;
  #ofEdge;
  #listedStreets;
  #linkSums = new Map();

  constructor(graph, { nothing, street, join, ofEdge, listedEdges }) {
    this.#graph = graph;
    this.#ofEdge = ofEdge;
    this.#listedStreets = new Set(
      listedEdges.filter(edge => !this.#isOnExpressway(edge)),
    );
    Object.assign(this, { nothing, street, join });
  }

  /** A sum with one more stretch at the end that is further from the search's root. */
  extend(sum, further, backward) {
    return backward ? this.join(further, sum) : this.join(sum, further);
  }

  /** To stand on a street, even at its junction with a ramp, is to be off the expressway. */
  ofPart(arc, fromStep, toStep) {
    const edge = arc >> 1;
    const isListed =
      this.#isOnExpressway(edge) || this.#listedStreets.has(edge);
    const seconds =
      (this.#graph.edges[edge * EDGE_SIZE + CENTISECONDS + (arc & 1)] / 100) *
      ((toStep - fromStep) / WHOLE_EDGE);
    if (!isListed) return this.street(seconds);
    return fromStep === toStep
      ? this.nothing
      : this.#ofEdge(
          edge,
          fromStep / WHOLE_EDGE,
          toStep / WHOLE_EDGE,
          arc & 1,
          seconds,
        );
  }

  #isOnExpressway(edge) {
    return this.#graph.edges[edge * EDGE_SIZE + FLAGS] & EXPRESSWAY;
  }

  ofLabel(label) {
    return hasArc(label)
      ? this.ofPart(label & ARC_MASK, 0, WHOLE_EDGE)
      : this.nothing;
  }

  linksOf(hierarchy) {
    if (!this.#linkSums.has(hierarchy.links)) {
      const listed = verticesOn(this.#graph, this.#listedStreets);
      this.#linkSums.set(
        hierarchy.links,
        new LinkSums(this, hierarchy, listed),
      );
    }
    return this.#linkSums.get(hierarchy.links);
  }
}
