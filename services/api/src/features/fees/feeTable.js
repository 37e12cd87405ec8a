import { CARD_TYPES, CHARGER_SPEEDS, feeRateFor } from '#rules';

/** A new tariff may cut its bands elsewhere, so a rate is in force while it prices some charger. */
export function ratesInForce(allRates, operator, date) {
  const rates = allRates.filter(rate => rate.operator === operator);
  const bandEdges = new Set(
    rates.flatMap(rate => [rate.minKw ?? 0, rate.maxKw ?? 0]),
  );
  const inForce = new Set();
  for (const cardType of CARD_TYPES)
    for (const speed of CHARGER_SPEEDS)
      for (const kw of bandEdges)
        inForce.add(feeRateFor(rates, { operator, speed, kw, cardType, date }));
  return rates.filter(rate => inForce.has(rate));
}

export function feeTable({ fees, charge }) {
  const ids = new Set([
    ...charge.operatorNames.keys(),
    ...fees.map(rate => rate.operator),
  ]);
  const operators = [...ids]
    .map(id => ({ id, name: charge.operatorNames.get(id) ?? id }))
    .sort((a, b) => a.name.localeCompare(b.name, 'ko'));
  return { rates: fees, operators };
}
