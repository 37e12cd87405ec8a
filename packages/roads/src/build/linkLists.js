import { isCheaper } from '../costs.js';

const SPARE_SLOTS = 1;
const FIELDS = ['other', 'via', 'hops', 'major', 'minor'];

/**
 * One growing list of links for each vertex, all in shared flat arrays. A list is the slots from
 * `first[vertex]` to `end[vertex]`, and moves to the end of the arrays when it outgrows its room.
 */
export class LinkLists {
  /** `owners` names the vertex of each link that is about to be put in. */
  constructor(owners, vertexCount) {
    this.first = new Int32Array(vertexCount);
    this.limit = new Int32Array(vertexCount);
    for (let link = 0; link < owners.length; link++) this.limit[owners[link]]++;
    this.used = 0;
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      this.first[vertex] = this.used;
      this.used += this.limit[vertex] + SPARE_SLOTS;
      this.limit[vertex] = this.used;
    }
    this.end = this.first.slice();
    const capacity = Math.ceil(1.5 * this.used);
    /** The vertex at the link's other end. */
    this.other = new Int32Array(capacity);
    /** The vertex that a shortcut skips, or `~label` for a link of the search graph. */
    this.via = new Int32Array(capacity);
    /** How many links of the search graph it stands for. */
    this.hops = new Int32Array(capacity);
    this.major = new Float64Array(capacity);
    this.minor = new Float64Array(capacity);
  }

  /** The slot of the link to `other`, or -1. */
  find(vertex, other) {
    for (let slot = this.first[vertex]; slot < this.end[vertex]; slot++) {
      if (this.other[slot] === other) return slot;
    }
    return -1;
  }

  /** Adds a link, unless one that is no dearer already joins the two vertices. */
  put(vertex, other, via, hops, major, minor) {
    let slot = this.find(vertex, other);
    if (slot < 0) {
      if (this.end[vertex] === this.limit[vertex]) this.#makeRoom(vertex);
      slot = this.end[vertex]++;
    } else if (!isCheaper(major, minor, this.major[slot], this.minor[slot])) {
      return;
    }
    this.#write(slot, other, via, hops, major, minor);
  }

  remove(vertex, other) {
    this.#copy(this.end[vertex] - 1, this.find(vertex, other));
    this.end[vertex]--;
  }

  #write(slot, other, via, hops, major, minor) {
    this.other[slot] = other;
    this.via[slot] = via;
    this.hops[slot] = hops;
    this.major[slot] = major;
    this.minor[slot] = minor;
  }

  #copy(from, to) {
    this.#write(
      to,
      this.other[from],
      this.via[from],
      this.hops[from],
      this.major[from],
      this.minor[from],
    );
  }

  #makeRoom(vertex) {
    const count = this.end[vertex] - this.first[vertex];
    const needed = this.used + 2 * count;
    if (needed > this.other.length) {
      for (const field of FIELDS) {
        const larger = new this[field].constructor(Math.ceil(1.5 * needed));
        larger.set(this[field]);
        this[field] = larger;
      }
    }
    for (let index = 0; index < count; index++)
      this.#copy(this.first[vertex] + index, this.used + index);
    this.first[vertex] = this.used;
    this.end[vertex] = this.used + count;
    this.limit[vertex] = this.used = needed;
  }
}
