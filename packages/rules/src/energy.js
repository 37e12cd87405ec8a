/** A stop must be reached on this share of the current range. */
export const USABLE_RANGE_SHARE = 0.9;

/** A stop must lie this close to the direct route, in a straight line. */
export const CORRIDOR_KM = 5;

/** A vehicle's tank or battery: capacity in L or kWh, economy in km per that unit. */
export const energyStore = (vehicle, kind) =>
  kind === 'fuel'
    ? { capacity: vehicle.tankL, economy: vehicle.kmPerL }
    : { capacity: vehicle.batteryKWh, economy: vehicle.kmPerKWh };

/** Litres or kWh between two levels. */
export const amountToBuy = ({ capacity }, levelPct, targetPct) =>
  ((targetPct - levelPct) * capacity) / 100;

export const rangeKm = ({ capacity, economy }, levelPct) =>
  (levelPct * capacity * economy) / 100;

/** Percentage points of the tank or battery that a distance uses. */
export const levelUsedPct = ({ capacity, economy }, km) =>
  (100 * km) / (capacity * economy);

/** The km of range left in a tank and a battery after a drive. The battery is used first. */
export function afterDriving({ fuel, charge }, km) {
  const electricKm = Math.min(km, charge);
  return {
    fuel: Math.max(0, fuel - (km - electricKm)),
    charge: charge - electricKm,
  };
}

/** The purchase plus the energy that the detour burns, to the won. */
export const stopCostWon = (amount, unitPriceWon, detourKm, economy) =>
  Math.round((amount + detourKm / economy) * unitPriceWon);
