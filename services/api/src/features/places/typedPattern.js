import { disassemble, getChoseong } from 'es-hangul';

const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const SYLLABLES_PER_INITIAL = 588;
const SYLLABLES_PER_VOWEL = 28;

const isSyllable = code => code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;

const INITIAL_COUNT = 19;

/** One of 31 bits: a syllable's stands for its initial consonant, and other characters share the rest. */
export const initialBit = code =>
  1 <<
  (isSyllable(code)
    ? Math.floor((code - FIRST_SYLLABLE) / SYLLABLES_PER_INITIAL)
    : INITIAL_COUNT + (code % (31 - INITIAL_COUNT)));

const INITIALS = new Map();
for (
  let code = FIRST_SYLLABLE;
  code <= LAST_SYLLABLE;
  code += SYLLABLES_PER_INITIAL
) {
  INITIALS.set(getChoseong(String.fromCharCode(code)), code);
}

/** Text as it is compared: lower case, with one space between words and no punctuation. */
export const searchableText = text =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const squeezedText = text => searchableText(text).replaceAll(' ', '');

// A slot is the range of characters that one typed character may stand for.
function slotFor(character) {
  const initial = INITIALS.get(character);
  const code = character.charCodeAt(0);
  return initial
    ? { low: initial, high: initial + SYLLABLES_PER_INITIAL - 1 }
    : { low: code, high: code };
}

/** The syllables that more keystrokes can make of this one (고 to 곡, 과, 광) follow it in Unicode. */
function growingSlot(code) {
  const keystrokes = disassemble(String.fromCharCode(code));
  let high = code;
  while (
    high < LAST_SYLLABLE &&
    disassemble(String.fromCharCode(high + 1)).startsWith(keystrokes)
  ) {
    high += 1;
  }
  return { low: code, high };
}

/** A last consonant may belong to the next syllable: 붓 is on the way to 부산, and 닭 to 달걀. */
function carriedOverSlots(code) {
  const open = code - ((code - FIRST_SYLLABLE) % SYLLABLES_PER_VOWEL);
  const keystrokes = disassemble(String.fromCharCode(code));
  for (let shorter = open; shorter < code; shorter++) {
    if (disassemble(String.fromCharCode(shorter)) === keystrokes.slice(0, -1)) {
      return [{ low: shorter, high: shorter }, slotFor(keystrokes.at(-1))];
    }
  }
  return null;
}

/**
 * The ways to read what was typed so far, each `{ slots, halfTyped }`.
 * Spaces are dropped, and a keyboard's ㅄ is read as the two initials that were pressed.
 */
export function typedPatterns(query) {
  const characters = squeezedText(query)
    .replace(/[ㄱ-ㅎ]/g, consonant => disassemble(consonant))
    .split('');
  if (characters.length === 0) return [];
  const slots = characters.map(slotFor);
  const last = characters.at(-1).charCodeAt(0);
  const endings = isSyllable(last)
    ? [[growingSlot(last)], carriedOverSlots(last)]
    : [];
  return [
    { slots, halfTyped: false },
    ...endings.filter(Boolean).map(ending => ({
      slots: [...slots.slice(0, -1), ...ending],
      halfTyped: true,
    })),
  ];
}
