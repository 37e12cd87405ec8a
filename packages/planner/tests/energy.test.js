import { levelAtKm } from '#rules';
import { dividedExpressway, groundAlong } from './support/maps.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  PLUG_IN_CAR,
  plannerOn,
  straightRoad,
} from './support/scenario.js';

// The car has 60 kWh, goes 3 km on a percent, and weighs 2,060 kg, so 1,000 m of height are 9.36% of its battery.
const EV = { vehicle: ELECTRIC_CAR, targetPct: undefined };
const [UP_PCT, DOWN_PCT] = [9.36 / 0.9, 9.36 * 0.8];

const road = straightRoad(150);
const { km } = road;
const noteOf = ({ notes }, code) => notes.find(note => note.code === code);

describe('on 200 km of expressway', () => {
  const map = dividedExpressway();
  let plan;
  beforeAll(async () => {
    const planner = await plannerOn(map, {
      charge: [chargeStation('E', map.at('E'), { isHighway: true })],
    });
    plan = more =>
      planner('s', 'z', { ...EV, levelPct: 100, rangePct: 100, ...more });
  });

  test.each([
    [80, 0.9],
    [undefined, 1.0825],
    [120, 1.27],
  ])(
    'at %s km/h a battery uses %d times its entered figure',
    (cruiseKmh, factor) => {
      const { totalKm, expresswayKm, destinationLevelPct } = plan({
        cruiseKmh,
      }).recommended;
      const ratedKm = factor * expresswayKm + 0.9 * (totalKm - expresswayKm);
      expect(destinationLevelPct).toBeCloseTo(100 - ratedKm / 3, 1);
    },
  );

  test('a higher speed shortens the drive, and can force a stop', () => {
    const [usual, fast] = [105, 130].map(
      cruiseKmh => plan({ cruiseKmh }).recommended,
    );
    expect([usual.stopCount, fast.stopCount]).toEqual([0, 1]);
    expect(fast.directMin / usual.directMin).toBeCloseTo(105 / 130, 1);
  });

  test('the plan says so where speed cuts the range by a tenth or more', () => {
    expect(noteOf(plan({}), 'speedCutsRange')).toBeUndefined();
    expect(noteOf(plan({ cruiseKmh: 120 }), 'speedCutsRange')).toMatchObject({
      cruiseKmh: 120,
      pct: 21,
    });
  });

  test('speed changes what is bought, but not the amount or its cost', () => {
    const [usual, fast] = [105, 130].map(
      cruiseKmh => plan({ cruiseKmh, levelPct: 70, targetPct: 80 }).recommended,
    );
    expect([fast.amount, fast.costWon]).toEqual([6, usual.costWon]);
    expect(fast.buyAmount).toBeGreaterThan(usual.buyAmount + 10);
  });

  test('a tank and a plug-in hybrid keep their entered economy', async () => {
    const other = await plannerOn(map, {});
    for (const car of [{}, { vehicle: PLUG_IN_CAR }]) {
      const [usual, fast] = [105, 130].map(cruiseKmh =>
        other('s', 'z', {
          ...car,
          levelPct: 100,
          targetPct: undefined,
          cruiseKmh,
        }),
      );
      expect(fast.recommended.levels).toEqual(usual.recommended.levels);
      expect(fast.notes).toEqual([]);
    }
  });
});

test('the 90% rule on the entered economy bounds the first leg, though the road takes less', async () => {
  const isEligibleAt = async atKm => {
    const plan = await plannerOn(road, {
      charge: [chargeStation('C', km(atKm))],
    });
    return (
      plan('a', 'z', { ...EV, levelPct: 40, targetPct: 80, rangePct: 100 })
        .options.length > 0
    );
  };
  expect([await isEligibleAt(107), await isEligibleAt(109)]).toEqual([
    true,
    false,
  ]);
});

describe('over a pass of 1,000 m, 10 km before the end', () => {
  const heights = groundAlong([
    [0, 0],
    [60, 0],
    [90, 1000],
    [100, 0],
  ]);
  const overPass = async (charge, more) =>
    (await plannerOn(road, { heights, charge }))('a', km(100), {
      ...EV,
      ...more,
    });

  test('the line of levels has the summit', async () => {
    const { levels } = (await overPass([], { levelPct: 80 })).recommended;
    expect(levelAtKm(levels, 60)).toBeCloseTo(60, 0);
    expect(levelAtKm(levels, 90)).toBeCloseTo(50 - UP_PCT, 0);
    expect(levelAtKm(levels, 100)).toBeCloseTo(80 - 100 / 3, 0);
  });

  test('a car that would end with its reserve, but not keep half of it at the summit, stops before the summit', async () => {
    const charge = [
      chargeStation('before', km(50)),
      chargeStation('after', km(99)),
    ];
    const low = (await overPass(charge, { levelPct: 44 })).recommended;
    expect(low).toMatchObject({
      stopStationId: 'before',
      noStopNeeded: false,
      keepsReserve: true,
    });
    expect(
      (await overPass(charge, { levelPct: 46 })).recommended.stopCount,
    ).toBe(0);
  });

  test('with a target too, a cheaper charger past a summit that the car cannot clear is not the stop', async () => {
    const charge = [
      chargeStation('before', km(50), { operator: 'XX' }),
      chargeStation('after', km(99)),
    ];
    const { recommended } = await overPass(charge, {
      levelPct: 40,
      targetPct: 80,
    });
    expect(recommended.stopStationId).toBe('before');
  });

  test('with no charger before it, the trip is not offered', async () => {
    const reply = await overPass([chargeStation('after', km(99))], {
      levelPct: 40,
    });
    expect(reply).toMatchObject({ options: [], reason: 'range' });
  });
});

describe('between the sea and a plateau of 1,000 m', () => {
  let plan;
  beforeAll(async () => {
    plan = await plannerOn(road, {
      heights: groundAlong([
        [0, 0],
        [15, 1000],
      ]),
    });
  });

  test('a climb costs its energy, and the plan says so', () => {
    const reply = plan('a', km(60), { ...EV, levelPct: 80 });
    expect(reply.recommended.destinationLevelPct).toBeCloseTo(60 - UP_PCT, 1);
    expect(reply.notes).toMatchObject([
      { code: 'climbCutsRange', climbM: 1000, pct: 10 },
    ]);
  });

  test('a descent gives most of it back, but never fills a battery past 100%', () => {
    const reply = plan(km(60), 'a', { ...EV, levelPct: 80 });
    expect(reply.recommended.destinationLevelPct).toBeCloseTo(60 + DOWN_PCT, 1);
    expect(reply.notes).toEqual([]);
    const { levels } = plan(km(15), 'a', { ...EV, levelPct: 100 }).recommended;
    expect(Math.max(...levels.map(({ pct }) => pct))).toBe(100);
  });

  test('a tank takes no notice', () => {
    expect(
      plan('a', km(60), { levelPct: 80, targetPct: undefined }),
    ).toMatchObject({
      recommended: { destinationLevelPct: 70 },
      notes: [],
    });
  });
});

test('a backup that lies too far uphill is none', async () => {
  const charge = [chargeStation('C', km(30)), chargeStation('B', km(45))];
  const backupOn = async heights =>
    (await plannerOn(road, { heights, charge }))('a', km(60), {
      ...EV,
      targetPct: 80,
      levelPct: 21,
    }).recommended.backup;
  expect(await backupOn(null)).toMatchObject({ stopStationId: 'B' });
  expect(
    await backupOn(
      groundAlong([
        [30, 0],
        [45, 1000],
      ]),
    ),
  ).toBeNull();
});

test('with no heights, a battery’s plan says that it is flat, and a tank’s does not', async () => {
  const plan = await plannerOn(road, { heights: null });
  const request = { levelPct: 90, targetPct: undefined };
  expect(plan('a', 'z', { ...EV, ...request }).notes).toMatchObject([
    { code: 'noHeights' },
  ]);
  expect(plan('a', 'z', request).notes).toEqual([]);
});

describe('from 10 to 80%', () => {
  const minutesAt = async (kw, figures) => {
    const plan = await plannerOn(road, {
      charge: [chargeStation('C', km(0), { chargers: [charger({ kw })] })],
    });
    const vehicle = { ...ELECTRIC_CAR, maxDcKw: undefined, ...figures };
    return plan('a', km(10), { vehicle, levelPct: 10 }).recommended.chargeMin;
  };

  test.each([
    [{ fastChargeMin: 18 }, 18],
    [{ fastChargeMin: 18, maxDcKw: 150 }, 18],
    [{ fastChargeMin: 55, maxDcKw: 250 }, 55],
    [{}, 30],
  ])(
    'a car with %j takes %d minutes on a big charger',
    async (figures, minutes) => {
      expect(await minutesAt(350, figures)).toBeCloseTo(minutes, 0);
    },
  );

  test('a small charger, or the car’s own peak, makes it longer', async () => {
    expect(await minutesAt(50, { fastChargeMin: 18 })).toBe(50.4);
    expect(await minutesAt(350, { fastChargeMin: 18, maxDcKw: 50 })).toBe(50.4);
  });
});
