// Which road each piece of expressway belongs to, and whether the map makes it a toll road.
import { addToList } from './groups.js';
import { expresswayPieces } from './pieces.js';
import { isRoadName, roadKey } from './streets.js';

/** Cities' own motorways, such as 올림픽대로 and 동부간선도로, are free unless they are tagged or have a fare. */
const CITY_ROAD_NAME = /((?<!도)로|(간선|고속화|도시고속|순환)도로|길)$/;
/** A nameless scrap of main line this short, such as a toll plaza among ramps, belongs to the road that they hang on. */
const STRAY_METRES = 1000;

/** Gives each entry with no `field` that of the nearest one that has, in steps over `entries`. */
function spread(entries, field) {
  const lacking = new Map();
  for (const each of entries) {
    if (each[field]) continue;
    addToList(lacking, each.piece.from, each);
    addToList(lacking, each.piece.to, each);
  }
  const reached = entries.filter(each => each[field]);
  const reach = (junction, value) =>
    lacking.get(junction)?.forEach(next => {
      if (next[field]) return;
      next[field] = value;
      reached.push(next);
    });
  for (const each of reached) {
    reach(each.piece.from, each[field]);
    reach(each.piece.to, each[field]);
  }
}

function listExpressways(graph) {
  const all = expresswayPieces(graph).map(piece => ({
    piece,
    road: '',
    ref: '',
    mainLine: null,
    isNational: false,
    isTolled: false,
  }));
  const main = all.filter(({ piece }) => piece.isMainLine);
  const roads = new Map();
  for (const each of main) {
    const { title } = each.piece;
    if (!roads.has(title)) {
      const key = roadKey(title.name);
      roads.set(title, isRoadName(key) ? key : '');
    }
    each.road = roads.get(title);
    each.ref = title.ref;
  }
  const motorways = main.filter(({ piece }) => piece.isExpressway);
  spread(motorways, 'road');
  spread(motorways, 'ref');

  const isStray = ({ road, ref, piece }) =>
    !road && !ref && piece.metres < STRAY_METRES;
  for (const each of main) if (!isStray(each)) each.mainLine = each;
  spread(all, 'mainLine');
  for (const each of main.filter(isStray)) {
    each.road = each.mainLine?.road ?? '';
    each.ref = each.mainLine?.ref ?? '';
    each.mainLine = each;
  }
  for (const each of all) {
    const { isMainLine, isExpressway, toll } = each.piece;
    each.isNational =
      isMainLine && isExpressway && !CITY_ROAD_NAME.test(each.road);
    each.isTolled = toll ?? each.isNational;
  }
  return all;
}

const listed = new WeakMap();

/**
 * `{ piece, road, ref, mainLine, isNational, isTolled }` for each of a graph's `expresswayPieces`. `mainLine` is the entry
 * itself, or the one that a ramp hangs on, if any. `isNational` marks the main line of an expressway that is not a city's
 * own, which is tolled unless its tag says otherwise. This is most of the work of laying tolls on a graph, so it is done once.
 */
export function expresswaysOf(graph) {
  if (!listed.has(graph)) listed.set(graph, listExpressways(graph));
  return listed.get(graph);
}
