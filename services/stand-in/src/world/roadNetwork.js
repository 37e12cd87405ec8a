import { straightKm } from '#rules';
import { drawExpressways } from './expressways.js';
import { nearestTo } from './geometry.js';
import { LANDMARKS } from './landmarks.js';
import { drawNationalRoads } from './nationalRoads.js';
import { RoadSketch } from './roadSketch.js';
import { drawTownGrid } from './townGrids.js';
import { TOWNS } from './towns.js';

const WALKING_KM = 0.3;

/**
 * Korea's schematic roads: `osm` for the graph builder, and the towns, roads and rest areas along
 * which stations are placed. A `street` is a pair of neighbouring nodes.
 */
export function drawRoadNetwork() {
  const sketch = new RoadSketch();
  const towns = TOWNS.map(town => drawTownGrid(sketch, town));
  const nationalRoads = drawNationalRoads(sketch, towns);
  const localNodes = [...sketch.nodes];
  const { interchanges, restAreas } = drawExpressways(sketch, towns);

  const accessRoads = interchanges.map(({ name, gate }) => {
    const street = [gate, nearestTo(gate, localNodes)];
    sketch.way(street, { highway: 'primary', name: `${name}나들목로` });
    return street;
  });
  for (const landmark of LANDMARKS) {
    const nearest = nearestTo(landmark, localNodes);
    if (straightKm(landmark, nearest) < WALKING_KM) continue;
    sketch.way([nearest, sketch.node(landmark)], { highway: 'secondary' });
  }
  return { osm: sketch.toOsm(), towns, nationalRoads, accessRoads, restAreas };
}
