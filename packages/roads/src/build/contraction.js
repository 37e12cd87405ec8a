import FlatQueue from 'flatqueue';
import { isCheaper, linkCosts } from '../costs.js';
import { allLinks } from '../links.js';
import { packHierarchy } from './packHierarchy.js';
import { LinkLists } from './linkLists.js';

/** A search for a path round a vertex gives up after this many vertices. That costs a needless shortcut, never a wrong answer. */
const WITNESS_LIMIT = 300;
/** How strongly contraction is spread evenly over the map, which keeps searches short. */
const LEVEL_WEIGHT = 0.7;
/** A vertex this close to the front is taken at once, which saves weighing it again. */
const PRIORITY_SLACK = 0.3;
/** This share of the vertices, the last to go, is in nearly every search, so it is ordered with no slack. */
const TOP_SHARE = 0.1;
const SHORTCUT_WEIGHT = 3;
const PROGRESS_EVERY = 10_000;

/** Takes vertices out of the graph one by one, adding the shortcuts that keep all remaining costs the same. */
class Contractor {
  constructor({ tails, heads, labels }, costs, vertexCount) {
    this.out = new LinkLists(tails, vertexCount);
    this.into = new LinkLists(heads, vertexCount);
    labels.forEach((label, link) => {
      if (tails[link] !== heads[link])
        this.addLink(
          tails[link],
          heads[link],
          ~label,
          1,
          costs.major[link],
          costs.minor[link],
        );
    });
    this.level = new Int32Array(vertexCount);
    /** Pairs of slots, in `into` and in `out`, that the vertex last weighed needs shortcuts for. */
    this.needed = [];
    this.queue = new FlatQueue();
    this.search = 0;
    this.seenIn = new Int32Array(vertexCount);
    this.major = new Float64Array(vertexCount);
    this.minor = new Float64Array(vertexCount);
  }

  addLink(tail, head, via, hops, major, minor) {
    this.out.put(tail, head, via, hops, major, minor);
    this.into.put(head, tail, via, hops, major, minor);
  }

  /** Whether the last search found a way as cheap as the two links through the skipped vertex. */
  hasWitness(inSlot, outSlot) {
    const { into, out } = this;
    const head = out.other[outSlot];
    return (
      this.seenIn[head] === this.search &&
      !isCheaper(
        into.major[inSlot] + out.major[outSlot],
        into.minor[inSlot] + out.minor[outSlot],
        this.major[head],
        this.minor[head],
      )
    );
  }

  /** Searches from one link's tail for ways to the vertex's successors that avoid the vertex. */
  searchAround(vertex, inSlot) {
    const { queue, seenIn, major, minor, into, out } = this;
    const { first, end, other, major: linkMajor, minor: linkMinor } = out;
    const search = ++this.search;
    const source = into.other[inSlot];
    seenIn[source] = search;
    major[source] = minor[source] = 0;
    queue.clear();
    queue.push(source, 0);
    for (let settled = 0; settled < WITNESS_LIMIT && queue.length > 0;) {
      const cost = queue.peekValue();
      const tail = queue.pop();
      if (cost > major[tail]) continue;
      settled++;
      // The dearest shortcut still in question bounds the search.
      let bound = -1;
      for (let slot = first[vertex]; slot < end[vertex]; slot++) {
        const shortcut = into.major[inSlot] + linkMajor[slot];
        if (shortcut > bound && !this.hasWitness(inSlot, slot))
          bound = shortcut;
      }
      if (cost >= bound) return;
      for (let slot = first[tail]; slot < end[tail]; slot++) {
        const head = other[slot];
        const total = cost + linkMajor[slot];
        if (
          total > bound ||
          head === vertex ||
          (seenIn[head] === search && major[head] <= total)
        )
          continue;
        seenIn[head] = search;
        major[head] = total;
        minor[head] = minor[tail] + linkMinor[slot];
        queue.push(head, total);
      }
    }
  }

  /** Fills `needed` and returns the vertex's priority: low for one that is low in the hierarchy and adds few, short shortcuts. */
  weigh(vertex) {
    const { into, out, needed } = this;
    needed.length = 0;
    let removed = 1;
    let removedHops = 1;
    let addedHops = 0;
    for (
      let outSlot = out.first[vertex];
      outSlot < out.end[vertex];
      outSlot++
    ) {
      removed++;
      removedHops += out.hops[outSlot];
    }
    for (let inSlot = into.first[vertex]; inSlot < into.end[vertex]; inSlot++) {
      removed++;
      removedHops += into.hops[inSlot];
      this.searchAround(vertex, inSlot);
      for (
        let outSlot = out.first[vertex];
        outSlot < out.end[vertex];
        outSlot++
      ) {
        if (this.hasWitness(inSlot, outSlot)) continue;
        needed.push(inSlot, outSlot);
        addedHops += into.hops[inSlot] + out.hops[outSlot];
      }
    }
    return (
      LEVEL_WEIGHT * this.level[vertex] +
      (SHORTCUT_WEIGHT * needed.length) / 2 / removed +
      addedHops / removedHops
    );
  }

  /** Takes out the vertex last weighed. Its own lists stay as they are, and are its links to higher vertices. */
  contract(vertex) {
    const { into, out, needed } = this;
    this.unlink(vertex, out, into);
    this.unlink(vertex, into, out);
    for (let at = 0; at < needed.length; at += 2) {
      const inSlot = needed[at];
      const outSlot = needed[at + 1];
      this.addLink(
        into.other[inSlot],
        out.other[outSlot],
        vertex,
        into.hops[inSlot] + out.hops[outSlot],
        into.major[inSlot] + out.major[outSlot],
        into.minor[inSlot] + out.minor[outSlot],
      );
    }
  }

  unlink(vertex, own, opposite) {
    for (let slot = own.first[vertex]; slot < own.end[vertex]; slot++) {
      const neighbour = own.other[slot];
      opposite.remove(neighbour, vertex);
      this.level[neighbour] = Math.max(
        this.level[neighbour],
        this.level[vertex] + 1,
      );
    }
  }
}

/** The contraction hierarchy of the search graph under one weighting. */
export function buildHierarchy(searchGraph, weighting, onShare = () => {}) {
  const { edges, vertexCount } = searchGraph;
  const links = allLinks(searchGraph);
  const contractor = new Contractor(
    links,
    linkCosts(edges, links.labels, weighting),
    vertexCount,
  );
  const queue = new FlatQueue();
  for (let vertex = 0; vertex < vertexCount; vertex++)
    queue.push(vertex, contractor.weigh(vertex));
  // Priorities go stale as neighbours leave. Each is worked out again only when it comes to the front.
  while (queue.length > 0) {
    const vertex = queue.pop();
    const priority = contractor.weigh(vertex);
    const slack = queue.length > TOP_SHARE * vertexCount ? PRIORITY_SLACK : 0;
    if (queue.length > 0 && priority > queue.peekValue() + slack) {
      queue.push(vertex, priority);
      continue;
    }
    contractor.contract(vertex);
    if (queue.length % PROGRESS_EVERY === 0)
      onShare(1 - queue.length / vertexCount);
  }
  return packHierarchy(contractor.out, contractor.into, vertexCount);
}
