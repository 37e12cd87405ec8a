import {
  ARC_MASK,
  CENTISECONDS,
  DECIMETRES,
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  GATEWAY,
  NO_ARC,
  U_TURN,
} from './layout.js';

// A cost is two doubles, each holding two whole numbers, so that sums are exact in any order:
//   major = weight in centiseconds * SHIFT + decimetres
//   minor = centiseconds * SHIFT + decimetres off the expressway
// Costs compare by major, then by minor. Paths that tie on weight therefore give every search the same figures.
// The 53 bits of a double hold 372 hours and 6,700 km.
export const SHIFT = 2 ** 26;

/** How many times each weighting counts a second spent off the expressway. */
export const OFF_EXPRESSWAY_FACTOR = { fastest: 1, expressway: 2 };
export const WEIGHTINGS = Object.keys(OFF_EXPRESSWAY_FACTOR);

/** Weighs on the choice of route without being driving time, so that private roads are never a short cut. */
const GATEWAY_CENTISECONDS = 30 * 60 * 100;
const U_TURN_CENTISECONDS = 60 * 100;

export const isCheaper = (major, minor, thanMajor, thanMinor) =>
  major < thanMajor || (major === thanMajor && minor < thanMinor);

/** The major cost of driving a share (0 to 1) of an arc. */
export function arcMajor(edges, arc, share, offFactor) {
  const record = (arc >> 1) * EDGE_SIZE;
  const flags = edges[record + FLAGS];
  let weight = Math.round(edges[record + CENTISECONDS + (arc & 1)] * share);
  if (!(flags & EXPRESSWAY)) weight *= offFactor;
  if (flags & GATEWAY) weight += Math.round(GATEWAY_CENTISECONDS * share);
  return weight * SHIFT + Math.round(edges[record + DECIMETRES] * share);
}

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
  const offFactor = OFF_EXPRESSWAY_FACTOR[weighting];
  const major = new Float64Array(labels.length).fill(SHIFT);
  const minor = new Float64Array(labels.length);
  labels.forEach((label, link) => {
    if (label === NO_ARC) return;
    const turn = label & U_TURN ? U_TURN_CENTISECONDS * SHIFT : 0;
    major[link] =
      arcMajor(edges, label & ARC_MASK, 1, offFactor) + turn * offFactor;
    minor[link] = arcMinor(edges, label & ARC_MASK, 1) + turn;
  });
  return { major, minor };
}

export const secondsOf = cost => Math.floor(cost / SHIFT) / 100;
export const metresOf = cost => (cost - Math.floor(cost / SHIFT) * SHIFT) / 10;
