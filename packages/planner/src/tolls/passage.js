// A passage is what a stretch of driving owes. A ride in the closed system is priced only once both its ends are known,
// so a passage keeps the rides that run past its own ends open. Passages never change, and are shared freely.

/** Ramps and rest areas: they neither start a ride nor end one. */
const BETWEEN = 0;
/** One unbroken part of a ride. Its distance fare is `headWon`, and `tailWon` is the same. */
const INSIDE = 1;
/** Leaves the closed system somewhere, or never enters it. */
const OUTSIDE = 2;

const NO_RIDE = -1;

export const toHundreds = won => Math.round(won / 100) * 100;

class Passage {
  constructor(
    place,
    headWon,
    tailWon,
    charges,
    publicWon,
    privateWon,
    localWon,
  ) {
    this.place = place;
    /** The distance fares of the rides under way at its start and at its end, or NO_RIDE. */
    this.headWon = headWon;
    this.tailWon = tailWon;
    /** How many rides were finished and gates passed. */
    this.charges = charges;
    /** Owed to the public expressways, to private ones, and to other toll roads. Their discounts differ. */
    this.publicWon = publicWon;
    this.privateWon = privateWon;
    this.localWon = localWon;
  }
}

export const NOTHING = new Passage(BETWEEN, NO_RIDE, NO_RIDE, 0, 0, 0, 0);
export const STREET = new Passage(OUTSIDE, NO_RIDE, NO_RIDE, 0, 0, 0, 0);

export const closedRoad = (publicWon, privateWon) =>
  new Passage(INSIDE, publicWon, publicWon, 0, 0, privateWon, 0);

export const openRoad = (publicWon, privateWon) =>
  new Passage(OUTSIDE, NO_RIDE, NO_RIDE, 0, publicWon, privateWon, 0);

export const gate = ({ publicWon = 0, privateWon = 0, localWon = 0 }) =>
  new Passage(BETWEEN, NO_RIDE, NO_RIDE, 1, publicWon, privateWon, localWon);

/** Whether it is tolled by more than distance: it passes a gate, or drives in the closed system. */
export const meetsGate = passage =>
  passage.charges > 0 || passage.headWon >= 0 || passage.tailWon >= 0;

/** One passage after another, where each ride starts at `entryWon`. */
export function join(before, after, entryWon) {
  if (before === NOTHING) return after;
  if (after === NOTHING) return before;
  if (after === STREET && before.place === OUTSIDE && before.tailWon < 0)
    return before;
  if (before === STREET && after.place === OUTSIDE && after.headWon < 0)
    return after;

  const isRiding = before.tailWon >= 0 || after.headWon >= 0;
  const rideWon = isRiding
    ? Math.max(0, before.tailWon) + Math.max(0, after.headWon)
    : NO_RIDE;
  const endsRide =
    isRiding && before.place === OUTSIDE && after.place === OUTSIDE;
  return new Passage(
    Math.max(before.place, after.place),
    before.place === OUTSIDE ? before.headWon : rideWon,
    after.place === OUTSIDE ? after.tailWon : rideWon,
    before.charges + after.charges + (endsRide ? 1 : 0),
    before.publicWon +
      after.publicWon +
      (endsRide ? toHundreds(entryWon + rideWon) : 0),
    before.privateWon + after.privateWon,
    before.localWon + after.localWon,
  );
}
