import { compactText, MINISTRY_OPERATOR, plainText } from '#rules';

const MINISTRY_NAMES = ['환경부', '기후에너지환경부'];
const COMPANY_FORMS = /\([주유재사]\)|(주식|유한)회사|(재단|사단)법인/g;

const wholeName = name =>
  compactText(plainText(name).replace(COMPANY_FORMS, ''));
const withoutBrackets = name =>
  wholeName(plainText(name).replace(/\(.*?\)/g, ''));

/**
 * Gives a function from a company's name to its busiId among `{ operator, operatorName }` of the
 * charger list. A name that fits none, or several, has none: a guess would quote another's price.
 */
export function createOperatorMatcher(listed) {
  const known = [
    ...listed,
    ...MINISTRY_NAMES.map(operatorName => ({
      operator: MINISTRY_OPERATOR,
      operatorName,
    })),
  ];
  const indexes = [wholeName, withoutBrackets].map(keyOf => {
    const codes = new Map();
    for (const { operator, operatorName } of known) {
      const key = keyOf(operatorName);
      codes.set(key, (codes.get(key) ?? new Set()).add(operator));
    }
    return { keyOf, codes };
  });
  return name => {
    const found = indexes
      .map(({ keyOf, codes }) => codes.get(keyOf(name)))
      .find(Boolean);
    return found?.size === 1 ? [...found][0] : null;
  };
}
