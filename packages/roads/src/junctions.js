// A junction is one vertex, numbered as it is, and may have further ones. `graph.junctionOf` lists their junctions.
//
// Where the way in matters, an arc can be entered from several vertices, each by its own turn. Its ENTRY is then
// `vertexCount` plus a place in `graph.approaches`, which holds there a count, and that many pairs of a vertex and a
// kind of turn. The first is the junction's own vertex.

/** The junction of an edge's ENTRY or EXIT. */
export function junctionAt(graph, end) {
  const { junctionCount, vertexCount } = graph;
  if (end < junctionCount) return end;
  return end < vertexCount
    ? graph.junctionOf[end - junctionCount]
    : graph.approaches[end - vertexCount + 1];
}
