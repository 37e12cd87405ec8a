// Made-up charging stations at the country's real size and mix, along the real roads.
import { attachStop, describeSpot, NO_SPOT } from '#roads';
import { CARD_TYPES, chargerSpeed } from '#rules';
import { seededRandom } from './random.js';
import { townCentres } from './trips.js';

export const NATIONAL_SIZE = { stations: 100_000, chargers: 520_000 };

const OPERATORS = Array.from({ length: 60 }, (_, at) => `G${at}`);
const PRICED_OPERATORS = OPERATORS.filter((_, at) => at % 5 !== 4);

/** By a town's last syllable: how many times it is drawn, and how far its stations spread. */
const TOWN_KINDS = {
  동: { draws: 6, km: 1.5 },
  읍: { draws: 6, km: 3 },
  면: { draws: 1, km: 4 },
};

const HOURS = [
  ...Array(17).fill('24시간 이용가능'),
  '09:00~18:00',
  '평일 08:00~22:00, 주말 미개방',
  '시설 사정에 따름',
];
const STATUSES = [
  ...Array(14).fill('available'),
  ...Array(3).fill('charging'),
  'maintenance',
  'unknown',
  'unknown',
];
const FAST_SHARE = 0.11;
const RESTRICTED_SHARE = 0.2;

function besideRoad(graph, random, towns) {
  for (;;) {
    const town = random.oneOf(towns);
    const spot = attachStop(
      graph,
      random.near(town, TOWN_KINDS[town.name.at(-1)].km),
    );
    if (spot !== NO_SPOT)
      return {
        address: town.name,
        ...random.near(describeSpot(graph, spot), 0.03),
      };
  }
}

function chargerFor(random, number, restricted) {
  const make = random.chance(FAST_SHARE)
    ? {
        kw: random.oneOf([50, 100, 100, 200, 350]),
        connectors: random.oneOf([
          ['dcCombo'],
          ['dcCombo'],
          ['dcCombo', 'chademo'],
        ]),
      }
    : { kw: random.oneOf([3, 7, 7, 7, 11]), connectors: ['acSlow'] };
  return {
    id: String(number).padStart(2, '0'),
    ...make,
    speed: chargerSpeed(make),
    restricted,
    status: random.oneOf(STATUSES),
  };
}

/** ChargeStations, dense in cities, as `saveChargers` takes them. */
export function generateChargeStations(graph, folder, size = NATIONAL_SIZE) {
  const random = seededRandom(520);
  const towns = townCentres(folder).flatMap(town =>
    Array(TOWN_KINDS[town.name.at(-1)].draws).fill(town),
  );
  const counts = Array(size.stations).fill(1);
  // Squaring gives a few large sites and many small ones.
  for (let left = size.chargers - size.stations; left > 0; left--)
    counts[Math.floor(random.next() ** 2 * size.stations)] += 1;

  return counts.map((count, at) => {
    const operator =
      OPERATORS[Math.floor(random.next() ** 2 * OPERATORS.length)];
    const restricted = random.chance(RESTRICTED_SHARE);
    const place = besideRoad(graph, random, towns);
    return {
      id: `GN${String(at).padStart(6, '0')}`,
      name: `${place.address.split(' ').at(-1)} 제${at}충전소`,
      ...place,
      operator,
      operatorName: `사업자 ${operator}`,
      stationType: restricted
        ? 'residential'
        : random.oneOf(['public', 'parking', 'commercial', 'residential']),
      isHighway: false,
      parkingFee: random.oneOf(['free', 'paid', 'unknown']),
      hoursText: random.oneOf(HOURS),
      chargers: Array.from({ length: count }, (_, number) =>
        chargerFor(random, number + 1, restricted),
      ),
    };
  });
}

/** FeeRates for four operators in five, over two tariff periods. */
export function generateFees() {
  const random = seededRandom(347);
  const rates = [];
  for (const operator of PRICED_OPERATORS)
    for (const cardType of CARD_TYPES)
      for (const validFrom of ['2025-01-01', '2026-08-01'])
        for (const [speed, least] of [
          ['slow', 260],
          ['fast', 320],
        ]) {
          const wonPerKWh =
            Math.round(random.between(least, least + 90) * 10) / 10;
          rates.push({
            operator,
            speed,
            minKw: null,
            maxKw: null,
            cardType,
            wonPerKWh,
            validFrom,
          });
        }
  return rates;
}
