export const en = {
  title: 'Settings',
  theme: 'Theme',
  themeChoices: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languageChoices: { system: 'Phone’s language', en: 'English', ko: '한국어' },
  navigationApp: 'Navigation app',
  askEachTime: 'Ask me',
  region: 'Search region',
  card: 'Charging card',
  cards: {
    none: 'No card',
    ministry: 'Ministry card',
    member: '{{operator}} member card',
  },
  cardHints: {
    none: 'Prices are shown at each operator’s member rate.',
    ministry: 'The Ministry of Environment’s card, accepted across operators.',
    member:
      'An operator’s card pays the member rate at its own chargers and the roaming rate elsewhere.',
  },
  version: 'Version {{version}}',
};

export const ko = {
  title: '설정',
  theme: '화면 모드',
  themeChoices: { system: '시스템', light: '라이트', dark: '다크' },
  language: '언어',
  languageChoices: { system: '휴대폰 설정', en: 'English', ko: '한국어' },
  navigationApp: '내비게이션 앱',
  askEachTime: '물어보기',
  region: '검색 지역',
  card: '충전 카드',
  cards: {
    none: '카드 없음',
    ministry: '환경부 카드',
    member: '{{operator}} 회원 카드',
  },
  cardHints: {
    none: '각 운영사의 회원 요금으로 보여 드려요.',
    ministry: '여러 운영사에서 쓸 수 있는 환경부 회원 카드예요.',
    member:
      '운영사 카드는 그 운영사에서는 회원 요금, 다른 곳에서는 로밍 요금이 적용돼요.',
  },
  version: '버전 {{version}}',
};
