import { addToList } from '../groups.js';
import {
  CENTISECONDS,
  DECIMETRES,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  FLAGS,
  NO_ARC,
  NO_VERTEX,
  TWO_WAY,
  U_TURN,
} from '../layout.js';
import { townSlowdowns } from './towns.js';

// An ordinary junction is one vertex. Where the way that a car came in decides where it may go, the junction
// has a further vertex for each such history. That keeps the graph far smaller than one with a vertex for each arc.

/** This far from a banned turn, and one junction further, a U-turn costs time. Else it would be the quick way round every ban. */
const U_TURN_ZONE_METRES = 50;

/** The histories that matter: every start of a ban, and the arrivals at which a U-turn costs time. */
function listHistories(network, bans) {
  const histories = new Map();
  const add = arcs => {
    const key = arcs.join();
    if (!histories.has(key))
      histories.set(key, {
        arcs,
        vertex: network.junctionCount + histories.size,
      });
  };
  for (const ban of bans) {
    for (let length = 1; length < ban.length; length++)
      add(ban.slice(0, length));
  }
  const banned = [
    ...new Set(
      bans.flatMap(ban => ban.slice(1)).map(arc => network.startJunction[arc]),
    ),
  ];
  const isTwoWay = arc => network.flagsOf(arc) & TWO_WAY;
  const zone = network.metresFrom(banned, U_TURN_ZONE_METRES, isTwoWay);
  for (const [junction, metres] of zone) {
    for (const arc of network.arcsAt(junction).filter(isTwoWay)) {
      const leadsAway =
        (zone.get(network.endJunction(arc)) ?? Infinity) >= metres;
      if (leadsAway) add([arc]);
    }
  }
  return histories;
}

function edgeRecords(network) {
  const edges = new Int32Array(network.edgeCount * EDGE_SIZE);
  const slowdowns = townSlowdowns(network);
  network.roads.forEach(({ forwardKmh, backwardKmh }, edge) => {
    const record = edge * EDGE_SIZE;
    const metres = network.metres[edge];
    for (const direction of [0, 1]) {
      const kmh = (direction ? backwardKmh : forwardKmh) / slowdowns[edge];
      edges[record + ENTRY + direction] =
        network.startJunction[2 * edge + direction];
      edges[record + EXIT + direction] = network.endJunction(
        2 * edge + direction,
      );
      edges[record + CENTISECONDS + direction] = Math.max(
        1,
        Math.round((metres * 360) / kmh),
      );
    }
    edges[record + DECIMETRES] = Math.round(metres * 10);
    edges[record + FLAGS] = network.flags[edge];
  });
  return edges;
}

/** The edge records and `turnLinks` of a graph in which no path breaks a ban. See `allLinks`. */
export function buildSearchGraph(network, bans) {
  const banned = new Set(bans.map(ban => ban.join()));
  const histories = listHistories(network, bans);
  const edges = edgeRecords(network);
  const field = (arc, name) => (arc >> 1) * EDGE_SIZE + name + (arc & 1);

  /** The vertex that a car is at after these arcs, or NO_VERTEX if they end in a ban. */
  const vertexAfter = arcs => {
    const endings = arcs.map((_, first) => arcs.slice(first).join());
    if (endings.some(ending => banned.has(ending))) return NO_VERTEX;
    const longest = endings.find(ending => histories.has(ending));
    return longest
      ? histories.get(longest).vertex
      : network.endJunction(arcs.at(-1));
  };

  const byJunction = new Map();
  for (const history of histories.values())
    addToList(byJunction, network.endJunction(history.arcs.at(-1)), history);

  const turnLinks = [];
  let vertexCount = network.junctionCount + histories.size;
  for (const [junction, arrivals] of byJunction) {
    const starts = [{ arcs: [], vertex: junction }, ...arrivals];
    // Points on an arc are reached from one dead-end vertex, which gathers all the vertices that may take the arc.
    const gatherers = new Map();
    const gathererOf = tails => {
      const key = tails.join();
      if (!gatherers.has(key)) {
        for (const tail of tails) turnLinks.push(tail, vertexCount, NO_ARC);
        gatherers.set(key, vertexCount++);
      }
      return gatherers.get(key);
    };
    const linkUp = arc => {
      const tails = [];
      for (const { arcs, vertex } of starts) {
        const head = vertexAfter([...arcs, arc]);
        if (head === NO_VERTEX) continue;
        turnLinks.push(
          vertex,
          head,
          arcs.at(-1) === (arc ^ 1) ? arc | U_TURN : arc,
        );
        tails.push(vertex);
      }
      return gathererOf(tails);
    };
    for (const arc of network.arcsAt(junction)) {
      edges[field(arc, ENTRY)] = network.isDrivable(arc)
        ? linkUp(arc)
        : NO_VERTEX;
      edges[field(arc ^ 1, EXIT)] = network.isDrivable(arc ^ 1)
        ? vertexAfter([arc ^ 1])
        : NO_VERTEX;
    }
  }
  return {
    edges,
    turnLinks: new Int32Array(turnLinks),
    junctionCount: network.junctionCount,
    vertexCount,
  };
}
