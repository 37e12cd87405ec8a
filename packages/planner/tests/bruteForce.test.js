import fc from 'fast-check';
import { buildWorld, planTrip } from '#planner';
import { createPlainQuery, createQuery } from '#roads';
import { seededRandom } from '../../../tests/support/random.js';
import {
  checkLevels,
  checkSingleStop,
  checkWholeTrip,
  driveOption,
} from './support/agreement.js';
import { bruteForce } from './support/bruteForce.js';
import {
  COUNTRY,
  randomRequest,
  randomRoads,
  randomStations,
  TOWN,
} from './support/randomWorld.js';
import { extraTollsOf, NOW } from './support/scenario.js';

const TRIPS_PER_WORLD = 8;

/** Calls `check(option, expected, replan)` on random trips in random worlds, and gives a way to count their options. */
async function onRandomTrips(size, numRuns, check) {
  const options = [];
  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.integer())), async seed => {
      const random = seededRandom(seed);
      const { graph, ...sites } = randomRoads(random, size);
      const stations = randomStations(random, size, sites);
      const world = await buildWorld(graph, createQuery(graph), stations);
      const plain = {
        graph,
        query: createPlainQuery(graph),
        stations,
        now: NOW,
      };
      for (let trip = 0; trip < TRIPS_PER_WORLD; trip++) {
        const request = randomRequest(random, size);
        const plan = planTrip(world, request, NOW);
        const extraTollAt = extraTollsOf(world, request, NOW);
        const expected = bruteForce({ ...plain, extraTollAt }, request).filter(
          ({ firsts, noStopScore }) =>
            firsts.length > 0 || noStopScore < Infinity,
        );
        expect(plan.options.map(({ kind }) => kind)).toEqual(
          expected.map(({ kind }) => kind),
        );
        // JSON would turn NaN or Infinity into null.
        expect(JSON.parse(JSON.stringify(plan))).toEqual(plan);
        plan.options.forEach((option, at) => {
          if (request.vehicle.powertrain !== 'PHEV')
            checkLevels(
              plan,
              option,
              driveOption(
                plain,
                request,
                option,
                expected[at].weighting,
                plan.rangePct,
              ),
            );
          const replan = more => planTrip(world, { ...request, ...more }, NOW);
          const checked = check(option, expected[at], replan);
          options.push({
            ...option,
            checked,
            hasTarget: expected[at].hasTarget,
          });
        });
      }
    }),
    { seed: 2026, numRuns },
  );
  return isOfInterest => options.filter(isOfInterest).length;
}

test('among many stations, the choice of a single stop equals brute force over the plain Dijkstra', async () => {
  const count = await onRandomTrips(TOWN, 50, checkSingleStop);
  expect(count(option => option.checked)).toBeGreaterThan(200);
  expect(
    count(option => option.checked && option.staysOnHighway),
  ).toBeGreaterThan(10);
  expect(
    count(option => option.checked && option.hybrid?.better),
  ).toBeGreaterThan(20);
  expect(
    count(option => option.checked && option.costWon === null),
  ).toBeGreaterThan(5);
});

test('on random road networks, the whole trip equals an exhaustive search over stops and whole percents', async () => {
  const count = await onRandomTrips(COUNTRY, 60, checkWholeTrip);
  for (const hasTarget of [true, false]) {
    const such = isOfInterest =>
      count(option => option.hasTarget === hasTarget && isOfInterest(option));
    expect(
      such(option => option.canFinish && option.stopCount > 1),
    ).toBeGreaterThan(20);
    expect(such(option => option.gap)).toBeGreaterThan(10);
    expect(
      such(option => option.canFinish && !option.keepsReserve),
    ).toBeGreaterThan(3);
    expect(such(option => option.extraTollWon > 0)).toBeGreaterThan(3);
  }
  expect(count(option => option.stopCount > 2)).toBeGreaterThan(10);
  expect(
    count(
      option =>
        option.stopKind === 'charge' &&
        option.canFinish &&
        option.stopCount > 1,
    ),
  ).toBeGreaterThan(10);
});

test('no stop that could be picked beats the chosen one on the total unless one as good is tagged bestValue', async () => {
  const count = await onRandomTrips(
    TOWN,
    14,
    (option, { hasTarget, firsts }, replan) => {
      if (
        option.kind !== 'recommended' ||
        !hasTarget ||
        option.hybrid ||
        option.tripWon === null
      )
        return false;
      const best =
        option.alternatives.find(({ tags }) => tags.includes('bestValue')) ??
        option;
      for (const { id } of firsts
        .filter(first => first.endsAlone)
        .slice(0, 25)) {
        const { options, prefer } = replan({ pick: { recommended: id } });
        const totalOf = trip =>
          trip.comparedWon +
          { cheapest: 20, balanced: 170, quickest: 2000 }[prefer] *
            trip.tripMin;
        const [picked] = options;
        const rival = [picked, ...picked.alternatives].find(
          ({ stopStationId }) => stopStationId === best.stopStationId,
        );
        // Minutes are rounded to a tenth, and a pick moves the mean price a little.
        if (rival && picked.tripWon !== null)
          expect(totalOf(rival)).toBeLessThan(
            totalOf(picked) + totalOf({ comparedWon: 50, tripMin: 0.1 }),
          );
      }
      return best !== option;
    },
  );
  expect(count(option => option.checked)).toBeGreaterThan(3);
});
