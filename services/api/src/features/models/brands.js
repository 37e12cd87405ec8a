// Lists name the company that made or imported a car, and drivers name its badge.

/** Each brand's spellings, as a pattern. */
const BRANDS = {
  hyundai: '현대(?:자동차|차)?|hyundai|제네시스(?! ?쿠페)|genesis',
  kia: '기아(?:자동차|차)?|kia',
  kgm: '쌍용(?:자동차)?|케이지 ?모빌리티|kg ?모빌리티|kgm|ssangyong',
  renault: '르노(?:삼성|코리아)?(?:자동차)?|renault',
  chevrolet: '쉐보레|chevrolet',
  cadillac: '캐딜락|cadillac',
  tesla: '테슬라|tesla',
  byd: '비와이디|byd',
  mercedes: '메르세데스|벤츠|mercedes|benz|amg',
  bmw: '비엠더블유|b?bmw',
  mini: '미니|mini',
  rollsRoyce: '롤스로이스|rolls.?royce',
  volkswagen: '폭스바겐|volkswagen|vw',
  audi: '아우디|audi',
  bentley: '벤틀리|bentley',
  lamborghini: '람보르기니|lamborghini',
  porsche: '포르쉐|porsche',
  volvo: '볼보|volvo',
  polestar: '폴스타|polestar',
  jaguar: '재규어|jaguar',
  landRover: '랜드 ?로버|land ?rover',
  toyota: '토요타|도요타|toyota',
  lexus: '렉서스|lexus',
  honda: '혼다|honda',
  nissan: '닛산|nissan',
  infiniti: '인피니티|infiniti',
  ford: '포드|ford',
  lincoln: '링컨|lincoln',
  jeep: '지프|짚|jeep',
  chrysler: '크라이슬러|chrysler',
  peugeot: '푸조|peugeot',
  citroen: '[시씨]트로[엥엘]|citr(?:oe|eo|oë)n',
  maserati: '마[세제]라티|maserati',
  ferrari: '페라리|ferrari',
  mclaren: '맥라렌|mclaren',
  astonMartin: '애스턴 ?마틴|aston ?martin',
};

/** Companies that sell more than the brand in their name. Some brands have changed importer. */
const IMPORTERS = [
  [/비엠더블유|bmw/, ['bmw', 'mini', 'rollsRoyce']],
  [/폭스바겐|volkswagen/, ['volkswagen', 'audi', 'bentley', 'lamborghini']],
  [/토요타|toyota/, ['toyota', 'lexus']],
  [/닛산|nissan/, ['nissan', 'infiniti']],
  [/포드|ford/, ['ford', 'lincoln']],
  [/지엠|\bgm\b/, ['chevrolet', 'cadillac']],
  [/다임러/, ['mercedes']],
  [/한불/, ['peugeot', 'citroen']],
  [
    /스텔란티스|stellantis/,
    ['jeep', 'chrysler', 'peugeot', 'citroen', 'maserati'],
  ],
  [/에프엠케이|fmk/, ['maserati', 'ferrari']],
  [/기흥인터내셔널|브리타니아/, ['mclaren', 'astonMartin']],
];

const NAMES = Object.keys(BRANDS);

// One group for each brand. Before a lone digit the brand is part of the name: "폴스타 2".
const LEADING_BRAND = new RegExp(
  `^(?:(${Object.values(BRANDS).join(')|(')}))(?!(?<=[a-z])[a-z])[\\s-]*(?=[^\\s-])(?!\\d\\b(?! ?(?:시리즈|series)))`,
);

/** Splits a lower-case model name into the `brand` that it starts with, if any, and the `rest`. */
export function splitBrand(text) {
  const [start = '', ...groups] = LEADING_BRAND.exec(text) ?? [];
  return {
    brand: NAMES[groups.findIndex(Boolean)],
    rest: text.slice(start.length),
  };
}

/** The car brands that a company sells, however a list spells it. None for a company not known here. */
export function brandsSoldBy(maker) {
  const name = maker.normalize('NFKC').toLowerCase();
  // Their lorries and motorcycles share letters and numbers with their cars.
  if (/볼보트럭|이륜/.test(name)) return [];
  return (
    IMPORTERS.find(([pattern]) => pattern.test(name))?.[1] ??
    NAMES.filter(brand => name.match(BRANDS[brand]))
  );
}
