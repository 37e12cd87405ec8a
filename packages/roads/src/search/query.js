import { metresOf, secondsOf } from '../costs.js';
import { allLinks } from '../links.js';
import { WEIGHTINGS } from '../weightings.js';
import { HierarchySearch } from './hierarchySearch.js';
import { PlainSearch } from './plainSearch.js';
import { routePath } from '../routes/routePath.js';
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
  #createVertexSearch;
  /** Each is made when it is first asked for. */
  #searches = {
    forward: new Map(),
    backward: new Map(),
    fromStop: new Map(),
    toStop: new Map(),
  };

  constructor(graph, createVertexSearch) {
    this.#graph = graph;
    this.#createVertexSearch = createVertexSearch;
  }

  #search(role, name) {
    const searches = this.#searches[role];
    if (searches.has(name)) return searches.get(name);
    const hierarchy = this.#graph.hierarchies.get(name);
    if (!hierarchy)
      throw new RangeError(
        `The weighting must be one of ${WEIGHTINGS.join(', ')}, not ${name}.`,
      );
    const backward = role === 'backward' || role === 'toStop';
    const search = new SpotSearch(
      this.#graph,
      this.#createVertexSearch(hierarchy, backward),
      hierarchy.weighting,
      backward,
    );
    searches.set(name, search);
    return search;
  }

  /** The role whose search already has a root, or else the spare one. */
  #roleFor(role, spare, weighting, root) {
    return this.#searches[role].get(weighting)?.root === root ? role : spare;
  }

  /**
   * `{ weight, seconds, metres, offExpresswayMetres }` from the origin to each spot; Infinity where no road leads.
   * With a Tally, `sums` has its sum along each route, or null.
   */
  from(weighting, origin, spots, tally) {
    return measureAll(this.#search('forward', weighting), origin, spots, tally);
  }

  /** The same from each spot to the destination. */
  to(weighting, destination, spots, tally) {
    return measureAll(
      this.#search('backward', weighting),
      destination,
      spots,
      tally,
    );
  }

  /** The same from a stop on the way, which leaves the origin's search as it is. */
  between(weighting, from, spots, tally) {
    const role = this.#roleFor('forward', 'fromStop', weighting, from);
    return measureAll(this.#search(role, weighting), from, spots, tally);
  }

  /** The same from each spot to a stop on the way, which leaves the destination's search as it is. */
  toStop(weighting, to, spots, tally) {
    const role = this.#roleFor('backward', 'toStop', weighting, to);
    return measureAll(this.#search(role, weighting), to, spots, tally);
  }

  /** The best route between two spots with its line, or null where no road leads. */
  route(weighting, from, to) {
    const other = this.#roleFor('backward', 'forward', weighting, to);
    const role = this.#roleFor('forward', other, weighting, from);
    return this.#routeBy(role, weighting, from, to);
  }

  /** The same from a stop on the way. */
  routeBetween(weighting, from, to) {
    const role = this.#roleFor('forward', 'fromStop', weighting, from);
    return this.#routeBy(role, weighting, from, to);
  }

  #routeBy(role, weighting, from, to) {
    const search = this.#search(role, weighting);
    search.setRoot(search.backward ? to : from);
    search.measure(search.backward ? from : to);
    const { major, minor } = search;
    if (major === Infinity) return null;
    const metres = metresOf(major);
    const graph = this.#graph;
    const arcs = search.arcs();
    let path;
    return {
      weighting,
      from,
      to,
      weight: secondsOf(major),
      seconds: secondsOf(minor),
      metres,
      expresswayMetres: metres - metresOf(minor),
      offExpresswayMetres: metresOf(minor),
      /** The first and the last are driven only in part. */
      arcs,
      get path() {
        return (path ??= routePath(graph, from, to, arcs));
      },
    };
  }
}

export const createQuery = graph =>
  new Query(
    graph,
    (hierarchy, backward) => new HierarchySearch(graph, hierarchy, backward),
  );

/** Gives the same figures as `createQuery` by one forward and one backward Dijkstra, with no use of the hierarchy. */
export function createPlainQuery(graph) {
  const links = allLinks(graph);
  return new Query(
    graph,
    ({ weighting }, backward) =>
      new PlainSearch(graph, links, weighting, backward),
  );
}
