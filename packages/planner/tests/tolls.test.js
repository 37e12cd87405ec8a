import fc from 'fast-check';
import { matchTolls, SectionTolls, TollNetwork } from '#planner';
import {
  attachEnd,
  attachStop,
  createPlainQuery,
  createQuery,
  readGraph,
} from '#roads';
import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  FORMAT_1_FILE,
  format1Map,
} from '../../roads/tests/support/format1.js';
import { priceDrive } from './support/sectionTolls.js';

const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const WEDNESDAY = '2027-01-06T12:00+09:00';

/** A driver on an ASCII map. Every answer is checked against the plain search. */
function driverOn({ graph, at }, data) {
  const tolls = new TollNetwork(graph, data);
  const queries = [createQuery(graph), createPlainQuery(graph)];
  const price = (route, { time = WEDNESDAY, isHighway, ...trip } = {}) => {
    const spots = [...route].map((name, index) =>
      index > 0 && index < route.length - 1
        ? attachStop(graph, { ...at(name), isHighway })
        : attachEnd(graph, at(name)),
    );
    const [fast, plain] = queries.map(query =>
      priceDrive({ query, tolls }, spots, {
        ...trip,
        departAt: Date.parse(time),
      }),
    );
    expect(fast).toEqual(plain);
    return fast;
  };
  const drive = (route, trip) => {
    const { tollWon, extraWon } = price(route, trip);
    return route.length === 3 ? { won: tollWon, extra: extraWon } : tollWon;
  };
  const matches = () => matchTolls(graph, data).fares;
  return { price, drive, matches };
}

// 60 km eastward from a to f, and back from y to z. The street TU has an exit at b and an entrance at c.
const expressway = (tags, { nodes } = {}) =>
  asciiMap(
    `
      z                                                           y

    A a                  b c        g     d e                     f Z
                         sT
                          U`,
    {
      Aa: 'primary',
      abc: { highway: 'motorway', name: '달빛고속도로', ...tags },
      cgd: { highway: 'motorway', name: '별터널', ...tags },
      def: { highway: 'motorway', name: '달빛고속도로', ...tags },
      fZ: 'primary',
      yz: { highway: 'motorway', name: '달빛고속도로', ...tags },
      bsT: RAMP,
      Tc: RAMP,
      TU: 'secondary',
    },
    { cellMetres: 1000, nodes },
  );

describe('the closed system', () => {
  const { drive } = driverOn(expressway());

  test('charges the base fare and the distance, to the nearest 100 won', () => {
    expect(drive('AZ')).toBe(3600);
    expect(drive('AU')).toBe(1700);
  });

  test('charges the base fare again for a stop in town, less the stretch skipped', () => {
    expect(drive('AUZ')).toEqual({ won: 1700 + 2600, extra: 700 });
  });

  test('charges a car that turns round at the foot of the ramp too', () => {
    expect(drive('ATZ').extra).toBe(700);
  });

  test('adds nothing before the first gate, after the last or on the way', () => {
    expect([
      drive('AaZ'),
      drive('AfZ'),
      drive('AgZ', { isHighway: true }),
    ]).toEqual(Array(3).fill({ won: 3600, extra: 0 }));
  });

  test('prices several stops ride by ride', () => {
    expect(drive('AaUfZ')).toBe(4300);
  });

  test('charges a trip that starts and ends on the expressway for one ride', () => {
    expect(drive('ge')).toBe(1300);
  });

  test.each([
    ['Saturday noon', { time: '2027-01-09T12:00+09:00' }, 3800],
    ['a light car', { vehicle: { isLightCar: true } }, 1800],
    ['a light EV', { vehicle: { isLightCar: true, powertrain: 'EV' } }, 1800],
    ['a plug-in hybrid', { vehicle: { powertrain: 'PHEV' } }, 3600],
  ])('prices %s', (_, trip, won) => {
    expect(drive('AZ', trip)).toBe(won);
  });

  test.each([
    ['2024-12-31', 1800],
    ['2025-01-01', 2160],
    ['2026-12-31', 2520],
    ['2027-01-01', 2880],
    ['2028-01-03', 3600],
  ])('gives an EV the discount of %s', (date, won) => {
    expect(
      drive('AZ', {
        vehicle: { powertrain: 'EV' },
        time: `${date}T00:30+09:00`,
      }),
    ).toBe(won);
  });

  test.each([
    ['1', 2200],
    ['2', 3600],
    ['3', 4100],
  ])('prices %s lanes each way', (lanes, won) => {
    expect(driverOn(expressway({ lanes })).drive('AZ')).toBe(won);
  });

  test("takes the operator's rate from its date, and keeps it when a built-in rate changes", () => {
    const rates = [{ item: 'entryWon', value: 1000, validFrom: '2027-03-03' }];
    const { drive: dearer } = driverOn(expressway(), { rates });
    expect(
      ['2027-03-02', '2027-03-03', '2028-01-03'].map(date =>
        dearer('AZ', { time: `${date}T12:00+09:00` }),
      ),
    ).toEqual([3600, 3700, 3700]);
  });

  test('goes by road class in a graph of format 1', async () => {
    const graph = await readGraph(FORMAT_1_FILE);
    const { drive: old } = driverOn({ ...format1Map(), graph });
    expect(old('AZ')).toBe(2700);
    expect(old('AUZ')).toEqual({ won: 3400, extra: 700 });
  });
});

const inKorea = time => ({ time: `${time}+09:00` });

describe('the surcharge', () => {
  // From A, the entrance is 2 minutes away, the exit 40 minutes and Z 43.
  const { drive } = driverOn(expressway());

  test.each([
    ['Sunday, out before 07:00', '2027-01-10T06:15', 3600],
    ['Sunday, in before 07:00 and out after', '2027-01-10T06:25', 3800],
    ['Sunday, out before 21:00 and home after', '2027-01-10T20:18', 3800],
    ['Sunday, in before 21:00 and out after', '2027-01-10T20:25', 3600],
    ["Children's Day, a Wednesday", '2027-05-05T12:00', 3800],
    ['the substitute holiday after 설날', '2027-02-09T12:00', 3800],
  ])('goes by the time at the exit: %s', (_, time, won) => {
    expect(drive('AZ', inKorea(time))).toBe(won);
  });

  test('holds or not for each ride, and counts the time spent at a rest area', () => {
    expect(drive('AUZ', inKorea('2027-01-10T06:30')).won).toBe(1700 + 2700);
    expect(
      drive('AgZ', {
        ...inKorea('2027-01-10T06:00'),
        isHighway: true,
        stopMin: 30,
      }),
    ).toEqual({ won: 3800, extra: 0 });
  });

  test('is not moved by a long drive on streets after the exit', () => {
    const farTown = asciiMap(
      `A a${' '.repeat(59)}b${' '.repeat(99)}Z`,
      { Aa: 'primary', ab: 'motorway', bZ: 'primary' },
      { cellMetres: 1000 },
    );
    expect(driverOn(farTown).drive('AZ', inKorea('2027-01-10T20:15'))).toBe(
      3800,
    );
  });
});

test.each([
  ['half a step, down', 950, WEDNESDAY, 900 + 900],
  ['more than half, up', 951, WEDNESDAY, 1000 + 1000],
  ['a surcharge of 50 won, down', 1000, '2027-01-09T12:00+09:00', 1000 + 1000],
  ['a surcharge of 55 won, up', 1100, '2027-01-09T12:00+09:00', 1200 + 1200],
])('each settlement is rounded by itself: %s', (_, entryWon, time, won) => {
  const rates = Object.entries({ entryWon, wonPerKm: 0 }).map(
    ([item, value]) => ({ item, value, validFrom: '2027-01-01' }),
  );
  expect(driverOn(expressway(), { rates }).drive('AUZ', { time }).won).toBe(
    won,
  );
});

describe('설날 and 추석', () => {
  const SEOLLAL = inKorea('2027-02-07T12:00');
  const { drive, price } = driverOn(expressway());

  test.each([
    ['out before the eve', '2027-02-05T23:15', 3600],
    ['in before the eve, and out on it', '2027-02-05T23:30', 0],
    ['on the day', '2027-02-07T12:00', 0],
    ['in on the day after, and out the next', '2027-02-08T23:55', 0],
    ['off on the day after, and in the next', '2027-02-08T23:59', 3600],
    ['on 추석', '2027-09-15T12:00', 0],
  ])(
    'free a car that is on the expressway in their days: %s',
    (_, time, won) => {
      expect(drive('AZ', inKorea(time))).toBe(won);
    },
  );

  test('leave no stop an extra toll, unless it enters again once they are over', () => {
    expect(drive('AUZ', SEOLLAL)).toEqual({ won: 0, extra: 0 });
    expect(drive('AUZ', inKorea('2027-02-08T23:50'))).toEqual({
      won: 2600,
      extra: 2600,
    });
  });

  test('show no toll so far at a rest area before the eve, if the ride ends free', () => {
    expect(
      price('AgZ', {
        ...inKorea('2027-02-05T23:00'),
        isHighway: true,
        stopMin: 30,
      }),
    ).toMatchObject({ tollWon: 0, runningWon: [0, 0] });
  });

  test("free private expressways and open gates too, but not a city's own toll road", () => {
    const map = expressway();
    const gates = [{ name: '별', ...map.at('g') }];
    const fares = place => [{ road: '달빛고속도로', place, won: 6900 }];
    const open = [
      { name: '달빛선', road: '달빛고속도로', system: 'open', gates: '별' },
    ];
    for (const data of [
      { fares: fares('') },
      { gates, fares: fares('별') },
      { gates, sections: open },
      { sections: open },
    ]) {
      const { drive: tolled } = driverOn(map, data);
      expect(tolled('AZ')).toBeGreaterThan(0);
      expect(tolled('AZ', SEOLLAL)).toBe(0);
    }
    const cityRoad = driverOn(expressway({ name: '달빛순환로' }), {
      gates,
      fares: [{ road: '달빛순환로', place: '별', won: 1900 }],
    });
    expect(
      cityRoad.drive('AZ', { ...SEOLLAL, vehicle: { powertrain: 'EV' } }),
    ).toBe(1900);
  });
});

test('the toll so far grows from stop to stop, up to the whole', () => {
  const { price } = driverOn(expressway());
  expect(price('AaUfZ').runningWon).toEqual([0, 1700, 4300, 4300]);
  expect(price('AUZ').runningWon).toEqual([1700, 4300]);
  expect(price('AgZ', { isHighway: true }).runningWon).toEqual([2200, 3600]);
});

test('only a discount for being electric needs a Hi-Pass unit', () => {
  const tolls = new TollNetwork(expressway().graph);
  const needsHiPass = (vehicle, time = WEDNESDAY) =>
    new SectionTolls({ tolls }, { vehicle, departAt: Date.parse(time) })
      .needsHiPass;
  expect(needsHiPass({ powertrain: 'EV' })).toBe(true);
  expect(needsHiPass({ powertrain: 'EV', isLightCar: true })).toBe(false);
  expect(needsHiPass({ powertrain: 'EV' }, '2028-01-03')).toBe(false);
  expect(needsHiPass({ powertrain: 'PHEV' })).toBe(false);
});

test('a rest area whose road is mapped as a street is still part of the ride', () => {
  const { drive } = driverOn(
    asciiMap(
      `
      A a                    b     c                    d Z
                              pRSq`,
      {
        Aa: 'primary',
        abcd: 'motorway',
        dZ: 'primary',
        bp: RAMP,
        pRSq: { highway: 'tertiary', oneway: 'yes' },
        qc: RAMP,
      },
      { cellMetres: 100 },
    ),
  );
  expect(drive('ARZ')).toEqual({ won: 2000, extra: 900 });
  expect(drive('ARZ', { staysOnHighway: true })).toEqual({
    won: 1100,
    extra: 0,
  });
});

describe("the map's own tags", () => {
  const BOOTH = { barrier: 'toll_booth' };
  const tunnel = (tags, nodes, data) =>
    driverOn(
      asciiMap(
        'A a b c d Z',
        {
          Aab: 'primary',
          bcd: { highway: 'primary', name: '달빛터널', ...tags },
          dZ: 'primary',
        },
        { cellMetres: 1000, nodes },
      ),
      data,
    ).drive;
  const bothWays = drive => [drive('AZ'), drive('ZA')];

  test.each([
    [{ 'toll:forward': 'yes' }, [1100, 0]],
    [{ 'toll:backward': 'yes' }, [0, 1100]],
    [{ toll: 'yes', 'toll:forward': 'no' }, [0, 1100]],
  ])('%j charge one direction', (tags, won) => {
    expect(bothWays(tunnel(tags))).toEqual(won);
  });

  test('spare the free direction a known fare too', () => {
    const fares = [{ road: '달빛터널', place: '', won: 2000 }];
    expect(bothWays(tunnel({ 'toll:forward': 'yes' }, {}, { fares }))).toEqual([
      2000, 0,
    ]);
  });

  test("make a booth on an untagged road cost a gate's fare, until its own is known", () => {
    expect(bothWays(tunnel({}, { c: BOOTH }))).toEqual([900, 900]);
    expect(bothWays(tunnel({}, { b: BOOTH }))).toEqual([900, 900]);
    expect(tunnel({}, { c: BOOTH })('Aa')).toBe(0);
    const fares = [{ road: '달빛터널', place: '', won: 2000 }];
    expect(tunnel({}, { c: BOOTH }, { fares })('AZ')).toBe(2000);
  });

  test("add nothing for a booth on a free road, a car park's or a tolled road's own", () => {
    expect(tunnel({ toll: 'no' }, { c: BOOTH })('AZ')).toBe(0);
    expect(tunnel({ highway: 'service' }, { c: BOOTH })('AZ')).toBe(0);
    expect(tunnel({ toll: 'yes' }, { b: BOOTH })('AZ')).toBe(1100);
    expect(
      driverOn(expressway({}, { nodes: { a: BOOTH, f: BOOTH } })).drive('AZ'),
    ).toBe(3600);
  });
});

test('a rest area and a junction are part of one ride, even where a lane touches their roads', () => {
  const { drive } = driverOn(
    asciiMap(
      `
      A a      b     c            d
                pRq                j L
                                   k




                                   m
                                   Z`,
      {
        Aa: 'primary',
        abcd: 'motorway',
        bp: RAMP,
        pRq: { highway: 'service', oneway: 'yes' },
        qc: RAMP,
        djk: RAMP,
        jL: 'residential',
        km: 'motorway',
        mZ: 'primary',
      },
      { cellMetres: 200 },
    ),
  );
  expect(drive('AZ')).toBe(1200);
  expect(drive('ARZ', { isHighway: true })).toEqual({ won: 1200, extra: 0 });
});

describe('the open system', () => {
  const sections = [
    { name: '달빛선', road: '달빛고속도로', system: 'open', gates: '별' },
  ];
  const map = expressway();
  const beside = (name, point) => ({
    name,
    lat: map.at(point).lat + 0.0007,
    lng: map.at(point).lng,
  });

  test('is estimated by distance until its gates are known, and re-entry is free', () => {
    const { drive } = driverOn(map, { sections });
    expect(drive('AZ')).toBe(2700);
    expect(drive('AUZ').extra).toBe(0);
  });

  test('charges nothing for a stretch too short to be worth a gate', () => {
    const short = asciiMap(
      'A b   c Z',
      {
        Ab: 'primary',
        bc: { highway: 'motorway', name: '달빛고속도로' },
        cZ: 'primary',
      },
      { cellMetres: 1000 },
    );
    expect(driverOn(short).drive('AZ')).toBe(1100);
    expect(driverOn(short, { sections }).drive('AZ')).toBe(0);
  });

  test('charges only at the main-line gates that it names', () => {
    const gates = [beside('별(개)', 'g'), beside('나들목', 'b')];
    const { drive } = driverOn(map, { sections, gates });
    expect(['AZ', 'AU', 'UZ', 'dZ'].map(route => drive(route))).toEqual([
      900, 0, 900, 0,
    ]);
    expect(drive('AUZ')).toEqual({ won: 900, extra: 0 });
  });

  test("charges at the map's booths, on a ramp too, and once where a listed gate is the same", () => {
    const booth = { barrier: 'toll_booth' };
    const { drive } = driverOn(
      expressway({}, { nodes: { d: booth, s: booth } }),
      {
        sections,
        gates: [beside('별', 'd')],
      },
    );
    expect([drive('AZ'), drive('Ab'), drive('AU')]).toEqual([900, 0, 900]);
  });

  test('ends a closed ride at its bounds', () => {
    const west = map.at('c').lng;
    const { drive } = driverOn(map, { sections: [{ ...sections[0], west }] });
    // 21 km closed, and 39 km open.
    expect(drive('AZ')).toBe(1800 + 1700);
  });
});

describe('a free road', () => {
  test.each([
    ['tagged as free', { toll: 'no' }],
    ["a city's own", { name: '달빛대로' }],
  ])('that is %s costs nothing', (_, tags) => {
    expect(driverOn(expressway(tags)).drive('AUZ')).toEqual({
      won: 0,
      extra: 0,
    });
  });

  test('may be marked by a section, unless the map says that it is tolled', () => {
    const sections = [{ name: '무료', road: '7', system: 'free' }];
    expect(
      [{}, { toll: 'yes' }].map(tags =>
        driverOn(expressway({ ref: '7;9', ...tags }), { sections }).drive('AZ'),
      ),
    ).toEqual([0, 3600]);
  });
});

describe('a private road', () => {
  const fare = (road, place, won, validFrom) => ({
    road,
    place,
    won,
    validFrom,
  });

  test('has its own fare, tunnels included, with the discounts but no weekend surcharge', () => {
    const { drive } = driverOn(expressway(), {
      fares: [fare('달빛 고속도로', '가JC-나JC', 6900)],
    });
    expect(drive('AZ')).toBe(6900);
    expect(drive('AU')).toBe(900 + 1900);
    expect(drive('AZ', { time: '2027-01-09T12:00+09:00' })).toBe(6900);
    expect(drive('AZ', { vehicle: { isLightCar: true } })).toBe(3450);
  });

  test('has the fare of its date, and the public rate before it', () => {
    const fares = [
      fare('달빛고속도로', '', 5000, '2027-02-01'),
      fare('달빛고속도로', '', 6900, '2027-01-05'),
    ];
    const { drive } = driverOn(expressway(), { fares });
    expect(
      ['2027-01-04', '2027-01-05', '2027-02-01'].map(date =>
        drive('AZ', { time: `${date}T12:00+09:00` }),
      ),
    ).toEqual([3600, 6900, 5000]);
  });

  test('may charge at a gate instead', () => {
    const map = expressway();
    const { drive } = driverOn(map, {
      gates: [{ name: '별요금소', ...map.at('g') }],
      fares: [fare('달빛고속도로', '별', 3200)],
    });
    expect([drive('AZ'), drive('AU')]).toEqual([3200, 0]);
  });

  test("leaves the road beyond its gate's section at the public rate", () => {
    const map = expressway();
    const { drive } = driverOn(map, {
      sections: [{ name: '동쪽', road: '달빛고속도로', west: map.at('c').lng }],
      gates: [{ name: '별', ...map.at('g') }],
      fares: [fare('달빛고속도로', '별', 3200)],
    });
    expect([drive('AZ'), drive('AU')]).toEqual([1800 + 3200, 1700]);
  });

  const bridge = tags =>
    asciiMap(
      `
      A a b c d Z                                                  x y
          T`,
      {
        Aab: 'primary',
        bcd: { highway: 'primary', name: '달빛대교', ...tags },
        dZ: 'primary',
        bT: 'primary',
        xy: { highway: 'primary', name: tags?.namesake },
      },
      { cellMetres: 1000 },
    );

  test('that is no expressway charges each crossing, and gives an EV no discount', () => {
    const { drive } = driverOn(bridge(), {
      fares: [fare('달빛대교', '', 2500)],
    });
    expect(['AZ', 'ZA', 'AT'].map(route => drive(route))).toEqual([
      2500, 2500, 0,
    ]);
    expect(drive('AZT')).toEqual({ won: 5000, extra: 5000 });
    expect(drive('AZ', { vehicle: { powertrain: 'EV' } })).toBe(2500);
  });

  test('that is tagged as tolled, with no known fare, has the public rate', () => {
    expect(driverOn(bridge({ toll: 'yes' })).drive('AZ')).toBe(1100);
  });

  test('that fits no road says why, and charges nobody', () => {
    const map = bridge({ namesake: '달빛대교' });
    const { drive, matches } = driverOn(map, {
      gates: [{ name: '먼', ...map.at('T') }],
      fares: [
        fare('없는길', '', 1000),
        fare('달빛대교', '', 1000),
        fare('달빛대교', '없는', 1000),
        fare('달빛대교', '먼', 1000),
      ],
    });
    expect(matches().map(({ problem }) => problem)).toEqual([
      'noRoad',
      'severalRoads',
      'noGate',
      'gateOffRoad',
    ]);
    expect(drive('AZ')).toBe(0);
  });

  test('is not given the fare of a much shorter part of it', () => {
    const { drive, matches } = driverOn(expressway(), {
      fares: [fare('달빛고속도로', '가-나', 1000)],
    });
    expect(matches()).toEqual([{ problem: 'roadTooLong' }]);
    expect(drive('AZ')).toBe(3600);
  });
});

test('on any grid of roads, shortcuts sum to what the plain search drives', () => {
  const NAMES = 'abcdefghijklmnopqrstuvwxy';
  // Uneven gaps and speeds, so that no two routes tie.
  const drawing = [0, 3, 10, 14, 23]
    .map((top, row, tops) => {
      const line = [0, 5, 2, 8, 3].map(
        (gap, column) => ' '.repeat(gap) + NAMES[5 * row + column],
      );
      return '\n'.repeat(top - (tops[row - 1] ?? 0)) + line.join('');
    })
    .join('');
  const pairs = [...NAMES].flatMap((name, at) => [
    ...(at % 5 < 4 ? [name + NAMES[at + 1]] : []),
    ...(at < 20 ? [name + NAMES[at + 5]] : []),
  ]);
  const road = fc.constantFrom(
    { highway: 'motorway', oneway: 'no' },
    { highway: 'motorway', oneway: 'no', toll: 'no' },
    { highway: 'motorway_link' },
    { highway: 'primary' },
    { highway: 'primary' },
    { highway: 'primary', toll: 'yes' },
    { highway: 'primary', 'toll:forward': 'yes' },
    { highway: 'primary', name: '달빛대교' },
  );
  const route = fc.stringMatching(/^[a-y]{3}$/);
  fc.assert(
    fc.property(
      fc.array(road, { minLength: pairs.length, maxLength: pairs.length }),
      fc.array(route, { minLength: 8, maxLength: 8 }),
      (roads, routes) => {
        const ways = Object.fromEntries(
          pairs.map((pair, at) => [
            pair,
            { ...roads[at], maxspeed: `${30 + 0.61 * at}` },
          ]),
        );
        const { price } = driverOn(
          asciiMap(drawing, ways, { cellMetres: 700 }),
          {
            fares: [{ road: '달빛대교', place: '', won: 1500 }],
          },
        );
        for (const each of routes) {
          const { tollWon, extraWon, runningWon } = price(each);
          expect(extraWon).toBeGreaterThanOrEqual(0);
          expect(extraWon).toBeLessThanOrEqual(tollWon);
          expect(runningWon[0]).toBeLessThanOrEqual(tollWon);
        }
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});
