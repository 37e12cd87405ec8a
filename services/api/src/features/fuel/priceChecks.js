// Whether prices can be believed. The limits lie outside what four days of the country's real prices did,
// which is given in brackets.
import { grouped } from '../../importing/report.js';
import { FUEL_NAMES } from './fuelNames.js';

/** So many prices make a market: they have a median, and a move that they share is no slip. */
export const MANY = 20;
/** In a file that has no more, so many will do. */
export const A_FEW = 5;

/** A price over its station's last one (0.83 to 1.31), and over the median (0.83 to 1.8). */
const OWN_RANGE = [0.75, 1.4];
const USUAL_RANGE = [0.75, 2];
/** A cheap slip wins every plan, so a smaller fall is enough if it also ends this far under the median. */
const BARGAIN = { ofOwn: 0.9, ofUsual: 0.88 };
/** Two prices, or two moves, that differ by less than this share are about the same. */
const ALIKE = 0.025;

export const priceKey = (stationId, fuel) => `${stationId} ${fuel}`;

export const areAlike = (one, other) => Math.abs(one / other - 1) < ALIKE;

const isOutside = (ratio, [least, most]) => ratio < least || ratio > most;

export const medianOf = (numbers, fewest) =>
  numbers?.length >= fewest
    ? Float64Array.from(numbers).sort()[numbers.length >> 1]
    : undefined;

/**
 * Why one price is implausible, if it is. `last` is the station's stored price, `market` how prices
 * have moved since, and `usual` the median. Any of them may be unknown.
 */
export function doubtPrice(fuel, won, { last, market = 1, usual }) {
  const [ofOwn, ofUsual] = [won / (last * market), won / usual];
  const correctsSlip = isOutside(last / usual, USUAL_RANGE);
  const isOdd = isOutside(ofUsual, USUAL_RANGE)
    ? !(Math.abs(ofOwn - 1) < 0.1)
    : !correctsSlip &&
      (isOutside(ofOwn, OWN_RANGE) ||
        (ofOwn < BARGAIN.ofOwn && ofUsual < BARGAIN.ofUsual));
  if (!isOdd) return undefined;
  const facts = (...known) => known.filter(Boolean).join(', ');
  const { en, ko } = FUEL_NAMES[fuel];
  return {
    en: `${en} at ${grouped(won)} won (${facts(last && `was ${grouped(last)}`, usual && `usually ${grouped(usual)}`)})`,
    ko: `${ko} ${grouped(won)}원 (${facts(last && `이전 ${grouped(last)}원`, usual && `보통 ${grouped(usual)}원`)})`,
  };
}

const PAIRS = [
  ['gasoline', 'diesel'],
  ['premium', 'gasoline'],
  ['premium', 'diesel'],
];

/** Two fuels that have taken each other's last price at most stations. With no last prices, premium is the dearer. */
export function doubtHeadings(rows, lastOf) {
  for (const [one, other] of PAIRS) {
    let [count, total] = [0, 0];
    for (const { stationId, prices } of rows) {
      const [a, b] = [prices[one], prices[other]];
      if (!a || !b) continue;
      const [lastA, lastB] = [lastOf(stationId, one), lastOf(stationId, other)];
      const isKnown = lastA && lastB;
      if (!isKnown && other !== 'gasoline') continue;
      total += 1;
      const isSwapped = isKnown
        ? areAlike(a, lastB) &&
          areAlike(b, lastA) &&
          !areAlike(a, lastA) &&
          !areAlike(b, lastB)
        : a < b;
      if (isSwapped) count += 1;
    }
    if (count < 2 || count * 2 <= total) continue;
    const [a, b] = [FUEL_NAMES[one], FUEL_NAMES[other]];
    return {
      en: `${a.en} and ${b.en} have changed places at ${grouped(count)} of ${grouped(total)} stations, as if their headings were swapped.`,
      ko: `${grouped(total)}곳 중 ${grouped(count)}곳에서 ${a.ko}와 ${b.ko}의 가격이 서로 바뀌었습니다. 열 이름이 뒤바뀐 것 같습니다.`,
    };
  }
}
