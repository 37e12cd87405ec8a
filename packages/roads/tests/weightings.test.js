import {
  attachEnd,
  createPlainQuery,
  createQuery,
  expresswaysOf,
  Tally,
} from '#roads';
import { asciiMap } from './support/asciiMap.js';
import { driverOn } from './support/driving.js';

const expressway = more => ({
  highway: 'motorway',
  oneway: 'no',
  name: '달빛고속도로',
  ...more,
});

/** 36 km of expressway by B and C, or 30 km straight by m. */
const twoWays = (tolled, straight, nodes) =>
  asciiMap(
    `
     B                             C


    Aa              m              zZ`,
    { Aa: 'primary', aBCz: tolled, amz: straight, zZ: 'primary' },
    { cellMetres: 1000, nodes },
  );
const thereAndBack = (map, weighting) => {
  const driver = driverOn(map, weighting);
  return [driver.passes('A', 'Z'), driver.passes('Z', 'A')].map(points =>
    points.includes('B') ? 'expressway' : 'straight',
  );
};

test.each([
  ['fastest', 'trunk', 'expressway'],
  ['thrifty', 'trunk', 'straight'],
  ['thrifty', 'secondary', 'expressway'],
  ['tollFree', 'residential', 'straight'],
])(
  '%s, beside a shorter %s road, goes by the %s one',
  (weighting, road, way) => {
    expect(thereAndBack(twoWays(expressway(), road), weighting)).toEqual([
      way,
      way,
    ]);
  },
);

test('thrifty keeps off a side street that is shorter and as quick as the main road', () => {
  const map = twoWays(
    { highway: 'tertiary' },
    { highway: 'unclassified', maxspeed: '40' },
  );
  expect(driverOn(map, 'fastest').passes('A', 'Z')).toBe('AamzZ');
  expect(driverOn(map, 'thrifty').passes('A', 'Z')).toBe('AaBCzZ');
});

test.each([
  [{ name: '올림픽대로' }, ['expressway', 'expressway']],
  [{ name: '올림픽대로', toll: 'yes' }, ['straight', 'straight']],
  [{ toll: 'no' }, ['expressway', 'expressway']],
  [{ highway: 'trunk', toll: 'yes' }, ['straight', 'straight']],
  [{ highway: 'trunk', name: '우면산터널' }, ['straight', 'straight']],
  [{ name: '강남순환로' }, ['straight', 'straight']],
  [
    { highway: 'trunk', name: '우면산터널', toll: 'no' },
    ['expressway', 'expressway'],
  ],
  [{ 'toll:forward': 'yes' }, ['straight', 'expressway']],
  [{ 'toll:forward': 'no' }, ['expressway', 'straight']],
  [{ toll: 'yes', 'toll:backward': 'no' }, ['straight', 'expressway']],
])('tollFree, there and back beside a road with %j, goes %j', (tags, ways) => {
  expect(
    thereAndBack(twoWays(expressway(tags), 'secondary'), 'tollFree'),
  ).toEqual(ways);
});

test('tollFree avoids a booth on an untagged road, and takes a toll road where there is no other', () => {
  const booth = twoWays('trunk', 'secondary', { B: { barrier: 'toll_booth' } });
  expect(thereAndBack(booth, 'tollFree')).toEqual(['straight', 'straight']);
  expect(thereAndBack(twoWays(expressway(), 'footway'), 'tollFree')).toEqual([
    'expressway',
    'expressway',
  ]);
});

test.each([
  [{ 'toll:forward': 'yes' }, true, 1],
  [{ 'toll:backward': 'yes' }, true, 0],
  [{ 'toll:backward': 'yes', oneway: '-1' }, true, null],
  [{ 'toll:backward': 'yes', oneway: 'yes' }, false, null],
  [{ 'toll:backward': 'no' }, null, 1],
])(
  'a piece with %j has toll %s and the free direction %s',
  (tags, toll, freeDirection) => {
    const [{ piece }] = expresswaysOf(twoWays(expressway(tags), 'trunk').graph);
    expect(piece).toMatchObject({ toll, freeDirection });
  },
);

test('a tally is told the direction of every edge, whichever way the search runs', () => {
  const { graph, at } = asciiMap('A a  b  c  d Z', {
    Aa: 'primary',
    ab: expressway(),
    bc: expressway(),
    cd: expressway(),
    dZ: 'primary',
  });
  const tally = new Tally(graph, {
    nothing: { text: '' },
    street: () => ({ text: '' }),
    join: (before, after) => ({ text: before.text + after.text }),
    ofEdge: (edge, from, to, direction) => ({ text: '><'[direction] }),
    listedEdges: [],
  });
  const [west, east] = [...'AZ'].map(name => attachEnd(graph, at(name)));
  for (const query of [createQuery(graph), createPlainQuery(graph)]) {
    const told = (way, root, spot) =>
      query[way]('fastest', root, [spot], tally).sums[0].text;
    expect([
      told('from', west, east),
      told('to', east, west),
      told('from', east, west),
      told('to', west, east),
    ]).toEqual(['>>>', '>>>', '<<<', '<<<']);
  }
});
