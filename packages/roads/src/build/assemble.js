import Flatbush from 'flatbush';
import { WEIGHTINGS } from '../costs.js';
import { emptyBox, extendBox } from '../geometry.js';
import { packGraph } from '../graphFormat.js';
import { allLinks } from '../links.js';
import { extractFromMemory } from '../osm/extract.js';
import { extractFromPbf } from '../osm/pbfFile.js';
import { buildHierarchy } from './contraction.js';
import { listNames } from './names.js';
import { Network } from './network.js';
import { separateRestAreas } from './restAreas.js';
import { markScraps } from './scraps.js';
import { buildSearchGraph } from './searchGraph.js';
import { buildStrokes } from './strokes.js';
import { hairpinBans, restrictionBans } from './turnBans.js';

function indexEdges(network) {
  const index = new Flatbush(network.edgeCount, 16, Int32Array);
  for (let edge = 0; edge < network.edgeCount; edge++)
    index.add(...extendBox(emptyBox(), network, edge));
  index.finish();
  return new Uint8Array(index.data);
}

/** Everything but the hierarchies. */
function buildRoads(extract) {
  const network = new Network(extract);
  separateRestAreas(network);
  const { bans, skipped } = restrictionBans(network, extract);
  const searchGraph = buildSearchGraph(network, [
    ...bans,
    ...hairpinBans(network),
  ]);
  const links = allLinks(searchGraph);
  const names = listNames(network, extract);
  const { edges, turnLinks, junctionCount, vertexCount } = searchGraph;
  return {
    searchGraph,
    links,
    summary: {
      ways: extract.roads.length,
      km: Math.round(
        network.metres.reduce((sum, metres) => sum + metres) / 1000,
      ),
      edges: network.edgeCount,
      scrapEdges: markScraps(network, searchGraph, links),
      junctions: junctionCount,
      vertices: vertexCount,
      restrictions: extract.restrictions.length - skipped,
      skippedRestrictions: skipped,
      names: names.length,
    },
    sections: {
      edges,
      turnLinks,
      points: network.points,
      pointStart: network.pointStart,
      edgeIndex: indexEdges(network),
      names: new TextEncoder().encode(JSON.stringify(names)),
      ...buildStrokes(network),
    },
  };
}

function finish({ searchGraph, links, summary, sections }, onProgress) {
  const hierarchies = WEIGHTINGS.flatMap((weighting, done) => {
    const hierarchy = buildHierarchy(searchGraph, links, weighting, share =>
      onProgress('shortcuts', (done + share) / WEIGHTINGS.length),
    );
    return [
      [`${weighting}Runs`, hierarchy.runs],
      [`${weighting}Links`, hierarchy.links],
    ];
  });
  return packGraph(summary, {
    ...sections,
    ...Object.fromEntries(hierarchies),
  });
}

/** A graph from OSM entities in memory: `{ nodes, ways, relations }`. */
export function buildGraph(osm) {
  return finish(buildRoads(extractFromMemory(osm)), () => {});
}

/** A graph from an .osm.pbf file. `onProgress(stage, share)` follows 'ways', 'nodes', 'junctions' and 'shortcuts'. */
export async function importPbf(file, { onProgress = () => {} } = {}) {
  const roads = await extractFromPbf(file, onProgress).then(extract => {
    onProgress('junctions', 0);
    return buildRoads(extract);
  });
  onProgress('junctions', 1);
  return finish(roads, onProgress);
}
