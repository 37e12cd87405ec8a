import { metresOf, secondsOf, WEIGHTINGS } from '../costs.js';
import { allLinks } from '../links.js';
import { HierarchySearch } from './hierarchySearch.js';
import { PlainSearch } from './plainSearch.js';
import { routePath } from './routePath.js';
import { SpotSearch } from './spotSearch.js';

const SEARCH_OF = { from: 'forward', to: 'backward', between: 'between' };

function measureAll(search, root, spots) {
  search.setRoot(root);
  const [weight, seconds, metres, offExpresswayMetres] = [0, 1, 2, 3].map(
    () => new Float64Array(spots.length),
  );
  for (let index = 0; index < spots.length; index++) {
    search.measure(spots[index]);
    const { major, minor } = search;
    weight[index] = secondsOf(major);
    seconds[index] = secondsOf(minor);
    metres[index] = major === Infinity ? Infinity : metresOf(major);
    offExpresswayMetres[index] =
      major === Infinity ? Infinity : metresOf(minor);
  }
  return { weight, seconds, metres, offExpresswayMetres };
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

  /** `{ weight, seconds, metres, offExpresswayMetres }` from the origin to each spot; Infinity where no road leads. */
  from(weighting, origin, spots) {
    return measureAll(this.#searchesFor(weighting).forward, origin, spots);
  }

  /** The same from each spot to the destination. */
  to(weighting, destination, spots) {
    return measureAll(
      this.#searchesFor(weighting).backward,
      destination,
      spots,
    );
  }

  /** The same from a stop on the way, which leaves the origin's search as it is. */
  between(weighting, from, spots) {
    return measureAll(this.#searchesFor(weighting).between, from, spots);
  }

  /** A Tally's sum along the routes that `from`, `to` or `between` measures, for each spot; null where no road leads. */
  sum(measure, weighting, root, spots, tally) {
    const search = this.#searchesFor(weighting)[SEARCH_OF[measure]];
    search.setRoot(root);
    const sums = new Array(spots.length);
    for (let index = 0; index < spots.length; index++)
      sums[index] = search.sum(spots[index], tally);
    return sums;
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
      path: routePath(this.#graph, from, to, search.arcs(), metres),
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
