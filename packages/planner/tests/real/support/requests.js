import { seededRandom } from '../../../../../tests/support/random.js';
import {
  ELECTRIC_CAR,
  FUEL_CAR,
  PLUG_IN_CAR,
  randomTrips,
} from '../../../../../tests/support/trips.js';

export const JANUARY = '2027-01-20T10:00:00+09:00';
export const MAY = '2027-05-20T10:00:00+09:00';

export const IONIQ_5 = {
  ...ELECTRIC_CAR,
  batteryKWh: 83.6,
  kmPerKWh: 5.5,
  maxDcKw: 240,
};

export const FUEL_CARS = [
  FUEL_CAR,
  { ...FUEL_CAR, powertrain: 'HEV', tankL: 42, kmPerL: 20 },
  { ...FUEL_CAR, fuelType: 'lpg', tankL: 60, kmPerL: 9 },
  { ...FUEL_CAR, fuelType: 'diesel', tankL: 67, kmPerL: 13 },
];
export const ELECTRIC_CARS = [
  ELECTRIC_CAR,
  IONIQ_5,
  { ...ELECTRIC_CAR, batteryKWh: 64, kmPerKWh: 4.5, fastChargeMin: 45 },
  { ...ELECTRIC_CAR, batteryKWh: 35, kmPerKWh: 5.5, isLightCar: true },
];
const CARS = [...FUEL_CARS, PLUG_IN_CAR, ...ELECTRIC_CARS];

/** All powertrains, levels from 5 to 100%, with a target and without, on a morning in January or in May. */
export function randomRequests(
  count,
  { seed, cars = CARS, lowestPct = 5, highestPct = 100, ...lengths },
) {
  const random = seededRandom(seed);
  const trips = randomTrips(process.env.REAL_DATA_DIR, count, {
    seed,
    ...lengths,
  });
  return trips.map(trip => {
    const levelPct = Math.round(random.between(lowestPct, highestPct));
    const vehicle = random.oneOf(cars);
    const targets = [50, 80, 100].filter(pct => pct > levelPct);
    return {
      ...trip,
      vehicle,
      levelPct,
      targetPct: random.chance(0.5) ? random.oneOf(targets) : undefined,
      prefer: random.oneOf(['cheapest', 'balanced', 'balanced', 'quickest']),
      filters:
        vehicle.powertrain === 'EV' && random.chance(0.7)
          ? { speed: 'fast' }
          : {},
      departAt: random.oneOf([JANUARY, MAY]),
    };
  });
}
