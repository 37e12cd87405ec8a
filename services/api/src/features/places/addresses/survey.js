import { flatMapAt, metresBetween } from './flatMap.js';
import { RoadShape } from './RoadShape.js';

/** `○○로12번길` leaves ○○로 at number 12. `○○로12길` is only the twelfth to leave it. */
const BRANCH = /^(.+?로)(\d+)(번?)[가-힣]?길$/;
const JUNCTION_METRES = 50;
/** `152-15` is some 150 m up a side path, and says little of where the road runs. */
const FARTHEST_SUB_NUMBER = 15;
const SITE_REACH_METRES = 1500;

// The odds that an end is the start.
const WEST_OR_SOUTH = 7 / 3;
const HINTED = 5;
const ALL_BUT_SURE = 30;

export function asBranch(name) {
  const [, trunk, number, isCounted] = BRANCH.exec(name) ?? [];
  return (
    trunk && { trunk, number: Number(number), isCounted: isCounted !== '' }
  );
}

export function splitNumber(text) {
  const [number, sub = 0] = text.split('-').map(Number);
  return { number, sub };
}

const pointsOf = ({ lat, lng }, map) =>
  Array.from(lat, (_, at) => map.toPoint({ lat: lat[at], lng: lng[at] }));

/** Odd numbers are on the left, so a building's side tells whether they `rise` along its line (1), or against it (-1). */
function anchorOf(site, shape) {
  const at = shape.nearest(site, 200) ?? shape.nearest(site, SITE_REACH_METRES);
  if (at === undefined) return [];
  const { x, y, east, north, isMapped } = shape.points[at];
  const left = east * (site.y - y) - north * (site.x - x);
  const isClear = isMapped && Math.abs(left) > 6 && Math.abs(left) < 100;
  const rise = isClear ? Math.sign(left) * (site.number % 2 ? 1 : -1) : 0;
  return { ...site, at, rise };
}

function junctionsOf(branches, shape, map) {
  return branches.flatMap(({ ends, number, isCounted }) => {
    for (const end of ends) {
      const at = shape.nearest(map.toPoint(end), JUNCTION_METRES);
      if (at !== undefined) return { at, number, sub: 0, rise: 0, isCounted };
    }
    return [];
  });
}

/** The odds that numbers start at the first of the shape's ends, and not the second. */
function startOdds(shape, ordinals, trunkPoints) {
  const [first, second] = shape.ends.map(({ at }) => shape.points[at]);
  const [toFirst, toSecond] = [first, second].map(end =>
    trunkPoints.reduce(
      (least, point) => Math.min(least, metresBetween(point, end)),
      Infinity,
    ),
  );
  if (Math.min(toFirst, toSecond) < 300 && Math.abs(toFirst - toSecond) > 80)
    return ALL_BUT_SURE ** Math.sign(toSecond - toFirst);

  const { metres } = shape.ends[0];
  let votes = 0;
  for (const one of ordinals)
    for (const other of ordinals)
      votes +=
        Math.sign(one.number - other.number) *
        Math.sign(metres[one.at] - metres[other.at] || 0);
  const [east, north] = [second.x - first.x, second.y - first.y];
  return (
    WEST_OR_SOUTH **
      ((east + north) / (Math.abs(east) + Math.abs(north) || 1)) *
    (Math.abs(votes) > 4 ? ALL_BUT_SURE : HINTED) ** Math.sign(votes)
  );
}

/**
 * All that tells where the numbers of one road are: its `shape` on a flat `map`, the `anchors` whose numbers are
 * known, and for each of the shape's ends the chance that it is the start.
 */
export function surveyRoad({ lines, known, branches, trunkLines }) {
  const map = flatMapAt((lines[0] ?? known[0]).box.south);
  const sites = known.map(address => ({
    ...map.toPoint(address),
    ...splitNumber(address.number),
    address,
  }));
  const shape = new RoadShape(
    lines.map(line => pointsOf(line, map)),
    sites.filter(({ sub }) => sub < FARTHEST_SUB_NUMBER || lines.length === 0),
  );
  const junctions = junctionsOf(branches, shape, map);
  return {
    map,
    shape,
    anchors: [
      ...sites.flatMap(site => anchorOf(site, shape)),
      ...junctions.filter(({ isCounted }) => isCounted),
    ],
    startChances() {
      const odds = startOdds(
        shape,
        junctions.filter(({ isCounted }) => !isCounted),
        trunkLines.flatMap(line => pointsOf(line, map)),
      );
      return [odds / (1 + odds), 1 / (1 + odds)];
    },
  };
}
