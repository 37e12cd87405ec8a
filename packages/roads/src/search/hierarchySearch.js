import FlatQueue from 'flatqueue';
import { isCheaper } from '../costs.js';
import {
  findLink,
  LINK_DOUBLES,
  LINK_INTS,
  oppositeVia,
  OTHER,
  VIA,
} from '../hierarchyLayout.js';

/**
 * Lazy RPHAST on a contraction hierarchy. `reset` climbs from the seeds to the top. After that, a vertex's cost is
 * the least of its cost from the climb and its higher neighbours' costs plus the links down, worked out on demand
 * and remembered. Targets share most of their higher vertices, so each further one costs only a few steps.
 */
export class HierarchySearch {
  /** The sums from one set of seeds, by slot. */
  #summed = {};

  constructor(graph, { ids, runs, links, ints }, backward) {
    this.ids = ids;
    this.runs = runs;
    this.links = links;
    this.ints = ints;
    this.backward = backward;
    /** The first of the two runs that the climb follows, and of the two that lead down. */
    this.climbRun = backward ? 1 : 0;
    this.descentRun = backward ? 0 : 1;
    // Vertices get slots in the order met, which keeps the costs in a few cache lines and makes clearing cheap.
    /** 0 for a vertex not met, minus its slot for one only climbed to, and its slot once settled. */
    this.slotOf = new Int32Array(graph.vertexCount);
    this.slotCount = 1;
    this.vertexAt = new Int32Array(graph.vertexCount + 1);
    /** The vertex that the best link comes from, or `~index` at a seed. */
    this.parentAt = new Int32Array(graph.vertexCount + 1);
    this.major = new Float64Array(graph.vertexCount + 1);
    this.minor = new Float64Array(graph.vertexCount + 1);
    this.queue = new FlatQueue();
  }

  reset(seeds) {
    const { slotOf, vertexAt, queue, runs, links, ints, major, minor } = this;
    for (let slot = 1; slot < this.slotCount; slot++)
      slotOf[vertexAt[slot]] = 0;
    this.slotCount = 1;
    seeds.forEach((seed, index) =>
      this.#climbTo(this.ids[seed.vertex], seed.major, seed.minor, ~index),
    );
    while (queue.length > 0) {
      const cost = queue.peekValue();
      const slot = queue.pop();
      if (cost > major[slot]) continue;
      const vertex = vertexAt[slot];
      if (this.#isStalled(vertex, cost)) continue;
      const run = 3 * vertex + this.climbRun;
      for (let link = runs[run]; link < runs[run + 2]; link++) {
        const at = link * LINK_DOUBLES;
        this.#climbTo(
          ints[link * LINK_INTS + OTHER],
          cost + links[at],
          minor[slot] + links[at + 1],
          vertex,
        );
      }
    }
  }

  /** Whether a higher vertex already leads here for less. No best path then climbs on from this one. */
  #isStalled(vertex, cost) {
    const { slotOf, runs, links, ints, major } = this;
    const run = 3 * vertex + this.descentRun;
    for (let link = runs[run], end = runs[run + 2]; link < end; link++) {
      const slot = -slotOf[ints[link * LINK_INTS + OTHER]] | 0;
      if (slot > 0 && major[slot] + links[link * LINK_DOUBLES] < cost)
        return true;
    }
    return false;
  }

  #climbTo(vertex, major, minor, parent) {
    let slot = -this.slotOf[vertex] | 0;
    if (slot === 0) {
      slot = this.slotCount++;
      this.slotOf[vertex] = -slot;
      this.vertexAt[slot] = vertex;
    } else if (!isCheaper(major, minor, this.major[slot], this.minor[slot])) {
      return;
    }
    this.major[slot] = major;
    this.minor[slot] = minor;
    this.parentAt[slot] = parent;
    this.queue.push(slot, major);
  }

  settle(vertex) {
    const id = this.ids[vertex];
    const slot = this.slotOf[id];
    return slot > 0 ? slot : this.#descendTo(id);
  }

  #descendTo(vertex) {
    const { slotOf, runs, links, ints, major, minor } = this;
    const run = 3 * vertex + this.descentRun;
    let slot = -slotOf[vertex] | 0;
    let bestMajor = Infinity;
    let bestMinor = 0;
    let parent = -1;
    if (slot > 0) {
      bestMajor = major[slot];
      bestMinor = minor[slot];
      parent = this.parentAt[slot];
    } else {
      slot = this.slotCount++;
      this.vertexAt[slot] = vertex;
    }
    for (let link = runs[run], end = runs[run + 2]; link < end; link++) {
      // On a short trip this spares the far parts of the country.
      if (links[link * LINK_DOUBLES] > bestMajor) continue;
      const higher = ints[link * LINK_INTS + OTHER];
      let from = slotOf[higher];
      if (from <= 0) from = this.#descendTo(higher);
      const totalMajor = major[from] + links[link * LINK_DOUBLES];
      if (totalMajor > bestMajor) continue;
      const totalMinor = minor[from] + links[link * LINK_DOUBLES + 1];
      if (totalMajor === bestMajor && totalMinor >= bestMinor) continue;
      bestMajor = totalMajor;
      bestMinor = totalMinor;
      parent = higher;
    }
    major[slot] = bestMajor;
    minor[slot] = bestMinor;
    this.parentAt[slot] = parent;
    slotOf[vertex] = slot;
    return slot;
  }

  trace(target, labels) {
    for (let vertex = this.ids[target]; ;) {
      const parent = this.parentAt[Math.abs(this.slotOf[vertex])];
      if (parent < 0) return ~parent;
      const [tail, head] = this.backward ? [vertex, parent] : [parent, vertex];
      this.#unpack(
        tail,
        head,
        this.#viaUp(tail, head) ?? this.#viaDown(tail, head),
        labels,
      );
      vertex = parent;
    }
  }

  /** Adds the labels that a link stands for, in the order that `trace` walks: towards the seeds. */
  #unpack(tail, head, via, labels) {
    if (via < 0) {
      labels.push(~via);
    } else if (this.backward) {
      this.#unpack(tail, via, this.#viaDown(tail, via), labels);
      this.#unpack(via, head, this.#viaUp(via, head), labels);
    } else {
      this.#unpack(via, head, this.#viaUp(via, head), labels);
      this.#unpack(tail, via, this.#viaDown(tail, via), labels);
    }
  }

  #viaUp(tail, head) {
    const link = findLink(this, 3 * tail, head);
    return link < 0 ? undefined : this.ints[link * LINK_INTS + VIA];
  }

  #viaDown(tail, head) {
    const link = findLink(this, 3 * head + 1, tail);
    const via = this.ints[link * LINK_INTS + VIA];
    return link < this.runs[3 * head + 2] ? oppositeVia(via) : via;
  }

  sumTo(target, tally, seedSums) {
    if (this.#summed.seedSums !== seedSums)
      this.#summed = { seedSums, sums: [], links: tally.linksOf(this) };
    const { sums } = this.#summed;
    while (sums.length < this.slotCount) sums.push(null);
    const slot = this.slotOf[this.ids[target]];
    return sums[slot] ?? this.#sumUp(slot, tally);
  }

  #sumUp(slot, tally) {
    const { seedSums, sums, links } = this.#summed;
    const parent = this.parentAt[slot];
    if (parent < 0) return seedSums[~parent];
    const { major, minor, backward } = this;
    const vertex = this.vertexAt[slot];
    const from = Math.abs(this.slotOf[parent]);
    const link = links.sumOf(
      backward ? vertex : parent,
      backward ? parent : vertex,
      major[slot] - major[from],
      minor[slot] - minor[from],
    );
    const rest = sums[from] ?? this.#sumUp(from, tally);
    sums[slot] = tally.extend(rest, link, backward);
    return sums[slot];
  }
}
