import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  chargeStation,
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  plannerOn,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

// From 20% the fuel car reaches km 108. A full tank takes it 540 km and keeps the reserve.
const road = straightRoad(1200);
const { km } = road;
const fuelAt = prices =>
  Object.entries(prices).map(([atKm, won]) =>
    fuelStation(`S${atKm}`, km(Number(atKm)), won),
  );
const planWith = async (stations, toKm, more) =>
  (await plannerOn(road, stations))('a', km(toKm), more);
const chainOf = option => option.furtherStops.map(stop => stop.stopStationId);

test('with a target, a further stop is made where it saves more than its time', async () => {
  const planAt = async won =>
    (await planWith({ fuel: fuelAt({ 60: 1600, 400: won }) }, 590)).recommended;
  // The trip needs 44.2 L, which is 14.2 more than the amount, and a stop's five minutes are worth 850 won.
  expect(await planAt(1550)).toMatchObject({
    chosenBy: 'total',
    amount: 30,
    costWon: 48_000,
    buyAmount: 44.17,
    furtherStops: [],
  });
  expect(await planAt(1530)).toMatchObject({
    buyAmount: 30,
    destinationLevelPct: 10,
    furtherStops: [{ stopStationId: 'S400', buyAmount: 14.17 }],
  });
});

test('the first stop buys the amount, up to a whole percent, when a cheaper stop follows', async () => {
  const { recommended } = await planWith(
    { fuel: fuelAt({ 61: 1600, 400: 1500 }) },
    900,
  );
  expect(recommended).toMatchObject({ buyAmount: 30.08, leaveLevelPct: 70 });
});

test('the stops are the cheapest as a whole, not one by one', async () => {
  // S400 is the cheaper first, but from it only the dear S900 can be reached.
  const { recommended } = await planWith(
    { fuel: fuelAt({ 60: 1600, 400: 1500, 430: 1550, 900: 2500, 960: 1500 }) },
    1200,
  );
  expect(chainOf(recommended)).toEqual(['S430', 'S960']);
});

test.each([
  [599.99, true],
  [600.01, false],
])('a second stop at km %d can be reached: %s', async (atKm, canFinish) => {
  const { recommended } = await planWith(
    { fuel: fuelAt({ 60: 1600, [atKm]: 1600 }) },
    700,
  );
  expect(recommended.canFinish).toBe(canFinish);
});

test('a picked first stop gets the best trip from there, and the other is an alternative', async () => {
  const fuel = fuelAt({ 10: 1790, 90: 1900, 100: 1800, 105: 1850 });
  expect((await planWith({ fuel }, 620)).recommended).toMatchObject({
    stopStationId: 'S100',
    furtherStops: [],
    lowerPriceLost: { stopStationId: 'S10', reason: 'wholeTrip' },
  });
  const { recommended } = await planWith({ fuel }, 620, {
    pick: { recommended: 'S10' },
  });
  expect(recommended).toMatchObject({ stopStationId: 'S10', stopCount: 2 });
  expect(recommended.alternatives).toContainEqual(
    expect.objectContaining({
      stopStationId: 'S100',
      stopCount: 1,
      tags: expect.arrayContaining(['bestValue']),
    }),
  );
});

test('a cheapest stop that leads nowhere is passed over, and flagged if it is picked', async () => {
  const ONE_WAY = { highway: 'primary', oneway: 'yes' };
  const map = asciiMap(
    `
    a
    j   X
    G${'\n'.repeat(538)}    z`,
    { ajGz: ONE_WAY, jX: ONE_WAY, XG: ONE_WAY },
    { cellMetres: 1000 },
  );
  const plan = await plannerOn(map, {
    fuel: [
      fuelStation('X', map.at('X'), 1000),
      fuelStation('J', map.at('j'), 1800),
    ],
  });
  expect(plan('a', 'z').recommended).toMatchObject({
    stopStationId: 'J',
    canFinish: true,
  });
  const { recommended, notes } = plan('a', 'z', { pick: { recommended: 'X' } });
  expect(recommended).toMatchObject({
    stopStationId: 'X',
    canFinish: false,
    tripWon: null,
    gap: null,
    alternatives: [{ stopStationId: 'J', stopCount: 1 }],
  });
  expect(notes).toMatchObject([{ code: 'needsOtherStop' }]);
});

describe('for an EV', () => {
  // From 80% it drives 210 km and keeps the reserve.
  const EV = { vehicle: ELECTRIC_CAR, filters: { speed: 'fast' } };
  const first = chargeStation('first', km(30));
  const slow = { chargers: [slowCharger()], operator: 'LO' };
  const rates = [rate('ME', 300), rate('LO', 100)];

  test('a further stop must be open when the car gets there, charging time included', async () => {
    // Leaving at noon: 4 hours of driving, and half an hour at the first stop.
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
    expect(plan.notes).toMatchObject([
      { code: 'slowFallback' },
      { code: 'noBackup' },
    ]);
  });
});

// With this car a full tank is 60 km, of which 54 keep the reserve.
const THIRSTY = { vehicle: { ...FUEL_CAR, tankL: 20, kmPerL: 3 } };

test.each([1, 20])(
  '%d stops that are farther by road than by position are not trusted',
  async count => {
    // From X, which lies on a one-way that passes it, T can be reached only by the loop.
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
    const { recommended } = plan('a', 'z', THIRSTY);
    expect(recommended.stopStationId).toBe('X');
    expect(chainOf(recommended)).toEqual(['U']);
  },
);

test.each([1, 20])(
  'no gap is named where a side road makes the leg to %d stops shorter than by position',
  async count => {
    // By position X and Y are 58 km apart, out and back at both ends. The lane between them is 50 km.
    const map = asciiMap(
      `
    a j                                                 k      z



      X                                                 Y`,
      { ajkz: 'trunk', jX: 'trunk', kY: 'trunk', XY: 'trunk' },
      { cellMetres: 1000 },
    );
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('X', map.at('X'), 1500),
        ...Array.from({ length: count }, (_, at) =>
          fuelStation(`Y${at}`, map.at('Y'), 1500),
        ),
      ],
    });
    const { recommended } = plan('a', 'z', THIRSTY);
    expect(recommended).toMatchObject({
      gap: null,
      furtherStops: [{ atKm: expect.closeTo(56, 0) }],
    });
  },
);
