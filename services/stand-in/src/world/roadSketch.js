/** Collects nodes and ways in the form of an OSM extract. */
export class RoadSketch {
  nodes = [];
  ways = [];

  node({ lat, lng }) {
    const node = { id: this.nodes.length + 1, lat, lng };
    this.nodes.push(node);
    return node;
  }

  way(nodes, tags) {
    const refs = nodes.map(({ id }) => id);
    this.ways.push({ id: this.ways.length + 1, refs, tags });
  }

  toOsm() {
    return {
      nodes: this.nodes.map(({ id, lat, lng }) => ({ id, lat, lon: lng })),
      ways: this.ways,
      relations: [],
    };
  }
}
