import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  fuelStation,
  moved,
  plannerOn,
  RAMP,
  REST_AREA_ROAD,
  straightRoad,
} from './support/scenario.js';

const KM_CELLS = { cellMetres: 1000 };
const HIGHWAY = { isHighway: true };

test('a cheaper station wins only when the purchase is large enough to pay for its detour', async () => {
  const map = asciiMap(
    `
    s
    A
    j  B
    d`,
    { sAjd: 'primary', jB: 'primary' },
    KM_CELLS,
  );
  const plan = await plannerOn(map, {
    fuel: [
      fuelStation('A', map.at('A'), 1700),
      fuelStation('B', map.at('B'), 1670),
    ],
  });
  const vehicle = {
    powertrain: 'ICE',
    fuelType: 'gasoline',
    tankL: 100,
    kmPerL: 12,
  };
  const costs = option =>
    option.cheapest.map(stop => [stop.stopStationId, stop.costWon]);

  const small = plan('s', 'd', { vehicle, targetPct: 30 }).recommended;
  expect(small).toMatchObject({
    stopStationId: 'A',
    amount: 10,
    detourKm: 0,
    savingWon: 268,
    medianCostWon: 17_268,
  });
  expect(costs(small)).toEqual([
    ['A', 17_000],
    ['B', 17_535],
  ]);
  expect(small.lowerPriceLost).toMatchObject({
    stopStationId: 'B',
    unitPriceWon: 1670,
    reason: 'detour',
  });

  const large = plan('s', 'd', { vehicle, targetPct: 70 }).recommended;
  expect(large).toMatchObject({
    stopStationId: 'B',
    purchaseWon: 83_500,
    detourWon: 835,
    lowerPriceLost: null,
  });
  expect(costs(large)).toEqual([
    ['B', 84_335],
    ['A', 85_000],
  ]);
  expect(large.alternatives).toMatchObject([
    { stopStationId: 'A', tags: ['quickest', 'bestValue'] },
  ]);
});

describe('twin rest areas', () => {
  // Eastbound is the lower line. The carriageways are joined by ramps 10 km to either side.
  const side = ' '.repeat(47);
  const map = asciiMap(
    `
    ${side}      W
    m  l${side}k   j${side}i  h
    a  b${side}c   d${side}e  f
    ${side}      E`,
    {
      abcdef: 'motorway',
      hijklm: 'motorway',
      cEd: REST_AREA_ROAD,
      jWk: REST_AREA_ROAD,
      ei: RAMP,
      lb: RAMP,
    },
    { cellMetres: 100 },
  );
  const twins = (east, west) =>
    plannerOn(map, {
      fuel: [
        fuelStation('E', map.at('E'), east, HIGHWAY),
        fuelStation('W', map.at('W'), west, HIGHWAY),
      ],
    });

  test('the near one wins though the far one is 30 won cheaper, and the reverse trip swaps them', async () => {
    const eastward = (await twins(1700, 1670))('a', 'f');
    const westward = (await twins(1670, 1700))('h', 'm');
    for (const [plan, near, far] of [
      [eastward, 'E', 'W'],
      [westward, 'W', 'E'],
    ]) {
      expect(plan.options).toMatchObject(
        Array(2).fill({
          stopStationId: near,
          staysOnHighway: true,
          leavesHighway: false,
        }),
      );
      expect(plan.recommended.detourKm).toBeLessThan(0.1);
      expect(plan.recommended.lowerPriceLost).toMatchObject({
        stopStationId: far,
        reason: 'detour',
      });
      expect(plan.recommended.lowerPriceLost.detourKm).toBeCloseTo(20, -0.5);
    }
  });

  test('the far one is not on the own carriageway, though ramps alone lead to it', async () => {
    const { recommended, highway } = (await twins(1700, 1500))('a', 'f');
    expect(recommended).toMatchObject({
      stopStationId: 'W',
      staysOnHighway: false,
    });
    expect(highway).toMatchObject({
      stopStationId: 'E',
      lowerPriceLost: { reason: 'leavesHighway' },
    });
    expect(highway.alternatives).toMatchObject([
      { stopStationId: 'W', tags: ['cheapest', 'bestValue', 'restArea'] },
    ]);
  });

  test('a start between the carriageways follows its heading, with no opening U-turn', async () => {
    const plan = await twins(1700, 1700);
    const between = moved(map.at('c'), 50, -1000);
    const eastward = plan({ ...between, heading: 90 }, 'f').recommended;
    const westward = plan({ ...between, heading: 270 }, 'f').recommended;
    expect(eastward.toStopKm).toBeCloseTo(1.2, 1);
    expect(westward.stopStationId).toBe('E');
    // West for 3.8 km to the ramp, across, and back.
    expect(westward.directKm - eastward.directKm).toBeCloseTo(7.7, 1);
  });
});

describe('a station 200 m from the expressway, with the exit 6 km on', () => {
  const gap = ' '.repeat(29);
  const map = asciiMap(
    `
    a     x${gap}b c     d
          S${gap} t`,
    { axbcd: 'motorway', bt: RAMP, tc: RAMP, tS: 'tertiary' },
    { cellMetres: 200 },
  );

  test('the detour is the drive, and highway-first says that it leaves the expressway', async () => {
    const { highway, sameOptions } = (
      await plannerOn(map, { fuel: [fuelStation('S', map.at('S'), 1600)] })
    )('a', 'd');
    expect(highway.detourKm).toBeCloseTo(12.57, 1);
    expect(highway).toMatchObject({
      staysOnHighway: false,
      leavesHighway: true,
    });
    expect(highway.totalKm).toBeCloseTo(highway.directKm + highway.detourKm, 2);
    expect(sameOptions).toBe(true);
  });

  test('added minutes are routed time less routed time, half of it expressway and half town', async () => {
    const { recommended } = (
      await plannerOn(map, { fuel: [fuelStation('S', map.at('S'), 1600)] })
    )('a', 'd');
    // 12.4 km of town road at 35 km/h and 0.57 km of ramps at 50, for 0.4 km of expressway at 95, and half a minute of turns.
    expect(recommended.addedMin).toBeCloseTo(
      60 * (12.4 / 35 + 0.566 / 50 - 0.4 / 95) + 0.5,
      0.5,
    );
    expect(recommended.totalMin - recommended.directMin).toBeCloseTo(
      recommended.addedMin,
      0.5,
    );
    expect(recommended.expresswayKm).toBeCloseTo(recommended.totalKm - 12.4, 1);
  });
});

test.each([{ tunnel: 'yes' }, { bridge: 'yes' }])(
  'a station 10 m from %o and 40 m from a street attaches to the street',
  async tags => {
    const map = asciiMap(
      `
    a  b                    c  d
                  S



       e                    f`,
      {
        ab: 'primary',
        bc: { highway: 'primary', ...tags },
        cd: 'primary',
        befc: 'residential',
      },
      { cellMetres: 10 },
    );
    const { recommended } = (
      await plannerOn(map, { fuel: [fuelStation('S', map.at('S'), 1600)] })
    )('a', 'd');
    expect(recommended.detourKm).toBeCloseTo(0.1, 2);
  },
);

describe('a rest area with a farm lane behind it', () => {
  const drawing = `
    a         b   c         d  e
               r s

               f g          h  T`;
  const ways = {
    abcde: 'motorway',
    brsc: REST_AREA_ROAD,
    fghT: 'unclassified',
    dh: RAMP,
  };

  test('its station attaches to its own carriageway, though the lane is nearer', async () => {
    const map = asciiMap(drawing, ways, { cellMetres: 50 });
    const station = fuelStation(
      'R',
      moved(map.at('r'), -70, 50),
      1600,
      HIGHWAY,
    );
    const { highway } = (await plannerOn(map, { fuel: [station] }))('a', 'e');
    expect(highway).toMatchObject({ stopStationId: 'R', staysOnHighway: true });
    expect(highway.detourKm).toBeLessThan(0.1);
  });

  test('its staff gate is never a way off the expressway or onto it', async () => {
    const map = asciiMap(
      drawing,
      { ...ways, sg: 'service' },
      { cellMetres: 50 },
    );
    const plan = await plannerOn(map, {
      fuel: [fuelStation('F', map.at('f'), 1600)],
    });
    // By the exit at d and back along the lane; through the gate it would be 0.9 km.
    expect(plan('a', 'T').recommended.toStopKm).toBeCloseTo(2, 1);
    expect(plan('f', 'e').reason).toBe('noRoad');
  });
});

describe('on one long edge', () => {
  const road = straightRoad(40);
  const planner = () =>
    plannerOn(road, { fuel: [fuelStation('S', road.km(12), 1600)] });

  test.each([
    ['ahead', 10, 30, { directKm: 20, toStopKm: 2, detourKm: 0, totalKm: 20 }],
    [
      'ahead, the other way',
      30,
      10,
      { directKm: 20, toStopKm: 18, detourKm: 0, totalKm: 20 },
    ],
    [
      'behind the start',
      15,
      30,
      { directKm: 15, toStopKm: 3, detourKm: 6, totalKm: 21 },
    ],
    [
      'past the destination',
      2,
      10,
      { directKm: 8, toStopKm: 10, detourKm: 4, totalKm: 12 },
    ],
    [
      'from a start that is the destination',
      10,
      10,
      { directKm: 0, toStopKm: 2, detourKm: 4, totalKm: 4 },
    ],
  ])('a stop %s has the right figures', async (_name, from, to, figures) => {
    const { options } = (await planner())(road.km(from), road.km(to));
    expect(options).toMatchObject([figures, figures]);
    expect(options[0].addedMin).toBeCloseTo((60 * figures.detourKm) / 50, 1);
  });
});

describe('highway-first', () => {
  const beside = (lengthCells, rows) =>
    asciiMap(
      `
      s S${' '.repeat(lengthCells - 3)}d${'\n'.repeat(rows)}      a  ${' '.repeat(lengthCells - 3)}b`,
      { sSd: 'trunk', sa: RAMP, ab: 'motorway', bd: RAMP },
      { cellMetres: 250 },
    );
  const planOn = async map =>
    (await plannerOn(map, { fuel: [fuelStation('S', map.at('S'), 1600)] }))(
      's',
      'd',
    );

  test('does not loop out on a 3 km town trip, and the options are marked the same', async () => {
    const plan = await planOn(beside(12, 4));
    expect(plan).toMatchObject({
      sameOptions: true,
      notes: [{ code: 'highwayTooSlow' }],
    });
    expect(plan.highway).toMatchObject({
      directKm: 3,
      expresswayKm: 0,
      leavesHighway: false,
    });
  });

  test('has its own direct route where the expressway takes only a little longer', async () => {
    const { recommended, highway, notes } = await planOn(beside(80, 12));
    expect(recommended.directKm).toBeCloseTo(20, 1);
    expect(highway.directKm).toBeCloseTo(26, 1);
    expect(highway.directMin / recommended.directMin).toBeCloseTo(1.16, 1);
    expect(notes).toEqual([]);
  });

  test('is left out, with its reason, when its own route has no station', async () => {
    const map = asciiMap(
      `
      s${' '.repeat(29)}S${' '.repeat(29)}d${'\n'.repeat(8)}      a${' '.repeat(59)}b`,
      { sSd: 'trunk', sa: RAMP, ab: 'motorway', bd: RAMP },
      KM_CELLS,
    );
    const plan = await planOn(map);
    expect(plan.options.map(option => option.kind)).toEqual(['recommended']);
    expect(plan).toMatchObject({
      omitted: [{ kind: 'highway', reason: 'noStations' }],
      sameOptions: false,
    });
    expect(plan.message).toBeUndefined();
  });
});

describe('a turn restriction on the short way to a station', () => {
  const detourOn = async (drawing, ways, restrictions) => {
    const map = asciiMap(drawing, ways, { restrictions });
    const plan = await plannerOn(map, {
      fuel: [fuelStation('S', map.at('S'), 1600)],
    });
    return plan('s', 'd').recommended.detourKm;
  };
  const ONE_WAY = { highway: 'primary', oneway: 'yes' };

  test('no left turn: the detour goes round the block', async () => {
    const drawing = `
          e    f
          S
      s   j    k   d`;
    const ways = {
      sj: ONE_WAY,
      jk: ONE_WAY,
      kd: ONE_WAY,
      jSe: 'primary',
      efk: 'primary',
    };
    expect(await detourOn(drawing, ways, [])).toBeCloseTo(0.2, 2);
    expect(
      await detourOn(drawing, ways, [
        { from: 'sj', via: 'j', to: 'jSe', restriction: 'no_left_turn' },
      ]),
    ).toBeCloseTo(1.4, 2);
  });

  test('no U-turn: the detour goes on to the next gap in the median', async () => {
    const drawing = `
      w  S  m         n
      s     j         k   d`;
    const ways = {
      sj: ONE_WAY,
      jkd: ONE_WAY,
      nm: ONE_WAY,
      mSw: ONE_WAY,
      jm: ONE_WAY,
      kn: ONE_WAY,
      ws: ONE_WAY,
    };
    expect(await detourOn(drawing, ways, [])).toBeCloseTo(1.4, 2);
    expect(
      await detourOn(drawing, ways, [
        { from: 'sj', via: ['jm'], to: 'mSw', restriction: 'no_u_turn' },
      ]),
    ).toBeCloseTo(3.4, 2);
  });
});

describe('with no road', () => {
  const map = asciiMap(
    'a  b                    c  d',
    { ab: 'primary', cd: 'primary' },
    KM_CELLS,
  );

  test.each([
    ['noRoad', 'a', 'd', 'No road joins the start and the destination'],
    [
      'originOffRoad',
      moved(map.at('a'), 6000),
      'b',
      'The start is too far from any road',
    ],
    [
      'destinationOffRoad',
      'a',
      moved(map.at('b'), 6000),
      'The destination is too far from any road',
    ],
  ])('%s has its own message', async (reason, from, to, message) => {
    const plan = await plannerOn(map, {
      fuel: [fuelStation('S', map.at('b'), 1600)],
    });
    expect(plan(from, to)).toMatchObject({
      options: [],
      reason,
      message,
      nearest: [{ id: 'S' }],
    });
  });
});
