import {
  ARC_MASK,
  CENTISECONDS,
  CHARGED,
  CLASS_MASK,
  DECIMETRES,
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  FREE_ALONG,
  GATEWAY,
  MINOR,
  NO_ARC,
  TOLL_GATE,
  U_TURN,
} from './layout.js';

// A cost is two doubles, each holding two whole numbers, so that sums are exact in any order:
//   major = weight in centiseconds * SHIFT + decimetres
//   minor = centiseconds * SHIFT + decimetres off the expressway
// Costs compare by major, then by minor. Paths that tie on weight therefore give every search the same figures.
// The 53 bits of a double hold 372 hours and 6,700 km.
export const SHIFT = 2 ** 26;

/** Weighs on the choice of route without being driving time, so that private roads are never a short cut. */
const GATEWAY_CENTISECONDS = 30 * 60 * 100;
const U_TURN_CENTISECONDS = 60 * 100;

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
    if (flags & CHARGED) secondsPerKm += weighting.secondsPerTolledKm;
    if (flags & TOLL_GATE) weight += 100 * weighting.secondsPerTollGate;
  }
  if (flags & GATEWAY) weight += GATEWAY_CENTISECONDS;
  return weight + (edges[record + DECIMETRES] * secondsPerKm) / 100;
}

/** The major cost of driving a share (0 to 1) of an arc. */
export const arcMajor = (edges, arc, share, weighting) =>
  Math.round(weightOf(edges, arc, weighting) * share) * SHIFT +
  Math.round(edges[(arc >> 1) * EDGE_SIZE + DECIMETRES] * share);

/** The minor cost of driving a share (0 to 1) of an arc. */
export function arcMinor(edges, arc, share) {
  const record = (arc >> 1) * EDGE_SIZE;
  const time = Math.round(edges[record + CENTISECONDS + (arc & 1)] * share);
  const off =
    edges[record + FLAGS] & EXPRESSWAY ? 0 : edges[record + DECIMETRES];
  return time * SHIFT + Math.round(off * share);
}

/** The cost of every link, by its label. No link is free, or a search could settle a vertex too early. */
export function linkCosts(edges, labels, weighting) {
  const major = new Float64Array(labels.length).fill(SHIFT);
  const minor = new Float64Array(labels.length);
  labels.forEach((label, link) => {
    if (label === NO_ARC) return;
    const turn = label & U_TURN ? U_TURN_CENTISECONDS : 0;
    major[link] =
      arcMajor(edges, label & ARC_MASK, 1, weighting) +
      Math.round(turn * weighting.offExpressway) * SHIFT;
    minor[link] = arcMinor(edges, label & ARC_MASK, 1) + turn * SHIFT;
  });
  return { major, minor };
}

export const secondsOf = cost => Math.floor(cost / SHIFT) / 100;
export const metresOf = cost => (cost - Math.floor(cost / SHIFT) * SHIFT) / 10;
