// Which roads are tolled, and under which system.
import { addToList, expresswayPieces, piecesOfRoad, roadKey } from '#roads';

/** A bridge or a tunnel often has a name of its own, and belongs to the road that leads to it. */
const ROAD_NAME = /(?<!체험도|하부도)[로선길]$/;
/** Cities' own motorways, such as 올림픽대로 and 동부간선도로, are free unless they are tagged or have a fare. */
const CITY_ROAD_NAME = /((?<!도)로|(간선|고속화|도시고속|순환)도로|길)$/;

/** A nameless scrap of main line this short, such as a toll plaza among ramps, belongs to the road that they hang on. */
const STRAY_METRES = 1000;

/** Gives each piece with no `field` that of the nearest one that has, in steps over `pieces`. */
function spread(pieces, field) {
  const lacking = new Map();
  for (const piece of pieces) {
    if (piece[field]) continue;
    addToList(lacking, piece.from, piece);
    addToList(lacking, piece.to, piece);
  }
  const reached = pieces.filter(piece => piece[field]);
  const reach = (junction, value) => {
    for (const next of lacking.get(junction) ?? []) {
      if (next[field]) continue;
      next[field] = value;
      reached.push(next);
    }
  };
  for (const piece of reached) {
    reach(piece.from, piece[field]);
    reach(piece.to, piece[field]);
  }
}

const isWithin = ({ lat, lng }, { south, west, north, east }) =>
  lat >= (south ?? -90) &&
  lat <= (north ?? 90) &&
  lng >= (west ?? -180) &&
  lng <= (east ?? 180);

/** A piece of road with how it is tolled. A ramp has only `mainLine`, the piece that it hangs on. */
function tollPiece(piece) {
  return {
    piece,
    edge: piece.edge,
    from: piece.from,
    to: piece.to,
    road: '',
    ref: '',
    mainLine: null,
    /** 'closed', 'open' or 'free' */
    system: 'free',
    lanes: piece.lanes,
    /** The last section that it is in, or the key of its road: what shares one set of gates. */
    section: null,
    /** A private road's fare, spread over its length. */
    privateWonPerKm: null,
    /** `{ share, passage }` */
    gates: null,
  };
}

/** Gives each piece of main line its `road` and `ref`, and every piece its `mainLine`. */
function nameRoads(all, main) {
  const keys = new Map();
  for (const each of main) {
    const { title } = each.piece;
    if (!keys.has(title)) {
      const key = roadKey(title.name);
      keys.set(title, ROAD_NAME.test(key) ? key : '');
    }
    each.road = keys.get(title);
    each.ref = title.ref;
  }
  const motorways = main.filter(({ piece }) => piece.isExpressway);
  spread(motorways, 'road');
  spread(motorways, 'ref');

  const isStray = ({ road, ref, piece }) =>
    !road && !ref && piece.metres < STRAY_METRES;
  const strays = main.filter(isStray);
  for (const each of main) if (!isStray(each)) each.mainLine = each;
  spread(all, 'mainLine');
  for (const each of strays) {
    each.road = each.mainLine?.road ?? '';
    each.ref = each.mainLine?.ref ?? '';
    each.mainLine = each;
  }
}

/** The expressways and other toll roads of a graph, under the sections in force. */
export class TollRoads {
  #graph;
  #byRoad = new Map();
  #bySection = new Map();
  /** Toll pieces by edge. */
  byEdge = new Map();

  constructor(graph, sections) {
    this.#graph = graph;
    const all = expresswayPieces(graph).map(tollPiece);
    for (const each of all) this.byEdge.set(each.edge, each);
    const main = all.filter(({ piece }) => piece.isMainLine);
    nameRoads(all, main);
    for (const each of main) if (each.piece.isExpressway) this.#list(each);
    for (const section of sections) this.#apply(section);
    for (const each of main) {
      // The map's own tag outranks all that is inferred, though it cannot tell open from closed.
      const { toll } = each.piece;
      if (toll === false) each.system = 'free';
      else if (toll && each.system === 'free') each.system = 'closed';
    }
  }

  #list(each) {
    const isCityRoad = CITY_ROAD_NAME.test(each.road);
    each.system = isCityRoad ? 'free' : 'closed';
    each.section = each.road;
    addToList(this.#byRoad, each.road, each);
    // A city numbers its own roads.
    if (isCityRoad) return;
    for (const ref of each.ref.split(';')) addToList(this.#byRoad, ref, each);
  }

  /** The main line of the expressway with a name or a route number, and of any other road of that name. */
  #onRoad(road) {
    const key = roadKey(road);
    if (key === '') return [];
    if (this.#byRoad.has(key)) return this.#byRoad.get(key);
    return piecesOfRoad(this.#graph, key)
      .filter(piece => !piece.isExpressway)
      .map(piece => {
        if (!this.byEdge.has(piece.edge)) {
          const added = tollPiece(piece);
          added.mainLine = added;
          this.byEdge.set(piece.edge, added);
        }
        return this.byEdge.get(piece.edge);
      });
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
