import {
  CARD_TYPES,
  CHARGER_SPEEDS,
  feeRateFor,
  MINISTRY_OPERATOR,
} from '#rules';

/**
 * The rates of a station's operator that name no issuer. A new tariff may cut its bands elsewhere,
 * so a rate is in force while it prices some charger.
 */
export function ratesInForce({ grouped }, { operator, chargers }, date) {
  const rates = grouped.get(operator);
  const outputs = new Set([
    ...chargers.map(({ kw }) => kw),
    ...rates.flatMap(rate => [rate.minKw ?? 0, rate.maxKw ?? 0]),
  ]);
  const inForce = new Set();
  for (const cardType of CARD_TYPES)
    for (const speed of CHARGER_SPEEDS)
      for (const kw of outputs)
        inForce.add(feeRateFor(rates, { operator, speed, kw, cardType, date }));
  return rates.filter(rate => inForce.has(rate));
}

/** Each id once, by the last of its names, in Korean order. */
const byName = entries =>
  Array.from(new Map(entries), ([id, name]) => ({ id, name })).sort((a, b) =>
    a.name.localeCompare(b.name, 'ko'),
  );

/** Rates for one issuer's card are most of the table, and a phone needs only its driver's. */
export function feeTable({ fees: { rates, issuers }, charge }) {
  const operators = [
    ...rates.map(({ operator }) => [operator, operator]),
    ...charge.operatorNames,
  ];
  const cards = [
    ...rates.flatMap(({ issuer }) => (issuer ? [[issuer, issuer]] : [])),
    ...issuers.map(({ id, name }) => [id, name]),
    ...charge.operatorNames,
  ];
  return {
    rates: rates.filter(({ issuer }) => !issuer),
    operators: byName(operators),
    cards: byName(cards.filter(([id]) => id !== MINISTRY_OPERATOR)),
  };
}

export function issuerRates({ rates, grouped }, codeOrName) {
  const issuer = grouped.issuerOf(codeOrName);
  return { issuer, rates: rates.filter(rate => rate.issuer === issuer) };
}
