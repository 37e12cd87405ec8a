import {
  AISLE,
  ARC_MASK,
  AWKWARD_TURN,
  CENTISECONDS,
  CHARGED,
  CLASS_MASK,
  CROSS_TURN,
  DECIMETRES,
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  FREE_ALONG,
  GATEWAY,
  hasArc,
  LAST_RESORT,
  MINOR,
  TOLL_GATE,
  TURN_AT_FIRST,
  U_TURN,
} from './layout.js';

// A cost is two doubles, each holding two whole numbers, so that sums are exact in any order:
//   major = weight in centiseconds * SHIFT + decimetres
//   minor = centiseconds * SHIFT + decimetres off the expressway
// Costs compare by major, then by minor. Paths that tie on weight therefore give every search the same figures.
// The 53 bits of a double hold 372 hours and 6,700 km.
export const SHIFT = 2 ** 26;

const SECOND = 100;
const MINUTE = 60 * SECOND;

// These weigh on the choice of route without being driving time, so that what they mark is never a short cut.
const GATEWAY_CENTISECONDS = 30 * MINUTE;
const AISLE_CENTISECONDS = 3 * MINUTE;

const TURN_CENTISECONDS = 8 * SECOND;
/** By kind: the time that a turn takes, and the further weight against it. */
const TURNS = new Map([
  [CROSS_TURN, { time: TURN_CENTISECONDS, against: 0 }],
  [U_TURN, { time: MINUTE, against: 0 }],
  [AWKWARD_TURN, { time: 45 * SECOND, against: 135 * SECOND }],
  [LAST_RESORT, { time: MINUTE, against: 20 * MINUTE }],
]);
const NO_TURN = { time: 0, against: 0 };
export const turnOf = kind => (kind && TURNS.get(kind)) || NO_TURN;
/** Across the oncoming traffic of a main road, into a stop or out of it. */
export const CROSSING_CENTISECONDS = 30 * SECOND;

export const isCheaper = (major, minor, thanMajor, thanMinor) =>
  major < thanMajor || (major === thanMajor && minor < thanMinor);

/** In centiseconds, for the whole arc. */
function weightOf(edges, arc, weighting) {
  const record = (arc >> 1) * EDGE_SIZE;
  const flags = edges[record + FLAGS];
  let weight = edges[record + CENTISECONDS + (arc & 1)];
  if (!(flags & EXPRESSWAY))
    weight *=
      (flags & CLASS_MASK) < MINOR
        ? weighting.offExpressway
        : weighting.onSideStreet;
  let secondsPerKm = weighting.secondsPerKm;
  if (!(flags & (FREE_ALONG << (arc & 1)))) {
    if (flags & CHARGED) {
      secondsPerKm += weighting.secondsPerTolledKm;
      weight += SECOND * weighting.secondsPerTolledEdge;
    }
    if (flags & TOLL_GATE) weight += SECOND * weighting.secondsPerTollGate;
  }
  if (flags & GATEWAY) weight += GATEWAY_CENTISECONDS;
  if (flags & AISLE) weight += AISLE_CENTISECONDS;
  return weight + (edges[record + DECIMETRES] * secondsPerKm) / 100;
}

/** The time of the turn onto an arc at its start. That of the turn off it at its end is its opposite's. */
export const turnOnto = (edges, arc) =>
  edges[(arc >> 1) * EDGE_SIZE + FLAGS] & (TURN_AT_FIRST << (arc & 1))
    ? TURN_CENTISECONDS
    : 0;

const turnMajor = (turning, weighting) =>
  Math.round(turning * weighting.offExpressway) * SHIFT;

/** The major cost of driving a share (0 to 1) of an arc, and of `turning` for some centiseconds. */
export const arcMajor = (edges, arc, share, turning, weighting) =>
  Math.round(weightOf(edges, arc, weighting) * share) * SHIFT +
  turnMajor(turning, weighting) +
  Math.round(edges[(arc >> 1) * EDGE_SIZE + DECIMETRES] * share);

/** The minor cost of the same. */
export function arcMinor(edges, arc, share, turning) {
  const record = (arc >> 1) * EDGE_SIZE;
  const time = Math.round(edges[record + CENTISECONDS + (arc & 1)] * share);
  const off =
    edges[record + FLAGS] & EXPRESSWAY ? 0 : edges[record + DECIMETRES];
  return (time + turning) * SHIFT + Math.round(off * share);
}

/** The cost of every link, by its label. No link is free, or a search could settle a vertex too early. */
export function linkCosts(edges, labels, weighting) {
  const major = new Float64Array(labels.length);
  const minor = new Float64Array(labels.length);
  labels.forEach((label, link) => {
    const { time, against } = turnOf(label & ~ARC_MASK);
    if (hasArc(label)) {
      const arc = label & ARC_MASK;
      const turning = time + turnOnto(edges, arc) + turnOnto(edges, arc ^ 1);
      major[link] = arcMajor(edges, arc, 1, turning + against, weighting);
      minor[link] = arcMinor(edges, arc, 1, turning);
    } else {
      major[link] = turnMajor(time + against, weighting) || SHIFT;
      minor[link] = time * SHIFT;
    }
  });
  return { major, minor };
}

export const secondsOf = cost => Math.floor(cost / SHIFT) / 100;
export const metresOf = cost => (cost - Math.floor(cost / SHIFT) * SHIFT) / 10;
