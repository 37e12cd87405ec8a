import { compactText, foldedText } from '#rules';
import { visitInTurns } from './lists.js';
import { initialBit, initialsOf, isExact } from './typedPattern.js';

/** So few entries are quicker read than narrowed further. */
const FEW_IDS = 24;
/** Added to a character, the key of the entries whose name, or a word of whose address, starts with it. */
const OPENER = 0x10000;

const STRIDE = 16; // ids skipped at once in the longer of two lists
/** A remark in brackets, or which campus or branch it is, can be found, but a name is whole without it. */
const REMARK = /(?<=\S)\s*\(.*\)$| \S+(캠퍼스|점)$/;

const pairBit = (first, second) =>
  1 << (Math.imul(first * 31 + second, 0x9e3779b1) >>> 27);

function entryFor(listing, addressOf) {
  const { place, importance, stem, foundByAddress = false } = listing;
  const { spelling = place.name } = listing;
  const words = foldedText(spelling);
  const key = words.replaceAll(' ', '');
  const remark = REMARK.exec(spelling);
  const nameLength =
    (remark && compactText(spelling.slice(0, remark.index)).length) ||
    key.length;
  return {
    place,
    importance,
    key,
    nameLength,
    stemLength:
      stem && stem !== spelling ? compactText(stem).length : nameLength,
    firstWordLength: words.indexOf(' '),
    address: foundByAddress
      ? foldedText(place.region)
      : addressOf(place.region),
    foundByAddress,
  };
}

/** Indexes an iterable of `{ place, importance, spelling?, stem?, foundByAddress? }` by character. */
export async function buildPlaceIndex(listings, signal) {
  const regions = new Map();
  const addressOf = region =>
    regions.get(region) ?? regions.set(region, foldedText(region)).get(region);
  const entries = [];
  await visitInTurns(
    listings,
    listing => entries.push(entryFor(listing, addressOf)),
    signal,
  );
  entries.sort((one, other) => other.importance - one.importance);

  const [importances, lats, lngs] = [0, 1, 2].map(
    () => new Float32Array(entries.length),
  );
  const firstCodes = new Uint16Array(entries.length);
  const [initials, pairs] = [0, 1].map(() => new Int32Array(entries.length));
  const holders = new Map();
  const list = (key, id) => {
    const ids = holders.get(key);
    if (!ids) holders.set(key, [id]);
    else if (ids[ids.length - 1] !== id) ids.push(id);
  };
  await visitInTurns(
    entries,
    ({ place, importance, key, address }, id) => {
      importances[id] = importance;
      lats[id] = place.lat;
      lngs[id] = place.lng;
      firstCodes[id] = key.charCodeAt(0);
      for (let at = 0; at < key.length; at++) {
        list(key.charCodeAt(at), id);
        initials[id] |= initialBit(key.charCodeAt(at));
        if (at > 0)
          pairs[id] |= pairBit(key.charCodeAt(at - 1), key.charCodeAt(at));
      }
      list(OPENER + key.charCodeAt(0), id);
      for (let at = 0; at < address.length; at++) {
        list(address.charCodeAt(at), id);
        if (at === 0 || address[at - 1] === ' ')
          list(OPENER + address.charCodeAt(at), id);
      }
    },
    signal,
  );
  for (const [key, ids] of holders) holders.set(key, Uint32Array.from(ids));
  return {
    entries,
    importances,
    lats,
    lngs,
    firstCodes,
    initials,
    pairs,
    holders,
  };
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

function idsHolding(holders, keys) {
  return [...new Set(keys)]
    .map(key => holders.get(key) ?? NONE)
    .sort((one, other) => one.length - other.length)
    .reduce((ids, more) => (ids.length > FEW_IDS ? commonIds(ids, more) : ids));
}

/** Those that could have the slots side by side, since they have each pair of neighbours. */
function withPairs(ids, pairs, slots) {
  const wanted = slots.reduce(
    (bits, slot, at) =>
      at > 0 && isExact(slot) && isExact(slots[at - 1])
        ? bits | pairBit(slots[at - 1].low, slot.low)
        : bits,
    0,
  );
  return ids.filter(id => (pairs[id] & wanted) === wanted);
}

/**
 * Lists of the entries that could fit the slots, each with the most important first: those whose name or
 * address opens with the first slot and, if `alsoInside()` by then, those that may have them all inside their name.
 */
export function* candidates({ holders, initials, pairs }, slots, alsoInside) {
  const codes = slots.filter(isExact).map(({ low }) => low);
  const [first] = slots;
  if (codes.length === 0) yield idsWithInitials(initials, initialsOf(slots));
  else if (first.only) {
    for (const code of first.only)
      if (holders.has(OPENER + code))
        yield idsHolding(holders, [OPENER + code, ...codes]);
  } else if (!isExact(first)) yield idsHolding(holders, codes);
  else {
    yield idsHolding(holders, [OPENER + first.low, ...codes]);
    if (alsoInside()) yield withPairs(idsHolding(holders, codes), pairs, slots);
  }
}
