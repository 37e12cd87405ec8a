import { isInland } from '#api/importing/land.js';
import { straightKm } from '#rules';
import { nearestTo, partWay, pointsBetween } from './geometry.js';
import { between } from './noise.js';

const STEP_KM = 1.5;
const LONGEST_KM = 70;
const TRUNK_FROM_KM = 18;
// A road may bridge an inlet this many steps wide.
const BRIDGE_STEPS = 3;

// Gabriel's rule: two towns are neighbours when no third lies in the circle that they span.
function neighbouringPairs(towns) {
  const pairs = [];
  towns.forEach((from, index) => {
    for (const to of towns.slice(index + 1)) {
      const km = straightKm(from, to);
      if (km > LONGEST_KM || from.isOnJeju !== to.isOnJeju) continue;
      const middle = partWay(from, to, 0.5);
      const isBetween = town =>
        town !== from && town !== to && straightKm(town, middle) < km / 2;
      if (!towns.some(isBetween)) pairs.push({ from, to, km });
    }
  });
  return pairs;
}

function plannedRoad({ from, to, km }) {
  const start = nearestTo(to, from.corners);
  const end = nearestTo(start, to.corners);
  const bend = between(-0.09, 0.09, 'bend', from.area, to.area);
  const points = pointsBetween(start, end, { stepKm: STEP_KM, bend });
  const pointsAtSea = points.filter(point => !isInland(point)).length;
  return { from, to, km, start, end, points, pointsAtSea };
}

/** Joins neighbouring towns. A road crosses open water only where a town has no other way out. */
export function drawNationalRoads(sketch, towns) {
  const groupOf = new Map(towns.map(town => [town, town]));
  const leader = town =>
    groupOf.get(town) === town ? town : leader(groupOf.get(town));
  const roads = [];
  const driestFirst = neighbouringPairs(towns)
    .map(plannedRoad)
    .sort((a, b) => a.pointsAtSea - b.pointsAtSea);
  for (const { from, to, km, start, end, points, pointsAtSea } of driestFirst) {
    if (pointsAtSea > BRIDGE_STEPS && leader(from) === leader(to)) continue;
    groupOf.set(leader(from), leader(to));
    const nodes = [start, ...points.map(point => sketch.node(point)), end];
    sketch.way(nodes, {
      highway: km >= TRUNK_FROM_KM ? 'trunk' : 'primary',
      name: `${from.label}${to.label}로`,
    });
    roads.push(nodes);
  }
  return roads;
}
