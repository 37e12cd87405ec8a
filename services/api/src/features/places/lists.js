import { setImmediate as nextTurn } from 'node:timers/promises';

/** A few milliseconds of work. */
const ITEMS_PER_TURN = 2000;

export function addToList(lists, key, item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** `compute`, run once for each key. */
export function remembering(compute) {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key);
}

/** Visits a long iterable a little at a time, so that requests are answered meanwhile. */
export async function visitInTurns(items, visit, signal) {
  let count = 0;
  for (const item of items) {
    visit(item, count);
    if (++count % ITEMS_PER_TURN === 0) await nextTurn(null, { signal });
  }
}
