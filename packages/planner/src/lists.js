const PLACES = 2 ** 22;

/** `items` by a whole-number key under 2^31, through a native sort: many times a comparator's speed. */
export function sortedByKey(items, keyOf) {
  const packed = new Float64Array(items.length);
  for (let at = 0; at < items.length; at++)
    packed[at] = keyOf(items[at]) * PLACES + at;
  packed.sort();
  return items.map(
    (_, at) => items[packed[at] - Math.floor(packed[at] / PLACES) * PLACES],
  );
}

/** The first `count` of `items` in the order of `compare`, without sorting them all. */
export function firstFew(items, count, compare) {
  const first = [];
  for (const item of items) {
    let at = first.length;
    for (; at > 0 && compare(item, first[at - 1]) < 0; at--)
      if (at < count) first[at] = first[at - 1];
    if (at < count) first[at] = item;
  }
  return first;
}

export const firstOf = (items, compare) => firstFew(items, 1, compare)[0];

/** At most `count` of `items`, evenly spread from the first. */
export const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, at) => items[Math.floor((at * items.length) / count)],
      );

/** The first item with the least `figureOf`. */
export function leastBy(items, figureOf) {
  let [least, leastFigure] = [items[0], Infinity];
  for (const item of items) {
    const figure = figureOf(item);
    if (!(figure < leastFigure)) continue;
    least = item;
    leastFigure = figure;
  }
  return least;
}

export const sumOf = (items, figure) =>
  items.reduce((sum, item) => sum + item[figure], 0);

/** null for no numbers. */
export function median(numbers) {
  if (numbers.length === 0) return null;
  const sorted = new Float64Array(numbers).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}
