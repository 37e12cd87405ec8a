import { DAY_MS, MINUTE_MS } from '#rules';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  NOW,
  offeredIds,
  plannerOn,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

const NO_STOP = 'Not enough range for any station on this route';
const EV = { vehicle: ELECTRIC_CAR };

const road = straightRoad(150);
const { km } = road;
const planWith = async (stations, more) =>
  (await plannerOn(road, stations))('a', 'z', more);

describe('the limits of range and corridor', () => {
  // 20% of 600 km is 120 km, and 90% of that is 108.
  test.each([
    [108, true],
    [108.001, false],
  ])('a stop %d km away is eligible: %s', async (atKm, eligible) => {
    const plan = await planWith({ fuel: [fuelStation('S', km(atKm), 1600)] });
    expect(plan.options).toHaveLength(eligible ? 2 : 0);
    expect(plan.reason).toBe(eligible ? undefined : 'range');
  });

  test.each([
    [5, true],
    [5.001, false],
  ])(
    'a stop %d km past the end of the route is eligible: %s',
    async (pastKm, eligible) => {
      const plan = await plannerOn(road, {
        fuel: [fuelStation('S', km(30 + pastKm), 1600)],
      });
      expect(plan('a', km(30)).options).toHaveLength(eligible ? 2 : 0);
    },
  );

  test('a station that is far from every road is not a stop', async () => {
    expect(
      (await planWith({ fuel: [fuelStation('S', km(10, 2000), 1600)] }))
        .options,
    ).toEqual([]);
  });

  test('level 0 gives the message and the nearest stations, with every number finite', async () => {
    const fuel = [9, 1, 7, 3, 11, 5].map(atKm =>
      fuelStation(`S${atKm}`, km(atKm), 1600 + atKm),
    );
    const plan = await planWith({ fuel }, { levelPct: 0 });
    expect(plan).toMatchObject({
      options: [],
      message: NO_STOP,
      reason: 'range',
    });
    expect(plan.nearest).toMatchObject(
      [1, 3, 5, 7, 9].map(atKm => ({
        id: `S${atKm}`,
        kind: 'fuel',
        straightKm: atKm,
        unitPriceWon: 1600 + atKm,
      })),
    );
    expect(JSON.parse(JSON.stringify(plan))).toEqual(plan);
  });
});

describe('the cheapest station is never offered, even as a further stop, when it is', () => {
  const long = straightRoad(700);

  test.each([
    ['sanctioned', { sanctionListed: true }],
    ['a month stale', { confirmedAtMs: { gasoline: NOW - 30 * DAY_MS } }],
    ['not selling the fuel', { prices: { gasoline: 0, diesel: 1000 } }],
    ['outside the filters', { brand: 'gs' }],
    ['avoided', { avoid: ['bad20', 'bad350'] }],
  ])('%s', async (_name, { avoid: avoidStationIds, ...fault }) => {
    const fuel = [20, 350].flatMap(atKm => [
      fuelStation(`bad${atKm}`, long.km(atKm), 1000, fault),
      fuelStation(`ok${atKm}`, long.km(atKm), 1700),
    ]);
    const plan = await plannerOn(long, { fuel });
    expect(
      offeredIds(
        plan('a', 'z', { filters: { brands: ['sk'] }, avoidStationIds }),
      ),
    ).toEqual(['ok20', 'ok350']);
  });

  test.each([
    ['for residents only', { chargers: [charger({ restricted: true })] }],
    ['for buses only', { chargers: [charger({ connectors: [] })] }],
    ['for buses only by its hours', { hoursText: '버스전용' }],
    ['out of use by its hours', { hoursText: '이용불가' }],
  ])('%s', async (_name, fault) => {
    const charge = [20, 180].flatMap(atKm => [
      chargeStation(`bad${atKm}`, long.km(atKm), { operator: 'LO', ...fault }),
      chargeStation(`ok${atKm}`, long.km(atKm)),
    ]);
    const plan = await plannerOn(long, {
      charge,
      rates: [rate('ME', 300), rate('LO', 100)],
    });
    expect(offeredIds(plan('a', long.km(350), EV))).toEqual(['ok180', 'ok20']);
  });
});

test('each fuel has its own price and its own age', async () => {
  const station = fuelStation('S', km(10), 1600, {
    prices: { gasoline: 1600, lpg: 1000 },
    confirmedAtMs: { gasoline: NOW - 7 * DAY_MS, lpg: NOW - 7 * DAY_MS + 1 },
  });
  const plan = await plannerOn(road, { fuel: [station] });
  expect(plan('a', 'z')).toMatchObject({
    reason: 'stale',
    nearest: [{ id: 'S', unitPriceWon: null }],
  });
  expect(
    plan('a', 'z', { vehicle: { ...FUEL_CAR, fuelType: 'lpg' } }).recommended
      .costWon,
  ).toBe(30_000);
});

describe('opening hours', () => {
  // 33.3 km at 50 km/h takes 40 minutes.
  const closingAtTen = {
    charge: [chargeStation('S', km(100 / 3), { hoursText: '09:00~22:00' })],
  };
  const leavingAt = time => ({
    ...EV,
    departAt: `2026-09-02T${time}:00+09:00`,
  });

  test('leaving at 21:30 and arriving at 22:10, a station that closes at 22:00 is not eligible', async () => {
    expect(await planWith(closingAtTen, leavingAt('21:30'))).toMatchObject({
      options: [],
      reason: 'closed',
    });
    expect(
      (await planWith(closingAtTen, leavingAt('21:19'))).options,
    ).toHaveLength(2);
  });

  test('one that opens before the car arrives is eligible', async () => {
    expect(
      (await planWith(closingAtTen, leavingAt('08:30'))).recommended
        .hoursUnknown,
    ).toBe(false);
  });

  test('hours that cannot be read count as open, and are shown as written', async () => {
    const plan = await planWith(
      { charge: [chargeStation('S', km(10), { hoursText: '관리인 재량' })] },
      leavingAt('03:00'),
    );
    expect(plan.recommended).toMatchObject({
      hoursUnknown: true,
      stop: { hoursText: '관리인 재량' },
    });
  });

  test('a fuel stop at night has unknown hours, and a rest area stays among the alternatives', async () => {
    const fuel = [
      fuelStation('town', km(25), 1600),
      fuelStation('rest', km(30), 1900, { isHighway: true }),
    ];
    const at = async time =>
      (await planWith({ fuel }, { departAt: `2026-09-02T${time}:00+09:00` }))
        .recommended;
    expect(await at('21:29')).toMatchObject({
      hoursUnknown: false,
      alternatives: [],
    });
    expect(await at('21:31')).toMatchObject({
      hoursUnknown: true,
      alternatives: [
        { stopStationId: 'rest', tags: ['restArea'], hoursUnknown: false },
      ],
    });
    expect(await at('05:31')).toMatchObject({ hoursUnknown: false });
  });
});

describe('a charging station', () => {
  const planAt = (chargers, more) =>
    planWith(
      { charge: [chargeStation('S', km(10), { chargers })] },
      { ...EV, ...more },
    );
  const minutesOld = minutes =>
    charger({ statusAt: NOW - minutes * MINUTE_MS });

  test.each([
    [
      'its only free charger has another connector',
      [charger({ connectors: ['chademo'] }), charger({ status: 'charging' })],
      'allBusy',
    ],
    [
      'no charger has the connector',
      [charger({ connectors: ['chademo'] })],
      'connector',
    ],
    ['its status is 31 minutes old', [minutesOld(31)], 'stale'],
    ['its status is unknown', [charger({ status: 'unknown' })], 'stale'],
    [
      'it is under maintenance',
      [charger({ status: 'maintenance' })],
      'allBusy',
    ],
  ])('is not eligible when %s', async (_name, chargers, reason) => {
    for (const filters of [{}, { speed: 'fast' }])
      expect(await planAt(chargers, { filters })).toMatchObject({
        options: [],
        message: NO_STOP,
        reason,
      });
  });

  test('is eligible at 29 minutes, whenever the trip leaves', async () => {
    const plan = await planAt([minutesOld(29), minutesOld(31)], {
      departAt: '2027-01-01T12:00:00+09:00',
    });
    expect(plan.recommended.freeChargers).toBe(1);
  });

  test.each([
    { operators: ['XX'] },
    { highway: true },
    { parkingFee: 'paid' },
    { stationTypes: ['garage'] },
    { speed: 'slow' },
    { connectors: ['acSlow'] },
  ])('is left out by the filter %o', async filters => {
    expect((await planAt([charger()], { filters })).reason).toBe('filters');
  });
});

describe('with no eligible stop', () => {
  test('the reason is what stops the stations in range, not that others are too far', async () => {
    const charge = [
      chargeStation('near', km(10), {
        chargers: [charger({ status: 'charging' })],
      }),
      chargeStation('far', km(140)),
    ];
    expect(await planWith({ charge }, EV)).toMatchObject({
      reason: 'allBusy',
      nearest: [
        { id: 'near', available: 0, state: 'allBusy', inReach: true },
        { id: 'far', available: 1, unitPriceWon: 300, inReach: false },
      ],
    });
  });

  test('busy stations beyond the range do not hide that the range is short', async () => {
    const charge = [
      chargeStation('busy', km(100), {
        chargers: [charger({ status: 'charging' })],
      }),
      chargeStation('slow', km(140), { chargers: [slowCharger()] }),
    ];
    expect(
      (await planWith({ charge }, { ...EV, filters: { speed: 'fast' } }))
        .reason,
    ).toBe('range');
  });

  test('maxAddedMin is named when it is the cause', async () => {
    const plan = await plannerOn(road, {
      fuel: [fuelStation('S', km(7.5), 1600)],
    });
    expect(plan(km(10), 'z', { maxAddedMin: 5.9 }).reason).toBe('maxAddedMin');
    expect(plan(km(10), 'z', { maxAddedMin: 6 }).recommended.addedMin).toBe(6);
  });

  test('an empty country has no stations', async () => {
    expect(await planWith({})).toMatchObject({
      reason: 'noStations',
      nearest: [],
    });
  });
});

test('a plan says so when much of its fuel cannot be placed', async () => {
  const fuel = [
    fuelStation('S', km(10), 0, {
      prices: { gasoline: 1600, lpg: 1000 },
      confirmedAtMs: { gasoline: NOW, lpg: NOW },
    }),
  ];
  const plan = await plannerOn(road, {
    fuel,
    unplaced: [{ prices: { lpg: 990 } }, { prices: { lpg: 980 } }],
  });
  expect(plan('a', 'z').notes).toEqual([]);
  expect(
    plan('a', 'z', { vehicle: { ...FUEL_CAR, fuelType: 'lpg' } }).notes,
  ).toMatchObject([
    { code: 'lowCoverage', fuelType: 'lpg', placed: 1, total: 3 },
  ]);
});
