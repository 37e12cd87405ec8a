import { buildWorld, planTrip } from '#planner';
import { createPlainQuery, createQuery } from '#roads';
import { seededRandom } from '../../../tests/support/random.js';
import {
  checkByCost,
  compareByTotal,
  tripOf,
  visitsOf,
} from './support/agreement.js';
import {
  COUNTRY,
  randomRequest,
  randomRoads,
  randomStations,
  TOWN,
} from './support/randomWorld.js';
import { NOW } from './support/scenario.js';

/** Gives what `check({ request, option, trip, plain, replan })` says of each option with a stop, beside the option's own fields. */
async function onRandomTrips({ size, worlds, viaCounts, asked }, check) {
  const results = [];
  for (let seed = 1; seed <= worlds; seed++) {
    const random = seededRandom(2027 * seed + viaCounts.length);
    const { graph, ...sites } = randomRoads(random, size);
    const stations = randomStations(random, size, sites);
    const world = await buildWorld(graph, createQuery(graph), stations);
    const plain = {
      graph,
      query: createPlainQuery(graph),
      tolls: world.tolls,
      stations,
      now: NOW,
    };
    for (const viaCount of viaCounts) {
      const request = { ...randomRequest(random, size, viaCount), ...asked };
      const replan = more => planTrip(world, { ...request, ...more }, NOW);
      const plan = replan();
      // JSON would turn NaN or Infinity into null.
      expect(JSON.parse(JSON.stringify(plan))).toEqual(plan);
      for (const option of plan.options) {
        expect(option.comparedWon ?? 0).toBeGreaterThanOrEqual(
          option.tripWon ?? 0,
        );
        for (const stop of option.furtherStops)
          expect(stop.tollWon).toBeLessThanOrEqual(option.tollWon);
        if (!option.stop || option.hybrid) continue;
        const trip = () => tripOf(plain, request, option);
        results.push({
          ...option,
          request,
          ...check({ request, option, trip, plain, replan }),
        });
      }
    }
  }
  return results;
}

const counter = results => isOfInterest => results.filter(isOfInterest).length;

test('where one purchase of the amount makes the trip, the stop equals brute force over the plain Dijkstra', async () => {
  const count = counter(
    await onRandomTrips(
      {
        size: TOWN,
        worlds: 36,
        viaCounts: [0, 0, 0, 0, 1, 2],
        asked: { prefer: 'balanced' },
      },
      ({ trip, option }) => ({ byCost: checkByCost(trip(), option) }),
    ),
  );
  const such = isOfInterest =>
    count(option => option.byCost && isOfInterest(option));
  expect(such(option => option.stopKind === 'fuel')).toBeGreaterThan(25);
  expect(such(option => option.stopKind === 'charge')).toBeGreaterThan(8);
  expect(such(option => option.staysOnHighway)).toBeGreaterThan(5);
  expect(such(option => option.section > 0)).toBeGreaterThan(1);
  expect(
    such(option => option.lowerPriceLost?.reason === 'slower'),
  ).toBeGreaterThan(3);
  // Most stations were never routed.
  expect(
    such(option => option.eligibleCount > 2 * option.chart.length),
  ).toBeGreaterThan(20);
  expect(
    count(option => !option.byCost && option.request.targetPct),
  ).toBeGreaterThan(20);
});

describe.each([
  ['one way', 14, [0, 0, 0, 0, 0, 0]],
  ['with up to three via points', 14, [1, 2, 3]],
])(
  'against a search of every station, leg and whole percent, %s',
  (_name, worlds, viaCounts) => {
    let results;
    beforeAll(async () => {
      const all = await onRandomTrips(
        { size: COUNTRY, worlds, viaCounts },
        ({ option, trip, plain }) =>
          option.kind === 'recommended' && option.chosenBy === 'total'
            ? compareByTotal(plain, trip(), option)
            : {},
      );
      results = all.filter(({ overWon }) => overWon !== undefined);
    });

    test('the levels are right, and the total is the least on nearly every trip', () => {
      // A reply's amounts are rounded.
      const isEqual = ({ overWon, overShare }) =>
        Math.abs(overWon) < 30 || Math.abs(overShare) < 0.001;
      const others = results.filter(result => !isEqual(result));
      expect(others.length).toBeLessThanOrEqual(0.1 * results.length);
      for (const { overShare } of others) {
        expect(overShare).toBeGreaterThan(0);
        expect(overShare).toBeLessThan(0.1);
      }
    });

    test('the trips are of every kind', () => {
      const count = counter(results);
      for (const isOfInterest of [
        option => option.stopKind === 'fuel' && option.stopCount > 1,
        option => option.stopKind === 'charge' && option.stopCount > 2,
        option => option.request.targetPct && option.stopCount > 1,
        option => !option.request.targetPct && option.stopCount > 1,
        option => option.request.cruiseKmh && option.stopKind === 'charge',
        option => visitsOf(option).some(visit => visit.extraTollWon > 0),
      ])
        expect(count(isOfInterest)).toBeGreaterThan(0);
    });
  },
);

test('picking an alternative that ends the trip gives the trip that was shown', async () => {
  const count = counter(
    await onRandomTrips(
      { size: TOWN, worlds: 16, viaCounts: [0, 0, 0, 1] },
      ({ option, replan }) => {
        const shown = option.alternatives.filter(
          ({ stopCount }) => stopCount === 1,
        );
        for (const { stopStationId, tripMin, tripWon } of shown) {
          const { options } = replan({
            pick: { [option.kind]: stopStationId },
          });
          const picked = options.find(({ kind }) => kind === option.kind);
          expect(picked).toMatchObject({ stopStationId, picked: true });
          if (picked.directKm === option.directKm && picked.stopCount === 1)
            expect(picked).toMatchObject({ tripMin, tripWon });
        }
        return { picks: shown.length };
      },
    ),
  );
  expect(count(({ picks }) => picks > 0)).toBeGreaterThan(10);
});
