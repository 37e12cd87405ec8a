// Which roads are tolled, and under which system.
import { addToList, expresswaysOf, piecesOfRoad, roadKey } from '#roads';

const isWithin = ({ lat, lng }, { south, west, north, east }) =>
  lat >= (south ?? -90) &&
  lat <= (north ?? 90) &&
  lng >= (west ?? -180) &&
  lng <= (east ?? 180);

/** A piece of road with how it is tolled. */
const tollPiece = piece => ({
  piece,
  /** The toll piece itself, or the one that a ramp hangs on. */
  mainLine: null,
  /** Of a national expressway, public or private, as against a city's or a province's own toll road. */
  isNational: false,
  /** 'closed', 'open' or 'free' */
  system: 'free',
  lanes: piece.lanes,
  /** The last section that it is in: what shares one set of gates. */
  section: null,
  /** A private road's fare, spread over its length. */
  privateWonPerKm: null,
  /** `{ share, passage }` */
  gates: null,
});

/** The expressways and other toll roads of a graph, under the sections in force. */
export class TollRoads {
  #graph;
  #byRoad = new Map();
  #bySection = new Map();
  /** Toll pieces by edge. */
  byEdge = new Map();

  constructor(graph, sections) {
    this.#graph = graph;
    const expressways = expresswaysOf(graph);
    for (const { piece } of expressways)
      this.byEdge.set(piece.edge, tollPiece(piece));
    for (const { piece, road, ref, mainLine, isNational } of expressways) {
      const each = this.byEdge.get(piece.edge);
      each.mainLine = mainLine && this.byEdge.get(mainLine.piece.edge);
      each.isNational = isNational;
      if (piece.isMainLine && piece.isExpressway) this.#list(each, road, ref);
    }
    for (const section of sections) this.#apply(section);
    for (const each of this.byEdge.values()) {
      // The map's own tag outranks all that is inferred, though it cannot tell open from closed.
      const { toll } = each.piece;
      if (toll === false) each.system = 'free';
      else if (toll && each.system === 'free') each.system = 'closed';
    }
  }

  #list(each, road, refs) {
    addToList(this.#byRoad, road, each);
    // A city numbers its own roads.
    if (!each.isNational) return;
    each.system = 'closed';
    for (const ref of refs.split(';')) addToList(this.#byRoad, ref, each);
  }

  /** The main line of the expressway with a name or a route number, or else of any other road of that name. */
  #onRoad(road) {
    const key = roadKey(road);
    if (key === '') return [];
    if (this.#byRoad.has(key)) return this.#byRoad.get(key);
    return piecesOfRoad(this.#graph, key)
      .filter(piece => !piece.isExpressway)
      .map(piece => this.add(piece));
  }

  /** The toll piece for a main line off the expressways. It is free until it is given a fare. */
  add(piece) {
    if (!this.byEdge.has(piece.edge)) {
      const added = tollPiece(piece);
      added.mainLine = added;
      this.byEdge.set(piece.edge, added);
    }
    return this.byEdge.get(piece.edge);
  }

  #apply(section) {
    const pieces = this.#onRoad(section.road).filter(({ piece }) =>
      isWithin(piece, section),
    );
    const key = roadKey(section.name);
    this.#bySection.set(key, pieces);
    for (const each of pieces) {
      each.section = key;
      each.system = section.system ?? each.system;
      each.lanes = each.piece.lanes || (section.lanes ?? each.lanes);
    }
  }

  /** The main line of the section with a name, or undefined if there is no such section. */
  section(name) {
    return this.#bySection.get(roadKey(name));
  }

  /** The main line of the section or else the road with a name. */
  named(name) {
    return this.section(name) ?? this.#onRoad(name);
  }
}
