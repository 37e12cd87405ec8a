import { assemble, canBeJungseong, disassemble } from 'es-hangul';

const KEYBOARD = [
  'ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔ',
  'ㅁㄴㅇㄹㅎㅗㅓㅏㅣ',
  'ㅋㅌㅊㅍㅠㅜㅡ',
];
const EXTRA_WORDS = [
  '주차장',
  '정문',
  '입구',
  '근처',
  '앞',
  '가는길',
  '2번 출구',
  '맛집',
  '본관',
  '리조트',
];

const keysBeside = key =>
  KEYBOARD.flatMap((keys, row) =>
    keys.includes(key)
      ? KEYBOARD.slice(Math.max(0, row - 1), row + 2).flatMap(near => [
          ...near.slice(
            Math.max(0, keys.indexOf(key) - 1),
            keys.indexOf(key) + 2,
          ),
        ])
      : [],
  ).filter(other => other !== key);

/** A Hangul name with one key missed for its neighbour, such that it is still made of as many syllables. */
export function misspelt(name, random) {
  const slips = [...name].flatMap((syllable, at) => {
    const keys = [...disassemble(syllable)];
    return keys.flatMap((key, pressed) =>
      keysBeside(key)
        .filter(other => canBeJungseong(other) === canBeJungseong(key))
        .map(other => assemble(keys.with(pressed, other)))
        .filter(typed => /^[가-힣]$/.test(typed))
        .map(typed => name.slice(0, at) + typed + name.slice(at + 1)),
    );
  });
  return random.oneOf(slips) ?? name;
}

/** A name with a word after it, spaced or not, and sometimes one before it. */
export function withExtraWords(name, random) {
  const before = random.chance(0.25)
    ? random.oneOf(['우리동네 ', '유명한 ', '내일 '])
    : '';
  return (
    before + name + (random.chance(0.75) ? ' ' : '') + random.oneOf(EXTRA_WORDS)
  );
}
