// Recall lists, subsidy lists and drivers each spell a model their own way, and no id links them.
// A name is read down to its brand, family ("아이오닉5"), engine variant ("E 300") and drive.
import { splitBrand } from './brands.js';
import { usualSpelling } from './spellings.js';

const GENERATION_WORDS =
  /^(더 ?뉴|디 ?올 ?뉴|올 ?뉴|뉴|넥스트|구형|신형|그랑|그랜[드더](?! ?체로키)|(the|all|new|nouvelle|nms|g4|grand(?! ?cherokee))\b)[\s-]*(?=\S)/;
const MODEL_YEARS =
  /^20\d\d ?[-~] ?20\d\d(년형|년식|년)?|(?<=\S )\b20[1-3]\d\b(?!년)|^20[1-3]\d(my)? (?=\S)/g;
const FIGURES_WITH_UNITS =
  /(?<![\d.])\d+(\.\d+)? ?(인승|인치|톤|세대|년형|년식|년|wd\b)|(?<![\d.])\d\.\d\w*/g;
const CLASS_WORDS = /(클래스|\bclass\b)\D*/g;

/** The words that say what moves a car. Each is taken out before the next is looked for. */
const DRIVE_WORDS = Object.entries({
  plugIn: /플러그 ?인( ?하이브리드)?|plug-?in( hybrid)?|phev/g,
  hybrid: /하이브리드|\bhybrid|f?hev\b/g,
  electric:
    /일렉트릭|일렉트리파이드|전기차|전동화|수소(연료전지|전기)?|electri(c|fied)|\b(fcev|evx|euv|z\.e)\b|\bev\b(?![ -]?\d\b)/g,
  diesel: /디젤|경유|diesel|(?<![a-z])(tdi|cdi|dci|crdi|(blue)?hdi|bluetec)\b/g,
  gasoline: /가솔린|휘발유|gasoline|(?<![a-z])(tf?si|gde|tce)\b/g,
  lpg: /\blp[gie]\b/g,
});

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

/**
 * One reading for each model that the text names: "제네시스(DH)/G80(DH)" names two. A reading has
 * `families`, `words` and `drives`, and a `brand` and a `variant` if the name states them.
 */
export function readModelName(name) {
  let text = name.normalize('NFKC').toLowerCase();
  const drives = [];
  for (const [drive, words] of DRIVE_WORDS) {
    const rest = text.replace(words, ' ');
    if (rest !== text) drives.push(drive);
    text = rest;
  }
  const withClass = text;
  text = text.replace(CLASS_WORDS, ' ');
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
      const words = bare.text.match(/[가-힣]+|[a-z]+|\d+/g)?.map(usualSpelling);
      return words ? { ...readFamily(words), words, brand, drives } : [];
    });
}

// What only one of two names states cannot tell them apart: a missed recall is the worse mistake.
const agree = (one, other) => !one || !other || one === other;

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
  return ({ families, variant }) =>
    families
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
