import fc from 'fast-check';
import { matchTolls, TollNetwork, TripTolls } from '#planner';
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

const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const WEDNESDAY = '2027-01-06T12:00+09:00';

/** A driver on an ASCII map. Every answer is checked against the plain search, and `through` against `along`. */
function driverOn({ graph, at }, data) {
  const tolls = new TollNetwork(graph, data);
  const queries = [createQuery(graph), createPlainQuery(graph)];
  const drive = (route, { vehicle = {}, time = WEDNESDAY, isHighway } = {}) => {
    const spots = [...route].map((name, index) =>
      index > 0 && index < route.length - 1
        ? attachStop(graph, { ...at(name), isHighway })
        : attachEnd(graph, at(name)),
    );
    const [fast, plain] = queries.map(query => {
      const trip = new TripTolls(
        { query, tolls },
        {
          vehicle,
          departAt: Date.parse(time),
          originSpot: spots[0],
          destinationSpot: spots.at(-1),
        },
      );
      const won = trip.along('fastest', spots);
      if (spots.length !== 3) return won;
      const { tollWon, extraTollWon } = trip.through('fastest', [spots[1]]);
      expect(tollWon[0]).toBe(won);
      return { won, extra: extraTollWon[0] };
    });
    expect(fast).toEqual(plain);
    return fast;
  };
  const matches = () => matchTolls(graph, data).fares;
  return { drive, matches };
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

  test('has no toll where no road leads', () => {
    expect(drive('ZA')).toBe(0);
  });

  test.each([
    ['Saturday noon', { time: '2027-01-09T12:00+09:00' }, 3800],
    ['Sunday 06:59', { time: '2027-01-10T06:59+09:00' }, 3600],
    ['Sunday 21:00', { time: '2027-01-10T21:00+09:00' }, 3600],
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
    const rates = [{ item: 'entryWon', value: 1000, validFrom: '2027-03-02' }];
    const { drive: dearer } = driverOn(expressway(), { rates });
    expect(
      ['2027-03-01', '2027-03-02', '2028-01-03'].map(date =>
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
        const { drive } = driverOn(
          asciiMap(drawing, ways, { cellMetres: 700 }),
          {
            fares: [{ road: '달빛대교', place: '', won: 1500 }],
          },
        );
        for (const { won, extra } of routes.map(each => drive(each))) {
          expect(extra).toBeGreaterThanOrEqual(0);
          expect(extra).toBeLessThanOrEqual(won);
        }
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});
