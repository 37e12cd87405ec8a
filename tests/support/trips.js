import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { straightKm } from '#rules';
import { seededRandom } from './random.js';

/** A drive in Korea is about this much longer than the straight line. */
const ROAD_PER_STRAIGHT_KM = 1.25;
const ISLANDS = /제주|울릉군|옹진군|신안군|완도군/;

export const FUEL_CAR = {
  powertrain: 'ICE',
  fuelType: 'gasoline',
  tankL: 50,
  kmPerL: 12,
};
export const ELECTRIC_CAR = {
  powertrain: 'EV',
  batteryKWh: 77,
  kmPerKWh: 5,
  connectors: ['dcCombo', 'acSlow'],
};
export const PLUG_IN_CAR = {
  ...FUEL_CAR,
  powertrain: 'PHEV',
  batteryKWh: 14,
  kmPerKWh: 4.5,
  connectors: ['acSlow'],
};

/** The centres of the 읍, 면 and 동 in a real-data folder. They are dense where people live. */
export const townCentres = folder =>
  readFileSync(join(folder, 'places/admin-centres.tsv'), 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(([, name]) => / \S+[읍면동]$/.test(name))
    .map(([, name, lat, lng]) => ({
      name,
      lat: Number(lat),
      lng: Number(lng),
    }));

/**
 * `{ origin, destination }` pairs between random places on the mainland, no two alike, with their
 * lengths spread evenly from about `minKm` to `maxKm` by road.
 */
export function randomTrips(
  folder,
  count,
  { seed = 1, minKm = 10, maxKm = 450 } = {},
) {
  const random = seededRandom(seed);
  const towns = townCentres(folder).filter(({ name }) => !ISLANDS.test(name));
  return Array.from({ length: count }, () => {
    const wantedKm = random.between(minKm, maxKm) / ROAD_PER_STRAIGHT_KM;
    for (;;) {
      const [from, to] = [random.oneOf(towns), random.oneOf(towns)];
      if (Math.abs(straightKm(from, to) / wantedKm - 1) < 0.03)
        return {
          origin: random.near(from, 0.5),
          destination: { name: to.name, ...random.near(to, 0.5) },
        };
    }
  });
}

export const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };

/** Name, lat, lng, and the km from Seoul City Hall that Valhalla 3.9.2 gives on the national road file. */
export const KNOWN_TRIPS = [
  ['부산', 35.1798, 129.075, 397],
  ['대전', 36.3504, 127.3848, 165],
  ['강릉', 37.7521, 128.8759, 226],
  ['대구', 35.8714, 128.6014, 289],
  ['광주', 35.1601, 126.8515, 297],
  ['목포', 34.8118, 126.3922, 353],
];
