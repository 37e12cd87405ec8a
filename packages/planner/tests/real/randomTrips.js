import { PREFERENCES, WON_PER_MINUTE } from '#rules';
import { visitsOf } from '../support/agreement.js';
import { expectAtMost, expectNone, report } from './support/figures.js';
import {
  breaksMore,
  inBrief,
  moneyOf,
  ROUNDING,
  stopsTwiceWithin30Km,
  suggestedOf,
} from './support/judging.js';
import { JANUARY, MAY, randomRequests } from './support/requests.js';
import { real } from './support/setUp.js';

const isElectric = ({ request }) => request.vehicle.powertrain === 'EV';
const faultOf = (option, more) => ({
  request: option.request,
  option: inBrief(option),
  ...more,
});

describe('1,000 random trips under each setting', () => {
  let plans, options;
  beforeAll(async () => {
    const requests = randomRequests(1000, { seed: 1000 }).flatMap(request =>
      PREFERENCES.map(prefer => ({ ...request, prefer })),
    );
    plans = await real.threads.run('drivePlan', requests);
    options = plans.flatMap((plan, at) =>
      plan.options.map(option =>
        Object.assign(option, { request: requests[at] }),
      ),
    );
  });

  test('each can be driven as told: it visits no site twice, never turns back and announces a broken reserve', () => {
    expectNone(plans.flatMap(({ faults }) => faults));
  });

  test('nearly all can be finished, and at most 2% stop twice within 30 km', () => {
    const figures = {
      planned: plans.filter(plan => plan.options.length > 0).length,
      options: options.length,
      withSeveralStops: options.filter(option => option.stopCount > 1).length,
      withCloseStops: options.filter(stopsTwiceWithin30Km).length,
      belowReserve: options.filter(option => !option.keepsReserve).length,
      unfinished: options.filter(option => !option.canFinish).length,
    };
    report('3,000 plans', figures);
    expect(figures.planned).toBeGreaterThan(0.97 * plans.length);
    expect(figures.withSeveralStops).toBeGreaterThan(0.2 * plans.length);
    expect(figures.unfinished).toBeLessThan(0.01 * plans.length);
    expect(figures.withCloseStops).toBeLessThanOrEqual(0.02 * options.length);
  });

  test('none makes a token stop, of under 10 L or 10% of a battery', () => {
    const isToken = ({ request }, visit, at) => {
      const { vehicle, targetPct } = request;
      const least = visit.stopKind === 'fuel' ? 10 : vehicle.batteryKWh / 10;
      const isAskedFor = at === 0 && targetPct && visit.amount < least;
      return visit.buyAmount < least - 0.01 && !isAskedFor;
    };
    const tokens = options.filter(option =>
      visitsOf(option).some((visit, at) => isToken(option, visit, at)),
    );
    // Only to cross a gap may a stop fill the little room that is left.
    const crossesGap = option =>
      visitsOf(option).every(
        (visit, at) =>
          !isToken(option, visit, at) || visit.leaveLevelPct === 100,
      );
    report('Token stops', {
      stops: options.flatMap(visitsOf).length,
      optionsWithOne: tokens.length,
      fillingUpForAGap: tokens.filter(crossesGap).length,
    });
    expectNone(
      tokens.filter(each => !crossesGap(each)).map(each => faultOf(each)),
    );
  });

  test('no Balanced EV plan is 25 minutes slower than an alternative of its own that costs under 4,000 won more', () => {
    const balanced = options.filter(
      option => isElectric(option) && option.request.prefer === 'balanced',
    );
    const pairs = balanced.flatMap(option =>
      option.alternatives
        .filter(
          ({ comparedWon }) =>
            comparedWon !== null && comparedWon < option.comparedWon + 4000,
        )
        .map(other => ({ option, other, min: option.tripMin - other.tripMin })),
    );
    report('Balanced EV options against their alternatives', {
      options: balanced.length,
      alternatives: pairs.length,
      mostMinutesLost: Math.max(...pairs.map(({ min }) => min)),
    });
    expect(pairs.length).toBeGreaterThan(200);
    expectNone(
      pairs
        .filter(({ min }) => min >= 25)
        .map(({ option, other, min }) =>
          faultOf(option, { min, alternative: other.stop.name }),
        ),
    );
  });

  test('in at most 1 of 500 pairs is a setting beaten on both money and time by another that keeps the same rules', () => {
    const pairs = plans.flatMap((plan, at) => {
      const first = at - (at % PREFERENCES.length);
      const option = suggestedOf(plan);
      return plans
        .slice(first, first + PREFERENCES.length)
        .filter(other => other !== plan && option && other.suggested)
        .map(suggestedOf)
        .map(rival => ({
          option,
          rival,
          won: moneyOf(option.request, option) - moneyOf(option.request, rival),
          min: option.tripMin - rival.tripMin,
        }));
    });
    const beaten = pairs.filter(
      ({ won, min }) => won > ROUNDING.won && min > ROUNDING.min,
    );
    const byTotal = beaten.filter(({ option }) => option.chosenBy !== 'cost');
    const faults = byTotal.filter(
      ({ option, rival }) => !breaksMore(option.request, rival, option),
    );
    const differing = pairs.filter(({ min }) => min !== 0).length;
    report('Pairs of settings', {
      pairs: pairs.length,
      differing,
      beatenUnderTheCostRule: beaten.length - byTotal.length,
      beatenByBreakingARule: byTotal.length - faults.length,
      beaten: faults.length,
      mostWonLost: Math.max(0, ...faults.map(({ won }) => won)),
      mostMinutesLost: Math.max(0, ...faults.map(({ min }) => min)),
    });
    expect(differing).toBeGreaterThan(pairs.length / 4);
    // Each setting routes only the stations and roads that look best to it, so it may miss what another finds.
    expectAtMost(
      pairs.length / 500,
      faults.map(({ option, rival, won, min }) =>
        faultOf(option, {
          won,
          min,
          by: rival.request.prefer,
          rival: inBrief(rival),
        }),
      ),
    );
  });

  test('no January EV plan runs flat with a fifth less range, as many May ones would', () => {
    const runningFlat = month =>
      options.filter(
        option =>
          isElectric(option) &&
          option.request.departAt === month &&
          option.canFinish &&
          option.lowestColdPct <= 0,
      );
    expectNone(runningFlat(JANUARY).map(option => faultOf(option)));
    expect(runningFlat(MAY).length).toBeGreaterThan(150);
  });

  test('no suggested option loses to the other once tolls and time are counted, unless that one breaks a rule', () => {
    const contested = plans.filter(
      plan =>
        !plan.sameOptions &&
        plan.options.filter(option => option.tripWon !== null).length === 2,
    );
    const faults = contested.flatMap(plan => {
      const best = suggestedOf(plan);
      const other = plan.options.find(option => option !== best);
      const lostWon =
        best.comparedWon -
        other.comparedWon +
        WON_PER_MINUTE[plan.prefer] * (best.tripMin - other.tripMin - 0.1);
      return lostWon > 2 && !breaksMore(best.request, other, best)
        ? faultOf(best, { lostWon, other: inBrief(other) })
        : [];
    });
    report('Suggestions', {
      contested: contested.length,
      highwaySuggested: contested.filter(plan => plan.suggested === 'highway')
        .length,
    });
    expectNone(faults);
    expect(new Set(contested.map(plan => plan.suggested)).size).toBe(2);
  });

  test('a stop on the carriageway pays no extra toll, no running toll exceeds the trip’s, and no compared cost is negative', () => {
    const stops = options.flatMap(visitsOf);
    report('Extra tolls', {
      stops: stops.length,
      paying: stops.filter(stop => stop.extraTollWon > 0).length,
    });
    const isWrong = option =>
      visitsOf(option).some(
        stop =>
          (stop.staysOnHighway && stop.extraTollWon > 0) ||
          stop.tollWon > option.tollWon,
      ) || [option, ...option.alternatives].some(each => each.comparedWon < 0);
    expectNone(options.filter(isWrong).map(option => faultOf(option)));
  });

  test('no stop is called the only eligible one beside another, and no more chargers are free than work', () => {
    const isWrong = option =>
      (option.eligibleCount === 1 &&
        option.alternatives.some(({ tags }) => tags.includes('cheapest'))) ||
      visitsOf(option).some(stop => stop.freeChargers > stop.workingChargers);
    expectNone(options.filter(isWrong).map(option => faultOf(option)));
  });
});
