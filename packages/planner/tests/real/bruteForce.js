import {
  generateChargeStations,
  generateFees,
} from '../../../../tests/support/chargers.js';
import { readOpeningHours } from '../../src/stations/openingHours.js';
import { expectNone, report } from './support/figures.js';
import {
  ELECTRIC_CARS,
  FUEL_CARS,
  randomRequests,
} from './support/requests.js';
import { openThreads, real } from './support/setUp.js';

/** The oracle reads no hours, so it is given the stations that never close. */
const neverClosing = charge =>
  charge
    .filter(({ hoursText }) => readOpeningHours(hoursText)?.always)
    .map(station => ({ ...station, hoursText: '24시간' }));

/** It knows only dated member rates, too. */
const plainRates = rates =>
  rates.filter(({ cardType, validFrom }) => cardType === 'member' && validFrom);

/** A reply gives each amount to a hundredth, which is up to 8 won of a total of 30,000 or more. */
const ROUNDING_SHARE = 3e-4;

const byCost = (count, more) =>
  randomRequests(count, { highestPct: 45, ...more }).map(request => ({
    ...request,
    targetPct: 80,
    prefer: 'balanced',
  }));

function tally(title, verdicts) {
  const counts = { equal: 0, withinSlack: 0, byTotal: 0 };
  for (const verdict of verdicts.flat()) counts[verdict] += 1;
  report(title, counts);
  return counts;
}

/** Threads for the tests of one `describe`. The plain Dijkstra takes much memory, so they end with it. */
function threadsAmong(stationsOf) {
  const threads = {};
  beforeAll(() => {
    Object.assign(threads, openThreads(stationsOf(real.stations)));
  });
  afterAll(() => threads.close?.());
  return threads;
}

describe('against brute force on the plain Dijkstra', () => {
  // The real chargers are a twentieth of the country's, and nearly all fast.
  const threads = threadsAmong(({ charge, rates }) => {
    const generated = generateChargeStations(
      real.graph,
      process.env.REAL_DATA_DIR,
      { stations: 15_000, chargers: 78_000 },
    );
    return {
      charge: neverClosing([...charge, ...generated]),
      rates: plainRates([...rates, ...generateFees()]),
    };
  });

  test('by day, the stop of a fuel car is the one that the spec’s rules give', async () => {
    const requests = byCost(50, { seed: 200, cars: FUEL_CARS });
    const { equal, withinSlack } = tally(
      'Fuel options against brute force',
      await threads.run('compareCost', requests),
    );
    expect(equal).toBeGreaterThan(75);
    expect(withinSlack).toBe(0);
  });

  test('so is that of an EV, where one purchase makes the trip', async () => {
    const requests = byCost(40, { seed: 201, cars: ELECTRIC_CARS, maxKm: 230 });
    const { equal, withinSlack } = tally(
      'EV options against brute force',
      await threads.run('compareCost', requests),
    );
    expect(equal).toBeGreaterThan(40);
    expect(withinSlack).toBeLessThan(5);
  });
});

describe('against a search that routes every pair of stops', () => {
  const threads = threadsAmong(({ charge, rates }) => ({
    charge: neverClosing(charge),
    rates: plainRates(rates),
  }));

  test('on 40 long trips, the total is within 1%', async () => {
    const requests = randomRequests(40, {
      seed: 40,
      cars: [FUEL_CARS[0], FUEL_CARS[2], ...ELECTRIC_CARS],
      minKm: 280,
      highestPct: 60,
    });
    const results = (await threads.run('compareTotal', requests)).flatMap(
      (result, at) => (result ? { ...result, request: requests[at] } : []),
    );
    const shares = results.map(({ overShare }) => overShare);
    report('Totals against brute force', {
      trips: results.length,
      equal: shares.filter(share => share < ROUNDING_SHARE).length,
      mostExcess: Math.max(...shares),
    });
    expect(
      results.filter(({ stopCount }) => stopCount > 1).length,
    ).toBeGreaterThan(15);
    expectNone(
      results.filter(
        ({ overShare }) => !(overShare > -ROUNDING_SHARE && overShare < 0.01),
      ),
    );
  });
});
