// Puts gates on the roads. A listed position is often the toll office's, up to 100 m aside and as near to a ramp as to
// the main line, so position alone never decides that a gate charges: a section or a fare must name it.
import {
  addToList,
  crossingsAt,
  nearestPiece,
  pieceOf,
  roadKey,
  tollBooths,
} from '#roads';
import { straightKm } from '#rules';

/** A listed gate is this near its road, and a plaza, or a road's two carriageways, lie within as much. */
const PLAZA_METRES = 150;
/** A gate placed by its address is still this near a toll road. */
const GEOCODED_METRES = 1000;
/** A booth is a point of its own lane. */
const BOOTH_METRES = 3;
/** Booths and gates this close are one plaza. */
const SAME_PLAZA_KM = 0.3;

/** `대동(개)`, `대동 요금소` and `대동TG` are all 대동. */
const gateKey = name =>
  roadKey(name).replace(/요금소|톨게이트|영업소|TG/gi, '');

const RAMP_NAME = /(IC|나들목)$/i;

function byName(points) {
  const lists = new Map();
  for (const point of points) addToList(lists, gateKey(point.name), point);
  return lists;
}

const isOnMainLine = each => each.piece.isMainLine;

/** The map's booths and the listed gates. */
export class Gates {
  #graph;
  #roads;
  #byEdge;
  #booths;
  #boothsByName;
  #listedByName;
  #placed = new Set();

  constructor(graph, roads, listed) {
    this.#graph = graph;
    this.#roads = roads;
    this.#byEdge = roads.byEdge;
    this.#booths = tollBooths(graph);
    this.#boothsByName = byName(this.#booths);
    this.#listedByName = byName(listed);
  }

  #nearest(point, reachMetres, accepts) {
    const acceptsEdge = edge =>
      this.#byEdge.has(edge) && accepts(this.#byEdge.get(edge));
    const place = nearestPiece(this.#graph, point, reachMetres, acceptsEdge);
    return (
      place && {
        ...place,
        point,
        reachMetres,
        acceptsEdge,
        on: this.#byEdge.get(place.edge),
      }
    );
  }

  /** Where a line across the road cuts it, as `{ on, share, point }`. */
  #across(place) {
    if (!place) return [];
    const { point, reachMetres, acceptsEdge } = place;
    return crossingsAt(this.#graph, place, reachMetres, acceptsEdge).map(
      ({ edge, share }) => ({
        on: this.#byEdge.get(edge),
        share,
        point,
      }),
    );
  }

  #atBooths(booths, accepts) {
    return booths.flatMap(booth =>
      this.#across(this.#nearest(booth, BOOTH_METRES, accepts)),
    );
  }

  charges(listed) {
    return this.#placed.has(listed);
  }

  isByRoad(point) {
    return Boolean(this.#nearest(point, GEOCODED_METRES, () => true));
  }

  isKnown(name) {
    const key = gateKey(name);
    return this.#boothsByName.has(key) || this.#listedByName.has(key);
  }

  /** Where the gate of a name stands on some main-line `pieces` or, unless `isMainLine`, on their ramps. */
  find(name, pieces, isMainLine) {
    const own = new Set(pieces);
    const key = gateKey(name);
    const isOwn = each => own.has(each.mainLine);
    const fits = each =>
      isOwn(each) && (isOnMainLine(each) ? !RAMP_NAME.test(key) : !isMainLine);
    const atBooths = this.#atBooths(this.#boothsByName.get(key) ?? [], fits);
    if (atBooths.length > 0) return atBooths;

    const [nearest] = (this.#listedByName.get(key) ?? [])
      .map(point => this.#nearest(point, PLAZA_METRES, fits))
      .filter(Boolean)
      .sort((one, other) => one.metres - other.metres);
    if (!nearest) return [];
    const isAlike = each =>
      isOwn(each) && isOnMainLine(each) === isOnMainLine(nearest.on);
    return this.#across(this.#nearest(nearest.point, PLAZA_METRES, isAlike));
  }

  /** Where a gate would stand on the longest of some pieces, and on the carriageway beside it. */
  midway(pieces) {
    const own = new Set(pieces);
    const { piece } = pieces.reduce((longest, each) =>
      each.piece.metres > longest.piece.metres ? each : longest,
    );
    return this.#across(
      this.#nearest(piece, PLAZA_METRES, each => own.has(each)),
    );
  }

  /** All but those of a plaza that already charges. */
  #idleBooths() {
    const placed = [...this.#placed];
    return this.#booths.filter(booth =>
      placed.every(point => straightKm(point, booth) > SAME_PLAZA_KM),
    );
  }

  /** Where the map's idle booths stand on the pieces that `accepts`. */
  otherBooths(accepts) {
    return this.#atBooths(this.#idleBooths(), accepts);
  }

  /**
   * Where idle booths stand on through roads that no tag or section says anything of. One by a tolled road is that road's
   * own gate, and one on a service road is a car park's.
   */
  strayBooths() {
    const isUntagged = piece => piece.isMainLine && piece.toll === null;
    const isTolled = ({ mainLine }) => mainLine && mainLine.system !== 'free';
    const booths = this.#idleBooths().filter(
      booth => !this.#nearest(booth, 1000 * SAME_PLAZA_KM, isTolled),
    );
    for (const booth of booths) {
      const place = nearestPiece(this.#graph, booth, BOOTH_METRES, edge =>
        isUntagged(pieceOf(this.#graph, edge)),
      );
      if (place) this.#roads.add(pieceOf(this.#graph, place.edge));
    }
    return this.#atBooths(
      booths,
      ({ piece, section }) => isUntagged(piece) && !section,
    );
  }

  /** Charges `passageAt(piece)` at each crossing, once however many lanes' booths cut the same piece. */
  charge(crossings, passageAt) {
    for (const { on, share, point } of crossings) {
      this.#placed.add(point);
      on.gates ??= [];
      const isTaken = on.gates.some(
        other =>
          Math.abs(other.share - share) * on.piece.metres <
          1000 * SAME_PLAZA_KM,
      );
      if (isTaken) continue;
      on.gates.push({ share, passage: passageAt(on) });
      on.gates.sort((one, other) => one.share - other.share);
    }
  }
}
