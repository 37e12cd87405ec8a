import { metresOf, secondsOf, WEIGHTINGS } from '../costs.js';
import { allLinks } from '../links.js';
import { HierarchySearch } from './hierarchySearch.js';
import { PlainSearch } from './plainSearch.js';
import { routePath } from './routePath.js';
import { SpotSearch } from './spotSearch.js';

function measureAll(search, root, spots, tally) {
  search.setRoot(root);
  const count = spots.length;
  const figures = new Float64Array(4 * count);
  const [weight, seconds, metres, offExpresswayMetres] = [0, 1, 2, 3].map(at =>
    figures.subarray(at * count, (at + 1) * count),
  );
  const sums = [];
  for (let index = 0; index < count; index++) {
    search.measure(spots[index]);
    const { major, minor } = search;
    const isReached = major !== Infinity;
    weight[index] = secondsOf(major);
    seconds[index] = secondsOf(minor);
    metres[index] = isReached ? metresOf(major) : Infinity;
    offExpresswayMetres[index] = isReached ? metresOf(minor) : Infinity;
    if (tally) sums.push(isReached ? search.sum(spots[index], tally) : null);
  }
  return { weight, seconds, metres, offExpresswayMetres, sums };
}

/**
 * The working memory for searches on one graph; keep one for each thread. For each weighting it remembers the search
 * from the last origin and the one to the last destination, and further questions about those ends carry on from there.
 */
class Query {
  #graph;
  #searches = new Map();

  constructor(graph, createVertexSearch) {
    this.#graph = graph;
    for (const weighting of WEIGHTINGS) {
      const [forward, backward, between] = [false, true, false].map(
        isBackward =>
          new SpotSearch(
            graph,
            createVertexSearch(weighting, isBackward),
            weighting,
            isBackward,
          ),
      );
      this.#searches.set(weighting, { forward, backward, between });
    }
  }

  #searchesFor(weighting) {
    const searches = this.#searches.get(weighting);
    if (!searches)
      throw new RangeError(
        `The weighting must be ${WEIGHTINGS.join(' or ')}, not ${weighting}.`,
      );
    return searches;
  }

  /**
   * `{ weight, seconds, metres, offExpresswayMetres }` from the origin to each spot; Infinity where no road leads.
   * With a Tally, `sums` has its sum along each route, or null.
   */
  from(weighting, origin, spots, tally) {
    return measureAll(
      this.#searchesFor(weighting).forward,
      origin,
      spots,
      tally,
    );
  }

  /** The same from each spot to the destination. */
  to(weighting, destination, spots, tally) {
    return measureAll(
      this.#searchesFor(weighting).backward,
      destination,
      spots,
      tally,
    );
  }

  /** The same from a stop on the way, which leaves the origin's search as it is. */
  between(weighting, from, spots, tally) {
    return measureAll(this.#searchesFor(weighting).between, from, spots, tally);
  }

  /** The best route between two spots with its line, or null where no road leads. */
  route(weighting, from, to) {
    const { forward, backward } = this.#searchesFor(weighting);
    const search =
      forward.root !== from && backward.root === to ? backward : forward;
    return this.#routeBy(search, from, to);
  }

  /** The same from a stop on the way. */
  routeBetween(weighting, from, to) {
    return this.#routeBy(this.#searchesFor(weighting).between, from, to);
  }

  #routeBy(search, from, to) {
    search.setRoot(search.backward ? to : from);
    search.measure(search.backward ? from : to);
    const { major, minor } = search;
    if (major === Infinity) return null;
    const metres = metresOf(major);
    return {
      weight: secondsOf(major),
      seconds: secondsOf(minor),
      metres,
      expresswayMetres: metres - metresOf(minor),
      offExpresswayMetres: metresOf(minor),
      path: routePath(this.#graph, from, to, search.arcs()),
    };
  }
}

export const createQuery = graph =>
  new Query(
    graph,
    (weighting, backward) => new HierarchySearch(graph, weighting, backward),
  );

/** Gives the same figures as `createQuery` by one forward and one backward Dijkstra, with no use of the hierarchy. */
export function createPlainQuery(graph) {
  const links = allLinks(graph);
  return new Query(
    graph,
    (weighting, backward) => new PlainSearch(graph, links, weighting, backward),
  );
}
