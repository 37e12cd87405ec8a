import { attachStop, describeSpot } from '#roads';
import { asciiMap } from './support/asciiMap.js';
import { driverOn, oneWay } from './support/driving.js';

const REST_AREA = { isHighway: true };
const RAMP = oneWay('motorway_link');

/** Eastbound a to d, westbound e to h, and a town road at each end. 1 and 2 are twin rest areas. */
function expressway(moreWays, options) {
  const drawing = `
                                            U V
                                          k2 l
    w   h                                g    f                           e   x
                                            M
        a                                b    c                           d
                                          i  j
                                           1
                                        p  q  r    3                          y`;
  const ways = {
    abcd: 'motorway',
    efgh: 'motorway',
    wa: RAMP,
    hw: RAMP,
    dx: RAMP,
    xe: RAMP,
    wpqry: 'unclassified',
    xy: 'unclassified',
    bijc: oneWay('service'),
    flkg: oneWay('service'),
    ...moreWays,
  };
  return asciiMap(drawing, ways, options);
}

describe('twin rest areas', () => {
  const driver = driverOn(expressway());

  test.each([
    ['w', 'x', '1', '2'],
    ['x', 'w', '2', '1'],
  ])(
    'from %s to %s, %s is on the way and %s is a long way round',
    (from, to, near, far) => {
      expect(driver.detour(from, near, to, REST_AREA)).toMatchObject({
        metres: 83,
        offExpresswayMetres: 0,
      });
      expect(driver.detour(from, far, to, REST_AREA).metres).toBeGreaterThan(
        10_000,
      );
    },
  );

  test('one whose nearest road is the farm lane behind it attaches to its own carriageway', () => {
    const { graph, at } = expressway();
    const behind = { lat: (at('1').lat + at('q').lat) / 2, lng: at('1').lng };
    const attached = isHighway =>
      describeSpot(graph, attachStop(graph, { ...behind, isHighway }));
    expect(attached(true)).toMatchObject({
      onExpressway: true,
      lat: expect.closeTo(at('i').lat, 5),
    });
    expect(attached(false).onExpressway).toBe(false);
  });

  test("one whose own roads are not mapped takes its own carriageway, not its twin's roads", () => {
    const drawing = `
            k l
      h   g     f   e
      a             d

             1`;
    const map = asciiMap(
      drawing,
      { ad: 'motorway', efgh: 'motorway', flkg: oneWay('service') },
      { cellMetres: 20 },
    );
    expect(driverOn(map).detour('a', '1', 'd', REST_AREA).metres).toBe(0);
  });
});

describe('a staff gate', () => {
  test.each([
    ['a service road from the rest area', { iq: 'service' }],
    ['a lane from the rest area', { iq: 'residential' }],
    ['a lane straight onto the carriageway', { bp: 'unclassified' }],
    ['a service road straight onto the carriageway', { cr: 'service' }],
  ])('by %s is no way on or off', (_, gate) => {
    const [gated, plain] = [driverOn(expressway(gate)), driverOn(expressway())];
    for (const [from, to] of ['wr', 'px', 'ry', 'yp'])
      expect(gated.passes(from, to)).toBe(plain.passes(from, to));
    expect(gated.detour('w', '1', 'x', REST_AREA).offExpresswayMetres).toBe(0);
  });

  test('between twin rest areas is no place to turn round', () => {
    const driver = driverOn(
      expressway({ jl: { highway: 'service', access: 'private' } }),
    );
    expect(driver.detour('w', '2', 'x', REST_AREA).metres).toBeGreaterThan(
      10_000,
    );
  });
});

test('a station 200 m from the expressway costs the drive from the exit, in routed minutes', () => {
  const driver = driverOn(expressway());
  for (const [from, to] of ['wx', 'xw']) {
    const { metres, seconds, offExpresswayMetres } = driver.detour(
      from,
      '3',
      to,
    );
    expect(offExpresswayMetres).toBeGreaterThan(5000);
    expect(seconds).toBeCloseTo(
      driver.route(from, '3').seconds +
        driver.route('3', to).seconds -
        driver.route(from, to).seconds,
      1,
    );
    expect(seconds).toBeGreaterThan(600);
    expect(metres).toBeGreaterThan(400);
  }
});

test('a start between two carriageways takes the one that its heading says, with no opening U-turn', () => {
  const driver = driverOn(expressway());
  expect([driver.passes('M', 'x', 90), driver.passes('M', 'w', 90)]).toEqual([
    'cdx',
    'cdxefghw',
  ]);
  expect([driver.passes('M', 'w', 270), driver.passes('M', 'x', 270)]).toEqual([
    'ghw',
    'ghwabcdx',
  ]);
});

describe('an expressway drawn as one two-way line', () => {
  const drawing = `
                     d      e
    a    b    M   c
              1      f      g   h


    z                           y`;
  const dualPart = {
    edc: oneWay('motorway'),
    cfg: oneWay('motorway'),
    gh: RAMP,
    he: RAMP,
    hyza: 'residential',
  };

  describe.each([
    ['tagged so', { abc: { highway: 'motorway', oneway: 'no' } }],
    [
      'cut in two',
      {
        ab: { highway: 'motorway', oneway: 'no' },
        bc: { highway: 'motorway', oneway: 'no' },
      },
    ],
    ['with no tag', { abc: 'motorway' }],
  ])('%s', (_, undivided) => {
    const driver = driverOn(asciiMap(drawing, { ...dualPart, ...undivided }));

    test('is driven both ways', () => {
      expect([driver.passes('a', 'g'), driver.passes('e', 'a')]).toEqual([
        'abcfg',
        'edcba',
      ]);
    });

    test('allows no U-turn along it or where it forks', () => {
      expect(driver.passes('M', 'b', 90)).toBe('Mcfghedcb');
      expect(driver.passes('d', 'f')).toBe('dcbabcf');
    });

    test('has its rest areas on one side each', () => {
      expect(driver.detour('a', '1', 'g', REST_AREA).metres).toBe(0);
      expect(driver.detour('e', '1', 'a', REST_AREA).metres).toBeGreaterThan(
        2000,
      );
    });
  });
});

describe('the two weightings', () => {
  const roads = width =>
    asciiMap(
      `
      a${' '.repeat(width)}b



      c${' '.repeat(width)}d`,
      {
        ab: 'trunk',
        ac: 'motorway_link',
        db: 'motorway_link',
        cd: { highway: 'motorway', oneway: 'no' },
      },
      { cellMetres: 500 },
    );

  test('part where the expressway is a little slower', () => {
    const [fastest, expresswayFirst] = ['fastest', 'expressway'].map(
      weighting => driverOn(roads(19), weighting),
    );
    expect([fastest.passes('a', 'b'), fastest.passes('b', 'a')]).toEqual([
      'ab',
      'ba',
    ]);
    expect([
      expresswayFirst.passes('a', 'b'),
      expresswayFirst.passes('b', 'a'),
    ]).toEqual(['acdb', 'bdca']);
    expect(fastest.route('a', 'b').expresswayMetres).toBe(0);
    expect(expresswayFirst.route('a', 'b').expresswayMetres).toBeCloseTo(
      14_000,
      -2,
    );
  });

  test('agree on a 3 km town trip, which does not loop out to the expressway', () => {
    const { weight, seconds, metres } = driverOn(roads(5), 'expressway').route(
      'a',
      'b',
    );
    expect(metres).toBeCloseTo(3000, -1);
    expect(weight).toBe(2 * seconds);
  });
});
