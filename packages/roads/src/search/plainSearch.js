import FlatQueue from 'flatqueue';
import { isCheaper, linkCosts } from '../costs.js';
import { groupByKey } from '../groups.js';

/** Dijkstra's algorithm, run only as far as the vertices asked for. It is the oracle for HierarchySearch. */
export class PlainSearch {
  constructor(graph, links, weighting, backward) {
    const { start, items } = groupByKey(
      backward ? links.heads : links.tails,
      graph.vertexCount,
    );
    const far = backward ? links.tails : links.heads;
    this.backward = backward;
    this.start = start;
    this.far = items.map(link => far[link]);
    this.labels = items.map(link => links.labels[link]);
    this.costs = linkCosts(graph.edges, this.labels, weighting);
    this.major = new Float64Array(graph.vertexCount);
    this.minor = new Float64Array(graph.vertexCount);
    /** The vertex that the best link comes from, or `~index` at a seed. */
    this.parent = new Int32Array(graph.vertexCount);
    this.parentLabel = new Int32Array(graph.vertexCount);
    this.queue = new FlatQueue();
  }

  reset(seeds) {
    this.major.fill(Infinity);
    this.queue.clear();
    seeds.forEach(({ vertex, major, minor }, index) =>
      this.#offer(vertex, major, minor, ~index, 0),
    );
  }

  #offer(vertex, major, minor, parent, label) {
    if (!isCheaper(major, minor, this.major[vertex], this.minor[vertex]))
      return;
    if (major < this.major[vertex]) this.queue.push(vertex, major);
    this.major[vertex] = major;
    this.minor[vertex] = minor;
    this.parent[vertex] = parent;
    this.parentLabel[vertex] = label;
  }

  settle(target) {
    const { queue, major, minor, start, far, labels, costs } = this;
    while (queue.length > 0 && queue.peekValue() < major[target]) {
      const cost = queue.peekValue();
      const vertex = queue.pop();
      if (cost > major[vertex]) continue;
      for (let link = start[vertex]; link < start[vertex + 1]; link++) {
        const total = cost + costs.major[link];
        if (total <= major[far[link]])
          this.#offer(
            far[link],
            total,
            minor[vertex] + costs.minor[link],
            vertex,
            labels[link],
          );
      }
    }
    return target;
  }

  trace(vertex, labels) {
    for (; this.parent[vertex] >= 0; vertex = this.parent[vertex])
      labels.push(this.parentLabel[vertex]);
    return ~this.parent[vertex];
  }

  sumTo(vertex, tally, seedSums) {
    const labels = [];
    const seed = this.trace(vertex, labels);
    return labels.reduceRight(
      (sum, label) => tally.extend(sum, tally.ofLabel(label), this.backward),
      seedSums[seed],
    );
  }
}
