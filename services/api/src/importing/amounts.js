import { grouped } from './report.js';

/** No price has changed by this factor at once, and a misplaced digit changes it by ten. */
const SLIP_FACTOR = 4;

/**
 * Why an amount looks like a slip, as a wording: it is out of scale with each of the `known` amounts of the
 * same thing or, with none known, it lies outside `usual`, a `{ min, max }`.
 */
export function doubtAmount(amount, { known = [], usual }) {
  const others = known.filter(Boolean);
  const isInScale = other =>
    Math.max(amount / other, other / amount) < SLIP_FACTOR;
  if (!amount || others.some(isInScale)) return undefined;
  const [text, last] = [amount, others.at(-1) ?? 0].map(grouped);
  if (others.length)
    return {
      en: `${text} is out of scale with the known ${last}`,
      ko: `${text}은(는) 기존 값 ${last}과(와) 차이가 너무 큼`,
    };
  if (!(amount < usual?.min || amount > usual?.max)) return undefined;
  const [min, max] = [usual.min, usual.max].map(grouped);
  return {
    en: `${text} is outside the usual ${min} to ${max}`,
    ko: `${text}은(는) 보통 범위(${min}~${max})를 벗어남`,
  };
}
