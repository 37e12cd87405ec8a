// Orders of FirstStops that have been quoted.
const UNKNOWN_COST = 2 ** 30 - 1;

export const compareCosts = (a, b) =>
  (a.costWon ?? UNKNOWN_COST) - (b.costWon ?? UNKNOWN_COST);

function compareIds(a, b) {
  const [first, second] = [a.stop.id, b.stop.id];
  return first < second ? -1 : Number(first > second);
}

/** The choice rule. A stop with an unknown price comes after every priced one. */
export const byChoiceRule = (a, b) =>
  compareCosts(a, b) ||
  a.stop.addedTenths - b.stop.addedTenths ||
  b.offer.freeChargers - a.offer.freeChargers ||
  compareIds(a, b);

export const byDelay = (a, b) =>
  a.delayTenths - b.delayTenths || byChoiceRule(a, b);

/** Highway-first puts its own carriageway before a lower cost. */
export const byHighwayFirst = (a, b) =>
  (a.costWon === null) - (b.costWon === null) ||
  b.stop.staysOnHighway - a.stop.staysOnHighway ||
  byChoiceRule(a, b);
