import { createOSMStream } from 'osm-pbf-parser-node';

/** The ways of an .osm.pbf file that pass a test, with their nodes, and all its relations. */
export async function readOsm(file, keepWay) {
  const osm = { nodes: [], ways: [], relations: [] };
  for await (const entity of createOSMStream(file)) {
    if (entity.type === 'way' && entity.tags && keepWay(entity.tags))
      osm.ways.push(entity);
    if (entity.type === 'relation') osm.relations.push(entity);
  }
  const used = new Set(osm.ways.flatMap(({ refs }) => refs));
  for await (const entity of createOSMStream(file)) {
    if (entity.type === 'node' && used.has(entity.id)) osm.nodes.push(entity);
  }
  return osm;
}
