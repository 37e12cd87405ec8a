import { Worker } from 'node:worker_threads';
import Flatbush from 'flatbush';
import { emptyBox, extendBox } from '../geometry.js';
import { packGraph } from '../graphFormat.js';
import { extractFromMemory } from '../osm/extract.js';
import { extractFromPbf } from '../osm/pbfFile.js';
import { WEIGHTING_BY_NAME, WEIGHTINGS } from '../weightings.js';
import { buildHierarchy } from './contraction.js';
import { alignMotorways } from './motorwayFlow.js';
import { listNames } from './names.js';
import { Network } from './network.js';
import { separateRestAreas } from './restAreas.js';
import { markScraps } from './scraps.js';
import { buildSearchGraph } from './searchGraph.js';
import { buildStreets } from './streets.js';
import { buildStrokes } from './strokes.js';
import { markTolls } from './tolls.js';
import { hairpinBans, restrictionBans } from './turnBans.js';

function indexEdges(network) {
  const index = new Flatbush(network.edgeCount, 16, Int32Array);
  for (let edge = 0; edge < network.edgeCount; edge++)
    index.add(...extendBox(emptyBox(), network, edge));
  index.finish();
  return index;
}

/** Everything but the hierarchies. */
function buildRoads(extract) {
  const network = new Network(extract);
  alignMotorways(network);
  separateRestAreas(network);
  const { bans, skipped } = restrictionBans(network, extract);
  const searchGraph = buildSearchGraph(network, [
    ...bans,
    ...hairpinBans(network),
  ]);
  const names = listNames(network, extract);
  const addresses = extract.addresses();
  const streets = buildStreets(network, addresses, extract.booths);
  const { edges, turnLinks, junctionCount, vertexCount } = searchGraph;
  const { points, pointStart } = network;
  const edgeIndex = indexEdges(network);
  markTolls({ ...searchGraph, ...streets, points, pointStart, edgeIndex });
  return {
    searchGraph,
    summary: {
      ways: extract.roads.length,
      km: Math.round(
        network.metres.reduce((sum, metres) => sum + metres) / 1000,
      ),
      edges: network.edgeCount,
      scrapEdges: markScraps(network, searchGraph),
      junctions: junctionCount,
      plainVertices: searchGraph.plainVertexCount,
      vertices: vertexCount,
      restrictions: extract.restrictions.length - skipped,
      skippedRestrictions: skipped,
      names: names.length,
      addresses: addresses.length,
      booths: extract.booths.length,
      weightings: WEIGHTINGS,
    },
    sections: {
      edges,
      turnLinks,
      junctionOf: searchGraph.junctionOf,
      approaches: searchGraph.approaches,
      points,
      pointStart,
      edgeIndex: new Uint8Array(edgeIndex.data),
      names: new TextEncoder().encode(JSON.stringify(names)),
      ...buildStrokes(network),
      ...streets,
    },
  };
}

function withHierarchies({ summary, sections }, hierarchies) {
  const more = WEIGHTINGS.flatMap((weighting, index) =>
    Object.entries(hierarchies[index]).map(([name, array]) => [
      `${weighting}.${name}`,
      array,
    ]),
  );
  return packGraph(summary, { ...sections, ...Object.fromEntries(more) });
}

function buildHierarchyInWorker(searchGraph, weighting, onShare) {
  const worker = new Worker(new URL('hierarchyWorker.js', import.meta.url), {
    workerData: { searchGraph, weighting },
  });
  return new Promise((resolve, reject) => {
    worker.on('message', ({ share, hierarchy }) =>
      hierarchy ? resolve(hierarchy) : onShare(share),
    );
    worker.on('error', reject);
  });
}

/** A graph from OSM entities in memory: `{ nodes, ways, relations }`. */
export function buildGraph(osm) {
  const roads = buildRoads(extractFromMemory(osm));
  return withHierarchies(
    roads,
    WEIGHTINGS.map(name =>
      buildHierarchy(roads.searchGraph, WEIGHTING_BY_NAME[name]),
    ),
  );
}

/** A graph from an .osm.pbf file. `onProgress(stage, share)` follows 'ways', 'nodes', 'junctions' and 'shortcuts'. */
export async function importPbf(file, { onProgress = () => {} } = {}) {
  const roads = await extractFromPbf(file, onProgress).then(extract => {
    onProgress('junctions', 0);
    return buildRoads(extract);
  });
  onProgress('junctions', 1);
  const shares = WEIGHTINGS.map(() => 0);
  const hierarchies = WEIGHTINGS.map((name, index) =>
    buildHierarchyInWorker(
      roads.searchGraph,
      WEIGHTING_BY_NAME[name],
      share => {
        shares[index] = share;
        onProgress('shortcuts', Math.min(...shares));
      },
    ),
  );
  return withHierarchies(roads, await Promise.all(hierarchies));
}
