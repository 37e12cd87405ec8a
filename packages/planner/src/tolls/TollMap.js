import { roadKey, Tally } from '#roads';
import { straightKm } from '#rules';
import { toHundreds } from './bill.js';
import { Gates } from './gates.js';
import {
  CLOSED,
  GATE,
  join,
  NOTHING,
  OPEN,
  passageOf,
  RAMP,
  street,
} from './passage.js';
import { TollRoads } from './tollRoads.js';

const WIDE_LANES = 6;
const NARROW_LANES = 2;
/** A fare's place is a gate unless it is empty, a stretch such as `일산-퇴계원`, or says "the whole road". */
const WHOLE_ROAD = /^(전구간)?$|.[-~].+/;
/** Parts of one road may go by other names, but not for longer than this. */
const LONGEST_GAP_KM = 15;

const gate = fare => passageOf(GATE, 0, fare);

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
    // A booth means a fare. Where nothing tells how much, a public gate's stands in for it.
    this.#gates.charge(this.#gates.strayBooths(), on =>
      gate({ localWon: this.#openFareOn(on) }),
    );

    this.tally = new Tally(graph, {
      nothing: NOTHING,
      street,
      join,
      ofEdge: (...part) => this.#passageOn(...part),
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
    const passage = gate({
      [pieces[0].isNational ? 'privateWon' : 'localWon']: won,
    });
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
    if (!pieces[0].piece.isExpressway)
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
    this.#gates.charge(crossings, ({ mainLine }) =>
      gate({ publicWon: this.#openFareOn(mainLine) }),
    );
    for (const { on } of crossings)
      if (on.piece.isMainLine) this.#gated.add(on.section);
  }

  #openFareOn(each) {
    const { openGateWon, openGateKm } = this.rates;
    return toHundreds(openGateWon + openGateKm * this.#wonPerKm(each));
  }

  #wonPerKm({ lanes }) {
    const { wonPerKm, wideSurchargePct, narrowDiscountPct } = this.rates;
    if (lanes >= WIDE_LANES) return wonPerKm * (1 + wideSurchargePct / 100);
    if (lanes > 0 && lanes <= NARROW_LANES)
      return wonPerKm * (1 - narrowDiscountPct / 100);
    return wonPerKm;
  }

  #passageOn(edge, from, to, direction, seconds) {
    const each = this.#roads.byEdge.get(edge);
    if (!each || direction === each.piece.freeDirection) return street(seconds);
    const roadOver = share =>
      this.#roadPassage(
        each,
        (share * each.piece.metres) / 1000,
        (seconds * share) / (to - from),
      );
    const parts = [];
    let reached = from;
    for (const { share, passage } of each.gates ?? []) {
      if (share < from || (share >= to && to < 1)) continue;
      parts.push(roadOver(share - reached), passage);
      reached = share;
    }
    parts.push(roadOver(to - reached));
    return (direction ? parts.reverse() : parts).reduce(join);
  }

  #roadPassage(each, km, seconds) {
    const { piece, system, privateWonPerKm, isNational } = each;
    // A ramp to a street passes the gate, even for a car that turns round at its foot.
    if (!piece.isMainLine)
      return piece.endsAtStreet ? street(seconds) : passageOf(RAMP, seconds);
    const isPrivate = privateWonPerKm !== null;
    const won = km * (privateWonPerKm ?? this.#wonPerKm(each));
    const paysAtGates =
      system === 'open' &&
      (isPrivate ? privateWonPerKm === 0 : this.#gated.has(each.section));
    if (system === 'free' || paysAtGates) return street(seconds);
    const payee = isPrivate ? 'privateWon' : 'publicWon';
    return passageOf(system === 'closed' ? CLOSED : OPEN, seconds, {
      [isNational ? payee : 'localWon']: won,
    });
  }
}
