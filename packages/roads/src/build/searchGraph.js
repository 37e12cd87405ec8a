import { addToList } from '../groups.js';
import {
  ARC_MASK,
  CENTISECONDS,
  CROSS_TURN,
  DECIMETRES,
  EDGE_SIZE,
  ENTRY,
  EXIT,
  FLAGS,
  NO_VERTEX,
  TURN_AT_FIRST,
  TWO_WAY,
  U_TURN,
} from '../layout.js';
import { cornersAt } from './corners.js';
import { listHairpins } from './hairpins.js';
import { townSlowdowns } from './towns.js';

// An ordinary junction is one plain vertex, and a crossroads of equals is two (see corners.js). Where the way that a car came
// in decides where it may go, the junction has a further vertex for each such history. That keeps the graph far smaller
// than one with a vertex for each arc.

/** This far from a banned turn or a hairpin at a fast road, and one junction further, a U-turn costs time. Else it would be the quick way round every ban. */
const U_TURN_ZONE_METRES = 50;

/** The histories that matter, as lists of arcs by key: every start of a ban, and the arrivals at which turning back costs time. */
function listHistories(network, bans, hairpins) {
  const histories = new Map();
  const add = arcs => histories.set(arcs.join(), arcs);
  for (const ban of bans) {
    for (let length = 1; length < ban.length; length++)
      add(ban.slice(0, length));
  }
  for (const { from } of hairpins) add([from]);
  const bannedArcs = [
    ...bans.flatMap(ban => ban.slice(1)),
    ...hairpins
      .filter(({ from, to, kind }) => kind !== U_TURN && to !== (from ^ 1))
      .map(({ to }) => to),
  ];
  const banned = [
    ...new Set(bannedArcs.map(arc => network.startJunction[arc])),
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

const field = (arc, name) => (arc >> 1) * EDGE_SIZE + name + (arc & 1);

/** Puts the cost of ordinary turns into `edges` and `turnLinks`, and returns the junction of each second vertex. */
function addCorners(network, edges, turnLinks, hasHistories) {
  const crossroads = [];
  for (let junction = 0; junction < network.junctionCount; junction++) {
    const { turning, across } = cornersAt(network, junction);
    const parted = hasHistories(junction) ? [] : across;
    const second = network.junctionCount + crossroads.length;
    for (const arm of turning) {
      if (parted.includes(arm))
        edges[field(arm, ENTRY)] = edges[field(arm ^ 1, EXIT)] = second;
      else edges[(arm >> 1) * EDGE_SIZE + FLAGS] |= TURN_AT_FIRST << (arm & 1);
    }
    if (parted.length === 0) continue;
    const label = CROSS_TURN | ARC_MASK;
    turnLinks.push(junction, second, label, second, junction, label);
    crossroads.push(junction);
  }
  return crossroads;
}

/** The edge records and `turnLinks` of a graph in which no path breaks a ban, and turns take time. See `allLinks` and ../junctions.js. */
export function buildSearchGraph(network, bans) {
  const banned = new Set(bans.map(ban => ban.join()));
  const hairpins = listHairpins(network);
  const hairpinKinds = new Map(
    hairpins.map(({ from, to, kind }) => [[from, to].join(), kind]),
  );
  const histories = listHistories(network, bans, hairpins);
  const byJunction = new Map();
  for (const arcs of histories.values())
    addToList(byJunction, network.endJunction(arcs.at(-1)), arcs);

  const edges = edgeRecords(network);
  const turnLinks = [];
  const crossroads = addCorners(network, edges, turnLinks, junction =>
    byJunction.has(junction),
  );
  const plainVertexCount = network.junctionCount + crossroads.length;
  const vertexCount = plainVertexCount + histories.size;
  const historyVertices = new Map(
    Array.from(histories.keys(), (key, index) => [
      key,
      plainVertexCount + index,
    ]),
  );
  const approaches = [];

  /** The vertex that a car is at after these arcs, or NO_VERTEX if they end in a ban. */
  const vertexAfter = arcs => {
    const endings = arcs.map((_, first) => arcs.slice(first).join());
    if (endings.some(ending => banned.has(ending))) return NO_VERTEX;
    const longest = endings.find(ending => historyVertices.has(ending));
    if (longest) return historyVertices.get(longest);
    const junction = network.endJunction(arcs.at(-1));
    return byJunction.has(junction)
      ? junction
      : edges[field(arcs.at(-1), EXIT)];
  };
  const kindOfTurn = (from, to) =>
    hairpinKinds.get([from, to].join()) ?? (from === (to ^ 1) ? U_TURN : 0);

  for (const [junction, arrivals] of byJunction) {
    const starts = [
      { arcs: [], vertex: junction },
      ...arrivals.map(arcs => ({
        arcs,
        vertex: historyVertices.get(arcs.join()),
      })),
    ];
    for (const arc of network.arcsAt(junction)) {
      const turns = [];
      for (const { arcs, vertex } of starts) {
        const head = vertexAfter([...arcs, arc]);
        if (head === NO_VERTEX) continue;
        const kind = kindOfTurn(arcs.at(-1), arc);
        if (network.isDrivable(arc)) turnLinks.push(vertex, head, kind | arc);
        turns.push(vertex, kind);
      }
      edges[field(arc, ENTRY)] = vertexCount + approaches.length;
      approaches.push(turns.length / 2, ...turns);
      edges[field(arc ^ 1, EXIT)] = vertexAfter([arc ^ 1]);
    }
  }
  const junctionOf = crossroads.concat(
    Array.from(histories.values(), arcs => network.endJunction(arcs.at(-1))),
  );
  return {
    edges,
    turnLinks: new Int32Array(turnLinks),
    junctionOf: new Int32Array(junctionOf),
    approaches: new Int32Array(approaches),
    junctionCount: network.junctionCount,
    plainVertexCount,
    vertexCount,
  };
}
