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

/** A usual speed on the expressway. The road graph's times there are those of this speed. */
export const DEFAULT_CRUISE_KMH = 105;

/** Holds up to 88 km/h, and so on every road off the expressway. */
const ORDINARY_ROAD_FACTOR = 0.9;

/** A battery's use at a steady speed, against its entered economy. It fits published road tests and the official city and expressway figures. */
export const speedFactor = kmh =>
  Math.max(ORDINARY_ROAD_FACTOR, 0.47 + (kmh * kmh) / 18_000);

/** With people; a fit to 230 weighed cars. */
const massKg = batteryKWh => 1100 + 16 * batteryKWh;
const KWH_PER_KG_AND_METRE = 9.81 / 3_600_000;
const CLIMB_EFFICIENCY = 0.9;
const DESCENT_RECOVERY = 0.8;

/**
 * What a battery uses on a leg of `km`, of which `expresswayKm` are driven at `cruiseKmh`. `climbM` is
 * the height of its end above its start. A long descent gives a figure below 0.
 */
export function legKWh(
  { batteryKWh, kmPerKWh },
  { km, expresswayKm = 0, climbM = 0 },
  { cruiseKmh = DEFAULT_CRUISE_KMH, rangePct = 100 } = {},
) {
  const ratedKm =
    (km - expresswayKm) * ORDINARY_ROAD_FACTOR +
    expresswayKm * speedFactor(cruiseKmh);
  const heightKWh = massKg(batteryKWh) * KWH_PER_KG_AND_METRE * climbM;
  return (
    (100 * ratedKm) / (kmPerKWh * rangePct) +
    (climbM > 0 ? heightKWh / CLIMB_EFFICIENCY : heightKWh * DESCENT_RECOVERY)
  );
}

/** Reads a plan's `levels` at a km of the trip. At a stop it gives the level on arrival, and past the line's end its last level. */
export function levelAtKm(levels, km) {
  const next = levels.findIndex(point => point.km >= km);
  if (next <= 0) return levels.at(next).pct;
  const [from, to] = [levels[next - 1], levels[next]];
  return from.pct + ((to.pct - from.pct) * (km - from.km)) / (to.km - from.km);
}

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
