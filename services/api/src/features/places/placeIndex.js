import { foldedText } from '#rules';
import { remembering, visitInTurns } from './lists.js';
import { mayHoldRegion } from './matchQuality.js';
import { folded, initialBit, initialsOf, isExact } from './typedPattern.js';

/** So few entries are quicker read than narrowed further. */
const FEW_IDS = 24;
/** An ending that so many names share says what a place is, not which. */
const COMMON_FROM = 8;
const ENDING_LENGTHS = [2, 3, 4];
/** Added to a character, the keys of the entries whose name starts with it, and of those and any with such a word in their address. */
const [NAME_OPENER, OPENER] = [0x10000, 0x20000];

const STRIDE = 16; // ids skipped at once in the longer of two lists
/** A remark in brackets, or which campus or branch it is, can be found, but a name is whole without it. */
const REMARK = /(?<=\S)\s*\(.*\)$| \S+(캠퍼스|점)$/;

const pairBit = (first, second) =>
  1 << (Math.imul(first * 31 + second, 0x9e3779b1) >>> 27);

const lengthOf = text => folded(text).replaceAll(' ', '').length;

/** With no `within`, the region is the place's own address, and finds it by itself. */
function entryFor({ place, importance, spelling, stem, within }, addressOf) {
  const words = folded(spelling);
  const key = words.replaceAll(' ', '');
  const bare = spelling.replace(REMARK, '');
  const nameLength = (bare !== spelling && lengthOf(bare)) || key.length;
  const foundByAddress = within === undefined;
  return {
    place,
    importance,
    key,
    nameLength,
    stemLength: stem && stem !== spelling ? lengthOf(stem) : nameLength,
    firstWordLength: words.indexOf(' '),
    address: foundByAddress ? foldedText(place.region) : addressOf(within),
    foundByAddress,
  };
}

/** Indexes an iterable of `{ place, importance, spelling, stem?, within? }` by character. */
export async function buildPlaceIndex(listings, signal) {
  const addressOf = remembering(foldedText);
  const entries = [];
  const enter = listing => entries.push(entryFor(listing, addressOf));
  await visitInTurns(listings, enter, signal);
  entries.sort((one, other) => other.importance - one.importance);

  const { length } = entries;
  const [importances, lats, lngs] = [0, 1, 2].map(
    () => new Float32Array(length),
  );
  const [firstCodes, shortest] = [0, 1].map(() => new Uint16Array(length));
  const [initials, pairs] = [0, 1].map(() => new Int32Array(length));
  const [holders, endings] = [new Map(), new Map()];
  const list = (key, id) => {
    const ids = holders.get(key);
    if (!ids) holders.set(key, [id]);
    else if (ids[ids.length - 1] !== id) ids.push(id);
  };
  function file(entry, id) {
    const { place, importance, key, address, nameLength, stemLength } = entry;
    importances[id] = importance;
    lats[id] = place.lat;
    lngs[id] = place.lng;
    firstCodes[id] = key.charCodeAt(0);
    shortest[id] = Math.min(nameLength, stemLength);
    for (let at = 0; at < key.length; at++) {
      list(key.charCodeAt(at), id);
      initials[id] |= initialBit(key.charCodeAt(at));
      if (at > 0)
        pairs[id] |= pairBit(key.charCodeAt(at - 1), key.charCodeAt(at));
    }
    list(NAME_OPENER + key.charCodeAt(0), id);
    list(OPENER + key.charCodeAt(0), id);
    for (const length of entry.foundByAddress ? [] : ENDING_LENGTHS) {
      const ending = key.slice(-length);
      if (length < key.length)
        endings.set(ending, (endings.get(ending) ?? 0) + 1);
    }
    for (let at = 0; at < address.length; at++) {
      list(address.charCodeAt(at), id);
      if (at === 0 || address[at - 1] === ' ')
        list(OPENER + address.charCodeAt(at), id);
    }
  }
  await visitInTurns(entries, file, signal);
  for (const [key, ids] of holders) holders.set(key, Uint32Array.from(ids));
  const columns = { importances, lats, lngs, firstCodes, initials, shortest };
  const commonEndings = new Set();
  for (const [ending, count] of endings)
    if (count >= COMMON_FROM) commonEndings.add(ending);
  return { entries, holders, pairs, commonEndings, ...columns };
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

function idsHolding(holders, keys, budget) {
  return [...new Set(keys)]
    .map(key => holders.get(key) ?? NONE)
    .sort((one, other) => one.length - other.length)
    .reduce((ids, more) => {
      if (ids.length <= FEW_IDS) return ids;
      budget.left -= 2 * ids.length + more.length / STRIDE;
      return budget.left > 0 ? commonIds(ids, more) : NONE;
    });
}

/** Those that could have the slots side by side, since they have each pair of neighbours. */
function withPairs(ids, pairs, slots) {
  let wanted = 0;
  for (let at = 1; at < slots.length; at++)
    if (isExact(slots[at - 1]) && isExact(slots[at]))
      wanted |= pairBit(slots[at - 1].low, slots[at].low);
  return ids.filter(id => (pairs[id] & wanted) === wanted);
}

/**
 * Lists of the entries that could fit the slots, each with the most important first: those whose name or
 * address opens with the first slot and, if `alsoInside()` by then, those that may have them all inside their name.
 * The work is taken from `budget.left`.
 */
export function* candidates(index, slots, alsoInside, budget) {
  const codes = slots.filter(isExact).map(({ low }) => low);
  const holding = keys => idsHolding(index.holders, keys, budget);
  if (codes.length === 0)
    yield idsWithInitials(index.initials, initialsOf(slots));
  else if (!isExact(slots[0])) yield holding(codes);
  else {
    const opener = mayHoldRegion(slots) ? OPENER : NAME_OPENER;
    yield holding([opener + slots[0].low, ...codes]);
    if (alsoInside()) yield withPairs(holding(codes), index.pairs, slots);
  }
}
