import { dividedExpressway, twoRoads } from './support/maps.js';
import {
  ELECTRIC_CAR,
  FUEL_CAR,
  fuelStation,
  plannerOn,
} from './support/scenario.js';

const NO_STOP = { levelPct: 90, targetPct: undefined };

const noteOf = ({ notes }, code) => notes.find(note => note.code === code);

describe('an expressway, and a national road that is shorter, free and slower', () => {
  const map = twoRoads();
  let plan;
  beforeAll(async () => {
    plan = await plannerOn(map, {});
  });

  test.each([
    ['cheapest', '국도 3호선'],
    ['balanced', '국도 3호선'],
    ['quickest', '경부고속도로'],
  ])('%s recommends %s, beside the expressway', (prefer, road) => {
    const { recommended, highway, suggested, sameOptions } = plan('s', 'z', {
      ...NO_STOP,
      prefer,
    });
    expect([recommended.roads, highway.roads]).toEqual([
      [road],
      ['경부고속도로'],
    ]);
    expect([suggested, sameOptions]).toEqual([
      'recommended',
      prefer === 'quickest',
    ]);
  });

  test('the two options show what the toll buys', () => {
    const { recommended, highway } = plan('s', 'z', NO_STOP);
    expect(recommended).toMatchObject({ tollWon: 0, expresswayKm: 0 });
    expect(highway.tollWon).toBeGreaterThan(5000);
    expect(highway.tripMin).toBeLessThan(recommended.tripMin);
    expect(highway.comparedWon - recommended.comparedWon).toBeGreaterThan(
      highway.tollWon,
    );
  });

  test('a shape point holds a navigation app to the national road, and the fastest road needs none', () => {
    const { recommended, highway } = plan('s', 'z', NO_STOP);
    expect(highway.shapePoints).toEqual([]);
    expect(recommended.shapePoints).toHaveLength(1);
    const [{ atKm, ...point }] = recommended.shapePoints;
    const through = plan('s', 'z', {
      ...NO_STOP,
      prefer: 'quickest',
      via: [{ at: point }],
    }).recommended;
    expect(through.totalKm).toBeCloseTo(recommended.totalKm, 1);
    expect(through.via[0].atKm).toBeCloseTo(atKm, 1);
  });

  test('a stop on the national road holds it there by itself', async () => {
    const fuelled = await plannerOn(map, {
      fuel: [fuelStation('M', map.at('M'), 1600)],
    });
    expect(fuelled('s', 'z').recommended).toMatchObject({
      stopStationId: 'M',
      shapePoints: [],
    });
  });

  test('a much cheaper stop on the expressway outweighs the thrifty road', async () => {
    const stopWith = async won => {
      const fuelled = await plannerOn(map, {
        fuel: [
          fuelStation('M', map.at('M'), 1900),
          fuelStation('N', map.at('N'), won, { isHighway: true }),
        ],
      });
      return fuelled('s', 'z').recommended.stopStationId;
    };
    expect([await stopWith(1850), await stopWith(1500)]).toEqual(['M', 'N']);
  });

  test('avoiding tolls is suggested even to a driver in a hurry, and highway-first stays', () => {
    const reply = plan('s', 'z', {
      ...NO_STOP,
      prefer: 'quickest',
      avoidTolls: true,
    });
    expect(reply).toMatchObject({
      avoidTolls: true,
      suggested: 'recommended',
      recommended: { tollWon: 0, roads: ['국도 3호선'] },
      highway: { roads: ['경부고속도로'] },
      notes: [],
    });
  });

  test('on a toll-free holiday, a frugal car takes the expressway', () => {
    const vehicle = { ...FUEL_CAR, kmPerL: 25 };
    const on = day =>
      plan('s', 'z', {
        ...NO_STOP,
        vehicle,
        departAt: `2027-02-${day}T10:00:00+09:00`,
      }).recommended;
    expect(on('10').roads).toEqual(['국도 3호선']);
    expect(on('07')).toMatchObject({ roads: ['경부고속도로'], tollWon: 0 });
  });

  test('each section of a trip lists its roads in order', () => {
    const { recommended } = plan('s', 's', {
      ...NO_STOP,
      via: [{ at: 'N' }, { at: 'M' }],
    });
    expect(recommended.roads).toEqual(['경부고속도로', '국도 3호선']);
  });
});

describe('where the expressway is the only road', () => {
  const map = dividedExpressway();
  let plan;
  beforeAll(async () => {
    plan = await plannerOn(map, {});
  });
  const leaving = (time, more) =>
    plan('s', 'z', { ...NO_STOP, departAt: `${time}:00+09:00`, ...more });

  test('a plan that avoids tolls says that it cannot', () => {
    const reply = plan('s', 'z', { ...NO_STOP, avoidTolls: true });
    expect(reply.recommended.tollWon).toBeGreaterThan(9000);
    expect(reply.notes).toMatchObject([
      { code: 'tollsUnavoidable', kinds: ['recommended'] },
    ]);
  });

  test('on roads of an older format it says to import them again', async () => {
    const graph = { ...map.graph, weightings: ['fastest', 'expressway'] };
    const outdated = await plannerOn({ ...map, graph }, {});
    expect(
      outdated('s', 'z', { ...NO_STOP, avoidTolls: true }).notes,
    ).toMatchObject([{ code: 'roadsOutdated', kinds: ['recommended'] }]);
  });

  test.each([
    ['2027-02-05T20:00', false],
    ['2027-02-05T23:00', true],
    ['2027-02-08T23:50', true],
    ['2027-02-09T00:10', false],
  ])(
    'leaving at %s, the toll is lifted for 설날 and the plan says so: %s',
    (time, isFree) => {
      const reply = leaving(time);
      expect([
        reply.recommended.tollWon === 0,
        Boolean(noteOf(reply, 'tollFreeHoliday')),
      ]).toEqual([isFree, isFree]);
    },
  );

  test('a date past the holiday table is said to be so', () => {
    expect(
      noteOf(leaving('2027-05-20T10:00'), 'holidaysUnknown'),
    ).toBeUndefined();
    expect(
      noteOf(leaving('2099-05-20T10:00'), 'holidaysUnknown'),
    ).toBeDefined();
  });

  test('an EV’s discount is said to need a Hi-Pass unit, but not when there is no toll', () => {
    const isSaid = (time, vehicle) =>
      Boolean(
        noteOf(
          leaving(time, vehicle && { vehicle, levelPct: 100 }),
          'hiPassAssumed',
        ),
      );
    expect(isSaid('2026-09-02T10:00', ELECTRIC_CAR)).toBe(true);
    expect(isSaid('2027-02-07T10:00', ELECTRIC_CAR)).toBe(false);
    expect(isSaid('2026-09-02T10:00')).toBe(false);
  });
});
