import { PREFERENCES } from '#rules';
import { dividedExpressway, kmMap } from './support/maps.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  moved,
  PLUG_IN_CAR,
  plannerOn,
  RAMP,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

const NIGHT = { departAt: '2026-09-02T23:30:00+09:00' };
const NO_TARGET = { targetPct: undefined };
const EV = { vehicle: ELECTRIC_CAR };

const road = straightRoad(200);
const { km } = road;

/** Fuel stations named by their km, from `{ km: won }`. */
const withFuel = (prices, more) =>
  plannerOn(road, {
    fuel: Object.entries(prices).map(([at, won]) =>
      fuelStation(at, km(Number(at)), won, more),
    ),
  });

/** Charging stations named by their km, each of six chargers, from `{ km: { won, ...charger } }`. With no `won` the price is unknown. */
const withChargers = stations => {
  const entries = Object.entries(stations);
  return plannerOn(road, {
    charge: entries.map(([at, figures]) =>
      chargeStation(at, km(Number(at)), {
        operator: at,
        chargers: Array(6).fill(charger(figures)),
      }),
    ),
    rates: entries.flatMap(([at, { won }]) => (won ? rate(at, won) : [])),
  });
};

describe('the cost chooses', () => {
  test('only with a target, on Balanced, where the amount makes the trip', async () => {
    const plan = await withFuel({ 20: 1700, 60: 1600 });
    const chosenBy = more => plan('a', 'z', more).recommended.chosenBy;
    expect(chosenBy({})).toBe('cost');
    for (const more of [
      NO_TARGET,
      { prefer: 'cheapest' },
      { prefer: 'quickest' },
      { targetPct: 40 },
      { arrivePct: 50 },
    ])
      expect([more, chosenBy(more)]).toEqual([more, 'total']);
    expect(chosenBy({ ...NO_TARGET, levelPct: 90 })).toBeNull();
  });

  test('among the stops that finish on the amount, so not one whose detour uses it up', async () => {
    const map = kmMap(
      { a: [0, 0], j: [30, 0], T: [30, 4], z: [200, 0] },
      { ajz: 'primary', jT: 'primary' },
    );
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('j', map.at('j'), 1800),
        fuelStation('T', map.at('T'), 1500),
      ],
    });
    expect(plan('a', 'z', { targetPct: 46 }).recommended.stopStationId).toBe(
      'T',
    );
    expect(plan('a', 'z', { targetPct: 44 }).recommended).toMatchObject({
      chosenBy: 'cost',
      stopStationId: 'j',
      lowerPriceLost: { stopStationId: 'T', reason: 'wholeTrip' },
    });
  });
});

describe.each(['balanced', 'cheapest'])('on %s, the first leg', prefer => {
  const stopOf = (plan, more) =>
    plan('a', km(150), { prefer, ...more }).recommended;

  test('leaves a battery its reserve', async () => {
    const plan = await withChargers({ 85: { won: 400 }, 95: { won: 200 } });
    const option = stopOf(plan, { ...EV, levelPct: 40 });
    expect(option).toMatchObject({ stopStationId: '85', arriveLevelPct: 11.7 });
    expect(
      stopOf(plan, { ...EV, levelPct: 40, reservePct: 5 }).stopStationId,
    ).toBe('95');
  });

  test('or half the level that it started on, if that is less', async () => {
    const plan = await withChargers({
      3: { won: 450 },
      17: { won: 400 },
      20: { won: 200 },
    });
    expect(stopOf(plan, { ...EV, levelPct: 12 })).toMatchObject({
      stopStationId: '17',
      arriveLevelPct: 6.3,
    });
  });

  test('goes under the reserve where no stop is nearer, and says so', async () => {
    const plan = await withChargers({ 100: { won: 300 } });
    const { recommended, notes } = plan('a', km(150), {
      ...EV,
      levelPct: 40,
      prefer,
    });
    expect(recommended).toMatchObject({
      stopStationId: '100',
      keepsReserve: false,
    });
    expect(notes.map(({ code }) => code)).toContain('belowReserve');
  });

  test('of a tank has only the 90% rule by day, and the reserve at night', async () => {
    const plan = await withFuel({ 55: 1700, 105: 1600, 110: 1400 });
    expect(stopOf(plan)).toMatchObject({
      stopStationId: '105',
      arriveLevelPct: 2.5,
    });
    expect(stopOf(plan, NIGHT)).toMatchObject({
      stopStationId: '55',
      hoursUnknown: true,
    });
  });

  test('of a tank keeps the reserve by day too, where the position is an estimate', async () => {
    const plan = await withFuel({ 55: 1700, 105: 1600 }, { approximate: true });
    expect(stopOf(plan).stopStationId).toBe('55');
  });

  test('of a tank still reaches the only station at night', async () => {
    const plan = await withFuel({ 105: 1600 });
    expect(stopOf(plan, NIGHT).stopStationId).toBe('105');
  });
});

test('a lower price that would be reached too low is explained', async () => {
  const plan = await withFuel({ 55: 1700, 105: 1600 });
  expect(plan('a', 'z', NIGHT).recommended.lowerPriceLost).toMatchObject({
    stopStationId: '105',
    reason: 'reserve',
  });
});

describe('a cheaper charger', () => {
  const between = async (kw, levelPct) => {
    const plan = await withChargers({ 30: { won: 400 }, 31: { won: 200, kw } });
    return plan('a', km(100), { ...EV, levelPct }).recommended;
  };

  test('wins while it adds at most 15 minutes more than the quickest', async () => {
    // 24 kWh take 29 minutes at 50 kW, and 15 at 100.
    expect(await between(50, 40)).toMatchObject({
      stopStationId: '31',
      chargeMin: 28.8,
    });
  });

  test('loses as slower past that', async () => {
    expect(await between(50, 30)).toMatchObject({
      stopStationId: '30',
      lowerPriceLost: { stopStationId: '31', reason: 'slower' },
    });
  });

  test('at a station with two kinds is the same when it is picked as when it was shown', async () => {
    const chargers = [100, 60].flatMap(kw => Array(6).fill(charger({ kw })));
    const plan = await plannerOn(road, {
      charge: [
        chargeStation('A', km(30), {
          operator: 'XX',
          chargers: Array(6).fill(charger({ kw: 50 })),
        }),
        chargeStation('B', km(31), { chargers }),
      ],
      rates: [
        rate('XX', 200),
        rate('ME', 300, { maxKw: 100 }),
        rate('ME', 400, { minKw: 100 }),
      ],
    });
    const request = { ...EV, levelPct: 40 };
    const [shown] = plan('a', km(100), request).recommended.alternatives;
    expect(shown.stopStationId).toBe('B');
    expect(
      plan('a', km(100), { ...request, pick: { recommended: 'B' } })
        .recommended,
    ).toMatchObject({
      chargerKw: shown.chargerKw,
      tripMin: shown.tripMin,
    });
  });

  test('loses where its wait takes it past that', async () => {
    const busy = { operator: 'B', hourlyBusy: Array(24).fill(80) };
    const plan = await plannerOn(road, {
      charge: [
        chargeStation('calm', km(30), { chargers: Array(6).fill(charger()) }),
        chargeStation('busy', km(40), busy),
      ],
      rates: [rate('ME', 400), rate('B', 200)],
    });
    expect(
      plan('a', km(100), { ...EV, levelPct: 40 }).recommended,
    ).toMatchObject({
      stopStationId: 'calm',
      lowerPriceLost: { stopStationId: 'busy', reason: 'slower' },
    });
  });
});

describe('when the total chooses', () => {
  test('the first stop buys at least the amount, and more where the trip needs it', async () => {
    const plan = await withFuel({ 60: 1600 });
    expect(plan('a', 'z', { prefer: 'cheapest' }).recommended).toMatchObject({
      amount: 30,
      buyAmount: 30,
      costWon: 48_000,
    });
    expect(plan('a', 'z', { targetPct: 30 }).recommended).toMatchObject({
      amount: 5,
      costWon: 8000,
      buyAmount: 11.67,
      destinationLevelPct: 10,
    });
  });

  test('each setting has its own stop, and none is beaten on both money and time', async () => {
    const plan = await withChargers({
      30: { won: 200, kw: 30 },
      31: { won: 300, kw: 70 },
      32: { won: 400, kw: 200 },
    });
    const [cheapest, balanced, quickest] = PREFERENCES.map(
      prefer => plan('a', km(150), { ...EV, levelPct: 30, prefer }).recommended,
    );
    expect(
      [cheapest, balanced, quickest].map(each => each.stopStationId),
    ).toEqual(['30', '31', '32']);
    for (const [cheaper, quicker] of [
      [cheapest, balanced],
      [balanced, quickest],
    ]) {
      expect(cheaper.tripWon).toBeLessThan(quicker.tripWon);
      expect(quicker.tripMin).toBeLessThan(cheaper.tripMin);
    }
  });

  test('two quick stops beat one slow one', async () => {
    const long = straightRoad(300);
    const at = (atKm, kw) =>
      [0, 1].map(more =>
        chargeStation(`${atKm + more}`, long.km(atKm + more), {
          chargers: Array(6).fill(charger({ kw })),
        }),
      );
    const plan = await plannerOn(long, {
      charge: [...at(40, 100), ...at(100, 20), ...at(190, 100)],
    });
    const { recommended } = plan('a', 'z', {
      ...EV,
      levelPct: 50,
      targetPct: 60,
    });
    expect(recommended).toMatchObject({
      stopCount: 2,
      chargerKw: 100,
      furtherStops: [{ chargerKw: 100 }],
    });
  });
});

describe('a stop buys', () => {
  test('10% of a battery where 1% would do, and the trip ends above its reserve', async () => {
    const plan = await withChargers({ 100: { won: 300 } });
    expect(
      plan('a', km(180), { ...EV, ...NO_TARGET, levelPct: 69 }).recommended,
    ).toMatchObject({
      buyAmount: 6,
      destinationLevelPct: 19,
    });
  });

  test('less than 10 L where the target asks for less', async () => {
    const plan = await withFuel({ 60: 1600 });
    for (const prefer of PREFERENCES)
      expect(
        plan('a', 'z', { levelPct: 70, targetPct: 80, prefer }).recommended
          .buyAmount,
      ).toBe(5);
  });

  test('less than 10% where nothing else crosses a gap', async () => {
    const long = straightRoad(280);
    const plan = await plannerOn(long, {
      charge: [chargeStation('C', long.km(12))],
    });
    expect(
      plan('a', 'z', { ...EV, ...NO_TARGET, levelPct: 97 }).recommended,
    ).toMatchObject({
      canFinish: true,
      arriveLevelPct: 93,
      leaveLevelPct: 100,
    });
  });
});

test.each([
  [490, '30'],
  [510, '31'],
])(
  'against %d won, an unknown price counts as 500 in the search',
  async (won, id) => {
    const plan = await withChargers({ 30: { won }, 31: {} });
    const { recommended } = plan('a', km(150), {
      ...EV,
      levelPct: 30,
      prefer: 'cheapest',
    });
    expect(recommended.stopStationId).toBe(id);
    expect(recommended.alternatives.flatMap(({ tags }) => tags)).not.toContain(
      'bestValue',
    );
  },
);

test('an unknown price is the best value where its speed outweighs 500 won', async () => {
  const tagsAgainst = async won => {
    const plan = await withChargers({ 30: { won, kw: 50 }, 31: {} });
    const { recommended } = plan('a', km(100), { ...EV, levelPct: 40 });
    expect(recommended.stopStationId).toBe('30');
    return recommended.alternatives[0].tags;
  };
  // It saves 14 minutes, which are worth 100 won on each of the 24 kWh.
  expect(await tagsAgainst(420)).toContain('bestValue');
  expect(await tagsAgainst(380)).not.toContain('bestValue');
});

test('highway-first leaves the expressway only for a stop that it exits for', async () => {
  const map = kmMap(
    {
      s: [-10, 0],
      B: [-5, 0],
      a: [0, 0],
      b: [50, 0],
      j: [50.3, -0.3],
      T: [50.3, -1],
      c: [50.6, 0],
      d: [100, 0],
      A: [105, 0],
      z: [110, 0],
    },
    {
      sBa: 'primary',
      abcd: 'motorway',
      dAz: 'primary',
      bj: RAMP,
      jc: RAMP,
      jT: 'primary',
    },
  );
  const leavesFor = async name => {
    const plan = await plannerOn(map, {
      fuel: [fuelStation(name, map.at(name), 1600)],
    });
    return plan('s', 'z', { levelPct: 40 }).highway.leavesHighway;
  };
  expect(await Promise.all(['B', 'T', 'A'].map(leavesFor))).toEqual([
    false,
    true,
    false,
  ]);
});

test('a stop is needed to keep the reserve', async () => {
  const plan = await withFuel({ 10: 1600 });
  const isNeeded = more => !plan('a', km(90), more).recommended.noStopNeeded;
  expect([{}, { reservePct: 5 }, { levelPct: 25 }].map(isNeeded)).toEqual([
    true,
    false,
    false,
  ]);
});

test('free chargers are counted among those that the stop would use', async () => {
  const chargers = [
    charger(),
    charger({ status: 'charging' }),
    ...Array(5).fill(slowCharger()),
  ];
  const plan = await plannerOn(road, {
    charge: [chargeStation('C', km(30), { chargers })],
  });
  expect(plan('a', km(100), { ...EV, levelPct: 40 }).recommended).toMatchObject(
    {
      chargerSpeed: 'fast',
      freeChargers: 1,
      workingChargers: 2,
    },
  );
});

test.each([
  [80, 'charge'],
  [30, 'fuel'],
])(
  'a plug-in hybrid whose battery has %d%% stops for %s, by whether charging adds over 30 minutes',
  async (levelPct, stopKind) => {
    const plan = await plannerOn(road, {
      fuel: [fuelStation('F', km(2), 1700)],
      charge: [
        chargeStation('C', km(1), { chargers: [slowCharger(), slowCharger()] }),
      ],
    });
    const request = {
      vehicle: PLUG_IN_CAR,
      levelPct: 50,
      battery: { levelPct, targetPct: 100 },
    };
    expect(plan('a', km(60), request).recommended).toMatchObject({
      stopKind,
      hybrid: { better: 'charge' },
    });
    expect(
      plan('a', km(60), { ...request, pick: { recommended: 'C' } }).recommended,
    ).toMatchObject({
      stopKind: 'charge',
      picked: true,
    });
  },
);

describe('what a reply tells', () => {
  test('a compared cost is never negative, though a cheap fill is worth more than it cost', async () => {
    const plan = await withFuel({ 10: 1000, 20: 2400, 30: 2400 });
    const { recommended } = plan('a', km(40), { levelPct: 30, targetPct: 100 });
    for (const { comparedWon, tripWon } of [
      recommended,
      ...recommended.cheapest,
    ])
      expect(comparedWon).toBeGreaterThanOrEqual(tripWon);
    expect(recommended.cheapest).toHaveLength(3);
  });

  test('a further stop’s running toll is within the trip’s', async () => {
    const map = dividedExpressway();
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('s', moved(map.at('s'), 0, 300), 1600),
        fuelStation('E', map.at('E'), 1600, { isHighway: true }),
      ],
    });
    const vehicle = { ...FUEL_CAR, tankL: 20, kmPerL: 7 };
    const { recommended } = plan('s', 'z', { vehicle });
    const [{ tollWon }] = recommended.furtherStops;
    expect(tollWon).toBeGreaterThan(0);
    expect(tollWon).toBeLessThan(recommended.tollWon);
  });

  test.each([
    ['by cost', {}],
    ['by total', { prefer: 'quickest' }],
  ])(
    'a stop chosen %s is not the only eligible one beside a cheaper alternative',
    async (_, more) => {
      const plan = await withChargers({
        30: { won: 400 },
        31: { won: 200, kw: 30 },
      });
      const { eligibleCount, alternatives } = plan('a', km(100), {
        ...EV,
        levelPct: 30,
        ...more,
      }).recommended;
      expect(eligibleCount).toBe(1 + alternatives.length);
    },
  );

  test.each(['0000-01-01T00:00:00Z', '9999-12-31T23:00:00Z'])(
    'a departure at %s is refused',
    async departAt => {
      const plan = await withFuel({ 10: 1600 });
      expect(() => plan('a', 'z', { departAt })).toThrow(
        expect.objectContaining({ path: 'departAt' }),
      );
    },
  );
});
