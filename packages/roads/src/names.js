/** The extract's named places, and one point on each named road (of kind 'road'). */
export function namedPlaces(graph) {
  const rows = JSON.parse(Buffer.from(graph.names).toString());
  return rows.map(([name, kind, lat, lng]) => ({ name, kind, lat, lng }));
}
