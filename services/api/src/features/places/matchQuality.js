import { fits, initialsOf } from './typedPattern.js';

// Points for how well typed slots fit an entry. They add to the entry's importance, 0 to 100.
export const WHOLE_NAME = 100;
export const WHOLE_STEM = 96; // the name less 시, 군 or 역
const FIRST_WORD = 70;
const NAME_START = 62;
const SHORT_FORM = 56;
const OPEN_SHORT_FORM = 42;
export const INSIDE_NAME = 40;
const ADDRESS_ONLY = 25;
const REGION_PENALTY = 6;
const REGION_AND_PART_PENALTY = 26; // 서울대 is rarely 서울 and the start of 대림
const PER_UNTYPED = 2; // for each character of the name
const MAX_LENGTH_PENALTY = 14;

/** A quality above the first is that of a whole name, and above the second at least a name's start or short form. */
export const UNDER_WHOLE = WHOLE_STEM - 2 * REGION_PENALTY - 1;
export const UNDER_START = NAME_START - MAX_LENGTH_PENALTY - 1;

const isDigit = code => code >= 48 && code <= 57;

function fitsAt(slots, from, to, text, start) {
  for (let slot = from; slot < to; slot++) {
    if (!fits(slots[slot], text.charCodeAt(start + slot - from))) return false;
  }
  return true;
}

/** Whether the slots occur in order within `text[start, end)`, with gaps allowed. */
function fitsInOrder(slots, from, to, text, start, end) {
  let slot = from;
  for (let at = start; at < end && slot < to; at++) {
    if (fits(slots[slot], text.charCodeAt(at))) slot += 1;
  }
  return slot === to;
}

// Korean shortens a name by keeping some syllables in order: 충북, 인천공항, 홍대.
function shortFormQuality(slots, from, to, { key, nameLength }) {
  if (to - from < 2 || !fits(slots[from], key.charCodeAt(0))) return 0;
  for (let slot = from; slot < to; slot++) if (slots[slot].low < 128) return 0;
  if (!fitsInOrder(slots, from + 1, to, key, 1, nameLength)) return 0;
  return fits(slots[to - 1], key.charCodeAt(nameLength - 1))
    ? SHORT_FORM
    : OPEN_SHORT_FORM;
}

function insideQuality(slots, from, to, { key }) {
  for (let start = 1; start + to - from <= key.length; start++) {
    if (fitsAt(slots, from, to, key, start)) return INSIDE_NAME;
  }
  return 0;
}

function nameQuality(slots, from, to, entry) {
  const typed = to - from;
  const startsAlike = fitsAt(slots, from, to, entry.key, 0);
  if (startsAlike && (typed === entry.nameLength || typed === entry.key.length))
    return WHOLE_NAME;
  if (startsAlike && typed === entry.stemLength) return WHOLE_STEM;
  if (startsAlike && typed === entry.firstWordLength) return FIRST_WORD;
  const quality = startsAlike
    ? NAME_START
    : shortFormQuality(slots, from, to, entry) ||
      insideQuality(slots, from, to, entry);
  const untyped = Math.max(0, entry.nameLength - typed);
  const forLength = Math.min(MAX_LENGTH_PENALTY, untyped * PER_UNTYPED);
  return quality && quality - forLength;
}

/**
 * How many slots, from `from` on, spell out words of an address in order. Words may be left out
 * or shortened (충북 청주), but each one used starts at its start, and numbers are never shortened.
 */
function slotsInAddress(slots, from, to, address) {
  let slot = from;
  for (let start = 0, end; start < address.length; start = end + 1) {
    if (slot === to) break;
    end = address.indexOf(' ', start);
    if (end < 0) end = address.length;
    if (!fits(slots[slot], address.charCodeAt(start))) continue;
    let next = slot;
    for (let at = start; at < end && next < to; at++) {
      const code = address.charCodeAt(at);
      if (fits(slots[next], code)) next += 1;
      else if (isDigit(code)) break;
    }
    // One syllable in common is chance, unless it is the whole word or the last one typed.
    if (next - slot > 1 || end - start === 1 || (next === to && slot > from))
      slot = next;
  }
  return slot - from;
}

const besideRegion = quality =>
  quality -
  (quality >= WHOLE_STEM || quality === FIRST_WORD
    ? REGION_PENALTY
    : REGION_AND_PART_PENALTY);

// A region is read only from whole syllables: initials alone would fit most addresses.
export const mayHoldRegion = slots =>
  slots.length >= 3 &&
  (slots[0].low === slots[0].high || slots[0].only !== null);

/** 0 when the entry does not fit. The region may be typed before or after the name. */
export function matchQuality(slots, entry) {
  const { length } = slots;
  const { address } = entry;
  let best = nameQuality(slots, 0, length, entry);
  if (best >= NAME_START || !mayHoldRegion(slots)) return best;

  const leading = slotsInAddress(slots, 0, length, address);
  if (leading === length && entry.foundByAddress)
    best = Math.max(best, ADDRESS_ONLY);
  for (let split = 2; split <= Math.min(leading, length - 1); split++) {
    const quality = besideRegion(nameQuality(slots, split, length, entry));
    best = Math.max(best, quality);
  }
  for (let split = 2; split <= length - 2; split++) {
    const quality =
      besideRegion(nameQuality(slots, 0, split, entry)) - REGION_PENALTY;
    if (quality <= 0) break;
    if (quality <= best) continue;
    if (slotsInAddress(slots, split, length, address) === length - split)
      best = quality;
  }
  return best;
}

/**
 * Gives the most that `matchQuality` can be for a name with that first character and those initials.
 * It spares reading the tens of thousands of entries that merely share a city with the query.
 */
export function qualityCeiling(slots) {
  const opening = initialsOf(slots.slice(0, 2));
  const fromSlot = slots.map((_slot, at) => initialsOf(slots.slice(at)));
  const [whole] = fromSlot;
  if (!mayHoldRegion(slots))
    return (firstCode, initials) => {
      if ((initials & whole) !== whole) return 0;
      return fits(slots[0], firstCode) ? WHOLE_NAME : INSIDE_NAME;
    };
  return (firstCode, initials) => {
    if (fits(slots[0], firstCode) && (initials & opening) === opening)
      return WHOLE_NAME;
    for (let at = slots.length - 1; at >= 2; at--) {
      if ((initials & fromSlot[at]) !== fromSlot[at]) break;
      if (fits(slots[at], firstCode)) return WHOLE_NAME - REGION_PENALTY;
    }
    return (initials & whole) === whole ? INSIDE_NAME : ADDRESS_ONLY;
  };
}
