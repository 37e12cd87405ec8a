import { setImmediate } from 'node:timers/promises';
import {
  initialsOf,
  matchQuality,
  qualityCeiling,
  WHOLE_NAME,
} from './matchQuality.js';
import { isSamePlace } from './placeKinds.js';
import { initialBit, searchableText, squeezedText } from './typedPattern.js';

const HALF_TYPED_PENALTY = 45;
const RAREST_CHARACTERS = 4;
const STRIDE = 16; // ids skipped at once in the longer of two lists
const ENTRIES_PER_TURN = 2000; // a few ms of work between turns of the event loop

function entryFor({
  place,
  importance,
  spelling = place.name,
  stem,
  foundByAddress = false,
}) {
  const key = squeezedText(spelling);
  // A remark in brackets can be found, but a name is whole without it.
  const nameLength =
    squeezedText(spelling.replace(/(?<=\S)\s*\(.*\)$/, '')).length ||
    key.length;
  const stemLength = stem ? squeezedText(stem).length : nameLength;
  const address = searchableText(place.region ?? '');
  return {
    place,
    importance,
    key,
    nameLength,
    stemLength,
    address,
    foundByAddress,
  };
}

/** Indexes an iterable of `{ place, importance, spelling?, stem?, foundByAddress? }` by character. */
export async function buildPlaceIndex(listings, signal) {
  let steps = 0;
  const isTurnOver = () => steps++ % ENTRIES_PER_TURN === 0;
  const entries = [];
  for (const listing of listings) {
    entries.push(entryFor(listing));
    if (isTurnOver()) await setImmediate(null, { signal });
  }
  entries.sort((one, other) => other.importance - one.importance);

  const importances = Float64Array.from(entries, entry => entry.importance);
  const firstCodes = Uint16Array.from(entries, ({ key }) => key.charCodeAt(0));
  const initials = new Int32Array(entries.length);
  const holders = new Map();
  const list = (key, id) => {
    const ids = holders.get(key);
    if (!ids) holders.set(key, [id]);
    else if (ids[ids.length - 1] !== id) ids.push(id);
  };
  for (const [id, { key, address }] of entries.entries()) {
    for (let at = 0; at < key.length; at++) {
      list(key.charCodeAt(at), id);
      initials[id] |= initialBit(key.charCodeAt(at));
    }
    for (let at = 0; at < address.length; at++)
      list(address.charCodeAt(at), id);
    if (isTurnOver()) await setImmediate(null, { signal });
  }
  for (const [key, ids] of holders) holders.set(key, Uint32Array.from(ids));
  return { entries, importances, firstCodes, initials, holders };
}

const NONE = new Uint32Array(0);

function commonIds(few, many) {
  const common = new Uint32Array(few.length);
  const lastOther = many.length - 1;
  let count = 0;
  for (let at = 0, other = 0; at < few.length; at++) {
    const id = few[at];
    while (other + STRIDE < lastOther && many[other + STRIDE] < id)
      other += STRIDE;
    while (other < lastOther && many[other] < id) other += 1;
    if (many[other] === id) common[count++] = id;
  }
  return common.subarray(0, count);
}

function idsWithInitials(initials, wanted) {
  const ids = new Uint32Array(initials.length);
  let count = 0;
  for (let id = 0; id < initials.length; id++)
    if ((initials[id] & wanted) === wanted) ids[count++] = id;
  return ids.subarray(0, count);
}

/** The entries that hold the pattern's rarest characters, or else its initials; most important first. */
function candidates({ holders, initials }, slots) {
  const exact = slots
    .filter(({ low, high }) => low === high)
    .map(({ low }) => low);
  if (exact.length === 0)
    return idsWithInitials(initials, initialsOf(slots.map(({ low }) => low)));
  return [...new Set(exact)]
    .map(code => holders.get(code) ?? NONE)
    .sort((one, other) => one.length - other.length)
    .slice(0, RAREST_CHARACTERS)
    .reduce(commonIds);
}

/** The best `limit` places of several indexes, best first. */
export function searchIndexes(indexes, patterns, limit) {
  const best = [];
  const toBeat = () =>
    best.length < limit ? -Infinity : best[limit - 1].score;
  const offer = (place, score) => {
    const twin = best.findIndex(found => isSamePlace(found.place, place));
    if (twin >= 0 && best[twin].score >= score) return;
    if (twin >= 0) best.splice(twin, 1);
    best.push({ place, score });
    best.sort((one, other) => other.score - one.score).length = Math.min(
      best.length,
      limit,
    );
  };
  for (const { slots, halfTyped } of patterns) {
    const penalty = halfTyped ? HALF_TYPED_PENALTY : 0;
    const ceilingOf = qualityCeiling(slots);
    for (const index of indexes) {
      const { entries, importances, firstCodes, initials } = index;
      if (importances[0] + WHOLE_NAME - penalty <= toBeat()) continue;
      const ids = candidates(index, slots);
      for (let at = 0; at < ids.length; at++) {
        const id = ids[at];
        const needed = Math.max(0, toBeat() + penalty - importances[id]);
        if (needed >= WHOLE_NAME) break;
        if (needed >= ceilingOf(firstCodes[id], initials[id])) continue;
        const quality = matchQuality(slots, entries[id]);
        if (quality > needed)
          offer(entries[id].place, importances[id] + quality - penalty);
      }
    }
  }
  return best.map(({ place }) => place);
}
