import { isInland } from '#api/importing/land.js';
import { straightKm } from '#rules';
import { EXPRESSWAYS, NAMED_INTERCHANGES } from './expresswayLines.js';
import {
  headingOf,
  moved,
  nearestTo,
  partWay,
  pointsBetween,
  RIGHT,
} from './geometry.js';
import { between } from './noise.js';
import { gridRadiusKm } from './townGrids.js';

const STEP_KM = 0.6;
const CARRIAGEWAY_OFFSET_KM = 0.02;
const REST_AREA_OFFSET_KM = 0.12;
const REST_AREA_EVERY_KM = 32;
const TOLL_GATE_OFFSET_KM = 0.3;
const BYPASS_KM = 1.5;
const RAMP = { highway: 'motorway_link', oneway: 'yes' };

// A line passes a town on the side that keeps it straighter, unless that side is sea.
function bypassOf(town, before, after) {
  const along = headingOf(before, after);
  const sides = [RIGHT, -RIGHT]
    .map(turn => moved(town, along + turn, gridRadiusKm(town) + BYPASS_KM))
    .filter(isInland);
  return nearestTo(partWay(before, after, 0.5), sides);
}

/** Each interchange has one toll gate, where the ramps of all its lines and a road to town meet. */
function placeInterchanges(sketch, towns) {
  const townNamed = label => towns.find(town => town.label === label);
  const roughly = name => NAMED_INTERCHANGES[name] ?? townNamed(name);
  const interchanges = new Map();
  for (const { stops } of EXPRESSWAYS) {
    stops.forEach((name, index) => {
      if (interchanges.has(name)) return;
      const before = roughly(stops[index - 1] ?? name);
      const after = roughly(stops[index + 1] ?? name);
      const centre =
        NAMED_INTERCHANGES[name] ?? bypassOf(townNamed(name), before, after);
      const sideways = headingOf(before, after) + RIGHT;
      const gatePoint = nearestTo(
        nearestTo(centre, towns),
        [1, -1].map(side =>
          moved(centre, sideways, side * TOLL_GATE_OFFSET_KM),
        ),
      );
      interchanges.set(name, { name, centre, gate: sketch.node(gatePoint) });
    });
  }
  return interchanges;
}

/** The centre line as `{ point, gate?, hasRestArea? }`, with rest areas midway between interchanges. */
function centreLine({ stops }, interchanges) {
  const line = [];
  let sinceRestKm = REST_AREA_EVERY_KM / 2;
  stops.forEach((name, index) => {
    const { centre, gate } = interchanges.get(name);
    line.push({ point: centre, gate });
    const next = interchanges.get(stops[index + 1]);
    if (!next) return;
    const km = straightKm(centre, next.centre);
    const bend = between(-0.06, 0.06, 'bend', name, next.name);
    const points = pointsBetween(centre, next.centre, {
      stepKm: STEP_KM,
      bend,
    });
    const middle = Math.floor(points.length / 2);
    const restsHere =
      sinceRestKm + km >= REST_AREA_EVERY_KM && isInland(points[middle]);
    sinceRestKm = restsHere ? 0 : sinceRestKm + km;
    points.forEach((point, at) =>
      line.push({ point, hasRestArea: restsHere && at === middle }),
    );
  });
  return line;
}

function drawRestArea(sketch, [before, beside, after], heading) {
  const yard = moved(beside, heading + RIGHT, REST_AREA_OFFSET_KM);
  const [entrance, exit] = [-0.12, 0.12].map(km =>
    sketch.node(moved(yard, heading, km)),
  );
  sketch.way([before, entrance], RAMP);
  sketch.way([entrance, exit], { highway: 'service', oneway: 'yes' });
  sketch.way([exit, after], RAMP);
  return [entrance, exit];
}

/** One direction of travel, on the right of the centre line. Returns its rest areas. */
function drawCarriageway(sketch, line, { ref, name }, towards) {
  const headings = line.map(({ point }, at) =>
    headingOf(line[at - 1]?.point ?? point, line[at + 1]?.point ?? point),
  );
  const nodes = line.map(({ point }, at) =>
    sketch.node(moved(point, headings[at] + RIGHT, CARRIAGEWAY_OFFSET_KM)),
  );
  // It begins and ends at ramps, so that no stub leads nowhere.
  sketch.way(nodes.slice(1, -1), {
    highway: 'motorway',
    oneway: 'yes',
    ref,
    name,
  });
  const restAreas = [];
  line.forEach(({ point, gate, hasRestArea }, at) => {
    if (gate && at > 0) sketch.way([nodes[at - 1], gate], RAMP);
    if (gate && at < line.length - 1) sketch.way([gate, nodes[at + 1]], RAMP);
    if (!hasRestArea) return;
    const alongside = nodes.slice(at - 1, at + 2);
    const street = drawRestArea(sketch, alongside, headings[at]);
    restAreas.push({ street, twinKey: point, expressway: name, towards });
  });
  return restAreas;
}

export function drawExpressways(sketch, towns) {
  const interchanges = placeInterchanges(sketch, towns);
  const restAreas = EXPRESSWAYS.flatMap(expressway => {
    const line = centreLine(expressway, interchanges);
    const [origin, terminus] = expressway.ends;
    return [
      ...drawCarriageway(sketch, line, expressway, terminus),
      ...drawCarriageway(sketch, line.toReversed(), expressway, origin),
    ];
  });
  return { interchanges: [...interchanges.values()], restAreas };
}
