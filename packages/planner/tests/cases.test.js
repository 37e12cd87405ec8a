// Trips that a driver would judge at a glance, each on a small map.
import { dividedExpressway, groundAlong, kmMap } from './support/maps.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  PLUG_IN_CAR,
  plannerOn,
  RAMP,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

const IONIQ_5 = {
  ...ELECTRIC_CAR,
  batteryKWh: 83.6,
  kmPerKWh: 5.5,
  maxDcKw: 240,
};
const NO_TARGET = { targetPct: undefined };
const REST_AREA = { isHighway: true };

const road = straightRoad(300);
const { km } = road;
const chargersOf = figures => Array(4).fill(charger(figures));

test('gasoline, 20% to 80% over 200 km by day, stops at the lowest cost that the spec admits', async () => {
  const map = kmMap(
    {
      a: [0, 0],
      A: [20, 0],
      j: [50, 0],
      B: [50, 4],
      C: [107, 0],
      D: [109, 0],
      z: [200, 0],
    },
    { aAjCDz: 'primary', jB: 'primary' },
  );
  const prices = { A: 1700, B: 1630, C: 1650, D: 1400 };
  const plan = await plannerOn(map, {
    fuel: Object.entries(prices).map(([id, won]) =>
      fuelStation(id, map.at(id), won),
    ),
  });
  const { recommended } = plan('a', 'z');
  expect(recommended).toMatchObject({
    chosenBy: 'cost',
    stopStationId: 'C',
    amount: 30,
    costWon: 49_500,
  });
  expect(
    recommended.cheapest.map(stop => [
      stop.stopStationId,
      Math.round(stop.costWon / 10),
    ]),
  ).toEqual([
    ['C', 4950],
    ['B', 4999],
    ['A', 5100],
  ]);
});

test.each(['balanced', 'quickest'])(
  'an Ioniq 5 from 40%% to 80%% on a January evening, %s, takes a quick charger and reaches it with 10%% or more',
  async prefer => {
    const plan = await plannerOn(road, {
      charge: [
        ...[100, 101, 200, 201].map(at =>
          chargeStation(`quick${at}`, km(at), {
            chargers: chargersOf({ kw: 200 }),
          }),
        ),
        ...[110, 140].map(at =>
          chargeStation(`cheap${at}`, km(at), {
            operator: 'XX',
            chargers: chargersOf({ kw: 50 }),
          }),
        ),
      ],
      rates: [rate('ME', 350), rate('XX', 290)],
    });
    const { recommended } = plan('a', 'z', {
      vehicle: IONIQ_5,
      levelPct: 40,
      departAt: '2027-01-15T19:00:00+09:00',
      rangePct: undefined,
      prefer,
    });
    expect(recommended.chargerKw).toBe(200);
    expect(recommended.arriveLevelPct).toBeGreaterThanOrEqual(10);
  },
);

test('gasoline on 12% at 23:30 does not run down to 2% for a village station of unknown hours', async () => {
  const plan = await plannerOn(road, {
    fuel: [
      fuelStation('town', km(20), 1650),
      fuelStation('village', km(60), 1550),
    ],
  });
  const stopAt = time =>
    plan('a', km(130), {
      levelPct: 12,
      departAt: `2027-01-15T${time}:00+09:00`,
    }).recommended;
  expect(stopAt('11:30')).toMatchObject({
    stopStationId: 'village',
    arriveLevelPct: 2,
  });
  expect(stopAt('23:30').stopStationId).toBe('town');
});

test('an Ioniq 5 on 80% that is 1% short makes no stop from 79% to 80%', async () => {
  const long = straightRoad(330);
  const plan = await plannerOn(long, {
    charge: [4, 5, 200].map(at =>
      chargeStation(`${at}`, long.km(at), { operator: at < 9 ? 'XX' : 'ME' }),
    ),
    rates: [rate('ME', 400), rate('XX', 100)],
  });
  const { recommended } = plan('a', long.km(326), {
    vehicle: IONIQ_5,
    levelPct: 80,
    ...NO_TARGET,
  });
  expect(recommended).toMatchObject({
    stopStationId: '200',
    stopCount: 1,
    buyAmount: 8.36,
  });
});

test('a diesel that is 0.9 L short buys 10 L', async () => {
  const diesel = fuelStation('D', km(30), null);
  const plan = await plannerOn(road, {
    fuel: [
      {
        ...diesel,
        prices: { diesel: 1500 },
        confirmedAtMs: { diesel: diesel.confirmedAtMs.gasoline },
      },
    ],
  });
  const vehicle = { ...FUEL_CAR, fuelType: 'diesel', kmPerL: 10 };
  expect(
    plan('a', km(109), { vehicle, levelPct: 30, ...NO_TARGET }).recommended,
  ).toMatchObject({
    buyAmount: 10,
    destinationLevelPct: 28.2,
  });
});

test('a plug-in hybrid with AC only, 30% to 80%, has charge tagged better and stops for fuel', async () => {
  const plan = await plannerOn(road, {
    fuel: [fuelStation('F', km(20), 1650)],
    charge: [chargeStation('C', km(10), { chargers: [slowCharger()] })],
  });
  const { recommended } = plan('a', km(100), {
    vehicle: PLUG_IN_CAR,
    levelPct: 30,
  });
  expect(recommended).toMatchObject({
    stopKind: 'fuel',
    hybrid: {
      better: 'charge',
      fuelRequired: false,
      charge: { tags: ['better'] },
    },
  });
});

test('Quickest suggests the quick option of unknown price over one that takes four hours more', async () => {
  // The expressway is the longer road by a little, and out of the other's corridor.
  const map = kmMap(
    {
      s: [-1, 0],
      a: [0, 0],
      Q: [50, 22],
      S: [50, 0],
      d: [100, 0],
      z: [101, 0],
    },
    {
      sa: 'primary',
      aQd: { highway: 'motorway', maxspeed: '70' },
      aSd: 'trunk',
      dz: 'primary',
    },
  );
  const plan = await plannerOn(map, {
    charge: [
      chargeStation('Q', map.at('Q'), { operator: 'XX', ...REST_AREA }),
      chargeStation('S', map.at('S'), { chargers: [slowCharger()] }),
    ],
  });
  const reply = plan('s', 'z', {
    vehicle: ELECTRIC_CAR,
    levelPct: 35,
    prefer: 'quickest',
  });
  expect(reply.options).toMatchObject([
    { stopStationId: 'S', unitPriceWon: 300 },
    { stopStationId: 'Q', unitPriceWon: null },
  ]);
  expect(reply.recommended.tripMin - reply.highway.tripMin).toBeGreaterThan(
    200,
  );
  expect(reply.suggested).toBe('highway');
});

test('a short trip on 10% needs a stop if it is to arrive with 50%', async () => {
  const plan = await plannerOn(road, {
    fuel: [fuelStation('F', km(10), 1650)],
  });
  const needsNone = more =>
    plan('a', km(30), { levelPct: 10, reservePct: 0, ...more }).recommended
      .noStopNeeded;
  expect([needsNone({}), needsNone({ arrivePct: 50 })]).toEqual([true, false]);
});

test('a station on the direct route is not named as on the way where the drawn route takes another road', async () => {
  // The way through T leaves the direct route at b, and is 20 km from R when it passes it.
  const map = kmMap(
    {
      a: [0, 0],
      b: [10, 0],
      T: [12, -3],
      m: [60, -20],
      R: [60, 0],
      z: [110, 0],
    },
    {
      abRz: 'primary',
      bT: { highway: 'primary', oneway: 'yes' },
      Tmz: 'primary',
    },
  );
  const plan = await plannerOn(map, {
    fuel: [
      fuelStation('T', map.at('T'), 1400),
      fuelStation('R', map.at('R'), 1700),
    ],
  });
  const { recommended } = plan('a', 'z');
  expect(recommended).toMatchObject({
    stopStationId: 'T',
    alternatives: [{ stopStationId: 'R', detourKm: 0 }],
    saving: null,
  });
});

test('on 설날 there is no toll, and no stop is charged an extra one', async () => {
  const map = kmMap(
    {
      s: [-1, 0],
      a: [0, 0],
      b: [50, 0],
      j: [50.3, -0.3],
      T: [50.3, -1],
      c: [50.6, 0],
      d: [150, 0],
      z: [151, 0],
    },
    {
      sa: 'primary',
      abcd: 'motorway',
      dz: 'primary',
      bj: RAMP,
      jc: RAMP,
      jT: 'primary',
    },
  );
  const plan = await plannerOn(map, {
    fuel: [fuelStation('T', map.at('T'), 1600)],
  });
  const on = day =>
    plan('s', 'z', { departAt: `2027-02-${day}T10:00:00+09:00` }).recommended;
  expect(on('07')).toMatchObject({ tollWon: 0, extraTollWon: 0 });
  expect(on('10').extraTollWon).toBeGreaterThan(500);
});

test('up to 대관령 uses much more than down, and both together a little more than the flat', async () => {
  const plan = await plannerOn(road, {
    heights: groundAlong([
      [0, 0],
      [20, 800],
    ]),
  });
  const usedPct = (from, to, via) =>
    70 -
    plan(from, to, { vehicle: IONIQ_5, levelPct: 70, ...NO_TARGET, via })
      .recommended.destinationLevelPct;
  // 20 km take 4.35% on the flat, and lifting 2,438 kg by 800 m is 6.36% of the battery.
  expect(usedPct('a', km(20))).toBeCloseTo(4.35 + 6.36 / 0.9, 0.8);
  expect(usedPct(km(20), 'a')).toBeCloseTo(4.35 - 6.36 * 0.8, 0.8);
  expect(usedPct('a', 'a', [{ at: km(20) }])).toBeCloseTo(8.7 + 1.98, 0.8);
});

describe('out and back past twin rest areas', () => {
  const map = dividedExpressway();
  const stopsOf = option =>
    option.stop ? [option, ...option.furtherStops] : [];
  let plan;
  beforeAll(async () => {
    plan = await plannerOn(map, {
      charge: ['E', 'W'].map(id => chargeStation(id, map.at(id), REST_AREA)),
    });
  });
  const weekend = (vehicle, leavePct) =>
    plan('s', 's', {
      vehicle,
      levelPct: 80,
      ...NO_TARGET,
      via: [{ at: 'z', stayMin: 20 * 60, leavePct }],
    });

  test('every leg keeps the reserve, and a charger at the stay makes the trip buy less', () => {
    const [without, charged] = [undefined, 100].map(
      leavePct => weekend(IONIQ_5, leavePct).recommended,
    );
    for (const { levels, keepsReserve } of [without, charged]) {
      expect(keepsReserve).toBe(true);
      expect(Math.min(...levels.map(({ pct }) => pct))).toBeGreaterThanOrEqual(
        10,
      );
    }
    expect(without.stopCount).toBeGreaterThan(0);
    expect(charged.stopCount).toBe(0);
  });

  test('each direction uses its own side', () => {
    const { options } = weekend({ ...ELECTRIC_CAR, batteryKWh: 75 });
    for (const option of options)
      expect(stopsOf(option)).toMatchObject([
        { stopStationId: 'E', section: 0, staysOnHighway: true },
        { stopStationId: 'W', section: 1, staysOnHighway: true },
      ]);
    expect(options).toHaveLength(2);
  });
});
