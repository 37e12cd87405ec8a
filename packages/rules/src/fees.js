import { FAST_CHARGER_KW } from './chargers.js';

/** The ministry runs chargers too, under this code of the feed. */
export const MINISTRY_OPERATOR = 'ME';

/** What a rate may hold, whether it is typed or imported. */
export const FEE_RANGES = {
  kw: { min: 0, max: 2000 },
  wonPerKWh: { min: 10, max: 5000 },
};

/** An issuer goes by its code in the charger feed, which is in capitals, or else by its name. */
export const issuerId = text =>
  /^\w{1,2}$/.test(text) ? text.toUpperCase() : text;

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

const bandKw = ({ minKw, maxKw }) =>
  (maxKw ?? FEE_RANGES.kw.max) - (minKw ?? 0);

/** How many kW a rate spans, once its speed has cut its band. */
function spanKw({ speed, minKw, maxKw }) {
  if (speed === 'fast') minKw = Math.max(minKw ?? 0, FAST_CHARGER_KW);
  if (speed === 'slow') maxKw = Math.min(maxKw ?? Infinity, FAST_CHARGER_KW);
  return bandKw({ minKw, maxKw });
}

const startOf = rate => rate.validFrom ?? '';

// The last term leaves nothing to the order of the rows, and never quotes the lower of two equals.
function outranks(rate, other) {
  if (!rate.issuer !== !other.issuer) return Boolean(rate.issuer);
  if (startOf(rate) !== startOf(other)) return startOf(rate) > startOf(other);
  return (
    (spanKw(other) - spanKw(rate) ||
      bandKw(other) - bandKw(rate) ||
      Boolean(rate.speed) - Boolean(other.speed) ||
      rate.wonPerKWh - other.wonPerKWh) > 0
  );
}

/**
 * The FeeRate in force on `date` (YYYY-MM-DD in Korea), or undefined when none is known.
 * A rate's `issuer`, `speed`, `minKw` and `maxKw` (exclusive) each narrow it when they are not null.
 * The issuer's own rate comes first, then the latest, then the narrowest. One with no date is the oldest.
 */
export function feeRateFor(
  rates,
  { operator, speed, kw, cardType, issuer, date },
) {
  let best;
  for (const rate of rates) {
    const applies =
      rate.operator === operator &&
      rate.cardType === cardType &&
      (!rate.issuer || rate.issuer === issuer) &&
      startOf(rate) <= date &&
      (!rate.speed || rate.speed === speed) &&
      inBand(rate, kw);
    if (applies && (!best || outranks(rate, best))) best = rate;
  }
  return best;
}

const NONE = [];

function append(lists, key, rate) {
  if (lists.has(key)) lists.get(key).push(rate);
  else lists.set(key, [rate]);
}

/** FeeRates by issuer and operator, so that a look-up reads a handful of them. */
export function groupRates(rates) {
  const shared = new Map();
  const byIssuer = new Map();
  const issuersByName = new Map();
  for (const rate of rates) {
    const { issuer, issuerName, operator } = rate;
    if (issuer && !byIssuer.has(issuer)) byIssuer.set(issuer, new Map());
    if (issuerName) issuersByName.set(issuerName, issuer);
    append(issuer ? byIssuer.get(issuer) : shared, operator, rate);
  }
  return {
    /** An operator's rates for one issuer's card or, with no issuer, those that name none. */
    get: (operator, issuer) =>
      (issuer ? byIssuer.get(issuer) : shared)?.get(operator) ?? NONE,
    /** An issuer with no chargers goes by its name, which still finds it once it has a code. */
    issuerOf: codeOrName => issuersByName.get(codeOrName) ?? codeOrName,
  };
}

/** The FeeRate that `card` pays at a charger on `date`, or undefined. `grouped` is from `groupRates`. */
export function chargerRate(grouped, { operator, speed, kw }, card, date) {
  const issuer =
    card?.type === 'member' ? grouped.issuerOf(card.operator) : undefined;
  const cardType = cardTypeAt(
    operator,
    card && { type: card.type, operator: issuer },
  );
  const terms = { operator, speed, kw, cardType, issuer, date };
  const shared = grouped.get(operator);
  const own = issuer && feeRateFor(grouped.get(operator, issuer), terms);
  if (!own) return feeRateFor(shared, terms);
  // At the ministry's chargers, its undated workbook gives every card the tariff of that day.
  const tariff =
    operator === MINISTRY_OPERATOR &&
    !own.validFrom &&
    feeRateFor(shared, { ...terms, cardType: 'ministry' });
  return tariff || own;
}
