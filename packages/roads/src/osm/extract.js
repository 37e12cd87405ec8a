import { toUnits } from '../geometry.js';
import {
  carRoad,
  isTollBooth,
  nodePassage,
  restrictionKind,
} from './carRules.js';
import { namedPlace, nameOf, streetAddress } from './placeRules.js';

/** A place drawn as an outline is put at the mean of about this many of its nodes. */
const OUTLINE_SAMPLES = 8;
/** Two opposite corners place a building, and an extract has millions of them. */
const BUILDING_SAMPLES = 2;
const NOT_FOUND = 0x7fffffff;

/**
 * What the graph needs of OSM data. Add the ways and relations, call `listNodes`, then add the nodes:
 * only those in use are kept, and they are a small share of an ordinary extract.
 */
export class Extract {
  /** `{ id, name, ref, first, end }` and the fields of `carRoad`. Its nodes are `wayNodes[first]` to `wayNodes[end - 1]`. */
  roads = [];
  /** `{ name, kind }`. These and the addresses have `lat` and `lng` in units, or are outlines with `first` and `end`. */
  #places = [];
  /** `{ street, number }` */
  #addresses = [];
  /** `{ name, lat, lng }` of the toll booths that stand on a road */
  booths = [];
  /** `{ kind, members }` */
  restrictions = [];
  #refs = [];
  #lastFound = 0;

  addWay({ id, refs, tags }) {
    if (!tags) return;
    const first = this.#refs.length;
    const road = carRoad(tags);
    if (road) {
      for (const ref of road.reversed ? refs.toReversed() : refs)
        this.#refs.push(ref);
      const { flags, forwardKmh, backwardKmh } = road;
      this.roads.push({
        id,
        name: nameOf(tags),
        ref: tags.ref,
        first,
        end: this.#refs.length,
        flags,
        forwardKmh,
        backwardKmh,
      });
      return;
    }
    const place = namedPlace(tags);
    if (place)
      this.#places.push({ ...place, ...this.#outline(refs, OUTLINE_SAMPLES) });
    const address = streetAddress(tags);
    if (address)
      this.#addresses.push({
        ...address,
        ...this.#outline(refs, BUILDING_SAMPLES),
      });
  }

  #outline(refs, samples) {
    const first = this.#refs.length;
    const count = refs[0] === refs.at(-1) ? refs.length - 1 : refs.length;
    const step = Math.ceil(count / samples);
    for (let index = 0; index < count; index += step)
      this.#refs.push(refs[index]);
    return { first, end: this.#refs.length };
  }

  addRelation({ members, tags }) {
    const kind = tags && restrictionKind(tags);
    if (kind) this.restrictions.push({ kind, members });
  }

  /** Numbers the nodes in use. From here on, a node is its index in `nodeIds`. */
  listNodes() {
    const sorted = new Float64Array(this.#refs).sort();
    let count = 0;
    for (let at = 0; at < sorted.length; at++) {
      if (count === 0 || sorted[at] !== sorted[count - 1])
        sorted[count++] = sorted[at];
    }
    this.nodeIds = sorted.slice(0, count);
    this.wayNodes = new Int32Array(this.#refs.length);
    this.#refs.forEach((ref, at) => (this.wayNodes[at] = this.nodeOf(ref)));
    this.#refs = [];
    this.nodePoints = new Int32Array(2 * count).fill(NOT_FOUND);
    this.passages = new Uint8Array(count);
  }

  addNode({ id, lat, lon, tags }) {
    const node = this.nodeOf(id);
    if (node >= 0) {
      this.nodePoints[2 * node] = toUnits(lat);
      this.nodePoints[2 * node + 1] = toUnits(lon);
    }
    if (!tags) return;
    const point = { lat: toUnits(lat), lng: toUnits(lon) };
    const [place, address] = [namedPlace(tags), streetAddress(tags)];
    if (place) this.#places.push({ ...place, ...point });
    if (address) this.#addresses.push({ ...address, ...point });
    if (node < 0) return;
    this.passages[node] = nodePassage(tags);
    if (isTollBooth(tags))
      this.booths.push({ name: nameOf(tags) ?? '', ...point });
  }

  /** `{ name, kind, lat, lng }`, in units: the points, then the outlines. */
  places() {
    return this.#located(this.#places);
  }

  /** `{ street, number, lat, lng }`, in units. */
  addresses() {
    return this.#located(this.#addresses);
  }

  #located(items) {
    const outlines = items.filter(item => 'first' in item);
    return [
      ...items.filter(item => 'lat' in item),
      ...outlines.flatMap(({ first, end, ...item }) => {
        const nodes = this.wayNodes
          .subarray(first, end)
          .filter(node => this.isPlaced(node));
        const mean = axis =>
          nodes.reduce(
            (sum, node) => sum + this.nodePoints[2 * node + axis],
            0,
          ) / nodes.length;
        return nodes.length > 0
          ? [{ ...item, lat: mean(0), lng: mean(1) }]
          : [];
      }),
    ];
  }

  /** An extract cut from a larger map has ways whose outer nodes are missing. */
  isPlaced(node) {
    return this.nodePoints[2 * node] !== NOT_FOUND;
  }

  /** The node with an OSM id, or -1. Ids mostly come in order, so the search starts beside the last answer. */
  nodeOf(id) {
    const ids = this.nodeIds;
    let low = 0;
    let high = ids.length;
    if (ids[this.#lastFound] <= id && id <= ids[this.#lastFound + 1]) {
      low = this.#lastFound;
      high = low + 2;
    }
    while (high - low > 1) {
      const middle = (low + high) >>> 1;
      if (ids[middle] <= id) low = middle;
      else high = middle;
    }
    this.#lastFound = low;
    return ids[low] === id ? low : -1;
  }
}

export function extractFromMemory({ nodes, ways, relations = [] }) {
  const extract = new Extract();
  for (const way of ways) extract.addWay(way);
  for (const relation of relations) extract.addRelation(relation);
  extract.listNodes();
  for (const node of nodes) extract.addNode(node);
  return extract;
}
