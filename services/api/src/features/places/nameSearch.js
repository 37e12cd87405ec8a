// Text is read as it stands first, and then ever more loosely, until something fits well.
import { convertQwertyToHangul } from 'es-hangul';
import { foldedText, provinceCalled } from '#rules';
import { UNDER_START, UNDER_WHOLE } from './matchQuality.js';
import { stemOf } from './placeKinds.js';
import { Ranking } from './Ranking.js';
import {
  ANY_SYLLABLE,
  finishedSlots,
  isExact,
  mistypedSlot,
  slotsOf,
} from './typedPattern.js';

// Penalties, on the scale of a match's quality.
const HALF_TYPED = 45;
const WRONG_LETTER = 50;
const PER_DROPPED_CHARACTER = 16;
const CUT_WORD = 35;
/** A place's name mostly comes first, and words such as 주차장 after it. */
const DROPPED_START = 20;
/** In part of a query, a city's name is more often where the place is than the place itself. */
const PART_WEIGHT = 0.2;

/** Only the start of longer text is read loosely, which bounds the work. */
const MOST_LOOSE_CHARACTERS = 30;
const MOST_LOOSE_WORDS = 8;

/** Longer phrases come first. */
const ENGLISH_KINDS = Object.entries({
  'rest area': '휴게소',
  'service area': '휴게소',
  'toll gate': '요금소',
  'city hall': '시청',
  airport: '공항',
  station: '역',
  terminal: '터미널',
  university: '대학교',
  hospital: '병원',
  beach: '해수욕장',
  market: '시장',
  museum: '박물관',
  stadium: '경기장',
  park: '공원',
  port: '항',
  island: '도',
});

/** An address may spell its province in full where a station's own has the short form. */
function withShortProvince(text) {
  const [, province, rest] = text.match(/^(.{2,6}?[시도])\s*(\S.{3,})/) ?? [];
  const short = province && provinceCalled(province);
  return short ? [`${short} ${rest}`] : [];
}

/** Korean typed on the English layout. Shift makes another letter, but a phone capitalises the first unasked. */
function onKoreanLayout(text) {
  if (!/^[a-z\d -]+$/i.test(text)) return [];
  const keys = new Set([
    text,
    text[0].toLowerCase() + text.slice(1),
    text.toLowerCase(),
  ]);
  return [...keys].flatMap(pressed => {
    const korean = pressed.replace(/[a-z]+/gi, word =>
      convertQwertyToHangul(
        word.replace(/[^QWERTOP]/g, key => key.toLowerCase()),
      ),
    );
    return /^[가-힣][가-힣\d -]+[ㄱ-ㅎ]?$/.test(korean) ? [korean] : [];
  });
}

/** `Incheon Airport` is 인천공항: a place whose name is romanized, and a kind. */
function fromEnglish(text, indexes) {
  const folded = ` ${foldedText(text)} `;
  const [english, korean] =
    ENGLISH_KINDS.find(([kind]) => folded.includes(` ${kind} `)) ?? [];
  if (!english) return [];
  const words = folded
    .replace(` ${english} `, ' ')
    .trim()
    .split(' ', MOST_LOOSE_WORDS);
  for (; words[0]; words.pop()) {
    const slots = slotsOf(words.join(''));
    const [place] = new Ranking(indexes, 1).add({
      slots,
      floor: UNDER_WHOLE,
    }).places;
    if (place) return [stemOf(place) + korean];
  }
  return [];
}

/** A short name with one letter changed is too often the start of another, so it must be whole. */
const floorFor = slots => (slots.length < 3 ? UNDER_WHOLE : UNDER_START);

function* misspellings(slots) {
  if (slots.length < 2 || slots.length > MOST_LOOSE_CHARACTERS) return;
  for (const [at, slot] of slots.entries()) {
    const mistyped = mistypedSlot(slot);
    const others = slots.toSpliced(at, 1);
    if (mistyped && others.some(isExact))
      yield {
        slots: slots.with(at, mistyped),
        penalty: WRONG_LETTER,
        floor: floorFor(slots),
      };
  }
}

/** One syllable that is all wrong, or one too many. */
function* slips(slots) {
  if (slots.length < 4 || slots.length > MOST_LOOSE_CHARACTERS) return;
  if (!slots.every(isExact)) return;
  const loose = {
    penalty: PER_DROPPED_CHARACTER,
    floor: UNDER_WHOLE,
    weight: PART_WEIGHT,
  };
  for (const at of slots.keys()) {
    yield { slots: slots.with(at, ANY_SYLLABLE), ...loose };
    yield { slots: slots.toSpliced(at, 1), ...loose };
  }
}

/**
 * What is left of the text without one of its words, or without some at its start and any of its end, as
 * `{ slots, penalty }`. A word keeps at least half its length, or three characters. Longest first.
 */
function partsOf(text) {
  const words = text
    .slice(0, MOST_LOOSE_CHARACTERS)
    .split(/[\s,]+/, MOST_LOOSE_WORDS)
    .map(slotsOf)
    .filter(({ length }) => length > 0);
  const parts = [];
  for (const first of words.keys()) {
    if (first > 0 && first < words.length - 1)
      parts.push({ slots: words.toSpliced(first, 1).flat(), penalty: 0 });
    for (let last = first; last < words.length; last++) {
      const [before, word] = [words.slice(first, last).flat(), words[last]];
      for (let kept = word.length; kept >= Math.min(3, word.length / 2); kept--)
        parts.push({
          slots: [...before, ...word.slice(0, kept)],
          penalty:
            (kept < word.length ? CUT_WORD : 0) +
            (first > 0 ? DROPPED_START : 0),
        });
    }
  }
  const isDigit = ({ low }) => low <= '9'.charCodeAt(0);
  return parts
    .filter(
      ({ slots }) =>
        slots.length >= 2 && slots.every(isExact) && !slots.every(isDigit),
    )
    .sort((one, other) => other.slots.length - one.slots.length);
}

function addParts(ranking, text) {
  const { length } = slotsOf(text);
  let shortest = 0;
  for (const { slots, penalty: forCut } of partsOf(text)) {
    if (slots.length < shortest) break;
    const [first] = ranking.best;
    const penalty = PER_DROPPED_CHARACTER * (length - slots.length) + forCut;
    ranking.add({
      slots,
      penalty,
      floor: floorFor(slots),
      weight: PART_WEIGHT,
    });
    // A part that is much shorter than one that fits could not score as well.
    if (ranking.best[0] !== first) shortest ||= slots.length - 3;
  }
}

/** The ways to spell a text in Korean that was not typed so. */
export const inKorean = (text, indexes) => [
  ...fromEnglish(text, indexes),
  ...onKoreanLayout(text),
];

/** The places that the text names or starts, as it stands. */
export function rankAsTyped(indexes, text, limit, near) {
  const ranking = new Ranking(indexes, limit, near);
  for (const spelling of [text, ...withShortProvince(text)])
    addAsTyped(ranking, spelling);
  return ranking;
}

function addAsTyped(ranking, text) {
  const slots = slotsOf(text);
  if (slots.length === 0) return;
  ranking.add({ slots });
  for (const finished of finishedSlots(slots))
    ranking.add({ slots: finished, penalty: HALF_TYPED });
}

export const hasWholeName = ranking => ranking.hasQualityOver(UNDER_WHOLE);

/** The places of a ranking of the text as typed, with those that a looser reading finds where it has no good one. */
export function loosened(ranking, text) {
  if (hasWholeName(ranking)) return ranking.places;
  const spellings = inKorean(text, ranking.indexes);
  for (const spelling of spellings) addAsTyped(ranking, spelling);
  if (hasWholeName(ranking)) return ranking.places;

  const asTyped = ranking.places;
  const startsName = ranking.hasQualityOver(UNDER_START);
  const [korean = text] = spellings;
  // Ten names that start with so many characters were not found by a slip.
  if (
    startsName &&
    asTyped.length === ranking.limit &&
    slotsOf(korean).length > 3
  )
    return asTyped;
  for (const pattern of misspellings(slotsOf(korean))) ranking.add(pattern);
  if (startsName || hasWholeName(ranking)) return ranking.places;

  for (const pattern of slips(slotsOf(korean))) ranking.add(pattern);
  for (const spelling of new Set([korean, text])) addParts(ranking, spelling);
  // However weakly, these match every word.
  return [...new Set([...asTyped, ...ranking.places])];
}
