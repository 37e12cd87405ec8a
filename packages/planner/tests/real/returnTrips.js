import { WON_PER_MINUTE } from '#rules';
import {
  expectAtMost,
  expectNone,
  median,
  percentile,
  report,
} from './support/figures.js';
import {
  breaksMore,
  inBrief,
  suggestedOf,
  totalOf,
  totalRoundingWon,
} from './support/judging.js';
import {
  ELECTRIC_CARS,
  FUEL_CARS,
  randomRequests,
} from './support/requests.js';
import { real } from './support/setUp.js';

const STAY_MIN = 22 * 60;

const withReturn = request => ({
  ...request,
  via: [{ ...request.destination, stayMin: STAY_MIN }],
  destination: request.origin,
});

/** The way home as a driver would ask for it after the stay. */
const homeward = (request, out) => ({
  ...request,
  origin: request.destination,
  destination: request.origin,
  levelPct: out.destinationLevelPct,
  departAt: new Date(
    Date.parse(out.destinationAt) + 60_000 * STAY_MIN,
  ).toISOString(),
});

/** A plan made on the day sees that its first charger is free, and counts only a share of the usual wait within half an hour. */
const waitSparedWon = ({ waitMin, toStopMin }) =>
  toStopMin > 0 && toStopMin < 30
    ? WON_PER_MINUTE.balanced * waitMin * (30 / toStopMin - 1)
    : 0;

describe('200 return trips with a night’s stay and no charger there', () => {
  let oneWays, plans;
  beforeAll(async () => {
    oneWays = randomRequests(200, {
      seed: 2400,
      cars: [...FUEL_CARS.slice(0, 2), ...ELECTRIC_CARS],
      lowestPct: 30,
      minKm: 60,
      maxKm: 350,
    }).map(request => ({
      ...request,
      targetPct: undefined,
      prefer: 'balanced',
    }));
    plans = await real.threads.run('drivePlan', oneWays.map(withReturn));
  });

  test('every leg keeps the reserve or says why not, also with a target or a charger at the stay', async () => {
    const others = await real.threads.run(
      'drivePlan',
      oneWays
        .map(withReturn)
        .map((request, at) =>
          at % 2
            ? { ...request, via: [{ ...request.via[0], leavePct: 90 }] }
            : { ...request, levelPct: request.levelPct / 2, targetPct: 80 },
        ),
    );
    const all = [...plans, ...others];
    const options = all.flatMap(plan => plan.options);
    const unfinished = options.filter(option => !option.canFinish);
    report('Return trips', {
      plans: all.length,
      options: options.length,
      belowReserve: options.filter(option => !option.keepsReserve).length,
      unfinished: unfinished.length,
    });
    expectNone(all.flatMap(({ faults }) => faults));
    expect(options.length).toBeGreaterThan(1.95 * all.length);
    expect(unfinished.length).toBeLessThan(0.02 * options.length);
    expectNone(unfinished.filter(({ gap }) => !gap).map(inBrief));
  });

  test('one search often beats two one-way plans, and loses 2% to them on at most 1 trip in 100', async () => {
    const outs = (await real.threads.run('plan', oneWays)).map(suggestedOf);
    const trips = oneWays
      .map((request, at) => ({
        request,
        out: outs[at],
        whole: suggestedOf(plans[at]),
      }))
      .filter(({ out, whole }) => out?.canFinish && whole?.canFinish);
    const homes = await real.threads.run(
      'plan',
      trips.map(({ request, out }) => homeward(request, out)),
    );
    trips.forEach((trip, at) => (trip.home = suggestedOf(homes[at])));

    const rescued = trips.filter(
      ({ whole, home }) =>
        whole.keepsReserve && !(home?.canFinish && home.keepsReserve),
    );
    const compared = trips
      .filter(({ home }) => home?.canFinish)
      .map(trip => {
        const { request, whole, out, home } = trip;
        const outWon =
          (out.tripWon ?? NaN) + WON_PER_MINUTE.balanced * out.tripMin;
        const savedWon =
          outWon + totalOf(request, home) - totalOf(request, whole);
        return { ...trip, savedWon };
      });
    const savings = compared
      .filter(
        ({ request, savedWon }) => savedWon > 2 * totalRoundingWon(request),
      )
      .map(({ savedWon }) => savedWon);
    const losing = compared.filter(
      ({ request, whole, out, home, savedWon }) =>
        savedWon < -2 * totalRoundingWon(request) &&
        ![out, home].some(half => breaksMore(request, half, whole)),
    );
    report('One search against two one-way plans', {
      trips: trips.length,
      keepsAReserveThatTwoBreak: rescued.length,
      lowerTotal: savings.length,
      medianWonSaved: median(savings),
      p90WonSaved: percentile(savings, 0.9),
      higherTotal: losing.length,
      mostWonLost: Math.max(0, ...losing.map(({ savedWon }) => -savedWon)),
    });
    expect(savings.length).toBeGreaterThan(trips.length / 4);
    const grossWon = ({ tripWon, tripMin }) =>
      tripWon + WON_PER_MINUTE.balanced * tripMin;
    // Two plans weigh more stations and more mixes of roads than one does.
    expectAtMost(
      trips.length / 100,
      losing
        .filter(
          ({ whole, home, savedWon }) =>
            -savedWon - waitSparedWon(home) > 0.02 * grossWon(whole),
        )
        .map(({ request, savedWon, ...options }) => ({
          request: withReturn(request),
          savedWon,
          wholeOutAndHome: [options.whole, options.out, options.home].map(
            inBrief,
          ),
        })),
    );
  });
});
