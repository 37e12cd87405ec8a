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
// has a further vertex for each such history. That keeps the graph near a third the size of one with a vertex per arc.

/** Within this distance of a banned turn a U-turn costs time, or it would be the quick way round every ban. */
const U_TURN_ZONE_METRES = 150;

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
  const neighbours = banned.flatMap(junction =>
    network.arcsAt(junction).map(arc => network.endJunction(arc)),
  );
  const near = network
    .metresFrom(banned, U_TURN_ZONE_METRES, () => true)
    .keys();
  for (const junction of new Set([...near, ...neighbours])) {
    for (const arc of network.arcsIn(junction)) {
      if (network.flagsOf(arc) & TWO_WAY) add([arc]);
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
    for (const arc of network.arcsAt(junction)) {
      edges[field(arc ^ 1, EXIT)] = network.isDrivable(arc ^ 1)
        ? vertexAfter([arc ^ 1])
        : NO_VERTEX;
      // Every history that may take the arc leads to this dead-end vertex, from which points on the arc are reached.
      const entry = network.isDrivable(arc) ? vertexCount++ : NO_VERTEX;
      edges[field(arc, ENTRY)] = entry;
      if (entry === NO_VERTEX) continue;
      for (const { arcs, vertex } of [
        { arcs: [], vertex: junction },
        ...arrivals,
      ]) {
        const head = vertexAfter([...arcs, arc]);
        if (head === NO_VERTEX) continue;
        turnLinks.push(
          vertex,
          head,
          arcs.at(-1) === (arc ^ 1) ? arc | U_TURN : arc,
          vertex,
          entry,
          NO_ARC,
        );
      }
    }
  }
  return {
    edges,
    turnLinks: new Int32Array(turnLinks),
    junctionCount: network.junctionCount,
    vertexCount,
  };
}
