import { expectNone, median, report, shareOf } from './support/figures.js';
import {
  breaksMore,
  inBrief,
  moneyOf,
  totalOf,
  totalRoundingWon,
} from './support/judging.js';
import { randomRequests } from './support/requests.js';
import { real } from './support/setUp.js';

const recommendedOf = ({ options }) =>
  options.find(({ kind }) => kind === 'recommended');

const isFollowed = ({ navigatedKm, totalKm }) =>
  Math.abs(navigatedKm / totalKm - 1) <= 0.03;

describe('the roads of 500 random trips', () => {
  let requests, plans, tollFreePlans;
  beforeAll(async () => {
    requests = randomRequests(500, { seed: 2200 });
    plans = await real.threads.run('navigatePlan', requests);
    tollFreePlans = await real.threads.run(
      'navigatePlan',
      requests.map(request => ({ ...request, avoidTolls: true })),
    );
  });

  test('Recommended is never worse on its total than the fastest road', async () => {
    const onFastest = await real.threads.run('planOnFastestRoad', requests);
    const pairs = requests.flatMap((request, at) => {
      const [own, fastest] = [plans[at], onFastest[at]].map(recommendedOf);
      if (!fastest) return [];
      const savedWon = totalOf(request, fastest) - totalOf(request, own);
      return { request, own, fastest, savedWon };
    });
    const differing = pairs.filter(
      ({ own, fastest, savedWon }) =>
        own.directKm !== fastest.directKm && !Number.isNaN(savedWon),
    );
    for (const prefer of ['cheapest', 'balanced', 'quickest']) {
      const isUnder = ({ request }) => request.prefer === prefer;
      const medianOf = figure => median(differing.filter(isUnder).map(figure));
      report(`Recommended against the fastest road, ${prefer}`, {
        trips: pairs.filter(isUnder).length,
        differing: differing.filter(isUnder).length,
        medianWonSaved: medianOf(
          ({ request, own, fastest }) =>
            moneyOf(request, fastest) - moneyOf(request, own),
        ),
        medianMinutesMore: medianOf(
          ({ own, fastest }) => own.tripMin - fastest.tripMin,
        ),
        medianTotalSaved: medianOf(({ savedWon }) => savedWon),
      });
    }
    expect(differing.length).toBeGreaterThan(pairs.length / 10);
    expectNone(
      pairs
        .filter(
          ({ request, own, fastest, savedWon }) =>
            savedWon < -totalRoundingWon(request) &&
            !breaksMore(request, fastest, own),
        )
        .map(pair => ({
          ...pair,
          own: inBrief(pair.own),
          fastest: inBrief(pair.fastest),
        })),
    );
  });

  test('95% of the plans that avoid tolls pay nothing, the rest say so, and all are suggested', () => {
    const planned = tollFreePlans.filter(recommendedOf);
    const paying = planned.filter(plan => recommendedOf(plan).tollWon > 0);
    report('Avoiding tolls', {
      plans: planned.length,
      paying: paying.length,
      payingOtherwise: plans.filter(plan => recommendedOf(plan)?.tollWon)
        .length,
    });
    expect(planned.length).toBeGreaterThan(480);
    expect(paying.length).toBeLessThanOrEqual(0.05 * planned.length);
    for (const { notes } of paying)
      expect(notes.map(({ code }) => code)).toContain('tollsUnavoidable');
    for (const { suggested } of planned) expect(suggested).toBe('recommended');
  });

  test('the fastest route through an option’s stops and shape points is within 3% of its km for 95% of options', () => {
    const options = plans.flatMap(plan => plan.options);
    const tollFree = tollFreePlans.map(recommendedOf).filter(Boolean);
    const figuresOf = some => ({
      options: some.length,
      withShapePoints: shareOf(some, ({ shapePoints }) => shapePoints.length),
      followed: shareOf(some, isFollowed),
    });
    report('Shape points', figuresOf(options));
    report('Shape points of toll-free routes', figuresOf(tollFree));
    expect(shareOf(options, isFollowed)).toBeGreaterThanOrEqual(0.95);
    for (const { shapePoints, stopCount } of [...options, ...tollFree])
      expect(shapePoints.length).toBeLessThanOrEqual(
        Math.max(0, 5 - stopCount),
      );
  });

  test('every option of over 30 km names a road', () => {
    expectNone(
      plans
        .flatMap(plan => plan.options)
        .filter(({ totalKm, roads }) => totalKm > 30 && roads.length === 0)
        .map(inBrief),
    );
  });
});
