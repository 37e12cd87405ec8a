// Recall lists, subsidy lists and drivers each spell a model their own way, and no id links them.
// A name is read down to its family ("아이오닉5"), its engine variant ("E 300") and its powertrain.

// Before a lone digit the maker is part of the name: "폴스타 2".
const MAKERS =
  /^(현대(자동차|차)?|기아(자동차|차)?|제네시스(?!쿠페)|쉐보레|르노(삼성|코리아)?|쌍용|케이지모빌리티|테슬라|메르세데스|벤츠|비엠더블유|아우디|폭스바겐|볼보|토요타|도요타|렉서스|혼다|닛산|포드|포르쉐|지프|푸조|폴스타|마세라티|재규어|랜드로버|미니|(hyundai|kia|genesis|chevrolet|renault|kgm|tesla|mercedes|benz|bmw|audi|volkswagen|vw|volvo|toyota|lexus|honda|nissan|ford|porsche|jeep|peugeot|polestar|maserati|jaguar|byd|mini)\b)[\s-]*(?=\S)(?!\d\b(?! ?(시리즈|series)))/;
const GENERATION_WORDS =
  /^(더 ?뉴|디 ?올 ?뉴|올 ?뉴|뉴|구형|신형|그랜드|(the|all|new|grand)\b)[\s-]*(?=\S)/;
const FIGURES_WITH_UNITS =
  /\d+(\.\d+)? ?(인승|인치|톤|세대|년형|년식|년|wd\b)|\b\d\.\d\w*|(?<=\S )\b20[1-3]\d\b|^20[1-3]\d (?=\S)/g;
const CLASS_WORDS = /클래스|\bclass\b/g;

const POWERTRAIN_WORDS = [
  ['plugIn', /플러그 ?인( ?하이브리드)?|plug-?in( hybrid)?|phev/g],
  ['hybrid', /하이브리드|hybrid|hev\b/g],
  [
    'electric',
    /일렉트릭|일렉트리파이드|전기차|전동화|electri(c|fied)|\bev\b(?![ -]?\d\b)/g,
  ],
];

/** Korean spellings of the model names that are also sold, or typed, in Latin letters. */
const IN_HANGUL = new Map(
  Object.entries({
    accent: '엑센트',
    accord: '어코드',
    avante: '아반떼',
    bolt: '볼트',
    bongo: '봉고',
    camry: '캠리',
    carnival: '카니발',
    casper: '캐스퍼',
    cayenne: '카이엔',
    cherokee: '체로키',
    cooper: '쿠퍼',
    countryman: '컨트리맨',
    elantra: '아반떼',
    explorer: '익스플로러',
    golf: '골프',
    grandeur: '그랜저',
    ioniq: '아이오닉',
    kona: '코나',
    korando: '코란도',
    macan: '마칸',
    malibu: '말리부',
    model: '모델',
    mohave: '모하비',
    morning: '모닝',
    nexo: '넥쏘',
    niro: '니로',
    palisade: '팰리세이드',
    panamera: '파나메라',
    passat: '파사트',
    polestar: '폴스타',
    porter: '포터',
    prius: '프리우스',
    ray: '레이',
    rexton: '렉스턴',
    santa: '싼타',
    fe: '페',
    santafe: '싼타페',
    seltos: '셀토스',
    series: '시리즈',
    sonata: '쏘나타',
    sorento: '쏘렌토',
    soul: '쏘울',
    spark: '스파크',
    sportage: '스포티지',
    starex: '스타렉스',
    staria: '스타리아',
    stinger: '스팅어',
    taycan: '타이칸',
    tiguan: '티구안',
    tivoli: '티볼리',
    torres: '토레스',
    trailblazer: '트레일블레이저',
    trax: '트랙스',
    tucson: '투싼',
    venue: '베뉴',
    wrangler: '랭글러',
    ii: '2',
    iii: '3',
  }),
);

// Jamo that loanwords are spelled with either way: 쏘나타 and 소나타, 그랜져 and 그랜저, 액센트 and 엑센트.
const SAME_SOUND = {
  ᄁ: 'ᄀ',
  ᄄ: 'ᄃ',
  ᄈ: 'ᄇ',
  ᄊ: 'ᄉ',
  ᄍ: 'ᄌ',
  ᅢ: 'ᅦ',
  ᅧ: 'ᅥ',
};
const bySound = word =>
  Array.from(word.normalize('NFD'), jamo => SAME_SOUND[jamo] ?? jamo)
    .join('')
    .normalize('NFC');

const isHangul = word => /^[가-힣]/.test(word);

function withoutLeadingWords(text) {
  const shorter = text.replace(MAKERS, '').replace(GENERATION_WORDS, '');
  return shorter === text ? text : withoutLeadingWords(shorter);
}

/** `families` holds each way to read the name, since "콰트로 포르테" is also written as one word. */
function readFamily([first, second = '', ...rest]) {
  if (first === '모델') return { families: [first + second] };
  if (/^\d$/.test(first) && second === '시리즈')
    return { families: [first + second] };
  if (/^\d{3}$/.test(first) && /^l?[dei]a?$/.test(second)) {
    return {
      families: [`${first[0]}시리즈`],
      variant: first + second.replace('a', ''),
    };
  }
  if (/^\d/.test(first)) return { families: [first] };
  if (/^\d{1,2}$/.test(second)) return { families: [first + second] };
  if (/^\d{3,}$/.test(second)) return { families: [first], variant: second };
  const families = [first];
  for (const word of [second, ...rest]) {
    if (!isHangul(first) || !isHangul(word)) break;
    families.push(families.at(-1) + word);
  }
  return { families };
}

/** One reading for each model that the text names: "제네시스(DH)/G80(DH)" names two. */
export function readModelName(name) {
  let text = name.normalize('NFKC').toLowerCase();
  let powertrain;
  for (const [kind, words] of POWERTRAIN_WORDS) {
    text = text.replace(words, () => {
      powertrain ??= kind;
      return ' ';
    });
  }
  return text
    .replace(/\([^)]*\)?/g, ' ')
    .replace(FIGURES_WITH_UNITS, ' ')
    .replace(CLASS_WORDS, ' ')
    .split(/[/,]/)
    .map(part => withoutLeadingWords(part.trim()).match(/[가-힣]+|[a-z]+|\d+/g))
    .filter(Boolean)
    .map(words => words.map(word => bySound(IN_HANGUL.get(word) ?? word)))
    .map(words => ({ ...readFamily(words), powertrain }));
}

// What only one of two names states cannot tell them apart: a missed recall is the worse mistake.
const agree = (one, other) => !one || !other || one === other;

/** Gives a function from a driver's model name to those of `listedNames` that mean the same model. */
export function createModelMatcher(listedNames) {
  const byFamily = new Map();
  for (const name of new Set(listedNames)) {
    for (const reading of readModelName(name)) {
      for (const family of reading.families) {
        if (!byFamily.has(family)) byFamily.set(family, []);
        byFamily.get(family).push({ name, ...reading });
      }
    }
  }
  return typedName => {
    const matches = readModelName(typedName).flatMap(
      ({ families, variant, powertrain }) =>
        families
          .flatMap(family => byFamily.get(family) ?? [])
          .filter(
            listed =>
              agree(listed.variant, variant) &&
              agree(listed.powertrain, powertrain),
          ),
    );
    return [...new Set(matches.map(({ name }) => name))];
  };
}
