import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { heightAt } from '#roads';
import { seededRandom } from '../../../../tests/support/random.js';
import { townCentres } from '../../../../tests/support/trips.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  plannerOn,
  straightRoad,
} from '../support/scenario.js';
import {
  expectNone,
  median,
  percentile,
  report,
  shareOf,
} from './support/figures.js';
import { ELECTRIC_CARS, randomRequests } from './support/requests.js';
import { real } from './support/setUp.js';

const { REAL_DATA_DIR } = process.env;
const MOUNTAIN_M = 500;

test('replayed metre by metre, 95% of the legs of 300 EV plans arrive within 2 points of their level, and none runs flat', async () => {
  const random = seededRandom(23);
  const mountainTowns = townCentres(REAL_DATA_DIR).filter(
    ({ lat, lng }) =>
      lat > 34 && heightAt(real.stations.heights, lat, lng) > MOUNTAIN_M,
  );
  const requests = randomRequests(300, {
    seed: 2300,
    cars: ELECTRIC_CARS,
    lowestPct: 15,
  }).map((request, at) => ({
    ...request,
    cruiseKmh: random.oneOf([90, 105, 105, 120]),
    ...(at % 3 === 0 && { destination: random.oneOf(mountainTowns) }),
  }));
  const replays = await real.threads.run('replayPlan', requests);
  const legs = replays.flatMap((each, at) =>
    each.map(leg => ({ ...leg, request: requests[at] })),
  );
  const figuresOf = levelsOf => {
    const gaps = legs.map(leg =>
      Math.abs(levelsOf(leg).arrivePct - leg.toldPct),
    );
    return {
      legs: legs.length,
      within2Points: shareOf(gaps, gap => gap <= 2),
      medianGap: median(gaps),
      p95Gap: percentile(gaps, 0.95),
      mostGap: Math.max(...gaps),
      lowestPct: Math.min(...legs.map(leg => levelsOf(leg).lowestPct)),
      under5Pct: legs.filter(leg => levelsOf(leg).lowestPct < 5).length,
      flat: legs.filter(leg => levelsOf(leg).lowestPct <= 0).length,
    };
  };
  const byEnds = figuresOf(leg => leg);
  report('Replayed with the height between a leg’s ends', byEnds);
  report(
    'Replayed with every rise and fall',
    figuresOf(leg => leg.everySlope),
  );

  expect(replays.filter(each => each.length > 0).length).toBeGreaterThan(280);
  expect(byEnds.within2Points).toBeGreaterThanOrEqual(0.95);
  expectNone(legs.filter(({ lowestPct }) => lowestPct <= 0));
  // The middle of a mountain town may be far from its roads, so most legs, not all, must end by their stop.
  expect(shareOf(legs, ({ offM }) => offM < 1000)).toBeGreaterThan(0.9);
});

test('on a big enough charger, each published car takes its own minutes from 10 to 80%, within 5%', async () => {
  const cars = parse(
    readFileSync(join(REAL_DATA_DIR, 'charging/fast-charge-times.csv')),
    { columns: true, cast: true },
  );
  const road = straightRoad(10);
  const plan = await plannerOn(road, {
    charge: [
      chargeStation('C', road.km(0), { chargers: [charger({ kw: 600 })] }),
    ],
  });
  const errorsWith = figuresOf =>
    cars.map(car => {
      const { recommended } = plan('a', 'z', {
        levelPct: 10,
        vehicle: {
          ...ELECTRIC_CAR,
          batteryKWh: car.usable_kwh,
          maxDcKw: car.peak_kw,
          fastChargeMin: car.minutes_10_to_80,
          ...figuresOf,
        },
      });
      const error = Math.abs(recommended.chargeMin / car.minutes_10_to_80 - 1);
      return { ...car, chargeMin: recommended.chargeMin, error };
    });
  const errors = {
    minutesAndPeak: errorsWith({}),
    minutesAlone: errorsWith({ maxDcKw: undefined }),
    peakAlone: errorsWith({ fastChargeMin: undefined }),
  };
  for (const [given, results] of Object.entries(errors)) {
    const shares = results.map(({ error }) => error);
    report(`Charging 10 to 80% by ${given}`, {
      cars: cars.length,
      medianError: median(shares),
      mostError: Math.max(...shares),
    });
  }
  expect(cars.length).toBeGreaterThan(200);
  expectNone(
    [...errors.minutesAndPeak, ...errors.minutesAlone].filter(
      ({ error }) => !(error <= 0.05),
    ),
  );
});
