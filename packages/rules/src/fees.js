/** Which of an operator's rates a card pays. With no card it is the member rate. */
export function cardTypeAt(operator, card) {
  if (!card) return 'member';
  if (card.type === 'ministry') return 'ministry';
  return card.operator === operator ? 'member' : 'roaming';
}

// A charger with no rated output is priced only by a rate that covers its whole speed.
const inBand = ({ minKw, maxKw }, kw) =>
  kw == null
    ? minKw == null && maxKw == null
    : kw >= (minKw ?? 0) && kw < (maxKw ?? Infinity);

/**
 * The FeeRate in force on `date` (YYYY-MM-DD in Korea), or undefined when none is known.
 * A rate's `speed`, `minKw` and `maxKw` (exclusive) each narrow it when they are not null.
 */
export function feeRateFor(rates, { operator, speed, kw, cardType, date }) {
  let latest;
  for (const rate of rates) {
    const applies =
      rate.operator === operator &&
      rate.cardType === cardType &&
      rate.validFrom <= date &&
      (!rate.speed || rate.speed === speed) &&
      inBand(rate, kw);
    if (applies && (!latest || rate.validFrom > latest.validFrom))
      latest = rate;
  }
  return latest;
}
