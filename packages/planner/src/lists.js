/** Keeps the `count` items with the lowest figures, in order. Of equals, the earlier wins. */
export class Lowest {
  items = [];
  #figures = [];
  /** An item must be under this to be kept. */
  limit = Infinity;

  constructor(count) {
    this.count = count;
  }

  offer(item, figure) {
    if (!(figure < this.limit)) return;
    let at = Math.min(this.items.length, this.count - 1);
    for (; at > 0 && figure < this.#figures[at - 1]; at--) {
      this.items[at] = this.items[at - 1];
      this.#figures[at] = this.#figures[at - 1];
    }
    this.items[at] = item;
    this.#figures[at] = figure;
    if (this.items.length === this.count) this.limit = this.#figures.at(-1);
  }
}

/** The `count` items with the lowest finite `figureOf`, in order. */
export function lowest(items, count, figureOf) {
  const kept = new Lowest(count);
  for (const item of items) kept.offer(item, figureOf(item));
  return kept.items;
}

export const leastBy = (items, figureOf) => lowest(items, 1, figureOf)[0];

/** At most `count` of `items`, evenly spread from the first. */
export const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, at) => items[Math.floor((at * items.length) / count)],
      );

export const sumOf = (items, figureOf) =>
  items.reduce((sum, item) => sum + figureOf(item), 0);

/** null for no numbers. */
export function median(numbers) {
  if (numbers.length === 0) return null;
  const sorted = new Float64Array(numbers).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** What `map` has for `key`, which `make` gives the first time. */
export function remembered(map, key, make) {
  const known = map.get(key);
  return known === undefined ? map.set(key, make()).get(key) : known;
}
