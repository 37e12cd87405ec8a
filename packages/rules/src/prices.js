/** Won up (+) or down (−) since the previous day, or null when either price is unknown. */
export function dayChangeWon({ prices, prevPrices }, fuelType) {
  const [today, previous] = [prices[fuelType], prevPrices?.[fuelType]];
  return today && previous ? today - previous : null;
}
