import { attachEnd, describeSpot, WEIGHTINGS } from '#roads';
import { driverOn, oneWay } from './support/driving.js';
import { metreMap } from './support/metreMap.js';

const reversed = name => [...name].reverse().join('');

// Each map is also turned half round, with its two-way roads drawn from their other ends.
describe.each([false, true])('on maps that are turned round: %s', turned => {
  function mapOf(positions, ways, restrictions = []) {
    const drawn = name =>
      turned && ways[name] && !ways[name].oneway ? reversed(name) : name;
    return metreMap(
      positions,
      Object.fromEntries(
        Object.entries(ways).map(([name, tags]) => [drawn(name), tags]),
      ),
      {
        turned,
        restrictions: restrictions.map(({ from, to, ...rest }) => ({
          ...rest,
          from: drawn(from),
          to: drawn(to),
        })),
      },
    );
  }
  const east = turned ? 270 : 90;
  /** The points passed, if every weighting agrees on them. */
  const passes = (map, ...trip) =>
    [
      ...new Set(
        WEIGHTINGS.map(weighting => driverOn(map, weighting).passes(...trip)),
      ),
    ].join();

  test('a trunk road is joined by the ramp of the right direction, and left by it', () => {
    const positions = {
      W: [-3000, 0],
      w: [-100, 0],
      e: [300, 0],
      f: [360, 0],
      E: [3000, 0],
      S: [0, -200],
      r: [0, -30],
      n: [0, 500],
      N: [0, 2000],
    };
    const ways = {
      Wwef: 'trunk',
      fE: 'trunk',
      Sr: 'secondary',
      rnN: 'secondary',
    };
    const ramp = oneWay('trunk_link');
    const entrances = mapOf(positions, { ...ways, re: ramp, nw: ramp });
    expect(passes(entrances, 'S', 'W')).toBe('SrnwW');
    expect(passes(entrances, 'S', 'E')).toBe('SrefE');
    const exits = mapOf(positions, { ...ways, er: ramp, wn: ramp });
    expect(passes(exits, 'W', 'S')).toBe('WwnrS');
  });

  describe('where two carriageways merge', () => {
    const positions = {
      A: [-2000, -8],
      a: [-100, -8],
      B: [-2000, 8],
      b: [-100, 8],
      m: [0, 0],
      k: [150, 0],
      r: [600, 0],
      s: [620, -20],
      t: [640, 0],
      u: [620, 20],
    };
    const carriageways = { Aam: oneWay('trunk'), mbB: oneWay('trunk') };

    test('a car turns back at the roundabout', () => {
      const roundabout = oneWay('trunk', { junction: 'roundabout' });
      const map = mapOf(positions, {
        ...carriageways,
        mk: 'trunk',
        kr: 'trunk',
        rstur: roundabout,
      });
      expect(passes(map, 'A', 'B')).toBe('AamkrsturkmbB');
    });

    test('with nowhere else to turn, the hairpin is still a way', () => {
      const { seconds, metres } = driverOn(
        mapOf(positions, { ...carriageways, mk: oneWay('trunk') }),
      ).route('A', 'B');
      expect(seconds).toBeCloseTo(metres / (70 / 3.6) + 68, 0);
    });
  });

  describe('a stop beside a two-way road', () => {
    // The trip turns south at x. F is on the far side 100 m past it, N and O on the near and the far side before it.
    const positions = {
      W: [-2000, 0],
      x: [0, 0],
      j: [3100, 0],
      E: [4000, 0],
      k: [3100, 2000],
      S: [0, -2000],
      F: [100, 20],
      P: [100, -20],
      N: [-500, -20],
      O: [-500, 20],
      C: [100, 2],
      D: [100, 200],
    };
    const beside = road =>
      mapOf(positions, { WxjE: road, xS: 'secondary', jk: 'residential' });
    const detourOn = (road, stop, traits) => {
      const { metres, seconds } = driverOn(beside(road)).detour(
        'W',
        stop,
        'S',
        traits,
      );
      return [metres, Math.round(seconds) + 0];
    };

    test.each([
      [{ highway: 'trunk', lanes: '4' }],
      ['trunk'],
      [{ highway: 'primary', lanes: '4' }],
    ])(
      'that is %j is reached from its own side, and the car turns round at the next junction',
      road => {
        expect(detourOn(road, 'N')).toEqual([0, 0]);
        for (const stop of 'FP') {
          const [metres, seconds] = detourOn(road, stop);
          expect(metres).toBe(6200);
          expect(seconds).toBeGreaterThan(6200 / (70 / 3.6) + 44);
        }
        expect(driverOn(beside(road)).detour('E', 'F', 'W').metres).toBe(0);
      },
    );

    test('that is a two-lane main road costs half a minute for each crossing of the traffic', () => {
      const drive = Math.round(200 / (50 / 3.6));
      expect([...'NOFP'].map(stop => detourOn('primary', stop))).toEqual([
        [0, 0],
        [0, 60],
        [200, drive + 30],
        [200, drive + 30],
      ]);
    });

    test('that is a side street is a place to turn round', () => {
      expect(detourOn('residential', 'O')).toEqual([0, 0]);
    });

    test('whose side or way in is in doubt is no long way round', () => {
      expect(detourOn('trunk', 'C')[0]).toBe(200);
      expect(detourOn('trunk', 'D')[0]).toBe(200);
      expect(detourOn('trunk', 'F', { approximate: true })[0]).toBe(200);
    });
  });

  test.each(['parking_aisle', 'driveway', 'drive-through'])(
    'a %s that cuts a corner is no way round a no-left-turn, and still leads to what is on it',
    service => {
      const map = mapOf(
        {
          S: [0, -300],
          p: [0, -40],
          x: [0, 0],
          n: [0, 200],
          c: [200, 200],
          e: [200, 0],
          q: [-40, 0],
          W: [-300, 0],
          P: [-20, -20],
        },
        {
          Spx: 'primary',
          xn: 'primary',
          nce: 'primary',
          xe: 'primary',
          xqW: 'primary',
          pPq: { highway: 'service', service },
        },
        [{ from: 'Spx', via: 'x', to: 'xqW', restriction: 'no_left_turn' }],
      );
      expect(passes(map, 'S', 'W')).toMatch(/^(Spx(nce|ecn)xqW,?)+$/);
      expect(passes(map, 'W', 'S')).toBe('WqxpS');
      expect(passes(map, 'S', 'P')).toBe('SpP');
    },
  );

  test('a moving car starts on the motorway though a lane is a little nearer, and on the lane when it is clearly there', () => {
    const { graph, at } = mapOf(
      {
        a: [-900, 0],
        b: [900, 0],
        c: [-900, -20],
        d: [900, -20],
        M: [0, -12],
        L: [0, -20],
      },
      { ab: oneWay('motorway'), cd: 'unclassified' },
    );
    const isOnMotorway = (name, heading) =>
      describeSpot(graph, attachEnd(graph, { ...at(name), heading }))
        .onExpressway;
    expect([
      isOnMotorway('M', east),
      isOnMotorway('L', east),
      isOnMotorway('M', east + 180),
      isOnMotorway('M'),
    ]).toEqual([true, false, false, false]);
  });

  describe('on a grid of streets with a few corners out of line', () => {
    const SIDE = 6;
    const NAMES = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJ';
    const lines = Array.from({ length: SIDE }, (_, line) => [
      NAMES.slice(SIDE * line, SIDE * (line + 1)),
      [...NAMES].filter((name, at) => at % SIDE === line).join(''),
    ]).flat();
    const nudges = {
      b: [-4, 4],
      i: [-4, 4],
      p: [-4, 4],
      w: [-4, 4],
      D: [-4, 4],
      k: [-4, -4],
      u: [4, 4],
      t: [4, 4],
    };
    const positions = Object.fromEntries(
      [...NAMES].map((name, at) => {
        const [right, up] = nudges[name] ?? [0, 0];
        return [
          name,
          [100 * (at % SIDE) + right, 100 * Math.floor(at / SIDE) + up],
        ];
      }),
    );
    const map = mapOf(
      positions,
      Object.fromEntries(lines.map(line => [line, 'residential'])),
    );
    const turnsOf = points =>
      [...points].filter(
        (name, at) =>
          at >= 2 &&
          !lines.some(
            line => line.includes(name) && line.includes(points[at - 2]),
          ),
      ).length;

    test.each(['aJ', 'Ja', 'fE', 'Ef', 'hC', 'Ch', 'kz'])(
      'the route %s turns once or twice',
      ([from, to]) => {
        for (const weighting of WEIGHTINGS)
          expect([1, 2]).toContain(
            turnsOf(driverOn(map, weighting).passes(from, to)),
          );
      },
    );
  });

  test('a turn takes 8 s, straight on none, and a side street waits twice that to cross a main road', () => {
    const positions = {
      W: [-500, 0],
      x: [0, 0],
      E: [500, 0],
      S: [0, -500],
      N: [0, 500],
      R: [500, -100],
    };
    const turningSeconds = (ways, trips) => {
      const driver = driverOn(mapOf(positions, ways));
      return trips.map(([from, to]) => {
        const alone = name => {
          const [way, tags] = Object.entries(ways).find(([each]) =>
            each.includes(name),
          );
          return driverOn(mapOf(positions, { [way]: tags })).route(name, 'x')
            .seconds;
        };
        return (
          Math.round(driver.route(from, to).seconds - alone(from) - alone(to)) +
          0
        );
      });
    };
    const trips = ['WE', 'SN', 'WN', 'SW', 'ES'];
    expect(turningSeconds({ WxE: 'primary', SxN: 'secondary' }, trips)).toEqual(
      [0, 0, 8, 8, 8],
    );
    expect(
      turningSeconds({ WxE: 'primary', SxN: 'residential' }, trips),
    ).toEqual([0, 16, 8, 8, 8]);
    expect(
      turningSeconds({ WxE: 'residential', Sx: 'residential' }, [
        'WE',
        'WS',
        'SE',
      ]),
    ).toEqual([0, 8, 8]);
    expect(
      turningSeconds({ WxE: 'primary', xR: 'tertiary' }, ['WE', 'WR']),
    ).toEqual([0, 0]);
  });
});
