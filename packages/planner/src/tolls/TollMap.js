import { roadKey, Tally } from '#roads';
import { straightKm } from '#rules';
import { Gates } from './gates.js';
import {
  closedRoad,
  gate,
  join,
  NOTHING,
  openRoad,
  STREET,
  toHundreds,
} from './passage.js';
import { TollRoads } from './tollRoads.js';

const WIDE_LANES = 6;
const NARROW_LANES = 2;
/** A fare's place is a gate unless it is empty, a stretch such as `일산-퇴계원`, or says "the whole road". */
const WHOLE_ROAD = /^(전구간)?$|.[-~].+/;
/** Parts of one road may go by other names, but not for longer than this. */
const LONGEST_GAP_KM = 15;

const gatesOf = section =>
  section.gates?.split(',').map(name => name.trim()) ?? [];

/** The length in one direction. */
const lengthKm = pieces =>
  pieces.reduce(
    (km, { piece }) => km + piece.metres / (piece.isOneWay ? 2000 : 1000),
    0,
  );

const areNamesakes = pieces => {
  const mostKm = lengthKm(pieces) + LONGEST_GAP_KM;
  return pieces.some(
    ({ piece }) => straightKm(piece, pieces[0].piece) > mostKm,
  );
};

/** What each road of a graph charges under the rates, sections, gates and fares of one day. */
export class TollMap {
  #roads;
  #gates;
  #mainLineGates;
  /** The open sections whose main-line gates are known. The others are estimated by distance. */
  #gated = new Set();
  /** For each fare, `{ km }` or the `{ lat, lng }` of its gate once it is on the roads, or else its `problem`. */
  matches = new Map();

  constructor(graph, { rates, sections, gates, fares }) {
    this.rates = rates;
    this.#roads = new TollRoads(graph, sections);
    this.#gates = new Gates(graph, this.#roads, gates);
    this.#mainLineGates = new Set(sections.flatMap(gatesOf));
    for (const fare of fares) this.matches.set(fare, this.#placeFare(fare));
    for (const section of sections) this.#placeOpenGates(section);
    this.#chargeOpenFare(
      this.#gates.otherBooths(({ mainLine }) => this.#isPublicOpen(mainLine)),
    );

    this.join = (before, after) => join(before, after, rates.entryWon);
    this.tally = new Tally(graph, {
      nothing: NOTHING,
      street: STREET,
      join: this.join,
      ofEdge: (edge, from, to) => this.#passageOn(edge, from, to),
      listedEdges: [...this.#roads.byEdge.values()]
        .filter(
          each =>
            each.gates || each.system !== 'free' || !each.piece.isMainLine,
        )
        .map(({ piece }) => piece.edge),
    });
  }

  /** `{ km }` of a section in force, or its `problem`. */
  matchOfSection({ name }) {
    const km = lengthKm(this.#roads.section(name));
    return km > 0 ? { km } : { problem: 'noRoad' };
  }

  /** `{ charges }` for a listed gate, or its `problem`. One that does not charge is only known by name. */
  matchOfGate(listed) {
    if (this.#gates.charges(listed)) return { charges: true };
    return this.#gates.isByRoad(listed)
      ? { charges: false }
      : { problem: 'noRoad' };
  }

  #placeFare({ road, place: given, won }) {
    const place = given ?? '';
    const pieces = this.#roads.section(place) ?? this.#roads.named(road);
    if (pieces.length === 0) return { problem: 'noRoad' };
    const isExpressway = pieces[0].piece.isExpressway;
    const passage = gate({ [isExpressway ? 'privateWon' : 'localWon']: won });
    if (!WHOLE_ROAD.test(roadKey(place))) {
      const isMainLine =
        place.includes('본선') || this.#mainLineGates.has(place);
      const crossings = this.#gates.find(place, pieces, isMainLine);
      if (crossings.length === 0)
        return {
          problem: this.#gates.isKnown(place) ? 'gateOffRoad' : 'noGate',
        };
      return this.#chargeOwnFare(pieces, crossings, passage);
    }
    if (areNamesakes(pieces)) return { problem: 'severalRoads' };
    if (!isExpressway)
      return this.#chargeOwnFare(pieces, this.#gates.midway(pieces), passage);
    return this.#spreadFare(pieces, won);
  }

  /** A main-line gate pays for its own section of the road, and leaves the rest as it is. */
  #chargeOwnFare(pieces, crossings, passage) {
    if (crossings.length === 0) return { problem: 'noRoad' };
    this.#gates.charge(crossings, () => passage);
    const mainLine = crossings.find(({ on }) => on.piece.isMainLine)?.on;
    for (const each of mainLine ? pieces : []) {
      if (each.section !== mainLine.section) continue;
      each.system = 'open';
      each.privateWonPerKm = 0;
    }
    const { lat, lng } = crossings[0].point;
    return { lat, lng };
  }

  #spreadFare(pieces, won) {
    const km = lengthKm(pieces);
    const isClosed = pieces.some(({ system }) => system === 'closed');
    const wonPerKm =
      Math.max(0, won - (isClosed ? this.rates.entryWon : 0)) / km;
    // No private road is half the public price, so this is the fare of a part that no section marks out.
    if (won / km < this.rates.wonPerKm / 2) return { problem: 'roadTooLong' };
    for (const each of pieces) {
      each.system = isClosed ? 'closed' : 'open';
      each.privateWonPerKm = wonPerKm;
    }
    return { km };
  }

  #isPublicOpen(each) {
    return each?.system === 'open' && each.privateWonPerKm === null;
  }

  /** With only some of a section's gates, a drive past the others would be free. */
  #placeOpenGates(section) {
    const pieces = this.#roads
      .section(section.name)
      .filter(each => this.#isPublicOpen(each));
    const found = gatesOf(section).map(name =>
      this.#gates.find(name, pieces, true),
    );
    if (found.every(crossings => crossings.length > 0))
      this.#chargeOpenFare(found.flat());
  }

  #chargeOpenFare(crossings) {
    const { openGateWon, openGateKm } = this.rates;
    this.#gates.charge(crossings, ({ mainLine }) =>
      gate({
        publicWon: toHundreds(
          openGateWon + openGateKm * this.#wonPerKm(mainLine),
        ),
      }),
    );
    for (const { on } of crossings)
      if (on.piece.isMainLine) this.#gated.add(on.section);
  }

  #wonPerKm({ lanes }) {
    const { wonPerKm, wideSurchargePct, narrowDiscountPct } = this.rates;
    if (lanes >= WIDE_LANES) return wonPerKm * (1 + wideSurchargePct / 100);
    if (lanes > 0 && lanes <= NARROW_LANES)
      return wonPerKm * (1 - narrowDiscountPct / 100);
    return wonPerKm;
  }

  #passageOn(edge, from, to) {
    const each = this.#roads.byEdge.get(edge);
    if (!each) return STREET;
    let passage = this.#roadPassage(
      each,
      ((to - from) * each.piece.metres) / 1000,
    );
    for (const { share, passage: fare } of each.gates ?? []) {
      if (from <= share && (share < to || to === 1))
        passage = this.join(passage, fare);
    }
    return passage;
  }

  #roadPassage(each, km) {
    const { piece, system, privateWonPerKm } = each;
    // A ramp to a street passes the gate, even for a car that turns round at its foot.
    if (!piece.isMainLine) return piece.endsAtStreet ? STREET : NOTHING;
    if (system === 'free') return STREET;
    const road = system === 'closed' ? closedRoad : openRoad;
    if (privateWonPerKm !== null) return road(0, km * privateWonPerKm);
    const paysAtGates = system === 'open' && this.#gated.has(each.section);
    return paysAtGates ? STREET : road(km * this.#wonPerKm(each), 0);
  }
}
