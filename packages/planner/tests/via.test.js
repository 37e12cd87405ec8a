import { dividedExpressway, kmMap } from './support/maps.js';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  fuelStation,
  moved,
  PLUG_IN_CAR,
  plannerOn,
  rate,
  straightRoad,
} from './support/scenario.js';

const NO_TARGET = { targetPct: undefined };
const EV = { vehicle: ELECTRIC_CAR, ...NO_TARGET };
const HOURS = 60;

const road = straightRoad(300);
const { km } = road;
const stopsOf = option => (option.stop ? [option, ...option.furtherStops] : []);
const minutesBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / 60_000;

test('via points are visited in order, each with its distance, times and levels', async () => {
  const plan = await plannerOn(road, {});
  const reply = plan('a', km(150), {
    levelPct: 90,
    ...NO_TARGET,
    via: [{ at: km(120), name: '큰집', stayMin: 90 }, { at: km(60) }],
  });
  const { via, totalKm, tripMin, destinationAt, destinationLevelPct } =
    reply.recommended;
  expect(via).toMatchObject([
    {
      name: '큰집',
      stayMin: 90,
      atKm: expect.closeTo(120, 1),
      arriveLevelPct: 70,
      leaveLevelPct: 70,
    },
    { stayMin: 0, atKm: expect.closeTo(180, 1), arriveLevelPct: 60 },
  ]);
  expect([totalKm, destinationLevelPct]).toEqual([expect.closeTo(270, 1), 45]);
  expect(minutesBetween(via[0].arriveAt, via[0].leaveAt)).toBe(90);
  expect(minutesBetween(reply.departAt, destinationAt)).toBeCloseTo(
    tripMin + 90,
    0,
  );
});

test.each([
  ['a tank with a target', {}],
  ['a tank with none', NO_TARGET],
  ['a battery', { ...EV, levelPct: 50 }],
  ['a plug-in hybrid', { vehicle: PLUG_IN_CAR, levelPct: 40 }],
])(
  'for %s, a via point on the route with no stay changes no total',
  async (_, request) => {
    const places = [40, 95, 170, 172, 240];
    const plan = await plannerOn(road, {
      fuel: places.map(at => fuelStation(`F${at}`, km(at), 1800 - at)),
      charge: places.map(at => chargeStation(`C${at}`, km(at))),
    });
    const totalsOf = via => {
      const option = plan('a', 'z', { ...request, via }).recommended;
      return [
        option.tripWon,
        option.tripMin,
        option.destinationLevelPct,
        ...stopsOf(option).map(stop => stop.stopStationId),
      ];
    };
    expect(totalsOf([{ at: km(60) }, { at: km(200) }])).toEqual(totalsOf([]));
  },
);

test('it charges on the way out for the way home', async () => {
  const plan = await plannerOn(road, { charge: [chargeStation('C', km(60))] });
  const request = { ...EV, levelPct: 60 };
  expect(plan('a', km(140), request).recommended.stopCount).toBe(0);
  const { recommended } = plan('a', 'a', {
    ...request,
    via: [{ at: km(140), stayMin: 20 * HOURS }],
  });
  expect(recommended).toMatchObject({
    section: 0,
    keepsReserve: true,
    canFinish: true,
  });
});

test('a site is used once in each section', async () => {
  const plan = await plannerOn(road, { charge: [chargeStation('C', km(120))] });
  const { recommended } = plan('a', 'a', {
    ...EV,
    levelPct: 55,
    via: [{ at: km(210) }],
  });
  expect(stopsOf(recommended)).toMatchObject([
    { stopStationId: 'C', section: 0, toStopKm: expect.closeTo(120, 1) },
    { stopStationId: 'C', section: 1, atKm: expect.closeTo(300, 1) },
  ]);
  expect(recommended.keepsReserve).toBe(true);
});

describe('a stay moves the clock', () => {
  const afterStay = (plan, stayMin, more) =>
    plan('a', km(200), {
      ...EV,
      levelPct: 60,
      via: [{ at: km(50), stayMin }],
      ...more,
    });

  test('for opening hours', async () => {
    const plan = await plannerOn(road, {
      charge: [
        chargeStation('day', km(100), { hoursText: '09:00~18:00' }),
        chargeStation('always', km(101), { operator: 'XX' }),
      ],
    });
    const stopAfter = hours =>
      afterStay(plan, hours * HOURS).recommended.stopStationId;
    expect([1, 8, 22].map(stopAfter)).toEqual(['day', 'always', 'day']);
  });

  test('for a tank’s reserve at night', async () => {
    const plan = await plannerOn(road, {
      fuel: [
        fuelStation('near', km(55), 1700),
        fuelStation('far', km(105), 1600),
      ],
    });
    const stopAfter = hours =>
      plan('a', km(200), { via: [{ at: km(50), stayMin: hours * HOURS }] })
        .recommended.stopStationId;
    expect([1, 11].map(stopAfter)).toEqual(['far', 'near']);
  });

  test('for tariffs', async () => {
    const plan = await plannerOn(road, {
      charge: [chargeStation('C', km(100))],
      rates: [rate('ME', 300), rate('ME', 350, { validFrom: '2026-09-03' })],
    });
    const priceAfter = hours =>
      afterStay(plan, hours * HOURS).recommended.unitPriceWon;
    expect([1, 20].map(priceAfter)).toEqual([300, 350]);
  });

  test('for congestion', async () => {
    const hourlyBusy = Array.from({ length: 24 }, (_, hour) =>
      hour >= 18 ? 80 : 5,
    );
    const plan = await plannerOn(road, {
      charge: [chargeStation('C', km(100), { hourlyBusy })],
    });
    const waitAfter = hours =>
      afterStay(plan, hours * HOURS).recommended.waitMin;
    expect(waitAfter(1)).toBeLessThan(2);
    expect(waitAfter(6)).toBeGreaterThan(30);
  });

  test('for tolls, which each section pays by itself', async () => {
    const plan = await plannerOn(dividedExpressway(), {});
    const request = {
      levelPct: 100,
      ...NO_TARGET,
      departAt: '2027-02-04T10:00:00+09:00',
    };
    const oneWayWon = plan('s', 'z', request).recommended.tollWon;
    const returnAfter = hours =>
      plan('s', 's', { ...request, via: [{ at: 'z', stayMin: hours * HOURS }] })
        .recommended.tollWon;
    // Two days on, it is the eve of 설날.
    expect([2, 48].map(returnAfter)).toEqual([2 * oneWayWon, oneWayWon]);
    expect(oneWayWon).toBeGreaterThan(9000);
  });
});

test.each([undefined, 80])(
  'with the target %s, a first stop after a stay needs only a working charger',
  async targetPct => {
    const replyAfter = async (stayMin, status) => {
      const plan = await plannerOn(road, {
        charge: [
          chargeStation('C', km(100), { chargers: [charger({ status })] }),
        ],
      });
      return plan('a', km(200), {
        ...EV,
        levelPct: 60,
        targetPct,
        via: [{ at: km(50), stayMin }],
      });
    };
    expect((await replyAfter(3 * HOURS, 'charging')).recommended).toMatchObject(
      { stopStationId: 'C', section: 1 },
    );
    expect((await replyAfter(0, 'charging')).reason).toBe('allBusy');
    expect((await replyAfter(3 * HOURS, 'maintenance')).options).toEqual([]);
  },
);

describe('a level to leave a via point with', () => {
  const outAndBack = async (stations, leavePct, request) =>
    (await plannerOn(road, stations))('a', 'a', {
      ...request,
      via: [{ at: km(150), stayMin: 20 * HOURS, leavePct }],
    }).recommended;

  test('fills a battery there at no cost, as a step in its levels', async () => {
    expect(await outAndBack({}, 100, { ...EV, levelPct: 70 })).toMatchObject({
      stopCount: 0,
      tripWon: 0,
      via: [{ arriveLevelPct: 20, leaveLevelPct: 100 }],
      levels: [70, 20, 100, 50].map(pct => ({ pct })),
    });
  });

  test('fills a tank', async () => {
    const { via } = await outAndBack({}, 60, { levelPct: 40, ...NO_TARGET });
    expect(via).toMatchObject([{ arriveLevelPct: 15, leaveLevelPct: 60 }]);
  });

  test('that reaches the target meets it there, so nothing is bought for its sake', async () => {
    const fuel = [fuelStation('F', km(100), 1600)];
    const stopsWith = async leavePct =>
      (await outAndBack({ fuel }, leavePct, { levelPct: 60 })).stopCount;
    expect([await stopsWith(80), await stopsWith(70)]).toEqual([0, 1]);
  });

  test('never lowers the level', async () => {
    const { via } = await outAndBack({}, 30, { levelPct: 90, ...NO_TARGET });
    expect(via).toMatchObject([{ arriveLevelPct: 65, leaveLevelPct: 65 }]);
  });

  test('leaves the way there to be bought, and no more', async () => {
    const charge = [chargeStation('C', km(60))];
    expect(
      await outAndBack({ charge }, 100, { ...EV, levelPct: 40 }),
    ).toMatchObject({
      stopCount: 1,
      buyAmount: 12,
      via: [{ arriveLevelPct: 10, leaveLevelPct: 100 }],
    });
  });

  test('that is too low for the way home is followed by a stop', async () => {
    const charge = [chargeStation('C', km(100))];
    expect(
      await outAndBack({ charge }, 40, { ...EV, levelPct: 70 }),
    ).toMatchObject({
      stopCount: 1,
      section: 1,
      arriveLevelPct: 23.3,
      destinationLevelPct: 10,
    });
  });

  test('is the battery’s for a plug-in hybrid, which spares its tank 50 km', async () => {
    const request = {
      vehicle: PLUG_IN_CAR,
      levelPct: 90,
      battery: { levelPct: 0 },
      ...NO_TARGET,
    };
    const [plain, charged] = await Promise.all(
      [undefined, 100].map(leavePct => outAndBack({}, leavePct, request)),
    );
    expect([plain, charged].map(option => option.destinationLevelPct)).toEqual([
      15, 27.5,
    ]);
    expect(charged.levels).toContainEqual(
      expect.objectContaining({ fuelPct: 52.5, batteryPct: 100 }),
    );
  });
});

test('past a gap, a via point has no level', async () => {
  const plan = await plannerOn(road, { charge: [chargeStation('C', km(10))] });
  const vehicle = { ...ELECTRIC_CAR, batteryKWh: 30 };
  const { recommended } = plan('a', 'z', {
    ...EV,
    vehicle,
    levelPct: 50,
    via: [{ at: km(50) }, { at: km(250) }],
  });
  expect(recommended).toMatchObject({
    canFinish: false,
    via: [
      { arriveLevelPct: expect.any(Number) },
      { arriveLevelPct: null, leaveLevelPct: null },
    ],
  });
});

describe('a via point that no road reaches is named', () => {
  const map = kmMap(
    { a: [0, 0], b: [10, 0], z: [20, 0], I: [10, -30], J: [15, -30] },
    { abz: 'primary', IJ: 'primary' },
  );

  test.each([
    ['noRoad', map.at('I')],
    ['viaOffRoad', moved(map.at('b'), 30_000)],
  ])('%s', async (reason, at) => {
    const plan = await plannerOn(map, {});
    expect(
      plan('a', 'z', { via: [{ at: 'b' }, { at, name: '우도' }] }),
    ).toMatchObject({
      options: [],
      reason,
      unreachableVia: { index: 1, name: '우도' },
      message: expect.stringContaining('via point 2 (우도)'),
    });
  });

  test('but not where it is the destination that none reaches', async () => {
    const plan = await plannerOn(map, {});
    const reply = plan('a', 'I', { via: [{ at: 'b' }] });
    expect([reply.reason, reply.unreachableVia]).toEqual(['noRoad', undefined]);
  });
});
