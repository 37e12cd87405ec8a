// A passage is a piece of driving as the toll roads see it: a list of stretches, each under one system. What it costs
// depends on what comes before and after it, and on the time, so bill.js prices it. Passages never change, and are shared freely.

/** Any road that is not tolled by distance. It ends a ride in the closed system. */
export const STREET = 0;
/** Ramps between expressways, and rest areas: they neither start a ride nor end one. */
export const RAMP = 1;
/** The closed system: one fare, paid at the exit, for all that was driven since the entrance. */
export const CLOSED = 2;
/** The open system where its gates are not known, so that its fares are estimated by distance. */
export const OPEN = 3;
/** A gate with a fixed fare. */
export const GATE = 4;

class Stretch {
  constructor(kind, seconds, publicWon, privateWon, localWon) {
    this.kind = kind;
    this.seconds = seconds;
    /** Owed to the public expressways, to private ones, and to other toll roads. Their discounts differ. */
    this.publicWon = publicWon;
    this.privateWon = privateWon;
    this.localWon = localWon;
  }
}

export const NOTHING = [];

/** A passage of one stretch. */
export const passageOf = (
  kind,
  seconds,
  { publicWon = 0, privateWon = 0, localWon = 0 } = {},
) => [new Stretch(kind, seconds, publicWon, privateWon, localWon)];

export const street = seconds => [new Stretch(STREET, seconds, 0, 0, 0)];

const continues = (last, next) =>
  next.kind === RAMP || (next.kind === last.kind && next.kind !== GATE);

/** One passage after another. */
export function join(before, after) {
  if (before.length === 0) return after;
  if (after.length === 0) return before;
  const joined = before.slice();
  for (let at = 0; at < after.length; at++) {
    const last = joined[joined.length - 1];
    const next = after[at];
    if (continues(last, next))
      joined[joined.length - 1] = new Stretch(
        last.kind,
        last.seconds + next.seconds,
        last.publicWon + next.publicWon,
        last.privateWon + next.privateWon,
        last.localWon + next.localWon,
      );
    else joined.push(next);
  }
  return joined;
}

/** Whether it is tolled by more than an estimate: it passes a gate, or drives in the closed system. */
export const meetsGate = passage =>
  passage.some(({ kind }) => kind === GATE || kind === CLOSED);
