import {
  intsOf,
  LINK_DOUBLES,
  LINK_INTS,
  oppositeVia,
  OTHER,
  VIA,
} from '../hierarchyLayout.js';

/** Numbers the vertices depth first along their links upward, the order in which a search meets them. */
function numberForSearch(up, down, vertexCount) {
  const ids = new Int32Array(vertexCount).fill(-1);
  const order = new Int32Array(vertexCount);
  let count = 0;
  const visit = vertex => {
    if (ids[vertex] >= 0) return;
    ids[vertex] = count;
    order[count++] = vertex;
    for (let slot = up.first[vertex]; slot < up.end[vertex]; slot++)
      visit(up.other[slot]);
    for (let slot = down.first[vertex]; slot < down.end[vertex]; slot++)
      visit(down.other[slot]);
  };
  for (let vertex = 0; vertex < vertexCount; vertex++) visit(vertex);
  return { ids, order };
}

/** Lays out the lists left by contraction as hierarchyLayout.js describes. */
export function packHierarchy(up, down, vertexCount) {
  let most = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    most +=
      up.end[vertex] - up.first[vertex] + down.end[vertex] - down.first[vertex];
  }
  const { ids, order } = numberForSearch(up, down, vertexCount);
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
      ints[count * LINK_INTS + OTHER] = ids[lists.other[slot]];
      ints[count * LINK_INTS + VIA] =
        lists.via[slot] < 0 ? lists.via[slot] : ids[lists.via[slot]];
      count++;
    }
    return count;
  };

  order.forEach((vertex, id) => {
    runs[3 * id + 1] = copyRun(vertex, up, down, false);
    runs[3 * id + 2] = copyRun(vertex, up, down, true);
    runs[3 * id + 3] = copyRun(vertex, down, up, false);
  });
  return { ids, runs, links: links.subarray(0, count * LINK_DOUBLES) };
}
