// A schema's error message is a problem, `{ code, ...values }`, so that form and server word it alike.
const WORDING = {
  required: { en: () => 'Required', ko: () => '필수 항목입니다' },
  invalid: { en: () => 'Not a valid value', ko: () => '올바른 값이 아닙니다' },
  range: {
    en: ({ min, max }) => `Must be a number from ${min} to ${max}`,
    ko: ({ min, max }) => `${min}~${max} 사이의 숫자를 입력하세요`,
  },
  wholeNumber: {
    en: () => 'Must be a whole number',
    ko: () => '정수로 입력하세요',
  },
  aboveLevel: {
    en: () => 'Must be above the current level and at most 100',
    ko: () => '현재 잔량보다 크고 100 이하여야 합니다',
  },
  oneOf: {
    en: ({ values }) => `Must be one of ${values.join(', ')}`,
    ko: ({ values }) => `${values.join(', ')} 중 하나여야 합니다`,
  },
  pickOne: {
    en: () => 'Choose at least one',
    ko: () => '하나 이상 선택하세요',
  },
  tooShort: {
    en: ({ min }) => `Must be at least ${min} characters`,
    ko: ({ min }) => `${min}자 이상 입력하세요`,
  },
  tooLong: {
    en: ({ max }) => `Must be at most ${max} characters`,
    ko: ({ max }) => `${max}자 이하로 입력하세요`,
  },
  tooMany: {
    en: ({ max }) => `Must hold at most ${max} items`,
    ko: ({ max }) => `${max}개까지 가능합니다`,
  },
  email: {
    en: () => 'Must be an email address',
    ko: () => '이메일 주소를 입력하세요',
  },
  date: {
    en: () => 'Must be a date such as 2026-08-01',
    ko: () => '2026-08-01과 같은 날짜여야 합니다',
  },
  order: {
    en: () => 'Must come after the start of the range',
    ko: () => '범위의 시작보다 뒤여야 합니다',
  },
  future: {
    en: () => 'Must be in the future',
    ko: () => '지금보다 뒤여야 합니다',
  },
  tooFarAhead: {
    en: () => 'Too far ahead. Check the year',
    ko: () => '너무 먼 미래입니다. 연도를 확인하세요',
  },
  barcode: {
    en: ({ characters, digits }) =>
      `Must be up to ${digits} digits, or up to ${characters} Latin letters, digits and signs`,
    ko: ({ characters, digits }) =>
      `숫자 ${digits}자리 이하, 또는 영문·숫자·기호 ${characters}자 이하여야 합니다`,
  },
  year: {
    en: ({ min, max }) => `Must be in a year from ${min} to ${max}`,
    ko: ({ min, max }) => `${min}년부터 ${max}년 사이여야 합니다`,
  },
  time: {
    en: () => 'Must be a time with its zone, such as 2026-08-01T09:00:00+09:00',
    ko: () => '2026-08-01T09:00:00+09:00처럼 시간대를 포함한 시각이어야 합니다',
  },
};

/** Words a problem in 'en' or 'ko'. */
export const describeProblem = (problem, language = 'en') =>
  (WORDING[problem?.code] ?? WORDING.invalid)[language](problem);
