import { disassemble } from 'es-hangul';
import { foldedText, withoutCompanyMarks, withPlainDots } from '#rules';

/** The initial consonants, as normalised text has them, follow this in the order of their syllables. */
const FIRST_INITIAL = 0x1100;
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

/** A slot is the range of characters that one typed character may stand for, or those of them in the set `only`. */
const slotOf = (low, high = low, only = null) => ({ low, high, only });

export const ANY_SYLLABLE = slotOf(FIRST_SYLLABLE, LAST_SYLLABLE);

export const isExact = ({ low, high }) => low === high;

export const fits = ({ low, high, only }, code) =>
  code >= low && code <= high && (only === null || only.has(code));

/** The initials that a name needs, to fit these slots. */
export const initialsOf = slots =>
  slots.reduce(
    (bits, { low, high }) =>
      high - low < SYLLABLES_PER_INITIAL ? bits | initialBit(low) : bits,
    0,
  );

function slotFor(character) {
  const initial = character.normalize('NFKC').charCodeAt(0) - FIRST_INITIAL;
  if (initial < 0 || initial >= INITIAL_COUNT)
    return slotOf(character.charCodeAt(0));
  const low = FIRST_SYLLABLE + initial * SYLLABLES_PER_INITIAL;
  return slotOf(low, low + SYLLABLES_PER_INITIAL - 1);
}

/** The syllables with another initial, vowel or final than this slot's; null if it is no syllable. */
export function mistypedSlot({ low: code, high }) {
  if (code !== high || !isSyllable(code)) return null;
  const only = new Set();
  const vowels = SYLLABLES_PER_INITIAL / SYLLABLES_PER_VOWEL;
  for (const [step, count] of [
    [SYLLABLES_PER_INITIAL, INITIAL_COUNT],
    [SYLLABLES_PER_VOWEL, vowels],
    [1, SYLLABLES_PER_VOWEL],
  ]) {
    const letter = Math.floor((code - FIRST_SYLLABLE) / step) % count;
    for (let other = 0; other < count; other++)
      if (other !== letter) only.add(code + (other - letter) * step);
  }
  return slotOf(FIRST_SYLLABLE, LAST_SYLLABLE, only);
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
  return slotOf(code, high);
}

/** A last consonant may belong to the next syllable: 붓 is on the way to 부산, and 닭 to 달걀. */
function carriedOverSlots(code) {
  const open = code - ((code - FIRST_SYLLABLE) % SYLLABLES_PER_VOWEL);
  const keystrokes = disassemble(String.fromCharCode(code));
  for (let shorter = open; shorter < code; shorter++) {
    if (disassemble(String.fromCharCode(shorter)) === keystrokes.slice(0, -1)) {
      return [slotOf(shorter), slotFor(keystrokes.at(-1))];
    }
  }
  return null;
}

/** A name or a query, as the two are compared. */
export const folded = text =>
  foldedText(withPlainDots(withoutCompanyMarks(text)));

/** Spaces are dropped, and a keyboard's ㅄ is read as the two initials that were pressed. */
export const slotsOf = text =>
  folded(text.replace(/[ㄱ-ㅎ]/g, consonant => disassemble(consonant)))
    .replaceAll(' ', '')
    .split('')
    .map(slotFor);

/** What the slots may become once their last syllable is finished. */
export function finishedSlots(slots) {
  const { low: last, high } = slots.at(-1);
  if (last !== high || !isSyllable(last)) return [];
  return [[growingSlot(last)], carriedOverSlots(last)]
    .filter(Boolean)
    .map(ending => [...slots.slice(0, -1), ...ending]);
}
