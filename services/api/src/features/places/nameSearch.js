// Text is read as it stands first, and then ever more loosely, until something fits well.
import { compactText } from '#rules';
import { UNDER_START, UNDER_WHOLE, WHOLE_STEM } from './matchQuality.js';
import {
  ANY_SYLLABLE,
  finishedSlots,
  isExact,
  mistypedSlot,
  slotsOf,
} from './typedPattern.js';

/** More than importance and nearness can add, so that no guess outranks a whole match. */
export const WHOLE_BONUS = 200;
// Penalties, on the scale of a match's quality.
const HALF_TYPED = 45;
const WRONG_LETTER = 50;
const WRONG_SYLLABLE = 70;
/** For each character that is dropped. Words such as 리조트 and 공원 say little of which place is meant. */
const [DISTINCTIVE, COMMON] = [16, 5];
const CUT_WORD = 35;
/** A place's name mostly comes first, and words such as 주차장 after it. */
const DROPPED_START = 20;
/** A part that loses this much more than one that fits could not score as well. */
const PART_MARGIN = 60;
/** In part of a query, a city's name is more often where the place is than the place itself. */
const PART_WEIGHT = 0.2;

/** Only the start of longer text is read loosely. */
const MOST_LOOSE_CHARACTERS = 30;
const MOST_LOOSE_WORDS = 8;

/** Adds the slots with each in turn changed to `changed(slot)`, where that gives one. */
function addCorrected(ranking, slots, changed, pattern) {
  for (const [at, slot] of slots.map(changed).entries())
    if (slot && slots.toSpliced(at, 1).some(isExact))
      ranking.add(slots.with(at, slot), { match: 'corrected', ...pattern });
}

/** The words of a text as `{ slots, cost }`. An ending that many names share is a word of its own, and costs less to drop. */
function wordsOf(text, [{ commonEndings }]) {
  return text.split(/[\s,]+/, MOST_LOOSE_WORDS).flatMap(typed => {
    const word = compactText(typed);
    const isEnding = at => at !== 1 && commonEndings.has(word.slice(at));
    let split = 0;
    while (split < word.length && !isEnding(split)) split += 1;
    return [
      { slots: slotsOf(word.slice(0, split)), cost: DISTINCTIVE },
      { slots: slotsOf(word.slice(split)), cost: COMMON },
    ].filter(({ slots }) => slots.length > 0);
  });
}

const costOf = words =>
  words.reduce((sum, { slots, cost }) => sum + slots.length * cost, 0);

/**
 * What is left of the words without one of them, or without some at their start and any of their end, each with
 * its penalty. A distinctive word may be cut, to half its length or three characters.
 */
function* partsOf(words) {
  for (const first of words.keys()) {
    const forStart = first > 0 ? DROPPED_START : 0;
    if (first > 0 && first < words.length - 1)
      yield [words.toSpliced(first, 1), 0];
    for (let last = first; last < words.length; last++) {
      const [before, { slots, cost }] = [words.slice(first, last), words[last]];
      const least =
        cost === COMMON ? slots.length : Math.min(3, slots.length / 2);
      for (let kept = slots.length; kept >= least; kept--) {
        const forCut = kept < slots.length ? CUT_WORD : 0;
        yield [
          [...before, { slots: slots.slice(0, kept), cost }],
          forStart + forCut,
        ];
      }
    }
  }
}

function addParts(ranking, words) {
  const parts = Array.from(partsOf(words), ([kept, extra]) => ({
    slots: kept.flatMap(({ slots }) => slots),
    penalty: costOf(words) - costOf(kept) + extra,
  })).sort((one, other) => one.penalty - other.penalty);
  const isLetter = ({ low }) => low > '9'.charCodeAt(0);
  let most = Infinity;
  for (const { slots, penalty } of parts) {
    if (penalty > most || slots.length < 2 || !slots.every(isExact)) continue;
    const [first] = ranking.best;
    const floor = slots.length < 3 ? UNDER_WHOLE : UNDER_START;
    if (slots.some(isLetter))
      ranking.add(slots, { penalty, floor, weight: PART_WEIGHT });
    if (ranking.best[0] !== first) most = Math.min(most, penalty + PART_MARGIN);
  }
}

/** Adds the places that the text names or starts, as it stands. */
export function addAsTyped(ranking, text) {
  const slots = slotsOf(text);
  if (slots.length === 0) return ranking;
  // A region must be a word of its own: 서울아동병원 is a name in 순천, not an 아동병원 in 서울.
  const floor = /\s/.test(text) ? UNDER_WHOLE : WHOLE_STEM - 1;
  if (slots.every(isExact))
    ranking.add(slots, { match: 'whole', penalty: -WHOLE_BONUS, floor });
  ranking.add(slots);
  for (const finished of finishedSlots(slots))
    ranking.add(finished, { penalty: HALF_TYPED });
  return ranking;
}

export const hasWholeName = ranking => ranking.hasQualityOver(UNDER_WHOLE);

/** The places of a ranking of the text as typed, with those that its other `spellings` or a looser reading find where it has no good one. */
export function loosened(ranking, text, spellings = []) {
  for (const spelling of spellings)
    if (!hasWholeName(ranking)) addAsTyped(ranking, spelling);
  const asTyped = ranking.places;
  if (hasWholeName(ranking)) return asTyped;

  const startsName = ranking.hasQualityOver(UNDER_START);
  const texts = [...spellings.slice(0, 1), text].map(one =>
    one.slice(0, MOST_LOOSE_CHARACTERS),
  );
  const slots = slotsOf(texts[0]);
  // Ten names that start with so many characters were not found by a slip.
  if (startsName && asTyped.length === ranking.limit && slots.length > 3)
    return asTyped;
  // A short name with one letter changed is too often the start of another, so it must be whole.
  const floor = slots.length < 4 ? UNDER_WHOLE : UNDER_START;
  addCorrected(ranking, slots, mistypedSlot, { penalty: WRONG_LETTER, floor });
  if (startsName || hasWholeName(ranking)) return ranking.places;

  for (const one of texts) addParts(ranking, wordsOf(one, ranking.indexes));
  const slip = { penalty: WRONG_SYLLABLE, floor: UNDER_WHOLE };
  if (slots.length > 4) addCorrected(ranking, slots, () => ANY_SYLLABLE, slip);
  // However weakly, these match every word.
  return [...asTyped, ...ranking.places];
}
