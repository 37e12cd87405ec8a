import { DisjointSets, groupByKey } from '../groups.js';
import { ARC_MASK, EDGE_SIZE, FLAGS, hasArc, SCRAP } from '../layout.js';
import { allLinks } from '../links.js';

/** Roads joined to nothing else are a scrap when shorter in all than both of these; otherwise an island. */
const ISLAND_METRES = 50_000;
const ISLAND_SHARE_OF_LARGEST = 0.1;
/** A network has a core once this many of its vertices can all reach each other. */
const CORE_VERTICES = 200;

/** Tarjan's algorithm without recursion. Gives each vertex's component and each component's size. */
function strongComponents({ tails, heads }, vertexCount) {
  const { start, items } = groupByKey(tails, vertexCount);
  const [order, low, sizes] = [0, 1, 2].map(() => new Int32Array(vertexCount));
  const component = new Int32Array(vertexCount).fill(-1);
  const nextLink = start.slice();
  const [path, open] = [[], []];
  let visited = 0;
  const visit = vertex => {
    order[vertex] = low[vertex] = ++visited;
    path.push(vertex);
    open.push(vertex);
  };
  for (let root = 0; root < vertexCount; root++) {
    if (order[root] === 0) visit(root);
    while (path.length > 0) {
      const vertex = path.at(-1);
      if (nextLink[vertex] < start[vertex + 1]) {
        const head = heads[items[nextLink[vertex]++]];
        if (order[head] === 0) visit(head);
        else if (component[head] < 0)
          low[vertex] = Math.min(low[vertex], order[head]);
        continue;
      }
      path.pop();
      if (path.length > 0)
        low[path.at(-1)] = Math.min(low[path.at(-1)], low[vertex]);
      if (low[vertex] < order[vertex]) continue;
      while (component[vertex] < 0) {
        component[open.pop()] = vertex;
        sizes[vertex]++;
      }
    }
  }
  return { component, sizes };
}

/** Flags the edges that points should not attach to while a usable road is near. Returns how many. */
export function markScraps(network, searchGraph) {
  const { edges, vertexCount } = searchGraph;
  const links = allLinks(searchGraph);
  const islands = new DisjointSets(network.junctionCount);
  for (let edge = 0; edge < network.edgeCount; edge++) {
    islands.join(
      network.startJunction[2 * edge],
      network.endJunction(2 * edge),
    );
  }
  const islandOf = edge => islands.find(network.startJunction[2 * edge]);
  const islandMetres = new Float64Array(network.junctionCount);
  network.metres.forEach(
    (metres, edge) => (islandMetres[islandOf(edge)] += metres),
  );
  const largest = islandMetres.reduce((one, other) => Math.max(one, other));
  const leastMetres = Math.min(
    ISLAND_METRES,
    largest * ISLAND_SHARE_OF_LARGEST,
  );

  // The size of the largest component in which each edge can be driven and come back to.
  const { component, sizes } = strongComponents(links, vertexCount);
  const edgeReach = new Int32Array(network.edgeCount);
  const coreSize = new Int32Array(network.junctionCount);
  links.labels.forEach((label, link) => {
    const own = component[links.tails[link]];
    if (!hasArc(label) || own !== component[links.heads[link]]) return;
    const edge = (label & ARC_MASK) >> 1;
    edgeReach[edge] = Math.max(edgeReach[edge], sizes[own]);
    coreSize[islandOf(edge)] = Math.max(coreSize[islandOf(edge)], sizes[own]);
  });

  let count = 0;
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const island = islandOf(edge);
    const isTrap =
      coreSize[island] >= CORE_VERTICES && edgeReach[edge] < coreSize[island];
    if (isTrap || islandMetres[island] < leastMetres) {
      edges[edge * EDGE_SIZE + FLAGS] |= SCRAP;
      count++;
    }
  }
  return count;
}
