import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  moved,
  PLUG_IN_CAR,
  plannerOn,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

const road = straightRoad(900);
const { km } = road;
const NO_TARGET = { targetPct: undefined };
/** 385 km on a full battery. */
const LARGE_EV = { ...ELECTRIC_CAR, batteryKWh: 77 };
const MAY = '2027-05-20T09:00:00+09:00';
const JANUARY = '2027-01-20T09:00:00+09:00';

const chargers = (count, more) => ({
  chargers: Array.from({ length: count }, () => charger(more)),
});
const chargeEvery = (everyKm, toKm) =>
  Array.from({ length: Math.floor(toKm / everyKm) }, (_, at) =>
    chargeStation(`C${everyKm * (at + 1)}`, km(everyKm * (at + 1))),
  );
const planWith = async (stations, toKm, more) =>
  (await plannerOn(road, stations))('a', km(toKm), more);
const stopsOf = option => (option.stop ? [option, ...option.furtherStops] : []);
const idsOf = option => stopsOf(option).map(stop => stop.stopStationId);
const codesOf = plan => plan.notes.map(note => note.code);

describe('with a target', () => {
  test('353 km from 70% to 80% takes one stop, which buys more than the amount', async () => {
    const { recommended } = await planWith(
      { charge: chargeEvery(20, 353) },
      353,
      {
        vehicle: LARGE_EV,
        levelPct: 70,
        departAt: MAY,
      },
    );
    expect(recommended).toMatchObject({
      stopCount: 1,
      amount: 7.7,
      costWon: 2310,
      buyAmount: 24.4,
      tripWon: expect.closeTo(7320, -1),
      destinationLevelPct: 10,
    });
  });

  test('a small EV from 90% to 100% does not stop 2 km from the start, however cheap it is', async () => {
    const cheap = chargeStation('cheap', km(2), { operator: 'LO' });
    const { recommended } = await planWith(
      {
        charge: [cheap, ...chargeEvery(25, 400)],
        rates: [rate('ME', 300), rate('LO', 200)],
      },
      400,
      {
        vehicle: { ...ELECTRIC_CAR, batteryKWh: 35 },
        levelPct: 90,
        targetPct: 100,
      },
    );
    expect(recommended.toStopKm).toBeGreaterThan(80);
    expect(recommended).toMatchObject({
      stopCount: 2,
      lowerPriceLost: { stopStationId: 'cheap', reason: 'wholeTrip' },
    });
  });

  test('the same trip has an equal amount in January and in May, and in January survives a fifth less range', async () => {
    const plan = await plannerOn(road, { charge: chargeEvery(20, 400) });
    const [january, may] = [JANUARY, MAY].map(departAt =>
      plan('a', km(400), {
        vehicle: LARGE_EV,
        levelPct: 50,
        departAt,
        rangePct: undefined,
      }),
    );
    expect([january.rangePct, may.rangePct]).toEqual([80, 100]);
    expect(january.recommended.amount).toBe(may.recommended.amount);

    const lowestKWhInTheCold = option => {
      let [kWh, atKm, lowest] = [38.5, 0, Infinity];
      for (const stop of [...stopsOf(option), { atKm: 400, buyAmount: 0 }]) {
        const toKm = stop.atKm ?? stop.toStopKm;
        kWh -= (0.9 * (toKm - atKm)) / (5 * 0.8);
        lowest = Math.min(lowest, kWh);
        [kWh, atKm] = [kWh + stop.buyAmount, toKm];
      }
      return lowest;
    };
    expect(lowestKWhInTheCold(january.recommended)).toBeGreaterThan(3.8);
    expect(lowestKWhInTheCold(may.recommended)).toBeLessThan(0);
  });

  test('where the trip needs more than the amount, a first stop that is 143 won cheaper for the amount loses to a cheaper trip', async () => {
    // For the target's 7.7 kWh the detour to B does not pay. For the 24.4 that the trip needs, it does.
    const map = asciiMap(
      `a${' '.repeat(39)}Aj${' '.repeat(28)}z\n${' '.repeat(41)}B`,
      { aAjz: 'trunk', jB: 'trunk' },
      { cellMetres: 4990 },
    );
    const plan = await plannerOn(map, {
      charge: [
        chargeStation('A', map.at('A')),
        chargeStation('B', map.at('B'), { operator: 'LO' }),
      ],
      rates: [rate('ME', 393.1), rate('LO', 326.9)],
    });
    const { recommended } = plan('a', 'z', {
      vehicle: LARGE_EV,
      levelPct: 70,
      prefer: 'cheapest',
    });
    const [other] = recommended.alternatives;
    expect(recommended).toMatchObject({
      stopStationId: 'B',
      chosenBy: 'total',
    });
    expect(recommended.costWon - other.costWon).toBe(143);
    expect(other.comparedWon - recommended.comparedWon).toBeGreaterThan(850);
  });
});

describe('with no target', () => {
  const full = { vehicle: LARGE_EV, levelPct: 100, ...NO_TARGET };

  test('a full car stops on 400 km and arrives with the reserve', async () => {
    const plan = await planWith({ charge: chargeEvery(20, 400) }, 400, full);
    expect(plan).toMatchObject({ targetPct: null, notes: [] });
    expect(plan.recommended).toMatchObject({
      stopCount: 1,
      amount: 10.7,
      buyAmount: 10.7,
      destinationLevelPct: 10,
      keepsReserve: true,
      toTarget: null,
    });
    expect(plan.recommended.arriveLevelPct).toBeGreaterThanOrEqual(10);
  });

  test('a full car makes no stop on 40 km, even where there is no station', async () => {
    const plan = await planWith({}, 40, full);
    expect(plan).toMatchObject({ sameOptions: true, suggested: 'recommended' });
    expect(plan.recommended).toMatchObject({
      stopStationId: null,
      stopCount: 0,
      noStopNeeded: true,
      tripWon: 0,
      totalKm: 40,
      tripMin: 48,
      levels: [{ pct: 100 }, { km: 40, pct: 89.6 }],
    });
  });

  test('it buys the least purchase at 1,800 won to reach 1,550', async () => {
    const fuel = [
      fuelStation('dear', km(40), 1800),
      fuelStation('cheap', km(150), 1550),
    ];
    const { recommended } = await planWith({ fuel }, 500, NO_TARGET);
    expect(stopsOf(recommended)).toMatchObject([
      { stopStationId: 'dear', buyAmount: expect.closeTo(10, 0) },
      { stopStationId: 'cheap', arriveLevelPct: 15.7 },
    ]);
    expect(recommended.lowerPriceLost).toBeNull();
  });

  describe.each([
    ['at two stations', [[50], [200]]],
    ['at one station', [[50, 200]]],
  ])('50 kW at 325.6 against 200 kW at 393.1, %s', (_where, outputs) => {
    test.each([
      ['cheapest', 50],
      ['balanced', 200],
      [undefined, 200],
      ['quickest', 200],
    ])('%s takes the %d kW', async (prefer, chargerKw) => {
      const charge = outputs.map((kws, at) =>
        chargeStation(`C${at}`, km(100 + at), {
          chargers: kws.map(kw => charger({ kw })),
        }),
      );
      const rates = [
        rate('ME', 325.6, { maxKw: 100 }),
        rate('ME', 393.1, { minKw: 200 }),
      ];
      const { recommended } = await planWith({ charge, rates }, 265.5, {
        vehicle: { ...LARGE_EV, maxDcKw: 230 },
        levelPct: 40,
        prefer,
        ...NO_TARGET,
      });
      expect(recommended).toMatchObject({ chargerKw, buyAmount: 30 });
    });
  });

  test('two hours ahead, six chargers beat one at the same price', async () => {
    const charge = [
      chargeStation('one', km(100), chargers(1)),
      chargeStation('six', km(101), chargers(6)),
    ];
    const plan = await plannerOn(road, { charge });
    const request = { vehicle: LARGE_EV, levelPct: 40, ...NO_TARGET };
    expect(plan('a', km(250), request).recommended).toMatchObject({
      stopStationId: 'six',
      waitMin: 0,
      workingChargers: 6,
    });
    expect(
      plan('a', km(250), { ...request, pick: { recommended: 'one' } })
        .recommended,
    ).toMatchObject({ stopStationId: 'one', picked: true, waitMin: 6.4 });
  });

  test('a station that is usually full at the hour of arrival is avoided', async () => {
    const busyAt = hour => ({
      ...chargers(2),
      hourlyBusy: Array.from({ length: 24 }, (_, at) =>
        at === hour ? 90 : null,
      ),
    });
    const plan = await plannerOn(road, {
      charge: [
        chargeStation('busyAt11', km(110), busyAt(11)),
        chargeStation('busyAt14', km(111), busyAt(14)),
      ],
    });
    const stopLeavingAt = time =>
      plan('a', km(250), {
        vehicle: LARGE_EV,
        levelPct: 40,
        departAt: `2026-09-03T${time}+09:00`,
        ...NO_TARGET,
      }).recommended.stopStationId;
    expect(stopLeavingAt('09:00')).toBe('busyAt14');
    expect(stopLeavingAt('12:00')).toBe('busyAt11');
  });

  test('the first stop needs a free charger now, and a later one only a working one', async () => {
    const charge = [
      chargeStation('busy', km(90), chargers(4, { status: 'charging' })),
      chargeStation('free', km(100)),
      chargeStation('broken', km(299), chargers(4, { status: 'maintenance' })),
      chargeStation('later', km(300), chargers(1, { status: 'charging' })),
    ];
    const { recommended } = await planWith({ charge }, 500, {
      vehicle: LARGE_EV,
      levelPct: 40,
      ...NO_TARGET,
    });
    expect(idsOf(recommended)).toEqual(['free', 'later']);
    expect(recommended.furtherStops[0]).toMatchObject({
      freeChargers: 0,
      workingChargers: 1,
    });
  });

  test('among several stops, none plugs in for under 10% of the battery', async () => {
    // 1% at the dear one would be enough to reach the cheap one.
    const charge = [
      chargeStation('dear', km(40)),
      chargeStation('cheap', km(123), { operator: 'LO' }),
      chargeStation('backup', km(124)),
    ];
    const { recommended } = await planWith(
      { charge, rates: [rate('ME', 400), rate('LO', 300)] },
      310,
      {
        vehicle: ELECTRIC_CAR,
        levelPct: 50,
        ...NO_TARGET,
      },
    );
    expect(stopsOf(recommended)).toMatchObject([
      { arriveLevelPct: 36.7, leaveLevelPct: 47 },
      { stopStationId: 'cheap' },
    ]);
  });

  test('no token stop is made so that a better charger, busy now, can count as a later one', async () => {
    const charge = [
      chargeStation('token', km(2), chargers(6, { kw: 50 })),
      chargeStation('free', km(90), chargers(6, { kw: 50 })),
      chargeStation('busy', km(100), chargers(6, { status: 'charging' })),
    ];
    const { recommended } = await planWith({ charge }, 300, {
      vehicle: LARGE_EV,
      levelPct: 40,
      ...NO_TARGET,
    });
    expect(idsOf(recommended)).toEqual(['free']);
  });

  test('no token stop is made to steer the trip down a shorter road', async () => {
    const map = asciiMap(
      `
      a F     b     z
                  T

              c`,
      { aFb: 'trunk', bcz: 'trunk', bTz: 'residential' },
      { cellMetres: 4000 },
    );
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('F', map.at('F'), 1500),
        fuelStation('T', map.at('T'), 1700),
      ],
    });
    const request = {
      vehicle: { ...FUEL_CAR, kmPerL: 5 },
      prefer: 'cheapest',
      ...NO_TARGET,
    };
    expect(idsOf(plan('a', 'z', request).recommended)).toEqual(['F']);
  });

  test('minKw keeps to chargers of at least that power', async () => {
    const charge = [
      chargeStation('50', km(100), chargers(6, { kw: 50 })),
      chargeStation('unrated', km(101), chargers(6, { kw: null })),
      chargeStation('100', km(102)),
    ];
    const plan = await plannerOn(road, { charge });
    const withLeast = minKw =>
      plan('a', km(140), {
        vehicle: LARGE_EV,
        levelPct: 40,
        filters: { minKw },
        ...NO_TARGET,
      });
    expect(withLeast(100).recommended).toMatchObject({
      stopStationId: '100',
      need: { minKw: 100 },
    });
    expect(withLeast(101)).toMatchObject({ options: [], reason: 'filters' });
  });
});

describe('levels', () => {
  const request = { vehicle: ELECTRIC_CAR, levelPct: 50, ...NO_TARGET };
  const leaving = option => stopsOf(option).map(stop => stop.leaveLevelPct);

  test('a battery goes past 80% only to cross a gap, and only as far as that takes', async () => {
    const charge = [100, 355, 500].map(at => chargeStation(`C${at}`, km(at)));
    const { recommended } = await planWith({ charge }, 700, request);
    // 255 km is 85%, and a few metres more.
    expect(leaving(recommended)[0]).toBe(96);
    expect(Math.max(...leaving(recommended).slice(1))).toBeLessThanOrEqual(80);
  });

  test('reservePct holds at every arrival, and arrivePct at the destination', async () => {
    const plan = await planWith({ charge: chargeEvery(20, 500) }, 500, {
      ...request,
      reservePct: 25,
      arrivePct: 60,
    });
    expect(plan.notes).toEqual([]);
    expect(plan.recommended.destinationLevelPct).toBe(60);
    for (const stop of stopsOf(plan.recommended))
      expect(stop.arriveLevelPct).toBeGreaterThanOrEqual(25);
  });

  test('where no trip keeps the reserve, only that leg falls back to the 90% rule, and the plan says so', async () => {
    const plan = await planWith({ charge: chargeEvery(10, 200) }, 200, {
      ...request,
      levelPct: 5,
    });
    expect(codesOf(plan)).toContain('belowReserve');
    expect(plan.recommended).toMatchObject({
      stopStationId: 'C10',
      keepsReserve: false,
      destinationLevelPct: 10,
    });
  });

  test('a car that starts at its reserve makes no extra stop to stay a little nearer to it', async () => {
    const fuel = [
      fuelStation('near', km(2), 1800),
      fuelStation('cheap', km(15), 1550),
    ];
    const plan = await planWith({ fuel }, 400, { levelPct: 10, ...NO_TARGET });
    expect(idsOf(plan.recommended)).toEqual(['cheap']);
  });

  test('a level that cannot be reached at the destination is said', async () => {
    const plan = await planWith({ charge: chargeEvery(100, 100) }, 160, {
      ...request,
      arrivePct: 90,
    });
    expect(plan.recommended.destinationLevelPct).toBe(80);
    expect(codesOf(plan)).toContain('belowArriveLevel');
  });

  test.each([
    ['2026-10-31T23:59:00+09:00', ELECTRIC_CAR, undefined, 100],
    ['2026-10-31T15:00:00Z', ELECTRIC_CAR, undefined, 90],
    ['2026-12-01T00:00:00+09:00', ELECTRIC_CAR, undefined, 80],
    ['2027-03-01T00:00:00+09:00', ELECTRIC_CAR, undefined, 90],
    [JANUARY, FUEL_CAR, undefined, 100],
    [JANUARY, ELECTRIC_CAR, 110, 110],
  ])(
    'leaving at %s, the range is as its season or its driver says',
    async (departAt, vehicle, rangePct, used) => {
      const plan = await planWith({}, 30, {
        ...request,
        vehicle,
        departAt,
        rangePct,
      });
      const fullKm = (vehicle === FUEL_CAR ? 6 : 3 / 0.9) * used;
      expect(plan.rangePct).toBe(used);
      expect(plan.recommended.destinationLevelPct).toBeCloseTo(
        50 - 3000 / fullKm,
        1,
      );
    },
  );
});

describe('sites and backups', () => {
  const request = { vehicle: ELECTRIC_CAR, levelPct: 50, ...NO_TARGET };

  test('two station ids 9 m apart are never both visited, and neither backs up the other', async () => {
    // Slow charging is cheap, and beats the fast charger's taper, so splitting the stop would pay.
    const charge = [
      chargeStation('fast', km(100)),
      chargeStation('slow', km(100.009), {
        operator: 'LO',
        chargers: [slowCharger()],
      }),
    ];
    const rates = [rate('ME', 300), rate('LO', 10)];
    for (const targetPct of [undefined, 60]) {
      const plan = await planWith({ charge, rates }, 360, {
        ...request,
        targetPct,
      });
      expect(plan.recommended).toMatchObject({ stopCount: 1, backup: null });
      expect(codesOf(plan)).toContain('noBackup');
    }
  });

  test('a stop with a backup in reach is preferred to a slightly cheaper one with none', async () => {
    const charge = [
      chargeStation('lonely', km(110), { operator: 'LO' }),
      chargeStation('paired', km(40)),
      chargeStation('slow', km(111), { chargers: [slowCharger()] }),
      chargeStation('spare', km(55), chargers(2, { status: 'charging' })),
    ];
    const rates = [rate('ME', 300), rate('LO', 290)];
    const { recommended } = await planWith({ charge, rates }, 150, {
      ...request,
      levelPct: 48,
      filters: { speed: 'fast' },
    });
    expect(recommended).toMatchObject({
      stopStationId: 'paired',
      backup: {
        stopStationId: 'spare',
        km: expect.closeTo(15, 2),
        workingChargers: 2,
      },
    });
  });

  test.each([80, undefined])(
    'with the target %s, a gap runs from the last stop listed to the next station',
    async targetPct => {
      const charge = [60, 200, 230, 600].map(at =>
        chargeStation(`C${at}`, km(at)),
      );
      const { recommended } = await planWith({ charge }, 800, {
        ...request,
        targetPct,
      });
      expect(recommended).toMatchObject({
        canFinish: false,
        tripWon: null,
        gap: { fromKm: 230, toKm: 600 },
        destinationLevelPct: null,
      });
      expect(stopsOf(recommended).at(-1)).toMatchObject({
        atKm: 230,
        leaveLevelPct: 100,
      });
      expect(recommended.levels.at(-1)).toEqual({ km: 530, pct: 0 });
    },
  );
});

describe('a plug-in hybrid', () => {
  const stations = {
    fuel: [fuelStation('F', km(30), 1600)],
    charge: [chargeStation('C', km(15), { chargers: [slowCharger()] })],
  };
  const vehicle = PLUG_IN_CAR;

  test.each([
    [
      {
        levelPct: 100,
        targetPct: 100,
        battery: { levelPct: 20, targetPct: 80 },
      },
      'C',
      'fuel',
    ],
    [
      { levelPct: 100, ...NO_TARGET, battery: { levelPct: 20, targetPct: 80 } },
      'C',
      'fuel',
    ],
    [{ battery: { levelPct: 100, targetPct: 100 } }, 'F', 'charge'],
    [{ battery: { levelPct: 100 } }, 'F', 'charge'],
  ])('may have one store full: %j', async (levels, stopStationId, kind) => {
    const { recommended } = await planWith(stations, 60, {
      vehicle,
      ...levels,
    });
    expect(recommended).toMatchObject({
      stopStationId,
      hybrid: { [kind]: null, missing: { kind, reason: 'full' } },
    });
  });

  test('a range that is given is the battery’s alone', async () => {
    const plan = await planWith(stations, 48, {
      vehicle,
      rangePct: 80,
      levelPct: 50,
      ...NO_TARGET,
    });
    // 20 km on the battery, then 28 of the tank's 400.
    expect(plan.recommended.levels.at(-1)).toMatchObject({
      fuelPct: 43,
      batteryPct: 0,
    });
  });

  test('with no target it buys the fuel that the trip needs, and still compares by the km', async () => {
    const plan = await planWith(stations, 300, {
      vehicle,
      homeWonPerKWh: 150,
      ...NO_TARGET,
    });
    expect(plan.homeWonPerKm).toBe(30);
    expect(plan.recommended).toMatchObject({
      stopStationId: 'F',
      buyAmount: 25,
      hybrid: {
        better: 'charge',
        fuel: { wonPerKm: 160 },
        charge: { wonPerKm: 60 },
      },
    });
  });
});

test('with 14 km left, the nearest stations lead with the busy ones in reach, and leave out those across the sea', async () => {
  const map = asciiMap(
    `
    a  B   C                F G      z
     I J`,
    { aBCFGz: 'primary', IJ: 'primary' },
    { cellMetres: 1000 },
  );
  const busy = chargers(1, { status: 'charging' });
  const plan = await plannerOn(map, {
    charge: [
      ...['F', 'G', 'J'].map(id =>
        chargeStation(id, moved(map.at(id), id === 'J' ? -300 : 0)),
      ),
      ...['B', 'C'].map(id => chargeStation(id, map.at(id), busy)),
    ],
  });
  expect(
    plan('a', 'z', { vehicle: ELECTRIC_CAR, levelPct: 14 / 3 }),
  ).toMatchObject({
    reason: 'allBusy',
    nearest: [
      {
        id: 'B',
        state: 'allBusy',
        inReach: true,
        roadKm: expect.closeTo(3, 1),
      },
      { id: 'C', state: 'allBusy', inReach: true },
      { id: 'F', state: 'usable', inReach: false },
      { id: 'G', state: 'usable', inReach: false },
    ],
  });
});
