import { EDGE_SIZE, FLAGS, LINK, REST_AREA } from '../layout.js';
import { titleOf } from '../streets.js';
import { drivenMetres } from './drivenMetres.js';
import { spokenNames } from './spokenNames.js';

/** A main road carries at least this share of the drive, or this far. */
const LEAST_SHARE = 0.06;
const ENOUGH_METRES = 15_000;
const MOST_ROADS = 6;

/** `{ names, metres }` for each stretch that goes by one name. Ramps and nameless pieces do not break one. */
function listStretches(graph, routes) {
  const spokenOf = spokenNames(graph);
  const stretches = [];
  let [stretch, spoken, lastTitle] = [null, null, -1];
  const follow = ({ street, names }) => {
    const shared = stretch?.names.filter(name => names.includes(name)) ?? [];
    // The number is often missing from a part of a numbered road.
    const lacksNumber = street === names[0] && street === stretch?.street;
    if (shared.length > 0) stretch.names = shared;
    else if (!lacksNumber)
      stretches.push((stretch = { names, street, metres: 0 }));
    stretch.street = street || stretch.street;
  };
  for (const route of routes) {
    for (let at = 0; at < route.arcs.length; at++) {
      const edge = route.arcs[at] >> 1;
      const flags = graph.edges[edge * EDGE_SIZE + FLAGS];
      if (flags & (LINK | REST_AREA)) continue;
      const title = titleOf(graph, edge);
      if (title !== lastTitle) {
        lastTitle = title;
        spoken = spokenOf(title, flags);
        if (spoken.names.length > 0) follow(spoken);
      }
      if (spoken.names.length > 0)
        stretch.metres += drivenMetres(graph, route, at);
    }
  }
  return stretches;
}

/** Joins the stretches of one road that only short ones part, as where a car leaves it for a stop. */
function joinAcrossShort(stretches, leastMetres) {
  const roads = [];
  for (const { names, metres } of stretches) {
    let back = roads.length - 1;
    for (
      let between = 0;
      back >= 0 && !names.includes(roads[back].name);
      back--
    ) {
      between += roads[back].metres;
      if (between >= leastMetres) back = 0;
    }
    if (back < 0) roads.push({ name: names[0], metres });
    else roads[back].metres += metres;
  }
  return roads;
}

/** The names of the main roads of routes that follow one another, in driving order. */
export function mainRoads(graph, routes) {
  const metres = routes.reduce((sum, route) => sum + route.metres, 0);
  const leastMetres = Math.min(ENOUGH_METRES, LEAST_SHARE * metres);
  const roads = joinAcrossShort(
    listStretches(graph, routes),
    leastMetres,
  ).filter(road => road.metres >= leastMetres && road.metres > 0);
  const longest = roads
    .toSorted((one, other) => other.metres - one.metres)
    .slice(0, MOST_ROADS);
  return roads
    .filter(road => longest.includes(road))
    .map(({ name }) => name)
    .filter((name, at, names) => name !== names[at - 1]);
}
