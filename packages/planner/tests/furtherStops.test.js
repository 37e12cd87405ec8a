import fc from 'fast-check';
import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  chargeStation,
  ELECTRIC_CAR,
  fuelStation,
  plannerOn,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

// From 20% the fuel car reaches km 108. After a stop at km 60 it reaches km 438; after each later one, 432 km on.
const road = straightRoad(1200);
const { km } = road;
const fuelAt = prices =>
  Object.entries(prices).map(([atKm, won]) =>
    fuelStation(`S${atKm}`, km(Number(atKm)), won),
  );
const planWith = async (stations, toKm, more) =>
  (await plannerOn(road, stations))('a', km(toKm), more);
const chainOf = option => option.furtherStops.map(stop => stop.stopStationId);

test('further stops are the fewest, though more of them would be cheaper', async () => {
  const { recommended } = await planWith(
    { fuel: fuelAt({ 60: 1600, 200: 1000, 420: 2000, 600: 1000 }) },
    800,
  );
  expect(recommended).toMatchObject({
    canFinish: true,
    gap: null,
    totalKm: expect.closeTo(800, 2),
    destinationLevelPct: 16.7,
  });
  expect(recommended.furtherStops).toMatchObject([
    {
      stopStationId: 'S420',
      atKm: expect.closeTo(420, 2),
      arriveLevelPct: 10,
      leaveLevelPct: 80,
      amount: 35,
      unitPriceWon: 2000,
      costWon: 70_000,
    },
  ]);
});

test('the chain is the cheapest as a whole, not stop by stop', async () => {
  // S400 is the cheaper first, but from it only the dear S800 can be reached.
  const { recommended } = await planWith(
    { fuel: fuelAt({ 60: 1600, 400: 1500, 430: 1550, 800: 2500, 850: 1500 }) },
    1200,
  );
  expect(chainOf(recommended)).toEqual(['S430', 'S850']);
});

test.each([
  [438, true],
  [438.001, false],
])(
  'a second stop at km %d keeps the 90%% rule: %s',
  async (atKm, canFinish) => {
    const { recommended } = await planWith(
      { fuel: fuelAt({ 60: 1600, [atKm]: 1600 }) },
      700,
    );
    expect(recommended.canFinish).toBe(canFinish);
  },
);

test('another first stop that needs fewer stops is an alternative', async () => {
  // From S100 the car reaches km 442.
  const { recommended } = await planWith(
    { fuel: fuelAt({ 10: 1500, 90: 1900, 100: 1800, 105: 1850, 300: 1600 }) },
    442,
  );
  expect(recommended).toMatchObject({
    stopStationId: 'S10',
    furtherStops: { length: 1 },
  });
  expect(recommended.alternatives).toMatchObject([
    { stopStationId: 'S100', tags: ['fewerStops'], furtherStopCount: 0 },
  ]);
});

test('there is no gap while some first stop works', async () => {
  const plan = await planWith(
    { fuel: fuelAt({ 10: 1500, 100: 1800, 441: 1600 }) },
    800,
  );
  expect(plan.recommended).toMatchObject({
    stopStationId: 'S10',
    gap: null,
    canFinish: true,
  });
  expect(chainOf(plan.recommended)).toEqual(['S100', 'S441']);
  expect(plan.recommended.alternatives).toMatchObject([
    { stopStationId: 'S100', furtherStopCount: 1 },
  ]);
});

test('a cheapest stop that leads nowhere is flagged, with the stop that does work', async () => {
  const map = asciiMap(
    `
    a
    j   X
    G${'\n'.repeat(431)}    z`,
    {
      ajGz: { highway: 'primary', oneway: 'yes' },
      jX: { highway: 'primary', oneway: 'yes' },
      XG: { highway: 'primary', oneway: 'yes' },
    },
    { cellMetres: 1000 },
  );
  const plan = await plannerOn(map, {
    fuel: [
      fuelStation('X', map.at('X'), 1000),
      fuelStation('G', map.at('j'), 1800),
    ],
  });
  const { recommended, notes } = plan('a', {
    ...map.at('z'),
    lat: map.at('z').lat + 0.01,
  });
  expect(recommended).toMatchObject({
    stopStationId: 'X',
    canFinish: false,
    gap: null,
    furtherStops: [],
  });
  expect(recommended.alternatives).toMatchObject([
    { stopStationId: 'G', furtherStopCount: 0 },
  ]);
  expect(notes).toMatchObject([{ code: 'needsOtherStop' }]);
});

test('a gap is named when no first stop works, with the stops up to it', async () => {
  const { recommended } = await planWith(
    { fuel: fuelAt({ 60: 1600, 300: 1700, 900: 1600 }) },
    1200,
  );
  expect(recommended).toMatchObject({
    canFinish: false,
    gap: { fromKm: 300, toKm: 900 },
    destinationLevelPct: null,
  });
  expect(chainOf(recommended)).toEqual(['S300']);
  expect(recommended.levels.at(-1)).toEqual({ km: 780, pct: 0 });
});

describe('for an EV', () => {
  // After a stop at km 30 it reaches km 219; after each later one, 216 km on.
  const EV = { vehicle: ELECTRIC_CAR, filters: { speed: 'fast' } };
  const first = chargeStation('first', km(30));
  const slow = { chargers: [slowCharger()], operator: 'LO' };
  const rates = [rate('ME', 300), rate('LO', 100)];

  test('a further stop must be open when the car gets there, charging time included', async () => {
    // Leaving at noon: 4 hours of driving, and 22 minutes of charging.
    const shut = chargeStation('shut', km(200), {
      operator: 'LO',
      hoursText: '09:00~16:15',
    });
    const plan = await planWith(
      { charge: [first, shut, chargeStation('open', km(200))], rates },
      400,
      EV,
    );
    expect(chainOf(plan.recommended)).toEqual(['open']);
  });

  test('a priced further stop comes before one whose price is unknown', async () => {
    const charge = [
      first,
      chargeStation('unknown', km(190), { operator: 'XX' }),
      chargeStation('priced', km(200)),
    ];
    expect(chainOf((await planWith({ charge }, 400, EV)).recommended)).toEqual([
      'priced',
    ]);
  });

  test('slow chargers bridge only the stretch that has no fast one', async () => {
    const charge = [
      first,
      chargeStation('slow1', km(200), slow),
      chargeStation('fast', km(200)),
      chargeStation('slow2', km(400), slow),
    ];
    const plan = await planWith({ charge, rates }, 600, EV);
    expect(chainOf(plan.recommended)).toEqual(['fast', 'slow2']);
    expect(plan.notes).toMatchObject([{ code: 'slowFallback' }]);
  });
});

test.each([1, 10])(
  '%d stops that are farther by road than by position are not trusted',
  async count => {
    // T is on the eastbound side. From X, which lies on a one-way that passes it, T can be reached only by the loop.
    const ONE_WAY = { highway: 'primary', oneway: 'yes' };
    const map = asciiMap(
      `
       p                                                  q
    a  b                     T    c                       r                   z
          X                       U`,
      { abTcrz: ONE_WAY, bXUc: ONE_WAY, rqpb: ONE_WAY },
      { cellMetres: 1000 },
    );
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('X', map.at('X'), 1000),
        ...Array.from({ length: count }, (_, at) =>
          fuelStation(`T${at}`, map.at('T'), 1500),
        ),
        fuelStation('U', map.at('U'), 1900),
      ],
    });
    const { recommended } = plan('a', 'z', { levelPct: 2, targetPct: 10 });
    expect(recommended.stopStationId).toBe('X');
    expect(chainOf(recommended)).toEqual(['U']);
  },
);

test('no gap is named where a side road makes the leg shorter than by position', async () => {
  // By position X and Y are 34 km apart, out and back at both ends. The lane between them is 26 km.
  const map = asciiMap(
    `
    a j                         k      z



      X                         Y`,
    { ajkz: 'primary', jX: 'residential', kY: 'residential', XY: 'secondary' },
    { cellMetres: 1000 },
  );
  const plan = await plannerOn(map, {
    fuel: [
      fuelStation('X', map.at('X'), 1500),
      fuelStation('Y', map.at('Y'), 1500),
    ],
  });
  const { recommended } = plan('a', 'z', { levelPct: 2, targetPct: 6 });
  expect(recommended).toMatchObject({
    gap: null,
    furtherStops: [{ stopStationId: 'Y', atKm: expect.closeTo(32, 1) }],
  });
});

/** Tries every chain: `{ stops, won }` of the best, or undefined. */
function bestChain(stations, fromKm, rangeKm, toKm) {
  if (toKm - fromKm <= 0.9 * rangeKm) return { stops: 0, won: 0 };
  return stations
    .filter(({ atKm }) => atKm > fromKm && atKm - fromKm <= 0.9 * rangeKm)
    .flatMap(({ atKm, won }) => {
      const rest = bestChain(stations, atKm, 480, toKm);
      const litres = (480 - rangeKm + atKm - fromKm) / 12;
      return rest
        ? { stops: rest.stops + 1, won: rest.won + litres * won }
        : [];
    })
    .sort((a, b) => a.stops - b.stops || a.won - b.won)[0];
}

test('along one road, the chain equals the best of all chains', async () => {
  const station = fc.record({
    atKm: fc.noBias(fc.integer({ min: 110, max: 1190 })),
    won: fc.noBias(fc.integer({ min: 1400, max: 2000 })),
  });
  const lengths = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(station, {
        selector: ({ atKm }) => atKm,
        minLength: 4,
        maxLength: 12,
      }),
      fc.integer({ min: 400, max: 1200 }),
      async (all, toKm) => {
        const stations = all.filter(({ atKm }) => atKm < toKm);
        const fuel = fuelAt({
          60: 1600,
          ...Object.fromEntries(stations.map(({ atKm, won }) => [atKm, won])),
        });
        const { canFinish, furtherStops } = (await planWith({ fuel }, toKm))
          .recommended;
        const best = bestChain(stations, 60, 420, toKm);
        lengths.add(best?.stops);
        expect(canFinish).toBe(Boolean(best));
        if (!best) return;
        expect(furtherStops).toHaveLength(best.stops);
        expect(
          Math.abs(
            furtherStops.reduce((sum, stop) => sum + stop.costWon, 0) -
              best.won,
          ),
        ).toBeLessThan(3);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
  expect([...lengths]).toEqual(expect.arrayContaining([undefined, 0, 1, 2, 3]));
});

test('among hundreds of stations, a single further stop is the cheapest of them all', async () => {
  // The road turns back on itself, so straight lines make the second row look better than it is.
  const map = asciiMap(
    `
    abcdefghijklm
    MLKJIHGFEDCBA${'\n'.repeat(21)}    z`,
    { abcdefghijklmABCDEFGHIJKLMz: 'primary' },
    { cellMetres: 12_000 },
  );
  const row = (from, to) =>
    Array.from({ length: 350 }, (_, at) => {
      const lng =
        map.at(from).lng + ((map.at(to).lng - map.at(from).lng) * at) / 350;
      return fuelStation(
        `${from}${at}`,
        { lat: map.at(from).lat, lng },
        1400 + ((at * 7919) % 600),
      );
    });
  const others = [...row('k', 'm'), ...row('M', 'G')];
  const first = fuelStation('first', map.at('b'), 1000);
  const optionAmong = async stations =>
    (await plannerOn(map, { fuel: [first, ...stations] }))('a', 'z')
      .recommended;

  const singly = [];
  for (const station of others) singly.push(await optionAmong([station]));
  const finishing = singly
    .filter(option => option.canFinish)
    .flatMap(option => option.furtherStops);
  const [cheapest] = finishing.sort((a, b) => a.costWon - b.costWon);
  expect(cheapest.stopStationId).toMatch(/^k/);
  expect((await optionAmong(others)).furtherStops).toEqual([cheapest]);
});
