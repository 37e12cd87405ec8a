import {
  intsOf,
  LINK_DOUBLES,
  LINK_INTS,
  oppositeVia,
  OTHER,
  VIA,
} from '../hierarchyLayout.js';

/** Lays out the lists left by contraction as hierarchyLayout.js describes. */
export function packHierarchy(up, down, vertexCount) {
  let most = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    most +=
      up.end[vertex] - up.first[vertex] + down.end[vertex] - down.first[vertex];
  }
  const runs = new Int32Array(3 * vertexCount + 1);
  const links = new Float64Array(most * LINK_DOUBLES);
  const ints = intsOf(links);
  let count = 0;

  const copyRun = (vertex, lists, opposite, twoWay) => {
    for (let slot = lists.first[vertex]; slot < lists.end[vertex]; slot++) {
      const twin = opposite.find(vertex, lists.other[slot]);
      const hasTwin =
        twin >= 0 &&
        opposite.major[twin] === lists.major[slot] &&
        opposite.minor[twin] === lists.minor[slot] &&
        opposite.via[twin] === oppositeVia(lists.via[slot]);
      if (hasTwin !== twoWay) continue;
      links[count * LINK_DOUBLES] = lists.major[slot];
      links[count * LINK_DOUBLES + 1] = lists.minor[slot];
      ints[count * LINK_INTS + OTHER] = lists.other[slot];
      ints[count * LINK_INTS + VIA] = lists.via[slot];
      count++;
    }
    return count;
  };

  for (let vertex = 0; vertex < vertexCount; vertex++) {
    runs[3 * vertex + 1] = copyRun(vertex, up, down, false);
    runs[3 * vertex + 2] = copyRun(vertex, up, down, true);
    runs[3 * vertex + 3] = copyRun(vertex, down, up, false);
  }
  return { runs, links: links.subarray(0, count * LINK_DOUBLES) };
}
