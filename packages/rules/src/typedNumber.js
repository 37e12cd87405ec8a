const GROUPED_THOUSANDS = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA = /^[-+]?\d+,\d{1,2}$/;
const PLAIN = /^[-+]?(\d+(\.\d*)?|\.\d+)$/;

/** Room for every digit that a double prints, and for spaces around them. */
const MAX_LENGTH = 64;

/** The number that a person meant by "12,5", " 77 " or "1,600"; NaN when it is not clear. */
export function parseTypedNumber(typed) {
  if (typed.length > MAX_LENGTH) return NaN;
  const text = typed.normalize('NFKC').trim();
  if (GROUPED_THOUSANDS.test(text)) return Number(text.replace(/,/g, ''));
  if (DECIMAL_COMMA.test(text)) return Number(text.replace(',', '.'));
  return PLAIN.test(text) ? Number(text) : NaN;
}
