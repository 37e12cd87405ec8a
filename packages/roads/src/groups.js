/**
 * Sorts the indices of `keys` by key, in linear time.
 * Those with key k are `items[start[k]]` up to, but not including, `items[start[k + 1]]`.
 */
export function groupByKey(keys, keyCount) {
  const start = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) start[keys[index] + 1]++;
  for (let key = 0; key < keyCount; key++) start[key + 1] += start[key];
  const next = start.slice();
  const items = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++)
    items[next[keys[index]]++] = index;
  return { start, items };
}

/** Adds a value to the list that a Map holds under a key. */
export function addToList(map, key, value) {
  const list = map.get(key);
  if (list) list.push(value);
  else map.set(key, [value]);
}

/** Union-find over the numbers below `count`. */
export class DisjointSets {
  constructor(count) {
    this.parent = new Int32Array(count);
    for (let item = 0; item < count; item++) this.parent[item] = item;
  }

  find(item) {
    const { parent } = this;
    while (parent[item] !== item) {
      parent[item] = parent[parent[item]];
      item = parent[item];
    }
    return item;
  }

  join(one, other) {
    this.parent[this.find(one)] = this.find(other);
  }
}
