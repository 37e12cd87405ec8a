// Recall lists, subsidy lists and drivers each spell a model their own way, and no id links them.
// A name is read down to its brand, family ("아이오닉5"), engine variant ("E 300") and drive.
import { splitBrand } from './brands.js';
import { splitDrives } from './drives.js';
import { usualSpelling } from './spellings.js';

const GENERATION_WORDS =
  /^(더 ?뉴|디 ?올 ?뉴|올 ?뉴|뉴|넥스트|구형|신형|그랑|그랜[드더](?! ?체로키)|(the|all|new|nouvelle|nms|g4|grand(?! ?cherokee))\b)[\s-]*(?=\S)/;
const MODEL_YEARS =
  /^20\d\d ?[-~] ?20\d\d(년형|년식|년)?|(?<=\S )\b20[1-3]\d\b(?!년)|^20[1-3]\d(my)? (?=\S)/g;
const FIGURES_WITH_UNITS =
  /(?<![\d.])\d+(\.\d+)? ?(인승|인치|톤|세대|년형|년식|년|wd\b)|(?<![\d.])\d\.\d\w*/g;
const CLASS_WORDS = /(클래스|\bclass\b)\D*/g;

const spelled = words => new Set(words.map(usualSpelling));

/** Words that name no model until the next is added: "Model Y". */
const NEEDS_NEXT_WORD = spelled(['모델', '마이바흐', 'gran', 'flying']);
/** Words whose number names another model. Elsewhere it is a generation or a trim: "포터2", "타이칸 4S". */
const NUMBERED = spelled([
  '아이오닉',
  '폴스타',
  '아토',
  '씨라이언',
  'activehybrid',
]);
/** Starts of names that their first word would misread, each with its family if that differs. */
const WHOLE_NAMES = new Map(
  [
    ['레인지로버스포츠'],
    ['레인지로버벨라'],
    ['레인지로버이보크', '이보크'],
    ['레인지로버'],
    ['디스커버리스포츠'],
    ['코란도스포츠'],
    ['코란도투리스모'],
    ['렉스턴스포츠'],
    ['그랜드체로키'],
    ['아르카나', 'xm3'],
    ['etrongt'],
    ['crv'],
    ['hrv'],
    ['jcw에이스맨', '에이스맨'],
    ['john쿠퍼works', 'jcw'],
    ['grand체로키', '그랜드체로키'],
  ].map(([name, family = name]) => [name, family].map(usualSpelling)),
);
const SERIES = usualSpelling('시리즈');

export const isHangul = word => /^[가-힣]/.test(word);

const isCode = word => /^[a-z]{1,3}$/.test(word);

function withoutLeadingWords(text, earlierBrand) {
  const { brand = earlierBrand, rest } = splitBrand(text);
  const shorter = rest.replace(GENERATION_WORDS, '');
  return shorter === text
    ? { brand, text }
    : withoutLeadingWords(shorter, brand);
}

/** `families` holds each way to read the name, since "콰트로 포르테" is also written as one word. */
function readFamily(words) {
  const [first, second = '', ...rest] = words;
  const joined = words.join('');
  for (const [name, family] of WHOLE_NAMES)
    if (joined.startsWith(name)) return { families: [family] };
  if (NEEDS_NEXT_WORD.has(first) || second === SERIES)
    return { families: [first + second] };
  if (/^\d{3}$/.test(first) && /^(l?[dei]a?|x[di]|[ct]i|ix|lix)$/.test(second))
    return {
      families: [first[0] + SERIES],
      variant: first + second.replace(/[acxt]/g, ''),
    };
  if (/^\d/.test(first)) return { families: [first] };
  if (/^\d{3,}$/.test(second)) return { families: [first], variant: second };
  if (/^\d/.test(second))
    return {
      families: [isCode(first) || NUMBERED.has(first) ? first + second : first],
    };
  // "e-tron", "E-PACE" and "T-Roc" are no trims of an "E" or a "T".
  if (/^[a-z]$/.test(first)) return { families: [first + second] };
  const families = [first];
  for (const word of [second, ...rest]) {
    if (!isHangul(first) || !isHangul(word)) break;
    families.push(families.at(-1) + word);
  }
  return { families };
}

/** A generation's code that leads a Korean car's name: "LF쏘나타", "DN8 쏘나타", "DL3 K5". */
const LEADING_CODE = /^[a-z]{2}\d? ?(?=[가-힣]|(k\d|gv?\d0)\b)/;
/** A trim that is joined to its family has two syllables or more, so "레이스" is no "레이". */
const JOINED_TRIM = /^([가-힣]{2,}|밴)$/;

const wordsOf = text => text.match(/[가-힣]+|[a-z]+|\d+/g)?.map(usualSpelling);

/** The families to try, best first, if no list has the name as it stands. "카니발하이리무진" may be a "카니발". */
function guessFamilies(text) {
  const words = wordsOf(
    withoutLeadingWords(text.replace(LEADING_CODE, '')).text,
  );
  if (!words) return [];
  const { families } = readFamily(words);
  const [first] = words;
  const starts = [];
  if (families[0] === first && isHangul(first))
    for (let end = first.length - 1; end >= 2; end--)
      if (JOINED_TRIM.test(first.slice(end))) starts.push(first.slice(0, end));
  return [...families, ...starts];
}

/**
 * One reading for each model that the text names: "제네시스(DH)/G80(DH)" names two. A reading has
 * `families`, `guesses()`, `words` and `drives`, and a `brand` and a `variant` if the name states them.
 */
export function readModelName(name) {
  const { drives, rest: withClass } = splitDrives(name);
  const text = withClass.replace(CLASS_WORDS, ' ');
  let brand = text === withClass ? undefined : 'mercedes';
  return text
    .replace(/\([^)]*\)?/g, ' ')
    .trim()
    .replace(MODEL_YEARS, ' ')
    .replace(FIGURES_WITH_UNITS, ' ')
    .split(/[/,]/)
    .flatMap(part => {
      const bare = withoutLeadingWords(part.trim(), brand);
      brand = bare.brand;
      const words = wordsOf(bare.text);
      if (!words) return [];
      const guesses = () => guessFamilies(bare.text);
      return { ...readFamily(words), guesses, words, brand, drives };
    });
}

// What only one of two names states cannot tell them apart: a missed recall is the worse mistake.
export const agree = (one, other) => !one || !other || one === other;

/**
 * Indexes `{ modelName }` rows. Gives a function from a reading to the `{ row, reading }` of
 * each row with its family and variant.
 */
export function indexByFamily(rows) {
  const byFamily = new Map();
  for (const row of rows)
    for (const reading of readModelName(row.modelName))
      for (const family of reading.families) {
        if (!byFamily.has(family)) byFamily.set(family, []);
        byFamily.get(family).push({ row, reading });
      }
  const isListed = family => byFamily.has(family);
  return ({ families, guesses, variant }) =>
    (families.some(isListed) ? families : [guesses().find(isListed)])
      .flatMap(family => byFamily.get(family) ?? [])
      .filter(({ reading }) => agree(reading.variant, variant));
}

/** Gives a function from a driver's model name to those of `listedNames` that mean the same model. */
export function createModelMatcher(listedNames) {
  const relativesOf = indexByFamily(
    [...new Set(listedNames)].map(modelName => ({ modelName })),
  );
  return typedName => {
    const matches = readModelName(typedName).flatMap(typed =>
      relativesOf(typed).filter(
        ({ reading }) =>
          agree(reading.brand, typed.brand) &&
          agree(reading.drives[0], typed.drives[0]),
      ),
    );
    return [...new Set(matches.map(({ row }) => row.modelName))];
  };
}
