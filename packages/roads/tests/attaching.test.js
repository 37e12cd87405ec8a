import {
  attachEnd,
  attachStop,
  buildGraph,
  createQuery,
  describeSpot,
  NO_SPOT,
} from '#roads';
import { asciiMap } from './support/asciiMap.js';
import { driverOn, oneWay } from './support/driving.js';
import { metreMap } from './support/metreMap.js';

describe.each([
  ['stop', attachStop],
  ['trip end', attachEnd],
])('a %s', (_, attach) => {
  const attachedLat = ({ graph, at }) =>
    describeSpot(graph, attach(graph, at('S'))).lat;
  const drawing = `
    a                             b
                   S



    c                             d`;
  const beside = near =>
    asciiMap(
      drawing,
      { ab: near, cd: 'residential', ac: 'residential' },
      { cellMetres: 10 },
    );

  test('attaches to the nearer of two streets', () => {
    const map = beside('primary');
    expect(attachedLat(map)).toBeCloseTo(map.at('a').lat, 6);
  });

  test.each([
    [{ highway: 'primary', tunnel: 'yes' }],
    [{ highway: 'trunk', bridge: 'viaduct' }],
    [{ highway: 'motorway', oneway: 'no' }],
  ])('10 m from %j and 40 m from a street attaches to the street', tags => {
    const map = beside(tags);
    expect(attachedLat(map)).toBeCloseTo(map.at('c').lat, 6);
  });

  test('passes over a scrap of road that is joined to nothing', () => {
    const map = asciiMap(
      `
                   ab
                   S

      c                             d`,
      { ab: 'residential', cd: 'residential' },
    );
    expect(attachedLat(map)).toBeCloseTo(map.at('c').lat, 6);
  });

  test('far from any road, or with no position, has no spot', () => {
    const { graph, at } = beside('primary');
    expect(attach(graph, { ...at('S'), lat: at('S').lat + 0.05 })).toBe(
      NO_SPOT,
    );
    expect(attach(graph, { lat: NaN, lng: 127 })).toBe(NO_SPOT);
    expect(attach(graph, { lat: 90, lng: 180 })).toBe(NO_SPOT);
  });
});

test('a car with a heading stays on the flyover that it is driving along, though a street crosses beneath', () => {
  const drawing = `
             d
    a     X        b
       c`;
  const ways = {
    ab: { highway: 'motorway', bridge: 'yes' },
    cd: 'primary',
    bd: 'primary',
  };
  const driver = driverOn(asciiMap(drawing, ways));
  expect([
    driver.passes('X', 'd', 90),
    driver.passes('X', 'd', 70),
    driver.passes('X', 'd'),
  ]).toEqual(['Xbd', 'Xd', 'Xd']);
});

test('a trip ends on an expressway only if its end is on it', () => {
  const { graph, at } = metreMap(
    {
      a: [-900, 0],
      b: [900, 0],
      c: [-900, -500],
      d: [900, -500],
      M: [0, -20],
      H: [0, -100],
    },
    { ab: oneWay('motorway'), cd: 'unclassified' },
  );
  const isOnExpressway = name =>
    describeSpot(graph, attachEnd(graph, at(name))).onExpressway;
  expect([...'MH'].map(isOnExpressway)).toEqual([true, false]);
});

test('a point passes over a one-way dead end, which a car could not leave', () => {
  const street = Array.from({ length: 250 }, (_, id) => ({
    id: id + 1,
    lat: 36,
    lon: 127 + id / 1000,
  }));
  const graph = buildGraph({
    nodes: [...street, { id: 999, lat: 36.002, lon: 127.1 }],
    ways: [
      ...street.slice(1).map(({ id }) => ({
        id,
        refs: [id - 1, id],
        tags: { highway: 'residential' },
      })),
      { id: 999, refs: [101, 999], tags: oneWay('residential') },
    ],
  });
  expect(
    describeSpot(graph, attachEnd(graph, { lat: 36.002, lng: 127.1 })).lat,
  ).toBeCloseTo(36, 6);
});

test('an island keeps its own roads, and no route leads to it', () => {
  const driver = driverOn(
    asciiMap(
      'a        b    c   d',
      { ab: 'primary', cd: 'primary' },
      { cellMetres: 1000 },
    ),
  );
  expect([
    driver.passes('c', 'd'),
    driver.passes('a', 'd'),
    driver.passes('d', 'a'),
  ]).toEqual(['cd', null, null]);
});

describe('on one long edge', () => {
  const drawing = `
    a  1  2   3 b

    d           c`;
  const ring = tags =>
    driverOn(asciiMap(drawing, { ab: tags, bcda: 'primary' }));

  test('start, stop and destination give the figures of the stretches between them', () => {
    const driver = ring('primary');
    for (const [from, to] of ['13', '31']) {
      expect(driver.route(from, to).metres).toBeCloseTo(700, 0);
      expect(driver.passes(from, to)).toBe(from + to);
      expect(driver.detour(from, '2', to).metres).toBe(0);
    }
    expect(driver.detour('1', '3', '2').metres).toBe(800);
  });

  test('a place behind on a one-way is reached by going round', () => {
    expect(ring(oneWay('primary')).passes('2', '1')).toBe('2bcda1');
  });

  test('a heading makes a start on a two-way street drive on to the next junction', () => {
    expect([
      ring('primary').passes('3', '1', 80),
      ring('primary').passes('3', '1', 260),
    ]).toEqual(['3b1', '31']);
  });

  test('a start equal to the destination is a route of nothing', () => {
    const { path, weight, seconds, metres } = ring(oneWay('primary')).route(
      '2',
      '2',
    );
    expect([weight, seconds, metres]).toEqual([0, 0, 0]);
    expect([...path.lat]).toEqual([path.lat[0], path.lat[0]]);
  });
});

test('a point on a junction may leave by any road, whichever edge it attached to', () => {
  const driver = driverOn(
    asciiMap('a   x   b', { xa: oneWay('primary'), xb: oneWay('primary') }),
  );
  expect([driver.passes('x', 'a'), driver.passes('x', 'b')]).toEqual([
    'xa',
    'xb',
  ]);
});

test('NO_SPOT is out of reach, and an unknown weighting is refused', () => {
  const { graph, at } = asciiMap('a   b', { ab: 'primary' });
  const [query, spot] = [createQuery(graph), attachEnd(graph, at('a'))];
  expect(query.route('fastest', NO_SPOT, spot)).toBeNull();
  expect([...query.from('fastest', spot, [NO_SPOT, spot]).seconds]).toEqual([
    Infinity,
    0,
  ]);
  expect([...query.to('fastest', NO_SPOT, [spot]).metres]).toEqual([Infinity]);
  expect(() => query.route('scenic', spot, spot)).toThrow(
    'one of fastest, expressway, thrifty, tollFree',
  );
});
