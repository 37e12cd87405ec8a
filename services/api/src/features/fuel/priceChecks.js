// Whether a file's prices can be believed. `stored` maps "id fuel" to `{ won, previousWon, confirmedAtMs }`.
// The limits lie outside what four days of the country's real prices did, which is given in brackets.
import { DAY_MS, FUEL_TYPES, HOUR_MS } from '#rules';
import { grouped } from '../../importing/report.js';
import { FUEL_NAMES } from './fuelNames.js';

/** With fewer prices than this, a median or a share says nothing. */
const FEW = 20;
/** A price over its station's last one (0.83 to 1.31), and over the median (0.83 to 1.8). */
const OWN_RANGE = [0.75, 1.4];
const USUAL_RANGE = [0.75, 2];
/** A cheap slip wins every plan, so a smaller fall is enough if it also ends this far under the median. */
const BARGAIN = { ofOwn: 0.9, ofUsual: 0.88 };
/** The median over its last value, within a week (1.00 to 1.01). */
const MARKET_RANGE = [0.87, 1.15];
/** Of the prices that change, those that go back to the one before (0.04; an old file, 0.6 to 1). */
const MOST_UNDONE_SHARE = 0.5;
/** Of all prices, those that change in an hour (in a whole day, 0.12 to 0.21). */
const MOST_CHANGED_SHARE = 0.25;
const FEW_CHANGES = 500;

export const priceKey = (stationId, fuel) => `${stationId} ${fuel}`;
export const medianKey = (fuel, at = '') => `${fuel} ${at}`;

const isOutside = (ratio, [least, most]) => ratio < least || ratio > most;

export const medianOf = prices =>
  prices.length < FEW
    ? undefined
    : Int32Array.from(prices).sort()[prices.length >> 1];

/** Each price of the current `rows` that would replace a stored one, as `{ stationId, fuel, won, old }`. */
export const comparePrices = (rows, stored, asOfMs) =>
  rows.flatMap(({ stationId, prices }) =>
    Object.entries(prices)
      .map(([fuel, won]) => ({
        stationId,
        fuel,
        won,
        old: stored.get(priceKey(stationId, fuel)),
      }))
      .filter(({ won, old }) => won && old?.won && old.confirmedAtMs <= asOfMs),
  );

/** For each fuel, how the median of these stations has moved, as a ratio. NaN where there are too few. */
export const marketMoves = compared =>
  Object.fromEntries(
    FUEL_TYPES.map(fuel => {
      const some = compared.filter(price => price.fuel === fuel);
      const [now, before] = [
        some.map(({ won }) => won),
        some.map(({ old }) => old.won),
      ].map(medianOf);
      return [fuel, now / before];
    }),
  );

/**
 * Why one price is implausible, if it is. `last` is the station's stored price, `market` how prices
 * have moved since, and `usual` the median. Any of them may be unknown.
 */
export function doubtPrice(fuel, won, { last, market, usual }) {
  if (!won || won === last) return undefined;
  const [ofOwn, ofUsual] = [won / (last * (market || 1)), won / usual];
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

/** Two fuels whose order of price has turned round at most stations. Premium is always the dearer. */
function doubtHeadings(rows, stored, asOfMs) {
  for (const [one, other] of PAIRS) {
    const turned = rows.flatMap(({ stationId, prices }) => {
      const [a, b] = [one, other].map(fuel =>
        stored.get(priceKey(stationId, fuel)),
      );
      const known = a?.won && b?.won && a.confirmedAtMs <= asOfMs;
      const before = known
        ? a.won - b.won
        : one === 'premium' && other === 'gasoline';
      const gap = prices[one] && prices[other] && prices[one] - prices[other];
      return before && gap ? [before * gap < 0] : [];
    });
    const count = turned.filter(Boolean).length;
    if (count < 2 || count * 2 <= turned.length) continue;
    const [a, b] = [FUEL_NAMES[one], FUEL_NAMES[other]];
    return {
      en: `${a.en} and ${b.en} have changed places at ${grouped(count)} of ${grouped(turned.length)} stations, as if their headings were swapped.`,
      ko: `${grouped(turned.length)}곳 중 ${grouped(count)}곳에서 ${a.ko}와 ${b.ko}의 가격 순서가 뒤집혔습니다. 열 이름이 서로 바뀐 것 같습니다.`,
    };
  }
}

function doubtMarket(recent) {
  const [fuel, ratio] =
    Object.entries(marketMoves(recent)).find(([, moved]) =>
      isOutside(moved, MARKET_RANGE),
    ) ?? [];
  const percent = Math.round(100 * Math.abs(ratio - 1));
  return (
    fuel && {
      en: `the usual ${FUEL_NAMES[fuel].en} price has moved by ${percent}% within a week.`,
      ko: `${FUEL_NAMES[fuel].ko} 가격이 일주일 안에 전반적으로 ${percent}% 달라졌습니다.`,
    }
  );
}

const hasChanged = ({ won, old }) => won !== old.won;

function doubtDate(compared, lastHour) {
  const changed = compared.filter(hasChanged);
  const undone = changed.filter(({ won, old }) => won === old.previousWon);
  if (
    undone.length >= FEW &&
    undone.length > changed.length * MOST_UNDONE_SHARE
  )
    return {
      en: `${grouped(undone.length)} of the ${grouped(changed.length)} prices that change go back to what they were, as in an old file.`,
      ko: `바뀌는 가격 ${grouped(changed.length)}건 중 ${grouped(undone.length)}건이 이전 가격으로 돌아갑니다. 옛 파일인 것 같습니다.`,
    };
  const sudden = lastHour.filter(hasChanged).length;
  return (
    sudden >= FEW_CHANGES &&
    sudden > lastHour.length * MOST_CHANGED_SHARE && {
      en: `${grouped(sudden)} of ${grouped(lastHour.length)} prices change within an hour, as in a file of another day.`,
      ko: `한 시간 사이에 가격 ${grouped(lastHour.length)}건 중 ${grouped(sudden)}건이 바뀝니다. 다른 날의 파일인 것 같습니다.`,
    }
  );
}

/** Why a file of current prices is implausible as a whole, if it is. */
export function doubtFile(rows, compared, stored, asOfMs) {
  const within = ms =>
    compared.filter(({ old }) => asOfMs - old.confirmedAtMs < ms);
  return (
    doubtHeadings(rows, stored, asOfMs) ||
    doubtMarket(within(7 * DAY_MS)) ||
    doubtDate(compared, within(HOUR_MS))
  );
}
